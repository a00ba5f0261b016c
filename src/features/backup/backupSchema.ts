import { z } from "zod";

import { effectSetSchema } from "../../domain/effects";
import { nameSchema, orderSchema } from "../../domain/fields";
import { settingsSchema } from "../../domain/settings";
import { themeSchema } from "../../domain/theme";
import { toIsoString } from "../../domain/time";
import { originalReferenceSchema, videoClipSchema, videoScaleSchema } from "../../domain/wallpaper";

export const BACKUP_FORMAT = "wallvane-backup";
export const BACKUP_VERSION = 1;

/** IDs become file names and route segments, so they admit no separator and no dot. */
const safeIdSchema = z.string().regex(/^[\w-]{1,100}$/);

/** Some JSON tools rewrite dates with the local offset. */
const dateTimeSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => (text.endsWith("Z") ? text : toIsoString(Date.parse(text))));

const commonFields = { id: safeIdSchema, categoryId: safeIdSchema };
const ownFields = { ...commonFields, createdAt: dateTimeSchema };
const sizeFields = { width: z.int().nonnegative(), height: z.int().nonnegative() };
/** Omitted when it is the original's name without its extension. */
const derivedTitleSchema = z.string().optional();

const clipSchema = z
  .object({ startMs: z.int(), endMs: z.int(), muted: z.boolean(), scale: videoScaleSchema })
  .refine(
    (clip) => videoClipSchema.safeParse({ ...clip, wallpaperId: "-", sourceUri: "" }).success,
  );

const wallpaperEntrySchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("bundled"), ...commonFields, title: z.string(), hidden: z.boolean() }),
  z.object({
    type: z.literal("photo"),
    ...ownFields,
    ...sizeFields,
    title: derivedTitleSchema,
    original: originalReferenceSchema.nullable(),
  }),
  z.object({
    type: z.literal("file"),
    ...ownFields,
    ...sizeFields,
    directoryId: safeIdSchema,
    /** The rest of the file's URI after its directory's `path`; null if that is not its prefix. */
    uriSuffix: z.string().min(1).nullable(),
    name: z.string(),
    byteSize: z.int().nonnegative(),
  }),
  z.object({
    type: z.literal("edited"),
    ...ownFields,
    ...sizeFields,
    title: z.string(),
    parentId: safeIdSchema.nullable(),
    effects: effectSetSchema.nullable(),
    /** The gallery file of the parent, if that is the user's own unedited photo. */
    original: originalReferenceSchema.nullable(),
  }),
  z.object({
    type: z.literal("video"),
    ...ownFields,
    ...sizeFields,
    title: z.string(),
    original: originalReferenceSchema.nullable(),
    clip: clipSchema.nullable(),
  }),
  z.object({
    type: z.literal("live"),
    ...ownFields,
    title: z.string(),
    component: z.string().min(1),
  }),
]);
export type WallpaperEntry = z.infer<typeof wallpaperEntrySchema>;

/** Parsing drops the purchase fields, so a backup neither holds nor grants Pro. */
export const backupSettingsSchema = settingsSchema.omit({ proUnlocked: true, purchaseId: true });

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: dateTimeSchema,
  settings: backupSettingsSchema,
  categories: z.array(z.object({ id: safeIdSchema, name: nameSchema })),
  downloadedCategoryIds: z.array(safeIdSchema),
  directories: z.array(
    z.object({
      id: safeIdSchema,
      path: z.string().min(1),
      name: z.string(),
      categoryId: safeIdSchema,
      monitored: z.boolean(),
      ignoredUriSuffixes: z.array(z.string()),
    }),
  ),
  wallpapers: z.array(wallpaperEntrySchema),
  lists: z.array(
    z.object({
      id: safeIdSchema,
      name: nameSchema,
      mode: orderSchema,
      itemIds: z.array(safeIdSchema),
    }),
  ),
  themes: z.array(themeSchema),
});
export type Backup = z.infer<typeof backupSchema>;
