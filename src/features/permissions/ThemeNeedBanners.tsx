import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { UserError } from "../../domain/errors";
import { strings } from "../../i18n";
import { useRuntime } from "../../store/StoreProvider";
import { RowGroup } from "../../ui/Card";
import { Icon, type IconName } from "../../ui/Icon";
import { usePalette } from "../../ui/palette";
import { Text } from "../../ui/Text";
import { sizes, spacing } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";
import { useAction } from "../../ui/useAction";
import { useDialogs } from "../../ui/useDialogs";
import { getEditorHref } from "../themes/themeRoutes";
import { BatterySheet } from "./BatterySheet";
import { listMissingNeeds, type MissingNeed } from "./missingNeeds";
import { useMissingNeedsQuery } from "./queries";
import { grantPermission } from "./requestPermission";
import { useRequestLocation } from "./useRequestLocation";

/** More rows would cover the wallpaper, so the last one expands the rest. */
const COLLAPSED_ROW_COUNT = 2;

const NEED_ICONS: Record<MissingNeed, IconName> = {
  location: "location_off",
  accessibility: "accessibility_new",
  triggerService: "sync_problem",
  battery: "battery_alert",
  weather: "cloud_off",
  recentWeather: "cloud_off",
  notifications: "notifications_off",
  lightSensor: "sensors_off",
  accelerometer: "sensors_off",
};

interface BannerRowProps {
  icon: IconName;
  title: string;
  action: string;
  isBusy?: boolean;
  onPress: () => void;
}

function BannerRow({ icon, title, action, isBusy, onPress }: BannerRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable feedback="highlight" aria-busy={isBusy} onPress={onPress} style={styles.row}>
      <Icon name={icon} size={20} color="warning" />
      <Text variant="bodySmall" style={styles.title}>
        {title}
      </Text>
      {isBusy ? (
        <ActivityIndicator color={palette.text} />
      ) : (
        <Text variant="label" align="right" style={styles.action}>
          {action}
        </Text>
      )}
    </Touchable>
  );
}

function NeedRow({ need }: { need: MissingNeed }): ReactElement {
  const runtime = useRuntime();
  const requestLocation = useRequestLocation();
  const { openDialog } = useDialogs();
  const { title, action } = strings.permissions.needs[need];

  const resolveNeed = useAction(async () => {
    switch (need) {
      case "location":
        return requestLocation();
      case "accessibility":
        return router.push("/accessibility");
      case "battery":
      case "triggerService":
        return openDialog<void>((close) => <BatterySheet need={need} onClose={close} />);
      case "notifications":
        return grantPermission(runtime, "notifications");
      case "lightSensor":
      case "accelerometer": {
        const { activeTheme } = await runtime.engine.getStatus();
        return activeTheme && router.push(getEditorHref(activeTheme.id));
      }
      case "weather":
      case "recentWeather":
        await runtime.engine.refreshWeather();
        if ((await listMissingNeeds(runtime)).includes(need)) {
          throw new UserError(strings.permissions.weatherFailed);
        }
    }
  }, strings.permissions.requestFailed);

  return (
    <BannerRow
      icon={NEED_ICONS[need]}
      title={title}
      action={action}
      isBusy={resolveNeed.isRunning}
      onPress={resolveNeed.run}
    />
  );
}

/** One line on Home for each thing that the active theme lacks; a tap leads to its remedy. */
export function ThemeNeedBanners(): ReactElement | null {
  const { data: needs = [] } = useMissingNeedsQuery();
  const [isExpanded, setIsExpanded] = useState(false);
  if (needs.length === 0) return null;

  const isCollapsed = needs.length > COLLAPSED_ROW_COUNT && !isExpanded;
  const visibleNeeds = isCollapsed ? needs.slice(0, COLLAPSED_ROW_COUNT - 1) : needs;
  return (
    <RowGroup aria-live="polite">
      {visibleNeeds.map((need) => (
        <NeedRow key={need} need={need} />
      ))}
      {isCollapsed && (
        <BannerRow
          icon="warning"
          title={strings.permissions.moreNeeds(needs.length - visibleNeeds.length)}
          action={strings.permissions.showMoreNeeds}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  action: { maxWidth: "35%" },
});
