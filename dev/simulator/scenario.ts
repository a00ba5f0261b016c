import { z } from "zod";

import { getErrorMessage } from "../../src/domain/errors";
import { coordinatesSchema, idSchema } from "../../src/domain/fields";
import { MAX_RULE_COUNT, MAX_WALLPAPER_COUNT } from "../../src/domain/limits";
import { ruleSchema } from "../../src/domain/theme";
import { DAY_MS } from "../../src/domain/time";
import { weatherStateSchema } from "../../src/domain/weather";

const MAX_DURATION_DAYS = 3 * 366;

export class InvalidScenarioError extends Error {
  override name = "InvalidScenarioError";
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone }).format();
    return true;
  } catch {
    return false;
  }
}

/** Logs often put a space before the time, and no colon in the offset. */
function normalizeInstant(text: string): string {
  return text.replace(/^([\d-]{10}) /, "$1T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2");
}

/** Parses to milliseconds since the epoch. */
const instantSchema = z
  .string()
  .transform(normalizeInstant)
  .pipe(
    z.union(
      [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
      "Expected an ISO date and time with Z or an offset, such as 2027-05-03T08:00:00Z",
    ),
  )
  .transform(Date.parse);

function defineEvent<Type extends z.ZodType, Fields extends z.ZodRawShape>(
  type: Type,
  fields: Fields,
) {
  return z.strictObject({ at: instantSchema, type, ...fields });
}

const eventSchema = z.discriminatedUnion("type", [
  defineEvent(
    z.enum([
      "unlock",
      "shake",
      "screenOff",
      "screenOn",
      "plug",
      "unplug",
      "offline",
      "online",
      "killProcess",
      "reboot",
    ]),
    {},
  ),
  defineEvent(z.literal("weather"), {
    state: weatherStateSchema.optional(),
    tempC: z.number().optional(),
  }),
  defineEvent(z.literal("light"), { lux: z.number().nonnegative() }),
  defineEvent(z.literal("deleteFile"), { sourceId: idSchema, itemIndex: z.int().nonnegative() }),
]);
export type ScenarioEvent = z.infer<typeof eventSchema>;

const scenarioRuleSchema = ruleSchema
  .pick({ condition: true, extraConditions: true, sourceId: true, order: true, triggers: true })
  .extend({ intervalMin: ruleSchema.shape.intervalMin.unwrap().nullish() })
  .strict()
  .refine((rule) => !rule.triggers.includes("interval") || typeof rule.intervalMin === "number", {
    path: ["intervalMin"],
    message: "Required with the interval trigger",
  });

const scenarioSchema = z.strictObject({
  timeZone: z.string().refine(isTimeZone, "Expected an IANA time zone, such as Europe/Paris"),
  startAt: instantSchema,
  endAt: instantSchema,
  location: coordinatesSchema.nullish(),
  itemCountBySourceId: z.record(idSchema, z.int().nonnegative()),
  rules: z.array(scenarioRuleSchema).min(1).max(MAX_RULE_COUNT),
  events: z
    .array(eventSchema)
    .nullish()
    .transform((events) => events ?? []),
});
export type Scenario = z.infer<typeof scenarioSchema>;

interface Issue {
  path: PropertyKey[];
  message: string;
}

/** Yields the problems that involve more than one field. */
function* findConflicts(scenario: Scenario): Generator<Issue> {
  const { startAt, endAt, rules, events } = scenario;
  const itemCounts = new Map(Object.entries(scenario.itemCountBySourceId));
  const describeUnknownSource = (sourceId: string): string =>
    `"${sourceId}" is not a key of itemCountBySourceId`;

  if (endAt < startAt) yield { path: ["endAt"], message: "Must not precede startAt" };
  if (endAt - startAt > MAX_DURATION_DAYS * DAY_MS) {
    yield { path: ["endAt"], message: `Must be at most ${MAX_DURATION_DAYS} days after startAt` };
  }
  if ([...itemCounts.values()].reduce((sum, count) => sum + count, 0) > MAX_WALLPAPER_COUNT) {
    yield {
      path: ["itemCountBySourceId"],
      message: `The library's limit is ${MAX_WALLPAPER_COUNT} wallpapers`,
    };
  }
  for (const [index, { sourceId }] of rules.entries()) {
    if (!itemCounts.has(sourceId)) {
      yield { path: ["rules", index, "sourceId"], message: describeUnknownSource(sourceId) };
    }
  }
  for (const [index, event] of events.entries()) {
    if (event.at < startAt)
      yield { path: ["events", index, "at"], message: "Must not precede startAt" };
    if (event.type === "weather" && event.state === undefined && event.tempC === undefined) {
      yield { path: ["events", index, "state"], message: "Required without tempC" };
    }
    if (event.type !== "deleteFile") continue;
    const itemCount = itemCounts.get(event.sourceId);
    if (itemCount === undefined) {
      yield { path: ["events", index, "sourceId"], message: describeUnknownSource(event.sourceId) };
    } else if (event.itemIndex >= itemCount) {
      yield { path: ["events", index, "itemIndex"], message: `Must be below ${itemCount}` };
    }
  }
}

function createIssueError(issues: readonly Issue[]): InvalidScenarioError {
  const lines = issues.map(
    ({ path, message }) => `${z.core.toDotPath(path) || "scenario"}: ${message}`,
  );
  return new InvalidScenarioError(lines.join("\n"));
}

/** Throws an InvalidScenarioError with one line for each invalid field. */
export function parseScenario(input: unknown): Scenario {
  const result = scenarioSchema.safeParse(input);
  if (!result.success) throw createIssueError(result.error.issues);
  const conflicts = [...findConflicts(result.data)];
  if (conflicts.length > 0) throw createIssueError(conflicts);
  return result.data;
}

export function parseScenarioFile(bytes: Uint8Array): Scenario {
  let input: unknown;
  try {
    input = JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new InvalidScenarioError(`The file is not JSON in UTF-8: ${getErrorMessage(cause)}`);
  }
  return parseScenario(input);
}
