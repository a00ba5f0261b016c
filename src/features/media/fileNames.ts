import type { ImageHeader } from "../../services/images";

/** Returns the file name without its extension. */
export function getTitle(fileName: string): string {
  return fileName.replace(/(.)\.\w{2,5}$/, "$1");
}

/** Android's photo picker names a file by its media-store ID, whose last digits tell two apart. */
export function getPickedTitle(fileName: string, kindName: string): string {
  const title = getTitle(fileName);
  return /^\d*$/.test(title) ? `${kindName} ${title.slice(-4)}`.trim() : title;
}

/** The name of the app's own copy of a photo, with the extension of its real type. */
export function getCopyName(wallpaperId: string, { mimeType }: ImageHeader): string {
  const subtype = /^image\/(\w+)$/.exec(mimeType)?.[1] ?? "img";
  return `${wallpaperId}.${subtype === "jpeg" ? "jpg" : subtype}`;
}

/** One document has a different URI under each granted tree; this key is the same under all. */
export function getDocumentKey(uri: string): string {
  return uri.replace(/\/tree\/[^/]+(?=\/document\/)/, "");
}
