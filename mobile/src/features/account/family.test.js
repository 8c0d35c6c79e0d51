import { setTimeout as sleep } from 'node:timers/promises';
import { act, screen, waitFor } from '@testing-library/react-native';
import { SWITCH, invoice, openFamily, stored, switchTo } from '../../../testing/family';
import {
  controls,
  device,
  enter,
  launch,
  leaveAndReturn,
  pickDate,
  restart,
  sees,
  seesNo,
  setOnline,
  signIn,
  storedTokens,
  tap,
} from '../../../testing/phone';
import { openLeague } from '../../../testing/standIn';
import { http } from '../../api/http';

const tabs = () => screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel);
const titles = () => device.shown.map(({ title }) => title);
const statusOf = async (f, token) =>
  (await f.guest.send('GET', '/me', undefined, { authorization: `Bearer ${token}` })).status;

async function newLink(f, { email }) {
  await f.guest.post('/auth/link', { email });
  return `pelota://sign-in?token=${(await f.linksTo(email)).pop().split('token=')[1]}`;
}

async function scoreOffline() {
  await tap('Start report');
  setOnline(false);
  await tap('+1 Aldapa', '+1 Aldapa');
  await sees('On this phone');
  await tap('Back');
}

const scoreOf = async f => (await f.staff.get(`/reports/${f.match.id}`)).sets;

test('someone alone has no switcher, and signs up a child with the address filled in', async () => {
  const f = await openLeague();
  await signIn(f, f.player);
  await tap('Profile');
  expect(controls(SWITCH)).toEqual([]);
  await tap('Sign up a family member');
  await enter('Full name', 'Nahia Ugadle');
  await pickDate(/^Date of birth/, new Date('2015-09-02T12:00:00Z'));
  await tap('Sign up', 'Change the address, or send again');
  await enter('Full name', 'Nahia Ugalde');
  await tap('Sign up');
  await sees('Check your mail');
  await enter('Paste the link here', (await f.linksTo(f.player.email)).pop());
  await tap('Sign in with this link');
  await sees('Hello, Nahia', 'Pending validation');
  await switchTo('Iñaki');
  expect((await f.player.list('/me/people')).map(({ fullName }) => fullName)).toEqual([
    'Iñaki Peña',
    'Nahia Ugalde',
  ]);
});

test('each keeps their roles, reads and switches, offline and after a restart', async () => {
  await openFamily();
  await tap('Profile', 'Call-ups');
  await switchTo('Oihan');
  await sees(/Pelota school/);
  setOnline(false);
  await restart();
  await sees('Hello, Oihan', /Pelota school/);
  expect(tabs()).toEqual(['Home', 'Competitions', 'My Matches', 'Profile']);
  expect(screen.queryByText('Start report')).toBeNull();
  await tap('Profile');
  expect(await screen.findByRole('switch', { name: 'Call-ups' })).toBeChecked();

  await switchTo('Maite');
  expect(screen.queryByText(/Pelota school/)).toBeNull();
  expect(tabs()).toEqual(['Home', 'Competitions', 'Referee', 'Profile']);
  await sees('Start report', 'Nothing is waiting for you.');
  await tap('Profile');
  expect(await screen.findByRole('switch', { name: 'Call-ups' })).not.toBeChecked();
});

test('replies that were under way during a switch are neither shown nor saved for the next person', async () => {
  await openFamily();
  const held = [];
  const delay = http.interceptors.response.use(
    reply => new Promise(resolve => held.push({ reply, release: () => resolve(reply) })),
  );
  await switchTo('Oihan');
  await waitFor(() =>
    expect(held.map(({ reply }) => reply.config.url)).toEqual(
      expect.arrayContaining(['/me', '/me/home']),
    ),
  );
  http.interceptors.response.eject(delay);
  setOnline(false);
  await switchTo('Maite');
  for (const { release } of held) release();
  await sleep(300);
  expect(screen.queryByText(/Pelota school|Oihan/)).toBeNull();
  await restart();
  await sees('Hello, Maite', 'Nothing is waiting for you.');
});

test('the draft of someone at the back is sent as theirs, and another official there has their own', async () => {
  const f = await openLeague();
  const { email } = f.referee;
  const husband = await f.member('Koldo Zubiri', ['referee'], { email, birthDate: '1996-01-01' });
  await f.appoint(f.match, { referees: [f.referee, husband] });
  await signIn(f, f.referee);
  await sees('Ready offline');
  await waitFor(() => expect([...device.disk.keys()].join()).toContain(husband.id));
  await scoreOffline();
  await switchTo('Koldo');
  await restart(`pelota://reports/${f.match.id}`);
  expect(await screen.findByLabelText('Score: 0-0')).toBeOnTheScreen();
  await tap('Back', SWITCH);
  await sees('1 unsent report');

  setOnline(true);
  await seesNo('1 unsent report');
  expect(await f.staff.get(`/reports/${f.match.id}`)).toMatchObject({
    authorId: f.referee.id,
    sets: [{ home: 2, away: 0 }],
  });
});

test("signing out warns of the draft at the back, keeps only that, and ends everyone's sign-ins", async () => {
  const f = await openFamily();
  await restart();
  const tokens = storedTokens();
  await restart(await newLink(f, f.referee));
  await waitFor(() => expect(storedTokens().filter(each => tokens.includes(each))).toEqual([]));
  tokens.push(...storedTokens());
  await scoreOffline();
  await switchTo('Oihan');
  await tap('Profile', 'Sign out');
  await sees('Sign everyone out?', /Maite Etxarri\s+This phone will keep 1 unsent report/);
  await tap('Yes, sign out');
  await sees('You are browsing as a guest');
  setOnline(true);
  await waitFor(async () =>
    expect(await Promise.all(tokens.map(token => statusOf(f, token)))).toEqual([
      401, 401, 401, 401,
    ]),
  );
  await restart();
  expect(stored()).not.toMatch(/Oihan|Pelota school/);
  await restart(await newLink(f, f.referee));
  await waitFor(async () => expect(await scoreOf(f)).toMatchObject([{ home: 2, away: 0 }]));
});

