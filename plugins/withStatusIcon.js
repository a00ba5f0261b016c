const { cp } = require("node:fs/promises");
const path = require("node:path");

const { withDangerousMod } = require("expo/config-plugins");

/** Supplies the icon of the notifications and the tile, which modules/system-events declares. */
module.exports = function withStatusIcon(config) {
  return withDangerousMod(config, [
    "android",
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(
        path.join(projectRoot, "assets/brand/ic_wallvane.xml"),
        path.join(platformProjectRoot, "app/src/main/res/drawable/ic_wallvane.xml"),
      );
      return mod;
    },
  ]);
};
