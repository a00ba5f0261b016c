import { spawn } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

import { servePack } from "../servePack";
import { PROJECT_DIRECTORY } from "./runExpo";

function getAdbPath(): string {
  const sdkDirectory = process.env.ANDROID_HOME;
  return sdkDirectory ? path.join(sdkDirectory, "platform-tools/adb") : "adb";
}

/** Loads .env and runs `command`. If no pack URL is set, the phone gets pack/ over adb meanwhile. */
export async function runWithPack(command: () => Promise<void>): Promise<void> {
  const envPath = path.join(PROJECT_DIRECTORY, ".env");
  if (existsSync(envPath)) process.loadEnvFile(envPath);
  if (!process.env.EXPO_PUBLIC_WEATHER_CONTACT) {
    console.warn("EXPO_PUBLIC_WEATHER_CONTACT is not set in .env, so real weather is off.");
  }
  if (process.env.EXPO_PUBLIC_PACK_URL) return command();

  const server = await servePack();
  process.env.EXPO_PUBLIC_PACK_URL = server.url;
  const port = `tcp:${server.port}`;
  // Waits in the background, since Expo may still have to start an emulator.
  const adb = spawn(getAdbPath(), ["wait-for-device", "reverse", port, port], {
    stdio: ["ignore", "ignore", "inherit"],
  });
  adb.on("error", ({ message }) => {
    console.warn(`The phone cannot download the pack (${message}). Set ANDROID_HOME.`);
  });
  try {
    await command();
  } finally {
    adb.kill();
    server.close();
  }
}
