import { router } from "expo-router";

import type { Source } from "../../domain/theme";

/** Opens the screen on which pictures are added to `source`. */
export function openSource({ sourceType, sourceId }: Source): void {
  router.push(
    sourceType === "list"
      ? { pathname: "/lists/[listId]", params: { listId: sourceId } }
      : { pathname: "/library", params: { categoryId: sourceId } },
  );
}
