import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, type ButtonProps } from "./Button";
import { spacing } from "./tokens";

interface ButtonPairProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** The two answers of a sheet, side by side. With large text they stack, the primary one first. */
export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactElement {
  return (
    <View style={styles.buttons}>
      <Button variant="tonal" style={styles.button} {...secondary} />
      <Button style={styles.button} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap-reverse", gap: spacing.sm },
  button: { flexGrow: 1, minWidth: "40%", maxWidth: "100%" },
});
