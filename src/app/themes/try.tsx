import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import {
  type ThemeTrialParams,
  ThemeTrialScreen,
} from "../../features/themes/trial/ThemeTrialScreen";

export default function ThemeTrialRoute(): ReactElement {
  const { themeId, name, rules } = useLocalSearchParams<ThemeTrialParams>();
  return <ThemeTrialScreen themeId={themeId} name={name} rules={rules} />;
}
