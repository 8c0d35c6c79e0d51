// Stands in for the device's own modules. Tests reach it as `device`, from phone.js.

global.fakeDevice = {
  reset() {
    Object.assign(this, {
      disk: new Map(),
      unreadable: null,
      diskFull: false,
      online: true,
      // NetInfo says "offline", whatever the signal.
      stuckOffline: false,
      mayNotify: true,
      languages: ['en'],
      shown: [],
      saved: [],
    });
  },
};

/** Of Node's globals, those that React Native has too, and Buffer for the tests' own HTTP client. */
const ON_A_PHONE = `AbortController AbortSignal Blob Buffer Event EventTarget File FormData Headers
  Performance Request Response URL URLSearchParams clearImmediate clearInterval clearTimeout console fetch global
  navigator performance process queueMicrotask setImmediate setInterval setTimeout`.split(/\s+/);
const ofNode = Object.getOwnPropertyNames(require('node:vm').runInThisContext('globalThis'));
require('./hermes').keepOnlyHermes(global, [
  ...ON_A_PHONE,
  ...Object.getOwnPropertyNames(global).filter(name => !ofNode.includes(name)),
]);

// React takes a stack trace for each element that it makes, which is slow at Jest's 100 frames.
Error.stackTraceLimit = 10;

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
require('react-native').Dimensions.set({ window: SCREEN, screen: SCREEN });

jest.mock('@react-native-async-storage/async-storage', () => {
  const device = global.fakeDevice;
  return {
    getAllKeys: async () => [...device.disk.keys()],
    removeItem: async key => device.disk.delete(key),
    async getItem(key) {
      if (device.unreadable?.test(key)) throw new Error('The value could not be read');
      return device.disk.get(key) ?? null;
    },
    async setItem(key, value) {
      if (device.diskFull) throw new Error('The disk is full');
      device.disk.set(key, value);
    },
  };
});

const axios = require('axios');
const network = axios.getAdapter('http');
axios.defaults.adapter = request =>
  global.fakeDevice.online === false ? Promise.reject(new Error('No signal')) : network(request);

jest.mock('@react-native-community/netinfo', () => {
  const device = global.fakeDevice;
  return {
    configure() {},
    refresh: async () => device.tellConnection(),
    addEventListener(listener) {
      device.tellConnection = () =>
        listener({ isConnected: device.online && !device.stuckOffline });
      device.tellConnection();
      return () => {};
    },
  };
});

jest.mock('@notifee/react-native', () => {
  const device = global.fakeDevice;
  const settings = async () => ({ authorizationStatus: Number(device.mayNotify) });
  return {
    __esModule: true,
    ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
    ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
    default: {
      requestPermission: settings,
      getNotificationSettings: settings,
      createChannel: async ({ id }) => id,
      displayNotification: async notification => device.shown.push(notification),
      cancelAllNotifications: async () => (device.shown = []),
      onBackgroundEvent: listener => (device.backgroundListener = listener),
      onForegroundEvent(listener) {
        device.tapNotification = notification => listener({ type: 1, detail: { notification } });
        return () => {};
      },
    },
  };
});

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    unlink: async path => global.fakeDevice.disk.delete(path),
    async mv(from, to) {
      const { disk } = global.fakeDevice;
      disk.set(to, disk.get(from)).delete(from);
    },
  },
  ios: {
    presentOptionsMenu: async path =>
      global.fakeDevice.saved.push(global.fakeDevice.disk.get(path)),
  },
  config: ({ path }) => ({
    fetch(method, url, headers) {
      const download = require('axios')
        .request({ method, url, headers, validateStatus: null })
        .then(({ status, data, headers: given }) => {
          global.fakeDevice.disk.set(path, data);
          return {
            info: () => ({ status, headers: given }),
            path: () => path,
            json: () => data,
            flush() {},
          };
        });
      return Object.assign(download, { progress: () => download, cancel() {} });
    },
  }),
}));

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (global.fakeDevice.awake = true),
  deactivateKeepAwake: () => (global.fakeDevice.awake = false),
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => global.fakeDevice.languages.map(languageCode => ({ languageCode })),
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
