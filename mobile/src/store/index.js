import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { api, readAllAgain } from '../api';
import { endPastSignIns } from '../features/account/endPastSignIns';
import { noticesSlice } from '../features/notifications/noticesSlice';
import { draftsSlice } from '../features/reports/drafts/draftsSlice';
import { deviceSlice, selectAwake } from '../state/deviceSlice';
import { languageSlice, selectLanguage } from '../state/languageSlice';
import { liveSlice } from '../state/liveSlice';
import { dropIfDamaged, savedReadsSlice } from '../state/savedReadsSlice';
import { signInSlice } from '../state/signInSlice';

// Each slice has a key of its own, so that losing one touches no other. Without `timeout: 0`, a
// slow read would be taken for an empty one and overwritten.
const persisted = ({ name, reducer }, options) =>
  persistReducer({ key: name, version: 1, storage: AsyncStorage, timeout: 0, ...options }, reducer);

function keepReadsCurrent() {
  const { middleware, startListening } = createListenerMiddleware();
  startListening({
    predicate: (_, state, before) => state.signIn.token !== before.signIn.token,
    effect: (_, { dispatch }) => dispatch(api.util.resetApiState()),
  });
  startListening({
    predicate: (_, state, before) =>
      (selectAwake(state) && !selectAwake(before)) ||
      selectLanguage(state) !== selectLanguage(before),
    effect: (_, { dispatch }) => dispatch(readAllAgain()),
  });
  return middleware;
}

export function createStore() {
  const store = configureStore({
    reducer: {
      api: api.reducer,
      device: deviceSlice.reducer,
      drafts: draftsSlice.reducer,
      live: liveSlice.reducer,
      signIn: persisted(signInSlice),
      language: persisted(languageSlice, { whitelist: ['chosen'] }),
      notices: persisted(noticesSlice),
      savedReads: persisted(savedReadsSlice, { throttle: 100, migrate: dropIfDamaged }),
    },
    middleware: defaults =>
      defaults({ serializableCheck: false, immutableCheck: false })
        .prepend(keepReadsCurrent())
        .prepend(endPastSignIns())
        .concat(api.middleware),
  });
  return { store, persistor: persistStore(store) };
}
