import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { t } from '@pelota/rules/language';
import { invalid } from '../../../http/errors.js';

const MOST_MEGABYTES = 48;
const MOST_CELLS = 2e6;
const PATIENCE_MS = 20000;

/** A workbook's sheets, as `{name, rows}` of text. It is read in a thread whose memory and time are limited. */
export async function readSheets(bytes) {
  const thread = new Worker(new URL('workbookThread.js', import.meta.url), {
    workerData: { bytes, mostBytes: MOST_MEGABYTES * 2 ** 20, mostCells: MOST_CELLS },
    resourceLimits: { maxOldGenerationSizeMb: 256 },
  });
  const [{ sheets, tooLarge }] = await once(thread, 'message', {
    signal: AbortSignal.timeout(PATIENCE_MS),
  })
    .catch(({ code }) => [{ tooLarge: ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'].includes(code) }])
    .finally(() => thread.on('error', () => {}).terminate());
  if (sheets) return sheets;
  throw invalid({
    file: tooLarge
      ? t(
          'The workbook is too large: it can unpack to at most {{megabytes}} MB. Copy the members to a new one.',
          { megabytes: MOST_MEGABYTES },
        )
      : t(
          'This file cannot be read. Save it as an Excel workbook (.xlsx) with no password, or as CSV UTF-8.',
        ),
  });
}
