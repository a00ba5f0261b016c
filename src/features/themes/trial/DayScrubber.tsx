import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Rule } from "../../../domain/theme";
import type { Readings } from "../../../engine/types";
import { strings } from "../../../i18n";
import { Card } from "../../../ui/Card";
import { Slider, type SliderProps } from "../../../ui/Slider";
import { Thumbnail } from "../../../ui/Thumbnail";
import { radius, spacing } from "../../../ui/tokens";
import { useFormat } from "../../format/useFormat";
import type { SourceSummary } from "../../library/queries";
import { MINUTES_PER_DAY } from "../../rules/dayPart";
import { findSource } from "../../rules/sources";
import { useDaySegmentsQuery } from "../queries";
import { listConditionTypes, SCRUBBER_STEP_MIN } from "./scenario";

function toTimeOfDay(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, "0")).join(":");
}

interface DayScrubberProps {
  rules: readonly Rule[];
  sources: readonly SourceSummary[];
  /** The scenario at the start of its day, so that scrubbing does not recompute the strip. */
  dayReadings: Readings;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

type DayStripProps = Pick<DayScrubberProps, "rules" | "sources" | "dayReadings">;

function DayStrip({ rules, sources, dayReadings }: DayStripProps): ReactElement {
  const { data: segments = [] } = useDaySegmentsQuery({ rules, readings: dayReadings });
  return (
    <View aria-hidden style={styles.strip}>
      {segments.map(({ ruleId, hourCount }, index) => {
        const rule = rules.find(({ id }) => id === ruleId);
        return (
          <Thumbnail
            key={index}
            source={rule && findSource(sources, rule)?.thumbnails[0]}
            placeholderIcon="remove"
            borderRadius={radius.thumbnail / 2}
            style={{ flex: hourCount }}
          />
        );
      })}
    </View>
  );
}

/** A 24-hour slider, over a strip of the day's pictures if they depend on the time. */
export function DayScrubber({
  minuteOfDay,
  onChange,
  ...stripProps
}: DayScrubberProps): ReactElement {
  const { formatTimeOfDay } = useFormat();
  const types = listConditionTypes(stripProps.rules);
  const sliderProps: SliderProps = {
    icon: "schedule",
    label: strings.themes.trial.timeOfDay,
    value: minuteOfDay,
    minimumValue: 0,
    maximumValue: MINUTES_PER_DAY - SCRUBBER_STEP_MIN,
    step: SCRUBBER_STEP_MIN,
    formatValue: (minute) => formatTimeOfDay(toTimeOfDay(minute)),
    onValueChange: onChange,
  };
  if (!types.has("time") && !types.has("daylight")) {
    return <Slider variant="capsule" {...sliderProps} />;
  }
  return (
    <Card>
      <Slider style={styles.slider} {...sliderProps} />
      <DayStrip {...stripProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  slider: { paddingTop: spacing.md, paddingBottom: 0 },
  strip: {
    height: 36,
    flexDirection: "row",
    gap: 2,
    marginHorizontal: spacing.lg,
    marginTop: -spacing.sm,
    marginBottom: spacing.md,
  },
});
