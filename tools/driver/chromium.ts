import { existsSync } from "node:fs";
import path from "node:path";

import { type Browser, chromium } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

/**
 * The first two cost 0.7 s of CPU in each context. The list replaces Playwright's own, so it also
 * names the features that contact a server.
 */
const DISABLED_FEATURES = [
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "AimEnabled",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
];

function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find(existsSync);
  if (!executablePath) throw new Error(`None of ${EXECUTABLE_NAMES.join(", ")} is on PATH`);
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      `--disable-features=${DISABLED_FEATURES.join()}`,
      // Skia's canvases need WebGL, also without a GPU.
      "--enable-unsafe-swiftshader",
      "--font-render-hinting=none",
      "--disable-lcd-text",
    ],
  });
}
