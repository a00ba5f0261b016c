import { addPhotoList } from "../../dev/node/samplePhotos";
import { addTheme, type RuleFields, type ThemeFields } from "../../dev/sampleData";
import type { ChangeLogEntry } from "../../src/domain/changeLog";
import type { Condition } from "../../src/domain/condition";
import type { ActivationResult, EngineStatus } from "../../src/engine/types";
import { listChangeLog } from "../../src/storage/changeLog";
import { createTestRuntime } from "./testRuntime";

type TestRuntime = Awaited<ReturnType<typeof createTestRuntime>>;

export interface EngineTest extends TestRuntime {
  activate: (rules: readonly RuleFields[], fields?: ThemeFields) => Promise<ActivationResult>;
  /** Replaces the rules of the theme that `activate` stored. */
  saveRules: (rules: readonly RuleFields[]) => void;
  getLog: () => Promise<ChangeLogEntry[]>;
  /** The wallpaper IDs of the successful changes, oldest first. */
  getShownIds: () => Promise<(string | null)[]>;
  /** The UTC times of the log entries as "HH:mm:ss". */
  getLogTimes: () => Promise<string[]>;
  getStatus: () => Promise<EngineStatus>;
}

/** A fresh install at 08:00 UTC with one photo list for each entry of `itemCountByListId`. */
export async function createEngineTest(
  itemCountByListId: Record<string, number>,
  options?: Parameters<typeof createTestRuntime>[0],
): Promise<EngineTest> {
  const test = await createTestRuntime(options);
  const { phone, runtime, getRuntime } = test;
  for (const [listId, itemCount] of Object.entries(itemCountByListId)) {
    await addPhotoList(runtime, listId, itemCount);
  }
  const getLog = async (): Promise<ChangeLogEntry[]> =>
    listChangeLog((await getRuntime()).storage.database);

  return {
    ...test,
    async activate(rules, fields) {
      const result = await runtime.engine.activateTheme(addTheme(runtime, rules, fields).id);
      await phone.settle();
      return result;
    },
    saveRules: (rules) => addTheme(runtime, rules),
    getLog,
    getShownIds: async () =>
      (await getLog())
        .filter(({ result }) => result === "ok")
        .map(({ wallpaperId }) => wallpaperId),
    getLogTimes: async () => (await getLog()).map(({ at }) => at.slice(11, 19)),
    getStatus: async () => (await getRuntime()).engine.getStatus(),
  };
}

export function createIntervalRule(sourceId: string, intervalMin: number): RuleFields {
  return { sourceId, triggers: ["interval"], intervalMin };
}

export function createTimeWindow(from: string, to: string): Condition {
  return { type: "time", params: { from, to } };
}
