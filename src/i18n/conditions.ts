import type { AnnualDate, ConditionType } from "../domain/condition";
import type { WeatherState } from "../domain/weather";

const types: Record<ConditionType, string> = {
  weather: "Weather",
  daylight: "Day or night",
  time: "Time",
  weekday: "Day of week",
  event: "Date",
  dateRange: "Date range",
  temperature: "Temperature",
  light: "Room light",
  charging: "Charging",
  battery: "Low battery",
  darkMode: "Dark mode",
  motion: "Movement",
  always: "Always",
};

/** `verb` follows "when it", and `state` follows "it is". */
const weather: Record<WeatherState, { name: string; verb: string; state: string }> = {
  clear: { name: "Clear", verb: "is clear", state: "clear" },
  cloudy: { name: "Cloudy", verb: "is cloudy", state: "cloudy" },
  rain: { name: "Rain", verb: "rains", state: "raining" },
  storm: { name: "Storm", verb: "storms", state: "stormy" },
  snow: { name: "Snow", verb: "snows", state: "snowing" },
  fog: { name: "Fog", verb: "is foggy", state: "foggy" },
};

const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
];

const MONTH_NAMES = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
];

const getWeekdayName = (weekday: number): string => WEEKDAY_NAMES[weekday] ?? "";
const getMonthName = (month: number): string => MONTH_NAMES[month - 1] ?? "";

function joinWords(words: readonly string[], conjunction: string): string {
  if (words.length < 2) return words.join("");
  return `${words.slice(0, -1).join(", ")} ${conjunction} ${words.at(-1)}`;
}

export const conditions = {
  types,
  weather,
  weekday: getWeekdayName,
  shortWeekday: (weekday: number): string => getWeekdayName(weekday).slice(0, 3),
  month: getMonthName,
  shortMonth: (month: number): string => getMonthName(month).slice(0, 3),
  date: ({ day, month }: AnnualDate): string => `${day} ${getMonthName(month)}`,
  shortDate: ({ day, month }: AnnualDate): string => `${day} ${getMonthName(month).slice(0, 3)}`,
  lux: (lux: number): string => `${Math.round(lux)} lux`,
  percent: (percent: number): string => `${Math.round(percent)}%`,
  acceleration: (g: number): string => `${g.toFixed(1)} g`,
  anyOf: (words: readonly string[]): string => joinWords(words, "or"),
  allOf: (words: readonly string[]): string => joinWords(words, "and"),

  /** Short names in lower case, because a rule joins them: "Rain and night". */
  labels: {
    day: "day",
    night: "night",
    morning: "morning",
    afternoon: "afternoon",
    evening: "evening",
    range: (from: string, to: string): string => `${from} to ${to}`,
    namedRange: (name: string, range: string): string => `${name}, ${range}`,
    workdays: "weekdays",
    weekend: "weekends",
    everyDay: "every day",
    noDay: "no day",
    noWeather: "no weather",
    darkerThan: (lux: string): string => `darker than ${lux}`,
    brighterThan: (lux: string): string => `${lux} or brighter`,
    colderThan: (temperature: string): string => `below ${temperature}`,
    warmerThan: (temperature: string): string => `${temperature} or warmer`,
    charging: "charging",
    notCharging: "not charging",
    batteryBelow: (percent: string): string => `battery below ${percent}`,
    darkMode: "dark mode",
    lightMode: "light mode",
    movingAbove: (acceleration: string): string => `moving above ${acceleration}`,
    always: "always",
  },

  /** Each follows "when", "yes," or "no,". */
  clauses: {
    it: (verb: string): string => `it ${verb}`,
    itIs: (state: string): string => `it is ${state}`,
    roomIs: (level: string): string => `the room is ${level}`,
    between: (from: string, to: string): string => `it is between ${from} and ${to}`,
    workday: "it is a weekday",
    weekend: "it is the weekend",
    anyDay: "it is any day",
    incomplete: "…",
    phoneIs: (state: string): string => `the phone is ${state}`,
    phoneIsIn: (mode: string): string => `the phone is in ${mode}`,
    batteryBelow: (percent: string): string => `the battery is below ${percent}`,
    batteryAt: (percent: string): string => `the battery is at ${percent}`,
    phoneMoved: "the phone has just moved",
    phoneIsStill: "the phone has not moved enough",
    always: "it always applies",
  },

  sentence: (clauses: string, sourceName: string): string => `When ${clauses}, show ${sourceName}`,
  alwaysSentence: (sourceName: string): string => `Always show ${sourceName}`,
  weatherReading: (state: string, temperature: string): string => `${state}, ${temperature}`,

  results: {
    match: (clause: string): string => `yes, ${clause}`,
    noMatch: (clause: string): string => `no, ${clause}`,
    noLocation: "Needs your location",
    noWeather: "No weather report yet",
    staleWeather: (hourCount: number): string =>
      hourCount < 48
        ? `Weather is ${hourCount} hours old`
        : `Weather is ${Math.floor(hourCount / 24)} days old`,
    noReading: "No reading from the sensor yet",
  },
};
