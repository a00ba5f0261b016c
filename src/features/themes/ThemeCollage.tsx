import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LIVE_CATEGORY_ID } from "../../domain/category";
import type { Condition } from "../../domain/condition";
import type { Rule } from "../../domain/theme";
import { strings } from "../../i18n";
import { Icon } from "../../ui/Icon";
import { Surface } from "../../ui/palette";
import { Text } from "../../ui/Text";
import { ThumbnailCollage } from "../../ui/ThumbnailCollage";
import { getScrimColor, radius, SCRIM_OPACITY, spacing } from "../../ui/tokens";
import { getCategoryCover } from "../downloads/packCatalog";
import { type Format, useFormat } from "../format/useFormat";
import type { SourceSummary } from "../library/queries";
import { getConditionIcon } from "../rules/conditionIcons";
import { findSource } from "../rules/sources";

const MAX_COLUMN_COUNT = 7;
const MAX_TIME_LABEL_COUNT = 5;

/** The Charging template's live category is empty until activation, so it has an illustration. */
function getEmptySourcePicture({ sourceId }: Rule): number | null {
  return sourceId === LIVE_CATEGORY_ID ? getCategoryCover("abstract") : null;
}

/** A single rule shows several of its pictures; otherwise each rule shows its first. */
function listColumns(rules: readonly Rule[], sources: readonly SourceSummary[]) {
  return rules.slice(0, MAX_COLUMN_COUNT).flatMap((rule) => {
    const thumbnails = findSource(sources, rule)?.thumbnails ?? [];
    const pictures = rules.length === 1 && thumbnails.length > 0 ? thumbnails : [thumbnails[0]];
    return pictures.map((picture) => ({
      picture: picture ?? getEmptySourcePicture(rule),
      condition: rule.condition,
    }));
  });
}

/** A few characters that say more than the condition's icon, if they fit the column. */
function findShortLabel({ type, params }: Condition, columnCount: number, format: Format) {
  const { shortDate, shortMonth, shortWeekday } = strings.conditions;
  const isWide = columnCount <= MAX_TIME_LABEL_COUNT;
  if (type === "weekday" && params.days.length === 1) return params.days.map(shortWeekday).join();
  if (type === "dateRange") return shortMonth(params.from.month);
  if (type === "event" && isWide) return shortDate(params);
  if (type === "time" && isWide) return format.formatTimeOfDay(params.from);
  return null;
}

interface ThemeCollageProps {
  rules: readonly Rule[];
  sources: readonly SourceSummary[];
}

/** The theme's pictures side by side, each marked with when it shows. */
export function ThemeCollage({ rules, sources }: ThemeCollageProps): ReactElement {
  const format = useFormat();
  const columns = listColumns(rules, sources);
  return (
    <View aria-hidden>
      <ThumbnailCollage height={148} sources={columns.map(({ picture }) => picture)} />
      <Surface kind="wallpaper">
        <View style={styles.marks}>
          {columns.map(({ condition }, index) => {
            const label = findShortLabel(condition, columns.length, format);
            return (
              <View key={index} style={styles.column}>
                {condition.type !== "always" && (
                  <View style={styles.mark}>
                    {label === null ? (
                      <Icon name={getConditionIcon(condition)} size={16} />
                    ) : (
                      <Text variant="captionSmall" allowFontScaling={false} numberOfLines={1}>
                        {label}
                      </Text>
                    )}
                  </View>
                )}
              </View>
            );
          })}
        </View>
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { position: "absolute", left: 0, right: 0, bottom: spacing.sm, flexDirection: "row" },
  column: { flex: 1, alignItems: "center" },
  mark: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.full,
    backgroundColor: getScrimColor(SCRIM_OPACITY),
  },
});
