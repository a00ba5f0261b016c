import { useEffect, useState } from "react";

import { getRuleConditions, type Rule } from "../../domain/theme";
import { getThemeNeeds } from "../../domain/themeNeeds";
import { MINUTE_MS } from "../../domain/time";
import type { Readings } from "../../engine/types";
import { logFailure } from "../../services/logger";
import { useLocationQuery, useReadingsQuery } from "../../store/queries";
import { useRuntime } from "../../store/StoreProvider";

/** The present readings, kept current for the inputs that `rules` use. Undefined while loading. */
export function useLiveReadings(rules: readonly Rule[]): Readings | undefined {
  const { engine, services } = useRuntime();
  const { data: readings } = useReadingsQuery(undefined, {
    pollingInterval: MINUTE_MS,
    refetchOnMountOrArgChange: true,
  });
  const { data: location } = useLocationQuery();
  const [sensorReadings, setSensorReadings] = useState<Partial<Readings>>({});
  const { weather: usesWeather, lightSensor: usesLight } = getThemeNeeds(rules);
  const usesMotion = rules.flatMap(getRuleConditions).some(({ type }) => type === "motion");

  useEffect(() => {
    if (!usesWeather || !location) return;
    engine.refreshWeather().catch((cause: unknown) => logFailure("refreshWeather failed", cause));
  }, [engine, usesWeather, location]);

  useEffect(() => {
    const { sensors } = services;
    // Keeping the object for an equal value avoids a render for each sample.
    const setReading = (field: "lux" | "peakG", value: number): void =>
      setSensorReadings((current) =>
        current[field] === value ? current : { ...current, [field]: value },
      );
    const subscriptions = [
      sensors.onPower((power) => setSensorReadings((current) => ({ ...current, ...power }))),
      usesLight ? sensors.onLight((lux) => setReading("lux", Math.round(lux))) : null,
      usesMotion ? sensors.onAcceleration((g) => setReading("peakG", Number(g.toFixed(1)))) : null,
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
  }, [services, usesLight, usesMotion]);

  return readings && { ...readings, ...sensorReadings };
}
