import { screen, waitFor } from '@testing-library/react-native';
import {
  controls,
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

const tabs = () => screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel);

test('guest browsing: standings are visible, and the role tabs are absent', async () => {
  await openLeague();
  await launch();
  expect(tabs()).toEqual(['Home', 'Competitions', 'Profile']);
  await tap('Competitions', /^First Division/);
  expect(await screen.findByLabelText(/^Haizpe: place 1, played 1, won 1/)).toBeOnTheScreen();
});

test('pending validation: Home has the banner, License allows only Apply, and tabs come with validation', async () => {
  const f = await openLeague();
  await launch();
  await tap('Profile', 'Sign up');
  await enter('Full name', 'Nahia Ugalde');
  await enter('E-mail address', ' Nahia@Example.org ');
  await pickDate(/^Date of birth/, new Date('2004-09-02T00:30:00+02:00'));
  await tap(/^Club/, 'Aldapa Pilota', 'Sign up');
  await sees('Check your mail');
  await enter('Paste the link here', (await f.linksTo('nahia@example.org'))[0]);
  await tap('Sign in with this link', /Pending validation/);
  await sees('No license yet');
  expect(controls().map(control => control.props.accessibilityLabel)).toEqual(['Back', 'Apply']);
  await tap('Back');
  expect(tabs()).not.toContain('My Matches');

  const [waiting] = await f.staff.list('/staff/users?validationStatus=pending');
  expect(waiting.birthDate).toBe('2004-09-02');
  await f.staff.post(`/staff/users/${waiting.id}/validate`);
  leaveAndReturn();
  await seesNo('Pending validation');
  await tap('My Matches');
  await sees('No assigned matches');
});

test('role separation: a player gets "no access" for a report, and each role has only its own tab', async () => {
  const f = await openLeague();
  await signIn(f, f.player);
  expect(tabs()).toEqual(['Home', 'Competitions', 'My Matches', 'Profile']);
  await restart(`pelota://reports/${f.match.id}`);
  await sees(/no access/);
  expect(await f.player.send('GET', `/reports/${f.match.id}`)).toMatchObject({
    status: 403,
    body: { message: expect.stringContaining('no access') },
  });

  screen.unmount();
  await signIn(f, f.referee);
  expect(tabs()).toEqual(['Home', 'Competitions', 'Referee', 'Profile']);
});

test('a spent link says so, and does not sign out whoever is signed in', async () => {
  const f = await openLeague();
  await signIn(f, f.player);
  await restart('pelota://sign-in?token=spent');
  await sees(/has been used or has expired/, 'You are still signed in as Iñaki Peña');
  await tap('Back');
  expect(await screen.findByText('Hello, Iñaki')).toBeOnTheScreen();
});

test('a sign-out made offline ends the token once connected, also after a restart', async () => {
  const f = await openLeague();
  await signIn(f, f.player);
  await restart();
  const [token] = storedTokens();
  const status = async () =>
    (await f.guest.send('GET', '/me', undefined, { authorization: `Bearer ${token}` })).status;
  setOnline(false);
  await tap('Profile', 'Sign out', 'Yes, sign out');
  await sees('You are browsing as a guest');
  await restart();
  expect(await status()).toBe(200);
  setOnline(true);
  await waitFor(async () => expect(await status()).toBe(401));
});

test('a referee signs up without a club, which a player cannot', async () => {
  const f = await openLeague();
  await launch('pelota://sign-up');
  await enter('Full name', 'Nahia Ugalde');
  await enter('E-mail address', 'nahia@example.org');
  await pickDate(/^Date of birth/, new Date('2004-09-02T12:00:00Z'));
  await tap('Sign up');
  await sees('Choose your club.');
  await tap('Referee', 'Sign up');
  await sees('Check your mail');
  expect(await f.linksTo('nahia@example.org')).toHaveLength(1);
});

test('a member erases their account, which needs a signal and says what stays', async () => {
  const f = await openLeague();
  await signIn(f, f.player);
  setOnline(false);
  await tap('Profile', 'Erase my account');
  await sees(/Signed reports, signed receipts and invoices stay/);
  await tap('Yes, erase it');
  await sees('Your account is not erased', /Connection needed/);
  setOnline(true);
  await tap('OK', 'Erase my account', 'Yes, erase it');
  await sees('Your account is erased');
  expect((await f.staff.send('GET', `/staff/users/${f.player.id}`)).status).toBe(404);
});

test('a phone stays signed in when its sign-up is merged into the imported record', async () => {
  const f = await openLeague();
  const newcomer = await f.signUp('U. Sarasola');
  await signIn(f, newcomer);
  await f.staff.post(`/staff/users/${newcomer.id}/merge`, { intoId: f.home.players[1].id });
  leaveAndReturn();
  await sees('Hello, Unai');
  expect(tabs()).toContain('My Matches');
});
