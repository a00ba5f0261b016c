import { readdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import type { PackBlob, PackManifest } from "../../../src/domain/pack";
import { THUMBNAIL_SIZE } from "./layout";
import { describeBlob, sumByteSizes } from "./manifest";

export interface PackLimits {
  minImageCount: number;
  maxByteSize: number;
  imageSize: { width: number; height: number };
}

async function findBlobProblems(
  directory: string,
  expected: PackBlob,
  size: PackLimits["imageSize"],
): Promise<string[]> {
  const filePath = path.join(directory, expected.name);
  const actual = await describeBlob(directory, expected.name);
  if (actual.byteSize !== expected.byteSize) {
    return [`${filePath}: ${actual.byteSize} bytes, expected ${expected.byteSize}`];
  }
  if (actual.md5 !== expected.md5)
    return [`${filePath}: MD5 ${actual.md5}, expected ${expected.md5}`];
  const { width, height } = await sharp(filePath).metadata();
  if (width !== size.width || height !== size.height) {
    return [`${filePath}: ${width}x${height}, expected ${size.width}x${size.height}`];
  }
  return [];
}

function findDuplicates(label: string, values: readonly string[]): string[] {
  return values
    .filter((value, index) => values.indexOf(value) !== index)
    .map((value) => `Duplicate ${label}: ${value}`);
}

/** Compares the files under `packDirectory` with `manifest` and `limits`; one message per problem. */
export async function findPackProblems(
  packDirectory: string,
  manifest: PackManifest,
  limits: PackLimits,
): Promise<string[]> {
  const problems: string[] = [];
  for (const { categoryId, files } of manifest.categories) {
    const directory = path.join(packDirectory, categoryId);
    const unlistedNames = new Set(await readdir(directory));
    for (const file of files) {
      if (file.width !== limits.imageSize.width || file.height !== limits.imageSize.height) {
        problems.push(`${file.name}: listed as ${file.width}x${file.height}`);
      }
      for (const [blob, size] of [
        [file, limits.imageSize],
        [file.thumbnail, THUMBNAIL_SIZE],
      ] as const) {
        if (unlistedNames.delete(blob.name))
          problems.push(...(await findBlobProblems(directory, blob, size)));
        else problems.push(`${path.join(directory, blob.name)}: missing`);
      }
    }
    for (const name of unlistedNames)
      problems.push(`${path.join(directory, name)}: not in the manifest`);
  }

  const files = manifest.categories.flatMap((category) => category.files);
  const byteSize = sumByteSizes(files);
  if (files.length < limits.minImageCount)
    problems.push(`${files.length} images, expected at least ${limits.minImageCount}`);
  if (byteSize > limits.maxByteSize)
    problems.push(`${byteSize} bytes in total, expected at most ${limits.maxByteSize}`);
  return [
    ...problems,
    ...findDuplicates(
      "MD5",
      files.map((file) => file.md5),
    ),
    ...findDuplicates(
      "title",
      files.map((file) => file.title),
    ),
  ];
}
