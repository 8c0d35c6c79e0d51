// Reads the workbook in `workerData`, and answers `{sheets}` or `{tooLarge}`: see workbook.js.
import { parentPort, workerData } from 'node:worker_threads';
import { Unzip, UnzipInflate } from 'fflate';
import readWorkbook from 'read-excel-file/node';

const STEP_BYTES = 8192;
const { bytes, mostBytes, mostCells } = workerData;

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

const asText = cell =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');

async function read() {
  if (!unpacksWithinLimit()) return { tooLarge: true };
  const sheets = await readWorkbook(Buffer.from(bytes));
  const cells = sheets.reduce((sum, { data }) => sum + data.length * (data[0]?.length ?? 0), 0);
  if (cells > mostCells) return { tooLarge: true };
  return {
    sheets: sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(row => row.map(asText)),
    })),
  };
}

parentPort.postMessage(await read());
