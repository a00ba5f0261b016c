import type { Condition } from "../../domain/condition";
import type { Coordinates } from "../../domain/fields";
import { getNextSunEvent } from "../../domain/sun";
import { getRuleConditions, type Rule } from "../../domain/theme";
import { getEarliestTime } from "../../domain/time";
import {
  getNextDateRangeBoundary,
  getNextTimeWindowBoundary,
  getNextWeekdayBoundary,
} from "./calendar";

function getNextClockBoundary({ type, params }: Condition, timeMs: number): number | null {
  switch (type) {
    case "time":
      return getNextTimeWindowBoundary(params, timeMs);
    case "weekday":
      return getNextWeekdayBoundary(params.days, timeMs);
    case "event":
      return getNextDateRangeBoundary({ from: params, to: params }, timeMs);
    case "dateRange":
      return getNextDateRangeBoundary(params, timeMs);
    default:
      return null;
  }
}

/** The first time after `timeMs` at which a clock or sun condition of `rules` changes its result. */
export function getNextBoundary(
  rules: readonly Rule[],
  timeMs: number,
  location: Coordinates | null,
): number | null {
  const conditions = rules.flatMap(getRuleConditions);
  const usesSun = conditions.some(({ type }) => type === "daylight");
  return getEarliestTime([
    ...conditions.map((condition) => getNextClockBoundary(condition, timeMs)),
    usesSun && location ? getNextSunEvent(timeMs, location)?.atMs : null,
  ]);
}
