import { useMemo } from "react";
import { useLocaleQuery } from "../../store/queries";

import { useRuntime } from "../../store/StoreProvider";
import { useSettings } from "../settings/useSettings";
import { createFormat, type Format } from "./createFormat";

export type { Format };

/** Formats values by the phone's locale and clock style, and the chosen temperature unit. */
export function useFormat(): Format {
  const { phone, clock } = useRuntime().services;
  const { unit } = useSettings();
  // The user can change the clock style in the system settings while the app is in the background.
  const { data: locale } = useLocaleQuery(undefined, { refetchOnFocus: true });
  return useMemo(
    () => createFormat(locale ?? phone.getLocale(), unit, () => clock.now()),
    [locale, phone, clock, unit],
  );
}
