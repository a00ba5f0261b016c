import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { EngineStatus } from "../../engine/types";
import { strings } from "../../i18n";
import { useRuntime } from "../../store/StoreProvider";
import { Card } from "../../ui/Card";
import { IconButton } from "../../ui/IconButton";
import { SwitchRow } from "../../ui/Switch";
import { spacing } from "../../ui/tokens";
import { useAction } from "../../ui/useAction";
import { useFormat } from "../format/useFormat";
import { useSettings } from "../settings/useSettings";
import { UpNextStrip } from "./UpNextStrip";

const text = strings.home;

interface StatusCardProps {
  status: EngineStatus;
  onChangeNow: () => void;
}

/** The master switch, the last and next times, and the coming changes. */
export function StatusCard({ status, onChangeNow }: StatusCardProps): ReactElement {
  const { storage } = useRuntime();
  const { masterOn } = useSettings();
  const { formatDayAndTime } = useFormat();
  const setMasterOn = useAction(
    (isOn: boolean) => storage.settings.update({ masterOn: isOn }),
    text.switchFailed,
  );

  const { lastChangeAtMs, nextCheckAtMs } = status;
  const subtitle = [
    masterOn ? null : text.paused,
    lastChangeAtMs === null ? text.notChangedYet : text.changedAt(formatDayAndTime(lastChangeAtMs)),
    masterOn && nextCheckAtMs !== null ? text.nextCheckAt(formatDayAndTime(nextCheckAtMs)) : null,
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <Card>
      <SwitchRow
        title={text.automaticChanges}
        subtitle={subtitle}
        value={masterOn}
        onValueChange={setMasterOn.run}
        style={styles.switchRow}
      />
      <View style={styles.upNext}>
        <UpNextStrip currentWallpaper={status.currentWallpaper} />
        <IconButton
          variant="round"
          icon="skip_next"
          label={text.changeNow}
          caption={text.changeNow}
          aria-busy={status.isChanging}
          onPress={onChangeNow}
          style={styles.changeButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  switchRow: { paddingTop: spacing.md },
  upNext: { flexDirection: "row", alignItems: "flex-start" },
  changeButton: { gap: 15, paddingTop: 13, paddingBottom: spacing.md, paddingRight: spacing.md },
});
