import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Wallpaper } from "../../domain/wallpaper";
import { strings } from "../../i18n";
import { Card } from "../../ui/Card";
import { Text } from "../../ui/Text";
import { getScrimColor, radius, SCRIM_OPACITY, spacing } from "../../ui/tokens";
import { NoticeScreen } from "../detail/NoticeScreen";
import { PictureScreen } from "../detail/PictureScreen";
import { WallpaperPicture } from "../detail/WallpaperPicture";
import { HelpButton } from "../help/HelpButton";
import { type EffectDraft, useDraftSelector } from "./effectDraft";
import { EffectPreview } from "./EffectPreview";
import { usePreviewImage } from "./usePreviewImage";

const text = strings.editor;

interface EffectScreenProps {
  wallpaper: Wallpaper;
  draft: EffectDraft;
  helpTopic: "imageEditor" | "globalEffects";
  areEffectsShown?: boolean;
  /** The controls. */
  children: ReactNode;
}

function OriginalLabel({ draft }: { draft: EffectDraft }): ReactElement | null {
  const isComparing = useDraftSelector(draft, (state) => state.isComparing);
  if (!isComparing) return null;
  return (
    <Card aria-live="polite" style={styles.originalLabel}>
      <Text variant="label">{text.original}</Text>
    </Card>
  );
}

/** The live preview of a draft on a still image, under the controls. */
export function EffectScreen({
  wallpaper,
  draft,
  helpTopic,
  areEffectsShown = true,
  children,
}: EffectScreenProps): ReactElement {
  const preview = usePreviewImage(wallpaper);
  if (preview.status === "failed") {
    return (
      <NoticeScreen
        icon="broken_image"
        title={text.decodeFailedTitle}
        message={text.decodeFailedMessage}
      />
    );
  }
  return (
    <PictureScreen
      backIcon="close"
      actions={<HelpButton topic={helpTopic} />}
      background={
        <>
          {/* Shows until the preview has drawn its first frame. */}
          <WallpaperPicture wallpaper={wallpaper} />
          {preview.status === "ready" && (
            <EffectPreview image={preview.image} draft={draft} areEffectsShown={areEffectsShown} />
          )}
        </>
      }
      bottom={children}
    >
      <OriginalLabel draft={draft} />
    </PictureScreen>
  );
}

const styles = StyleSheet.create({
  originalLabel: {
    alignSelf: "center",
    marginTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: getScrimColor(SCRIM_OPACITY),
  },
});
