import { z } from "zod";

import { type Condition, conditionSchema } from "./condition";
import { idSchema, nameSchema, orderSchema, targetSchema } from "./fields";
import {
  MAX_EXTRA_CONDITION_COUNT,
  MAX_INTERVAL_MIN,
  MAX_RULE_COUNT,
  MIN_INTERVAL_MIN,
} from "./limits";

export const DEFAULT_INTERVAL_MIN = 60;

export const triggerSchema = z.enum(["unlock", "shake", "interval"]);
export type Trigger = z.infer<typeof triggerSchema>;

export const ruleSchema = z.object({
  id: idSchema,
  themeId: idSchema,
  /** The rule's index in its theme; the lowest matching priority wins. */
  priority: z.int().nonnegative(),
  condition: conditionSchema,
  /** Conditions that must hold together with `condition`. */
  extraConditions: z.array(conditionSchema).max(MAX_EXTRA_CONDITION_COUNT).default([]),
  sourceType: z.enum(["category", "list"]),
  sourceId: idSchema,
  order: orderSchema,
  triggers: z.array(triggerSchema),
  /** Used only with the "interval" trigger. */
  intervalMin: z.int().min(MIN_INTERVAL_MIN).max(MAX_INTERVAL_MIN).default(DEFAULT_INTERVAL_MIN),
});
export type Rule = z.infer<typeof ruleSchema>;

/** The category or list that a rule picks from. */
export type Source = Pick<Rule, "sourceType" | "sourceId">;

export const themeSchema = z.object({
  id: idSchema,
  name: nameSchema,
  pro: z.boolean(),
  builtIn: z.boolean(),
  target: targetSchema,
  /** In priority order. */
  rules: z.array(ruleSchema).max(MAX_RULE_COUNT),
  active: z.boolean(),
});
export type Theme = z.infer<typeof themeSchema>;

export function getRuleConditions(rule: Pick<Rule, "condition" | "extraConditions">): Condition[] {
  return [rule.condition, ...rule.extraConditions];
}

export function isUnconditional(rule: Pick<Rule, "condition" | "extraConditions">): boolean {
  return getRuleConditions(rule).every((condition) => condition.type === "always");
}
