import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { strings } from "../../i18n";
import { useRuntime } from "../../store/StoreProvider";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Section } from "../../ui/Section";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { useAction } from "../../ui/useAction";
import { getBatteryGuide } from "./batteryGuidance";

export function BatteryGuide(): ReactElement {
  const { permissions, phone } = useRuntime().services;
  const { title, steps } = getBatteryGuide(phone.manufacturer);
  const openAppInfo = useAction(
    () => permissions.openSettings("appInfo"),
    strings.permissions.settingsFailed,
  );

  return (
    <Section title={title} note={strings.permissions.batteryGuideNote}>
      <Card isPadded>
        {steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <Text variant="label" color="accent" align="center" style={styles.stepNumber}>
              {index + 1}
            </Text>
            <Text variant="bodySmall" style={styles.stepText}>
              {step}
            </Text>
          </View>
        ))}
        <Button
          isCompact
          variant="tonal"
          icon="open_in_new"
          label={strings.permissions.openAppInfo}
          onPress={openAppInfo.run}
          style={styles.button}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: 14 },
  stepNumber: { minWidth: spacing.xl },
  stepText: { flex: 1 },
  button: { alignSelf: "flex-start", marginLeft: 38, marginVertical: -spacing.xs },
});
