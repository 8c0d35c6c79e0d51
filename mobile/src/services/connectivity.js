import NetInfo from '@react-native-community/netinfo';

// The library's own reachability check calls a third party. Our requests' timeouts do that job.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(online)` now and on every change. Gives the function that stops it. */
export const watchConnection = listener =>
  NetInfo.addEventListener(state => listener(state.isConnected !== false));

/** Tells the listeners how things stand, since changes in the background are not reported. */
export const refreshConnection = () => NetInfo.refresh();
