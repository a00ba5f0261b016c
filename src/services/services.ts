import type { AssetSource } from "./assetSource";
import type { Alarms, TriggerService } from "./background";
import type { Billing } from "./billing";
import type { Clock } from "./clock";
import type { ConditionSource } from "./conditionSource";
import type { FileSystem } from "./files";
import type { Graphics, ImageDecoder } from "./images";
import type { Directories, Gallery, Pickers } from "./media";
import type { KeyValueStore, SqlDriver } from "./persistence";
import type { Locator, Permissions, Phone, Sensors } from "./phone";
import type { VideoEditor } from "./video";
import type { LiveWallpapers, SystemWallpaper } from "./wallpapers";

/** Every outside dependency of the app. */
export interface Services {
  alarms: Alarms;
  assetSource: AssetSource;
  billing: Billing;
  clock: Clock;
  conditionSource: ConditionSource;
  directories: Directories;
  files: FileSystem;
  gallery: Gallery;
  graphics: Graphics;
  imageDecoder: ImageDecoder;
  keyValueStore: KeyValueStore;
  liveWallpapers: LiveWallpapers;
  locator: Locator;
  permissions: Permissions;
  phone: Phone;
  pickers: Pickers;
  sensors: Sensors;
  sql: SqlDriver;
  systemWallpaper: SystemWallpaper;
  triggerService: TriggerService;
  videoEditor: VideoEditor;
}
