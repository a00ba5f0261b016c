import { Host, Switch as NativeSwitch } from "@expo/ui";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { playHaptic } from "./haptics";
import { usePalette } from "./palette";
import { Row, type RowProps } from "./Row";
import { sizes } from "./tokens";
import { Touchable, type TouchableProps } from "./Touchable";

interface SwitchState {
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

function getToggleProps(label: string, { value, onValueChange }: SwitchState): TouchableProps {
  return {
    role: "switch",
    "aria-label": label,
    "aria-checked": value,
    onPress: () => {
      playHaptic("toggle");
      onValueChange(!value);
    },
  };
}

/** Only draws. The enclosing control takes the touch and the label, so there is one target. */
function SwitchIndicator({ value, onValueChange }: SwitchState): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.indicator}>
      <Host
        matchContents
        ignoreSafeArea="all"
        style={styles.host}
        colorScheme={palette.scheme}
        seedColor={palette.nativeSeed}
      >
        <NativeSwitch value={value} onValueChange={onValueChange} />
      </Host>
    </View>
  );
}

export function Switch({ label, ...state }: SwitchState & { label: string }): ReactElement {
  return (
    <Touchable disabled={state.isDisabled} style={styles.target} {...getToggleProps(label, state)}>
      <SwitchIndicator {...state} />
    </Touchable>
  );
}

type SwitchRowProps = SwitchState & Pick<RowProps, "title" | "subtitle" | "icon" | "style">;

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const state = { value, onValueChange };
  return (
    <Row
      accessibilityHint={rowProps.subtitle}
      trailing={<SwitchIndicator {...state} />}
      {...rowProps}
      {...getToggleProps(rowProps.title, state)}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: "center" },
  host: { alignSelf: "center" },
  indicator: {
    width: 52,
    height: 32,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
