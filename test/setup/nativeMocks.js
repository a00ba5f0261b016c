// Replaces the packages whose native views do not exist in Jest, at the package boundary.

// Babel inlines this value, but only into the files that Jest transforms.
process.env.EXPO_OS = "android";

jest.mock("@expo/ui", () => {
  const { View } = require("react-native");
  return { Host: View, Switch: View };
});

// expo-router imports these views for a toolbar that the app does not show.
jest.mock("@expo/ui/jetpack-compose", () => ({}));

jest.mock("@expo/ui/community/bottom-sheet", () => require("./bottomSheetMock"));

jest.mock("@react-native-community/slider", () => require("./sliderMock"));

// expo-router's testing library installs this mock, which lacks these functions.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  clamp: (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum),
  useReducedMotion: () => false,
}));

jest.mock("expo-video", () => require("./videoMock"));

jest.mock("expo-symbols", () => ({ SymbolView: require("react-native").View }));

jest.mock("expo-image", () => ({ Image: require("react-native").View }));

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  performAndroidHapticsAsync: async () => {},
}));

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The measurement half of FlashList's jestSetup.js. Its other half mocks FlashList with an export
// that version 2.0.2 lacks.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 130, height: 100 }),
  };
});
