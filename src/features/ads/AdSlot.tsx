import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useAppComponents } from "../../store/StoreProvider";
import { useIsChanging } from "../../store/useIsChanging";
import { useSettings } from "../settings/useSettings";

/** Absent with Pro. During a wallpaper change it is blank and keeps its size, so nothing shifts. */
export function AdSlot({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { Ad } = useAppComponents();
  const { proUnlocked } = useSettings();
  const isChanging = useIsChanging();
  if (proUnlocked) return null;

  return (
    <View testID="ad-slot" style={style}>
      <View aria-hidden={isChanging} style={isChanging && styles.hidden}>
        <Ad />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: "none" },
});
