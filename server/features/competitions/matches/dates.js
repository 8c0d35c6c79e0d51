import { feeds } from '@pelota/rules/competition/playingOrder';
import { t } from '@pelota/rules/language';
import { matchName, matchTitle, teamName } from '@pelota/rules/match/matches';
import { timeIn } from '../../../services/calendar.js';
import { selectStages, toStage } from '../facts/competition.js';
import { toMatch } from '../facts/match.js';
import { clashFinder, isBooked } from './clashes.js';
import { getMatch, inState, selectMatches } from './matches.js';

export const stagesOf = async (db, competitionId) =>
  (await selectStages(db, competitionId).selectAll().execute()).map(toStage);

/** How a match would be out of order at its `scheduledAt`, as sentences. */
export async function orderFaults({ db, settings }, match) {
  const stages = await stagesOf(db, match.competitionId);
  const dated = selectMatches(db)
    .where('matches.competitionId', '=', match.competitionId)
    .where(isBooked);
  const others = (await inState(dated).execute()).filter(({ id }) => id !== match.id).map(toMatch);
  const named = other => ({
    match: matchTitle(other),
    when: timeIn(settings.timeZone, other.scheduledAt),
  });
  const feeder = others.findLast(
    other => other.scheduledAt >= match.scheduledAt && feeds(stages, other, match),
  );
  const fed = others.find(
    other => other.scheduledAt <= match.scheduledAt && feeds(stages, match, other),
  );
  return [
    feeder &&
      t(
        'This match must come after {{match}} ({{when}}), whose result it depends on.',
        named(feeder),
      ),
    fed &&
      t(
        'This match must come before {{match}} ({{when}}), which depends on its result.',
        named(fed),
      ),
  ].filter(Boolean);
}

/** Whether it is the team itself that is due elsewhere, and not only one of its players. */
const isOwnTeam = ({ kind, id, key }) => kind === 'team' && key === id;

const CLASH_LINES = {
  court: (values, { other }) =>
    t('{{venue}} would be booked twice: {{match}} is played there ({{when}}).', {
      ...values,
      venue: other.venue,
    }),
  team: (values, clash, match) =>
    isOwnTeam(clash)
      ? t('{{team}} has another match then: {{match}} ({{when}}).', {
          ...values,
          team: teamName(clash.other, clash.id),
        })
      : t('A player of {{team}} is due at another match then: {{match}} ({{when}}).', {
          ...values,
          team: teamName(match, clash.id),
        }),
  official: (values, { id }, { officials }) =>
    t('{{name}} is due at another match then: {{match}} ({{when}}).', {
      ...values,
      name: officials.find(({ userId }) => userId === id).fullName,
    }),
};

/** What a match would book twice at its `scheduledAt`, as a sentence for each court, team and official that `matters`. */
export async function clashLines({ db, settings }, match, matters = () => true) {
  const lines = new Map();
  for (const clash of (await clashFinder(db, [match]))(match).filter(matters)) {
    if (lines.has(clash.id)) continue;
    const other = await getMatch(db, clash.other.id);
    const values = { match: matchName(other), when: timeIn(settings.timeZone, other.scheduledAt) };
    lines.set(clash.id, CLASH_LINES[clash.kind](values, { ...clash, other }, match));
  }
  return [...lines.values()];
}

/** Why delegates could not agree on a match's `scheduledAt`. A team may have spare players, and a court or a referee is for staff to find. */
export const dateFaults = async (call, match) => [
  ...(await clashLines(call, match, isOwnTeam)),
  ...(await orderFaults(call, match)),
];
