import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { LIMITS } from '@pelota/rules/limits';
import { column, refused } from '../../../testing/checks.js';
import { openFederation } from '../../../testing/standIn.js';
import { readImage } from './images.js';

const png = fs.readFileSync(new URL('../../../demo/images/cup.png', import.meta.url));

test('news comes newest first, in pages', async t => {
  const f = await openFederation(t);
  const titles = Array.from({ length: 12 }, (_, age) => `Item ${age}`);
  for (const [age, title] of titles.entries())
    await f.staff.post('/staff/news', { title, body: 'Text', publishedAt: f.inDays(-age) });
  assert.equal((await f.guest.get('/news')).items.length, 10);
  assert.deepEqual(column(await f.guest.list('/news'), 'title'), titles);
});

test('an image is served as what it is, and anything else is refused', async t => {
  const f = await openFederation(t);
  const { id } = await f.staff.post('/staff/news', { title: 'Title', body: 'Text' });
  const upload = bytes =>
    f.staff.put(`/staff/news/${id}/image`, bytes, { 'content-type': 'image/jpeg' });
  await refused(upload(Buffer.from('<svg onload="alert(1)"/>')), 422, /JPEG, PNG or WebP/);
  const { imageUrl } = await upload(png);
  const served = await f.guest.send('GET', imageUrl);
  assert.deepEqual([served.headers['content-type'], served.body], ['image/png', png]);
  await f.staff.delete(`/staff/news/${id}`);
  await refused(f.guest.get(imageUrl), 404);
});

test('news whose image is refused is neither published nor changed', async t => {
  const f = await openFederation(t);
  const item = (title, bytes) => ({ title, body: 'Text', image: bytes.toString('base64') });
  const photo = extra => Buffer.concat([png], LIMITS.imageBytes + extra);
  await refused(f.staff.post('/staff/news', item('Empty', Buffer.alloc(0))), 422, /JPEG/);
  await refused(f.staff.post('/staff/news', item('Large', photo(1))), 422, /5 MB/);
  const { id, imageUrl } = await f.staff.post('/staff/news', item('Good', photo(0)));
  await refused(f.staff.patch(`/staff/news/${id}`, item('Bad', Buffer.from('words'))), 422, /JPEG/);
  assert.deepEqual(column(await f.guest.list('/news'), 'title'), ['Good']);
  assert.ok(photo(0).equals(await f.guest.get(imageUrl)));
});

test('all readers of an image share one copy of it', async t => {
  const f = await openFederation(t);
  const { imageUrl } = await f.staff.post('/staff/news', {
    title: 'Title',
    body: 'Text',
    image: png.toString('base64'),
  });
  const read = () => readImage(f.db, imageUrl.split('/').pop());
  const replies = [...(await Promise.all([read(), read()])), await read()];
  assert.equal(new Set(column(replies, 'bytes')).size, 1);
});

test("an image can be removed, but not a colleague's newer one", async t => {
  const f = await openFederation(t);
  const image = png.toString('base64');
  const first = await f.staff.post('/staff/news', { title: 'Title', body: 'Text', image });
  const change = body => f.staff.patch(`/staff/news/${first.id}`, body);
  const remove = ({ imageUrl }) => change({ imageUrl: null, was: { imageUrl } });

  const second = await change({ image });
  await refused(remove(first), 409, /changed meanwhile/);
  const reworded = await change({ title: 'Other', imageUrl: first.imageUrl });
  assert.equal(reworded.imageUrl, second.imageUrl);

  await remove(second);
  await remove(second);
  assert.deepEqual(column(await f.guest.list('/news'), 'imageUrl'), [null]);
  await refused(f.guest.get(second.imageUrl), 404);
});
