import { createSlice } from '@reduxjs/toolkit';

/** More than the server ever lists at once. */
const MOST_REMEMBERED = 300;

const NEW_USER = { heard: [], muted: [], unread: false };

/** For each user of this phone: the messages `heard`, the kinds `muted`, and whether any is `unread`. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: { users: {} },
  reducers: {
    noticesChanged(state, { payload: { userId, ...changes } }) {
      state.users[userId] = { ...NEW_USER, ...state.users[userId], ...changes };
    },
  },
  selectors: { selectNotices: (state, userId) => state.users[userId] ?? NEW_USER },
});

export const { noticesChanged } = noticesSlice.actions;
export const { selectNotices } = noticesSlice.selectors;

export const messageHeard = (userId, { heard }, id) =>
  noticesChanged({ userId, heard: [id, ...heard].slice(0, MOST_REMEMBERED), unread: true });
