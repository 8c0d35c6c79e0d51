// A subject is what a log entry is about, as it then stood. It has any of `name`, `type`,
// `amountCents`, `homeName`, `awayName`, an import's `added`, `updated` and `known`, a merge's `intoName`, and
// which of a member's fields were `changed`, but never their values.
// A member is kept as `memberId` and a team's name as a
// reference, and both are named as they stand when the log is read.
import { messages, t } from '@pelota/rules/language';
import { matchTitle } from '@pelota/rules/match/matches';
import { showEuros } from '@pelota/rules/people/money';
import { ROLE_TITLES } from '@pelota/rules/text/terms';
import { nameOfTeam, namesOfSides } from '../names/names.js';

const ownColumns =
  (table, ...columns) =>
  (db, id) =>
    db.selectFrom(table).select(columns).where(`${table}.id`, '=', id);

const inCompetition = table => (db, id) =>
  ownColumns(table, 'competitions.name')(db, id).innerJoin(
    'competitions',
    'competitions.id',
    `${table}.competitionId`,
  );

const match = (db, id) => inCompetition('matches')(db, id).select(['homeTeamId', 'awayTeamId']);

// not-a-message
const invoice = ownColumns('invoices', 'userId as memberId', 'concept as name', 'amountCents');

/** The query for a record, by the collection that its route's address names. */
const QUERIES = {
  // not-a-message
  users: ownColumns('users', 'id as memberId'),
  clubs: ownColumns('clubs', 'name'),
  licenses: ownColumns('licenses', 'userId as memberId', 'type'),
  invoices: invoice,
  refunds: (db, id) =>
    invoice(db, db.selectFrom('paymentAttempts').select('invoiceId').where('reference', '=', id)),
  receipts: ownColumns('receipts', 'refereeId as memberId', 'amountCents'),
  // not-a-message
  news: ownColumns('news', 'title as name'),
  competitions: ownColumns('competitions', 'name'),
  stages: inCompetition('stages'),
  rulings: inCompetition('rulings'),
  // not-a-message
  teams: ownColumns('teams', 'id as teamId'),
  matches: match,
  reports: match,
};

/** The subject that has this id in the call's collection, if there is one. */
export async function findSubject({ db, request }, id) {
  const collection = request.routeOptions.url.split('/').find(part => part in QUERIES);
  const row = id && collection && (await QUERIES[collection](db, id).executeTakeFirst());
  if (!row) return undefined;
  const { teamId, homeTeamId, awayTeamId, ...subject } = row;
  return { name: nameOfTeam(teamId), ...subject, ...namesOfSides({ homeTeamId, awayTeamId }) };
}

const MEMBER_FIELDS = messages({
  fullName: 'Name',
  email: 'E-mail address',
  birthDate: 'Birth date',
  clubId: 'Club',
  roles: 'Roles',
});

const comparable = value => [value].flat().sort().join();

export const changedFields = (before, after) =>
  Object.keys(MEMBER_FIELDS).filter(key => comparable(before[key]) !== comparable(after[key]));

const importCounts = ({ added, updated, known }) =>
  updated === undefined
    ? t('New: {{added}}. Already registered: {{known}}.', { added, known })
    : t('New: {{added}}. Changed: {{updated}}. Already entered: {{known}}.', {
        added,
        updated,
        known,
      });

export function subjectInWords(subject, memberName) {
  const { name, type, amountCents, homeName, awayName, intoName, changed } = subject;
  const parts = [
    memberName,
    intoName && t('Merged into {{fullName}}', { fullName: intoName }),
    changed?.length &&
      t('Changed: {{fields}}', { fields: changed.map(key => MEMBER_FIELDS[key]).join(', ') }),
    (homeName || awayName) && matchTitle(subject),
    name,
    ROLE_TITLES[type],
    Number.isInteger(amountCents) && showEuros(amountCents),
    Number.isInteger(subject.added) && importCounts(subject),
  ];
  return parts.filter(Boolean).join(' · ') || null;
}
