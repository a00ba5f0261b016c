import { isSameDay } from "date-fns/isSameDay";

export interface DayRow<Entry> {
  entry: Entry;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** Marks where the local day changes in a list that is sorted by time. */
export function markDayEdges<Entry extends { at: string }>(
  entries: readonly Entry[],
): DayRow<Entry>[] {
  return entries.map((entry, index) => {
    const isOtherDay = (other: Entry | undefined): boolean =>
      !other || !isSameDay(entry.at, other.at);
    return {
      entry,
      isFirstOfDay: isOtherDay(entries[index - 1]),
      isLastOfDay: isOtherDay(entries[index + 1]),
    };
  });
}
