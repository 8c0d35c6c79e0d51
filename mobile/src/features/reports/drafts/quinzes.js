import { scoreLine } from '@pelota/rules/matches';
import { NO_QUINZES } from '@pelota/rules/quinzes';

/** Names the game in play by the score that it began at. */
export const gameOf = ({ content }) => scoreLine({ sets: content.sets });

/** The quinzes of the game in play. Any other score, typed or another official's, starts a new game. */
export const quinzesOf = draft =>
  draft.quinzes?.game === gameOf(draft) ? draft.quinzes : NO_QUINZES;
