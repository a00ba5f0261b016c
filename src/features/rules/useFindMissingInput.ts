import type { ConditionType } from "../../domain/condition";
import { useLocationQuery } from "../../store/queries";
import { useSensorAvailabilityQuery } from "./queries";

export type MissingInput = "location" | "lightSensor" | "accelerometer";

/** Returns a function that names what this phone lacks to evaluate a condition type. */
export function useFindMissingInput(): (type: ConditionType) => MissingInput | null {
  const { data: location } = useLocationQuery();
  const { data: sensors } = useSensorAvailabilityQuery();
  return (type) => {
    switch (type) {
      case "weather":
      case "temperature":
      case "daylight":
        return location === null ? "location" : null;
      case "light":
        return sensors?.light === false ? "lightSensor" : null;
      case "motion":
        return sensors?.accelerometer === false ? "accelerometer" : null;
      default:
        return null;
    }
  };
}
