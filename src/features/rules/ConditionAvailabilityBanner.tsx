import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Condition, ConditionType } from "../../domain/condition";
import { strings } from "../../i18n";
import { Banner } from "../../ui/Banner";
import { DEFAULT_CONDITIONS } from "./ruleDraft";
import { useFindMissingInput } from "./useFindMissingInput";

const text = strings.rules.unavailable;

interface ConditionAvailabilityBannerProps {
  type: ConditionType;
  onReplace: (condition: Condition) => void;
  onChooseType: () => void;
}

/** Says why this phone cannot evaluate a condition type, and offers the remedy. */
export function ConditionAvailabilityBanner({
  type,
  onReplace,
  onChooseType,
}: ConditionAvailabilityBannerProps): ReactElement | null {
  const missingInput = useFindMissingInput()(type);
  if (!missingInput) return null;
  const remedies = {
    location: { label: text.setLocation, onPress: () => router.push("/settings/location") },
    lightSensor: { label: text.useDaylight, onPress: () => onReplace(DEFAULT_CONDITIONS.daylight) },
    accelerometer: { label: text.chooseAnother, onPress: onChooseType },
  };
  return <Banner tone="warning" message={text[missingInput]} action={remedies[missingInput]} />;
}
