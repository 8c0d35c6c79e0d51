import { setImmediate as pause } from 'node:timers/promises';
import { GREY } from '../../../services/pdf.js';
import { FAINT, LEADING, LEFT, WIDTH } from './paper.js';

const GUTTER = 6;
const HEAD_HEIGHT = 26;
/** A grid of up to this many rows is never parted. */
const KEPT_TOGETHER = 10;

/** Gives each column its `x`. Those with no `width` share what the others leave. */
function spread(columns) {
  const taken = columns.reduce((sum, { width = 0 }) => sum + width + GUTTER, -GUTTER);
  const share = (WIDTH - taken) / columns.filter(column => !column.width).length;
  let next = LEFT;
  return columns.map(({ width = share, ...column }) => {
    const x = next;
    next += width + GUTTER;
    return { ...column, x, width };
  });
}

/**
 * Prints `rows` under a `title`, which a further page repeats. A column has its text `of(row)`, any
 * `head`, whether it `isBold(row)`, and any of the style that `Paper.write` takes.
 */
export async function printGrid(paper, { title, columns: given, rows, size }) {
  const columns = spread(given);
  const laidOut = rows.map(row => {
    const cells = columns.map(column => {
      const style = { size, lines: 2, ...column, bold: column.isBold?.(row) };
      return { style, lines: paper.fit(column.of(row) ?? '', style) };
    });
    const lines = Math.max(...cells.map(cell => cell.lines.length));
    return { cells, height: (lines * LEADING + 0.55) * size };
  });
  function printHead() {
    paper.heading(title);
    for (const { head, x, width, align } of columns)
      if (head) paper.write(head, x, paper.y - 8, { width, align, size: 8, colour: GREY });
    paper.rule(0.75);
  }

  const opening = laidOut.slice(0, rows.length > KEPT_TOGETHER ? 3 : KEPT_TOGETHER);
  paper.makeRoom(opening.reduce((sum, row) => sum + row.height, HEAD_HEIGHT));
  printHead();
  for (const { cells, height } of laidOut) {
    if (paper.makeRoom(height)) printHead();
    for (const { style, lines } of cells) paper.write(lines, style.x, paper.y + height / 2, style);
    paper.advance(height);
    paper.rule(0.25, FAINT);
  }
  // A season's worth of these must not hold up other calls.
  await pause();
}
