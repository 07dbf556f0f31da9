const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const { loadSkia } = require('./support/node/loadSkia');

/** The React Native test environment plus CanvasKit, on which Skia's jestSetup.js builds the real Skia API. */
module.exports = class ScreenEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.CanvasKit = (await loadSkia()).canvasKit;
    for (const name of ['setTimeout', 'setInterval']) {
      this.global[name] = (...args) => {
        const timer = globalThis[name](...args);
        this.timers.push(timer);
        return timer;
      };
    }
  }

  /** Screens run on real timers. A pending one, such as a query's garbage collection, would keep Jest from exiting. */
  async teardown() {
    for (const timer of this.timers.splice(0)) clearTimeout(timer);
    await super.teardown();
  }
};
