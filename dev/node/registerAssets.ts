// Lets a script that runs under tsx import modules that require assets. Import it first.
import { getAssetModuleId } from "./assetModules";

for (const extension of [".webp", ".png", ".jpg", ".mp4"]) {
  require.extensions[extension] = (module, filePath) => {
    module.exports = getAssetModuleId(filePath);
  };
}
