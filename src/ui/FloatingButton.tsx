import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { radius } from "./tokens";

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  accessibilityLabel?: string;
}

/** For the `floatingButton` slot of `Screen`. */
export function FloatingButton({ icon = "add", ...props }: FloatingButtonProps): ReactElement {
  return <Button icon={icon} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.full, boxShadow: "0 6px 18px rgba(0, 0, 0, 0.35)" },
});
