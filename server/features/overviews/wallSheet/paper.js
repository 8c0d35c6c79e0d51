import { TZDate } from '@date-fns/tz';
import { spellDate, t } from '@pelota/rules/language';
import { BOLD, GREY, INK, REGULAR } from '../../../services/pdf.js';
import { fitText } from './fitText.js';

export const LEFT = 28;
export const WIDTH = 539;
const TOP = 28;
const FOOT = 808;
export const LEAST_SIZE = 7;
export const LEADING = 1.15;
export const FAINT = '#999999';

/** A4 pages that fill from the top. `y` is where the next thing goes, on the `page` of that number. */
export class Paper {
  page = 0;

  /** Each page's head names the `section` in hand, if there is one. */
  constructor(doc, { title, subtitle, section, timeZone }) {
    Object.assign(this, { doc, title, subtitle, section, timeZone });
    this.turn();
  }

  get roomLeft() {
    return FOOT - this.y;
  }

  date(instant, pattern = 'EEE d MMM, HH:mm') {
    return spellDate(new TZDate(instant, this.timeZone), pattern);
  }

  widthOf(text, { size, bold }) {
    return this.doc.font(bold ? BOLD : REGULAR, size).widthOfString(text);
  }

  fit(text, { width, lines = 1, ...type }) {
    return fitText(text, width, lines, each => this.widthOf(each, type));
  }

  /** Sets a text, or lines from `fit`, within `width` and about the level `middle`. */
  write(text, x, middle, style) {
    const { width, size, bold, align, colour = INK } = style;
    const lines = Array.isArray(text) ? text : this.fit(text, style);
    lines.forEach((line, index) => {
      if (!line) return;
      const share = { centre: 0.5, right: 1 }[align];
      const indent = share ? share * (width - this.widthOf(line, style)) : 0;
      const top = middle + (index - lines.length / 2) * size * LEADING;
      this.doc.font(bold ? BOLD : REGULAR, size).fillColor(colour);
      this.doc.text(line, x + indent, top, { lineBreak: false });
    });
  }

  line(points, thickness, colour = INK) {
    this.doc.moveTo(...points[0]);
    for (const point of points.slice(1)) this.doc.lineTo(...point);
    this.doc.lineWidth(thickness).stroke(colour);
  }

  rule(thickness, colour) {
    this.line(
      [LEFT, LEFT + WIDTH].map(x => [x, this.y]),
      thickness,
      colour,
    );
  }

  /** Each page can be pinned up by itself, so each is headed. */
  turn() {
    this.doc.addPage();
    this.page++;
    const titleSize = [18, 14, 11].find(
      size => this.widthOf(this.title, { size, bold: true }) <= WIDTH,
    );
    this.write(this.title, LEFT, TOP + 8, {
      width: WIDTH,
      size: titleSize ?? 9,
      lines: 2,
      bold: true,
    });
    const subtitle = [this.section, this.subtitle].filter(Boolean).join(' · ');
    this.write(subtitle, LEFT, TOP + 27, { width: WIDTH, size: 9, colour: GREY });
    this.y = TOP + 36;
    this.rule(1.5);
    this.isBlank = true;
  }

  /** Turns the page unless this much fits on it. Gives whether it did. */
  makeRoom(height) {
    const turning = height > this.roomLeft && !this.isBlank;
    if (turning) this.turn();
    return turning;
  }

  advance(height) {
    this.y += height;
    this.isBlank = false;
  }

  heading(text, size = 11) {
    this.advance(size + 14);
    this.write(text, LEFT, this.y - size / 2 - 4, { width: WIDTH, size, bold: true });
  }

  note(text, size = 8) {
    const lines = this.fit(text, { width: WIDTH, size, lines: 8 });
    const height = lines.length * size * LEADING + 4;
    this.makeRoom(height);
    this.write(lines, LEFT, this.y + 2 + height / 2, { size, colour: GREY });
    this.advance(height);
  }

  /** Once all pages are made, gives each its number and a `closing` line. */
  finish(closing) {
    const style = { size: LEAST_SIZE, colour: GREY };
    for (let number = 1; number <= this.page; number++) {
      this.doc.switchToPage(number - 1);
      this.write(closing, LEFT, FOOT + 9, { ...style, width: WIDTH - 80 });
      const words = t('Page {{number}} of {{total}}', { number, total: this.page });
      this.write(words, LEFT, FOOT + 9, { ...style, width: WIDTH, align: 'right' });
    }
  }
}
