import { z } from "zod";

import { dateTimeSchema, idSchema, targetSchema } from "./fields";

/** What caused a change. "rule" means that another rule began to match. */
export const changeCauseSchema = z.enum([
  "activation",
  "rule",
  "interval",
  "unlock",
  "shake",
  "retry",
  "manual",
]);
export type ChangeCause = z.infer<typeof changeCauseSchema>;

export const failureCodeSchema = z.enum([
  "sourceEmpty",
  "fileUnreadable",
  "notAllowed",
  "writeFailed",
  "timeout",
  "storageFull",
  "pickerNotConfirmed",
]);
export type FailureCode = z.infer<typeof failureCodeSchema>;

export const changeLogEntrySchema = z.object({
  id: z.int(),
  at: dateTimeSchema,
  /** Null if nothing was picked, or the wallpaper has been deleted. */
  wallpaperId: idSchema.nullable(),
  target: targetSchema,
  /** Null for "Set now". The rule may have been deleted since. */
  ruleId: idSchema.nullable(),
  cause: changeCauseSchema,
  result: z.enum(["ok", "failed"]),
  failureCode: failureCodeSchema.nullable(),
  /** The technical message of a failure. */
  error: z.string().nullable(),
});
export type ChangeLogEntry = z.infer<typeof changeLogEntrySchema>;
