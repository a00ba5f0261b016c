import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";
import type { PackFile } from "../../../src/domain/pack";
import { findPackProblems, type PackLimits } from "./findPackProblems";
import { THUMBNAIL_SIZE } from "./layout";
import { describeBlob } from "./manifest";

const imageSize = { width: 9, height: 20 };
let packDirectory: string;
let directory: string;
let file: PackFile;

async function writeImage(
  name: string,
  size: PackLimits["imageSize"],
): ReturnType<typeof describeBlob> {
  await sharp({ create: { ...size, channels: 3, background: "#5443b8" } }).toFile(
    path.join(directory, name),
  );
  return describeBlob(directory, name);
}

function findProblems(files: PackFile[], limits: Partial<PackLimits> = {}): Promise<string[]> {
  return findPackProblems(
    packDirectory,
    { version: 1, categories: [{ categoryId: "dusk", files }] },
    { minImageCount: 1, maxByteSize: 10_000, imageSize, ...limits },
  );
}

beforeEach(async () => {
  packDirectory = await mkdtemp(path.join(tmpdir(), "wallvane-pack-"));
  directory = path.join(packDirectory, "dusk");
  await mkdir(directory);
  const thumbnail = await writeImage("lake.thumb.webp", THUMBNAIL_SIZE);
  file = { ...(await writeImage("lake.webp", imageSize)), ...imageSize, title: "Lake", thumbnail };
});

afterEach(() => rm(packDirectory, { recursive: true }));

test("accepts a pack that matches its manifest", async () => {
  expect(await findProblems([file])).toEqual([]);
});

test("reports a missing thumbnail", async () => {
  await rm(path.join(directory, "lake.thumb.webp"));
  expect(await findProblems([file])).toEqual([expect.stringContaining("lake.thumb.webp: missing")]);
});

test("reports changed content of the same size", async () => {
  await writeFile(path.join(directory, "lake.webp"), Buffer.alloc(file.byteSize));
  expect(await findProblems([file])).toEqual([expect.stringContaining("lake.webp: MD5")]);
});

test("reports an image with the wrong dimensions", async () => {
  const square = { ...file, ...(await writeImage("lake.webp", { width: 9, height: 9 })) };
  expect(await findProblems([square])).toEqual([expect.stringContaining("9x9, expected 9x20")]);
});

test("reports a file that the manifest does not list", async () => {
  await writeImage("extra.webp", imageSize);
  expect(await findProblems([file])).toEqual([
    expect.stringContaining("extra.webp: not in the manifest"),
  ]);
});

test("reports two images with the same content", async () => {
  const thumbnail = await writeImage("copy.thumb.webp", THUMBNAIL_SIZE);
  const copy = { ...file, ...(await writeImage("copy.webp", imageSize)), title: "Copy", thumbnail };
  expect(await findProblems([file, copy])).toEqual([`Duplicate MD5: ${file.md5}`]);
});

test.each([
  [{ minImageCount: 2 }, "expected at least 2"],
  [{ maxByteSize: 10 }, "expected at most 10"],
])("reports a pack outside the limit %j", async (limits, message) => {
  expect(await findProblems([file], limits)).toEqual([expect.stringContaining(message)]);
});
