import type { PickedFile, PickedVideo, Pickers } from "../../src/services/media";
import type { FakeDisk } from "./disk";
import { type FakeSharedStorage, getFileName } from "./sharedStorage";

/** What the user chooses in each picker. Paths are those of `FakeSharedStorage`. */
export interface PickerAnswers {
  photos: string[];
  video: { path: string } & Pick<PickedVideo, "width" | "height" | "durationMs">;
  document: string;
  directory: string;
}
export type PickerKind = keyof PickerAnswers;

/** Returns null if the user cancels. */
export type PickerPrompt = <Kind extends PickerKind>(
  kind: Kind,
) => Promise<PickerAnswers[Kind] | null>;

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FakePickers {
  service: Pickers;
  /** Everything that was sent to the share sheet. */
  sharedFiles: SharedFile[];
  /** Answers the next picker of that kind. Without a queued answer, the user is prompted. */
  queueAnswer<Kind extends PickerKind>(kind: Kind, answer: PickerAnswers[Kind]): void;
}

export function createFakePickers(
  disk: FakeDisk,
  sharedStorage: FakeSharedStorage,
  promptPicker: PickerPrompt = async () => null,
): FakePickers {
  const queues: { [Kind in PickerKind]: PickerAnswers[Kind][] } = {
    photos: [],
    video: [],
    document: [],
    directory: [],
  };
  const sharedFiles: SharedFile[] = [];
  let copyCount = 0;

  async function takeAnswer<Kind extends PickerKind>(
    kind: Kind,
  ): Promise<PickerAnswers[Kind] | null> {
    return queues[kind].shift() ?? promptPicker(kind);
  }

  function readBytes(uri: string): Uint8Array {
    const file = disk.get(uri);
    if (!file) throw new Error(`The file ${uri} does not exist`);
    return file.bytes;
  }

  async function copyToCache(path: string): Promise<PickedFile> {
    const originalUri = sharedStorage.getFileUri(path);
    const bytes = readBytes(originalUri);
    copyCount += 1;
    const uri = `${disk.roots.cache}picker/${copyCount}${/\.\w+$/.exec(path)?.[0] ?? ""}`;
    disk.put(uri, bytes);
    await disk.flush();
    return { uri, assetId: null, name: getFileName(originalUri), byteSize: bytes.length };
  }

  return {
    service: {
      pickPhotos: async () => Promise.all(((await takeAnswer("photos")) ?? []).map(copyToCache)),
      async pickVideo() {
        const answer = await takeAnswer("video");
        if (!answer) return null;
        const { path, ...metadata } = answer;
        return { ...(await copyToCache(path)), ...metadata };
      },
      async pickDocument() {
        const path = await takeAnswer("document");
        return path === null ? null : copyToCache(path);
      },
      async pickDirectory() {
        const path = await takeAnswer("directory");
        if (path === null) return null;
        const treeUri = sharedStorage.grantAccess(path);
        return { treeUri, name: getFileName(treeUri) };
      },
      async shareFile(uri, mimeType) {
        sharedFiles.push({ name: getFileName(uri), mimeType, bytes: readBytes(uri) });
      },
    },
    sharedFiles,
    queueAnswer(kind, answer) {
      queues[kind].push(answer);
    },
  };
}
