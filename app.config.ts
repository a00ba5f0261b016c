import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

/** The template or a library declares these, and the app uses none of them. */
const BLOCKED_PERMISSIONS = [
  "ACCESS_FINE_LOCATION",
  "ACTIVITY_RECOGNITION",
  "CAMERA",
  "READ_MEDIA_AUDIO",
  "RECORD_AUDIO",
  "SYSTEM_ALERT_WINDOW",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
];

const config: ExpoConfig = {
  name: "Wallvane",
  slug: "wallvane",
  scheme: "wallvane",
  version,
  platforms: ["android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/brand/icon.png",
  android: {
    package: "app.wallvane",
    versionCode: Number(process.env.WALLVANE_VERSION_CODE ?? 1),
    // A cloud backup would restore the database without its media files and directory grants.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/brand/adaptive-foreground.png",
      backgroundImage: "./assets/brand/adaptive-background.png",
      monochromeImage: "./assets/brand/adaptive-monochrome.png",
    },
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    "expo-router",
    ["expo-media-library", { granularPermissions: ["photo", "video"] }],
    [
      "expo-splash-screen",
      {
        image: "./assets/brand/splash.png",
        imageWidth: 180,
        backgroundColor: "#F7F4FA",
        dark: { backgroundColor: "#121118" },
      },
    ],
    // Android 9 has ImageDecoder, which reads HEIC and applies the EXIF orientation.
    ["expo-build-properties", { android: { minSdkVersion: 28 } }],
    "./plugins/withLauncherShortcuts",
    "./plugins/withReleaseSigning",
    "./plugins/withStatusIcon",
  ],
};

export default config;
