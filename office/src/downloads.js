// What a Table takes as `csv`: the file's `name`, and `columns` that map a heading to a field's name
// or to a function of `(row, clock)`. Values are numbers or plain text, and days are YYYY-MM-DD.
import { groupTitle, roundTitle } from '@pelota/rules/competition/stageText';
import { headed, t } from '@pelota/rules/language';
import { scoreLine, sideOf } from '@pelota/rules/match/matches';
import { MATCH_STATE_TITLES } from '@pelota/rules/match/state';
import { shownStatus } from '@pelota/rules/people/licenses';
import { fileStem } from '@pelota/rules/text/fileNames';
import { LICENSE_STATUS_TITLES, ROLE_TITLES, categoryTitle } from '@pelota/rules/text/terms';
import {
  INVOICE_STATUS_TITLES,
  RECEIPT_STATUS_TITLES,
  VALIDATION_TITLES,
  issuerOf,
  roleList,
} from './titles.js';

const timeOf = field => (row, clock) => clock.format(row[field], 'yyyy-MM-dd HH:mm');

export const MEMBERS_CSV = {
  get name() {
    return fileStem(t('Members'));
  },
  columns: headed({
    Name: 'fullName',
    'E-mail': 'email',
    'Birth date': 'birthDate',
    Club: 'clubName',
    Roles: roleList,
    Status: member => VALIDATION_TITLES[member.validationStatus],
  }),
};

export const LICENSES_CSV = {
  get name() {
    return fileStem(t('Licenses'));
  },
  columns: headed({
    Member: 'fullName',
    Club: 'clubName',
    Type: license => ROLE_TITLES[license.type],
    Category: row => categoryTitle(row.category),
    Number: 'number',
    Season: 'season',
    Expiry: 'expiresAt',
    Status: license => LICENSE_STATUS_TITLES[shownStatus(license)],
  }),
};

export const INVOICES_CSV = {
  get name() {
    return fileStem(t('Invoices'));
  },
  columns: headed({
    'Issued|on a date': 'issuedAt',
    Member: 'fullName',
    Concept: 'concept',
    'Amount in euros': invoice => invoice.amountCents / 100,
    Status: invoice => INVOICE_STATUS_TITLES[invoice.status],
    'Paid|on a date': timeOf('paidAt'),
    Reference: 'paymentRef',
  }),
};

export const MATCHES_CSV = {
  get name() {
    return fileStem(t('Matches'));
  },
  columns: headed({
    Competition: 'competitionName',
    Round: match => roundTitle(match),
    When: timeOf('scheduledAt'),
    Venue: 'venue',
    'Home|side': match => sideOf(match, 'home').name,
    'Away|side': match => sideOf(match, 'away').name,
    State: match => MATCH_STATE_TITLES[match.state],
    Score: match => match.ending && scoreLine(match),
    Winner: match => match.winner && sideOf(match, match.winner).name,
    Officials: match => match.officials.map(official => official.fullName).join(', '),
  }),
};

export const RECEIPTS_CSV = {
  get name() {
    return fileStem(t('Receipts'));
  },
  columns: headed({
    'Issued|on a date': (receipt, clock) => clock.format(receipt.issuedAt, 'yyyy-MM-dd'),
    Referee: 'fullName',
    Match: 'matchName',
    When: timeOf('matchAt'),
    Issuer: issuerOf,
    'Amount in euros': receipt => receipt.amountCents / 100,
    Status: receipt => RECEIPT_STATUS_TITLES[receipt.status],
    'Signed on': timeOf('signedAt'),
  }),
};

/** The tables of a stage, with the groups and places that its page shows. */
export const standingsCsv = (competition, stage) => ({
  name: fileStem(t('Standings'), competition.name),
  columns: headed({
    ...(stage.seats.length > 1 && headed({ Group: row => groupTitle(row.group) })),
    'Place|in a table': row => (row.played ? row.place : null),
    Name: 'name',
    'Played|matches': 'played',
    'Won|matches': 'won',
    'Lost|matches': 'lost',
    'Sets won': 'setsWon',
    'Sets lost': 'setsLost',
    'Points for|scored': 'pointsFor',
    'Points against|scored': 'pointsAgainst',
    Deducted: 'deducted',
    'Points|in a table': 'points',
  }),
});
