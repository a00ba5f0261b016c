const path = require("node:path");

/** Reanimated is mocked, so no function needs compiling to a worklet. */
const PRESET_OPTIONS = { worklets: false, reanimated: false };
const TEST_FILES = [/\.test\.tsx$/, path.resolve(__dirname, "..")];

module.exports = {
  plugins: [require.resolve("./dynamicImportPlugin")],
  // A module loads when it is first used, so a test file pays only for the screens that it opens.
  presets: [["babel-preset-expo", { ...PRESET_OPTIONS, lazyImports: () => true }]],
  // The testing libraries register their mocks and hooks on import, which must precede the tests.
  overrides: [{ test: TEST_FILES, presets: [["babel-preset-expo", PRESET_OPTIONS]] }],
};
