const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { askStandIn } = require('./standInChannel');

/**
 * On a phone, an app's timeouts end with its process. Here they end with the test file, since
 * libraries leave some that nothing can cancel: redux-persist's wait for storage, and RTK Query's
 * wait to drop an unused read. Intervals are left alone, because the app must stop its own.
 */
module.exports = class extends PhoneEnvironment {
  timeouts = [];

  async setup() {
    await super.setup();
    this.global.askStandIn = askStandIn;
    this.global.setTimeout = (...args) => {
      const timeout = setTimeout(...args);
      if (this.timeouts) this.timeouts.push(timeout);
      else clearTimeout(timeout);
      return timeout;
    };
  }

  async teardown() {
    this.timeouts.forEach(clearTimeout);
    this.timeouts = null;
    await super.teardown();
  }
};
