import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { listCategories } from "../../storage/categories";
import { useRuntime } from "../../store/StoreProvider";
import { useDialogs } from "../../ui/useDialogs";
import { useFormat } from "../format/useFormat";
import { getDownloadOffer } from "./downloadOffer";
import { queueDownloads } from "./downloadQueue";

/** Offers the bundled categories among `categoryIds` that are neither downloaded nor queued. */
export function useOfferDownloads(): (categoryIds: readonly string[]) => Promise<void> {
  const runtime = useRuntime();
  const { confirm } = useDialogs();
  const { formatByteSize } = useFormat();

  return async (categoryIds) => {
    const offer = getDownloadOffer(listCategories(runtime.storage.database), categoryIds);
    if (!offer) return;
    const isAccepted = await confirm({
      title: strings.downloads.offerTitle(offer.assetCount),
      message: strings.downloads.offerMessage(offer.categoryNames),
      confirmLabel: strings.downloads.offerConfirm(formatByteSize(offer.byteSize)),
      cancelLabel: common.notNow,
    });
    if (isAccepted) queueDownloads(runtime, offer.categoryIds);
  };
}
