export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toIsoString(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** Converts "HH:mm" to minutes since midnight. */
export function parseTimeOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3, 5));
}

/** Returns null if no time is given. */
export function getEarliestTime(timesMs: readonly (number | null | undefined)[]): number | null {
  const givenTimesMs = timesMs.filter((timeMs) => typeof timeMs === "number");
  return givenTimesMs.length === 0 ? null : Math.min(...givenTimesMs);
}
