import { presetFormat } from '@pelota/rules/formats';
import { screen } from '@testing-library/react-native';
import { controls, restart, sees, seesNo, signIn, tap } from '../../../../testing/phone';
import { openLeague } from '../../../../testing/standIn';
import { palette } from '../../../theme';

const [HOME, AWAY] = ['Quinze Pedreguer A', 'Quinze Pedreguer B'];
const shows = label => screen.findByLabelText(label);

async function openValencian() {
  const f = await openLeague();
  const format = { ...presetFormat('Escala i corda'), startScore: 15, timeoutsPerSet: 1 };
  const league = await f.competition('league', { format });
  const match = await f.schedule(
    league,
    await f.team(league, 'Pedreguer A'),
    await f.team(league, 'Pedreguer B'),
  );
  await f.appoint(f.match, { referees: [] });
  await signIn(f, f.referee);
  await tap('Start report');
  return {
    link: `pelota://reports/${match.id}`,
    stored: () => f.referee.get(`/reports/${match.id}`),
  };
}

test('quinzes and colours survive a restart and Undo, and only games reach the report', async () => {
  const { link, stored } = await openValencian();
  await tap('Swap red and blue', HOME, HOME, AWAY, AWAY, AWAY, HOME);
  await shows('Quinzes: 30-30');
  await tap(HOME);
  await restart(link);
  await shows('Quinzes: Val-30');
  expect(controls(AWAY)[0]).toHaveStyle({ backgroundColor: palette.redKey });
  await sees('A', 'B');

  await tap(HOME);
  await shows('Quinzes: 0-0');
  await tap('Undo 20-15', 'Undo quinze Val-30');
  await shows('Quinzes: 30-30');
  await tap('+5 Game Pedreguer B', HOME);
  await shows('Quinzes: 15-0');
  await sees('Undo quinze 15-0', 'Sent');
  expect((await stored()).sets).toEqual([{ home: 15, away: 20, games: '15-20' }]);
});

test('a timeout counts a minute down, and one past the allowance warns and is kept', async () => {
  const { stored } = await openValencian();
  await tap('Timeout for Pedreguer B');
  await sees(/^(1:00|0:5\d)$/, '1/1');
  await seesNo(/Too many/);
  jest.setSystemTime(Date.now() + 60000);
  await sees('Time is up');
  await tap('Timeout for Pedreguer B');
  await sees('Too many timeouts for Pedreguer B in set 1: the format allows 1.', '2/1', 'Sent');
  expect((await stored()).timeouts).toHaveLength(2);
  await tap(HOME);
  await seesNo(/Too many/);
});
