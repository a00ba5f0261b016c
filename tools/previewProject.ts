import { type ChildProcess, spawn, type SpawnOptions } from "node:child_process";
import { copyFileSync, mkdirSync } from "node:fs";
import path from "node:path";

export const PREVIEW_DIRECTORY = path.resolve(__dirname, "../dev");

/** The files that dev/public/ refers to below /vendor/. */
const VENDOR_FILES = [
  "canvaskit-wasm/bin/full/canvaskit.wasm",
  "sql.js/dist/sql-wasm-browser.wasm",
  "@fontsource/roboto/files/roboto-latin-400-normal.woff2",
  "@fontsource/roboto/files/roboto-latin-500-normal.woff2",
  "@fontsource/roboto/files/roboto-latin-700-normal.woff2",
  "@expo-google-fonts/material-symbols/400Regular/MaterialSymbols_400Regular.ttf",
  "../assets/brand/icon.png",
];

/** Without these, Expo's command line contacts its servers. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

function copyVendorFiles(): void {
  const vendorDirectory = path.join(PREVIEW_DIRECTORY, "public/vendor");
  mkdirSync(vendorDirectory, { recursive: true });
  for (const file of VENDOR_FILES) {
    copyFileSync(require.resolve(file), path.join(vendorDirectory, path.basename(file)));
  }
}

/** Runs Expo's command line in the preview project. `env` adds to this process's environment. */
export function spawnPreviewCli(
  args: string[],
  { stdio, env }: { stdio: SpawnOptions["stdio"]; env?: Record<string, string> },
): ChildProcess {
  copyVendorFiles();
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
    stdio,
  });
}
