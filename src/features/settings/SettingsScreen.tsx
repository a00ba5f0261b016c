import { router } from "expo-router";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { strings } from "../../i18n";
import { useRuntime } from "../../store/StoreProvider";
import { RowGroup } from "../../ui/Card";
import { usePalette } from "../../ui/palette";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { HelpButton } from "../help/HelpButton";
import { usePermissionStatusesQuery } from "../permissions/queries";
import { useRestorePurchase } from "../pro/useRestorePurchase";
import { ProCard } from "./ProCard";
import { useSettings } from "./useSettings";
import { WeatherSettings } from "./WeatherSettings";

export function SettingsScreen(): ReactElement {
  const text = strings.settings;
  const palette = usePalette();
  const { appVersion } = useRuntime().services.phone;
  const { globalEffectsOn } = useSettings();
  const restore = useRestorePurchase();
  const statuses = Object.values(usePermissionStatusesQuery().data ?? {});
  const grantedCount = statuses.filter((status) => status === "granted").length;

  return (
    <Screen title={text.title} actions={<HelpButton topic="settings" />}>
      <ProCard />
      <WeatherSettings />
      <Section title={text.wallpapersSection}>
        <RowGroup>
          <Row
            hasChevron
            icon="tune"
            title={text.effects}
            value={globalEffectsOn ? text.effectsStates.on : text.effectsStates.off}
            onPress={() => router.push("/effects")}
          />
          <Row
            hasChevron
            icon="folder"
            title={text.directories}
            onPress={() => router.push("/directories")}
          />
          <Row
            hasChevron
            icon="history"
            title={text.history}
            onPress={() => router.push("/history")}
          />
        </RowGroup>
      </Section>
      <Section title={text.appSection}>
        <RowGroup>
          <Row
            hasChevron
            icon="verified_user"
            title={text.permissions}
            value={
              statuses.length > 0 ? text.permissionCount(grantedCount, statuses.length) : undefined
            }
            onPress={() => router.push("/permissions")}
          />
          <Row
            hasChevron
            icon="settings_backup_restore"
            title={text.backup}
            onPress={() => router.push("/backup")}
          />
          <Row
            icon="receipt_long"
            title={strings.pro.restore}
            aria-busy={restore.isRunning}
            trailing={restore.isRunning && <ActivityIndicator color={palette.accent} />}
            onPress={restore.run}
          />
          <Row
            hasChevron
            icon="info"
            title={text.about.title}
            value={appVersion}
            onPress={() => router.push("/settings/about")}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
