import { nativeDocuments } from "../../modules/documents";
import type { Directories } from "../services/media";

export const directories: Directories = {
  hasAccess: (treeUri) => nativeDocuments.hasAccess(treeUri),
  listChildren: (treeUri, directoryUri) => nativeDocuments.listChildren(treeUri, directoryUri),
  releaseAccess: (treeUri) => nativeDocuments.releaseAccess(treeUri),
  setMediaWatchEnabled: (isEnabled) => nativeDocuments.setMediaWatchEnabled(isEnabled),
};
