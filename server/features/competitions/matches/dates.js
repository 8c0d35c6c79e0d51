import { endOf, feeds, overlap } from '@pelota/rules/competition/calendar';
import { t } from '@pelota/rules/language';
import { matchTitle, teamIdsOf, teamName } from '@pelota/rules/match/matches';
import { among } from '../../../db/rows.js';
import { timeIn } from '../../../services/calendar.js';
import { selectStages, toStage } from '../facts/competition.js';
import { byId, toMatch } from '../facts/match.js';
import { inState, selectMatches } from './matches.js';

export const sharedTeam = (one, other) =>
  teamIdsOf(one).find(id => id && teamIdsOf(other).includes(id));

/** Why a match could not be played at its `scheduledAt`, as sentences. */
export async function dateFaults({ db, settings }, match) {
  const stages = (await selectStages(db, match.competitionId).selectAll().execute()).map(toStage);
  const dated = selectMatches(db)
    .where('matches.competitionId', '=', match.competitionId)
    .where('postponed', '=', 0);
  const others = (await inState(dated, 'open').execute())
    .filter(({ id }) => id !== match.id)
    .map(toMatch);
  const span = ({ scheduledAt, stageId }) => ({
    scheduledAt,
    endsAt: endOf(
      scheduledAt,
      stages.find(({ id }) => id === stageId),
    ),
  });
  const when = other => timeIn(settings.timeZone, other.scheduledAt);

  const busy = others.find(other => sharedTeam(other, match) && overlap(span(other), span(match)));
  const feeder = others.findLast(
    other => other.scheduledAt >= match.scheduledAt && feeds(stages, other, match),
  );
  const fed = others.find(
    other => other.scheduledAt <= match.scheduledAt && feeds(stages, match, other),
  );
  return [
    busy &&
      t('{{team}} has another match then: {{match}} ({{when}}).', {
        team: teamName(busy, sharedTeam(busy, match)),
        match: matchTitle(busy),
        when: when(busy),
      }),
    feeder &&
      t('This match must come after {{match}} ({{when}}), whose result it depends on.', {
        match: matchTitle(feeder),
        when: when(feeder),
      }),
    fed &&
      t('This match must come before {{match}} ({{when}}), which depends on its result.', {
        match: matchTitle(fed),
        when: when(fed),
      }),
  ].filter(Boolean);
}

/** Rows of `selectMatches`, from any competitions, as matches with their `endsAt`. */
export async function withEnds(db, rows) {
  const stages = await db
    .selectFrom('stages')
    .select(['id', 'name', 'kind', 'plan'])
    .where(among('id', [...new Set(rows.map(row => row.stageId))]))
    .execute();
  const stageOf = byId(stages.map(toStage));
  return rows.map(row =>
    Object.assign(toMatch(row), { endsAt: endOf(row.scheduledAt, stageOf.get(row.stageId)) }),
  );
}
