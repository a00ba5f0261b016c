import { getPosition, getTimes } from "suncalc";

import type { Coordinates } from "./fields";
import { DAY_MS, SECOND_MS } from "./time";

/** Local hours that stand in for the sun where it cannot be computed. */
const FALLBACK_SUNRISE_HOUR = 6;
const FALLBACK_SUNSET_HOUR = 18;

export interface SunEvent {
  atMs: number;
  type: "sunrise" | "sunset";
}

/**
 * suncalc names an event by the half of the day that it falls in. At the poles the sun can rise in
 * the second half, so the direction of travel decides.
 */
function createSunEvent(atMs: number, { lat, lon }: Coordinates): SunEvent {
  const getAltitude = (timeMs: number): number => getPosition(new Date(timeMs), lat, lon).altitude;
  const isRising = getAltitude(atMs + SECOND_MS) > getAltitude(atMs - SECOND_MS);
  return { atMs, type: isRising ? "sunrise" : "sunset" };
}

/** The sunrises and sunsets of the solar days around `timeMs`, ascending. */
function listSunEvents(timeMs: number, location: Coordinates): SunEvent[] {
  return [-1, 0, 1].flatMap((dayOffset) => {
    const day = new Date(timeMs + dayOffset * DAY_MS);
    const { sunrise, sunset } = getTimes(day, location.lat, location.lon);
    return [sunrise, sunset].flatMap((date) =>
      date ? createSunEvent(date.getTime(), location) : [],
    );
  });
}

/** Returns null if the sun neither rises nor sets before the end of the next solar day. */
export function getNextSunEvent(timeMs: number, location: Coordinates): SunEvent | null {
  return listSunEvents(timeMs, location).find((event) => event.atMs > timeMs) ?? null;
}

/** True from sunrise, inclusive, to sunset, exclusive, and throughout a polar day. */
export function isSunUp(timeMs: number, { lat, lon }: Coordinates): boolean {
  const events = listSunEvents(timeMs, { lat, lon });
  const previousEvent = events.filter((event) => event.atMs <= timeMs).pop();
  if (previousEvent) return previousEvent.type === "sunrise";
  const [nextEvent] = events;
  if (nextEvent) return nextEvent.type === "sunset";
  const { alwaysUp, alwaysDown } = getTimes(new Date(timeMs), lat, lon);
  if (alwaysUp || alwaysDown) return alwaysUp === true;
  const hour = new Date(timeMs).getHours();
  return hour >= FALLBACK_SUNRISE_HOUR && hour < FALLBACK_SUNSET_HOUR;
}

/** The sun fields of a ConditionSnapshot, for the solar day that contains `timeMs`. */
export function getSunFields(
  timeMs: number,
  location: Coordinates,
): { isDay: boolean; sunrise: string | null; sunset: string | null } {
  const { sunrise, sunset } = getTimes(new Date(timeMs), location.lat, location.lon);
  return {
    isDay: isSunUp(timeMs, location),
    sunrise: sunrise?.toISOString() ?? null,
    sunset: sunset?.toISOString() ?? null,
  };
}
