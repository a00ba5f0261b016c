import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { strings } from "../../i18n";
import { usePalette } from "../../ui/palette";
import { Screen, type ScreenProps } from "../../ui/Screen";
import { radius, spacing } from "../../ui/tokens";
import { Text } from "../../ui/Text";
import { HelpButton } from "../help/HelpButton";

const STEP_NUMBERS = [1, 2, 3];

/** A `Screen` whose header shows the wizard's progress. */
export function WizardPage({
  stepNumber,
  ...screenProps
}: ScreenProps & { stepNumber: number }): ReactElement {
  const palette = usePalette();
  const actions = (
    <>
      <View style={styles.indicator}>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
          {strings.addWizard.step(stepNumber, STEP_NUMBERS.length)}
        </Text>
        {STEP_NUMBERS.map((number) => (
          <View
            key={number}
            style={[
              styles.segment,
              { backgroundColor: number <= stepNumber ? palette.accent : palette.control },
            ]}
          />
        ))}
      </View>
      <HelpButton topic="addWizard" />
    </>
  );
  return <Screen actions={actions} {...screenProps} />;
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginRight: spacing.sm,
  },
  segment: { width: 16, height: 4, marginLeft: 2, borderRadius: radius.full },
});
