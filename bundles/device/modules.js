// The native modules, as far as the app asks anything of them.
import { networking, request } from './network.js';

/** Those that the app only tells things. */
const SILENT =
  `NativeReactNativeFeatureFlagsCxx ImageLoader KeyboardObserver NativeAnimatedModule NativeAnimatedTurboModule
  DeviceEventManager ReactNativeKCKeepAwake RNSModule RNCWebViewModule RNCTimePicker RNCMaterialDatePicker RNCMaterialTimePicker SoundManager
  RNSVGRenderableModule RNSVGSvgViewModule`.split(/\s+/);

/** A module whose other methods do nothing. */
const answering = (methods = {}, constants = {}) =>
  new Proxy(
    { getConstants: () => constants, ...constants, ...methods },
    { get: (known, name) => (name in known || name === 'then' ? known[name] : () => {}) },
  );

/** Worklets belong to the UI thread, which is not here: they are handed over, and never run. */
function uiThread(engine) {
  const handOver = () => ({});
  engine.global.__workletsModuleProxy = new Proxy(
    // No shared value is ever changed there.
    { synchronizableGetDirty: () => false },
    { get: (known, name) => known[name] ?? handOver },
  );
  engine.global.__reanimatedModuleProxy = answering();
  return answering({ installTurboModule: () => true });
}

function storage({ disk }) {
  return {
    legacy_getAllKeys: async () => [...disk.keys()],
    legacy_multiGet: async keys => keys.map(key => [key, disk.get(key) ?? null]),
    legacy_multiSet: async pairs => pairs.forEach(([key, value]) => disk.set(key, value)),
    legacy_multiRemove: async keys => keys.forEach(key => disk.delete(key)),
  };
}

function files(device, engine) {
  async function fetchBlob({ path, timeout }, taskId, method, url, headers, _body, done) {
    const reply = await request(device, url, { method, headers, timeout }).catch(error => {
      engine.enter(() => done(error.message));
    });
    if (!reply) return;
    device.files.set(path, reply.text);
    const state = { taskId, state: '2', status: reply.status, headers: reply.headers };
    engine.emit('ReactNativeBlobUtilState', state);
    engine.enter(() => done(null, 'path', path, state));
  }
  return answering(
    {
      fetchBlob,
      readFile: async path => device.files.get(path),
      mv: (from, to, done) => done(null, device.files.set(to, device.files.get(from)).delete(from)),
      unlink: (path, done) => done(null, device.files.delete(path)),
    },
    { CacheDir: '/cache', DocumentDir: '/documents' },
  );
}

function notifications({ notified }) {
  const settings = async () => ({ authorizationStatus: 1, android: {}, ios: {} });
  return answering({
    requestPermission: settings,
    getNotificationSettings: settings,
    createChannel: async () => {},
    cancelAllNotifications: async () => {},
    displayNotification: async notification => notified.push(notification),
  });
}

export const connectionOf = ({ online }) => ({
  type: online ? 'cellular' : 'none',
  isConnected: online,
  isInternetReachable: online,
  details: {},
});

/** Every module by its name. One that is not here is missing, as a library that was never linked is. */
export function nativeModules(device, engine, surface, link) {
  const { platform, width, height, insets } = device;
  const window = { width, height, scale: 3, fontScale: 1 };
  const links = answering({ getInitialURL: async () => link, openURL: async () => {} });
  const worklets = uiThread(engine);
  const isOff = tell => tell(false);
  const accessibility = answering({
    getCurrentVoiceOverState: isOff,
    isTouchExplorationEnabled: isOff,
  });
  return {
    ...Object.fromEntries(SILENT.map(name => [name, answering()])),
    [platform === 'ios' ? 'LinkingManager' : 'IntentAndroid']: links,
    [platform === 'ios' ? 'AccessibilityManager' : 'AccessibilityInfo']: accessibility,
    AppState: answering({}, { initialAppState: 'active' }),
    DeviceInfo: answering({}, { Dimensions: { window, screen: window } }),
    ExceptionsManager: answering({
      reportException: ({ message }) => engine.onError(new Error(message)),
    }),
    I18nManager: answering({}, { isRTL: false }),
    NativeDOMCxx: answering(surface.measurer),
    NativeMicrotasksCxx: { queueMicrotask: task => queueMicrotask(() => engine.enter(task)) },
    Networking: answering(networking(device, engine)),
    NotifeeApiModule: notifications(device),
    PlatformConstants: answering(
      {},
      { Version: 36, osVersion: '26.0', interfaceIdiom: 'phone', reactNativeVersion: {} },
    ),
    ReactNativeBlobUtil: files(device, engine),
    ReanimatedModule: worklets,
    RNAsyncStorage: storage(device),
    RNCDatePicker: { open: async ({ value }) => ({ action: 'dateSetAction', timestamp: value }) },
    RNCNetInfo: answering({ getCurrentState: async () => connectionOf(device) }),
    RNCSafeAreaContext: answering(
      {},
      { initialWindowMetrics: { insets, frame: { x: 0, y: 0, width, height } } },
    ),
    RNGestureHandlerModule: answering({ installUIRuntimeBindings: () => true }),
    RNLocalize: { getLocales: () => [{ languageCode: device.language }] },
    SourceCode: answering({}, { scriptURL: 'file:///main.jsbundle' }),
    StatusBarManager: answering({}, { HEIGHT: insets.top }),
    WorkletsModule: worklets,
  };
}
