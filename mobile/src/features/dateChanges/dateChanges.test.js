import { enter, pickDate, restart, sees, signIn, switchPhoneTo, tap } from '../../../testing/phone';
import { openLeague } from '../../../testing/standIn';

const NEW_DATE = new Date('2027-03-20T18:30:00+01:00');

test('date change accepted: the match has the new date, and both see the comments', async () => {
  const f = await openLeague();
  await signIn(f, f.homeDelegate);
  await tap(/Answer the survey/, /^Date change/, 'Propose a new date');
  await pickDate(/^New date and time/, NEW_DATE);
  await enter('Comment', 'Our court is being painted');
  await tap('Send request');
  await sees('Open');

  await switchPhoneTo(f, f.awayDelegate);
  await tap(/Answer a date change/);
  await enter('Your comment', 'That suits us');
  await tap('Accept');
  await sees('Accepted', 'Our court is being painted', 'That suits us');

  await switchPhoneTo(f, f.homeDelegate);
  await tap('My Matches', 'Aldapa v Ribalta: Sat 20 Mar, 18:30', /^Date change/);
  await sees('Our court is being painted', 'That suits us');
  expect((await f.guest.get(`/matches/${f.match.id}`)).scheduledAt).toBe(NEW_DATE.toISOString());
});

test('single open request: a second is refused with a message, also if the first came meanwhile', async () => {
  const f = await openLeague();
  const url = `/matches/${f.match.id}/date-changes`;
  await signIn(f, f.homeDelegate);
  await tap(/Answer the survey/, /^Date change/, 'Propose a new date');
  await pickDate(/^New date and time/, NEW_DATE);
  await f.awayDelegate.post(url, { proposedAt: f.inDays(4) });
  await tap('Send request');
  await sees(/already has an open date-change request/);

  await restart(`pelota://my-matches/${f.match.id}/date-change`);
  await sees('Open');
  await tap('Propose a new date');
  await sees(/already has an open date-change request/);
  expect(await f.awayDelegate.list(url)).toHaveLength(1);
});

test('a request that staff replaced says so', async () => {
  const f = await openLeague();
  await f.homeDelegate.post(`/matches/${f.match.id}/date-changes`, { proposedAt: f.inDays(4) });
  await f.staff.patch(`/staff/matches/${f.match.id}`, { scheduledAt: f.inDays(5) });
  await signIn(f, f.homeDelegate);
  await tap(/Answer the survey/, /^Date change/);
  await sees('Replaced', 'The federation set another date.');
});

test('a slip in the year is shown at the field, and nothing is sent', async () => {
  const f = await openLeague();
  await signIn(f, f.homeDelegate);
  await tap(/Answer the survey/, /^Date change/, 'Propose a new date');
  await pickDate(/^New date and time/, new Date('2127-03-20T18:30:00+01:00'));
  await tap('Send request');
  await sees('Choose a date within 2 years from today.');
  expect(await f.calls('POST /matches')).toEqual([]);
});
