// Measures text with the app's own fonts, breaking lines by Unicode's rules.
import path from 'node:path';
import { openSync } from 'fontkit';
import { LineBreaker } from 'linebreak';
import { MOBILE, MODULES } from '../metro.js';

const ICONS = 'MaterialDesignIcons';
const fonts = {};

function fontOf(family) {
  const folder =
    family === ICONS
      ? path.join(MODULES, '@react-native-vector-icons/material-design-icons/fonts')
      : path.join(MOBILE, 'src/assets/fonts');
  return (fonts[family] ??= {
    face: openSync(path.join(folder, `${family}.ttf`)),
    widths: new Map(),
  });
}

function emsOf({ face, widths }, text) {
  if (!widths.has(text)) widths.set(text, face.layout(text).advanceWidth / face.unitsPerEm);
  return widths.get(text);
}

/** The width of each line. A word that fits no line is broken, as a phone would. */
function linesOf(text, widthOf, room) {
  const lines = [];
  const breaker = new LineBreaker(text);
  let [start, end] = [0, 0];
  const close = () => {
    const width = widthOf(text.slice(start, end).trimEnd());
    lines.push(...Array(Math.max(1, Math.ceil(width / room))).fill(Math.min(width, room)));
    start = end;
  };
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    if (end > start && widthOf(text.slice(start, next.position).trimEnd()) > room) close();
    end = next.position;
    if (next.required) close();
  }
  if (end > start || !lines.length) close();
  return lines;
}

export function measureText({ text, props }, room, platform) {
  const { fontFamily, fontSize, letterSpacing, lineHeight, numberOfLines, textTransform } = props;
  const font = fontOf(fontFamily ?? 'Outfit-Regular');
  const size = fontSize ?? 14;
  const widthOf = words => emsOf(font, words) * size + words.length * (letterSpacing ?? 0);
  const lines = linesOf(
    textTransform === 'uppercase' ? text.toUpperCase() : text,
    widthOf,
    Math.max(1, room + 0.5),
  ).slice(0, numberOfLines || undefined);

  const { ascent, descent, bbox, unitsPerEm } = font.face;
  // Android pads a paragraph out to the font's highest and lowest glyphs.
  const padded = platform === 'android' && props.includeFontPadding !== false && !lineHeight;
  const padding = padded ? bbox.maxY - bbox.minY - (ascent - descent) : 0;
  return {
    width: Math.min(room, Math.ceil(Math.max(...lines))),
    height:
      lines.length * (lineHeight ?? ((ascent - descent) * size) / unitsPerEm) +
      (padding * size) / unitsPerEm,
  };
}
