import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, type ButtonProps } from "../../ui/Button";
import { spacing } from "../../ui/tokens";

interface FooterButtonsProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** Side by side, or stacked when their labels do not fit. */
export function FooterButtons({ secondary, primary }: FooterButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button variant="tonal" style={styles.button} {...secondary} />
      <Button style={styles.button} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, minWidth: "40%" },
});
