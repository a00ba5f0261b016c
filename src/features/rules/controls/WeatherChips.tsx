import type { ReactElement } from "react";

import { type WeatherState, weatherStateSchema } from "../../../domain/weather";
import { strings } from "../../../i18n";
import { Chip, ChipGroup } from "../../../ui/Chip";
import { WEATHER_ICONS } from "../conditionIcons";
import { controlStyles } from "./ControlPanel";

interface WeatherChipsProps {
  role: "radio" | "checkbox";
  selection: readonly WeatherState[];
  onPress: (state: WeatherState) => void;
}

export function WeatherChips({ role, selection, onPress }: WeatherChipsProps): ReactElement {
  return (
    <ChipGroup>
      {weatherStateSchema.options.map((state) => (
        <Chip
          key={state}
          role={role}
          icon={WEATHER_ICONS[state]}
          label={strings.conditions.weather[state].name}
          isSelected={selection.includes(state)}
          onPress={() => onPress(state)}
          style={controlStyles.gridChip}
        />
      ))}
    </ChipGroup>
  );
}
