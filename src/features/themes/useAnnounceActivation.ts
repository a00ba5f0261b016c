import { router } from "expo-router";

import type { Theme } from "../../domain/theme";
import type { ActivationResult, ChangeResult } from "../../engine/types";
import { strings } from "../../i18n";
import { listCategories } from "../../storage/categories";
import { useRuntime } from "../../store/StoreProvider";
import { useAction } from "../../ui/useAction";
import { useDialogs } from "../../ui/useDialogs";
import { useSnackbar } from "../../ui/useSnackbar";
import { getDownloadOffer } from "../downloads/downloadOffer";
import { useOfferDownloads } from "../downloads/useOfferDownloads";
import { useFormat } from "../format/useFormat";
import { listCategoryIds } from "./themeDrafts";

const text = strings.themes.activation;

function findProblemMessage(name: string, result: ChangeResult): string | null {
  switch (result.status) {
    case "failed":
      return result.failureCode === "sourceEmpty"
        ? text.sourceEmpty(name)
        : text.changeFailed(name);
    case "nothingToShow":
      return text.noMatch(name);
    case "pending":
      return text.pending(name);
    default:
      return null;
  }
}

/**
 * Returns a function that goes to Home, where the new wallpaper is, and says what happened. The
 * download offer is a snackbar action, so that nothing covers the wallpaper.
 */
export function useAnnounceActivation(): (theme: Theme, result: ActivationResult) => Promise<void> {
  const { engine, storage } = useRuntime();
  const { confirm } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const { formatByteSize, formatCount, formatDayAndTime } = useFormat();
  const offerDownloads = useAction(useOfferDownloads(), strings.downloads.startFailed);

  function describeFirstChange({ rules }: Theme, firstChangeAtMs: number | null): string {
    const triggers = strings.conditions.anyOf(
      (rules[0]?.triggers ?? []).flatMap((trigger) =>
        trigger === "interval" ? [] : [strings.rules.triggers[trigger].toLowerCase()],
      ),
    );
    if (firstChangeAtMs === null) return text.firstChangeOn(triggers);
    const time = formatDayAndTime(firstChangeAtMs);
    return triggers ? text.firstChangeAtOrOn(time, triggers) : text.firstChangeAt(time);
  }

  /** Resolves with null if the user waits for the rule's trigger. */
  async function offerChangeNow(theme: Theme, atMs: number | null): Promise<ChangeResult | null> {
    const shouldChangeNow = await confirm({
      title: text.done(theme.name),
      message: describeFirstChange(theme, atMs),
      confirmLabel: text.changeNow,
      cancelLabel: text.wait,
    });
    return shouldChangeNow ? engine.changeNow() : null;
  }

  return async (theme, activationResult) => {
    const result =
      activationResult.status === "deferred"
        ? await offerChangeNow(theme, activationResult.firstChangeAtMs)
        : activationResult;
    router.dismissTo("/");

    const { name } = theme;
    const problemMessage = result && findProblemMessage(name, result);
    const offer = getDownloadOffer(listCategories(storage.database), listCategoryIds(theme));
    // A category that has not been downloaded is empty, and then the offer is the remedy.
    const isSourceEmpty = result?.status === "failed" && result.failureCode === "sourceEmpty";
    if (!offer || (problemMessage && !isSourceEmpty)) {
      showSnackbar({ message: problemMessage ?? text.done(name) });
      return;
    }
    const { assetCount, byteSize, categoryIds } = offer;
    showSnackbar({
      message:
        problemMessage ??
        text.doneWithOffer(name, formatCount(assetCount), formatByteSize(byteSize)),
      action: { label: text.getMore, onPress: () => offerDownloads.run(categoryIds) },
    });
  };
}
