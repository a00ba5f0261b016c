const androidPreset = require("jest-expo/android/jest-preset");

const dynamicImportPlugin = require.resolve("./test/setup/dynamicImportPlugin.js");
const SCRIPT_PATTERN = "\\.[jt]sx?$";
const [, androidBabelOptions] = androidPreset.transform[SCRIPT_PATTERN];

const SHARED_SETUP_FILES = ["<rootDir>/test/setup/seedRandom.ts"];

const shared = {
  testEnvironment: "<rootDir>/test/setup/environment.js",
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/test/browser/"],
  modulePathIgnorePatterns: ["<rootDir>/(android|pack|screenshots)/", "<rootDir>/(dev/)?dist/"],
};

/** Packages that the `react-native` export condition resolves to untranspiled modules. */
const ES_MODULE_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@shopify",
  "standard-navigation",
  "react-redux",
  "immer",
];

/** Parts of those packages that Node runs as they are. */
const COMMONJS_PATHS = [
  "@react-native/babel-preset/",
  "@shopify/flash-list/dist/",
  "@shopify/react-native-skia/lib/commonjs/",
  "expo/virtual/streams",
  "expo-router/build/",
  "react-native/Libraries/Renderer/implementations/",
  "react-native-gesture-handler/lib/commonjs/(?!specs/)",
  "react-native-screens/lib/commonjs/",
];

module.exports = {
  // With a cold cache, a test also transpiles the modules that it is the first to load.
  testTimeout: 180_000,
  // Each further worker repeats the JIT warm-up of Babel and React.
  maxWorkers: 2,
  // A worker keeps about 30 MB of each rendered test file.
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      ...shared,
      displayName: "logic",
      testMatch: ["**/*.test.ts"],
      setupFiles: SHARED_SETUP_FILES,
      transform: {
        "\\.tsx?$": [
          "babel-jest",
          {
            configFile: false,
            presets: ["@babel/preset-typescript"],
            plugins: [dynamicImportPlugin, "@babel/plugin-transform-modules-commonjs"],
          },
        ],
        "\\.(webp|png|jpg|mp4)$": "<rootDir>/test/setup/assetTransformer.js",
      },
    },
    {
      ...shared,
      displayName: "screens",
      haste: androidPreset.haste,
      moduleFileExtensions: androidPreset.moduleFileExtensions,
      moduleNameMapper: androidPreset.moduleNameMapper,
      testMatch: ["**/*.test.tsx"],
      testEnvironmentOptions: { customExportConditions: ["require", "react-native"] },
      resolver: "react-native-worklets/jest/resolver.js",
      transform: {
        "\\.(webp|mp4)$": "<rootDir>/test/setup/assetTransformer.js",
        ...androidPreset.transform,
        [SCRIPT_PATTERN]: [
          "babel-jest",
          {
            // Without the engine, the preset compiles classes and async functions down to ES5.
            caller: { ...androidBabelOptions.caller, engine: "hermes" },
            configFile: require.resolve("./test/setup/screens.babel.config.js"),
          },
        ],
      },
      transformIgnorePatterns: [
        `/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`,
        `/node_modules/(${COMMONJS_PATHS.join("|")})`,
      ],
      setupFiles: [
        ...SHARED_SETUP_FILES,
        ...androidPreset.setupFiles,
        "react-native-gesture-handler/jestSetup.js",
        "@shopify/react-native-skia/jestSetup.js",
        "<rootDir>/test/setup/nativeMocks.js",
      ],
    },
  ],
};
