import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../../../state/signInSlice';

// `phase` is 'loading', 'ready', 'unreadable' (the device's storage failed) or 'elsewhere' (another
// tab of the browser has the drafts). `entries` maps a match's id to its `{bundle, draft}`.
const EMPTY = { phase: 'loading', unstored: false, entries: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: EMPTY,
  reducers: {
    syncChanged(state, { payload }) {
      Object.assign(state, payload);
    },
    entryChanged(state, { payload: { matchId, entry } }) {
      if (entry) state.entries[matchId] = entry;
      else delete state.entries[matchId];
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => EMPTY),
  selectors: {
    selectPhase: state => state.phase,
    selectUnstored: state => state.unstored,
    selectEntries: state => state.entries,
  },
});

export const { syncChanged, entryChanged } = draftsSlice.actions;
export const { selectPhase, selectUnstored, selectEntries } = draftsSlice.selectors;
