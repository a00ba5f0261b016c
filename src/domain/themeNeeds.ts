import type { ConditionType } from "./condition";
import { getRuleConditions, type Rule, type Trigger } from "./theme";

/** What a set of rules requires from the phone. */
export interface ThemeNeeds {
  weather: boolean;
  location: boolean;
  lightSensor: boolean;
  accelerometer: boolean;
  /** The rules use an event that only a running process receives. */
  triggerService: boolean;
}

export function getThemeNeeds(rules: readonly Rule[]): ThemeNeeds {
  const inputs = new Set<ConditionType | Trigger>(
    rules.flatMap((rule) => [...getRuleConditions(rule).map(({ type }) => type), ...rule.triggers]),
  );
  const usesAny = (...names: (ConditionType | Trigger)[]): boolean =>
    names.some((name) => inputs.has(name));

  return {
    weather: usesAny("weather", "temperature"),
    location: usesAny("weather", "temperature", "daylight"),
    lightSensor: usesAny("light"),
    accelerometer: usesAny("motion", "shake"),
    triggerService: usesAny(
      "unlock",
      "shake",
      "light",
      "motion",
      "charging",
      "battery",
      "darkMode",
    ),
  };
}
