import type { UiComponents } from "../services/components";

/** Loads on demand, so that a headless task evaluates no view library. */
export async function loadUiComponents(): Promise<UiComponents> {
  const [{ Pager }, { TimePicker }] = await Promise.all([
    import("./Pager"),
    import("./TimePicker"),
  ]);
  return { Pager, TimePicker };
}
