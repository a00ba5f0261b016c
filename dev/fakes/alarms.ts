import type { Alarms, AlarmTimes } from "../../src/services/background";
import type { FakeContext } from "./context";

export interface FakeAlarms {
  service: Alarms;
  state: AlarmTimes & {
    /** Each alarm that is scheduled from now on arrives this much late. */
    delayMs: number;
    /** The number of waking alarms that were delivered with the screen off. */
    wakeupCount: number;
  };
  /** Removes both alarms, as a reboot or a force stop does. */
  clear(): void;
}

export function createFakeAlarms(context: FakeContext): FakeAlarms {
  const { device, scheduler } = context;
  const state: FakeAlarms["state"] = {
    wakingAtMs: null,
    nonWakingAtMs: null,
    delayMs: 0,
    wakeupCount: 0,
  };
  const cancelFunctions = new Map<keyof AlarmTimes, () => void>();

  function setAlarm(name: keyof AlarmTimes, atMs: number | null): void {
    cancelFunctions.get(name)?.();
    state[name] = atMs;
    if (atMs === null) return;
    const cancel = scheduler.schedule({
      dueAtMs: atMs + state.delayMs,
      canRun: () => name === "wakingAtMs" || device.isScreenOn,
      run() {
        state[name] = null;
        if (!device.isScreenOn) state.wakeupCount += 1;
        context.sendEvent({ type: "alarm" });
      },
    });
    cancelFunctions.set(name, cancel);
  }

  function setAlarms({ wakingAtMs, nonWakingAtMs }: AlarmTimes): void {
    setAlarm("wakingAtMs", wakingAtMs);
    setAlarm("nonWakingAtMs", nonWakingAtMs);
  }

  return {
    service: { schedule: async (times) => setAlarms(times) },
    state,
    clear: () => setAlarms({ wakingAtMs: null, nonWakingAtMs: null }),
  };
}
