import { currentLanguage } from '@pelota/rules/language';
import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

/** A template tag that escapes every value, except markup made by the same tag. */
export const markup = (parts, ...values) =>
  new Markup(
    String.raw(
      { raw: parts },
      ...values.map(value => (value instanceof Markup ? value.text : escapeHtml(value))),
    ),
  );

/** A small page in the app's colours. Links and buttons of class "main" are yellow. */
export const htmlPage = (title, body) =>
  markup`<!doctype html>
<html lang="${currentLanguage()}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  body { margin: 0; background: #000; color: #fff; font: 16px/1.5 system-ui, sans-serif }
  main { max-width: 340px; margin: 12vh auto; padding: 0 24px; text-align: center }
  h1 { font-size: 24px; line-height: 1.25 }
  p { color: #a0aab5 }
  a, button { display: block; box-sizing: border-box; width: 100%; margin-top: 12px; padding: 17px;
    border: 1px solid #444; border-radius: 20px; background: #161616; color: #fff;
    font: inherit; font-weight: 700; text-decoration: none; cursor: pointer }
  .main { border-color: #fc0; background: #fc0; color: #000 }
</style>
<main><h1>${title}</h1>${body}</main>
</html>`.text;
