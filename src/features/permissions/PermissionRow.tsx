import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { strings } from "../../i18n";
import type { PermissionName, PermissionStatus } from "../../services/phone";
import { useRuntime } from "../../store/StoreProvider";
import { Button } from "../../ui/Button";
import type { IconName } from "../../ui/Icon";
import type { ColorName } from "../../ui/palette";
import { Row } from "../../ui/Row";
import { Text } from "../../ui/Text";
import { sizes, spacing } from "../../ui/tokens";
import { useAction } from "../../ui/useAction";
import { grantPermission } from "./requestPermission";

const ICONS: Record<PermissionName, IconName> = {
  location: "location_on",
  media: "photo_library",
  accessibility: "accessibility_new",
  notifications: "notifications",
  battery: "battery_saver",
};

const STATUS_COLORS: Record<PermissionStatus, ColorName> = {
  granted: "success",
  denied: "secondary",
  blocked: "warning",
};

interface PermissionRowProps {
  name: PermissionName;
  status: PermissionStatus;
}

export function PermissionRow({ name, status }: PermissionRowProps): ReactElement {
  const runtime = useRuntime();
  const text = strings.permissions;
  const { title, reason } = text.items[name];
  const isGranted = status === "granted";

  const change = useAction(async () => {
    if (isGranted) await runtime.services.permissions.openSettings(name);
    // Google Play requires a disclosure and consent before the accessibility settings open.
    else if (name === "accessibility") router.push("/accessibility");
    else await grantPermission(runtime, name);
  }, text.requestFailed);

  return (
    <View testID={`permission-${name}`}>
      <Row
        icon={ICONS[name]}
        title={title}
        subtitle={text.statuses[status]}
        subtitleColor={STATUS_COLORS[status]}
        action={
          <Button
            isCompact
            variant={isGranted ? "text" : "tonal"}
            icon={status === "blocked" ? "open_in_new" : undefined}
            label={isGranted ? text.manage : text.grant}
            accessibilityLabel={isGranted ? text.manageLabel(title) : text.grantLabel(title)}
            isLoading={change.isRunning}
            onPress={change.run}
          />
        }
      />
      <Text variant="bodySmall" color="secondary" style={styles.reason}>
        {reason}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  reason: {
    marginTop: -spacing.xs,
    paddingLeft: spacing.lg + sizes.icon + 14,
    paddingRight: spacing.lg,
    paddingBottom: 14,
  },
});
