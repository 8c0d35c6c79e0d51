import { screen } from '@testing-library/react-native';
import {
  addSet,
  controls,
  device,
  draw,
  enter,
  restart,
  sees,
  setOnline,
  signAndConfirm,
  signIn,
  tap,
} from '../../../testing/phone';
import { openLeague } from '../../../testing/standIn';

async function openReport() {
  const f = await openLeague();
  await signIn(f, f.referee);
  await tap('Start report');
  await sees('Ready offline');
  return Object.assign(f, { stored: () => f.referee.get(`/reports/${f.match.id}`) });
}

test('draft and sign: two sets survive a restart, and once signed they are read-only and in the standings', async () => {
  await openReport();
  await addSet(1, 15, 9);
  await addSet(2, 15, 12);
  await tap('Save draft');
  await restart();
  await tap(/Finish the report/, 'Full report');
  expect(screen.getAllByLabelText(/^Set \d, /).map(box => box.props.value)).toEqual([
    '15',
    '9',
    '15',
    '12',
  ]);

  await tap('Sign', 'Add my signature');
  await signAndConfirm();
  await sees('Signed and recorded');
  expect(controls(/Full report|Add set|^Sign$/)).toHaveLength(0);
  await tap('Full table');
  expect(await screen.findByLabelText(/^Aldapa: place 1, played 1, won 1/)).toBeOnTheScreen();
});

test('balls validation: 3 used and 4 broken shows the error, is kept, and is not sent', async () => {
  const f = await openReport();
  await tap('Full report');
  await enter('Balls broken', 4);
  await enter('Balls used', 3);
  await tap('Save draft');
  await sees('Balls broken cannot be more than balls used.', 'Needs attention');
  await restart(`pelota://reports/${f.match.id}?view=form`);
  await sees('Balls broken cannot be more than balls used.');
  expect(await f.calls(`PUT /reports/${f.match.id}`)).toEqual([]);

  await tap('Balls used: one more');
  await sees('Sent');
  expect(await f.stored()).toMatchObject({ ballsUsed: 4, ballsBroken: 4 });
});

test('a tap or a cleared pad is refused, and a fast vertical stroke is recorded whole', async () => {
  const f = await openReport();
  await tap('Full report', 'Walkover', 'Ribalta', 'Sign', 'Add my signature');
  await draw([[50, 50]]);
  await tap('Continue');
  await sees(/a tap or an empty pad is not one/);
  await draw([
    [10, 10],
    [200, 150],
  ]);
  await tap('Clear', 'Continue');
  await sees(/a tap or an empty pad is not one/);

  await draw([
    [150, 5],
    [150, 195],
  ]);
  await tap('Continue', 'Confirm and sign');
  await sees('Signed and recorded');
  expect((await f.stored()).signatureImage).toContain('<path d="M 150 5 L 150 195"/></svg>');
});

test('the summary links to what is missing, and offline it says "connection needed" and sends nothing', async () => {
  const f = await openReport();
  setOnline(false);
  await tap(
    '+1 Aldapa',
    'Full report',
    'Retirement',
    'Sign',
    'Say which side wins by retirement.',
    'Ribalta',
    'Sign',
  );
  await sees(
    'Winner by retirement',
    'Aldapa 1-0 Ribalta',
    'In the tables: Aldapa 1-15, 0-15 Ribalta',
    /Connection needed/,
  );
  expect(controls('Add my signature')[0]).toBeDisabled();
  expect(await f.calls(`POST /reports/${f.match.id}`)).toEqual([]);
});

test('what another official changes while the pad is open is not signed unseen', async () => {
  const f = await openReport();
  await tap('Full report', 'Walkover', 'Aldapa');
  await sees('Sent');
  await tap('Sign', 'Add my signature');
  await f.save(f.match, [], { winner: 'away' });
  await signAndConfirm();
  await sees(/Check it, then sign again/, 'Walkover: won by Ribalta');
  expect((await f.stored()).status).toBe('draft');
  await tap('Add my signature');
  await signAndConfirm();
  await sees('Signed and recorded');
});

test('a stand-in of another club is found, marked, and still named after a restart offline', async () => {
  const f = await openReport();
  const club = await f.staff.post('/staff/clubs', { name: 'Far Away' });
  await f.member('José Ibáñez', ['player'], { clubId: club.id });
  await tap('Full report', 'Remove Unai Sarasola', 'Add starter for Aldapa');
  await enter('Search all players', 'ibanez');
  await tap(/José Ibáñez/);
  setOnline(false);
  await restart(`pelota://reports/${f.match.id}?view=form`);
  await sees('José Ibáñez');
  expect(screen.getByText('Not on the roster · No valid license')).toBeOnTheScreen();
});

test('the screen stays on while the scoreboard shows, and no longer', async () => {
  await openReport();
  expect(device.awake).toBe(true);
  await tap('Back');
  expect(device.awake).toBe(false);
});

test('the match delegate reaches the same editor from My Matches', async () => {
  const f = await openLeague();
  await f.appoint(f.match, { referees: [], delegate: f.awayDelegate });
  await signIn(f, f.awayDelegate);
  await tap(
    'My Matches',
    'Start report',
    '+1 Ribalta',
    'Timeout for Aldapa',
    'Broken ball',
    'Broken ball',
    'Undo broken ball',
  );
  await sees('Sent');
  expect(await f.staff.get(`/reports/${f.match.id}`)).toMatchObject({
    sets: [{ home: 0, away: 1 }],
    timeouts: [{ teamId: f.home.id, set: 1 }],
    ballsUsed: 1,
    ballsBroken: 1,
  });
});
