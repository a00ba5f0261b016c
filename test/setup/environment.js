const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
const { TestEnvironment } = require("jest-environment-node");

/** Shared by the test files of one worker, which then compiles the WebAssembly once. */
let canvasKitPromise;

/** Starts each message of `logFailure`. */
const APP_LOG_PREFIX = "[Wallvane]";

/**
 * Node with the `CanvasKit` global that Skia draws on, and a time zone that tests can set. Tests
 * inject faults on purpose, so the app's failure log is printed only for a test that fails.
 */
module.exports = class WallvaneEnvironment extends TestEnvironment {
  /** The arguments of the app's `console.warn` calls since the previous test ended. */
  appLogEntries = [];

  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;

    // Tests get a copy of process.env, and only a write to the real one changes the time zone.
    process.env.TZ = "UTC";
    Object.defineProperty(this.global.process.env, "TZ", {
      enumerable: true,
      get: () => process.env.TZ,
      set: (timeZone) => {
        process.env.TZ = timeZone;
      },
    });

    const testConsole = this.global.console;
    this.printWarning = testConsole.warn.bind(testConsole);
    testConsole.warn = (...args) => {
      if (String(args[0]).startsWith(APP_LOG_PREFIX)) this.appLogEntries.push(args);
      else this.printWarning(...args);
    };
  }

  handleTestEvent(event) {
    if (event.name === "test_start") this.timeZoneBeforeTest = process.env.TZ;
    if (event.name === "test_done") {
      process.env.TZ = this.timeZoneBeforeTest;
      const entries = this.appLogEntries.splice(0);
      if (event.test.errors.length > 0) entries.forEach((args) => this.printWarning(...args));
    }
  }
};
