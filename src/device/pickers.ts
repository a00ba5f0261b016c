import { getDocumentAsync } from "expo-document-picker";
import { Directory } from "expo-file-system";
import { type ImagePickerAsset, launchImageLibraryAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";

import { nativeDocuments } from "../../modules/documents";
import type { PickedFile, Pickers } from "../services/media";

function toPickedFile({ uri, assetId, fileName, fileSize }: ImagePickerAsset): PickedFile {
  const name = fileName ?? uri.slice(uri.lastIndexOf("/") + 1);
  return { uri, assetId: assetId ?? null, name, byteSize: fileSize ?? 0 };
}

function isCancellation(cause: unknown): boolean {
  return cause instanceof Error && "code" in cause && cause.code === "ERR_PICKER_CANCELLED";
}

export const pickers: Pickers = {
  async pickPhotos() {
    // Quality 1 copies the file as it is; any other value decodes it at full size.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: true,
      quality: 1,
    });
    return assets?.map(toPickedFile) ?? [];
  },

  async pickVideo() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: "videos" });
    const asset = assets?.[0];
    if (!asset) return null;
    const { width, height, duration } = asset;
    return { ...toPickedFile(asset), width, height, durationMs: duration ?? 0 };
  },

  async pickDocument() {
    // No type filter: providers report a JSON file under several types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    return { uri: asset.uri, assetId: null, name: asset.name, byteSize: asset.size ?? 0 };
  },

  async pickDirectory() {
    try {
      const { uri } = await Directory.pickDirectoryAsync();
      return await nativeDocuments.describeTree(uri);
    } catch (cause) {
      if (isCancellation(cause)) return null;
      throw cause;
    }
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
