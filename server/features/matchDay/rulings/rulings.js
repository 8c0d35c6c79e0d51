import { TOTALS } from '@pelota/rules/competition/table';
import { t } from '@pelota/rules/language';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { ALL_COMPETITIONS, competitionScope } from '../../../db/editions.js';
import { countOf, holdRow, newId } from '../../../db/rows.js';
import { conflict, found } from '../../../http/errors.js';
import { nameOfTeam, namesOfSides } from '../../base/names/names.js';
import { notify } from '../../base/notifications/notify.js';
import { changeCompetition } from '../../competitions/facts/change.js';
import { getCompetition } from '../../competitions/facts/competition.js';
import { officialsOf } from '../../competitions/officials/officials.js';
import { teamNames } from '../../competitions/stages/stages.js';
import { membersOfTeams } from '../../competitions/teams/rosters.js';
import { termsOf } from './terms.js';

/** A competition's rulings, oldest first, with the names of their teams. */
export async function listRulings(db, competitionId, { revokedToo = false } = {}) {
  await getCompetition(db, competitionId);
  const names = new Map((await teamNames(db, competitionId)).map(({ id, name }) => [id, name]));
  const rows = await db
    .selectFrom('rulings')
    .innerJoin('users as author', 'author.id', 'authorId')
    .leftJoin('users as revoker', 'revoker.id', 'revokerId')
    .selectAll('rulings')
    .select(['author.fullName as authorName', 'revoker.fullName as revokerName'])
    .where('competitionId', '=', competitionId)
    .$if(!revokedToo, q => q.where('revokedAt', 'is', null))
    .orderBy('ordinal')
    .execute();
  const nameOf = teamId => teamId && (names.get(teamId) ?? t('A deleted team'));
  return rows.map(row => {
    const terms = JSON.parse(row.terms);
    return {
      ...row,
      ...terms,
      reasonWithheld: Boolean(row.reasonWithheld),
      homeName: nameOf(terms.homeTeamId),
      awayName: nameOf(terms.awayTeamId),
      teamName: nameOf(terms.teamId),
      byTeamName: nameOf(terms.byTeamId),
      teamNames: terms.teamIds?.map(nameOf),
    };
  });
}

export const forThePublic = ruling => (ruling.reasonWithheld ? { ...ruling, reason: '' } : ruling);

const getRuling = async (db, { id, competitionId }) =>
  (await listRulings(db, competitionId, { revokedToo: true })).find(each => each.id === id);

/** What it takes to word a ruling later. */
const toldOf = ({ kind, winner, ending, sets, points, results, ...ruling }) => ({
  ...{ kind, winner, ending, sets, points, results },
  ...namesOfSides(ruling),
  teamName: nameOfTeam(ruling.teamId),
  byTeamName: nameOfTeam(ruling.byTeamId),
  teamNames: ruling.teamIds?.map(nameOfTeam),
  reason: ruling.revokeReason ?? ruling.reason,
});

/** Tells the teams that a ruling names or whose figures or matches it changes, and the officials of its match. Gives the ruling. */
async function announce(call, key, { id, competitionId }, { standings, matches }) {
  const { db } = call;
  const ruling = await getRuling(db, { id, competitionId });
  const { matchId, stageId } = ruling;
  const teamIds = new Set([
    ...[ruling.teamId, ruling.byTeamId, ...teamIdsOf(ruling), ...(ruling.teamIds ?? [])],
    ...standings.changes
      .filter(({ before, after }) =>
        ['place', ...TOTALS].some(column => before[column] !== after[column]),
      )
      .map(({ after }) => after.teamId),
    ...matches.changes.flatMap(({ before, after }) => [before, after].flatMap(teamIdsOf)),
  ]);
  const people = [
    ...(await membersOfTeams(db, [...teamIds])),
    ...(matchId ? await officialsOf(db, matchId) : []),
  ];
  await notify(
    call,
    people.map(person => person.userId),
    {
      kind: 'federation',
      key,
      values: {
        ...toldOf(ruling),
        competitionName: (await getCompetition(db, competitionId)).name,
      },
      route: matchId ? `/matches/${matchId}` : `/competitions/${competitionId}?stageId=${stageId}`,
    },
  );
  return ruling;
}

export const adding =
  (call, request, ruling = {}) =>
  async facts => {
    ruling.terms = await termsOf(call, facts, request);
    facts.rulings.push({ ...ruling.terms, id: ruling.id ?? newId(), kind: request.kind });
  };

export async function makeRuling(call, competitionId, request) {
  const { db, user, now } = call;
  const ruling = {
    id: newId(),
    competitionId,
    kind: request.kind,
    reason: request.reason,
    authorId: user.id,
    madeAt: now,
  };
  const changes = await changeCompetition(call, competitionId, async facts => {
    await adding(call, request, ruling)(facts);
    const ordinal = await countOf(
      db.selectFrom('rulings').where('competitionId', '=', competitionId),
    );
    await db
      .insertInto('rulings')
      .values({ ...ruling, ordinal, terms: JSON.stringify(ruling.terms) })
      .execute();
  });
  return announce(call, 'ruling.made', ruling, changes);
}

export const competitionOfRuling = async (db, id) =>
  found(
    await db.selectFrom('rulings').select('competitionId').where('id', '=', id).executeTakeFirst(),
    'ruling',
  ).competitionId;

export const removing = id => facts => {
  if (!facts.rulings.some(ruling => ruling.id === id))
    throw conflict('already_revoked', t('This ruling has already been revoked.'));
  facts.rulings = facts.rulings.filter(ruling => ruling.id !== id);
};

export async function revokeRuling(call, id, { reason }) {
  const { db, user, now } = call;
  const competitionId = await competitionOfRuling(db, id);
  const changes = await changeCompetition(call, competitionId, async facts => {
    removing(id)(facts);
    await db
      .updateTable('rulings')
      .set({ revokerId: user.id, revokedAt: now, revokeReason: reason })
      .where('id', '=', id)
      .execute();
  });
  return announce(call, 'ruling.revoked', { id, competitionId }, changes);
}

export const lockRuling = async (db, id) => found(await holdRow(db, 'rulings', id), 'ruling');

export async function rewordRuling({ db, publish }, id, { reason, revokeReason }) {
  const competitionId = await competitionOfRuling(db, id);
  const { revokedAt } = await getRuling(db, { id, competitionId });
  await db
    .updateTable('rulings')
    .set({ reason, ...(revokedAt && { revokeReason }), reasonWithheld: 0 })
    .where('id', '=', id)
    .execute();
  publish(competitionScope(competitionId), ALL_COMPETITIONS);
  return getRuling(db, { id, competitionId });
}
