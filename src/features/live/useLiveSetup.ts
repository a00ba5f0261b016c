import { LIVE_CATEGORY_ID } from "../../domain/category";
import type { Theme } from "../../domain/theme";
import { strings } from "../../i18n";
import { getCategory } from "../../storage/categories";
import { hasWallpaperKind } from "../../storage/picks";
import { useRuntime } from "../../store/StoreProvider";
import { type SheetAction, useDialogs } from "../../ui/useDialogs";
import { useVisitScreen } from "../../ui/useVisitScreen";
import { listLiveWallpaperChoices, type LiveWallpaperChoice } from "./queries";
import { saveLiveWallpaper } from "./saveLiveWallpaper";
import { useConfirmOwnService } from "./useConfirmLiveChange";

const text = strings.live.setup;

const VIDEO_ACTION: SheetAction<"video"> = {
  value: "video",
  label: strings.live.picker.makeFromVideo,
  subtitle: text.videoSubtitle,
  icon: "movie",
};

function toAction(choice: LiveWallpaperChoice): SheetAction<LiveWallpaperChoice> {
  return {
    value: choice,
    label: choice.name,
    subtitle: text.liveSubtitle,
    thumbnail: choice.thumbnailUri,
  };
}

/**
 * Returns a function that prepares a theme's live and video wallpapers before its activation.
 * It resolves false if the user cancels. Declining accessibility access does not cancel, because
 * the theme's other rules work without it.
 */
export function useLiveSetup(): (theme: Pick<Theme, "name" | "rules">) => Promise<boolean> {
  const runtime = useRuntime();
  const { database } = runtime.storage;
  const { chooseAction } = useDialogs();
  const visitScreen = useVisitScreen();
  const confirmOwnService = useConfirmOwnService();

  function hasEmptyLiveSource(rules: Theme["rules"]): boolean {
    return (
      rules.some(
        ({ sourceType, sourceId }) => sourceType === "category" && sourceId === LIVE_CATEGORY_ID,
      ) && getCategory(database, LIVE_CATEGORY_ID)?.visibleCount === 0
    );
  }

  async function fillLiveCategory(themeName: string): Promise<void> {
    const choices = await listLiveWallpaperChoices(runtime);
    const newChoices = choices.filter(({ categoryName }) => categoryName === null);
    const choice = await chooseAction<LiveWallpaperChoice | "video">({
      title: text.title,
      message: text.message(themeName),
      actions: [VIDEO_ACTION, ...newChoices.map(toAction)],
    });
    if (choice === "video") await visitScreen(`/add?type=video&categoryId=${LIVE_CATEGORY_ID}`);
    else if (choice) await saveLiveWallpaper(runtime, choice, LIVE_CATEGORY_ID);
  }

  return async ({ name, rules }) => {
    if (hasEmptyLiveSource(rules)) await fillLiveCategory(name);
    if (hasEmptyLiveSource(rules)) return false;

    const hasLive = rules.some((rule) => hasWallpaperKind(database, rule, "live"));
    const hasVideo = rules.some((rule) => hasWallpaperKind(database, rule, "video"));
    const accessStatus = await runtime.services.permissions.getStatus("accessibility");
    if (hasLive && accessStatus !== "granted") await visitScreen("/accessibility");
    return !hasVideo || confirmOwnService();
  };
}
