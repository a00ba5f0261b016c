import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "../../src/ui/palette";
import { Text } from "../../src/ui/Text";
import { radius } from "../../src/ui/tokens";

export function PlaceholderAd(): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.box, { borderColor: palette.control }]}>
      <Text variant="caption" color="secondary">
        Ad placeholder
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 64,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderStyle: "dashed",
    borderRadius: radius.card,
  },
});
