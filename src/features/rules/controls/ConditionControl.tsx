import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Condition } from "../../../domain/condition";
import { weatherStateSchema } from "../../../domain/weather";
import { strings } from "../../../i18n";
import type { IconName } from "../../../ui/Icon";
import { SegmentedControl } from "../../../ui/SegmentedControl";
import { spacing } from "../../../ui/tokens";
import { listWeekdays } from "../calendar";
import { toggleOption } from "../ruleDraft";
import { ControlPanel } from "./ControlPanel";
import { DateRangeControl, EventControl } from "./DateControls";
import { AccelerationSlider, BatterySlider, LuxSlider, TemperatureSlider } from "./ReadingSliders";
import { TimeWindowControl } from "./TimeWindowControl";
import { WeatherChips } from "./WeatherChips";
import { WeekdayToggles } from "./WeekdayToggles";

const text = strings.rules.controls;

type BooleanOption = { label: string; icon: IconName };

const BOOLEAN_OPTIONS = {
  daylight: [
    { label: text.day, icon: "sunny" },
    { label: text.night, icon: "bedtime" },
  ],
  light: [
    { label: text.dark, icon: "light_off" },
    { label: text.light, icon: "lightbulb" },
  ],
  temperature: [
    { label: text.cold, icon: "ac_unit" },
    { label: text.warm, icon: "local_fire_department" },
  ],
  charging: [
    { label: text.charging, icon: "power" },
    { label: text.notCharging, icon: "power_off" },
  ],
  darkMode: [
    { label: text.dark, icon: "dark_mode" },
    { label: text.light, icon: "light_mode" },
  ],
} satisfies Record<string, [trueOption: BooleanOption, falseOption: BooleanOption]>;

interface BooleanControlProps {
  type: keyof typeof BOOLEAN_OPTIONS;
  value: boolean;
  onChange: (value: boolean) => void;
}

function BooleanControl({ type, value, onChange }: BooleanControlProps): ReactElement {
  const [trueOption, falseOption] = BOOLEAN_OPTIONS[type];
  return (
    <SegmentedControl
      isInCard
      label={strings.conditions.types[type]}
      options={[
        { value: "true", ...trueOption },
        { value: "false", ...falseOption },
      ]}
      value={String(value)}
      onValueChange={(option) => onChange(option === "true")}
    />
  );
}

interface ConditionControlProps {
  condition: Condition;
  onChange: (condition: Condition) => void;
}

export function ConditionControl({
  condition: { type, params },
  onChange,
}: ConditionControlProps): ReactElement | null {
  switch (type) {
    case "weather":
      return (
        <ControlPanel>
          <WeatherChips
            role="checkbox"
            selection={params.states}
            onPress={(state) => {
              const states = toggleOption(weatherStateSchema.options, params.states, state);
              onChange({ type, params: { states } });
            }}
          />
        </ControlPanel>
      );
    case "daylight":
      return (
        <ControlPanel hint={text.daylightHint}>
          <BooleanControl
            type={type}
            value={params.isDay}
            onChange={(isDay) => onChange({ type, params: { isDay } })}
          />
        </ControlPanel>
      );
    case "light":
      return (
        <ControlPanel hint={text.lightHint}>
          <BooleanControl
            type={type}
            value={params.below}
            onChange={(below) => onChange({ type, params: { ...params, below } })}
          />
          <LuxSlider
            label={params.below ? text.below : text.atLeast}
            value={params.lux}
            onValueChange={(lux) => onChange({ type, params: { ...params, lux } })}
            style={styles.slider}
          />
        </ControlPanel>
      );
    case "temperature":
      return (
        <ControlPanel>
          <BooleanControl
            type={type}
            value={params.below}
            onChange={(below) => onChange({ type, params: { ...params, below } })}
          />
          <TemperatureSlider
            label={params.below ? text.below : text.atLeast}
            value={params.tempC}
            onValueChange={(tempC) => onChange({ type, params: { ...params, tempC } })}
            style={styles.slider}
          />
        </ControlPanel>
      );
    case "time":
      return (
        <TimeWindowControl params={params} onChange={(next) => onChange({ type, params: next })} />
      );
    case "weekday":
      return (
        <ControlPanel>
          <WeekdayToggles
            role="checkbox"
            selection={params.days}
            onPress={(day) =>
              onChange({ type, params: { days: toggleOption(listWeekdays(0), params.days, day) } })
            }
          />
        </ControlPanel>
      );
    case "event":
      return <EventControl params={params} onChange={(next) => onChange({ type, params: next })} />;
    case "dateRange":
      return (
        <DateRangeControl params={params} onChange={(next) => onChange({ type, params: next })} />
      );
    case "charging":
      return (
        <ControlPanel>
          <BooleanControl
            type={type}
            value={params.charging}
            onChange={(charging) => onChange({ type, params: { charging } })}
          />
        </ControlPanel>
      );
    case "battery":
      return (
        <ControlPanel>
          <BatterySlider
            label={text.below}
            value={params.belowPercent}
            onValueChange={(belowPercent) => onChange({ type, params: { belowPercent } })}
            style={styles.slider}
          />
        </ControlPanel>
      );
    case "darkMode":
      return (
        <ControlPanel>
          <BooleanControl
            type={type}
            value={params.isDark}
            onChange={(isDark) => onChange({ type, params: { isDark } })}
          />
        </ControlPanel>
      );
    case "motion":
      return (
        <ControlPanel hint={text.motionHint}>
          <AccelerationSlider
            label={text.above}
            value={params.g}
            onValueChange={(g) => onChange({ type, params: { g } })}
            style={styles.slider}
          />
        </ControlPanel>
      );
    case "always":
      return null;
  }
}

const styles = StyleSheet.create({
  slider: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: 0 },
});
