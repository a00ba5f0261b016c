import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const ASSET_DIRECTORY = path.resolve(__dirname, "../../assets");

/** Like Metro, gives each asset a numeric module ID. test/setup/assetTransformer.js agrees. */
export function getAssetModuleId(filePath: string): number {
  return createHash("sha1").update(filePath).digest().readUInt32BE();
}

let pathsByModuleId: Map<number, string> | undefined;

export function readAssetModule(assetModule: number): Uint8Array {
  pathsByModuleId ??= new Map(
    readdirSync(ASSET_DIRECTORY, { recursive: true, encoding: "utf8" })
      .map((relativePath) => path.join(ASSET_DIRECTORY, relativePath))
      .map((filePath) => [getAssetModuleId(filePath), filePath]),
  );
  const filePath = pathsByModuleId.get(assetModule);
  if (!filePath) throw new Error(`No file in ${ASSET_DIRECTORY} has the module ID ${assetModule}`);
  return new Uint8Array(readFileSync(filePath));
}
