import { usePathname } from "expo-router";
import { useEffect } from "react";

import { strings } from "../../i18n";
import { getCategory } from "../../storage/categories";
import { useRuntime } from "../../store/StoreProvider";
import { useSnackbar } from "../../ui/useSnackbar";
import { openLibrary } from "../library/navigation";
import { getDownloadQueue } from "./downloadQueue";

/** Announces a download that fails while the Library, which shows failures itself, is closed. */
export function useDownloadFailureNotice(): void {
  const runtime = useRuntime();
  const { showSnackbar } = useSnackbar();
  const isLibraryOpen = usePathname() === "/library";

  useEffect(() => {
    if (isLibraryOpen) return undefined;
    return getDownloadQueue(runtime).subscribe((categoryId, status) => {
      const category =
        status?.phase === "failed" && getCategory(runtime.storage.database, categoryId);
      if (!category) return;
      showSnackbar({
        message: strings.downloads.failedTitle(category.name),
        action: {
          label: strings.downloads.view,
          onPress: () => openLibrary(categoryId),
        },
      });
    });
  }, [isLibraryOpen, runtime, showSnackbar]);
}
