import { createSlice } from '@reduxjs/toolkit';

const GUEST = { token: null, user: null };

export const signInSlice = createSlice({
  name: 'signIn',
  initialState: GUEST,
  reducers: {
    signedIn: (_, { payload: { token, user } }) => ({ token, user }),
    signedOut: () => GUEST,
    accountRead(state, { payload: user }) {
      if (user.id === state.user?.id) state.user = user;
    },
  },
  selectors: { selectUser: state => state.user },
});

export const { signedIn, signedOut, accountRead } = signInSlice.actions;
export const { selectUser } = signInSlice.selectors;
