import type { FileSystem } from "../services/files";

/** The directories that the app owns. File names in them come from IDs, never from user text. */
export interface AppDirectories {
  /** Starter art, copied from the app bundle. */
  starter: string;
  /** Downloaded categories, one subdirectory each. */
  pack: string;
  /** Copies of picked photos, edited copies, video cuts and their thumbnails. */
  media: string;
  /** Work in progress; emptied when the process starts. */
  temporary: string;
  renderCache: string;
}

export function getAppDirectories(files: FileSystem): AppDirectories {
  return {
    starter: `${files.documentDirectory}starter/`,
    pack: `${files.documentDirectory}pack/`,
    media: `${files.documentDirectory}media/`,
    temporary: `${files.documentDirectory}temporary/`,
    renderCache: `${files.cacheDirectory}renders/`,
  };
}
