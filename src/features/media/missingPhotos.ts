import type { PhotoFile } from "../../storage/photoFiles";
import { getDocumentKey } from "./fileNames";

interface FoundFile {
  uri: string;
  name: string;
  byteSize: number;
}

function getContentKey({ name, byteSize }: Pick<PhotoFile, "name" | "byteSize">): string {
  return `${byteSize}/${name}`;
}

/**
 * Pairs files with the missing rows that they belong to: by document, else by name and size.
 * Returns the wallpaper IDs by file URI; each row is paired at most once.
 */
export function matchMissingPhotos(
  missingPhotos: readonly PhotoFile[],
  files: readonly FoundFile[],
): Map<string, string> {
  const idsByUri = new Map<string, string>();
  const pairedIds = new Set<string>();
  if (missingPhotos.length === 0) return idsByUri;

  function pairByKey(getKey: (file: FoundFile | PhotoFile) => string): void {
    const idsByKey = new Map<string, string[]>();
    for (const photo of missingPhotos.filter(({ id }) => !pairedIds.has(id))) {
      const ids = idsByKey.get(getKey(photo)) ?? [];
      ids.push(photo.id);
      idsByKey.set(getKey(photo), ids);
    }
    for (const file of files.filter(({ uri }) => !idsByUri.has(uri))) {
      const id = idsByKey.get(getKey(file))?.pop();
      if (id === undefined) continue;
      idsByUri.set(file.uri, id);
      pairedIds.add(id);
    }
  }

  pairByKey(({ uri }) => getDocumentKey(uri));
  pairByKey(getContentKey);
  return idsByUri;
}
