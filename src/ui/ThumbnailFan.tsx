import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Thumbnail, type ThumbnailSource } from "./Thumbnail";
import { radius } from "./tokens";

/** An illustration: the first picture in front, and up to two more tilted behind it. */
export function ThumbnailFan({ sources }: { sources: readonly ThumbnailSource[] }): ReactElement {
  const cardStyles = [styles.front, styles.left, styles.right];
  const cards = sources
    .slice(0, cardStyles.length)
    .map((source, index) => (
      <Thumbnail
        key={index}
        source={source}
        borderRadius={radius.tile}
        style={[styles.card, cardStyles[index]]}
      />
    ));
  return <View style={styles.fan}>{cards.reverse()}</View>;
}

const styles = StyleSheet.create({
  fan: { width: 240, height: 184, alignItems: "center", justifyContent: "center" },
  card: { position: "absolute", width: 96, height: 176, borderRadius: radius.tile },
  front: { boxShadow: "0 6px 20px rgba(0, 0, 0, 0.3)" },
  left: {
    transform: [{ translateX: -66 }, { translateY: 8 }, { rotate: "-9deg" }, { scale: 0.86 }],
  },
  right: {
    transform: [{ translateX: 66 }, { translateY: 8 }, { rotate: "9deg" }, { scale: 0.86 }],
  },
});
