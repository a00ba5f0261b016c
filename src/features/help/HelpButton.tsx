import { router } from "expo-router";
import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { IconButton } from "../../ui/IconButton";
import { usePalette } from "../../ui/palette";
import { sizes, wallpaperPalette } from "../../ui/tokens";
import type { HelpTopic } from "./topics";

export function HelpButton({ topic }: { topic: HelpTopic }): ReactElement {
  const isOnWallpaper = usePalette() === wallpaperPalette;
  return (
    <IconButton
      icon="help"
      label={strings.common.help}
      variant={isOnWallpaper ? "round" : "plain"}
      size={sizes.touchTarget}
      onPress={() => router.push({ pathname: "/help", params: { topic } })}
    />
  );
}
