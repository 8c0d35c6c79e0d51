import { BYE, UNDECIDED } from '@pelota/rules/competition/bracket';
import { seedNumbers } from '@pelota/rules/competition/draw';
import { roundName, tieTitle } from '@pelota/rules/competition/stageText';
import { matchesBySlot } from '@pelota/rules/competition/ties';
import { inEnglish } from '@pelota/rules/language';
import { notFound } from '../../../http/errors.js';
import { getCompetition, selectStages, toStage } from '../facts/competition.js';
import { toMatch } from '../facts/match.js';
import { canBeOpened, selectAnyMatches } from '../matches/matches.js';
import { surnameFinder } from './surnames.js';

/** Maps each team, a bye and an undecided side to how a tie shows it. */
async function sidesOf(db, competition, { entrants, lot = null, seedCount }) {
  const teams = await db
    .selectFrom('teams')
    .select(['id as teamId', 'name', 'playerId'])
    .where('competitionId', '=', competition.id)
    .execute();
  const surnamesOf = await surnameFinder(db, competition);
  const numbers = lot === null ? [] : seedNumbers(entrants.length);
  const seeds = new Map(numbers.map((seed, index) => [entrants[index]?.teamId, seed]));
  const sides = new Map([
    [BYE, { bye: true }],
    [UNDECIDED, null],
  ]);
  for (const team of teams) {
    const seed = seeds.get(team.teamId) ?? null;
    const seeded = seed !== null && seed <= seedCount;
    sides.set(team.teamId, { ...team, seed, seeded, players: surnamesOf(team) });
  }
  return sides;
}

/** What a tie of several matches has in place of one match's date, state and result. */
function overAll({ onward, totals, decidedBy = null, level = false }, matches) {
  const counting = matches.filter(match => !match.annulled);
  const { scheduledAt, status, state } = counting.find(match => !match.ending) ?? counting.at(-1);
  return {
    ...{ scheduledAt, status, state, matches, totals, decidedBy, level },
    wins: totals.wins,
    ending: onward === UNDECIDED ? null : 'played',
    sets: [],
    ruling: null,
    disputed: counting.some(match => match.disputed),
  };
}

const asOne = match => ({
  ...match,
  wins: { home: Number(match?.winner === 'home'), away: Number(match?.winner === 'away') },
});

/** Gives a function from a stage's derived tie to the API's. With a `slot`, it knows only that tie. */
async function tieDescriber(db, competition, stage, slot) {
  const sides = await sidesOf(db, competition, stage);
  const matches = await selectAnyMatches(db)
    .where('matches.stageId', '=', stage.id)
    .$if(slot !== undefined, q => q.where('bracketSlot', '=', slot))
    .where(canBeOpened)
    .execute();
  const matchesIn = matchesBySlot(matches.map(toMatch));
  function sideIn(tie, side) {
    const replaced = tie.replacements?.find(each => each.side === side);
    return replaced && tie[side]
      ? { ...sides.get(tie[side]), replaces: sides.get(replaced.teamId).name }
      : sides.get(tie[side]);
  }
  return (tie, own = matchesIn.get(tie.slot) ?? []) => ({
    ...(own.length > 1 ? overAll(tie, own) : asOne(own[0])),
    matchId: own[0]?.id ?? null,
    matchIds: own.map(match => match.id),
    turned: Boolean(tie.turned),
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
}

/** One knockout of a competition: by default the last that is for the title, or else its last. */
export async function readBracket(db, competitionId, stageId) {
  const competition = await getCompetition(db, competitionId);
  const knockouts = await selectStages(db, competitionId)
    .selectAll()
    .where('kind', '=', 'knockout')
    .$if(Boolean(stageId), q => q.where('id', '=', stageId))
    .execute();
  const row = knockouts.findLast(each => JSON.parse(each.derived).forTitle) ?? knockouts.at(-1);
  if (!row && (stageId || competition.kind !== 'cup')) throw notFound(stageId ? 'knockout' : 'cup');
  if (!row)
    return {
      stageId: null,
      forTitle: true,
      championId: null,
      lot: null,
      rounds: [],
      thirdPlace: null,
    };

  const stage = toStage(row);
  const { rounds, thirdPlace, champion, forTitle } = JSON.parse(row.derived);
  const describe = await tieDescriber(db, competition, stage);
  return {
    stageId: stage.id,
    forTitle,
    championId: champion,
    lot: stage.lot ?? null,
    rounds: rounds.map(ties => ({
      name: inEnglish(() => roundName(ties[0].round, stage.name)),
      ties: ties.map(tie => describe(tie)),
    })),
    thirdPlace: thirdPlace && describe(thirdPlace),
  };
}

/** The tie that a knockout's match belongs to. */
export async function readTie(db, { competitionId, stageId, bracketSlot }) {
  if (bracketSlot === null) throw notFound('knockout');
  const competition = await getCompetition(db, competitionId);
  const row = await selectStages(db, competitionId)
    .selectAll()
    .where('id', '=', stageId)
    .executeTakeFirstOrThrow();
  const { rounds, thirdPlace } = JSON.parse(row.derived);
  const describe = await tieDescriber(db, competition, toStage(row), bracketSlot);
  return describe(rounds.flat().find(tie => tie.slot === bracketSlot) ?? thirdPlace);
}
