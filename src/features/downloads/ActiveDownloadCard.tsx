import { type ReactElement, useSyncExternalStore } from "react";

import { useCategoriesQuery } from "../../store/queries";
import { useRuntime } from "../../store/StoreProvider";
import { Card } from "../../ui/Card";
import { DownloadControls } from "./DownloadControls";
import { getDownloadQueue } from "./downloadQueue";

/** The progress of the running download, for screens other than the Library. */
export function ActiveDownloadCard(): ReactElement | null {
  const queue = getDownloadQueue(useRuntime());
  const { data: categories = [] } = useCategoriesQuery();
  const category = useSyncExternalStore(queue.subscribe, () =>
    categories.find(({ id }) => queue.getStatus(id)?.phase === "running"),
  );
  if (!category) return null;
  return (
    <Card isPadded>
      <DownloadControls category={category} />
    </Card>
  );
}
