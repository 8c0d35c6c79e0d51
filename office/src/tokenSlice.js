import { createSlice } from '@reduxjs/toolkit';

export const TOKEN_KEY = 'office-token';

export const tokenSlice = createSlice({
  name: 'token',
  initialState: () => localStorage.getItem(TOKEN_KEY) ?? '',
  reducers: { tokenChanged: (_, { payload }) => payload },
});

export const { tokenChanged } = tokenSlice.actions;
