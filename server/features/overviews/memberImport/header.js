import { t } from '@pelota/rules/language';
import { invalid } from '../../../http/errors.js';
import { COLUMNS, columnTitle } from './columns.js';
import { hasWholeName } from './names.js';
import { columnOf } from './vocabulary.js';

export const HEADER_WITHIN = 30;
const MOST_COLUMNS = 200;

export const refuse = message => invalid({ file: message });

function asHeader(table, headings, index) {
  const columns = headings.slice(0, MOST_COLUMNS).map(columnOf);
  const missing = [
    !hasWholeName(columns) && COLUMNS.name,
    !columns.includes(COLUMNS.birthDate) && COLUMNS.birthDate,
  ].filter(Boolean);
  const ignored = columns.flatMap((column, at) => (!column && headings[at].trim()) || []);
  return {
    table,
    index,
    headings,
    columns,
    missing,
    ignored,
    named: columns.filter(Boolean).length,
  };
}

const bestFirst = (a, b) => a.missing.length - b.missing.length || b.named - a.named;

/** The row near the top of a table's `rows` that is most like a header, if it has any rows. */
export const likeliestHeader = table =>
  table.rows
    .slice(0, HEADER_WITHIN)
    .map((headings, index) => asHeader(table, headings, index))
    .sort(bestFirst)[0];

/** The best of these, which must name a name and a birth date, and no column twice. */
export function chooseHeader(headers) {
  const [header] = headers.filter(Boolean).sort(bestFirst);
  if (!header) throw refuse(t('The file is empty.'));
  if (header.missing.length > 1)
    throw refuse(
      t('No header was found. The file needs the columns {{nameColumn}} and {{birthDateColumn}}.', {
        nameColumn: columnTitle(COLUMNS.name),
        birthDateColumn: columnTitle(COLUMNS.birthDate),
      }),
    );
  if (header.missing.length)
    throw refuse(
      t('The header lacks a column: {{column}}.', { column: columnTitle(header.missing[0]) }),
    );
  const twice = header.columns.find(
    (column, index) => column && header.columns.indexOf(column) < index,
  );
  if (twice)
    throw refuse(t('The header has the column {{column}} twice.', { column: columnTitle(twice) }));
  return header;
}
