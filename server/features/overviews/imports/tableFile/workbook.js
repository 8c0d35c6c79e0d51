import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { t } from '@pelota/rules/language';
import { eachWithPauses } from '../eachWithPauses.js';
import { MOST_COLUMNS, chooseTable, likeliestHeader } from './header.js';
import { refuse } from './refuse.js';

const MOST_MEGABYTES = 48;
const MOST_CELLS = 2e6;
const PATIENCE_MS = 20000;

/** A workbook's sheets, as `{name, isHidden, rows}`. It is read in a thread whose memory and time are limited. */
async function readSheets(bytes) {
  const thread = new Worker(new URL('workbookThread.js', import.meta.url), {
    workerData: {
      bytes,
      mostBytes: MOST_MEGABYTES * 2 ** 20,
      mostCells: MOST_CELLS,
      mostColumns: MOST_COLUMNS,
    },
    resourceLimits: { maxOldGenerationSizeMb: 256 },
  });
  const [{ sheets, tooLarge }] = await once(thread, 'message', {
    signal: AbortSignal.timeout(PATIENCE_MS),
  })
    .catch(({ code }) => [{ tooLarge: ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'].includes(code) }])
    .finally(() => thread.on('error', () => {}).terminate());
  if (sheets) return sheets;
  throw refuse(
    tooLarge
      ? t(
          'The workbook is too large: it can unpack to at most {{megabytes}} MB. Copy the list to a new one.',
          { megabytes: MOST_MEGABYTES },
        )
      : t(
          'This file cannot be read. Save it as an Excel workbook (.xlsx) with no password, or as CSV UTF-8.',
        ),
  );
}

/** A workbook's first visible sheet that has a header, as a table: see tableFile.js. */
export async function openWorkbook(bytes, layout) {
  const sheets = await readSheets(bytes);
  const tables = [];
  await eachWithPauses(
    sheets.filter(({ isHidden }) => !isHidden),
    sheet => tables.push({ ...sheet, header: likeliestHeader(sheet.rows, layout) }),
  );
  const first = tables.find(({ header }) => !header.missing.length);
  const { name, rows, header } = chooseTable(first ? [first] : tables, layout);
  return {
    header,
    eachRow: take => eachWithPauses(rows.slice(rows.indexOf(header.rows.at(-1)) + 1), take),
    ignoredSheets: sheets.map(sheet => sheet.name).filter(other => other !== name),
  };
}
