// Two records cannot be one person if that would make something impossible.
import { t } from '@pelota/rules/language';
import { matchName } from '@pelota/rules/match/matches';
import { roleErrors } from '@pelota/rules/people/accounts';
import { sql } from 'kysely';
import { holdsId } from '../../../db/references.js';
import { conflict } from '../../../http/errors.js';
import { getCompetition } from '../../competitions/facts/competition.js';
import { toMatch } from '../../competitions/facts/match.js';
import { selectAnyMatches } from '../../competitions/matches/matches.js';
import { mergedInto } from './ties.js';

const titleOf = async (db, matchId) =>
  matchName(
    toMatch(await selectAnyMatches(db).where('matches.id', '=', matchId).executeTakeFirst()),
  );

/** A signed report credits whomever it names, unless it is a walkover, or a ruling or a new draw has set it aside. */
const mayNameIn = (db, id) =>
  db
    .selectFrom('appearances')
    .select('matchId')
    .where('userId', '=', id)
    .unionAll(
      db
        .selectFrom('results')
        .select('matchId')
        .where(sql`ending = 'walkover'`),
    )
    .unionAll(
      db
        .selectFrom('matches')
        .select('id')
        .where(sql`("rulingId" is not null or annulled = 1 or "calledOff" = 1)`),
    );

/** The matches in whose report or paper result the record is named, whether or not that counts just now. */
async function matchesPlayedBy(db, { id }) {
  const ids = [id, ...(await mergedInto(db, id)).map(record => record.id)];
  const naming = table =>
    db
      .selectFrom(table)
      .select('matchId')
      .where(holdsId('content', ...ids));
  const reports = await naming('signedReports')
    .where('stands', '=', 1)
    .where('matchId', 'in', mayNameIn(db, id))
    .union(naming('reports').where('status', '=', 'draft'))
    .union(naming('archivedDrafts').where('setAsideFor', 'is not', null))
    .execute();
  const rulings = await db
    .selectFrom('rulings')
    .select('terms')
    .where('revokedAt', 'is', null)
    .where(holdsId('terms', id))
    .execute();
  return [...reports, ...rulings.map(({ terms }) => JSON.parse(terms))].map(row => row.matchId);
}

async function refuseIfBothPlayed(db, [played, playedToo]) {
  const matchId = played.find(id => playedToo.includes(id));
  if (matchId)
    throw conflict(
      'played_same_match',
      t('These records cannot be merged, because both are players of one match: {{match}}.', {
        match: await titleOf(db, matchId),
      }),
      { matchId },
    );
}

async function refuseIfBothEntered(db, one, other) {
  const enteredBy = ({ id }) =>
    db.selectFrom('teams').select('competitionId').where('playerId', '=', id);
  const shared = await enteredBy(one).intersect(enteredBy(other)).executeTakeFirst();
  if (shared)
    throw conflict(
      'entered_twice',
      t('Both records are entered in {{name}}. Delete one of the two entries first.', {
        name: (await getCompetition(db, shared.competitionId)).name,
      }),
    );
}

async function refuseIfOwnReferee(db, referee, member, played) {
  const duties = await db
    .selectFrom('officials')
    .innerJoin('matches', 'matches.id', 'officials.matchId')
    .leftJoin('teamMembers', join =>
      join
        .on('teamMembers.userId', '=', member.id)
        .on(eb => eb('teamId', 'in', [eb.ref('homeTeamId'), eb.ref('awayTeamId')])),
    )
    .select(['matchId', 'teamId'])
    .where('officials.userId', '=', referee.id)
    .where('officials.role', '<>', 'delegate')
    .execute();
  const own = duties.find(({ matchId, teamId }) => teamId || played.includes(matchId));
  if (own)
    throw conflict(
      'own_referee',
      t('These records cannot be merged, because one referees a match of the other: {{match}}.', {
        match: await titleOf(db, own.matchId),
      }),
    );
}

/** `roles` are those that the survivor would have. */
export async function assertMergeable(db, person, into, roles) {
  if (person.validationStatus === 'validated' && into.validationStatus === 'rejected')
    throw conflict(
      'into_rejected',
      t('The record that stays is rejected. Validate it first, or keep the other.'),
    );
  const played = [await matchesPlayedBy(db, person), await matchesPlayedBy(db, into)];
  await refuseIfBothPlayed(db, played);
  await refuseIfBothEntered(db, person, into);
  await refuseIfOwnReferee(db, person, into, played[1]);
  await refuseIfOwnReferee(db, into, person, played[0]);
  if (roleErrors(roles).roles)
    throw conflict(
      'roles_clash',
      t('A referee cannot also be a player or a delegate. Change the roles of one record first.'),
    );
}
