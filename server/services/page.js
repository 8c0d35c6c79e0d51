import { currentLanguage } from '@pelota/rules/language';
import { palette } from '@pelota/rules/screens/look';
import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function spell(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(spell).join('');
  return value || value === 0 ? escapeHtml(value) : '';
}

/**
 * A template tag that escapes every value, except markup made by the same tag. A list is joined, and
 * false, null and undefined give nothing.
 */
export const markup = (parts, ...values) =>
  new Markup(String.raw({ raw: parts }, ...values.map(spell)));

/** A small page in the app's colours. Links and buttons of class "main" are yellow. */
export const htmlPage = (title, body) =>
  markup`<!doctype html>
<html lang="${currentLanguage()}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  body { margin: 0; background: ${palette.page}; color: ${palette.bright}; font: 16px/1.5 system-ui, sans-serif }
  main { max-width: 340px; margin: 12vh auto; padding: 0 24px; text-align: center }
  h1 { font-size: 24px; line-height: 1.25 }
  p { color: ${palette.muted} }
  a, button { display: block; box-sizing: border-box; width: 100%; margin-top: 12px; padding: 17px;
    border: 1px solid ${palette.outline}; border-radius: 20px; background: ${palette.raised}; color: ${palette.bright};
    font: inherit; font-weight: 700; text-decoration: none; cursor: pointer }
  .main { border-color: ${palette.brand}; background: ${palette.brand}; color: ${palette.onBrand} }
</style>
<main><h1>${title}</h1>${body}</main>
</html>`.text;
