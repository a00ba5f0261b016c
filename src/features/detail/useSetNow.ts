import type { Target } from "../../domain/fields";
import type { Wallpaper } from "../../domain/wallpaper";
import { strings } from "../../i18n";
import { useRuntime } from "../../store/StoreProvider";
import { playHaptic } from "../../ui/haptics";
import { type Action, useAction } from "../../ui/useAction";
import { type SheetAction, useDialogs } from "../../ui/useDialogs";
import { useSnackbar } from "../../ui/useSnackbar";
import { useRequireProFor } from "../lists/useRequireProFor";
import { useConfirmLiveChange } from "../live/useConfirmLiveChange";

const text = strings.detail;

const TARGET_ACTIONS: SheetAction<Target>[] = [
  { value: "home", label: text.targets.home, icon: "home" },
  { value: "lock", label: text.targets.lock, icon: "lock" },
  { value: "both", label: text.targets.both, icon: "smartphone" },
];

/** The "Set now" flow: the Pro check, the choice of screens, the change and its result. */
export function useSetNow(): Action<[Wallpaper]> {
  const { engine, storage } = useRuntime();
  const { chooseAction } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const requireProFor = useRequireProFor();
  const confirmLiveChange = useConfirmLiveChange();

  async function chooseTarget(wallpaper: Wallpaper): Promise<Target | null> {
    // The system picker chooses the screens of a live or video wallpaper.
    if (wallpaper.kind !== "static") return (await confirmLiveChange(wallpaper)) ? "both" : null;

    const { activeTheme } = await engine.getStatus();
    const { masterOn, globalEffectsOn } = storage.settings.get();
    const notes = [
      masterOn && activeTheme && text.themeNote(activeTheme.name),
      globalEffectsOn && text.effectsNote,
    ];
    const message = notes.filter(Boolean).join(" ") || undefined;
    return chooseAction({ title: text.setTitle, message, actions: TARGET_ACTIONS });
  }

  return useAction(async (wallpaper: Wallpaper) => {
    if (!(await requireProFor([wallpaper.id]))) return;
    const target = await chooseTarget(wallpaper);
    if (!target) return;

    const result = await engine.setWallpaper(wallpaper.id, target);
    switch (result.status) {
      case "changed":
        playHaptic("confirm");
        showSnackbar({
          message: wallpaper.kind === "static" ? text.setResults[target] : text.liveSetResult,
        });
        break;
      case "unchanged":
        showSnackbar({ message: text.alreadySet });
        break;
      case "failed":
        showSnackbar({ message: strings.history.failures[result.failureCode] });
        break;
      case "nothingToShow":
        showSnackbar({ message: text.goneTitle });
        break;
      case "pending":
        // The system picker is now in front of the app.
        break;
    }
  }, text.setFailed);
}
