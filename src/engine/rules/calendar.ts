import { addDays } from "date-fns/addDays";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { startOfDay } from "date-fns/startOfDay";

import type { AnnualDate, ConditionParams } from "../../domain/condition";
import { DAY_MS, MINUTE_MS, parseTimeOfDay } from "../../domain/time";

type TimeWindow = ConditionParams<"time">;
type DateRange = ConditionParams<"dateRange">;

function getUtcOffsetMs(timeMs: number): number {
  return -new Date(timeMs).getTimezoneOffset() * MINUTE_MS;
}

/** Milliseconds since midnight on the local wall clock. */
function getWallClockMs(timeMs: number): number {
  return (timeMs + getUtcOffsetMs(timeMs)) % DAY_MS;
}

export function isInTimeWindow({ from, to }: TimeWindow, timeMs: number): boolean {
  const minute = getWallClockMs(timeMs) / MINUTE_MS;
  const fromMinute = parseTimeOfDay(from);
  const toMinute = parseTimeOfDay(to);
  return fromMinute < toMinute
    ? minute >= fromMinute && minute < toMinute
    : minute >= fromMinute || minute < toMinute;
}

/** Returns the daylight saving transition in (startMs, endMs], found by bisection. */
function findUtcOffsetChange(startMs: number, endMs: number): number | null {
  const startOffsetMs = getUtcOffsetMs(startMs);
  if (getUtcOffsetMs(endMs) === startOffsetMs) return null;
  let lowMs = startMs;
  let highMs = endMs;
  while (highMs - lowMs > 1) {
    const middleMs = Math.floor((lowMs + highMs) / 2);
    if (getUtcOffsetMs(middleMs) === startOffsetMs) lowMs = middleMs;
    else highMs = middleMs;
  }
  return highMs;
}

export function getNextTimeWindowBoundary(window: TimeWindow, timeMs: number): number {
  const isInside = isInTimeWindow(window, timeMs);
  const edgeMs = parseTimeOfDay(isInside ? window.to : window.from) * MINUTE_MS;
  const boundaryMs = timeMs + ((edgeMs - getWallClockMs(timeMs) + DAY_MS) % DAY_MS);
  const offsetChangeMs = findUtcOffsetChange(timeMs, boundaryMs);
  if (offsetChangeMs === null) return boundaryMs;
  // The wall clock jumps at the transition, possibly across an edge of the window.
  return isInTimeWindow(window, offsetChangeMs) === isInside
    ? getNextTimeWindowBoundary(window, offsetChangeMs)
    : offsetChangeMs;
}

export function isOnWeekdays(days: readonly number[], timeMs: number): boolean {
  return days.includes(new Date(timeMs).getDay());
}

export function getNextWeekdayBoundary(days: readonly number[], timeMs: number): number | null {
  const isListed = isOnWeekdays(days, timeMs);
  for (let dayOffset = 1; dayOffset < 7; dayOffset += 1) {
    const midnightMs = startOfDay(addDays(timeMs, dayOffset)).getTime();
    if (isOnWeekdays(days, midnightMs) !== isListed) return midnightMs;
  }
  return null;
}

/** Local midnight of the date plus `dayOffset`. 29 February is the 28th in a common year. */
function getDateStartMs({ day, month }: AnnualDate, year: number, dayOffset: number): number {
  const dayOfMonth = Math.min(day, getDaysInMonth(new Date(year, month - 1)));
  return new Date(year, month - 1, dayOfMonth + dayOffset).getTime();
}

/** The occurrences that start last year, this year and next year; `endMs` is exclusive. */
function listOccurrences({ from, to }: DateRange, timeMs: number) {
  const wrapsNewYear = to.month < from.month || (to.month === from.month && to.day < from.day);
  const year = new Date(timeMs).getFullYear();
  return [year - 1, year, year + 1].map((startYear) => ({
    startMs: getDateStartMs(from, startYear, 0),
    endMs: getDateStartMs(to, wrapsNewYear ? startYear + 1 : startYear, 1),
  }));
}

export function isInDateRange(range: DateRange, timeMs: number): boolean {
  return listOccurrences(range, timeMs).some(
    ({ startMs, endMs }) => timeMs >= startMs && timeMs < endMs,
  );
}

export function getNextDateRangeBoundary(range: DateRange, timeMs: number): number {
  const edgesMs = listOccurrences(range, timeMs).flatMap(({ startMs, endMs }) => [startMs, endMs]);
  return Math.min(...edgesMs.filter((edgeMs) => edgeMs > timeMs));
}
