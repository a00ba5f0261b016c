import { phone } from "./phone";

jest.mock("expo-constants", () => ({}));
jest.mock("expo-device", () => ({}));
jest.mock("react-native", () => ({}));
jest.mock("../../modules/phone-state", () => ({}));
jest.mock("expo-localization", () => ({
  Weekday: { SUNDAY: 1, MONDAY: 2 },
  getLocales: () => [{ languageTag: "en-US", regionCode: "US", temperatureUnit: "fahrenheit" }],
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1 }],
}));

test("the locale counts weekdays from 0 for Sunday", () => {
  expect(phone.getLocale()).toEqual({
    languageTag: "en-US",
    regionCode: "US",
    is24Hour: false,
    firstWeekday: 0,
    temperatureUnit: "F",
  });
});
