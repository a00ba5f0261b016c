import { z } from "zod";

import { changeCauseSchema, changeLogEntrySchema } from "./changeLog";
import { idSchema, targetSchema } from "./fields";

const timeSchema = z.number();

const currentRuleSchema = z.object({
  ruleId: idSchema,
  /** The rule's source and the theme's target; an edit of either counts as a rule switch. */
  outputKey: z.string(),
  interval: z.object({ durationMs: z.number(), dueAtMs: timeSchema }).nullable(),
});
export type CurrentRule = z.infer<typeof currentRuleSchema>;

const shownWallpaperSchema = z.object({
  wallpaperId: idSchema,
  /** Identifies the file and the effects that were written. */
  contentKey: z.string(),
  /** The system's wallpaper ID right after the write. */
  systemId: z.number(),
});

/** The circumstances of a change, as the change log records them. */
const changeRequestSchema = changeLogEntrySchema.pick({ target: true, ruleId: true }).extend({
  cause: changeCauseSchema,
});
export type ChangeRequest = z.infer<typeof changeRequestSchema>;

const pendingPickerChangeSchema = z.object({
  wallpaperId: idSchema,
  contentKey: z.string(),
  component: z.string(),
  request: changeRequestSchema,
  waitingFor: z.enum(["unlock", "picker", "confirmation"]),
  /** Set while the accessibility service is confirming the picker. */
  confirmDeadlineMs: timeSchema.nullable(),
});
export type PendingPickerChange = z.infer<typeof pendingPickerChangeSchema>;

/** What the engine keeps between checks. Every field has a default, so a new one needs no migration. */
export const engineStateSchema = z.object({
  /** The theme that `currentRule`, `retry` and `failure` belong to. */
  themeId: idSchema.nullable().default(null),
  currentRule: currentRuleSchema.nullable().default(null),
  retry: z.object({ attemptCount: z.int(), atMs: timeSchema }).nullable().default(null),
  failure: changeLogEntrySchema
    .pick({ at: true, failureCode: true, ruleId: true })
    .nullable()
    .default(null),
  pendingChange: pendingPickerChangeSchema.nullable().default(null),

  shown: z
    .object({ home: shownWallpaperSchema.nullable(), lock: shownWallpaperSchema.nullable() })
    .default(() => ({ home: null, lock: null })),
  /** Recent changes, oldest first. The last one is the current wallpaper. */
  history: z.array(z.object({ wallpaperId: idSchema, target: targetSchema })).default(() => []),
  lastChangeAtMs: timeSchema.nullable().default(null),
  /** The last change or failure; the debounce runs from here. */
  lastAttemptAtMs: timeSchema.nullable().default(null),
  /** Our WallpaperService was applied, and no later change of ours has displaced it. */
  isOwnServiceExpected: z.boolean().default(false),
  /** The video that our service plays while it is applied. */
  ownVideoId: idSchema.nullable().default(null),

  lux: z.number().nullable().default(null),
  /** Ascending in time and descending in `g`. */
  accelerationPeaks: z.array(z.object({ atMs: timeSchema, g: z.number() })).default(() => []),
  weatherFailure: z
    .object({ count: z.int(), atMs: timeSchema, delayMs: z.number(), isRefusal: z.boolean() })
    .nullable()
    .default(null),

  alarms: z
    .object({ wakingAtMs: timeSchema.nullable(), nonWakingAtMs: timeSchema.nullable() })
    .default(() => ({ wakingAtMs: null, nonWakingAtMs: null })),
  /** For each of the last few measurable alarms, whether it was far overdue. */
  lateAlarmFlags: z.array(z.boolean()).default(() => []),
  rescanDueAtMs: timeSchema.nullable().default(null),
  isTriggerServiceRefused: z.boolean().default(false),
});
export type EngineState = z.infer<typeof engineStateSchema>;
