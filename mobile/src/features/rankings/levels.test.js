import { presetFormat } from '@pelota/rules/match/formats';
import { screen, within } from '@testing-library/react-native';
import {
  enter,
  launch,
  restart,
  sees,
  seesNo,
  setOnline,
  signIn,
  tap,
} from '../../../testing/phone';
import { openLeague } from '../../../testing/standIn';
import { PlayerScreen } from '../profiles/screens/PlayerScreen';

const MANO = presetFormat('Mano, traditional, singles');
const LINK = 'pelota://rankings?season=2027&discipline=Mano';

/** Ane beat Bea narrowly five times a month ago. This week she was routed by Bea, and by the newcomer Cris. */
async function openLadder() {
  const f = await openLeague();
  const league = await f.competition('league', { format: MANO });
  const [players, teams] = [[], []];
  for (const name of ['Ane Arana', 'Bea Bilbao', 'Cris Costa']) {
    players.push(await f.account(['player'], name));
    teams.push(await f.team(league, name, { players: players.slice(-1) }));
  }
  async function play(first, second, [home, away], days) {
    const match = await f.schedule(league, teams[first], teams[second], {
      scheduledAt: f.inDays(days),
    });
    await f.staff.post(`/staff/competitions/${league.id}/rulings`, {
      kind: 'result',
      reason: 'Paper',
      matchId: match.id,
      sets: [{ home, away }],
    });
  }
  for (let day = -30; day < -25; day++) await play(0, 1, [22, 21], day);
  await play(0, 1, [2, 22], -2);
  await play(2, 0, [22, 0], -1);
  return { f, league, players, play };
}

const podium = async () => within(await screen.findByTestId('podium'));
const rowOf = name => screen.getAllByRole('link', { name: new RegExp(name) }).pop();
const openedProfile = () => screen.UNSAFE_getByType(PlayerScreen).props.route.params;

test('the ranking opens on points, and by level has the week’s moves and the provisional last', async () => {
  const { f, players } = await openLadder();
  await signIn(f, players[2]);
  await tap('Competitions', /^Player rankings/);
  await screen.findByLabelText('Place 1, with 10 points');

  await tap('Level');
  await screen.findByLabelText(/^Place 1, with level \d+$/);
  expect(
    (await podium())
      .getAllByRole('link')
      .map(link => link.props['aria-label'] ?? link.props.accessibilityLabel),
  ).toEqual(['Ane Arana', 'Bea Bilbao']);
  expect(within(rowOf('Bea Bilbao')).getByLabelText('Up 1 place')).toBeOnTheScreen();
  expect(within(rowOf('Ane Arana')).getByLabelText('Down 1 place')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Level \d+, [-−]\d+ in the last week$/)).toBeOnTheScreen();
  expect(await screen.findByTestId('own-row')).toHaveTextContent(/^–.*\(you\).*Provisional/);

  await tap('How the order is made');
  await sees(/^A level says how well you play/);
  await enter('Find a player', 'arana');
  await seesNo('Bea Bilbao');
  expect(rowOf('Ane Arana')).toHaveTextContent(/^2/);
});

test('by points, a win of this week shows as a rise', async () => {
  const { play } = await openLadder();
  await play(2, 1, [22, 5], -20);
  await play(1, 2, [22, 5], -3);
  await play(1, 2, [22, 5], -4);
  await launch(LINK);
  await sees('Change in the last week');
  expect(within(rowOf('Bea Bilbao')).getByLabelText('Up 1 place')).toBeOnTheScreen();
});

test('a link opens on levels, which are still there after a profile', async () => {
  const { players } = await openLadder();
  await launch(`${LINK}&by=level`);
  await tap(/Cris Costa/);
  expect(openedProfile()).toEqual({ id: players[2].id, season: 2027, discipline: 'Mano' });
  await tap('Back');
  await screen.findByLabelText(/^Place 1, with level/);
});

test('offline on a later day, the saved levels still show', async () => {
  const { f } = await openLadder();
  await launch(`${LINK}&by=level`);
  await sees('Provisional');
  setOnline(false);
  await restart();
  jest.setSystemTime(new Date(f.inDays(2)));
  await restart(`${LINK}&by=level`);
  await sees('Provisional', 'Offline copy, from 2 days ago');
});

test("a competition's podium opens a player on its season and discipline", async () => {
  const { league, players } = await openLadder();
  await launch(`pelota://competitions/${league.id}?tab=rankings`);
  await podium();
  await tap('Ane Arana');
  expect(openedProfile()).toEqual({ id: players[0].id, season: 2027, discipline: 'Mano' });
});

test('while every level is provisional, the explanation stands in for the podium', async () => {
  await openLeague();
  await launch('pelota://rankings?by=level');
  await sees('Provisional', /^A level says how well you play/);
  expect(screen.queryByTestId('podium')).toBeNull();
});
