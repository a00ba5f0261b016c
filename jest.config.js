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
          { ...androidBabelOptions, plugins: [dynamicImportPlugin] },
        ],
      },
      transformIgnorePatterns: [
        `/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`,
        "/node_modules/@react-native/babel-preset/",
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
