import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { strings } from "../../../i18n";
import { Icon } from "../../../ui/Icon";
import { usePalette } from "../../../ui/palette";
import { Text } from "../../../ui/Text";
import { radius, spacing } from "../../../ui/tokens";
import { Touchable } from "../../../ui/Touchable";

const text = strings.rules.controls;

interface PickerFieldProps {
  label: string;
  value: string;
  onPress: () => void;
}

/** Shows a time or a date, and opens its picker. */
export function PickerField({ label, value, onPress }: PickerFieldProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={text.field(label, value)}
      onPress={onPress}
      style={[styles.field, { backgroundColor: palette.control }]}
    >
      <View style={styles.fieldTexts}>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text variant="headline">{value}</Text>
      </View>
      <Icon name="edit" size={18} color="secondary" />
    </Touchable>
  );
}

export type RangeEnd = "from" | "to";

interface RangeFieldsProps {
  /** Each `position` is a share of the day or the year, from 0 to 1. */
  ends: Record<RangeEnd, { value: string; position: number }>;
  /** Evenly spaced from the start of the track. */
  tickLabels: readonly string[];
  onPress: (end: RangeEnd) => void;
}

/** The two ends of a range that may wrap, above a track that draws it. */
export function RangeFields({ ends, tickLabels, onPress }: RangeFieldsProps): ReactElement {
  const palette = usePalette();
  const start = ends.from.position;
  const end = ends.to.position;
  const spans =
    start <= end
      ? [{ start, end }]
      : [
          { start: 0, end },
          { start, end: 1 },
        ];
  return (
    <>
      <View style={styles.fields}>
        <PickerField label={text.from} value={ends.from.value} onPress={() => onPress("from")} />
        <PickerField label={text.to} value={ends.to.value} onPress={() => onPress("to")} />
      </View>
      <View aria-hidden style={styles.diagram}>
        <View style={[styles.track, { backgroundColor: palette.control }]}>
          {spans.map((span, index) => (
            <View
              key={index}
              style={[
                styles.span,
                {
                  left: `${span.start * 100}%`,
                  width: `${(span.end - span.start) * 100}%`,
                  backgroundColor: palette.accent,
                },
              ]}
            />
          ))}
        </View>
        <View style={styles.ticks}>
          {tickLabels.map((label) => (
            <Text
              key={label}
              variant="captionSmall"
              color="secondary"
              maxFontSizeMultiplier={1.2}
              style={styles.tick}
            >
              {label}
            </Text>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", gap: spacing.sm },
  field: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
  },
  fieldTexts: { flex: 1 },
  diagram: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  track: { height: 8, borderRadius: radius.full, overflow: "hidden" },
  span: { position: "absolute", top: 0, bottom: 0, borderRadius: radius.full },
  ticks: { flexDirection: "row" },
  tick: { flex: 1 },
});
