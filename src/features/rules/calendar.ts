import type { AnnualDate } from "../../domain/condition";

export const WORKDAYS: readonly number[] = [1, 2, 3, 4, 5];
export const WEEKEND_DAYS: readonly number[] = [0, 6];

/** The seven weekdays in display order; 0 is Sunday. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, offset) => (firstWeekday + offset) % 7);
}

export function toAnnualDate(timeMs: number): AnnualDate {
  const date = new Date(timeMs);
  return { day: date.getDate(), month: date.getMonth() + 1 };
}

export function isSameAnnualDate(first: AnnualDate, second: AnnualDate): boolean {
  return first.day === second.day && first.month === second.month;
}
