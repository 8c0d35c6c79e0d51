import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { t } from '@pelota/rules/language';
import Papa from 'papaparse';
import { HEADER_WITHIN, chooseTable, isBlank, likeliestHeader } from './header.js';
import { refuse } from './refuse.js';

const SEPARATORS = [',', ';', '\t', '|'];
const CHARACTERS_BETWEEN_PAUSES = 32768;

const withPlainLineEnds = text => text.replace(/\r\n?/g, '\n');

/** Gives a function that makes each row's cells into `{line, cells}`. A quoted cell may hold several lines. */
function lineCounter() {
  let next = 1;
  return cells => {
    const line = next++;
    for (const cell of cells) if (cell.includes('\n')) next += cell.split('\n').length - 1;
    return { line, cells };
  };
}

/** The text in pieces, with every line ending as "\n". The server answers other calls between two. */
async function* piecesOf(text) {
  for (let from = 0, to; from < text.length; from = to) {
    to = from + CHARACTERS_BETWEEN_PAUSES;
    if (text[to] === '\n') to++;
    yield withPlainLineEnds(text.slice(from, to));
    await letOthersRun();
  }
}

/** Calls `take(row, isBroken)` for each row. */
function parseWithPauses(text, delimiter, take) {
  const [pieces, numbered] = [Readable.from(piecesOf(text)), lineCounter()];
  return new Promise((complete, error) =>
    Papa.parse(pieces, {
      delimiter,
      newline: '\n',
      chunk({ data, errors }) {
        const broken = new Set(errors.map(({ row }) => row));
        data.forEach((cells, index) => take(numbered(cells), broken.has(index)));
      },
      complete,
      error,
    }),
  ).finally(() => pieces.destroy());
}

/** A CSV file as a table: see tableFile.js. */
export function openCsv(bytes, layout) {
  const isUnicode = isUtf8(bytes) || Boolean(getBOMEncoding(bytes));
  const text = legacyHookDecode(bytes, isUnicode ? 'utf-8' : 'windows-1252');
  const { delimiter, header } = chooseTable(
    SEPARATORS.map(separator => {
      const { data } = Papa.parse(withPlainLineEnds(text.slice(0, 65536)), {
        delimiter: separator,
        newline: '\n',
        preview: HEADER_WITHIN,
      });
      const rows = data.map(lineCounter()).filter(({ cells }) => !isBlank(cells));
      return { delimiter: separator, header: likeliestHeader(rows, layout) };
    }),
    layout,
  );

  const width = Math.max(...header.rows.map(({ cells }) => cells.length));
  function assertWhole({ line, cells }, isBroken) {
    if (isBroken)
      throw refuse(t('Line {{line}} has a quotation mark that is not closed.', { line }));
    if (!isBlank(cells.slice(width)))
      throw refuse(
        t(
          'Line {{line}} has more cells than the header. Put a cell that holds "{{delimiter}}" in quotation marks.',
          { line, delimiter },
        ),
      );
  }
  const eachRow = take =>
    parseWithPauses(text, delimiter, (row, isBroken) => {
      if (row.line <= header.rows.at(-1).line || isBlank(row.cells)) return;
      assertWhole(row, isBroken);
      take(row);
    });
  return { header, eachRow, ignoredSheets: [], guessedEncoding: !isUnicode };
}
