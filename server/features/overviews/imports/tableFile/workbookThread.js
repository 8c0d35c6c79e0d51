// Reads the workbook in `workerData`, and answers `{sheets}` or `{tooLarge}`: see workbook.js.
import { parentPort, workerData } from 'node:worker_threads';
import { read as readWorkbook } from '@e965/xlsx';
import { Unzip, UnzipInflate } from 'fflate';

const STEP_BYTES = 8192;
const { bytes, mostBytes, mostCells, mostColumns } = workerData;

/** Counts what really comes out, since the sizes that an archive declares may be false. */
function unpacksWithinLimit() {
  let unpacked = 0;
  const archive = new Unzip(file => {
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let from = 0; from < bytes.length && unpacked <= mostBytes; from += STEP_BYTES)
    archive.push(bytes.subarray(from, from + STEP_BYTES), from + STEP_BYTES >= bytes.length);
  return unpacked <= mostBytes;
}

/** What a cell shows, but a date in one order whatever its format, a plain number in full, and an error as nothing. */
function textOf({ t: type, v: value, w: shown, z: format } = {}) {
  if (type === 'd') return value.toISOString().slice(0, 10);
  if (type === 'e') return '';
  // not-a-message
  return type === 'n' && format !== 'General' && shown ? shown : String(value ?? '');
}

/** A merged cell shows its text in each of its rows, and says which columns it runs on into. */
function spreadMerge(rows, { s: first, e: last }) {
  const text = rows[first.r]?.cells[first.c] ?? '';
  for (const row of rows.slice(first.r, last.r + 1).filter(Boolean)) {
    for (let at = first.c; at <= last.c && at < mostColumns; at++) {
      while (row.cells.length < at) row.cells.push('');
      row.cells[at] = at === first.c ? text : '';
      if (at > first.c) row.merged.push(at);
    }
  }
}

/** The rows that are not blank, as header.js describes them. */
function rowsOf({ '!data': data = [], '!merges': merges = [] } = {}) {
  const rows = data.map((row, index) => {
    const cells = Array.from(row.slice(0, mostColumns), cell => textOf(cell));
    return cells.some(cell => cell.trim()) && { line: index + 1, cells, merged: [] };
  });
  for (const merge of merges) spreadMerge(rows, merge);
  return rows.filter(Boolean);
}

function read() {
  if (!unpacksWithinLimit()) return { tooLarge: true };
  const book = readWorkbook(Buffer.from(bytes), {
    dense: true,
    cellDates: true,
    cellNF: true,
    cellFormula: false,
    cellHTML: false,
  });
  const sheets = book.SheetNames.map((name, index) => ({
    name,
    isHidden: Boolean(book.Workbook.Sheets[index].Hidden),
    rows: rowsOf(book.Sheets[name]),
  })).filter(({ rows }) => rows.length);
  const cells = sheets.flatMap(({ rows }) => rows).reduce((sum, row) => sum + row.cells.length, 0);
  return cells > mostCells ? { tooLarge: true } : { sheets };
}

parentPort.postMessage(read());
