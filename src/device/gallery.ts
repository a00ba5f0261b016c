import { addListener, type EventSubscription } from "expo-media-library";

import { type MediaStoreItem, nativeDocuments } from "../../modules/documents";
import type { OriginalReference } from "../domain/wallpaper";
import { logFailure } from "../services/logger";
import type { Gallery } from "../services/media";
import { permissions } from "./permissions";
import { phone } from "./phone";

async function hasMediaPermission(): Promise<boolean> {
  return (await permissions.getStatus("media")) === "granted";
}

/** The system's photo picker hides a file's real name behind "<media-store ID>.<extension>". */
function isOriginal(item: MediaStoreItem, { assetId, name }: OriginalReference): boolean {
  return item.name === name || item.id === assetId || name.startsWith(`${item.id}.`);
}

export const gallery: Gallery = {
  async findOriginal(original) {
    if (!(await hasMediaPermission())) return null;
    const items = await nativeDocuments.findMediaBySize(original.byteSize);
    return items.find((item) => isOriginal(item, original))?.uri ?? null;
  },

  onChange(listener) {
    let subscription: EventSubscription | undefined;
    let isSubscribed = true;

    // The library's observer queries the media store, which can throw without the permission.
    function observeIfPermitted(): void {
      hasMediaPermission()
        .then((isGranted) => {
          if (isGranted && isSubscribed) subscription ??= addListener(() => listener());
        })
        .catch((cause: unknown) => logFailure("Cannot observe the gallery", cause));
    }

    observeIfPermitted();
    const unsubscribeFromForeground = phone.onForeground(observeIfPermitted);
    return () => {
      isSubscribed = false;
      unsubscribeFromForeground();
      subscription?.remove();
    };
  },
};
