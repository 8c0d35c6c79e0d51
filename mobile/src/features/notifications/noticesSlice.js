import { createSlice } from '@reduxjs/toolkit';
import { peopleChanged } from '../../state/signInSlice';

/** More than the server ever lists at once. */
const MOST_REMEMBERED = 300;

const NEW_USER = { heard: [], muted: [], unread: false };

/**
 * For each user of this phone: the messages `heard`, the kinds `muted`, whether any is `unread`, and
 * `justSignedIn` until the messages from before the sign-in have been fetched.
 */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: { users: {} },
  reducers: {
    noticesChanged(state, { payload: { userId, ...changes } }) {
      state.users[userId] = { ...NEW_USER, ...state.users[userId], ...changes };
    },
  },
  extraReducers: builder =>
    builder.addCase(peopleChanged, (state, { payload: { came, stayed, left } }) => {
      for (const id of came)
        state.users[id] = { ...NEW_USER, ...state.users[id], justSignedIn: true };
      // Whoever leaves while others stay has left the address. After a sign-out, the switches wait.
      if (stayed.length) for (const id of left) delete state.users[id];
    }),
  selectors: { selectNotices: (state, userId) => state.users[userId] ?? NEW_USER },
});

export const { noticesChanged } = noticesSlice.actions;
export const { selectNotices } = noticesSlice.selectors;

export const messageHeard = (userId, { heard }, id) =>
  noticesChanged({ userId, heard: [id, ...heard].slice(0, MOST_REMEMBERED), unread: true });
