// What routes about matches compare with their sender's page: see http/staleCheck.js.
import { t } from '@pelota/rules/language';
import { matchTitle } from '@pelota/rules/match/matches';
import { timeIn } from '../../../services/calendar.js';
import { lockCompetition } from '../facts/competition.js';

/** An answer or an appointment is meant for the time that its sender saw. */
export const matchTime = ({ match }, { body, settings }) => ({
  field: 'scheduledAt',
  was: body.scheduledAt,
  is: match.scheduledAt,
  code: 'match_moved',
  message: () =>
    t('{{match}} has moved to {{when}}, so nothing was saved. Check the new date first.', {
      match: matchTitle(match),
      when: timeIn(settings.timeZone, match.scheduledAt),
    }),
});

/** Locks the competition in the route's path, and gives its matches. */
export async function lockMatches({ db, params }) {
  await lockCompetition(db, params.id);
  return db
    .selectFrom('matches')
    .select(['id', 'stageId', 'calledOff', 'homeTeamId', 'awayTeamId'])
    .where('competitionId', '=', params.id)
    .execute();
}

export const findInStage = (matches, matchId) =>
  matches.find(({ id, stageId }) => id === matchId && stageId);

function matchesReplaced(matches, { body: { was = {} } }) {
  const message = () =>
    t(
      "Someone else has made or changed this competition's matches meanwhile, so nothing was saved. Cancel, and look at them first.",
    );
  const count = matches.filter(match => !match.calledOff).length;
  return [
    { field: 'matchCount', was: was.matchCount, is: count, message },
    // Matches that are made again have new ids.
    { field: 'matchId', was: was.matchId, is: findInStage(matches, was.matchId)?.id, message },
  ];
}

/** A draw or fixtures replace only the matches that their sender saw. */
export const matchesCheck = { lock: lockMatches, compare: [matchesReplaced] };
