import type { NotificationText } from "./wallpapers";

export interface LightSample {
  atMs: number;
  lux: number;
  /** The proximity sensor reported an object at that time. */
  isCovered: boolean;
}

export interface AccelerationSample {
  atMs: number;
  /** The magnitude, gravity included, in multiples of 9.81 m/s². */
  g: number;
}

/** The payload of the headless task. Sample times are on the epoch clock. */
export type SystemEvent =
  | {
      type:
        | "alarm"
        | "boot"
        | "appUpdated"
        | "clockChanged"
        | "mediaChanged"
        | "pickerClosed"
        | "screenOn"
        | "unlock"
        | "plug"
        | "unplug"
        | "batteryChanged"
        | "darkModeChanged"
        /** From the notification, the Quick Settings tile or the launcher shortcut. */
        | "next"
        | "pause";
    }
  /** Each sample holds until the next one, and the last until `endAtMs`. */
  | { type: "light"; samples: LightSample[]; endAtMs: number }
  | { type: "acceleration"; samples: AccelerationSample[] };

export interface AlarmTimes {
  /**
   * Wakes the phone. Without exact-alarm access it is up to 10 minutes late, and up to an hour
   * during Doze. A restricted standby bucket defers it further. Null cancels the alarm.
   */
  wakingAtMs: number | null;
  /** Also waits until the phone is awake and out of Doze. Null cancels the alarm. */
  nonWakingAtMs: number | null;
}

export interface Alarms {
  /** Replaces both alarms. Each delivers an "alarm" event. */
  schedule(times: AlarmTimes): Promise<void>;
}

export interface TriggerServiceConfig {
  /**
   * Empty for no light sensor. Otherwise a "light" event with 3 s of samples follows each
   * registration of the sensor and each crossing of a threshold.
   */
  lightThresholdsLux: number[];
  /**
   * Null for no accelerometer. Otherwise an "acceleration" event with 1 s of samples follows each
   * sample above this value.
   */
  accelerationThresholdG: number | null;
  /** A "batteryChanged" event follows each crossing of one of these levels. */
  batteryThresholdsPercent: number[];
  notification: NotificationText & { nextLabel: string; pauseLabel: string };
}

/** The foreground service. It forwards screen, unlock, power, dark mode and sensor events. */
export interface TriggerService {
  /** Starts the service or updates its configuration. Returns false if the system refuses. */
  start(config: TriggerServiceConfig): Promise<boolean>;
  stop(): Promise<void>;
}
