import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { PickedVideo } from "../../services/media";
import { usePalette } from "../../ui/palette";
import { useVideoFramesQuery } from "./queries";

const FRAME_COUNT = 8;

/** Fills its parent with evenly spaced frames. The cells stay plain until they have loaded. */
export function Filmstrip({ video }: { video: PickedVideo }): ReactElement {
  const palette = usePalette();
  const timesMs = Array.from({ length: FRAME_COUNT }, (_, index) =>
    Math.round(((index + 0.5) * video.durationMs) / FRAME_COUNT),
  );
  const { currentData: frameUris } = useVideoFramesQuery({ videoUri: video.uri, timesMs });
  return (
    <View style={styles.strip}>
      {timesMs.map((timeMs, index) => (
        <View key={timeMs} style={[styles.frame, { backgroundColor: palette.divider }]}>
          <Image
            source={frameUris?.[index]}
            accessibilityLabel=""
            contentFit="cover"
            style={styles.frame}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { position: "absolute", inset: 0, flexDirection: "row", gap: 1, pointerEvents: "none" },
  frame: { flex: 1 },
});
