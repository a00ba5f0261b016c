import { z } from "zod";

import { dateTimeSchema, idSchema } from "./fields";

export const watchedDirectorySchema = z.object({
  id: idSchema,
  /** The granted document tree URI. */
  path: z.string().min(1),
  name: z.string(),
  categoryId: idSchema,
  lastScan: dateTimeSchema.nullable(),
  /** False for a directory that was imported once: its grant is kept, and it is not rescanned. */
  monitored: z.boolean(),
  accessLost: z.boolean(),
});
export type WatchedDirectory = z.infer<typeof watchedDirectorySchema>;
