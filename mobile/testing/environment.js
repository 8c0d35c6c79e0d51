const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { askStandIn } = require('./standInChannel');

/**
 * On a phone, an app's timers end with its process. Here they end with the test file, since libraries
 * leave some after the app is unmounted: redux-persist's next write, and RTK Query's wait to drop an
 * unused read.
 */
module.exports = class extends PhoneEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.askStandIn = askStandIn;
    for (const name of ['setTimeout', 'setInterval'])
      this.global[name] = (...args) => this.track(global[name](...args));
  }

  /** A late reply can start a timer even after the file has ended. */
  track(timer) {
    if (this.timers) this.timers.push(timer);
    else clearTimeout(timer);
    return timer;
  }

  async teardown() {
    this.timers.forEach(clearTimeout);
    this.timers = null;
    await super.teardown();
  }
};
