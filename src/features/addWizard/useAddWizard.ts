import { useState } from "react";

import { LIVE_CATEGORY_ID, PHOTOS_CATEGORY_ID } from "../../domain/category";
import { strings } from "../../i18n";
import type { PickedFile } from "../../services/media";
import { getCategory } from "../../storage/categories";
import type { Database } from "../../storage/database";
import { getWallpaper } from "../../storage/wallpapers";
import { useRuntime } from "../../store/StoreProvider";
import { playHaptic } from "../../ui/haptics";
import { useAction } from "../../ui/useAction";
import { isDirectoryEmpty } from "../directories/pickDirectory";
import type { ImportResult, TaskProgress } from "../media/importResult";
import { removePickedFiles } from "../media/removePickedFiles";
import {
  type Destination,
  discardSelection,
  pickSelection,
  saveSelection,
  type Selection,
  type WallpaperType,
} from "./selection";
import type { ImportSummary } from "./SummaryStep";

export type WizardState =
  | { step: "type" }
  | { step: "pick"; selection: Selection }
  | { step: "category"; selection: Selection; destination: Destination }
  | {
      step: "saving";
      selection: Selection;
      progress: TaskProgress;
      abortController: AbortController;
    }
  | { step: "summary"; summary: ImportSummary; categoryId: string };

export interface WizardParams {
  categoryId?: string;
  /** Opens that picker at once, and returns to the calling screen at the end. */
  initialType?: WallpaperType;
}

export interface AddWizard {
  state: WizardState;
  setState: (state: WizardState) => void;
  pendingType: WallpaperType | null;
  /** Opens a picker. Photos join those already picked; anything else replaces the selection. */
  pick: (type: WallpaperType) => void;
  removePhoto: (files: readonly PickedFile[], file: PickedFile) => void;
  discard: (selection: Selection) => void;
  showCategoryStep: (selection: Selection) => void;
  save: (selection: Selection, destination: Destination) => void;
}

const text = strings.addWizard;

function getDefaultDestination(
  database: Database,
  selection: Selection,
  params: WizardParams,
): Destination {
  if (selection.type === "directory" && selection.directory.stored) {
    const { categoryId, monitored } = selection.directory.stored;
    return { categoryId, monitored };
  }
  const isStill = selection.type === "photos" || selection.type === "directory";
  const opened = getCategory(database, params.categoryId ?? "");
  // The two default categories each suit one kind, whichever of them the wizard was opened from.
  const isCustom =
    opened?.bundled === false && ![PHOTOS_CATEGORY_ID, LIVE_CATEGORY_ID].includes(opened.id);
  const defaultId = isStill ? PHOTOS_CATEGORY_ID : LIVE_CATEGORY_ID;
  return {
    categoryId: isCustom ? opened.id : defaultId,
    monitored:
      selection.type === "directory" &&
      (params.initialType === "directory" || isDirectoryEmpty(selection.directory)),
  };
}

function summarizeImport(
  database: Database,
  result: ImportResult,
  { categoryId, monitored }: Destination,
): ImportSummary {
  const shownIds = result.addedIds.concat(result.relinkedIds).slice(0, 3);
  return {
    result,
    categoryName: getCategory(database, categoryId)?.name ?? "",
    thumbnails: shownIds.flatMap((id) => getWallpaper(database, id)?.thumbUri || []),
    isMonitored: monitored && !result.isCancelled,
  };
}

function isSameDirectory(a: Selection, b: Selection): boolean {
  return (
    a.type === "directory" && b.type === "directory" && a.directory.treeUri === b.directory.treeUri
  );
}

export function useAddWizard(params: WizardParams): AddWizard {
  const runtime = useRuntime();
  const { database } = runtime.storage;
  const [state, setState] = useState<WizardState>({ step: "type" });
  const [lastType, setLastType] = useState<WallpaperType | null>(null);

  const pick = useAction(async (type: WallpaperType) => {
    setLastType(type);
    const previous = state.step === "pick" ? state.selection : null;
    const selection = await pickSelection(runtime, type);
    if (!selection) return;
    if (previous?.type === "photos" && selection.type === "photos") {
      const files = [...previous.files, ...selection.files];
      setState({ step: "pick", selection: { type: "photos", files } });
      return;
    }
    setState({ step: "pick", selection });
    if (previous && !isSameDirectory(previous, selection)) {
      await discardSelection(runtime, previous);
    }
  }, text.pickFailed);

  const removePhoto = useAction((pickedFiles: readonly PickedFile[], file: PickedFile) => {
    const files = pickedFiles.filter((pickedFile) => pickedFile !== file);
    setState(
      files.length > 0 ? { step: "pick", selection: { type: "photos", files } } : { step: "type" },
    );
    return removePickedFiles(runtime.services.files, [file]);
  }, strings.common.closeFailed);

  const discard = useAction((selection: Selection) => {
    setState({ step: "type" });
    return discardSelection(runtime, selection);
  }, strings.common.closeFailed);

  const save = useAction(async (selection: Selection, destination: Destination) => {
    const abortController = new AbortController();
    const onProgress = (progress: TaskProgress): void =>
      setState({ step: "saving", selection, progress, abortController });
    onProgress({ completedCount: 0, totalCount: null });
    try {
      const options = { onProgress, signal: abortController.signal };
      const result = await saveSelection(runtime, selection, destination, options);
      if (result.isCancelled && selection.type === "video") {
        setState({ step: "category", selection, destination });
        return;
      }
      playHaptic("confirm");
      const summary = summarizeImport(database, result, destination);
      setState({ step: "summary", summary, categoryId: destination.categoryId });
    } catch (cause) {
      setState({ step: "category", selection, destination });
      throw cause;
    }
  }, text.saveFailed);

  return {
    state,
    setState,
    pendingType: pick.isRunning ? lastType : null,
    pick: pick.run,
    removePhoto: removePhoto.run,
    discard: discard.run,
    showCategoryStep(selection) {
      const destination = getDefaultDestination(database, selection, params);
      setState({ step: "category", selection, destination });
    },
    save: save.run,
  };
}
