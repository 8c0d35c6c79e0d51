// What a Table takes as `csv`: the file's `name`, and `columns` that map a heading to a field's name
// or to a function of `(row, clock)`. Values are numbers or plain text, and days are YYYY-MM-DD.
import { shownStatus } from '@pelota/rules/licenses';
import { scoreLine, sideOf } from '@pelota/rules/matches';
import { groupTitle, roundTitle } from '@pelota/rules/stageText';
import { inWords } from './parts/options.js';

const timeOf = field => (row, clock) => clock.show(row[field], 'yyyy-MM-dd HH:mm');

export const MEMBERS_CSV = {
  name: 'members',
  columns: {
    Name: 'fullName',
    'E-mail': 'email',
    'Birth date': 'birthDate',
    Club: 'clubName',
    Roles: member => member.roles.join(', '),
    Status: member => inWords(member.validationStatus),
  },
};

export const LICENSES_CSV = {
  name: 'licenses',
  columns: {
    Member: 'fullName',
    Club: 'clubName',
    Type: license => inWords(license.type),
    Category: 'category',
    Number: 'number',
    Season: 'season',
    Expiry: 'expiresAt',
    Status: license => inWords(shownStatus(license)),
  },
};

export const INVOICES_CSV = {
  name: 'invoices',
  columns: {
    Issued: 'issuedAt',
    Member: 'fullName',
    Concept: 'concept',
    'Amount in euros': invoice => invoice.amountCents / 100,
    Status: invoice => inWords(invoice.status),
    Paid: timeOf('paidAt'),
    Reference: 'paymentRef',
  },
};

export const MATCHES_CSV = {
  name: 'matches',
  columns: {
    Competition: 'competitionName',
    Round: match => roundTitle(match),
    When: timeOf('scheduledAt'),
    Venue: 'venue',
    Home: match => sideOf(match, 'home').name,
    Away: match => sideOf(match, 'away').name,
    State: match => inWords(match.status),
    Score: match => match.ending && scoreLine(match),
    Winner: match => match.winner && sideOf(match, match.winner).name,
    Officials: match => match.officials.map(official => official.fullName).join(', '),
  },
};

export const STANDINGS_CSV = {
  name: 'standings',
  columns: {
    Group: row => row.group && groupTitle(row.group),
    Place: 'place',
    Name: 'name',
    Played: 'played',
    Won: 'won',
    Lost: 'lost',
    'Sets won': 'setsWon',
    'Sets lost': 'setsLost',
    'Points for': 'pointsFor',
    'Points against': 'pointsAgainst',
    Deducted: 'deducted',
    Points: 'points',
  },
};
