import { createSlice } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { refreshConnection, watchConnection } from '../services/connectivity';
import { serverAnswers } from '../services/server';

const RECHECK_MS = 5000;

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { online: true, inFront: true },
  reducers: {
    deviceChanged(state, { payload }) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectOnline: state => state.online,
    selectInFront: state => state.inFront,
    selectAwake: state => state.online && state.inFront,
  },
});

const { deviceChanged } = deviceSlice.actions;
export const { selectOnline, selectInFront, selectAwake } = deviceSlice.selectors;

/** A device can go on saying "offline" after the signal is back. Gives whether the server answers. */
export async function findConnection(dispatch) {
  const online = await serverAnswers();
  if (online) dispatch(deviceChanged({ online }));
  return online;
}

function recheckIfOffline(dispatch, getState) {
  if (selectInFront(getState()) && !selectOnline(getState())) findConnection(dispatch);
}

/** Keeps the slice true to the device. Gives the function that stops it. */
export function followDevice(dispatch) {
  const stopWatching = watchConnection(online => dispatch(deviceChanged({ online })));
  const appState = AppState.addEventListener('change', state => {
    dispatch(deviceChanged({ inFront: state === 'active' }));
    if (state === 'active') refreshConnection().then(() => dispatch(recheckIfOffline));
  });
  const timer = setInterval(() => dispatch(recheckIfOffline), RECHECK_MS);
  return () => {
    stopWatching();
    appState.remove();
    clearInterval(timer);
  };
}
