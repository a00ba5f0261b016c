import { mkdtemp, readFile, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";

import { runExpo } from "./runExpo";

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|tools)\//;

interface ExportMetadata {
  fileMetadata: { android: { bundle: string; assets: { path: string }[] } };
}

async function readJson<Value>(filePath: string): Promise<Value> {
  return JSON.parse(await readFile(filePath, "utf8"));
}

async function formatTotalSize(filePaths: string[]): Promise<string> {
  const contents = await Promise.all(filePaths.map((filePath) => readFile(filePath)));
  const byteSize = contents.reduce((sum, content) => sum + content.length, 0);
  return `${(byteSize / 1e6).toFixed(2)} MB`;
}

/** Exports the production bundle, and rejects if it holds a development source. */
export async function checkBundle(): Promise<void> {
  const outputDirectory = await mkdtemp(path.join(os.tmpdir(), "wallvane-export-"));
  const resolveOutput = (name: string): string => path.join(outputDirectory, name);
  try {
    // The Hermes compiler has no binary for Linux on Arm. A release build compiles the bytecode.
    const flags = ["--platform", "android", "--no-bytecode", "--source-maps"];
    await runExpo(["export", ...flags, "--output-dir", outputDirectory]);

    const metadata = await readJson<ExportMetadata>(resolveOutput("metadata.json"));
    const { bundle, assets } = metadata.fileMetadata.android;
    const { sources } = await readJson<{ sources: string[] }>(resolveOutput(`${bundle}.map`));
    if (!sources.includes("/src/createApp.tsx")) {
      throw new Error("The source map does not list /src/createApp.tsx, so it cannot be checked");
    }
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    if (developmentSources.length > 0) {
      throw new Error(`The Android bundle holds ${developmentSources.join(", ")}`);
    }

    const bundleSize = await formatTotalSize([resolveOutput(bundle)]);
    const assetSize = await formatTotalSize(assets.map((asset) => resolveOutput(asset.path)));
    console.log(`Bundle: ${bundleSize} of JavaScript in ${sources.length} modules`);
    console.log(`Assets: ${assetSize} in ${assets.length} files`);
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
