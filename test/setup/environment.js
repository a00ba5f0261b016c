const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
const { TestEnvironment } = require("jest-environment-node");

/** Shared by the test files of one worker, which then compiles the WebAssembly once. */
let canvasKitPromise;

/** Node with the `CanvasKit` global that Skia draws on, and a time zone that tests can set. */
module.exports = class WallvaneEnvironment extends TestEnvironment {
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
  }

  handleTestEvent(event) {
    if (event.name === "test_start") this.timeZoneBeforeTest = process.env.TZ;
    if (event.name === "test_done") process.env.TZ = this.timeZoneBeforeTest;
  }
};
