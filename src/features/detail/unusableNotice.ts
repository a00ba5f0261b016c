import type { Wallpaper } from "../../domain/wallpaper";
import { strings } from "../../i18n";
import type { IconName } from "../../ui/Icon";

const text = strings.detail;

interface UnusableNotice {
  icon: IconName;
  title: string;
  message: string;
}

/** Explains why a wallpaper that cannot be set has no picture. */
export function getUnusableNotice({ kind, missing, origin }: Wallpaper): UnusableNotice {
  if (kind === "live") {
    return {
      icon: "extension_off",
      title: text.uninstalledTitle,
      message: text.uninstalledMessage,
    };
  }
  if (missing && origin === "bundled") {
    const title = strings.library.notDownloaded;
    return { icon: "cloud_download", title, message: text.notDownloadedMessage };
  }
  return { icon: "broken_image", title: text.missingTitle, message: text.missingMessage };
}
