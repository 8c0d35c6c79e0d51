import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { readPdf } from '../server/testing/checks.js';
import { followLink, openScene } from './testing/scene.js';

test('a newcomer in Mexico City signs up, and ends with an active license and its certificate', async t => {
  const { phoneOf, f } = await openScene(t);
  const phone = await phoneOf(null, { timezoneId: 'America/Mexico_City' });
  await phone.tap('Profile', 'Sign up');
  await phone.field('Full name').fill('Begoña Núñez');
  await phone.field('E-mail address').fill('begona@example.org');
  await phone.field('Date of birth').fill('1998-03-04');
  await phone.tap(/^Club/, 'Aldapa Pilota', 'Sign up');
  await phone.sees('Check your mail');
  await followLink(phone, (await f.linksTo('begona@example.org'))[0]);
  await phone.tap(/^Pending validation/, 'Apply', 'Senior', 'Send application');
  await phone.sees('Requested');

  const [{ id, userId }] = await f.staff.list('/staff/licenses');
  await f.staff.post(`/staff/users/${userId}/validate`);
  await f.staff.post(`/staff/licenses/${id}/approve`, { expiresAt: '2027-12-31' });
  await phone.page.reload();
  await phone.sees('Active', '31 Dec 2027');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Download certificate', 'Save PDF'),
  ]);
  assert.match(
    (await readPdf(await buffer(await download.createReadStream()))).text,
    /Begoña Núñez.*10001.*4 March 1998/,
  );
});

test('two delegates agree on a date, and a player answers the survey and confirms the call-up', async t => {
  const { phoneOf, f } = await openScene(t);
  const home = await phoneOf(f.homeDelegate);
  await home.tap(/^Answer the survey/, /^Date change/, 'Propose a new date');
  await home.field('New date and time').fill('2027-03-20T18:30');
  await home.field('Comment').fill('Our court is being painted');
  await home.tap('Send request');
  await home.sees('Proposed by Aldapa');

  const away = await phoneOf(f.awayDelegate);
  await away.tap(/^Answer a date change/);
  await away.field('Your comment').fill('That suits us');
  await away.tap('Accept');
  await away.sees('Accepted');

  await home.tap('Back', 'Edit lineup', 'Iñaki Peña: Starter', 'Iñaki Peña: Front', 'Save lineup');
  await home.sees('Starter · front', /Sat 20 Mar, 18:30/);

  const player = await phoneOf(f.player);
  await player.tap(/^Notifications/, /^You are called up/, 'Yes', 'Send answer');
  await player.sees(/^Available$/);
  await player.tap('Confirm');
  await player.sees('Confirmed');

  await home.tap(/^Date change/);
  await home.sees('That suits us');
  await home.tap('Back');
  await home.sees('Confirmed');
  assert.equal(
    (await f.guest.get(`/matches/${f.match.id}`)).scheduledAt,
    '2027-03-20T17:30:00.000Z',
  );
});
