import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "../../ui/palette";
import type { ClipRange } from "./clipSettings";
import { useVideoFramesQuery } from "./queries";

const FRAME_COUNT = 8;

/** Fills its parent with evenly spaced frames. The cells stay plain until they have loaded. */
export function Filmstrip({
  videoUri,
  section,
}: {
  videoUri: string;
  section: ClipRange;
}): ReactElement {
  const palette = usePalette();
  const frameSpacingMs = (section.endMs - section.startMs) / FRAME_COUNT;
  const timesMs = Array.from({ length: FRAME_COUNT }, (_, index) =>
    Math.round(section.startMs + (index + 0.5) * frameSpacingMs),
  );
  const { currentData: frameUris } = useVideoFramesQuery({ videoUri, timesMs });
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
