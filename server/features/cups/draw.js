import { randomInt } from 'node:crypto';
import { buildBracket, isMatch, roundName } from '@pelota/rules/bracket';
import { drawErrors, paddedSlots, seededSlots } from '@pelota/rules/draw';
import { newId } from '../../db/rows.js';
import { assertValid, conflict } from '../../http/errors.js';
import { daysLater } from '../../services/calendar.js';
import { lockCompetition } from '../competitions/competitions.js';
import { changeSides } from '../matches/sides.js';
import { refreshCompetition } from '../tables/refresh.js';
import { orderByLot } from './lot.js';

export async function assertCupUnplayed(db, competitionId) {
  const played = await db
    .selectFrom('matches')
    .innerJoin('results', 'results.matchId', 'matches.id')
    .select('id')
    .where('competitionId', '=', competitionId)
    .limit(1)
    .executeTakeFirst();
  if (played)
    throw conflict(
      'cup_under_way',
      'This cup has a result, so its teams and its draw cannot change.',
    );
}

/** Calls off a cup's matches. Their rows stay, for the withdrawn reports that may refer to them. */
export async function discardDraw(call, competitionId) {
  const { db } = call;
  await assertCupUnplayed(db, competitionId);
  await db.deleteFrom('draws').where('competitionId', '=', competitionId).execute();
  const matches = db.selectFrom('matches').where('competitionId', '=', competitionId);
  await db.deleteFrom('officials').where('matchId', 'in', matches.select('id')).execute();
  for (const match of await matches.selectAll().execute()) {
    await changeSides(call, match, { homeTeamId: null, awayTeamId: null, calledOff: 1 });
  }
}

function drawOf(teams, { slots, seeds = [], lot = randomInt(1e6) }) {
  if (slots) return { slots: paddedSlots(slots) };
  const others = orderByLot(
    teams.filter(team => !seeds.includes(team.id)),
    lot,
  );
  return { slots: seededSlots([...seeds, ...others]), lot, seedCount: seeds.length };
}

export async function drawCup(call, competitionId, { firstAt, daysBetweenRounds, ...how }) {
  const { db, settings } = call;
  const competition = await lockCompetition(db, competitionId);
  if (competition.kind !== 'cup') throw conflict('not_a_cup', 'Only a cup has a draw.');
  await discardDraw(call, competitionId);
  const teams = await db
    .selectFrom('teams')
    .select(['id', 'name'])
    .where('competitionId', '=', competitionId)
    .execute();
  assertValid(drawErrors(teams, how));

  const draw = drawOf(teams, how);
  await db
    .insertInto('draws')
    .values({ ...draw, competitionId, slots: JSON.stringify(draw.slots) })
    .execute();

  const playedRounds = buildBracket(draw.slots, new Map()).filter(ties => ties.some(isMatch));
  for (const [index, ties] of playedRounds.entries()) {
    const fixture = {
      round: roundName(ties.length),
      scheduledAt: daysLater(settings.timeZone, firstAt, index * daysBetweenRounds),
      venue: '',
      postponed: 0,
      calledOff: 0,
    };
    const rows = ties
      .filter(isMatch)
      .map(tie => ({ ...fixture, id: newId(), competitionId, bracketSlot: tie.slot }));
    await db
      .insertInto('matches')
      .values(rows)
      .onConflict(on => on.columns(['competitionId', 'bracketSlot']).doUpdateSet(fixture))
      .execute();
  }
  await refreshCompetition(call, competition);
}
