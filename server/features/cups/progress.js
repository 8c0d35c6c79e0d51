import { buildBracket, isMatch, roundsReached } from '@pelota/rules/bracket';
import { conflict } from '../../http/errors.js';
import { changeSides } from '../matches/sides.js';

/** A cup's draw with its `rounds` and its `matches` by slot, or null before it is drawn. */
export async function loadCup(db, competitionId) {
  const draw = await db
    .selectFrom('draws')
    .selectAll()
    .where('competitionId', '=', competitionId)
    .executeTakeFirst();
  if (!draw) return null;
  const matches = await db
    .selectFrom('matches')
    .leftJoin('results', 'results.matchId', 'matches.id')
    .selectAll('matches')
    .select(['ending', 'winner', 'sets'])
    .where('competitionId', '=', competitionId)
    .execute();
  const bySlot = rows => new Map(rows.map(match => [match.bracketSlot, match]));
  const slots = JSON.parse(draw.slots);
  return {
    ...draw,
    slots,
    matches: bySlot(matches),
    rounds: buildBracket(slots, bySlot(matches.filter(match => match.ending))),
  };
}

/** Puts each team in the match that the results send it to. Gives how far each has gone. */
export async function advanceCup(call, competitionId) {
  const cup = await loadCup(call.db, competitionId);
  if (!cup) return new Map();

  for (const tie of cup.rounds.flat()) {
    const match = cup.matches.get(tie.slot);
    if (!match) continue;
    // A match that meets a bye is kept, called off, so that a correction brings it back as it was.
    const calledOff = Number(!isMatch(tie));
    const [homeTeamId = null, awayTeamId = null] = calledOff ? [] : [tie.home, tie.away];
    if (
      calledOff === match.calledOff &&
      homeTeamId === match.homeTeamId &&
      awayTeamId === match.awayTeamId
    )
      continue;
    if (match.ending) {
      throw conflict(
        'later_match_played',
        `This changes who went on, but a later match (${match.round}) already has a result. Staff must withdraw that result first.`,
      );
    }
    await changeSides(call, match, { homeTeamId, awayTeamId, calledOff });
  }
  return roundsReached(cup.rounds);
}
