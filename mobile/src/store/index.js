import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { REHYDRATE, persistStore } from 'redux-persist';
import { api, readAllAgain } from '../api';
import { endPastSignIns } from '../features/account/endPastSignIns';
import { followFamily } from '../features/account/followFamily';
import { noticesSlice } from '../features/notifications/noticesSlice';
import { draftsSlice } from '../features/reports/drafts/draftsSlice';
import { deviceSlice, selectAwake } from '../state/deviceSlice';
import { languageSlice, selectLanguage } from '../state/languageSlice';
import { liveSlice } from '../state/liveSlice';
import { outboxSlice, outboxesEmptied } from '../state/outboxSlice';
import { savedReadsSlice } from '../state/savedReadsSlice';
import {
  peopleChanged,
  selectFrontId,
  selectOpening,
  selectOutcome,
  selectPeople,
  signInSlice,
} from '../state/signInSlice';
import { persisted, upgradeSignIn, upgradingSavedReads } from './stored';

const idsIn = state => selectPeople(state).map(({ user }) => user.id);

function announcePeople() {
  const { middleware, startListening } = createListenerMiddleware();
  startListening({
    predicate: ({ type }, state, before) =>
      type !== REHYDRATE && String(idsIn(state)) !== String(idsIn(before)),
    effect(_, { dispatch, getState, getOriginalState }) {
      const [now, before] = [idsIn(getState()), idsIn(getOriginalState())];
      dispatch(
        peopleChanged({
          came: now.filter(id => !before.includes(id)),
          stayed: now.filter(id => before.includes(id)),
          left: before.filter(id => !now.includes(id)),
        }),
      );
    },
  });
  return middleware;
}

/** An outbox waits for its person after a sign-out. It goes if they are erased, or leave while others stay. */
function emptyOutboxes() {
  const { middleware, startListening } = createListenerMiddleware();
  startListening({
    actionCreator: peopleChanged,
    effect({ payload: { stayed, left } }, { dispatch, getState }) {
      if (stayed.length || selectOutcome(getState())?.kind === 'erased')
        dispatch(outboxesEmptied(left));
    },
  });
  return middleware;
}

function keepReadsCurrent() {
  const { middleware, startListening } = createListenerMiddleware();
  startListening({
    predicate: (_, state, before) =>
      selectFrontId(state) !== selectFrontId(before) ||
      selectOpening(state) !== selectOpening(before),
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
      signIn: persisted(signInSlice, {
        version: 2,
        migrate: upgradeSignIn,
        blacklist: ['opening'],
      }),
      language: persisted(languageSlice, { whitelist: ['chosen'] }),
      notices: persisted(noticesSlice),
      outbox: persisted(outboxSlice),
      savedReads: persisted(savedReadsSlice, {
        version: 2,
        migrate: upgradingSavedReads(),
        throttle: 100,
      }),
    },
    middleware: defaults =>
      defaults({ serializableCheck: false, immutableCheck: false })
        .prepend(keepReadsCurrent())
        .prepend(emptyOutboxes())
        .prepend(announcePeople())
        .prepend(followFamily())
        .prepend(endPastSignIns())
        .concat(api.middleware),
  });
  return { store, persistor: persistStore(store) };
}
