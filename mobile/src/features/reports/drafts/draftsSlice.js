import { createSlice } from '@reduxjs/toolkit';
import { peopleChanged, selectFrontId } from '../../../state/signInSlice';

// `phase` is 'loading', 'ready', 'unreadable' (the device's storage failed) or 'elsewhere' (another
// tab of the browser has the drafts). `entries` maps a match's id to its `{bundle, draft}`.
const EMPTY = { phase: 'loading', unstored: false, entries: {} };

/** The drafts of each official who is signed in, by their id. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    syncChanged(state, { payload: { userId, ...changes } }) {
      state[userId] = { ...EMPTY, ...state[userId], ...changes };
    },
    entryChanged(state, { payload: { userId, matchId, entry } }) {
      const { entries } = state[userId];
      if (entry) entries[matchId] = entry;
      else delete entries[matchId];
    },
  },
  extraReducers: builder =>
    builder.addCase(peopleChanged, (state, { payload: { left } }) => {
      for (const userId of left) delete state[userId];
    }),
});

export const { syncChanged, entryChanged } = draftsSlice.actions;

/** A selector for one official, who is the person in front unless an id is given. */
const selecting =
  field =>
  (state, userId = selectFrontId(state)) =>
    (state.drafts[userId] ?? EMPTY)[field];

export const selectPhase = selecting('phase');
export const selectUnstored = selecting('unstored');
export const selectEntries = selecting('entries');
