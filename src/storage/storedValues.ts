import type { z } from "zod";

import { type Coordinates, coordinatesSchema } from "../domain/fields";
import { type Settings, settingsSchema } from "../domain/settings";
import { type ConditionSnapshot, conditionSnapshotSchema } from "../domain/weather";
import { logFailure } from "../services/logger";
import type { KeyValueStore } from "../services/persistence";
import type { ChangeEmitter, ChangeTopic } from "./changes";
import { StorageUnreadableError } from "./errors";

export const SETTINGS_KEY = "settings";

/** A key-value entry that is read once and then served from memory. */
export interface StoredValue<Value> {
  get(): Value;
  set(value: Value): Promise<void>;
}

export interface StoredValues {
  settings: { get(): Settings; update(patch: Partial<Settings>): Promise<void> };
  snapshot: StoredValue<ConditionSnapshot | null>;
  locationFix: StoredValue<Coordinates | null>;
}

export async function loadStoredValues(
  store: KeyValueStore,
  changes: ChangeEmitter,
  defaultSettings: Settings,
): Promise<StoredValues> {
  async function readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    const json = await store.getItem(key);
    return json === null ? null : schema.parse(JSON.parse(json));
  }

  /** Writes run in call order, and memory changes only after its write has succeeded. */
  function createEntry<Value>(key: string, topic: ChangeTopic, initialValue: Value) {
    let value = initialValue;
    let lastWrite: Promise<unknown> = Promise.resolve();
    return {
      get: (): Value => value,
      update(getNextValue: (current: Value) => Value): Promise<void> {
        const write = lastWrite.then(async () => {
          const nextValue = getNextValue(value);
          await store.setItem(key, JSON.stringify(nextValue));
          value = nextValue;
          changes.emit([topic]);
        });
        lastWrite = write.catch(() => undefined);
        return write;
      },
    };
  }

  /** The snapshot and the fix can be fetched again, so an unreadable one counts as absent. */
  async function loadCachedValue<Value>(key: string, topic: ChangeTopic, schema: z.ZodType<Value>) {
    const initialValue = await readValue(key, schema.nullable()).catch((cause: unknown) => {
      logFailure(`Discarding the unreadable value "${key}"`, cause);
      return null;
    });
    const entry = createEntry<Value | null>(key, topic, initialValue);
    return { get: entry.get, set: (value: Value | null) => entry.update(() => value) };
  }

  const [storedSettings, snapshot, locationFix] = await Promise.all([
    readValue(SETTINGS_KEY, settingsSchema).catch((cause: unknown) => {
      throw new StorageUnreadableError("settings", cause);
    }),
    loadCachedValue("snapshot", "weather", conditionSnapshotSchema),
    loadCachedValue("locationFix", "location", coordinatesSchema),
  ]);
  const settings = createEntry(SETTINGS_KEY, "settings", storedSettings ?? defaultSettings);

  return {
    settings: {
      get: settings.get,
      update: (patch) =>
        settings.update((current) => settingsSchema.parse({ ...current, ...patch })),
    },
    snapshot,
    locationFix,
  };
}

/** Returns the last coarse fix, else the manual location, else null. */
export function getLocation({ locationFix, settings }: StoredValues): Coordinates | null {
  const { manualLat, manualLon } = settings.get();
  const manualLocation =
    manualLat === null || manualLon === null ? null : { lat: manualLat, lon: manualLon };
  return locationFix.get() ?? manualLocation;
}
