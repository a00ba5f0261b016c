import { z } from "zod";

export const PACK_VERSION = 1;

/** The patterns admit no path separator, so an entry cannot leave its category's directory. */
const categoryIdSchema = z.string().regex(/^[a-z0-9-]+$/);
const packBlobSchema = z.object({
  name: z.string().regex(/^[a-z0-9-]+(\.thumb)?\.webp$/),
  byteSize: z.int().positive(),
  md5: z.string().regex(/^[0-9a-f]{32}$/),
});
export type PackBlob = z.infer<typeof packBlobSchema>;

const packFileSchema = packBlobSchema.extend({
  width: z.int().positive(),
  height: z.int().positive(),
  title: z.string().min(1),
  thumbnail: packBlobSchema,
});
export type PackFile = z.infer<typeof packFileSchema>;

export const packManifestSchema = z.object({
  version: z.literal(PACK_VERSION),
  categories: z.array(z.object({ categoryId: categoryIdSchema, files: z.array(packFileSchema) })),
});
export type PackManifest = z.infer<typeof packManifestSchema>;
