import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { strings } from "../../i18n";
import type { PickedVideo } from "../../services/media";
import { Slider } from "../../ui/Slider";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import {
  type ClipRange,
  getSection,
  MAX_SECTION_DURATION_MS,
  type RangePart,
  shiftRange,
} from "./clipSettings";
import { Filmstrip } from "./Filmstrip";
import { formatClipDuration, formatTimestamp } from "./formatClip";
import { TrimBar } from "./TrimBar";

interface TrimTimelineProps {
  video: PickedVideo;
  range: ClipRange;
  positionMs: SharedValue<number>;
  onRangeChange: (range: ClipRange, movedPart: RangePart) => void;
  onDraggingChange: (isDragging: boolean) => void;
}

/**
 * The trim bar with its times. The bar spans one section of a long video, so that a handle stays
 * precise, and a slider moves that section together with the selection.
 */
export function TrimTimeline({
  video,
  range,
  onRangeChange,
  ...barProps
}: TrimTimelineProps): ReactElement {
  const [section, setSection] = useState(() => getSection(range.startMs, video.durationMs));
  // Trails `section` during a slide, because each frame takes a decode.
  const [settledSection, setSettledSection] = useState(section);
  const lastSectionStartS = Math.ceil((video.durationMs - MAX_SECTION_DURATION_MS) / 1000);

  function moveSection(startS: number): void {
    const nextSection = getSection(startS * 1000, video.durationMs);
    setSection(nextSection);
    onRangeChange(shiftRange(range, nextSection.startMs - section.startMs), "whole");
  }

  return (
    <>
      {lastSectionStartS > 0 && (
        <Slider
          variant="capsule"
          icon="movie"
          label={strings.video.section}
          value={Math.ceil(settledSection.startMs / 1000)}
          minimumValue={0}
          maximumValue={lastSectionStartS}
          step={1}
          formatValue={(startS) => formatTimestamp(startS * 1000)}
          onValueChange={moveSection}
          onSlidingComplete={(startS) =>
            setSettledSection(getSection(startS * 1000, video.durationMs))
          }
        />
      )}
      <View style={styles.timeline}>
        <TrimBar section={section} range={range} onRangeChange={onRangeChange} {...barProps}>
          <Filmstrip videoUri={video.uri} section={settledSection} />
        </TrimBar>
        <View style={styles.times}>
          <Text variant="caption" color="secondary" style={styles.time}>
            {formatTimestamp(range.startMs)}
          </Text>
          <Text variant="label" style={styles.time}>
            {formatClipDuration(range)}
          </Text>
          <Text variant="caption" color="secondary" style={styles.time}>
            {formatTimestamp(range.endMs)}
          </Text>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: spacing.sm, marginHorizontal: -spacing.md },
  times: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg,
  },
  time: { fontVariant: ["tabular-nums"] },
});
