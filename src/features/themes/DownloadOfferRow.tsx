import type { ReactElement } from "react";

import type { Theme } from "../../domain/theme";
import { strings } from "../../i18n";
import { useCategoriesQuery } from "../../store/queries";
import { Divider } from "../../ui/Card";
import { Row } from "../../ui/Row";
import { useAction } from "../../ui/useAction";
import { getDownloadOffer } from "../downloads/downloadOffer";
import { useOfferDownloads } from "../downloads/useOfferDownloads";
import { useFormat } from "../format/useFormat";
import { listCategoryIds } from "./themeDrafts";

/** Stays on the active theme's card for as long as its categories have more to download. */
export function DownloadOfferRow({ theme }: { theme: Theme }): ReactElement | null {
  const { formatByteSize, formatCount } = useFormat();
  const { data: categories = [] } = useCategoriesQuery();
  const offerDownloads = useAction(useOfferDownloads(), strings.downloads.startFailed);
  const offer = getDownloadOffer(categories, listCategoryIds(theme));
  if (!offer) return null;
  return (
    <>
      <Divider />
      <Row
        icon="download"
        color="accent"
        title={strings.themes.card.download(formatCount(offer.assetCount))}
        value={formatByteSize(offer.byteSize)}
        onPress={() => offerDownloads.run(offer.categoryIds)}
      />
    </>
  );
}
