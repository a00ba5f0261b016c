import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  BlendMode,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  TileMode,
} from "@shopify/react-native-skia";

import { nativePlayBilling } from "../../modules/play-billing";
import { createHttpAssetSource } from "../services/httpAssetSource";
import { createMetNorwaySource } from "../services/metNorway";
import type { Services } from "../services/services";
import { alarms } from "./alarms";
import { createPlayBilling } from "./billing";
import { buildConfig } from "./buildConfig";
import { clock } from "./clock";
import { directories } from "./directories";
import { files } from "./files";
import { gallery } from "./gallery";
import { imageDecoder } from "./imageDecoder";
import { liveWallpapers } from "./liveWallpapers";
import { locator } from "./locator";
import { permissions } from "./permissions";
import { phone } from "./phone";
import { pickers } from "./pickers";
import { sensors } from "./sensors";
import { sql } from "./sql";
import { systemWallpaper } from "./systemWallpaper";
import { triggerService } from "./triggerService";
import { videoEditor } from "./videoEditor";

export function createDeviceServices(): Services {
  const { packUrl, proProductId, weatherContact, weatherUrl } = buildConfig;
  const userAgent = weatherContact && `Wallvane/${phone.appVersion} (${weatherContact})`;
  return {
    alarms,
    assetSource: createHttpAssetSource({ files, clock, baseUrl: packUrl }),
    billing: createPlayBilling(nativePlayBilling, proProductId),
    clock,
    conditionSource: createMetNorwaySource({ clock, baseUrl: weatherUrl, userAgent }),
    directories,
    files,
    gallery,
    graphics: { Skia, BlendMode, FilterMode, ImageFormat, MipmapMode, TileMode },
    imageDecoder,
    keyValueStore: AsyncStorage,
    liveWallpapers,
    locator,
    permissions,
    phone,
    pickers,
    sensors,
    sql,
    systemWallpaper,
    triggerService,
    videoEditor,
  };
}
