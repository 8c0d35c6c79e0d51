import { setTimeout as sleep } from 'node:timers/promises';
import { screen, waitFor } from '@testing-library/react-native';
import { controls, enter, launch, sees, seesNo, signIn, tap } from '../../testing/phone';
import { openLeague } from '../../testing/standIn';
import { http } from './http';

const HOME_WIN = [
  [15, 9],
  [15, 7],
];
const TWO_POLLS_MS = 4500;

/** What the app asks for during two polls, which begin with `action`. */
async function askedAfter(action) {
  const asked = new Set();
  const spy = http.interceptors.request.use(request => {
    asked.add([request.url, request.params?.competitionId].filter(Boolean).join(' '));
    return request;
  });
  await action?.();
  await sleep(TWO_POLLS_MS);
  http.interceptors.request.eject(spy);
  asked.delete('/me/notifications');
  return [...asked].sort();
}

test("Home shows a favorite's match once, as it is moved, played and signed", async () => {
  const f = await openLeague();
  await f.player.put(`/me/favorites/${f.home.id}`);
  await signIn(f, f.player);
  await sees(/Frontón Aldapa/);
  await f.staff.patch(`/staff/matches/${f.match.id}`, { venue: 'Far court' });
  await sees(/Far court/);

  const asked = await askedAfter(() => f.save(f.match, [[7, 3]]));
  await sees('Live · unofficial');
  await seesNo('Answer the survey');
  expect(controls(/^Aldapa v Ribalta/)).toHaveLength(1);
  expect(asked.filter(url => /news|licenses|federation|^\/me$/.test(url))).toEqual([]);

  await f.sign(f.match, HOME_WIN);
  await sees('Your favorite teams have no upcoming matches.');
  expect(controls(/^Aldapa v Ribalta.*15-9/)).toHaveLength(1);
});

test("a team's page follows its own competition, and Home behind it does nothing", async () => {
  const f = await openLeague();
  await launch(`pelota://teams/${f.home.id}`);
  await sees(/Frontón Aldapa/);
  const asked = await askedAfter(() => f.sign(f.match, HOME_WIN));
  await sees('100% of matches won', 'No matches to play');
  expect(asked.filter(url => url.startsWith('/live'))).toEqual([`/live ${f.league.id}`]);
});

test("a player's page takes in a result", async () => {
  const f = await openLeague();
  await launch(`pelota://players/${f.player.id}`);
  await sees(f.player.fullName);
  await sleep(TWO_POLLS_MS);
  await seesNo(/Ribalta/);
  await f.sign(f.match, HOME_WIN);
  await sees(/Ribalta/);
});

test('the news cause no poll', async () => {
  await openLeague();
  await launch();
  await tap('All news');
  await sleep(500);
  expect(await askedAfter()).toEqual([]);
});

test('a survey keeps what was typed when its match is moved, and sending it shows the move', async () => {
  const f = await openLeague();
  await signIn(f, f.player);
  await tap(/^Answer the survey/, 'No');
  await enter('Reason (your delegate sees it)', 'Exams');
  const moved = { scheduledAt: f.inDays(2), venue: 'Far court' };
  await f.staff.patch(`/staff/matches/${f.match.id}`, moved);
  await sleep(3 * TWO_POLLS_MS);
  expect(screen.getByLabelText('Reason (your delegate sees it)')).toHaveDisplayValue('Exams');
  await seesNo(/Far court/);
  await tap('Send answer');
  await sees(/Far court/);
  expect(screen.getByLabelText('Reason (your delegate sees it)')).toHaveDisplayValue('Exams');
});

test("matches postponed from a past date come after the dated ones, on Home and on a team's page", async () => {
  const f = await openLeague();
  await f.player.put(`/me/favorites/${f.home.id}`);
  for (let week = 1; week <= 5; week++) {
    const { id } = await f.schedule(f.league, f.home, f.third, {
      scheduledAt: f.inDays(-7 * week),
    });
    await f.staff.patch(`/staff/matches/${id}`, { postponed: true });
  }
  const { nextMatches } = await f.player.get('/me/home');
  expect(nextMatches.map(match => match.status)).toEqual([
    'scheduled',
    ...Array(4).fill('postponed'),
  ]);
  await launch(`pelota://teams/${f.home.id}`);
  await waitFor(() => expect(controls(/^Aldapa v /)).toHaveLength(6));
  expect(controls(/^Aldapa v /)[0]).toHaveAccessibleName(/Ribalta/);
});
