import { useMemo } from "react";

import { useRuntime } from "../../store/StoreProvider";
import { useSettings } from "../settings/useSettings";
import { createFormat, type Format } from "./createFormat";

export type { Format };

/** Formats values by the phone's locale and clock style, and the chosen temperature unit. */
export function useFormat(): Format {
  const { phone, clock } = useRuntime().services;
  const { unit } = useSettings();
  return useMemo(
    () => createFormat(phone.getLocale(), unit, () => clock.now()),
    [phone, clock, unit],
  );
}
