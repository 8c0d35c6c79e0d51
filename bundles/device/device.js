// A phone with the app installed. What it stores outlasts the app's process.
import { APP } from '../metro.js';
import { Engine } from './engine.js';
import { connectionOf, nativeModules } from './modules.js';
import { Surface } from './surface.js';

/** Each with its safe areas: a status bar with Android's three buttons, and a notch with a home bar. */
export const SCREENS = {
  small: { width: 320, height: 568, insets: { top: 24, right: 0, bottom: 48, left: 0 } },
  usual: { width: 390, height: 844, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
};

export class Device {
  disk = new Map();
  files = new Map();
  notified = [];
  errors = [];
  online = true;
  /** How many requests await their reply. */
  calling = 0;

  /** `url` is the server's. The clock runs on from `time`, if there is one. */
  constructor({ platform, url, time, language = 'en', screen = SCREENS.usual }) {
    Object.assign(this, { platform, url, language, ...screen });
    this.clockAhead = time ? Date.parse(time) - Date.now() : 0;
  }

  /** Starts the app cold, after killing it if it runs. */
  launch(link = null) {
    this.kill();
    const engine = new Engine({
      time: new Date(Date.now() + this.clockAhead).toISOString(),
      onError: error => this.errors.push(error),
    });
    const surface = new Surface(engine, this);
    Object.assign(this, { engine, surface });
    engine.global.nativeModuleProxy = nativeModules(this, engine, surface, link);
    engine.load(this.platform);
    engine.enter(() =>
      engine.global.RN$AppRegistry.runApplication(APP.name, {
        rootTag: 1,
        initialProps: {},
        fabric: true,
      }),
    );
  }

  kill() {
    this.engine?.kill();
  }

  openLink(url) {
    this.engine.emit('url', { url });
  }

  setOnline(online) {
    this.online = online;
    this.engine.emit('netInfo.networkStatusDidChange', connectionOf(this));
  }

  /** No timer fires while the phone is locked. */
  lock() {
    this.engine.pauseTimers();
    this.engine.emit('appStateDidChange', { app_state: 'background' });
  }

  unlock() {
    this.engine.emit('appStateDidChange', { app_state: 'active' });
    this.engine.resumeTimers();
  }
}
