import type { FakePhone } from "../../dev/fakePhone";
import { createSampleImage, getSampleColor } from "../../dev/node/sampleImage";
import { PHOTOS_CATEGORY_ID } from "../../src/domain/category";
import type { Wallpaper } from "../../src/domain/wallpaper";
import { importPhotos } from "../../src/features/addWizard/importPhotos";
import type { Backup } from "../../src/features/backup/backupSchema";
import { createBackup } from "../../src/features/backup/exportBackup";
import { parseBackup } from "../../src/features/backup/readBackup";
import { importDirectory } from "../../src/features/directories/directoryOperations";
import type { ImportResult, TaskOptions } from "../../src/features/media/importResult";
import { getAppDirectories } from "../../src/storage/paths";
import { toWallpaper, WALLPAPER_COLUMNS, type WallpaperRow } from "../../src/storage/wallpaperRows";
import type { Runtime } from "../../src/store/runtime";
import type { TestRuntime } from "./testRuntime";

type App = Pick<TestRuntime, "phone" | "runtime">;

/** Stores a different picture at each path of the shared storage. */
export async function addSharedPhotos(phone: FakePhone, paths: readonly string[]): Promise<void> {
  for (const path of paths) {
    const index = phone.disk.listUris(phone.disk.roots.shared).length;
    const image = await createSampleImage({ width: 90 + index, color: getSampleColor(index) });
    phone.sharedStorage.addFile(path, image);
  }
}

export async function pickAndImportPhotos(
  { phone, runtime }: App,
  paths: string[],
  options?: TaskOptions,
): Promise<ImportResult> {
  phone.pickers.queueAnswer("photos", paths);
  const files = await runtime.services.pickers.pickPhotos();
  return importPhotos(runtime, files, PHOTOS_CATEGORY_ID, options);
}

export function grantAndImportDirectory(
  { phone, runtime }: App,
  path: string,
  { monitored = true, ...options }: TaskOptions & { monitored?: boolean } = {},
): Promise<ImportResult> {
  const treeUri = phone.sharedStorage.grantAccess(path);
  const directory = { treeUri, name: path, categoryId: PHOTOS_CATEGORY_ID, monitored };
  return importDirectory(runtime, directory, options);
}

/** The user's own wallpapers, oldest first. */
export function listOwnWallpapers({ storage }: Runtime): Wallpaper[] {
  const sql = `SELECT ${WALLPAPER_COLUMNS} FROM wallpapers WHERE origin <> 'bundled' ORDER BY position`;
  return storage.database.getAll<WallpaperRow>(sql).map(toWallpaper);
}

export function listOwnTitles(runtime: Runtime): string[] {
  return listOwnWallpapers(runtime).map(({ title }) => title);
}

/** Temporary files, and media files that no row refers to. */
export function listStrayFiles({ phone, runtime }: App): string[] {
  const { media, temporary } = getAppDirectories(runtime.services.files);
  const usedUris = new Set(
    listOwnWallpapers(runtime).flatMap(({ uri, thumbUri }) => [uri, thumbUri]),
  );
  return [media, temporary]
    .flatMap((uri) => phone.disk.listUris(uri))
    .filter((uri) => !usedUris.has(uri));
}

/** The present setup, written as JSON and read again. */
export function takeBackup(runtime: Runtime): Backup {
  return parseBackup(JSON.stringify(createBackup(runtime)));
}

export async function reinstallApp(app: TestRuntime): Promise<TestRuntime> {
  app.phone.reinstallApp();
  return { ...app, runtime: await app.getRuntime() };
}

export async function restartApp(app: TestRuntime): Promise<TestRuntime> {
  app.phone.killProcess();
  return { ...app, runtime: await app.getRuntime() };
}
