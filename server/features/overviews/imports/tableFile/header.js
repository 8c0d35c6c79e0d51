// Finds a table's header. A row is `{line, cells}`, and in a workbook it also has `merged`: the
// indexes of the cells that are merged into the one on their left.
import { t } from '@pelota/rules/language';
import { refuse } from './refuse.js';

export const HEADER_WITHIN = 30;
export const MOST_COLUMNS = 200;

export const isBlank = cells => cells.every(cell => !cell.trim());

/** A row's headings, each as `{text, continues}`. A merged one heads all of its columns. */
function headingsIn({ cells, merged = [] }) {
  const headings = [];
  for (const [at, cell] of cells.slice(0, MOST_COLUMNS).entries()) {
    const continues = merged.includes(at);
    headings.push({ text: continues ? headings[at - 1].text : cell.trim(), continues });
  }
  return headings;
}

/** Two rows of headings as one: "License" over "Number" is "License Number", and "Details" over "Name" is "Name". */
const stacked = (upper, lower, { columnOf }) =>
  Array.from({ length: Math.max(upper.length, lower.length) }, (_, at) => {
    const [top, bottom] = [upper[at], lower[at]];
    if (!top?.text || !bottom?.text || top.text === bottom.text) return bottom?.text ? bottom : top;
    const readings = [`${top.text} ${bottom.text}`, `${bottom.text} ${top.text}`, bottom.text];
    return { ...bottom, text: readings.find(text => columnOf(text)) ?? readings[0] };
  }).map(heading => heading ?? { text: '' });

function asHeader(headings, rows, layout) {
  const columns = layout.settle(headings.map(({ text }) => text && layout.columnOf(text)));
  const missing = layout.missingFrom(columns);
  return { headings, rows, columns, missing, named: new Set(columns.filter(Boolean)).size };
}

/** The headers that a row can begin: with the next, if it adds to that one's meaning, and alone. */
function headersFrom(row, next, layout) {
  const alone = asHeader(headingsIn(row), [row], layout);
  if (next?.line !== row.line + 1) return [alone];
  const lower = asHeader(headingsIn(next), [next], layout);
  const both = asHeader(stacked(alone.headings, lower.headings, layout), [row, next], layout);
  return both.named > lower.named ? [both, alone] : [alone];
}

const bestFirst = (a, b) => a.missing.length - b.missing.length || b.named - a.named;

/** What is most like a header among the first of these rows, if there are any. */
export const likeliestHeader = (rows, layout) =>
  rows
    .slice(0, HEADER_WITHIN)
    .flatMap((row, index) => headersFrom(row, rows[index + 1], layout))
    .sort(bestFirst)[0];

/** The table with the best `header`, which must have the layout's required columns, and none twice. */
export function chooseTable(tables, layout) {
  const [table] = tables
    .filter(({ header }) => header)
    .sort((a, b) => bestFirst(a.header, b.header));
  if (!table) throw refuse(t('The file is empty.'));
  const { missing, columns, headings } = table.header;
  if (missing.length === layout.missingFrom([]).length) throw refuse(layout.noHeader());
  if (missing.length)
    throw refuse(
      t('The header lacks a column: {{column}}.', { column: layout.titleOf(missing[0]) }),
    );
  const twice = columns.find(
    (column, at) => column && !headings[at].continues && columns.indexOf(column) < at,
  );
  if (twice)
    throw refuse(
      t('The header has the column {{column}} twice.', { column: layout.titleOf(twice) }),
    );
  return table;
}
