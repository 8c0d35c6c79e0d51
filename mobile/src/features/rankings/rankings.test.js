import { screen, within } from '@testing-library/react-native';
import {
  enter,
  launch,
  leaveAndReturn,
  restart,
  sees,
  seesNo,
  setOnline,
  signIn,
  tap,
} from '../../../testing/phone';
import { openLeague } from '../../../testing/standIn';

const steps = async () =>
  within(await screen.findByTestId('podium'))
    .getAllByLabelText(/^Place/)
    .map(step => step.props['aria-label']);

test("pairs share a step of the podium, one's own row is pinned, and a search keeps true places", async () => {
  const f = await openLeague();
  await f.sign(f.match, [
    [0, 15],
    [0, 15],
  ]);
  await signIn(f, f.player);
  await tap('Competitions', /^Player rankings/);
  expect(await steps()).toEqual(['Place 1, with 2 points', 'Place 3, with 2 points']);
  expect(await screen.findByTestId('own-row')).toHaveTextContent(/^5.*Iñaki Peña \(you\)/);

  await enter('Find a player', 'GONI');
  await seesNo('Diego Sáenz');
  expect(await screen.findByRole('link', { name: /Ander Goñi/ })).toHaveTextContent(/^3/);
});

test('an individual competition of two opens on a podium of two, and its entrants open as players', async () => {
  const f = await openLeague();
  const singles = await f.competition('individual');
  const [home, away] = await Promise.all(
    f.home.players.map(player => f.team(singles, '', { players: [player] })),
  );
  await f.sign(await f.schedule(singles, home, away), [
    [15, 3],
    [15, 4],
  ]);
  await launch(`pelota://competitions/${singles.id}`);
  expect(await steps()).toEqual(['Place 2, with 0 points', 'Place 1, with 2 points']);
  await tap('Results', 'Iñaki Peña');
  await sees('Current places');
  expect(screen.getByLabelText('Points against: 7')).toBeOnTheScreen();
});

const WIN = [
  [15, 3],
  [15, 4],
];

test("the ranking opens on the player's own, shows where points came from, and says where others are", async () => {
  const f = await openLeague();
  const maite = await f.account(['player'], 'Maite Sørensen');
  const youth = await f.competition('league', {
    category: 'Under-22',
    gender: 'women',
    ranking: { win: 5 },
  });
  await f.sign(
    await f.schedule(
      youth,
      await f.team(youth, 'Ours', { players: [maite] }),
      await f.team(youth, 'Theirs'),
    ),
    WIN,
  );
  await signIn(f, maite);
  await tap('Competitions', /^Player rankings/, 'Where the 5 points of Maite Sørensen came from');
  await sees('Frontenis · Under-22 · Women · 2027', '5 for 1 win · still being played');

  await enter('Find a player', 'goni');
  await sees('In other rankings');
  await tap(/Ander Goñi/, /^Where the 2 points of Ander Goñi/);
  await sees(/^Shared place: set difference \+\d+, points difference \+\d+$/);

  setOnline(false);
  await enter('Find a player', 'saenz diego');
  await seesNo('Ander Goñi');
  await sees('Diego Sáenz', /^Offline copy/);
});

test('a singles entrant has a star and next matches, whose days follow the calendar', async () => {
  const f = await openLeague();
  const singles = await f.competition('individual');
  const [home, away] = await Promise.all(
    f.home.players.map(player => f.team(singles, '', { players: [player] })),
  );
  for (const [days, venue] of [
    [-180, 'Old court'],
    [1, 'New court'],
  ])
    await f.schedule(singles, home, away, { scheduledAt: f.inDays(days), venue });
  await signIn(f, f.awayDelegate);
  await tap('Competitions', new RegExp(`^${singles.name}`), /Iñaki Peña/);
  await sees('New court', /^Tomorrow, /);
  await seesNo('Old court');

  await tap(/^Favorite in/);
  expect(screen.getByRole('switch', { name: /^Favorite in/ })).toBeChecked();

  jest.setSystemTime(new Date(f.inDays(1)));
  leaveAndReturn();
  await sees(/^Today, /);

  await tap('Back', 'Back', 'Home', 'All favorites');
  await sees('Favorites', 'Iñaki Peña');
});

test('a singles list has no places until it begins, and then no gap at one who has yet to play', async () => {
  const f = await openLeague();
  const singles = await f.competition('individual');
  const entrants = [];
  for (const name of ['Ane Arana', 'Bea Bilbao', 'Cris Costa'])
    entrants.push(await f.team(singles, '', { players: [await f.account(['player'], name)] }));
  const places = () =>
    screen
      .getAllByRole('link', { name: /won/ })
      .map(row => within(row).getByText(/^(\d|–)$/).props.children);
  await launch(`pelota://competitions/${singles.id}`);
  await sees('Cris Costa');
  expect(places()).toEqual(['–', '–', '–']);

  await f.sign(await f.schedule(singles, entrants[0], entrants[1]), WIN);
  await restart(`pelota://competitions/${singles.id}`);
  await screen.findByTestId('podium');
  expect(places()).toEqual([1, 2, 3]);
});

test("a category that is not ranked says so, and offers its competitions' own tables", async () => {
  const f = await openLeague();
  const schools = await f.competition('league', {
    name: 'Schools',
    category: 'Under-12',
    ranking: { win: 0 },
  });
  const ours = await f.team(schools, 'Ours', {
    players: [await f.account(['player'], 'Ane Arana')],
  });
  await f.sign(await f.schedule(schools, ours, await f.team(schools, 'Theirs')), WIN);
  await launch('pelota://rankings?category=Under-12&by=level');
  await sees('Not ranked');
  await tap(/^Schools/);
  await sees('Ane Arana');
});

test('the ranking does not open on a season that has only been copied', async () => {
  const f = await openLeague();
  await f.staff.post(`/staff/competitions/${f.league.id}/copy`, { name: 'Next', season: 2028 });
  await launch('pelota://rankings');
  await sees('Frontenis · Senior · 2027', 'Ander Goñi');
});
