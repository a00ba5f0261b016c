import { readFile } from "node:fs/promises";
import { isDeepStrictEqual } from "node:util";
import { packManifestSchema } from "../../src/domain/pack";
import { findPackProblems } from "./output/findPackProblems";
import { CATALOG_PATH, IMAGE_SIZE, MANIFEST_PATH, PACK_DIRECTORY } from "./output/layout";
import { createCatalog, sumByteSizes } from "./output/manifest";

const LIMITS = { minImageCount: 520, maxByteSize: 80_000_000, imageSize: IMAGE_SIZE };

const manifest = packManifestSchema.parse(JSON.parse(await readFile(MANIFEST_PATH, "utf8")));
const problems = await findPackProblems(PACK_DIRECTORY, manifest, LIMITS);
const catalog: unknown = JSON.parse(await readFile(CATALOG_PATH, "utf8"));
if (!isDeepStrictEqual(catalog, createCatalog(manifest))) {
  problems.push(`${CATALOG_PATH} does not match ${MANIFEST_PATH}`);
}

if (problems.length > 0) {
  console.error(problems.join("\n"));
  process.exitCode = 1;
} else {
  const files = manifest.categories.flatMap((category) => category.files);
  const megabytes = (sumByteSizes(files) / 1e6).toFixed(1);
  console.log(`The pack matches its manifest: ${files.length} images, ${megabytes} MB.`);
}
