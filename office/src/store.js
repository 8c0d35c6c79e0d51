import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { api } from './api.js';
import { TOKEN_KEY, tokenChanged, tokenSlice } from './tokenSlice.js';

const { middleware, startListening } = createListenerMiddleware();
startListening({
  actionCreator: tokenChanged,
  effect({ payload }, { dispatch }) {
    localStorage.setItem(TOKEN_KEY, payload);
    dispatch(api.util.resetApiState());
  },
});

export const store = configureStore({
  reducer: { api: api.reducer, token: tokenSlice.reducer },
  middleware: defaults =>
    defaults({ serializableCheck: false }).prepend(middleware).concat(api.middleware),
});
setupListeners(store.dispatch);
