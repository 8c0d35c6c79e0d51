import { t } from '@pelota/rules/language';
import { sortKey } from '@pelota/rules/text/names';
import { getCompetition } from '../../competitions/facts/competition.js';
import { byId } from '../../competitions/facts/match.js';
import { turnMinutesOf } from '../../competitions/facts/timing.js';
import { clashLines, orderFaults, stagesOf } from '../../competitions/matches/dates.js';
import { getMatch } from '../../competitions/matches/matches.js';
import { officialsOf } from '../../competitions/officials/officials.js';

/** What speaks against the time of a match that staff are about to add or, with its `matchId`, to change. */
export async function dateWarnings(call, competitionId, { matchId, ...fields }) {
  const { db, now } = call;
  await getCompetition(db, competitionId);
  const stored = matchId && (await getMatch(db, matchId));
  const match = { competitionId, ...stored, ...fields };
  if (match.ending)
    return match.scheduledAt > now
      ? [t('This match already has a result, but this date is in the future.')]
      : [];

  const teams = await db
    .selectFrom('teams')
    .select(['id', 'name', 'venue'])
    .where('competitionId', '=', competitionId)
    .execute();
  const [home, away] = [match.homeTeamId, match.awayTeamId].map(id => byId(teams).get(id));
  Object.assign(match, {
    homeName: home?.name,
    awayName: away?.name,
    venueKey: sortKey(match.venue ?? home?.venue ?? ''),
    turnMinutes: match.turnMinutes ?? turnMinutesOf((await stagesOf(db, competitionId))[0]),
    officials: matchId ? await officialsOf(db, matchId) : [],
  });
  return [
    ...(match.scheduledAt < now ? [t('This date is in the past.')] : []),
    ...(await clashLines(call, match)),
    ...(await orderFaults(call, match)),
  ];
}
