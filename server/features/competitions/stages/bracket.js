import { BYE, UNDECIDED } from '@pelota/rules/competition/bracket';
import { seedNumbers } from '@pelota/rules/competition/draw';
import { roundName, tieTitle } from '@pelota/rules/competition/stageText';
import { inEnglish } from '@pelota/rules/language';
import { notFound } from '../../../http/errors.js';
import { getCompetition, selectStages, toStage } from '../facts/competition.js';
import { toMatch } from '../facts/match.js';
import { selectMatches } from '../matches/matches.js';

/** Maps each team, a bye and an undecided side to how a tie shows it. */
async function sidesOf(db, competitionId, { entrants, lot = null, seedCount }) {
  const teams = await db
    .selectFrom('teams')
    .select(['id as teamId', 'name', 'playerId'])
    .where('competitionId', '=', competitionId)
    .execute();
  const numbers = lot === null ? [] : seedNumbers(entrants.length);
  const seeds = new Map(numbers.map((seed, index) => [entrants[index]?.teamId, seed]));
  const sides = new Map([
    [BYE, { bye: true }],
    [UNDECIDED, null],
  ]);
  for (const team of teams) {
    const seed = seeds.get(team.teamId) ?? null;
    sides.set(team.teamId, { ...team, seed, seeded: seed !== null && seed <= seedCount });
  }
  return sides;
}

/** One knockout of a competition, by default its last. */
export async function readBracket(db, competitionId, stageId) {
  const { kind } = await getCompetition(db, competitionId);
  const knockouts = await selectStages(db, competitionId)
    .selectAll()
    .where('kind', '=', 'knockout')
    .$if(Boolean(stageId), q => q.where('id', '=', stageId))
    .execute();
  const row = knockouts.at(-1);
  if (!row && (stageId || kind !== 'cup')) throw notFound(stageId ? 'knockout' : 'cup');
  if (!row) return { stageId: null, championId: null, lot: null, rounds: [], thirdPlace: null };

  const stage = toStage(row);
  const { rounds, thirdPlace, champion } = JSON.parse(row.derived);
  const sides = await sidesOf(db, competitionId, stage);
  const matches = await selectMatches(db).where('matches.stageId', '=', stage.id).execute();
  const matchIn = new Map(matches.map(match => [match.bracketSlot, toMatch(match)]));
  function sideIn(tie, side) {
    const replaced = tie.replacements?.find(each => each.side === side);
    return replaced && tie[side]
      ? { ...sides.get(tie[side]), replaces: sides.get(replaced.teamId).name }
      : sides.get(tie[side]);
  }
  const describe = tie => ({
    ...matchIn.get(tie.slot),
    matchId: matchIn.get(tie.slot)?.id ?? null,
    title: inEnglish(() => tieTitle({ ...tie, stage })),
    roundKey: tie.round,
    stageKey: stage.name,
    number: tie.number,
    home: sideIn(tie, 'home'),
    away: sideIn(tie, 'away'),
    homeSource: tie.home === UNDECIDED ? tie.homeSource : null,
    awaySource: tie.away === UNDECIDED ? tie.awaySource : null,
    winnerId: tie.onward ?? null,
  });
  return {
    stageId: stage.id,
    championId: champion,
    lot: stage.lot ?? null,
    rounds: rounds.map(ties => ({
      name: inEnglish(() => roundName(ties[0].round, stage.name)),
      ties: ties.map(describe),
    })),
    thirdPlace: thirdPlace && describe(thirdPlace),
  };
}
