import { roundName } from '@pelota/rules/competition/stageText';
import { inEnglish } from '@pelota/rules/language';
import { scoreToStopAt } from '@pelota/rules/match/state';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import { among, pageOf } from '../../../db/rows.js';
import { found } from '../../../http/errors.js';
import { spanOfDay } from '../../../services/calendar.js';
import { changeCompetition } from '../facts/change.js';
import {
  formatAmong,
  formatOfMatch,
  getCompetition,
  lockCompetition,
} from '../facts/competition.js';
import { toMatch } from '../facts/match.js';

/** How long after its start a match with no result still counts as upcoming. */
const LINGER_HOURS = 12;

/** The ids of the matches whose result is under review. */
export const selectDisputed = db =>
  db
    .selectFrom('reportResponses')
    .select('reportResponses.matchId')
    .where(sql`response = 'disputed' and outcome is null`);

export const selectAnyMatches = db =>
  db
    .selectFrom('matches')
    .innerJoin('competitions', 'competitions.id', 'matches.competitionId')
    .leftJoin('stages', 'stages.id', 'matches.stageId')
    .leftJoin('teams as home', 'home.id', 'matches.homeTeamId')
    .leftJoin('teams as away', 'away.id', 'matches.awayTeamId')
    .leftJoin('results', 'results.matchId', 'matches.id')
    .leftJoin('rulings', 'rulings.id', 'matches.rulingId')
    .selectAll('matches')
    .select([
      'competitions.name as competitionName',
      'competitions.kind as competitionKind',
      'stages.name as stageName',
      'stages.groupCount',
      'home.name as homeName',
      'away.name as awayName',
      'home.playerId as homePlayerId',
      'away.playerId as awayPlayerId',
      'results.ending',
      'results.winner',
      'results.sets',
      'results.homeSets',
      'results.awaySets',
      'rulings.kind as rulingKind',
      'rulings.reason as rulingReason',
      'rulings.reasonWithheld',
    ])
    .select(eb =>
      eb
        .exists(selectDisputed(eb).whereRef('reportResponses.matchId', '=', 'matches.id'))
        .as('disputed'),
    );

/** Matches with their names and any standing result. Pass each row through `toMatch`. */
export const selectMatches = db => selectAnyMatches(db).where('matches.calledOff', '=', 0);

/** A match that was annulled before it was played is in no list, but can still be opened, to say why. */
export const canBeOpened = eb => eb('calledOff', '=', 0).or('annulled', '=', 1);

export const selectMatch = (db, id) =>
  selectAnyMatches(db)
    .where('matches.id', '=', id)
    .where('stageId', 'is not', null)
    .where(canBeOpened);

/** A condition on `matches`: one of the teams plays. `teamIds` is a list or a subquery. */
export const playedBy = teamIds => eb =>
  eb.or([eb('matches.homeTeamId', 'in', teamIds), eb('matches.awayTeamId', 'in', teamIds)]);

/** Narrows to 'open' matches, soonest first, or 'reported' ones, latest first. Else all, by date. */
export const inState = (query, state) =>
  query
    .$if(Boolean(state), q => q.where('results.matchId', state === 'open' ? 'is' : 'is not', null))
    .orderBy('matches.scheduledAt', state === 'reported' ? 'desc' : 'asc')
    .orderBy('matches.id');

/** Narrows to the matches still to be played, soonest first, and last those postponed from a past date. */
export function upcoming(query, now) {
  const isAhead = eb => eb('scheduledAt', '>', subHours(now, LINGER_HOURS).toISOString());
  return inState(query.orderBy(isAhead, 'desc'), 'open').where(eb =>
    isAhead(eb).or('postponed', '=', 1),
  );
}

export const getMatch = async (db, id) =>
  toMatch(found(await selectMatch(db, id).executeTakeFirst(), 'match'));

/** The format of a match's stage. */
export const getFormat = async (db, match) =>
  formatOfMatch(db, match, await getCompetition(db, match.competitionId));

/** A match with those who are credited with it, and the score of any signed report, which a ruling may have set aside. */
export async function describeMatch(db, id) {
  const players = await db
    .selectFrom('appearances')
    .innerJoin('users', 'users.id', 'appearances.userId')
    .select(['teamId', 'userId', 'fullName', 'started'])
    .where('matchId', '=', id)
    .orderBy('started', 'desc')
    .orderBy('sortKey')
    .execute();
  const signed = await db
    .selectFrom('signedReports')
    .select('content')
    .where('matchId', '=', id)
    .where('stands', '=', 1)
    .executeTakeFirst();
  return {
    ...(await getMatch(db, id)),
    players,
    signedScore: signed ? JSON.parse(signed.content) : null,
  };
}

/** The match, with its `competition` and `format`, as it is once that is locked. */
export async function lockMatch(db, id) {
  const { competitionId } = found(
    await db.selectFrom('matches').select('competitionId').where('id', '=', id).executeTakeFirst(),
    'match',
  );
  const competition = await lockCompetition(db, competitionId);
  const match = await getMatch(db, id);
  return { competition, match, format: await formatOfMatch(db, match, competition) };
}

/** Changes one match and whatever goes with it. `change(match, facts)` edits it in place. */
export async function changeMatch(call, id, change) {
  const { match } = await lockMatch(call.db, id);
  await changeCompetition(call, match.competitionId, facts =>
    change(
      facts.matches.find(each => each.id === id),
      facts,
    ),
  );
}

/** Gives a match another time. One that has a score is then stopped at it. */
export const moveTo = scheduledAt => (match, facts) =>
  Object.assign(match, {
    scheduledAt,
    turns: null,
    postponed: 0,
    stoppedScore: scoreToStopAt(facts.drafts.get(match.id), formatAmong(facts, match)),
  });

/** A condition on `matches` from a `competitionId`, a `stageId` and the name of a `round`, each optional. */
export async function inRound(db, { competitionId, stageId, round }) {
  const within = eb =>
    eb.and({ 'matches.competitionId': competitionId, 'matches.stageId': stageId });
  if (!round) return within;
  // A knockout's rounds are stored as keys.
  const keyed = await db
    .selectFrom('matches')
    .innerJoin('stages', 'stages.id', 'stageId')
    .select(['stageId', 'round', 'name'])
    .distinct()
    .where(within)
    .where('kind', '=', 'knockout')
    .execute();
  const named = keyed.filter(each => inEnglish(() => roundName(each.round, each.name)) === round);
  const isNamed = column =>
    among(
      `matches.${column}`,
      named.map(each => each[column]),
    );
  return eb =>
    eb.or([
      eb.and([within(eb), eb('round', '=', round), eb('bracketSlot', 'is', null)]),
      eb.and([isNamed('stageId')(eb), isNamed('round')(eb)]),
    ]);
}

/** A condition on `matches`: played `from` one calendar day `to` another, each optional. */
export const betweenDays =
  ({ timeZone }, { from, to }) =>
  eb =>
    eb.and(
      [
        from && eb('scheduledAt', '>=', spanOfDay(timeZone, from)[0]),
        to && eb('scheduledAt', '<', spanOfDay(timeZone, to)[1]),
      ].filter(Boolean),
    );

export async function listMatches({ db, settings }, { teamId, state, cursor, ...filters }) {
  const query = selectMatches(db)
    .where(await inRound(db, filters))
    .where(betweenDays(settings, filters))
    .$if(Boolean(teamId), q => q.where(playedBy([teamId])));
  return pageOf(inState(query, state), cursor, toMatch);
}
