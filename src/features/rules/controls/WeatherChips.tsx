import type { ComponentProps, ReactElement } from "react";

import { type WeatherState, weatherStateSchema } from "../../../domain/weather";
import { strings } from "../../../i18n";
import { Chip, ChipGroup } from "../../../ui/Chip";
import { WEATHER_ICONS } from "../conditionIcons";
import { controlStyles } from "./ControlPanel";

interface WeatherChipsProps extends Omit<ComponentProps<typeof ChipGroup>, "children"> {
  role: "radio" | "checkbox";
  selection: readonly WeatherState[];
  onPress: (state: WeatherState) => void;
}

export function WeatherChips({
  role,
  selection,
  onPress,
  ...groupProps
}: WeatherChipsProps): ReactElement {
  return (
    <ChipGroup {...groupProps}>
      {weatherStateSchema.options.map((state) => (
        <Chip
          key={state}
          role={role}
          icon={WEATHER_ICONS[state]}
          label={strings.conditions.weather[state].name}
          isSelected={selection.includes(state)}
          onPress={() => onPress(state)}
          style={!groupProps.isScrollable && controlStyles.gridChip}
        />
      ))}
    </ChipGroup>
  );
}
