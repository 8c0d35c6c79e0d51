import { tz } from '@date-fns/tz';
import { roundTimes } from '@pelota/rules/competition/calendar';
import { isOpenLeague } from '@pelota/rules/competition/stages';
import { stageTitle } from '@pelota/rules/competition/stageText';
import { firstTurns } from '@pelota/rules/competition/turns';
import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { farTimeErrors } from '@pelota/rules/match/matchWeek';
import { assertValid, conflict, invalid } from '../../../http/errors.js';
import { changeCompetition } from '../facts/change.js';
import { newMatch } from '../facts/match.js';
import { getMatch } from './matches.js';

export const needsDraw = () => conflict('cup_needs_draw', t("A cup's matches come from its draw."));

export function assertRoom(field, matches) {
  if (matches > LIMITS.matchesPerCompetition)
    throw invalid({
      [field]: t('A competition has at most {{limit}} matches.', {
        limit: LIMITS.matchesPerCompetition,
      }),
    });
}

/** New matches of a stage, from its `rounds` in playing order, on the dates of its calendar. */
export function scheduled({ settings, now }, stage, rounds) {
  const { id: stageId, calendar } = stage;
  assertValid(farTimeErrors('firstAt', calendar.firstAt, now));
  const times = roundTimes(calendar, rounds.length, tz(settings.timeZone));
  return rounds.flatMap((matches, index) => {
    const timed = { stageId, scheduledAt: times[index], turns: firstTurns(times[index]) };
    return matches.map(match => newMatch({ ...match, ...timed }));
  });
}

/** The fields that put a fixture's two teams in a match of a stage of groups. */
export async function pairingOf(db, { teams }, stage, { homeTeamId, awayTeamId }) {
  if (stage?.kind !== 'groups') throw needsDraw();
  for (const [field, teamId] of Object.entries({ homeTeamId, awayTeamId }))
    if (!teams.some(({ id }) => id === teamId))
      throw invalid({ [field]: t('This team is not in the competition.') });
  if (awayTeamId === homeTeamId) throw invalid({ awayTeamId: t('A team cannot play itself.') });
  if (isOpenLeague(stage)) return { homeTeamId, awayTeamId, groupNumber: 1 };

  const { derived } = await db
    .selectFrom('stages')
    .select('derived')
    .where('id', '=', stage.id)
    .executeTakeFirst();
  const groups = JSON.parse(derived).seats.map(seats => seats.map(seat => seat.teamId));
  const index = groups.findIndex(
    teamIds => teamIds.includes(homeTeamId) && teamIds.includes(awayTeamId),
  );
  if (index < 0)
    throw invalid({
      awayTeamId: t('These teams are not in one group of {{stage}}.', { stage: stageTitle(stage) }),
    });
  return {
    groupNumber: index + 1,
    homeSeat: groups[index].indexOf(homeTeamId),
    awaySeat: groups[index].indexOf(awayTeamId),
  };
}

function stageFor({ stages }, stageId) {
  const fitting = stages.filter(stage =>
    stageId ? stage.id === stageId : stage.kind === 'groups',
  );
  if (stageId ? !fitting.length : fitting.length > 1 && fitting[0].legs)
    throw invalid({ stageId: t("Say which of the competition's stages the match is in.") });
  return fitting[0];
}

export async function createMatch(call, { competitionId, stageId, ...fixture }) {
  assertValid(farTimeErrors('scheduledAt', fixture.scheduledAt, call.now));
  const match = newMatch(fixture);
  await changeCompetition(call, competitionId, async facts => {
    const stage = stageFor(facts, stageId);
    Object.assign(match, await pairingOf(call.db, facts, stage, fixture), { stageId: stage.id });
    assertRoom('competitionId', facts.matches.length + 1);
    if (!facts.matches.some(each => each.stageId === stage.id)) stage.legs = null;
    facts.matches.push(match);
  });
  return getMatch(call.db, match.id);
}
