import { setTimeout as sleep } from 'node:timers/promises';
import { presetFormat } from '@pelota/rules/match/formats';
import { screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { device, launch, sees, seesNo, tap } from '../../../testing/phone';
import { openLeague } from '../../../testing/standIn';
import { levelReason } from './levelReason';

const WIN = [
  [15, 3],
  [15, 4],
];

/** Aldapa's pair win a cup of Mano, whose one match is its final. */
async function winManoCup(f) {
  const format = presetFormat('Mano, traditional, pairs');
  const cup = await f.competition('cup', { name: 'Winter Cup', format });
  const home = await f.team(cup, 'Aldapa Mano', { players: f.home.players });
  const away = await f.team(cup, 'Ribalta Mano', { players: f.away.players });
  await f.draw(cup);
  const [final] = await f.guest.list(`/matches?competitionId=${cup.id}`);
  await f.appoint(final);
  await f.sign(final, [final.homeTeamId === home.id ? [22, 15] : [15, 22]]);
  return { cup, home, away };
}

test.each([
  [[15, 22], [20, 22], false, 'Expected about 15, scored 20'],
  [[22, 17], [22, 12], true, 'Expected to concede about 17, conceded 12'],
  [[17, 22], [22, 19], true, 'Expected to lose about 17–22, won 22–19'],
  [[22, 17], [19, 22], false, 'Expected to win about 22–17, lost 19–22'],
  [[22, 22], [22, 15], true, 'Expected an even score, ended 22–15'],
  [[36, 30], [27, 36], true, 'Won on sets, but 27–36 on points. Expected about 36–30'],
  [[30, 38], [38, 38], false, 'Lost on sets, but 38–38 on points. Expected about 30–38'],
])('%j expected and %j scored, won: %j, reads "%s"', (expected, scored, won, words) => {
  const score = ([own, other]) => ({ own, other });
  expect(levelReason({ expected: score(expected), scored: score(scored) }, won)).toBe(words);
});

test("a profile opens on its link's discipline, with that level, partner and matches", async () => {
  const f = await openLeague();
  await f.sign(f.match, WIN);
  const { cup } = await winManoCup(f);
  await launch(`pelota://players/${f.player.id}?season=${cup.season}&discipline=Mano`);
  await sees('Champion · Winter Cup', 'Level · Mano', 'Provisional', 'Unai Sarasola');
  await sees('Ribalta Mano', /^Expected an even score, ended 22–15:\s\+\d+$/);
  await seesNo('Ribalta');
  expect(screen.getByLabelText(/^Level over time: from 1000 on /)).toBeOnTheScreen();

  await tap(/^Frontenis/);
  await sees('Level · Frontenis', 'Ribalta', /Counting the points of every set$/);
  await seesNo('Ribalta Mano');
});

test("a team's page says how it stands", async () => {
  const f = await openLeague();
  const { away } = await winManoCup(f);
  await launch(`pelota://teams/${away.id}`);
  await sees('Runner-up');
  screen.unmount();
  await launch(`pelota://teams/${f.third.id}`);
  await sees('1st, with 2 points');
});

test('copies saved without honours, partners, levels or a run still show offline', async () => {
  const f = await openLeague();
  await launch(`pelota://teams/${f.third.id}`);
  await tap(/Ander Goñi/);
  await sees('Partners', /^Expected/);
  await sleep(1500);
  screen.unmount();

  const stored = JSON.parse(device.disk.get('persist:savedReads'));
  const entries = JSON.parse(stored.entries).filter(({ key }) => !key.startsWith('readLevels'));
  for (const { data } of entries)
    for (const field of ['honours', 'partners', 'run']) delete data[field];
  device.disk.set(
    'persist:savedReads',
    JSON.stringify({ ...stored, entries: JSON.stringify(entries) }),
  );
  device.online = false;
  await launch(`pelota://teams/${f.third.id}`);
  await sees(/^Offline copy/, 'First Division');
  await tap(/Ander Goñi/);
  await sees('Current places', 'Ribalta', 'Try again');
  await seesNo('Partners');
});

test('a singles player who reaches the play-offs keeps their place in the league', async () => {
  const f = await openLeague();
  const singles = await f.competition('individual');
  for (const player of f.home.players) await f.team(singles, '', { players: [player] });
  await f.staff.post(`/staff/competitions/${singles.id}/fixtures`, {
    legs: 1,
    firstAt: f.inDays(-1),
    daysBetweenRounds: 1,
  });
  const [match] = await f.guest.list(`/matches?competitionId=${singles.id}`);
  await f.stage(singles, 'Play-offs', {
    entrants: [1, 2].map(place => ({ stageId: match.stageId, group: 1, place })),
  });
  await f.appoint(match);
  await f.sign(match, WIN);
  await launch(`pelota://players/${match.awayPlayerId}`);
  await sees(/^League · 2nd, with 0 points\sStill in$/);
});

test("a guest adds a team's matches to Google Calendar, or shares their link", async () => {
  const f = await openLeague();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  Linking.openURL.mockResolvedValueOnce();
  await launch(`pelota://teams/${f.home.id}`);
  await tap('Add to your calendar', 'Google Calendar', 'Copy or share the link');
  const [{ url }] = share.mock.lastCall;
  expect(url).toMatch(`/teams/${f.home.id}/calendar.ics?language=en`);
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(url.replace('http:', 'webcal:'))}`,
  );
});
