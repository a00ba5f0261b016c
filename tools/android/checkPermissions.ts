import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

import { PROJECT_DIRECTORY, runExpo } from "./runExpo";

/** docs/release.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.FOREGROUND_SERVICE",
  "android.permission.FOREGROUND_SERVICE_SPECIAL_USE",
  "android.permission.INTERNET",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",
  "android.permission.READ_MEDIA_VIDEO",
  "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.SCHEDULE_EXACT_ALARM",
  "android.permission.SET_WALLPAPER",
  "android.permission.WAKE_LOCK",
  "com.android.vending.BILLING",
];

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

function runAutolinking<Result>(command: string): Result {
  const script = require.resolve("expo/bin/autolinking");
  const args = [script, command, "--platform", "android", "--json"];
  return JSON.parse(
    execFileSync(process.execPath, args, { cwd: PROJECT_DIRECTORY, encoding: "utf8" }),
  );
}

function listManifestPaths(): string[] {
  const { modules } = runAutolinking<ExpoModules>("resolve");
  const { dependencies } = runAutolinking<ReactNativeModules>("react-native-config");
  const sourceDirectories = [
    path.join(PROJECT_DIRECTORY, "android/app"),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ];
  return sourceDirectories
    .map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
    .filter((manifestPath) => existsSync(manifestPath));
}

/** Merges as Gradle does, but without the manifests inside Maven artifacts. */
async function readMergedPermissions(): Promise<Set<string>> {
  const manifests = await Promise.all(
    listManifestPaths().map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const entries = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
  const permissions = new Set(entries.map(({ $ }) => $["android:name"]));
  for (const { $ } of entries) {
    if ($["tools:node"] === "remove") permissions.delete($["android:name"]);
  }
  return permissions;
}

/** Generates android/, and rejects unless the app's permissions are exactly the expected ones. */
export async function checkPermissions(): Promise<void> {
  await runExpo(["prebuild", "--platform", "android", "--no-install", "--clean"]);
  const permissions = await readMergedPermissions();
  const problems = [
    ...[...permissions]
      .filter((name) => !EXPECTED_PERMISSIONS.includes(name))
      .map((name) => `Unexpected permission ${name}: block it in app.config.ts, or expect it here`),
    ...EXPECTED_PERMISSIONS.filter((name) => !permissions.has(name)).map(
      (name) => `No manifest declares the expected permission ${name}`,
    ),
  ];
  if (problems.length > 0) throw new Error(problems.join("\n"));
  console.log(`Permissions: the ${permissions.size} expected ones`);
}
