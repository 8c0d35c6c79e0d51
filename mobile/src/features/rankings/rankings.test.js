import { screen, within } from '@testing-library/react-native';
import { enter, launch, sees, seesNo, signIn, tap } from '../../../testing/phone';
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
