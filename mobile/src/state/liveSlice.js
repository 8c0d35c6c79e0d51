import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

const NONE = {};

/**
 * The scores in play, which are never stored. `answers` has the latest `{competitionId, scores}` for
 * each competition that was followed, newest first. One without an id is for all of them. `scores`
 * maps a match's id to its `{state, sets, updatedAt}`.
 */
export const liveSlice = createSlice({
  name: 'live',
  initialState: { answers: [] },
  reducers: {
    scoresRead(state, { payload: { competitionId, items } }) {
      const { answers } = original(state);
      const others = answers.filter(each => competitionId && each.competitionId !== competitionId);
      // A score that has not moved stays the same object, so its card is not drawn again.
      const scores = copyWithStructuralSharing(
        answers[0]?.scores,
        Object.fromEntries(items.map(score => [score.matchId, score])),
      );
      return { answers: [{ competitionId, scores }, ...others] };
    },
  },
  selectors: {
    selectLiveScores: ({ answers }) => answers.find(each => !each.competitionId)?.scores ?? NONE,
    /** A bracket's tie names no competition, and is looked for in the one being followed. */
    selectLiveScore: ({ answers }, { id, competitionId = answers[0]?.competitionId }) =>
      answers.find(each => [undefined, competitionId].includes(each.competitionId))?.scores[id],
  },
});

export const { scoresRead } = liveSlice.actions;
export const { selectLiveScore, selectLiveScores } = liveSlice.selectors;
