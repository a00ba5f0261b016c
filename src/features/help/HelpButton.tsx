import { router } from "expo-router";
import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { IconButton } from "../../ui/IconButton";
import { usePalette } from "../../ui/palette";
import { sizes, wallpaperPalette } from "../../ui/tokens";
import type { HelpMode } from "./HelpScreen";
import type { HelpTopic } from "./topics";

/** Pushes a route, so the screen below stays mounted and keeps its unsaved edits. */
function openHelp(topic: HelpTopic, mode: HelpMode): void {
  router.push({ pathname: "/help", params: { topic, mode } });
}

export function HelpButton({ topic }: { topic: HelpTopic }): ReactElement {
  const isOnWallpaper = usePalette() === wallpaperPalette;
  return (
    <IconButton
      icon="help"
      label={strings.common.help}
      variant={isOnWallpaper ? "round" : "plain"}
      size={sizes.touchTarget}
      onPress={() => openHelp(topic, "steps")}
      onLongPress={() => openHelp(topic, "video")}
      longPressLabel={strings.help.watchVideo}
    />
  );
}
