const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const META_DATA_NAME = "android.app.shortcuts";

/** Only the launcher Activity can declare shortcuts. modules/system-events holds the resource. */
module.exports = function withLauncherShortcuts(config) {
  return withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const entries = activity["meta-data"] ?? [];
    activity["meta-data"] = [
      ...entries.filter((entry) => entry.$["android:name"] !== META_DATA_NAME),
      { $: { "android:name": META_DATA_NAME, "android:resource": "@xml/wallvane_shortcuts" } },
    ];
    return mod;
  });
};
