import { tz } from '@date-fns/tz';
import { MINUTES_BETWEEN_MATCHES } from '@pelota/rules/competition/bookings';
import { arrivalsAmong, takeTurns } from '@pelota/rules/competition/turns';
import { sortKey } from '@pelota/rules/text/names';
import { holdName } from '../../../db/namedLocks.js';
import { diaryAround } from './diary.js';
import { byId } from './match.js';

export const turnMinutesOf = stage =>
  stage?.calendar?.minutesBetweenMatches ?? MINUTES_BETWEEN_MATCHES;

/** Gives a turn to each match that is new, or has come to a venue or gained a team. */
export async function timeMatches({ db, settings }, facts, stored) {
  const [stageOf, formerOf] = [facts.stages, stored.matches].map(byId);
  const venues = new Set(facts.matches.map(match => match.venue));
  const keyOf = new Map([...venues].map(venue => [venue, sortKey(venue)]));
  for (const match of facts.matches) {
    match.venueKey = keyOf.get(match.venue);
    match.turnMinutes = turnMinutesOf(stageOf.get(match.stageId));
  }
  const arrivals = arrivalsAmong(facts.matches, id => formerOf.get(id));
  if (!arrivals.length) return;

  // So that two competitions never take one free turn at once.
  await holdName(db, 'calendar');
  const from = arrivals
    .flatMap(({ from: round, wanted = round }) => [round, wanted])
    .reduce((first, time) => (time < first ? time : first));
  // A match with a result keeps its turn, since the result may be withdrawn.
  const counts = eb => eb('competitionId', '<>', facts.competition.id);
  const around = await diaryAround(
    db,
    arrivals.map(({ match }) => match),
    { from, counts },
  );
  takeTurns(facts, arrivals, { ...around, inZone: tz(settings.timeZone) });
}
