import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import type { TemperatureUnit } from "../../domain/settings";
import { parseTimeOfDay } from "../../domain/time";
import { strings } from "../../i18n";
import type { LocalePreferences } from "../../services/phone";

export interface Format {
  locale: LocalePreferences;
  unit: TemperatureUnit;
  formatTime: (timeMs: number) => string;
  /** Takes "HH:mm". */
  formatTimeOfDay: (timeOfDay: string) => string;
  /** "Today", "Tomorrow", "Yesterday", a weekday within the week, else a date. */
  formatDay: (timeMs: number) => string;
  /** An abbreviated weekday within the week, else a date. */
  formatShortDay: (timeMs: number) => string;
  /** The time alone if it is today. */
  formatDayAndTime: (timeMs: number) => string;
  formatTemperature: (tempC: number) => string;
  formatByteSize: (byteSize: number) => string;
  formatCount: (count: number) => string;
}

export function createFormat(
  locale: LocalePreferences,
  unit: TemperatureUnit,
  getNowMs: () => number,
): Format {
  const formatNumber = (value: number, maximumFractionDigits = 0): string =>
    value.toLocaleString(locale.languageTag, { maximumFractionDigits });

  function formatClock(hour: number, minute: number): string {
    const minuteText = String(minute).padStart(2, "0");
    return locale.is24Hour
      ? `${String(hour).padStart(2, "0")}:${minuteText}`
      : strings.format.twelveHourTime(`${hour % 12 || 12}:${minuteText}`, hour >= 12);
  }

  function formatTime(timeMs: number): string {
    const date = new Date(timeMs);
    return formatClock(date.getHours(), date.getMinutes());
  }

  function formatDate(timeMs: number, weekday: "long" | "short"): string {
    const isWithinWeek = Math.abs(differenceInCalendarDays(timeMs, getNowMs())) < 7;
    return new Date(timeMs).toLocaleDateString(
      locale.languageTag,
      isWithinWeek ? { weekday } : { day: "numeric", month: "short" },
    );
  }

  function formatDay(timeMs: number): string {
    const dayOffset = differenceInCalendarDays(timeMs, getNowMs());
    if (dayOffset === 0) return strings.format.today;
    if (dayOffset === 1) return strings.format.tomorrow;
    if (dayOffset === -1) return strings.format.yesterday;
    return formatDate(timeMs, "long");
  }

  return {
    locale,
    unit,
    formatTime,
    formatDay,
    formatShortDay: (timeMs) => formatDate(timeMs, "short"),
    formatTimeOfDay(timeOfDay) {
      const minuteOfDay = parseTimeOfDay(timeOfDay);
      return formatClock(Math.floor(minuteOfDay / 60), minuteOfDay % 60);
    },
    formatDayAndTime: (timeMs) =>
      differenceInCalendarDays(timeMs, getNowMs()) === 0
        ? formatTime(timeMs)
        : `${formatDate(timeMs, "short")} ${formatTime(timeMs)}`,
    formatTemperature: (tempC) => `${Math.round(unit === "C" ? tempC : tempC * 1.8 + 32)} °${unit}`,
    formatByteSize: (byteSize) =>
      byteSize < 1e6
        ? `${formatNumber(Math.ceil(byteSize / 1e3))} kB`
        : `${formatNumber(byteSize / 1e6, 1)} MB`,
    formatCount: formatNumber,
  };
}
