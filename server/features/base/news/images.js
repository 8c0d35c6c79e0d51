import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { fileTypeFromBuffer } from 'file-type';
import { LRUCache } from 'lru-cache';
import { newId } from '../../../db/rows.js';
import { found, invalid } from '../../../http/errors.js';

export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export const deleteImage = (db, newsId) =>
  db.deleteFrom('newsImages').where('newsId', '=', newsId).execute();

export async function storeImage(db, newsId, bytes) {
  if (bytes.length > LIMITS.imageBytes)
    throw invalid({
      image: t('The image is larger than {{number}} MB.', { number: LIMITS.imageBytes / 2 ** 20 }),
    });
  const type = (await fileTypeFromBuffer(bytes))?.mime;
  if (!IMAGE_TYPES.includes(type))
    throw invalid({ image: t('The image must be a JPEG, PNG or WebP file.') });
  await deleteImage(db, newsId);
  await db
    .insertInto('newsImages')
    .values({ id: newId(), newsId, type, base64: bytes.toString('base64') })
    .execute();
}

async function readColumn(db, id, column) {
  const image = db.selectFrom('newsImages').select(column).where('id', '=', id);
  return found(await image.executeTakeFirst(), 'image')[column];
}

// A slow reader holds its reply in memory, so all readers share one copy. An id's bytes never change.
const copies = new LRUCache({
  maxSize: 10 * LIMITS.imageBytes,
  sizeCalculation: bytes => bytes.length,
  ignoreFetchAbort: true,
  fetchMethod: async (id, _, { context: db }) =>
    Buffer.from(await readColumn(db, id, 'base64'), 'base64'),
});

/** The type is read each time, which finds out whether any server has deleted the image. */
export const readImage = async (db, id) => ({
  type: await readColumn(db, id, 'type'),
  bytes: await copies.fetch(id, { context: db }),
});
