import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { z } from "zod";

import { weatherStateSchema } from "./weather";

const LEAP_YEAR = 2024;

/** Returns the largest valid day of a 1-based `month` in any year. */
export function getMaxDayOfMonth(month: number): number {
  return getDaysInMonth(new Date(LEAP_YEAR, month - 1));
}

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Expected HH:mm");

const annualDateSchema = z
  .object({ day: z.int().min(1), month: z.int().min(1).max(12) })
  .refine(({ day, month }) => day <= getMaxDayOfMonth(month), {
    path: ["day"],
    message: "day does not exist in this month",
  });
export type AnnualDate = z.infer<typeof annualDateSchema>;

function defineCondition<Type extends string, Params extends z.ZodType>(
  type: Type,
  params: Params,
) {
  return z.object({ type: z.literal(type), params });
}

export const conditionSchema = z.discriminatedUnion("type", [
  defineCondition("weather", z.object({ states: z.array(weatherStateSchema).min(1) })),
  defineCondition("daylight", z.object({ isDay: z.boolean() })),
  defineCondition("light", z.object({ below: z.boolean(), lux: z.number().positive() })),
  defineCondition("temperature", z.object({ below: z.boolean(), tempC: z.number() })),
  defineCondition(
    "time",
    z.object({ from: timeOfDaySchema, to: timeOfDaySchema }).refine(({ from, to }) => from !== to, {
      path: ["to"],
      message: "to must differ from from",
    }),
  ),
  /** 0 is Sunday. */
  defineCondition("weekday", z.object({ days: z.array(z.int().min(0).max(6)).min(1) })),
  defineCondition("event", annualDateSchema),
  /** Both ends are included; the range wraps New Year when `to` precedes `from`. */
  defineCondition("dateRange", z.object({ from: annualDateSchema, to: annualDateSchema })),
  defineCondition("charging", z.object({ charging: z.boolean() })),
  defineCondition("battery", z.object({ belowPercent: z.int().min(1).max(100) })),
  defineCondition("darkMode", z.object({ isDark: z.boolean() })),
  /** A phone at rest reads 1 g. */
  defineCondition("motion", z.object({ g: z.number().gt(1) })),
  defineCondition("always", z.object({})),
]);
export type Condition = z.infer<typeof conditionSchema>;
export type ConditionType = Condition["type"];
export type ConditionParams<Type extends ConditionType> = Extract<
  Condition,
  { type: Type }
>["params"];
