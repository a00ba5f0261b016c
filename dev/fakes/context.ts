import type { SystemEvent } from "../../src/services/background";
import type { PhoneState } from "../../src/services/phone";
import type { FakePlatform } from "./platform";
import type { Scheduler } from "./scheduler";
import type { WorkTracker } from "./workTracker";

export interface DeviceState extends PhoneState {
  isOnline: boolean;
  lux: number;
  /** The proximity sensor reports an object. */
  isCovered: boolean;
  hasLightSensor: boolean;
  hasAccelerometer: boolean;
}

/** What the fakes of one phone share. */
export interface FakeContext {
  device: DeviceState;
  platform: FakePlatform;
  scheduler: Scheduler;
  work: WorkTracker;
  /** Starts the headless task, and the app's process first if it is not running. */
  sendEvent(event: SystemEvent): void;
  /** Awaits the app's pending work and everything that is due at the present time. */
  settle(): Promise<void>;
}
