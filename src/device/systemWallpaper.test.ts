import { nativeSystemWallpaper } from "../../modules/system-wallpaper";
import { systemWallpaper } from "./systemWallpaper";

const mockStoredValues = new Map<string, string>();

jest.mock("expo-device", () => ({ modelName: "Fold" }));
jest.mock("@react-native-async-storage/async-storage", () => ({
  getItem: async (key: string) => mockStoredValues.get(key) ?? null,
  setItem: async (key: string, value: string) => mockStoredValues.set(key, value),
}));
jest.mock("../../modules/system-wallpaper", () => ({
  nativeSystemWallpaper: { getDisplayModes: jest.fn(), setImage: jest.fn() },
}));

const native = jest.mocked(nativeSystemWallpaper);
const SMALL_SIZE = { width: 1080, height: 2400 };
const LARGE_SIZE = { width: 1440, height: 3200 };

beforeEach(() => {
  mockStoredValues.clear();
  jest.resetAllMocks();
});

test("the screen size is the largest display mode", async () => {
  native.getDisplayModes.mockResolvedValue([SMALL_SIZE, LARGE_SIZE, SMALL_SIZE]);

  expect(await systemWallpaper.getScreenSize()).toEqual(LARGE_SIZE);
});

test("the screen size stays the same while the phone is folded", async () => {
  native.getDisplayModes.mockResolvedValueOnce([LARGE_SIZE]).mockResolvedValue([SMALL_SIZE]);
  await systemWallpaper.getScreenSize();

  expect(await systemWallpaper.getScreenSize()).toEqual(LARGE_SIZE);
});

test.each([
  ["home", 1],
  ["lock", 2],
  ["both", 3],
] as const)("target %s is one write with flags %i", async (target, flags) => {
  await systemWallpaper.setImage("file:///render.jpg", target);

  expect(native.setImage.mock.calls).toEqual([["file:///render.jpg", flags]]);
});
