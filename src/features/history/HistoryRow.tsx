import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { strings } from "../../i18n";
import { Card, Divider } from "../../ui/Card";
import { Row } from "../../ui/Row";
import { Text } from "../../ui/Text";
import { Thumbnail } from "../../ui/Thumbnail";
import { spacing } from "../../ui/tokens";
import { useFormat } from "../format/useFormat";
import { openWallpaper } from "../home/openWallpaper";
import { describeRuleBriefly } from "../rules/describeConditions";
import type { DayRow } from "./markDayEdges";
import type { HistoryItem } from "./queries";

const text = strings.history;

export function HistoryRow({
  entry,
  isFirstOfDay,
  isLastOfDay,
}: DayRow<HistoryItem>): ReactElement {
  const format = useFormat();
  const { wallpaperId, failureCode, rule } = entry;
  const atMs = Date.parse(entry.at);
  const details = [
    rule && describeRuleBriefly(rule, format),
    text.causes[entry.cause],
    text.targets[entry.target],
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <View>
      {isFirstOfDay && (
        <Text role="heading" variant="label" color="secondary" style={styles.heading}>
          {format.formatDay(atMs)}
        </Text>
      )}
      <Card style={[!isFirstOfDay && styles.squareTop, !isLastOfDay && styles.squareBottom]}>
        {!isFirstOfDay && <Divider />}
        <Row
          leading={
            <Thumbnail
              source={entry.thumbUri}
              width={40}
              height={56}
              placeholderIcon={failureCode ? "error" : "hide_image"}
            />
          }
          title={entry.title ?? (failureCode ? text.nothingPicked : text.deletedWallpaper)}
          error={failureCode ? text.failures[failureCode] : undefined}
          subtitle={details}
          value={format.formatTime(atMs)}
          onPress={wallpaperId === null ? undefined : () => openWallpaper(wallpaperId)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
