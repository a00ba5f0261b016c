import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import type { Rule } from "../../../domain/theme";
import { strings } from "../../../i18n";
import { Chip, ChipGroup } from "../../../ui/Chip";
import { spacing } from "../../../ui/tokens";
import { isSameAnnualDate } from "../../rules/calendar";
import { CONDITION_TYPE_ICONS } from "../../rules/conditionIcons";
import { BatterySlider, LuxSlider, TemperatureSlider } from "../../rules/controls/ReadingSliders";
import { WeatherChips } from "../../rules/controls/WeatherChips";
import { WeekdayToggles } from "../../rules/controls/WeekdayToggles";
import { listConditionTypes, listRuleDates, type Scenario } from "./scenario";

const typeNames = strings.conditions.types;

/** Beyond this share of the window the controls scroll, so that the picture stays visible. */
const MAX_HEIGHT_SHARE = 0.21;

const SWITCHES = [
  { type: "charging", field: "isCharging", label: typeNames.charging },
  { type: "darkMode", field: "isDarkMode", label: typeNames.darkMode },
  { type: "motion", field: "isMoving", label: strings.themes.trial.moving },
] as const;

const SLIDERS = [
  { type: "temperature", field: "tempC", ReadingSlider: TemperatureSlider },
  { type: "light", field: "lux", ReadingSlider: LuxSlider },
  { type: "battery", field: "batteryPercent", ReadingSlider: BatterySlider },
] as const;

interface ScenarioControlsProps {
  rules: readonly Rule[];
  scenario: Scenario;
  /** The weekday that the scenario falls on, whether chosen or implied by the date. */
  weekday: number;
  onChange: (patch: Partial<Scenario>) => void;
}

/** One control for each condition type that the rules use. */
export function ScenarioControls({
  rules,
  scenario,
  weekday,
  onChange,
}: ScenarioControlsProps): ReactElement {
  const types = listConditionTypes(rules);
  const dates = listRuleDates(rules);
  const switches = SWITCHES.filter(({ type }) => types.has(type));
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_SHARE;
  return (
    <ScrollView
      nestedScrollEnabled
      persistentScrollbar
      style={[styles.scrollView, { maxHeight }]}
      contentContainerStyle={styles.content}
    >
      {types.has("weather") && (
        <WeatherChips
          role="radio"
          selection={[scenario.weatherState]}
          onPress={(weatherState) => onChange({ weatherState })}
        />
      )}
      {dates.length > 0 && (
        <ChipGroup isScrollable style={styles.chipLine}>
          <Chip
            role="radio"
            label={strings.themes.trial.today}
            isSelected={scenario.date === null}
            onPress={() => onChange({ date: null })}
          />
          {dates.map((date) => (
            <Chip
              key={strings.conditions.date(date)}
              role="radio"
              label={strings.conditions.shortDate(date)}
              accessibilityLabel={strings.conditions.date(date)}
              isSelected={scenario.date !== null && isSameAnnualDate(scenario.date, date)}
              onPress={() => onChange({ date })}
            />
          ))}
        </ChipGroup>
      )}
      {types.has("weekday") && (
        <WeekdayToggles
          role="radio"
          selection={[weekday]}
          onPress={(day) => onChange({ weekday: day })}
        />
      )}
      {switches.length > 0 && (
        <ChipGroup>
          {switches.map(({ type, field, label }) => (
            <Chip
              key={type}
              role="checkbox"
              icon={CONDITION_TYPE_ICONS[type]}
              label={label}
              isSelected={scenario[field]}
              onPress={() => onChange({ [field]: !scenario[field] })}
            />
          ))}
        </ChipGroup>
      )}
      {SLIDERS.filter(({ type }) => types.has(type)).map(({ type, field, ReadingSlider }) => (
        <ReadingSlider
          key={type}
          variant="capsule"
          style={styles.slider}
          icon={CONDITION_TYPE_ICONS[type]}
          label={typeNames[type]}
          value={scenario[field]}
          onValueChange={(value) => onChange({ [field]: value })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The dates scroll to the screen's edges, and the chips' touch targets overlap the gaps.
  scrollView: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  content: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  chipLine: { marginHorizontal: -spacing.lg },
  slider: { marginVertical: 2 },
});
