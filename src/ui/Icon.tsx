import { type AndroidSymbol, SymbolView } from "expo-symbols";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { type ColorName, usePalette } from "./palette";
import { sizes } from "./tokens";

/** A Material Symbols name, such as "arrow_back". */
export type IconName = AndroidSymbol;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains it has the accessibility label. */
export function Icon({ name, size = sizes.icon, color = "text" }: IconProps): ReactElement {
  const palette = usePalette();
  // SymbolView draws a font glyph, which the system font scale would enlarge past its box.
  const { fontScale } = useWindowDimensions();
  return (
    <View aria-hidden>
      <SymbolView
        name={{ android: name, web: name }}
        size={size / fontScale}
        tintColor={palette[color]}
        style={[styles.symbol, { width: size, height: size }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { alignItems: "center", justifyContent: "center" },
});
