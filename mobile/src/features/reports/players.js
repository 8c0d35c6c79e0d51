import { MARK_LABELS, markReasons } from '@pelota/rules/report/eligibility';

/** The players that this phone knows for a report: the bundle's, and stand-ins found by searching. */
export const playersOf = ({ bundle, draft }) => [
  ...bundle.players,
  ...draft.standIns.filter(
    ({ userId }) => !bundle.players.some(player => player.userId === userId),
  ),
];

export const marksLine = (player, teamId) =>
  markReasons(player, teamId)
    .map(reason => MARK_LABELS[reason])
    .join(' · ');
