import { scoreLine } from '@pelota/rules/match/matches';
import { NO_QUINZES } from '@pelota/rules/match/quinzes';

/** Names the game in play by the score that it began at. */
export const gameOf = ({ content }) => scoreLine({ sets: content.sets });

export const hasQuinzesInPlay = draft => draft.quinzes?.game === gameOf(draft);

/** The quinzes of the game in play. Another official's score starts a new game. */
export const quinzesOf = draft => (hasQuinzesInPlay(draft) ? draft.quinzes : NO_QUINZES);

/** The `corrected` draft, in which the game in play goes on whatever became of the earlier ones. */
export const keepingQuinzes = (draft, corrected) =>
  hasQuinzesInPlay(draft) && !hasQuinzesInPlay(corrected)
    ? { ...corrected, quinzes: { ...draft.quinzes, game: gameOf(corrected) } }
    : corrected;
