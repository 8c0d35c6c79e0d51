import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { column, refused } from '../../../testing/checks.js';
import { openFederation } from '../../../testing/standIn.js';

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
  const png = fs.readFileSync(new URL('../../../demo/images/cup.png', import.meta.url));
  await refused(upload(Buffer.from('<svg onload="alert(1)"/>')), 422, /JPEG, PNG or WebP/);
  const { imageUrl } = await upload(png);
  const served = await f.guest.send('GET', imageUrl);
  assert.deepEqual([served.headers['content-type'], served.body], ['image/png', png]);
  await f.staff.delete(`/staff/news/${id}`);
  await refused(f.guest.get(imageUrl), 404);
});
