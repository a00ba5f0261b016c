import type { Size } from "../../src/domain/fields";
import { createFakeBilling, type FakeBilling } from "../fakeBilling";
import { createFakeConditions, type FakeConditions } from "../fakeConditions";
import { createFakeAlarms, type FakeAlarms } from "./alarms";
import { createFakeClock } from "./clock";
import type { FakeContext } from "./context";
import { createFakeDisk, type DiskOptions, type FakeDisk } from "./disk";
import { createFakeFileSystem } from "./fileSystem";
import { createFakeHardware, type FakeHardware } from "./hardware";
import { createFakeImageDecoder, type FakeImageDecoder } from "./imageDecoder";
import { createFakeKeyValueStore, type FakeKeyValueStore } from "./keyValueStore";
import { createFakeLiveWallpapers, type FakeLiveWallpapers } from "./liveWallpapers";
import { createFakePermissions, type FakePermissions, type PermissionPrompt } from "./permissions";
import { createFakePickers, type FakePickers, type PickerPrompt } from "./pickers";
import type { SystemServices } from "./processScope";
import { createFakeSharedStorage, type FakeSharedStorage } from "./sharedStorage";
import { createFakeSql, type FakeSql } from "./sql";
import { createFakeSystem, type FakeSystem } from "./system";
import { createFakeSystemWallpaper, type FakeSystemWallpaper } from "./systemWallpaper";
import { createFakeTriggerService, type FakeTriggerService } from "./triggerService";
import { createFakeVideoEditor, type FakeVideoEditor } from "./videoEditor";

export interface FakeServiceOptions {
  screenSize: Size;
  disk?: DiskOptions;
  manufacturer?: string;
  promptPermission?: PermissionPrompt;
  promptPicker?: PickerPrompt;
  /** Seeds SQLite's `random()`. */
  randomSeed?: number;
}

/** Each fake has a mutable, JSON-serializable `state` for its settings and counters. */
export interface Fakes {
  alarms: FakeAlarms;
  billing: FakeBilling;
  conditions: FakeConditions;
  decoder: FakeImageDecoder;
  disk: FakeDisk;
  keyValueStore: FakeKeyValueStore;
  live: FakeLiveWallpapers;
  permissions: FakePermissions;
  pickers: FakePickers;
  sharedStorage: FakeSharedStorage;
  sql: FakeSql;
  system: FakeSystem;
  triggerService: FakeTriggerService;
  videoEditor: FakeVideoEditor;
  wallpaper: FakeSystemWallpaper;
}

export function createFakeServices(
  context: FakeContext,
  options: FakeServiceOptions,
  isAwake: () => boolean,
): { fakes: Fakes; hardware: FakeHardware; services: SystemServices } {
  const isOnline = (): boolean => context.device.isOnline;
  const clock = createFakeClock(context, isAwake);
  const permissions = createFakePermissions(options.promptPermission);
  const disk = createFakeDisk(context, options.disk);
  const sharedStorage = createFakeSharedStorage(context, disk, permissions);
  const files = createFakeFileSystem(context, disk, sharedStorage.canRead);
  const system = createFakeSystem(context, permissions, options.manufacturer ?? "Google");
  const triggerService = createFakeTriggerService(context);
  const hardware = createFakeHardware(context, triggerService);
  const wallpaper = createFakeSystemWallpaper(context, disk, files, options.screenSize);
  const resumeApp = (): Promise<void> => system.resumeApp();

  const fakes: Fakes = {
    alarms: createFakeAlarms(context),
    billing: createFakeBilling(isOnline),
    conditions: createFakeConditions(clock, isOnline),
    decoder: createFakeImageDecoder(context, files),
    disk,
    keyValueStore: createFakeKeyValueStore(),
    live: createFakeLiveWallpapers(context, { files, permissions, wallpaper, resumeApp }),
    permissions,
    pickers: createFakePickers(disk, sharedStorage, options.promptPicker),
    sharedStorage,
    sql: createFakeSql(context.platform.sqlJs, options.randomSeed ?? 1),
    system,
    triggerService,
    videoEditor: createFakeVideoEditor(context, files),
    wallpaper,
  };

  const services: SystemServices = {
    alarms: fakes.alarms.service,
    billing: fakes.billing.service,
    clock,
    conditionSource: fakes.conditions.service,
    directories: sharedStorage.directories,
    files,
    gallery: sharedStorage.gallery,
    graphics: context.platform.graphics,
    imageDecoder: fakes.decoder.service,
    keyValueStore: fakes.keyValueStore.service,
    liveWallpapers: fakes.live.service,
    locator: system.locator,
    permissions: permissions.service,
    phone: system.phone,
    pickers: fakes.pickers.service,
    sensors: hardware.sensors,
    sql: fakes.sql.service,
    systemWallpaper: wallpaper.service,
    triggerService: triggerService.service,
    videoEditor: fakes.videoEditor.service,
  };

  return { fakes, hardware, services };
}
