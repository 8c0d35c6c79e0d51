import { tn } from '@pelota/rules/language';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { hasLapsed } from '@pelota/rules/match/matchWeek';
import { addDays } from 'date-fns/addDays';
import { among } from '../../../db/rows.js';
import { answersRequest } from '../../matchDay/dateChanges/threads.js';
import { myMatchesToCome } from '../../matchDay/matchWeek/myMatches.js';
import { byQuestion } from '../../matchDay/matchWeek/surveyDays.js';
import { selectEntries, selectMemberships } from '../../matchDay/matchWeek/teamSide.js';
import { about } from './task.js';

/** Surveys further off than this, but for the very next, wait in My Matches. */
const SURVEY_DAYS = 14;

async function dateChangesToAnswer({ db, user, now }, matches) {
  if (!user.roles.includes('delegate')) return [];
  const delegated = (
    await selectMemberships(db, user).where('role', '=', 'delegate').execute()
  ).map(place => place.teamId);
  const open = await db
    .selectFrom('dateChanges')
    .selectAll()
    .where('status', '=', 'open')
    .where(
      among(
        'matchId',
        matches.map(match => match.id),
      ),
    )
    .execute();
  return matches.filter(match => {
    const request = open.find(each => each.matchId === match.id);
    return (
      request &&
      !hasLapsed(request, match, now) &&
      answersRequest(
        request,
        user,
        teamIdsOf(match).filter(id => delegated.includes(id)),
      )
    );
  });
}

async function lineupsToMend({ db, user }, matches) {
  if (!user.roles.includes('delegate')) return [];
  const gaps = await selectEntries(db)
    .select('matchId')
    .where('teamId', 'in', selectMemberships(db, user).where('role', '=', 'delegate'))
    .where('slot', '=', 'starter')
    .where('callUp', '=', 'declined')
    .execute();
  return matches.filter(match => gaps.some(gap => gap.matchId === match.id));
}

const hasAnswered = match => match.survey || match.callUp?.status === 'confirmed';

function surveyTasks({ settings, now }, matches) {
  const horizon = addDays(now, SURVEY_DAYS).toISOString();
  const isDue = match => match.scheduledAt <= horizon || match === matches[0];
  return byQuestion(
    settings,
    matches.filter(match => !hasAnswered(match)),
  )
    .filter(([first]) => isDue(first))
    .map(covered => ({
      ...about('survey', covered[0]),
      ...(covered.length > 1 && {
        subject: tn(covered.length, '{{count}} match', '{{count}} matches'),
      }),
    }));
}

/** What the week before a match asks of a team's player or delegate. */
export async function teamTasks(call) {
  const matches = await myMatchesToCome(call);
  const dated = matches.filter(match => match.status !== 'postponed');
  return [
    ...(await dateChangesToAnswer(call, matches)).map(match => about('date_change', match)),
    ...(await lineupsToMend(call, dated)).map(match => about('lineup', match)),
    ...dated
      .filter(match => match.callUp?.status === 'called')
      .map(match => about('call_up', match)),
    ...surveyTasks(call, dated),
  ];
}
