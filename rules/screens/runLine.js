import { groupTitle, roundName, stageTitle } from '../competition/stageText.js';
import { messages, ordinal, t, tn } from '../language.js';
import { scopeTitle } from '../ranking/seasonRanking.js';

export const HONOURS = messages({ champion: 'Champion', runner_up: 'Runner-up' });

const LOOKS = {
  champion: { icon: 'trophy', tone: 'brand', edge: 'brand' },
  runner_up: { icon: 'medal-outline', tone: 'muted', edge: 'outline' },
};

export const honourCard = ({ honour, competitionName, teamName, ...scope }) => ({
  ...LOOKS[honour],
  title: `${HONOURS[honour]} · ${competitionName}`,
  detail: [scopeTitle(scope), teamName].filter(Boolean).join('\n'),
});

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

export const placeLine = ({ place, points }) =>
  tn(points, '{{place}}, with {{count}} point', '{{place}}, with {{count}} points|in a table', {
    place: ordinal(place),
  });

const tableLine = ({ group, stage, ...row }) =>
  [stage && stageTitle(stage), group && groupTitle(group), placeLine(row)]
    .filter(Boolean)
    .join(' · ');

/** How a team stands in its competition, in a line or two. A copy saved without its `run` has none. */
export function runLines(team) {
  if (!team.run) return null;
  const { state, table } = team.run;
  const lines = [table && tableLine(table), HONOURS[state] ?? STATES[state]?.(team)];
  return lines.filter(Boolean).join('\n') || t('No match played yet');
}
