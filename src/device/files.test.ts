import { isStorageFullError } from "../services/files";
import { files } from "./files";

/** The byte size of each file and directory, by URI. */
const mockSizes = new Map<string, number>();
const mockDisk = { freeByteSize: Infinity };

jest.mock("../../modules/documents", () => ({}));

jest.mock("expo-file-system", () => {
  class Entry {
    uri: string;
    parentDirectory = { create() {} };
    constructor(uri: string) {
      this.uri = uri;
    }
    get exists() {
      return mockSizes.has(this.uri);
    }
    get size() {
      return mockSizes.get(this.uri) ?? 0;
    }
    delete() {
      if (!mockSizes.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
    write(content: Uint8Array) {
      mockSizes.set(this.uri, Math.min(content.length, mockDisk.freeByteSize));
    }
    async move(destination: Entry) {
      mockSizes.set(destination.exists ? `${destination.uri}child/` : destination.uri, this.size);
      this.delete();
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: {}, document: {} } };
});

// As in a release build: a bundled image counts as downloaded, and its URI is a resource name.
jest.mock("expo-asset", () => ({
  Asset: class {
    static fromModule() {
      const asset = { uri: "assets_dawn", localUri: "assets_dawn" };
      return { ...asset, downloadAsync: async () => asset };
    }
    async downloadAsync() {
      mockSizes.set("file:///cache/dawn.webp", 70);
      return { localUri: "file:///cache/dawn.webp" };
    }
  },
}));

beforeEach(() => {
  mockSizes.clear();
  mockDisk.freeByteSize = Infinity;
});

test("moving a directory replaces the destination", async () => {
  mockSizes.set("file:///new/", 2).set("file:///old/", 1);

  await files.move("file:///new/", "file:///old/");

  expect([...mockSizes]).toEqual([["file:///old/", 2]]);
});

test("moving a missing source keeps the destination", async () => {
  mockSizes.set("file:///old/", 1);

  await expect(files.move("file:///new/", "file:///old/")).rejects.toThrow("does not exist");
  expect(mockSizes.has("file:///old/")).toBe(true);
});

test("removing a missing file is no error", async () => {
  await expect(files.remove("file:///missing.jpg")).resolves.toBeUndefined();
});

test("a short write is reported as a full disk", async () => {
  mockDisk.freeByteSize = 4;

  const cause = await files.write("file:///a.jpg", new Uint8Array(10)).catch((error) => error);

  expect(isStorageFullError(cause)).toBe(true);
});

test("a bundled image is extracted to a real file", async () => {
  await files.copyAsset(1, "file:///starter/dawn.webp");

  expect([...mockSizes]).toEqual([["file:///starter/dawn.webp", 70]]);
});
