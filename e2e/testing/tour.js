// Every screen of the app, as the demo's people reach it.
import { line } from './phone.js';

const openCard = (phone, name) =>
  phone
    .control(name)
    .first()
    .tap({ position: { x: 120, y: 8 } });

async function enterAs(phone, role) {
  await phone.go('/sign-in');
  await phone.tap(new RegExp(`^${role}`));
  await phone.sees(/^Hello/);
}

async function guest(phone, visit) {
  await phone.go();
  await visit('home-guest');
  await visit('news', 'All news');
  await visit('news-item', /^Frontón Aldapa reopens/);
  await visit('profile-guest', 'Back', 'Back', 'Profile');
  await visit('sign-in', 'Sign in');
  await visit('sign-up', /Sign up$/, 'Sign up');
  await phone.go('/competitions');
  await visit('competitions');
  await visit('standings', /^Frontenis First/, /^Torreluna: place/);
  await visit('team', 'Aldapa');
  await visit('results', 'Back', 'Results');
  await openCard(phone, /: won by/);
  await visit('match');
  await visit('bracket-finished', 'Back', 'Back', /^Winter Singles/);
  await visit('groups', 'Back', /^Cuatro y Medio/);
  await visit('tie-explained', /^Aitor Larrañaga: place/);
  await visit('bracket-awaited', 'Finals');
}

async function player(phone, visit) {
  await enterAs(phone, 'Player');
  await visit('home-player');
  await visit('notifications', /^Notifications/);
  await visit('my-matches', 'Back', 'My Matches');
  await visit('bracket', 'Competitions', /^Federation Cup/);
  await visit('bracket-followed', 'Follow a team', 'Ferrer / Benlloch');
  await visit('bracket-list', /^Show as a list/);
  await visit('rankings', 'Back', /^Player rankings/, /^Discipline/, 'Mano');
  await phone
    .control(/\(you\)/)
    .first()
    .tap();
  await visit('player');
  await visit('profile', 'Back', 'Back', 'Profile');
  await visit('license', 'License');
  await visit('payments', 'Renew');
  await visit('payment-page', 'Pay');
  await phone.page.frameLocator('iframe').getByText('Pretend to pay').tap();
  await phone.sees('Nothing to pay.');
  await visit('certificate', 'Back', 'Download certificate');
  await visit('sign-out', 'Back', 'Back', 'Sign out');
  await visit('my-match', 'Cancel', 'Home', /^Confirm your call-up/, 'No', 'Send answer');
}

async function delegate(phone, visit) {
  await enterAs(phone, 'Delegate');
  await visit('date-change', /^Answer a date change/);
  await phone.tap('Reject');
  await phone.sees('Rejected');
  await visit('date-proposal', 'Propose a new date');
  await phone.tap('Back', 'My Matches');
  await openCard(phone, /^Zubiondo v Aldapa/);
  await visit('my-match-delegate');
  await visit('lineup', 'Edit lineup');
  await enterAs(phone, 'Newcomer');
  await visit('home-newcomer');
  await visit('application', /^Pending validation/, 'Apply');
}

async function referee(phone, visit) {
  await enterAs(phone, 'Referee');
  await visit('home-referee');
  await visit('assigned', 'Referee');
  await visit('availability', 'Availability');
  await visit('receipts', 'Receipts');
  await visit('receipt', /Issued$/i);
  await phone.tap('Back', 'Home', 'Start report');
  for (let point = 1; point <= 20; point++)
    await phone
      .control(/^\+1 /)
      .nth(point % 3 ? 0 : 1)
      .tap();
  await visit('scoreboard');
  await visit('substitution', 'Substitute');
  await visit('stand-ins', /^Coming on/);
  await visit('full-report', 'Close', 'Close', 'Full report');
  await visit('missing', 'Sign');
  await visit('summary', /^One side must win/, 'Retirement', 'Aldapa', 'Sign');
  await visit('pad', 'Add my signature');
  await phone.draw(line([30, 40], [200, 150]));
  await visit('confirmation', 'Continue');
  await phone.tap('Confirm and sign');
  await phone.sees('Signed and recorded');
  await visit('signed');
}

/** Calls `look(name)` on each screen, once it has loaded. */
export async function tour(phone, look) {
  async function visit(name, ...taps) {
    await phone.tap(...taps);
    await phone.page.waitForTimeout(300);
    await phone.page.getByRole('heading').first().waitFor();
    await phone.page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    await look(name);
  }
  for (const part of [guest, player, delegate, referee]) await part(phone, visit);
}
