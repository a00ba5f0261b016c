import type { EngineState } from "../domain/engineState";
import type { Theme } from "../domain/theme";
import { SECOND_MS } from "../domain/time";
import type { AccelerationSample, TriggerServiceConfig } from "../services/background";
import { withTimeout } from "../services/clock";
import type { Services } from "../services/services";
import type { NotificationText } from "../services/wallpapers";
import type { Storage } from "../storage/storage";

const SERVICE_TIMEOUT_MS = 10 * SECOND_MS;

export interface EngineDependencies {
  services: Services;
  storage: Storage;
  notificationTexts: {
    triggerService(themeName: string): TriggerServiceConfig["notification"];
    picker(wallpaperTitle: string): NotificationText;
  };
  scanDirectories(): Promise<unknown>;
}

/** Lost with the process, at no cost to correctness. */
export interface EngineMemory {
  /** Undefined until it is read, and again after each edit of a theme. */
  activeTheme?: Theme | null;
  isChanging: boolean;
  recentAccelerationSamples: AccelerationSample[];
  cancelCheckTimer?: () => void;
  /** The last values that the system accepted; undefined until the first call. */
  triggerServiceConfigJson?: string;
  isMediaWatchEnabled?: boolean;
  /** When every rule was last prerendered; undefined after an edit of the setup. */
  fullPrerenderAtMs?: number;
  /** Renders in progress and recent decode failures, by render key. */
  activeRenders: Map<string, Promise<string>>;
  decodeFailureTimesMs: Map<string, number>;
}

export interface EngineContext extends EngineDependencies {
  /** Changed only inside the check queue, and saved after each change and each check. */
  state: EngineState;
  memory: EngineMemory;
}

/** Awaits an outside call, with the timeout that keeps the queue from blocking. */
export function awaitService<Result>(
  context: EngineContext,
  operationName: string,
  promise: Promise<Result>,
  timeoutMs: number = SERVICE_TIMEOUT_MS,
): Promise<Result> {
  return withTimeout(context.services.clock, operationName, timeoutMs, promise);
}
