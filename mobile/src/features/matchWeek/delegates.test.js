import {
  controls,
  enter,
  sees,
  seesNo,
  setOnline,
  signIn,
  switchPhoneTo,
  tap,
} from '../../../testing/phone';
import { openLeague } from '../../../testing/standIn';

const MARKS = "Not on the roster · On another team's roster · No valid license";

test('a delegate finds a stand-in and sees their marks, and the stand-in confirms from Home', async () => {
  const f = await openLeague();
  const standIn = await f.account(['player'], 'Zuriñe Zabala');
  await signIn(f, f.homeDelegate);
  await tap(/Answer the survey/, 'Edit lineup', 'Add a stand-in');
  await sees('Not on the roster · No valid license');
  await enter(/^Search the club/, 'zurine');
  await seesNo(MARKS);
  await tap(
    /^Zuriñe Zabala/,
    'Add a stand-in',
    /^Ander Goñi/,
    'Add a stand-in',
    /^Beñat/,
    'Save lineup',
  );
  await sees('Edit lineup', 'Substitute', MARKS);

  await switchPhoneTo(f, standIn);
  await tap(/Confirm your call-up/, 'Confirm');
  await sees('Confirmed', 'Ander Goñi');
  await seesNo(MARKS);
});

test("a stand-in outlasts a second delegate's change, and a derby's clash names the player", async () => {
  const f = await openLeague();
  const [ander, benat] = f.third.players;
  const field = (delegate, team, { id }) =>
    delegate.put(`/matches/${f.match.id}/lineups/${team.id}`, {
      entries: [{ userId: id, slot: 'starter' }],
    });
  await signIn(f, f.homeDelegate);
  await tap(/Answer the survey/, 'Edit lineup', 'Add a stand-in', /^Ander Goñi/);
  await field(f.homeDelegate, f.home, benat);
  await tap('Save lineup');
  await sees(/changed meanwhile/, 'Beñat Iriarte', 'Ander Goñi');

  await field(f.awayDelegate, f.away, ander);
  await tap('Save lineup');
  await sees("Ander Goñi is in the other side's lineup.");
  await tap('Ander Goñi: Out');
  await seesNo(/other side's lineup/);
  await tap('Save lineup');
  await sees('Edit lineup', 'Beñat Iriarte');
});

test("with no signal the club's players are offered once there is one", async () => {
  const f = await openLeague();
  await signIn(f, f.homeDelegate);
  await tap(/Answer the survey/, 'Edit lineup');
  await sees('Add a stand-in');
  setOnline(false);
  await tap('Add a stand-in');
  await sees('You are offline');
  setOnline(true);
  await sees('Ander Goñi');
});

async function openBusyDay() {
  const f = await openLeague();
  const add = days => f.schedule(f.league, f.home, f.third, { scheduledAt: f.inDays(days) });
  const matches = [await add(0.1), await add(0.35)];
  await signIn(f, f.homeDelegate);
  const answers = async () =>
    (await f.homeDelegate.list('/me/matches')).map(match => match.survey?.reason);
  return { f, matches, answers };
}

test("one answer covers a delegate's day, and is kept on screen if the day has changed", async () => {
  const { f, matches, answers } = await openBusyDay();
  await sees(/^3 matches/);
  expect(controls(/Answer the survey/)).toHaveLength(1);
  await tap(/Answer the survey/, 'No');
  await enter(/^Reason/, 'A wedding');
  await f.staff.patch(`/staff/matches/${matches[1].id}`, { scheduledAt: f.inDays(30) });
  await tap('Send answer');
  await sees(/matches of that day have changed/, '2 matches');
  await tap('Send answer');
  await sees('Not available');
  await tap('Back');
  await sees('Nothing is waiting for you.');
  expect(await answers()).toEqual(['A wedding', 'A wedding', undefined]);
});

test('a delegate can answer for one match of the day', async () => {
  const { answers } = await openBusyDay();
  await tap(/Answer the survey/, 'Only this match', 'Yes', 'Send answer');
  await sees('Available');
  await tap('Back');
  await sees(/^2 matches/);
  expect(await answers()).toEqual([null, undefined, undefined]);
});
