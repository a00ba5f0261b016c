import { nativeSystemEvents } from "../../modules/system-events";
import type { Alarms } from "../services/background";

export const alarms: Alarms = {
  schedule: ({ wakingAtMs, nonWakingAtMs }) =>
    nativeSystemEvents.scheduleAlarms(wakingAtMs, nonWakingAtMs),
};
