import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { useEngineStatusQuery } from "../../store/queries";
import { useRuntime } from "../../store/StoreProvider";
import { Banner } from "../../ui/Banner";
import { useAction } from "../../ui/useAction";

const text = strings.live.banners;

/** Reports a live or video change that waits for the user, or the loss of our WallpaperService. */
export function LiveBanners(): ReactElement | null {
  const { engine } = useRuntime();
  const { data: status } = useEngineStatusQuery();
  const openPicker = useAction(() => engine.confirmPendingChange(), text.openFailed);
  const pickerAction = { onPress: openPicker.run, isLoading: openPicker.isRunning };
  const pendingChange = status?.pendingChange;

  if (pendingChange?.waitingFor === "unlock") {
    return (
      <Banner
        icon="lock_open"
        title={text.unlockTitle}
        message={text.unlockMessage(pendingChange.wallpaper.title)}
      />
    );
  }
  if (pendingChange?.waitingFor === "confirmation") {
    return (
      <Banner
        icon="touch_app"
        title={text.confirmationTitle}
        message={text.confirmationMessage(pendingChange.wallpaper.title)}
        action={{ label: text.confirm, ...pickerAction }}
      />
    );
  }
  if (status?.isOwnServiceReplaced) {
    return (
      <Banner
        tone="warning"
        title={text.replacedTitle}
        message={text.replacedMessage}
        action={{ label: text.applyAgain, ...pickerAction }}
      />
    );
  }
  return null;
}
