import { createSlice } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { watchConnection } from '../services/connectivity';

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

/** Keeps the slice true to the device. Gives the function that stops it. */
export function followDevice(dispatch) {
  const stopWatching = watchConnection(online => dispatch(deviceChanged({ online })));
  const appState = AppState.addEventListener('change', state =>
    dispatch(deviceChanged({ inFront: state === 'active' })),
  );
  return () => {
    stopWatching();
    appState.remove();
  };
}
