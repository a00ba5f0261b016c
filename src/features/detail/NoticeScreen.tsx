import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { EmptyState } from "../../ui/EmptyState";
import type { IconName } from "../../ui/Icon";
import { navigateBack } from "../../ui/navigateBack";
import { Surface } from "../../ui/palette";
import { WallpaperScreen } from "../../ui/WallpaperScreen";

interface NoticeScreenProps {
  icon: IconName;
  title: string;
  message: string;
  backLabel?: string;
  onBack?: () => void;
}

/** Replaces a wallpaper screen whose picture cannot be shown. */
export function NoticeScreen({
  backLabel = strings.detail.goBack,
  onBack = navigateBack,
  ...notice
}: NoticeScreenProps): ReactElement {
  return (
    <WallpaperScreen background={null} onBack={onBack}>
      <Surface kind="dark">
        <EmptyState {...notice} action={{ label: backLabel, onPress: onBack }} />
      </Surface>
    </WallpaperScreen>
  );
}
