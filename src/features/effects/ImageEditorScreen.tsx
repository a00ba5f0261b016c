import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { NEUTRAL_EFFECTS } from "../../domain/effects";
import type { Wallpaper } from "../../domain/wallpaper";
import { strings } from "../../i18n";
import { getCategory } from "../../storage/categories";
import { useWallpaperQuery } from "../../store/queries";
import { useRuntime } from "../../store/StoreProvider";
import { Button } from "../../ui/Button";
import { playHaptic } from "../../ui/haptics";
import { useAction } from "../../ui/useAction";
import { useDiscardGuard } from "../../ui/useDiscardGuard";
import { useSnackbar } from "../../ui/useSnackbar";
import { NoticeScreen } from "../detail/NoticeScreen";
import { WallpaperFallback } from "../detail/WallpaperFallback";
import { useRequireProFor } from "../lists/useRequireProFor";
import { EffectControls } from "./EffectControls";
import { areEffectsEqual, createEffectDraft, useDraftSelector } from "./effectDraft";
import { EffectScreen } from "./EffectScreen";
import { saveEditedCopy } from "./saveEditedCopy";

const text = strings.editor;

function ImageEditor({ wallpaper }: { wallpaper: Wallpaper }): ReactElement {
  const runtime = useRuntime();
  const requireProFor = useRequireProFor();
  const { showSnackbar } = useSnackbar();
  // The file of an edited copy already contains its effects, so every edit starts neutral.
  const [draft] = useState(() => createEffectDraft(NEUTRAL_EFFECTS));
  const isDirty = useDraftSelector(
    draft,
    ({ effects }) => !areEffectsEqual(effects, NEUTRAL_EFFECTS),
  );
  const { allowLeave } = useDiscardGuard(isDirty);

  const saving = useAction(async () => {
    if (!(await requireProFor([wallpaper.id]))) return;
    const copy = await saveEditedCopy(runtime, wallpaper, draft.getState().effects);
    const categoryName = getCategory(runtime.storage.database, copy.categoryId)?.name ?? "";
    playHaptic("confirm");
    showSnackbar({ message: text.copySaved(categoryName) });
    allowLeave();
    router.replace(`/wallpaper/${copy.id}`);
  }, text.saveCopyFailed);

  return (
    <EffectScreen wallpaper={wallpaper} draft={draft} helpTopic="imageEditor">
      <EffectControls
        draft={draft}
        source={wallpaper}
        saveButton={
          <Button
            label={text.saveAsCopy}
            isDisabled={!isDirty}
            isLoading={saving.isRunning}
            onPress={saving.run}
          />
        }
      />
    </EffectScreen>
  );
}

export function ImageEditorScreen({ wallpaperId }: { wallpaperId: string }): ReactElement {
  const query = useWallpaperQuery(wallpaperId);
  const wallpaper = query.data;
  if (!wallpaper) return <WallpaperFallback query={query} />;
  if (wallpaper.kind !== "static") {
    return (
      <NoticeScreen
        icon="edit_off"
        title={text.notEditableTitle}
        message={text.notEditableMessage}
      />
    );
  }
  return <ImageEditor key={wallpaper.uri} wallpaper={wallpaper} />;
}
