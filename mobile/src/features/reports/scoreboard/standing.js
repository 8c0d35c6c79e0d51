import { messages, t } from '@pelota/rules/language';
import { SIDES } from '@pelota/rules/match/formats';
import { sideOf } from '@pelota/rules/match/matches';
import { hasQuinzes, hasVal } from '@pelota/rules/match/quinzes';
import { scoreboard } from '@pelota/rules/match/scoring';
import { labelled } from '@pelota/rules/text/punctuation';
import { hasKeys } from '../drafts/draft';
import { quinzesOf } from '../drafts/quinzes';

const CHANCES = messages({ set: 'Set point', match: 'Match point' });
const SHARED_CHANCES = messages({ set: 'Set point for both', match: 'Match point for both' });

function callOf({ winner, chances, over }, quinzes, match) {
  if (winner) return t('Won by {{name}}', { name: sideOf(match, winner).name });
  if (over) return t('Check the sets in the full report');
  const close = SIDES.filter(side => chances[side] && (!quinzes || hasVal(quinzes, side)));
  if (close.length === 2 && chances.home === chances.away) return SHARED_CHANCES[chances.home];
  return close.map(side => labelled(CHANCES[chances[side]], sideOf(match, side).name)).join(' · ');
}

/** How a report's match stands: its `board`, any `quinzes` to show, and any `call`, such as a set point. */
export function standingOf({ bundle: { match, format }, draft }) {
  const board = scoreboard(format, draft.content.sets);
  const quinzes = hasQuinzes(format) && !board.over && hasKeys(draft) && quinzesOf(draft);
  return { board, quinzes, call: callOf(board, quinzes, match) };
}
