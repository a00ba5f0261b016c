import AsyncStorage from "@react-native-async-storage/async-storage";
import { modelName } from "expo-device";

import { nativeSystemWallpaper } from "../../modules/system-wallpaper";
import type { Size, Target } from "../domain/fields";
import type { SystemWallpaper } from "../services/wallpapers";

/** WallpaperManager's FLAG_SYSTEM is 1 and FLAG_LOCK is 2. */
const FLAGS_BY_TARGET: Record<Target, number> = { home: 1, lock: 2, both: 3 };

/** Names the model, since a transfer to a new phone copies stored values. */
const SCREEN_SIZE_KEY = `largestScreenSize:${modelName}`;

function getLargerSize(first: Size, second: Size): Size {
  return second.width * second.height > first.width * first.height ? second : first;
}

/** A folded phone reports only its outer display, so the largest size seen is stored. */
async function getScreenSize(): Promise<Size> {
  const storedValue = await AsyncStorage.getItem(SCREEN_SIZE_KEY);
  const [width = 0, height = 0] = storedValue?.split("x").map((text) => Number(text) || 0) ?? [];
  const modes = await nativeSystemWallpaper.getDisplayModes();
  const size = modes.reduce(getLargerSize, { width, height });
  const value = `${size.width}x${size.height}`;
  if (value !== storedValue) await AsyncStorage.setItem(SCREEN_SIZE_KEY, value);
  return size;
}

export const systemWallpaper: SystemWallpaper = {
  getScreenSize,
  isSetAllowed: () => nativeSystemWallpaper.isSetAllowed(),
  setImage: (uri, target) => nativeSystemWallpaper.setImage(uri, FLAGS_BY_TARGET[target]),
  getIds: () => nativeSystemWallpaper.getIds(),
};
