import type { AccelerationSample, SystemEvent } from "../../src/services/background";
import type { PhoneState, Sensors } from "../../src/services/phone";
import type { FakeContext } from "./context";
import { createListeners } from "./listeners";
import type { FakeTriggerService } from "./triggerService";

const SAMPLE_PERIOD_MS = 20;
const SAMPLE_COUNT = 50;
const SHAKE_PEAK_G = 3.5;

/** Each control resolves once the app has handled what it caused. */
export interface HardwareControls {
  /** Turns the screen on and leaves it locked. */
  turnScreenOn(): Promise<void>;
  /** Also locks the phone. */
  turnScreenOff(): Promise<void>;
  /** Also turns the screen on. */
  unlock(): Promise<void>;
  /** A back-and-forth movement during the last second. */
  shake(peakG?: number): Promise<void>;
  /** A single jolt, too short to be a shake. */
  bump(peakG: number): Promise<void>;
  setCharging(isCharging: boolean): Promise<void>;
  setBatteryPercent(batteryPercent: number): Promise<void>;
  setDarkMode(isDarkMode: boolean): Promise<void>;
  /** The trigger service reports a crossed threshold 3 s later. */
  setLight(lux: number, isCovered?: boolean): Promise<void>;
}

export interface FakeHardware {
  sensors: Sensors;
  controls: HardwareControls;
  /** Counts the listeners of open screens and of the trigger service. */
  getSensorListenerCount(): number;
}

export function createFakeHardware(
  context: FakeContext,
  triggerService: FakeTriggerService,
): FakeHardware {
  const { device, scheduler } = context;
  const lightListeners = createListeners<number>();
  const accelerationListeners = createListeners<number>();
  const powerListeners = createListeners<Pick<PhoneState, "isCharging" | "batteryPercent">>();

  function broadcastEvent(event: SystemEvent): Promise<void> {
    triggerService.forwardEvent(event);
    return context.settle();
  }

  function emitPower(): void {
    powerListeners.emit({ isCharging: device.isCharging, batteryPercent: device.batteryPercent });
  }

  async function turnScreenOn(): Promise<void> {
    if (device.isScreenOn) return;
    device.isScreenOn = true;
    triggerService.restartSensors();
    await broadcastEvent({ type: "screenOn" });
  }

  function accelerate(getG: (sampleIndex: number) => number): Promise<void> {
    const samples = Array.from({ length: SAMPLE_COUNT }, (_, index): AccelerationSample => ({
      atMs: scheduler.getTime() - (SAMPLE_COUNT - 1 - index) * SAMPLE_PERIOD_MS,
      g: getG(index),
    }));
    samples.forEach(({ g }) => accelerationListeners.emit(g));
    triggerService.reportAcceleration(samples);
    return context.settle();
  }

  const controls: HardwareControls = {
    turnScreenOn,
    turnScreenOff() {
      device.isScreenOn = false;
      device.isLocked = true;
      triggerService.restartSensors();
      return context.settle();
    },
    async unlock() {
      await turnScreenOn();
      device.isLocked = false;
      await broadcastEvent({ type: "unlock" });
    },
    shake: (peakG = SHAKE_PEAK_G) => accelerate((index) => (index % 8 < 4 ? peakG : 1)),
    bump: (peakG) => accelerate((index) => (index === 0 ? peakG : 1)),
    async setCharging(isCharging) {
      if (device.isCharging === isCharging) return;
      device.isCharging = isCharging;
      emitPower();
      await broadcastEvent({ type: isCharging ? "plug" : "unplug" });
    },
    setBatteryPercent(batteryPercent) {
      const previousPercent = device.batteryPercent;
      device.batteryPercent = batteryPercent;
      emitPower();
      triggerService.reportBattery(previousPercent);
      return context.settle();
    },
    async setDarkMode(isDarkMode) {
      if (device.isDarkMode === isDarkMode) return;
      device.isDarkMode = isDarkMode;
      await broadcastEvent({ type: "darkModeChanged" });
    },
    setLight(lux, isCovered = false) {
      const previousLux = device.lux;
      device.lux = lux;
      device.isCovered = isCovered;
      lightListeners.emit(lux);
      triggerService.reportLight(previousLux);
      return context.settle();
    },
  };

  return {
    sensors: {
      getAvailability: async () => ({
        light: device.hasLightSensor,
        accelerometer: device.hasAccelerometer,
      }),
      // A sensor reports its present value on registration.
      onLight(listener) {
        if (device.hasLightSensor) listener(device.lux);
        return lightListeners.add(listener);
      },
      onAcceleration(listener) {
        if (device.hasAccelerometer) listener(1);
        return accelerationListeners.add(listener);
      },
      onPower: powerListeners.add,
    },
    controls,
    getSensorListenerCount: () =>
      lightListeners.getCount() +
      accelerationListeners.getCount() +
      triggerService.getSensorListenerCount(),
  };
}
