import type { ReactElement } from "react";

import { strings } from "../../../i18n";
import { useFormat } from "../../format/useFormat";
import { listWeekdays } from "../calendar";
import { OptionGrid } from "./OptionGrid";

interface WeekdayTogglesProps {
  role: "radio" | "checkbox";
  selection: readonly number[];
  onPress: (weekday: number) => void;
}

export function WeekdayToggles(props: WeekdayTogglesProps): ReactElement {
  const { locale } = useFormat();
  return (
    <OptionGrid
      isFilled
      options={listWeekdays(locale.firstWeekday)}
      maxColumnCount={7}
      getLabel={strings.conditions.shortWeekday}
      getAccessibilityLabel={strings.conditions.weekday}
      {...props}
    />
  );
}
