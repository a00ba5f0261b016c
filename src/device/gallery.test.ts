import { setImmediate as flushPromises } from "node:timers/promises";

import { addListener } from "expo-media-library";

import { nativeDocuments } from "../../modules/documents";
import { gallery } from "./gallery";
import { permissions } from "./permissions";
import { phone } from "./phone";

jest.mock("expo-media-library", () => ({ addListener: jest.fn() }));
jest.mock("../../modules/documents", () => ({ nativeDocuments: { findMediaBySize: jest.fn() } }));
jest.mock("./permissions", () => ({ permissions: { getStatus: jest.fn() } }));
jest.mock("./phone", () => ({ phone: { onForeground: jest.fn() } }));

const ITEM = { id: "1000000042", uri: "content://media/42", name: "Beach.jpg" };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(permissions).getStatus.mockResolvedValue("granted");
  jest.mocked(phone).onForeground.mockReturnValue(() => {});
  jest.mocked(nativeDocuments).findMediaBySize.mockResolvedValue([ITEM]);
});

test.each([
  { assetId: null, name: "Beach.jpg", expected: ITEM.uri },
  { assetId: "1000000042", name: "Renamed.jpg", expected: ITEM.uri },
  { assetId: null, name: "1000000042.jpg", expected: ITEM.uri },
  { assetId: null, name: "Other.jpg", expected: null },
])("$name with asset ID $assetId is found at $expected", async ({ expected, ...reference }) => {
  expect(await gallery.findOriginal({ ...reference, byteSize: 100 })).toBe(expected);
});

test("nothing is found without the permission", async () => {
  jest.mocked(permissions).getStatus.mockResolvedValue("denied");

  expect(await gallery.findOriginal({ assetId: null, name: ITEM.name, byteSize: 100 })).toBeNull();
});

test("observing starts when the permission is granted", async () => {
  jest.mocked(permissions).getStatus.mockResolvedValueOnce("denied");
  gallery.onChange(jest.fn());
  await flushPromises();
  expect(addListener).not.toHaveBeenCalled();

  jest.mocked(phone).onForeground.mock.calls[0]?.[0]();
  await flushPromises();

  expect(addListener).toHaveBeenCalledTimes(1);
});

test("an immediate unsubscribe leaves no observer", async () => {
  const unsubscribe = gallery.onChange(jest.fn());
  unsubscribe();
  await flushPromises();

  expect(addListener).not.toHaveBeenCalled();
});
