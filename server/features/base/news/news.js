import { fileTypeFromBuffer } from 'file-type';
import { newId, pageOf } from '../../../db/rows.js';
import { found, invalid } from '../../../http/errors.js';

export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const NEWS_PER_PAGE = 10;

const selectNews = db =>
  db
    .selectFrom('news')
    .leftJoin('newsImages', 'newsImages.newsId', 'news.id')
    .selectAll('news')
    .select('newsImages.id as imageId');

const newsReader =
  ({ publicUrl }) =>
  row => ({ ...row, imageUrl: row.imageId && `${publicUrl}/news/images/${row.imageId}` });

export const getNews = async ({ db, settings }, id) =>
  newsReader(settings)(
    found(await selectNews(db).where('news.id', '=', id).executeTakeFirst(), 'news item'),
  );

export const listNews = ({ db, settings }, cursor) =>
  pageOf(
    selectNews(db).orderBy('publishedAt', 'desc').orderBy('news.id'),
    cursor,
    newsReader(settings),
    NEWS_PER_PAGE,
  );

export async function publishNews(call, item) {
  if (item.publishedAt > call.now)
    throw invalid({ publishedAt: 'News is public at once, so its date cannot be in the future.' });
  const id = newId();
  await call.db
    .insertInto('news')
    .values({ id, publishedAt: call.now, ...item })
    .execute();
  return getNews(call, id);
}

export async function changeNews(call, id, changes) {
  const { title, body } = { ...(await getNews(call, id)), ...changes };
  await call.db.updateTable('news').set({ title, body }).where('id', '=', id).execute();
  return getNews(call, id);
}

export async function deleteNews(db, id) {
  found(
    await db.deleteFrom('news').where('id', '=', id).returning('id').executeTakeFirst(),
    'news item',
  );
}

export async function setImage(call, newsId, bytes) {
  await getNews(call, newsId);
  const type = (await fileTypeFromBuffer(bytes))?.mime;
  if (!IMAGE_TYPES.includes(type))
    throw invalid({ image: 'The image must be a JPEG, PNG or WebP file.' });
  await call.db.deleteFrom('newsImages').where('newsId', '=', newsId).execute();
  await call.db
    .insertInto('newsImages')
    .values({ id: newId(), newsId, type, base64: bytes.toString('base64') })
    .execute();
  return getNews(call, newsId);
}

export async function readImage(db, id) {
  const { type, base64 } = found(
    await db.selectFrom('newsImages').selectAll().where('id', '=', id).executeTakeFirst(),
    'image',
  );
  return { type, bytes: Buffer.from(base64, 'base64') };
}
