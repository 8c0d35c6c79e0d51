import { t } from '@pelota/rules/language';
import { holdRow, newId, pageOf } from '../../../db/rows.js';
import { found, invalid } from '../../../http/errors.js';
import { deleteImage, storeImage } from './images.js';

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
    found(
      await selectNews(db).where('news.id', '=', id).executeTakeFirst(),
      // not-a-message
      'news item',
    ),
  );

export async function lockNews(call, id) {
  await holdRow(call.db, 'news', id);
  return getNews(call, id);
}

export const listNews = ({ db, settings }, cursor) =>
  pageOf(
    selectNews(db).orderBy('publishedAt', 'desc').orderBy('news.id'),
    cursor,
    newsReader(settings),
    NEWS_PER_PAGE,
  );

/** Gives the item, with the image that came in base64 beside its words, if one did. */
const withImage = (call, id, image) =>
  image === undefined ? getNews(call, id) : setImage(call, id, Buffer.from(image, 'base64'));

export async function publishNews(call, { image, ...item }) {
  if (item.publishedAt > call.now)
    throw invalid({
      publishedAt: t('News is public at once, so its date cannot be in the future.'),
    });
  const id = newId();
  await call.db
    .insertInto('news')
    .values({ id, publishedAt: call.now, ...item })
    .execute();
  return withImage(call, id, image);
}

export async function changeNews(call, id, { image, imageUrl, ...changes }) {
  await getNews(call, id);
  if (imageUrl === null) await deleteImage(call.db, id);
  if (changes.title || changes.body)
    await call.db
      .updateTable('news')
      .set({ ...changes, mentions: null })
      .where('id', '=', id)
      .execute();
  return withImage(call, id, image);
}

export async function deleteNews(db, id) {
  found(
    await db.deleteFrom('news').where('id', '=', id).returning('id').executeTakeFirst(),
    // not-a-message
    'news item',
  );
}

export async function setImage(call, newsId, bytes) {
  await getNews(call, newsId);
  await storeImage(call.db, newsId, bytes);
  return getNews(call, newsId);
}
