import type { FakePhone } from "../../fakePhone";
import type { PickerAnswers, PickerKind } from "../../fakes/pickers";
import { getSharedPath } from "../../fakes/sharedStorage";
import { detectImageType } from "../browser/canvasCodec";
import { readVideoMetadata } from "../browser/video";

const IMPORT_DIRECTORY = "Computer";

/** Returns the paths in the phone's shared storage that a picker offers. */
export function listChoices({ disk }: FakePhone, kind: PickerKind): string[] {
  const files = disk.listUris(disk.roots.shared).map((uri) => ({
    path: getSharedPath(disk, uri),
    isPhoto: detectImageType(disk.get(uri)?.bytes ?? new Uint8Array()) !== null,
    isVideo: /\.(mp4|m4v|mov|webm)$/i.test(uri),
  }));
  const paths = files.flatMap(({ path, isPhoto, isVideo }) => {
    if (kind === "directory") return [path.slice(0, path.lastIndexOf("/"))];
    const isOffered = { photos: isPhoto, video: isVideo, document: !isPhoto && !isVideo }[kind];
    return isOffered ? [path] : [];
  });
  return [...new Set(paths)].sort();
}

/** Copies files of the computer to the phone, and returns the paths that stand for the choice. */
export async function importFiles(
  phone: FakePhone,
  kind: PickerKind,
  files: readonly File[],
): Promise<string[]> {
  const paths: string[] = [];
  for (const file of files) {
    const path = `${IMPORT_DIRECTORY}/${file.webkitRelativePath || file.name}`;
    phone.sharedStorage.addFile(path, new Uint8Array(await file.arrayBuffer()), file.lastModified);
    paths.push(path);
  }
  await phone.disk.flush();
  return kind === "directory" ? paths.map((path) => path.split("/", 2).join("/")) : paths;
}

export async function createAnswer(
  phone: FakePhone,
  kind: PickerKind,
  paths: string[],
): Promise<PickerAnswers[PickerKind] | null> {
  const [path] = paths;
  if (path === undefined) return null;
  if (kind === "photos") return paths;
  if (kind !== "video") return path;
  // Android's picker also returns a file that it cannot read, without metadata.
  const metadata = await readVideoMetadata(phone.sharedStorage.getFileUri(path)).catch(() => null);
  return { path, width: 0, height: 0, durationMs: 0, ...metadata };
}
