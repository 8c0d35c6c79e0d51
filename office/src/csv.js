import Papa from 'papaparse';

const FORMULA = /^\s*[=+\-@]/;
const LOOKS_NUMERIC = /^\d[\d\s/.,:e-]*$/i;
const READ_RIGHTLY = /^([1-9]\d{0,10}|\d{4}-\d\d-\d\d( \d\d:\d\d)?)$/;

function toCell(value) {
  if (typeof value === 'number') return String(value).replace('.', ',');
  const text = value ?? '';
  if (FORMULA.test(text)) return `'${text}`;
  // Excel would take the score 15-9 for a day in September, and drop the zeros of license 00123.
  return LOOKS_NUMERIC.test(text) && !READ_RIGHTLY.test(text) ? `="${text}"` : text;
}

/** Rows of values as Spanish Excel reads them: UTF-8 with its mark, semicolons and decimal commas. */
export function csvFile(rows) {
  const cells = rows.map(row => row.map(toCell));
  return new Blob(['\ufeff', Papa.unparse(cells, { delimiter: ';' }), '\r\n'], {
    type: 'text/csv',
  });
}
