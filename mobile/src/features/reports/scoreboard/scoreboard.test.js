import { presetFormat } from '@pelota/rules/match/formats';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { controls, enter, restart, sees, seesNo, signIn, tap } from '../../../../testing/phone';
import { openLeague } from '../../../../testing/standIn';
import { palette } from '../../../theme';

const [HOME, AWAY] = ['Quinze Pedreguer A', 'Quinze Pedreguer B'];
const shows = label => screen.findByLabelText(label);

async function openValencian(prepare) {
  const f = await openLeague();
  const format = { ...presetFormat('Escala i corda'), startScore: 15, timeoutsPerSet: 1 };
  const league = await f.competition('league', { format });
  const match = await f.schedule(
    league,
    await f.team(league, 'Pedreguer A'),
    await f.team(league, 'Pedreguer B'),
  );
  await f.appoint(f.match, { referees: [] });
  await prepare?.(f, match);
  await signIn(f, f.referee);
  await tap('Start report');
  return {
    f,
    match,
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

test('a double tap gives one game, and two quinzes', async () => {
  await openValencian();
  await shows('Score: 15-15');
  for (const [name, pageY] of [
    ['+5 Game Pedreguer A', 400],
    [HOME, 500],
  ]) {
    const press = () => fireEvent.press(controls(name)[0], { nativeEvent: { pageX: 40, pageY } });
    const now = Date.now();
    press();
    jest.setSystemTime(now + 120);
    press();
  }
  await shows('Quinzes: 30-0');
  await shows('Score: 20-15');
});

test('the full report keeps the quinzes in play, and stops the clock of a removed timeout', async () => {
  await openValencian();
  await tap('+5 Game Pedreguer A', HOME, 'Timeout for Pedreguer B', 'Full report');
  await enter('Set 1, Pedreguer B', 25);
  await tap(/set 1.*Pedreguer B|Pedreguer B.*set 1/i, 'Remove', 'Scoreboard');
  await shows('Score: 20-25');
  await shows('Quinzes: 15-0');
  await seesNo('Timeout for Pedreguer B');
  await tap(/^Undo/);
  await sees('Timeout for Pedreguer B');
  await tap(/^Undo/);
  await shows('Score: 20-15');
  await shows('Quinzes: 15-0');
});

test('a shared scoreboard takes in games and an award from elsewhere, and says what is not shared', async () => {
  const { f, match, stored } = await openValencian(async (federation, shared) =>
    federation.appoint(shared, {
      referees: [federation.referee, await federation.member('Ane Ferrer', ['referee'])],
    }),
  );
  await shows('Score: 15-15');
  await f.save(match, [[20, 15]]);
  await shows('Score: 20-15');
  await f.save(match, [[30, 15]]);
  await shows('Score: 30-15');
  await tap('Take over the score', '+5 Game Pedreguer B');
  await sees('Undo 30-20', 'Sent', 'Quinzes and colors stay on this phone.');
  expect((await stored()).sets).toMatchObject([{ home: 30, away: 20 }]);
  await f.staff.post(`/staff/competitions/${match.competitionId}/rulings`, {
    kind: 'award',
    matchId: match.id,
    winner: 'home',
    reason: 'By the committee',
  });
  await sees(/By the committee/);
});

test("a substitution opened straight after a set's last point is for the next set", async () => {
  const f = await openLeague();
  await f.save(f.match, [[14, 3]]);
  await signIn(f, f.referee);
  await tap('Continue report');
  const keys = [await screen.findByLabelText('+1 Aldapa'), screen.getByLabelText('Substitute')];
  await act(() => keys.forEach(key => fireEvent.press(key)));
  expect(await screen.findByRole('radio', { name: 'Set 2' })).toBeChecked();
});

test('the assignments rest while the scoreboard covers them, and catch up afterwards', async () => {
  const f = await openLeague();
  await signIn(f, f.referee);
  await tap(/^Referee/);
  await sees('Ready offline');
  await tap('Start report', '+1 Aldapa');
  await sees('Undo 1-0', 'Sent');
  expect(screen.queryAllByText('Continue report', { includeHiddenElements: true })).toEqual([]);
  await tap('Back');
  await sees('Continue report', 'Sent');
});
