import { Directory } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";

import { pickers } from "./pickers";

jest.mock("expo-document-picker", () => ({}));
jest.mock("expo-file-system", () => ({ Directory: { pickDirectoryAsync: jest.fn() } }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({}));
jest.mock("../../modules/documents", () => ({}));

test("a cancelled gallery picker returns nothing", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickPhotos()).toEqual([]);
  expect(await pickers.pickVideo()).toBeNull();
});

test("a video without a name is named after its copy", async () => {
  const asset = { uri: "file:///cache/clip.mp4", width: 1080, height: 1920 };
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...asset, duration: 8000, fileSize: 500 }] });

  expect(await pickers.pickVideo()).toEqual({
    ...asset,
    assetId: null,
    name: "clip.mp4",
    byteSize: 500,
    durationMs: 8000,
  });
});

test("a cancelled directory picker returns null", async () => {
  const cancellation = Object.assign(new Error("Cancelled"), { code: "ERR_PICKER_CANCELLED" });
  jest.mocked(Directory).pickDirectoryAsync.mockRejectedValue(cancellation);

  expect(await pickers.pickDirectory()).toBeNull();
});

test("any other failure of the directory picker is passed on", async () => {
  jest.mocked(Directory).pickDirectoryAsync.mockRejectedValue(new Error("No Activity found"));

  await expect(pickers.pickDirectory()).rejects.toThrow("No Activity found");
});
