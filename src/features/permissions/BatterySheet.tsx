import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { useRuntime } from "../../store/StoreProvider";
import { Button } from "../../ui/Button";
import { Sheet } from "../../ui/Sheet";
import { useAction } from "../../ui/useAction";
import { BatteryGuide } from "./BatteryGuide";
import { grantPermission } from "./requestPermission";

interface BatterySheetProps {
  need: "battery" | "triggerService";
  onClose: () => void;
}

/** Explains why changes are late or missing, and leads to the system's battery settings. */
export function BatterySheet({ need, onClose }: BatterySheetProps): ReactElement {
  const runtime = useRuntime();
  const { title, message } = strings.permissions.needs[need];
  const openSettings = useAction(async () => {
    await grantPermission(runtime, "battery");
    onClose();
  }, strings.permissions.settingsFailed);

  return (
    <Sheet
      title={title}
      message={message}
      onClose={onClose}
      footer={<Button label={strings.permissions.openBatterySettings} onPress={openSettings.run} />}
    >
      <BatteryGuide />
    </Sheet>
  );
}
