import { createSlice } from '@reduxjs/toolkit';

export const signInSlice = createSlice({
  name: 'signIn',
  // `tokensToEnd` are those of past sign-ins, until the server has been told.
  initialState: { token: null, user: null, tokensToEnd: [] },
  reducers: {
    signedIn: (state, { payload: { token, user } }) => ({ ...state, token, user }),
    signedOut(state) {
      if (state.token) state.tokensToEnd.push(state.token);
      Object.assign(state, { token: null, user: null });
    },
    tokenEnded(state, { payload: ended }) {
      state.tokensToEnd = state.tokensToEnd.filter(token => token !== ended);
    },
    /** The account may have another id than before, if staff have merged it into another record. */
    accountRead(state, { payload: user }) {
      if (state.token) state.user = user;
    },
  },
  selectors: { selectUser: state => state.user, selectTokensToEnd: state => state.tokensToEnd },
});

export const { signedIn, signedOut, tokenEnded, accountRead } = signInSlice.actions;
export const { selectUser, selectTokensToEnd } = signInSlice.selectors;
