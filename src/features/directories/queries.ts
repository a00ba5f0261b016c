import type { WatchedDirectory } from "../../domain/watchedDirectory";
import { getCategory } from "../../storage/categories";
import { countDirectoryPhotos, listDirectoryThumbnails } from "../../storage/photoFiles";
import { listDirectories } from "../../storage/watchedDirectories";
import { api } from "../../store/api";

const THUMBNAIL_COUNT = 5;

export interface DirectorySummary extends WatchedDirectory {
  categoryName: string;
  photoCount: number;
  thumbnails: string[];
}

export const { useDirectoriesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    directories: build.query<DirectorySummary[], void>({
      query:
        () =>
        ({ storage: { database } }) =>
          listDirectories(database).map((directory) => ({
            ...directory,
            categoryName: getCategory(database, directory.categoryId)?.name ?? "",
            photoCount: countDirectoryPhotos(database, directory.id),
            thumbnails: listDirectoryThumbnails(database, directory.id, THUMBNAIL_COUNT),
          })),
      providesTags: ["directories", "wallpapers", "categories"],
    }),
  }),
});
