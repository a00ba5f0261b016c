import { Image } from "expo-image";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { usePalette } from "../../ui/palette";
import { Text } from "../../ui/Text";
import { radius, spacing, typography } from "../../ui/tokens";
import { Backdrop } from "./Backdrop";
import { ILLUSTRATION_SIZE } from "./media";
import type { HelpCard } from "./tutorials";

const BACKDROP_CATEGORY_IDS = ["dawn", "clear", "dusk", "night"];
const MIN_STAGE_HEIGHT = 200;
const RESERVED_LINE_COUNT = 3;

interface StepCardProps {
  card: HelpCard;
  index: number;
}

export function StepCard({ card, index }: StepCardProps): ReactElement {
  const palette = usePalette();
  const stageWidth = useWindowDimensions().width - 2 * spacing.lg;
  // The illustration must reach the stage's top and bottom, because one end of its phone is cropped.
  const maxHeight = (stageWidth * ILLUSTRATION_SIZE.height) / ILLUSTRATION_SIZE.width;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View aria-hidden style={[styles.stage, { maxHeight, backgroundColor: palette.card }]}>
        <Backdrop categoryId={BACKDROP_CATEGORY_IDS[index] ?? "dusk"} />
        <Image
          source={card.image}
          accessibilityLabel=""
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="headline" align="center">
          {card.title}
        </Text>
        <Text color="secondary" align="center" style={styles.text}>
          {card.text}
        </Text>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg },
  stage: {
    flexGrow: 1,
    minHeight: MIN_STAGE_HEIGHT,
    borderRadius: radius.sheet,
    overflow: "hidden",
  },
  texts: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  // Keeps the stage the same height on every card.
  text: { minHeight: RESERVED_LINE_COUNT * typography.body.lineHeight },
});
