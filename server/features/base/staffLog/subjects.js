// A subject is what a log entry is about, as it then stood. It has any of `name`, `type`,
// `amountCents`, `homeName` and `awayName`. A member is kept as `memberId`, and is named as their
// record stands when the log is read.
import { matchTitle } from '@pelota/rules/matches';
import { showEuros } from '@pelota/rules/money';
import { ROLE_TITLES } from '@pelota/rules/terms';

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

const match = (db, id) =>
  inCompetition('matches')(db, id)
    .leftJoin('teams as home', 'home.id', 'matches.homeTeamId')
    .leftJoin('teams as away', 'away.id', 'matches.awayTeamId')
    .select(['home.name as homeName', 'away.name as awayName']);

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
  teams: ownColumns('teams', 'name'),
  matches: match,
  reports: match,
};

/** The subject that has this id in the call's collection, if there is one. */
export function findSubject({ db, request }, id) {
  const collection = request.routeOptions.url.split('/').find(part => part in QUERIES);
  return id && collection && QUERIES[collection](db, id).executeTakeFirst();
}

export function subjectInWords(subject, memberName) {
  const { name, type, amountCents, homeName, awayName } = subject;
  const parts = [
    memberName,
    (homeName || awayName) && matchTitle(subject),
    name,
    ROLE_TITLES[type],
    Number.isInteger(amountCents) && showEuros(amountCents),
  ];
  return parts.filter(Boolean).join(' · ') || null;
}
