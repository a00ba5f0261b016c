import type {
  AccelerationSample,
  LightSample,
  SystemEvent,
  TriggerService,
  TriggerServiceConfig,
} from "../../src/services/background";
import type { FakeContext } from "./context";

const LIGHT_WINDOW_MS = 3_000;

export interface FakeTriggerService {
  service: TriggerService;
  state: {
    /** Null while the service is stopped. */
    config: TriggerServiceConfig | null;
    /** The system refuses to start the service. */
    isStartRefused: boolean;
  };
  getSensorListenerCount(): number;
  /** Sends `event` to the app if the service is running. */
  forwardEvent(event: SystemEvent): void;
  /** Drops any unfinished light window, and registers the sensors if the screen is on. */
  restartSensors(): void;
  stop(): void;
  reportLight(previousLux: number): void;
  reportAcceleration(samples: AccelerationSample[]): void;
  reportBattery(previousPercent: number): void;
}

function hasCrossed(thresholds: readonly number[], previous: number, current: number): boolean {
  return thresholds.some((threshold) => previous < threshold !== current < threshold);
}

export function createFakeTriggerService(context: FakeContext): FakeTriggerService {
  const { device, scheduler } = context;
  const state: FakeTriggerService["state"] = { config: null, isStartRefused: false };
  const lightWindows = new Set<{ samples: LightSample[]; cancel: () => void }>();

  function getLightThresholds(): number[] {
    const isAvailable = device.isScreenOn && device.hasLightSensor;
    return (isAvailable ? state.config?.lightThresholdsLux : null) ?? [];
  }

  function getAccelerationThreshold(): number | null {
    const isAvailable = device.isScreenOn && device.hasAccelerometer;
    return (isAvailable ? state.config?.accelerationThresholdG : null) ?? null;
  }

  function readLightSample(): LightSample {
    return { atMs: scheduler.getTime(), lux: device.lux, isCovered: device.isCovered };
  }

  function openLightWindow(): void {
    const endAtMs = scheduler.getTime() + LIGHT_WINDOW_MS;
    const lightWindow = {
      samples: [readLightSample()],
      cancel: scheduler.schedule({
        dueAtMs: endAtMs,
        run() {
          lightWindows.delete(lightWindow);
          context.sendEvent({ type: "light", samples: lightWindow.samples, endAtMs });
        },
      }),
    };
    lightWindows.add(lightWindow);
  }

  function restartSensors(): void {
    lightWindows.forEach(({ cancel }) => cancel());
    lightWindows.clear();
    if (getLightThresholds().length > 0) openLightWindow();
  }

  function setConfig(config: TriggerServiceConfig | null): void {
    const previousThresholds = getLightThresholds().join();
    state.config = config;
    if (getLightThresholds().join() !== previousThresholds) restartSensors();
  }

  function forwardEvent(event: SystemEvent): void {
    if (state.config) context.sendEvent(event);
  }

  return {
    service: {
      async start(config) {
        if (state.isStartRefused && !state.config) return false;
        setConfig(config);
        return true;
      },
      stop: async () => setConfig(null),
    },
    state,
    getSensorListenerCount: () =>
      Number(getLightThresholds().length > 0) + Number(getAccelerationThreshold() !== null),
    forwardEvent,
    restartSensors,
    stop: () => setConfig(null),
    reportLight(previousLux) {
      lightWindows.forEach(({ samples }) => samples.push(readLightSample()));
      if (hasCrossed(getLightThresholds(), previousLux, device.lux)) openLightWindow();
    },
    reportAcceleration(samples) {
      const thresholdG = getAccelerationThreshold();
      if (thresholdG !== null && samples.some(({ g }) => g > thresholdG)) {
        forwardEvent({ type: "acceleration", samples });
      }
    },
    reportBattery(previousPercent) {
      const thresholds = state.config?.batteryThresholdsPercent ?? [];
      if (hasCrossed(thresholds, previousPercent, device.batteryPercent)) {
        forwardEvent({ type: "batteryChanged" });
      }
    },
  };
}
