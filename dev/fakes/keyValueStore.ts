import type { KeyValueStore } from "../../src/services/persistence";

export interface FakeKeyValueStore {
  service: KeyValueStore;
  state: { items: Record<string, string>; isDiskFull: boolean };
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
  const state: FakeKeyValueStore["state"] = { items: {}, isDiskFull: false };
  return {
    service: {
      getItem: async (key) => state.items[key] ?? null,
      async setItem(key, value) {
        if (state.isDiskFull) throw new Error("database or disk is full (code 13 SQLITE_FULL)");
        state.items[key] = value;
      },
      async removeItem(key) {
        delete state.items[key];
      },
    },
    state,
  };
}
