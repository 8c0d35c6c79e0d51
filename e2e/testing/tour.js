// Every screen of the app, as the demo's people reach it.
import { line } from './phone.js';
import { speaker } from './words.js';

// A step names a control by its English message, and a list adds what may come around that.
const starting = message => [message, ['^', '']];
const within = (message, before = '') => [message, [before, '']];

async function enterAs({ phone, tap, sees }, role) {
  await phone.go('/sign-in');
  await tap(starting(role));
  await sees('Hello, {{firstName}}');
}

async function guest({ phone, visit, tap, tapFirst, said }) {
  const find = name => phone.field(said('Find a competition')).fill(name);
  await phone.go();
  await visit('home-guest');
  await visit('matches-by-day', 'All matches');
  await visit('news', 'Back', 'All news');
  await visit('news-item', /^Frontón Aldapa, \d/);
  await visit('profile-guest', 'Back', 'Back', 'Profile');
  await visit('language', starting('Language'));
  await visit('sign-in', 'Close', 'Sign in');
  await visit('sign-up', 'New here? Sign up', 'Sign up');
  await phone.go('/competitions');
  await visit('competitions');
  await visit('standings', /^Valdeora I\b/, /^Torreluna\s?[:.]/);
  await visit('team', 'Aldapa');
  await visit('results', 'Back', 'Results');
  await tapFirst(within('won by {{name}}', ': '));
  await visit('match');
  await tap('Back', 'Back');
  await find('Blas');
  await visit('bracket-finished', /^San Blas/);
  await tap('Back');
  await find('4½');
  await visit('groups', /^Valdeora 4½/);
  await visit('tie-explained', /^Aitor Larrañaga\s?[:.]/);
  await visit('bracket-awaited', 'Finals');
  await tap('Back');
  await find('Ibaialde');
  await visit('bracket-towns', /^Ibaialde/);
  await visit('tie', /Arrotzeta .+ Goizalde/);
}

async function player(guide) {
  const { phone, visit, sees, said } = guide;
  await enterAs(guide, 'Player');
  await visit('home-player');
  await visit('notifications', starting('Notifications'));
  await visit('favorites', 'Back', 'All favorites');
  await visit('my-matches', 'Back', 'My Matches');
  await visit('bracket', 'Competitions', /^Memorial Urdániz/);
  await visit('bracket-followed', 'Follow a team', 'Ferrer / Benlloch');
  await visit('bracket-list', 'Show as a list, round by round');
  await visit('rankings', 'Back', starting('Player rankings'), starting('Discipline'), 'Mano');
  await visit('rankings-level', 'Level');
  await phone
    .control(said(within('{{name}} (you)')))
    .first()
    .tap();
  await visit('player');
  await visit('profile', 'Back', 'Back', 'Profile');
  await visit('license', 'License');
  await visit('payments', 'Renew');
  await visit('payment-page', 'Pay');
  await phone.page.frameLocator('iframe').getByText(said('Pretend to pay')).tap();
  await sees('Nothing to pay.');
  await visit('certificate', 'Back', 'Download certificate');
  await visit('sign-out', 'Back', 'Back', 'Sign out');
  await visit('my-match', 'Cancel', 'Home', starting('Confirm your call-up'), 'No', 'Send answer');
}

async function delegate(guide) {
  const { visit, tap, sees, tapFirst } = guide;
  await enterAs(guide, 'Delegate');
  await visit('result', starting('Confirm the result'));
  await visit('dispute', 'Dispute');
  await visit('date-change', 'Close', 'Back', starting('Answer a date change'));
  await tap('Reject');
  await sees('Rejected');
  await visit('date-proposal', 'Propose a new date');
  await tap('Back', 'My Matches');
  await tapFirst(/^Torreluna . Aldapa/);
  await visit('my-match-delegate');
  await visit('lineup', 'Edit lineup');
  await enterAs(guide, 'Newcomer');
  await visit('home-newcomer');
  await visit('application', starting('Pending validation'), 'Apply');
}

async function family(guide) {
  const { visit, tap } = guide;
  await enterAs(guide, 'Family');
  await visit('switcher', starting('Switch person'));
  await visit('home-family', /^Maddi/);
  await visit('profile-family', 'Profile');
  await visit('payments-family', 'My Payments');
  await visit('sign-up-family', 'Back', 'Sign up a family member');
  await visit('erase-family', 'Back', 'Erase the account of {{fullName}}');
  // On a small screen it comes up under the finger, and any sooner this would be half of a double tap.
  await guide.phone.page.waitForTimeout(500);
  await tap('Yes, erase it');
  await guide.sees('The account of {{fullName}} is erased');
  await visit('erased-family');
  await visit('home-after-erasing', 'OK');
}

async function referee(guide) {
  const { phone, said, visit, tap, sees } = guide;
  await enterAs(guide, 'Referee');
  await visit('home-referee');
  await visit('assigned', 'Referee');
  await visit('availability', 'Availability');
  await visit('receipts', 'Receipts');
  await visit('receipt', ['Issued', ['', '$']]);
  await tap('Back', 'Home', 'Start report');
  for (let point = 1; point <= 20; point++)
    await phone
      .control(/^\+1 /)
      .nth(point % 3 ? 0 : 1)
      .tap();
  await visit('scoreboard');
  await visit('substitution', 'Substitute');
  await visit('stand-ins', starting('Coming on'));
  await visit('full-report', 'Close', 'Close', 'Full report');
  await visit('missing', 'Sign');
  await visit(
    'summary',
    starting('One side must win {{count}} sets.'),
    'Retirement',
    'Aldapa',
    'Sign',
  );
  await visit('pad', 'Add my signature');
  await phone.draw(line([30, 40], [200, 150]), said('Signature pad'));
  await visit('confirmation', 'Continue');
  await tap('Confirm and sign');
  await sees('Signed and recorded');
  await visit('signed');
}

/** Calls `look(name)` on each screen, once it has loaded. */
export async function tour(phone, look, language = 'en') {
  const say = speaker(language);
  const said = step =>
    step instanceof RegExp ? step : say(...(Array.isArray(step) ? step : [step]));
  const tap = (...steps) => phone.tap(...steps.map(said));
  const guide = {
    phone,
    said,
    tap,
    tapFirst: step =>
      phone
        .control(said(step))
        .first()
        .tap({ position: { x: 120, y: 8 } }),
    sees: step => phone.sees(said(step)),
    async visit(name, ...steps) {
      await tap(...steps);
      await phone.page.waitForTimeout(300);
      await phone.page.getByRole('heading').first().waitFor();
      await phone.page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
      await look(name);
    },
  };
  for (const part of [guest, player, delegate, family, referee]) await part(guide);
}
