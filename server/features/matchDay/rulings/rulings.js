import { t } from '@pelota/rules/language';
import { ALL_COMPETITIONS, competitionScope } from '../../../db/editions.js';
import { among, countOf, holdRow, newId } from '../../../db/rows.js';
import { conflict, found, invalid } from '../../../http/errors.js';
import { changeCompetition } from '../../competitions/facts/change.js';
import { getCompetition } from '../../competitions/facts/competition.js';
import { announce } from './announce.js';
import { termsOf } from './terms.js';

/** By id, since the team of a revoked ruling may have moved to another competition. */
async function namesOfTeamsIn(db, rulings) {
  const ids = rulings.flatMap(ruling => {
    const { homeTeamId, awayTeamId, teamId, byTeamId, teamIds = [] } = JSON.parse(ruling.terms);
    return [homeTeamId, awayTeamId, teamId, byTeamId, ...teamIds].filter(Boolean);
  });
  const teams = await db
    .selectFrom('teams')
    .select(['id', 'name'])
    .where(among('id', [...new Set(ids)]))
    .execute();
  return new Map(teams.map(({ id, name }) => [id, name]));
}

/** A competition's rulings, oldest first, with the names of their teams. */
export async function listRulings(db, competitionId, { revokedToo = false } = {}) {
  await getCompetition(db, competitionId);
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
  const names = await namesOfTeamsIn(db, rows);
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

/** A change that takes a ruling out of the facts, and gives it. */
export const removing = id => facts => {
  const ruling = facts.rulings.find(each => each.id === id);
  if (!ruling)
    throw conflict('already_revoked', t('This ruling has already been revoked or replaced.'));
  facts.rulings = facts.rulings.filter(each => each !== ruling);
  return ruling;
};

async function takeOutReplaced(db, facts, id) {
  if (!(await getRuling(db, { id, competitionId: facts.competition.id })))
    throw invalid({ replaces: t('This ruling is not in the competition.') });
  return removing(id)(facts);
}

/** A change that puts the ruling that `request` asks for among the facts, in place of any that it `replaces`. */
export const adding =
  (call, request, ruling = {}) =>
  async facts => {
    const { replaces } = request;
    const replaced = replaces && (await takeOutReplaced(call.db, facts, replaces));
    ruling.terms = { ...(await termsOf(call, facts, request, replaced)), replaces };
    facts.rulings.push({ ...ruling.terms, id: ruling.id ?? newId(), kind: request.kind });
  };

const markRevoked = ({ db, user, now }, id, reason) =>
  db
    .updateTable('rulings')
    .set({ revokerId: user.id, revokedAt: now, revokeReason: reason })
    .where('id', '=', id)
    .execute();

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
    if (request.replaces) await markRevoked(call, request.replaces, request.reason);
  });
  const all = await listRulings(db, competitionId, { revokedToo: true });
  const [made, replaced] = [ruling.id, request.replaces].map(id =>
    all.find(each => each.id === id),
  );
  await announce(call, 'ruling.made', { ruling: made, replaced }, changes);
  return made;
}

export const competitionOfRuling = async (db, id) =>
  found(
    await db.selectFrom('rulings').select('competitionId').where('id', '=', id).executeTakeFirst(),
    'ruling',
  ).competitionId;

export async function revokeRuling(call, id, { reason }) {
  const competitionId = await competitionOfRuling(call.db, id);
  const changes = await changeCompetition(call, competitionId, async facts => {
    removing(id)(facts);
    await markRevoked(call, id, reason);
  });
  const ruling = await getRuling(call.db, { id, competitionId });
  await announce(call, 'ruling.revoked', { ruling }, changes);
  return ruling;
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
