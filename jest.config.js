const androidPreset = require("jest-expo/android/jest-preset");

const dynamicImportPlugin = require.resolve("./test/setup/dynamicImportPlugin.js");
const SCRIPT_PATTERN = "\\.[jt]sx?$";
const [, androidBabelOptions] = androidPreset.transform[SCRIPT_PATTERN];

const shared = {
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
  testTimeout: 30_000,
  projects: [
    {
      ...shared,
      displayName: "logic",
      testMatch: ["**/*.test.ts"],
      testEnvironment: "<rootDir>/test/setup/environment.js",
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
      testEnvironment: "<rootDir>/test/setup/environment.js",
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
        ...androidPreset.setupFiles,
        "react-native-gesture-handler/jestSetup.js",
        "@shopify/react-native-skia/jestSetup.js",
        "<rootDir>/test/setup/nativeMocks.js",
      ],
    },
  ],
};
