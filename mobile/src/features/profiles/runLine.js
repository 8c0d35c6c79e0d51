import { groupTitle, roundName, stageTitle } from '@pelota/rules/competition/stageText';
import { messages, ordinal, t, tn } from '@pelota/rules/language';

export const HONOURS = messages({ champion: 'Champion', runner_up: 'Runner-up' });

const STATES = {
  withdrawn: () => t('Withdrawn|team'),
  unplayed: () => t('Did not play'),
  finished: ({ place }) => t('Finished {{place}}', { place: ordinal(place) }),
  in: () => t('Still in'),
  out: ({ run: { outIn } }) =>
    outIn
      ? t('Knocked out: {{round}}', { round: roundName(outIn.roundKey, outIn.stageKey) })
      : t('Knocked out'),
};

function tableLine({ place, points, group, stage }) {
  const standing = tn(
    points,
    '{{place}}, with {{count}} point',
    '{{place}}, with {{count}} points|in a table',
    { place: ordinal(place) },
  );
  return [stage && stageTitle(stage), group && groupTitle(group), standing]
    .filter(Boolean)
    .join(' · ');
}

/** How a team stands in its competition, in a line or two. A copy saved without its `run` has none. */
export function runLines(team) {
  if (!team.run) return null;
  const { state, table } = team.run;
  const lines = [table && tableLine(table), HONOURS[state] ?? STATES[state]?.(team)];
  return lines.filter(Boolean).join('\n') || t('No match played yet');
}
