import { setTimeout as sleep } from 'node:timers/promises';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  addSet,
  controls,
  device,
  leaveAndReturn,
  restart,
  sees,
  setOnline,
  signIn,
  tap,
} from '../../../../testing/phone';
import { openLeague } from '../../../../testing/standIn';

async function openReport() {
  const f = await openLeague();
  await f.appoint(f.match, { delegate: f.homeDelegate });
  await signIn(f, f.referee);
  await tap('Start report');
  await sees('Ready offline');
  return Object.assign(f, {
    link: `pelota://reports/${f.match.id}`,
    scores: async () =>
      (await f.staff.get(`/reports/${f.match.id}`)).sets.map(set => `${set.home}-${set.away}`),
    saves: async () => (await f.calls(`PUT /reports/${f.match.id}`)).length,
  });
}

async function scoreOffline() {
  setOnline(false);
  await tap('+1 Aldapa', '+1 Aldapa');
  await sees('On this phone');
}

test.each([
  ['fails to load', () => (device.unreadable = /savedReads/)],
  ['is not JSON', () => device.disk.set('persist:savedReads', '{"entr')],
  ['has the wrong shape', () => device.disk.set('persist:savedReads', '{"entries":"[7,null]"}')],
])('when the cache %s, the draft and the sign-in survive two restarts', async (_, damage) => {
  const f = await openReport();
  await scoreOffline();
  await sleep(600);
  damage();
  await restart();
  await sees('Hello, Maite', 'Finish the report');
  await restart(f.link);
  expect(await screen.findByLabelText('Score: 2-0')).toBeOnTheScreen();
});

test('a saved read that breaks its screen is dropped, and the draft is not', async () => {
  await openReport();
  await scoreOffline();
  await sleep(600);
  device.disk.set(
    'persist:savedReads',
    device.disk.get('persist:savedReads').replace('nextMatches', 'nextMatches\\":7,\\"damaged'),
  );
  const quiet = jest.spyOn(console, 'error').mockImplementation();
  await restart();
  await tap('Start again', 'Continue report');
  quiet.mockRestore();
  expect(await screen.findByLabelText('Score: 2-0')).toBeOnTheScreen();
});

test('set 1 is sent, set 2 is entered offline, and a refresh arrives before the upload: both survive', async () => {
  const f = await openReport();
  await addSet(1, 15, 9);
  await sees('Sent');
  setOnline(false);
  await addSet(2, 11, 15);
  await f.fail('PUT /reports', 'lost request');
  const refreshes = (await f.calls('GET /me/sheets')).length;
  setOnline(true);
  while ((await f.calls('GET /me/sheets')).length === refreshes) await sleep(50);
  await f.recover();
  await sees('Sent');
  expect(await f.scores()).toEqual(['15-9', '11-15']);
});

test.each([
  [
    'signs out',
    () => tap('Back', 'Profile', 'Sign out', 'Yes, sign out').then(() => sees(/as a guest/)),
  ],
  [
    'finds the token expired',
    async f => {
      await f.setClock(f.inDays(91));
      f.staff = await f.as(f.staff);
      setOnline(true);
      await sees(/Any draft of yours is kept/);
    },
  ],
])(
  'a referee edits offline and %s: the next user neither sees nor sends the draft, and the referee gets it back',
  async (_, leave) => {
    const f = await openReport();
    await scoreOffline();
    await leave(f);
    setOnline(true);
    await restart();
    screen.unmount();
    await signIn(f, f.homeDelegate);
    await tap('Start report');
    expect(await screen.findByLabelText('Score: 0-0')).toBeOnTheScreen();
    expect(await f.scores()).toEqual([]);

    screen.unmount();
    await signIn(f, f.referee);
    await sees('Sent');
    expect(await f.scores()).toEqual(['2-0']);
  },
);

test('someone else signs while this phone holds unsent edits: it says so, keeps its copy, and stops retrying', async () => {
  const f = await openReport();
  await scoreOffline();
  await f.sign(
    f.match,
    [
      [15, 1],
      [15, 2],
    ],
    { by: f.homeDelegate },
  );
  setOnline(true);
  await sees('Amaia Goikoa has signed this report');
  const saves = await f.saves();
  await restart();
  await tap(/^See your unsent copy/);
  await sees('Your copy', 'Aldapa 2-0 Ribalta', 'Aldapa 15-1, 15-2 Ribalta');
  await sleep(2000);
  expect(await f.saves()).toBe(saves);

  await tap('Discard my copy', 'Discard');
  await sees('Signed and recorded');
});

test.each([
  ["Keep this phone's", '2-0'],
  ['Keep theirs', '0-5'],
])('a conflict shows both versions, and "%s" leaves %s', async (choice, score) => {
  const f = await openReport();
  await scoreOffline();
  await f.save(f.match, [[0, 5]], { by: f.homeDelegate });
  setOnline(true);
  await tap(/There are two scores/);
  await sees('Aldapa 2-0 Ribalta', 'Aldapa 0-5 Ribalta');
  expect(await f.scores()).toEqual(['0-5']);
  await tap(choice);
  await sees('Sent');
  expect(screen.getByLabelText(`Score: ${score}`)).toBeOnTheScreen();
  expect(await f.scores()).toEqual([score]);
});

test.each([
  ['official', f => f.appoint(f.match, { referees: [] }), /no longer an official/],
  [
    'teams',
    f => f.staff.patch(`/staff/matches/${f.match.id}`, { awayTeamId: f.third.id }),
    /teams of this match have changed/,
  ],
])(
  'a draft whose %s changed stays on the phone, marked as not sendable',
  async (_, change, reason) => {
    const f = await openReport();
    await scoreOffline();
    await change(f);
    setOnline(true);
    await sees(reason);
    await restart(f.link);
    await sees('This draft cannot be sent', 'Aldapa v Ribalta', 'Aldapa 2-0 Ribalta');
    expect(await f.scores()).toEqual([]);
  },
);

test.each([409, 422])(
  'a draft refused with %i blocks no other, and can be sent again',
  async status => {
    const f = await openReport();
    const other = await f.schedule(f.league, f.third, f.home, { scheduledAt: f.inDays(1) });
    await f.fail(`PUT /reports/${f.match.id}`, status);
    await tap('+1 Aldapa');
    await sees('Needs attention', /The stand-in was told/);
    await restart(`pelota://reports/${other.id}`);
    await tap('+1 Haizpe', 'Score it now');
    await sees('Sent');

    await f.recover();
    await restart(f.link);
    await tap('Send again');
    await sees('Sent');
    expect(await f.scores()).toEqual(['1-0']);
  },
);

test('a burst of taps is one request', async () => {
  const f = await openReport();
  const [key] = controls('+1 Aldapa');
  for (let count = 0; count < 12; count++) fireEvent.press(key);
  await sees('Sent');
  expect([await f.scores(), await f.saves()]).toEqual([['12-0'], 1]);
});

test('a full disk is said, and drafts that cannot be read are not written over', async () => {
  const f = await openReport();
  await scoreOffline();
  device.diskFull = true;
  await tap('+1 Ribalta');
  await sees(/this phone could not save/);
  device.diskFull = false;
  await tap('+1 Ribalta');
  await sees('On this phone');

  device.unreadable = /^report/;
  await restart(f.link);
  setOnline(true);
  leaveAndReturn();
  await sees('Drafts could not be read');
  device.unreadable = null;
  await tap('Try again');
  expect(await screen.findByLabelText('Score: 2-2')).toBeOnTheScreen();
});