test("a new link for the address keeps the others' reads, and one for another address replaces them all", async () => {
  const f = await openFamily();
  await switchTo('Oihan');
  await sees(/Pelota school/);
  await restart(await newLink(f, f.referee));
  await sees('Hello, Maite');
  setOnline(false);
  await switchTo('Oihan');
  await sees(/Pelota school/);

  setOnline(true);
  await restart(await newLink(f, f.player));
  await sees('Hello, Iñaki');
  await restart();
  expect(controls(SWITCH)).toEqual([]);
  expect(stored()).not.toMatch(/Oihan|Pelota school/);
});

test('a new link signs the family in though their old sign-ins are refused while it is checked', async () => {
  const f = await openFamily();
  await f.setClock(f.inDays(91));
  const delay = http.interceptors.response.use(async reply => {
    if (reply.config.url === '/auth/verify') await sleep(1500);
    return reply;
  });
  await restart(await newLink(f, f.referee));
  await waitFor(() => expect(storedTokens()).toEqual([]));
  await sees('Hello, Maite');
  http.interceptors.response.eject(delay);
  await switchTo('Oihan');
  await sees(/Pelota school/);
});

test('a notification says whose it is, and a tap opens it as them, after asking about typed text', async () => {
  const f = await openFamily();
  await tap(SWITCH);
  await sees('Unread notifications');
  await tap('Sign up a family member');
  await enter('Full name', 'Nahia');
  await invoice(f, f.son, 'Summer camp');
  leaveAndReturn();
  await waitFor(() => expect(titles()).toEqual(['Oihan Etxarri · New invoice']));

  await act(() => device.tapNotification(device.shown[0]));
  await tap('Cancel');
  expect(screen.getByDisplayValue('Nahia')).toBeOnTheScreen();
  await act(() => device.tapNotification(device.shown[0]));
  await tap('Leave');
  await sees('My Payments', 'Oihan Etxarri', 'Summer camp');
  await tap('Back');
  await switchTo('Maite');

  await sleep(600);
  screen.unmount();
  device.tapNotification(device.shown[0]);
  await launch();
  await sees('My Payments', 'Oihan Etxarri', 'Summer camp');
});

const moveSon = f => f.staff.patch(`/staff/users/${f.son.id}`, { email: 'oihan@example.org' });

test.each([
  ['is erased', f => f.staff.delete(`/staff/users/${f.son.id}`)],
  ['moves to another address', moveSon],
  ['is merged', f => f.staff.post(`/staff/users/${f.son.id}/merge`, { intoId: f.player.id })],
])(
  'when someone at the back %s, the other is told and stays, and their data goes',
  async (_, change) => {
    const f = await openFamily();
    await switchTo('Oihan');
    await sees(/Pelota school/);
    await switchTo('Maite');
    await change(f);
    leaveAndReturn();
    await sees('Oihan Etxarri is no longer signed in');
    await tap('OK');
    await waitFor(() => expect(controls(SWITCH)).toEqual([]));
    await restart();
    await sees('Hello, Maite');
    expect(stored()).not.toMatch(new RegExp(`Oihan|Pelota school|${f.son.id}`));
  },
);

test('when the token of the person in front dies, the next comes forward at Home and is told', async () => {
  const f = await openFamily();
  await switchTo('Oihan');
  await tap(/Pay an invoice/);
  await sees('Pelota school');
  await moveSon(f);
  leaveAndReturn();
  await sees('Oihan Etxarri is no longer signed in');
  await tap('OK');
  await sees('Hello, Maite');
  expect(screen.queryByText(/Pelota school|My Payments/)).toBeNull();
});

test('two who go at once are both named, and Home tells namesakes apart only while they are there', async () => {
  const f = await openFamily();
  const { email } = f.referee;
  const daughter = await f.member('Maite Zubiri', ['player'], { email, birthDate: '2016-01-01' });
  await restart();
  await sees('Hello, Maite Etxarri');
  for (const { id } of [f.son, daughter]) await f.staff.delete(`/staff/users/${id}`);
  await restart();
  await sees(/^(Oihan Etxarri, Maite Zubiri|Maite Zubiri, Oihan Etxarri) are no longer signed in/);
  await tap('OK');
  await sees('Hello, Maite');
});

test.each([
  ['Oihan Etxari', /^It is Oihan Etxarri, born on/, 'Hello, Oihan', 2],
  ['Oihana Etxarri', 'It is another person, such as a twin', 'Hello, Oihana', 3],
])(
  'the link of %s, beside Oihan Etxarri, asks who it is',
  async (fullName, answer, greeting, count) => {
    const f = await openFamily();
    const { email, birthDate, clubId } = f.son;
    await f.guest.post('/users', { email, birthDate, clubId, fullName, role: 'player' });
    await restart(`pelota://sign-in?token=${(await f.linksTo(email)).pop().split('token=')[1]}`);
    await sees('Already signed up?', new RegExp(`This link signs up ${fullName}`));
    await tap(answer);
    await sees(greeting);
    expect(await f.referee.list('/me/people')).toHaveLength(count);
  },
);
