import type { ConditionParams } from "../../domain/condition";
import { parseTimeOfDay } from "../../domain/time";

export type DayPart = "morning" | "afternoon" | "evening" | "night";

export const MINUTES_PER_DAY = 24 * 60;

/** The widest window that each name fits. An end above 24 is on the next day. */
const DAY_PARTS: readonly { dayPart: DayPart; startHour: number; endHour: number }[] = [
  { dayPart: "morning", startHour: 5, endHour: 12 },
  { dayPart: "afternoon", startHour: 12, endHour: 18 },
  { dayPart: "evening", startHour: 16, endHour: 23 },
  { dayPart: "night", startHour: 20, endHour: 32 },
  { dayPart: "night", startHour: 0, endHour: 7 },
];

/** Returns null for a window that spans several parts of the day. */
export function getDayPart({ from, to }: ConditionParams<"time">): DayPart | null {
  const startMinute = parseTimeOfDay(from);
  const endMinute = parseTimeOfDay(to) + (to <= from ? MINUTES_PER_DAY : 0);
  const match = DAY_PARTS.find(
    ({ startHour, endHour }) => startMinute >= startHour * 60 && endMinute <= endHour * 60,
  );
  return match?.dayPart ?? null;
}
