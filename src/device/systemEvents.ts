import { AppRegistry } from "react-native";

import { HEADLESS_TASK_NAME, nativeSystemEvents } from "../../modules/system-events";
import type { SystemEvent } from "../services/background";
import { logFailure } from "../services/logger";

/** `handleEvent` must not reject: React Native never marks a rejected task as finished. */
export function registerSystemEventTask(handleEvent: (event: SystemEvent) => Promise<void>): void {
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => handleEvent);
  nativeSystemEvents
    .startDelivery()
    .catch((cause: unknown) => logFailure("Cannot start the delivery of system events", cause));
}
