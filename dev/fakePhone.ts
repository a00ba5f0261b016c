import type { AssetSource } from "../src/services/assetSource";
import type { SystemEvent } from "../src/services/background";
import type { PermissionName, PermissionStatus } from "../src/services/phone";
import type { Services } from "../src/services/services";
import type { DeviceState, FakeContext } from "./fakes/context";
import { createFakeServices, type Fakes, type FakeServiceOptions } from "./fakes/fakeServices";
import type { HardwareControls } from "./fakes/hardware";
import type { FakePlatform } from "./fakes/platform";
import { createProcessScope, type ProcessScope } from "./fakes/processScope";
import { createScheduler } from "./fakes/scheduler";
import { createWorkTracker } from "./fakes/workTracker";

export interface PhoneApp {
  handleSystemEvent(event: SystemEvent): Promise<void>;
}

export interface FakePhoneOptions<App extends PhoneApp> extends FakeServiceOptions {
  platform: FakePlatform;
  startAtMs: number;
  createAssetSource: (services: Pick<Services, "clock" | "files">) => AssetSource;
  /** Called for each new app process, with services that stop working when it is killed. */
  startProcess: (services: Services) => App;
}

/** Each asynchronous control resolves once the app has handled what it caused. */
export interface FakePhone<App extends PhoneApp = PhoneApp> extends Fakes, HardwareControls {
  /** The system's side of the services, which outlives a process. Spy on these. */
  services: Services;
  /** Writing to it notifies nobody; the controls do. */
  device: DeviceState;
  /** Returns the running app, and starts a process if there is none. */
  getApp(): App;
  getTime(): number;
  /** Moves the time without delivering anything. */
  setTime(timeMs: number): void;
  /** Delivers the timers and alarms up to `timeMs`, inclusive, in order. */
  advanceTo(timeMs: number): Promise<void>;
  advanceBy(durationMs: number): Promise<void>;
  /** Awaits the app's pending work and everything that is due at the present time. */
  settle(): Promise<void>;
  /** Delivers an event whatever the state of the trigger service. */
  sendEvent(event: SystemEvent): Promise<void>;
  /** Returns the app to the foreground. */
  resumeApp(): Promise<void>;
  /** The user changes a permission in the system settings and returns to the app. */
  setPermission(name: PermissionName, status: PermissionStatus): Promise<void>;
  /** Memory and timers are lost, alarms remain, and a running trigger service restarts. */
  killProcess(): void;
  /** Alarms and the trigger service are lost too; then the boot event is delivered. */
  reboot(): Promise<void>;
  /** Removes the app's data and grants. The user's own files and the store account remain. */
  reinstallApp(): void;
  getSensorListenerCount(): number;
  /** The number of decodes that a system write had to wait for. */
  getBlockingDecodeCount(): number;
}

const INITIAL_DEVICE_STATE: DeviceState = {
  isScreenOn: true,
  isLocked: false,
  isCharging: false,
  batteryPercent: 80,
  isDarkMode: false,
  isOnline: true,
  lux: 300,
  isCovered: false,
  hasLightSensor: true,
  hasAccelerometer: true,
};

export function createFakePhone<App extends PhoneApp>(
  options: FakePhoneOptions<App>,
): FakePhone<App> {
  const { platform } = options;
  const device = { ...INITIAL_DEVICE_STATE };
  let process: { app: App; scope: ProcessScope; taskCount: number } | null = null;
  let decodeCountAtIdle = 0;
  let blockingDecodeCount = 0;

  const work = createWorkTracker(() => platform.waitForMacrotask());
  const scheduler = createScheduler(options.startAtMs, async () => {
    await work.waitUntilIdle();
    decodeCountAtIdle = fakes.decoder.state.decodeCount;
  });
  const settle = (): Promise<void> => scheduler.advanceTo(scheduler.getTime());
  const context: FakeContext = { device, platform, scheduler, work, sendEvent: startTask, settle };
  // A headless task holds a wake lock.
  const isAwake = (): boolean => device.isScreenOn || (process?.taskCount ?? 0) > 0;
  const { fakes, hardware, services } = createFakeServices(context, options, isAwake);

  // Every event finds the phone idle, so the decodes since then lie between it and the write.
  fakes.wallpaper.onSetImage(() => {
    blockingDecodeCount += fakes.decoder.state.decodeCount - decodeCountAtIdle;
    decodeCountAtIdle = fakes.decoder.state.decodeCount;
  });

  function getProcess(): NonNullable<typeof process> {
    if (process) return process;
    const scope = createProcessScope(services);
    const assetSource = options.createAssetSource(scope.services);
    process = {
      app: options.startProcess({ ...scope.services, assetSource }),
      scope,
      taskCount: 0,
    };
    return process;
  }

  function startTask(event: SystemEvent): void {
    const taskProcess = getProcess();
    taskProcess.taskCount += 1;
    taskProcess.app
      .handleSystemEvent(event)
      .finally(() => (taskProcess.taskCount -= 1))
      .catch(console.error);
  }

  function sendEvent(event: SystemEvent): Promise<void> {
    startTask(event);
    return settle();
  }

  function killProcess(): void {
    process?.scope.kill();
    process = null;
    fakes.triggerService.restartSensors();
  }

  function forceStopApp(): void {
    fakes.alarms.clear();
    fakes.triggerService.stop();
    fakes.live.state.notification = null;
    killProcess();
  }

  return {
    ...fakes,
    ...hardware.controls,
    services: { ...services, assetSource: options.createAssetSource(services) },
    device,
    getApp: () => getProcess().app,
    getTime: () => scheduler.getTime(),
    setTime: (timeMs) => scheduler.setTime(timeMs),
    advanceTo: (timeMs) => scheduler.advanceTo(timeMs),
    advanceBy: (durationMs) => scheduler.advanceTo(scheduler.getTime() + durationMs),
    settle,
    sendEvent,
    resumeApp: () => fakes.system.resumeApp(),
    setPermission(name, status) {
      fakes.permissions.state.statuses[name] = status;
      return fakes.system.resumeApp();
    },
    killProcess,
    reboot() {
      forceStopApp();
      return sendEvent({ type: "boot" });
    },
    reinstallApp() {
      forceStopApp();
      fakes.disk.remove(fakes.disk.roots.document);
      fakes.disk.clearCache();
      fakes.sql.deleteDatabases();
      fakes.keyValueStore.state.items = {};
      fakes.sharedStorage.state.grantedTreeUris = [];
      fakes.sharedStorage.state.isMediaWatchEnabled = false;
      fakes.permissions.reset();
    },
    getSensorListenerCount: () => hardware.getSensorListenerCount(),
    getBlockingDecodeCount: () => blockingDecodeCount,
  };
}
