const { withAppBuildGradle } = require("expo/config-plugins");

// Gradle reads the variables at build time, so no secret is written to android/.
const SIGNING_BLOCK = `
if (System.getenv("WALLVANE_KEYSTORE_FILE")) {
    android {
        signingConfigs {
            release {
                storeFile file(System.getenv("WALLVANE_KEYSTORE_FILE"))
                storePassword System.getenv("WALLVANE_KEYSTORE_PASSWORD")
                keyAlias System.getenv("WALLVANE_KEY_ALIAS")
                keyPassword System.getenv("WALLVANE_KEY_PASSWORD")
            }
        }
        buildTypes {
            release {
                signingConfig signingConfigs.release
            }
        }
    }
}
`;

/** Without a keystore in the environment, a release build keeps the template's debug key. */
module.exports = function withReleaseSigning(config) {
  return withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(SIGNING_BLOCK)) mod.modResults.contents += SIGNING_BLOCK;
    return mod;
  });
};
