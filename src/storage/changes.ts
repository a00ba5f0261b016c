import type { Unsubscribe } from "../services/phone";

export const CHANGE_TOPICS = [
  "categories",
  "wallpapers",
  "lists",
  "themes",
  "directories",
  "engine",
  "changeLog",
  "settings",
  "weather",
  "location",
  "permissions",
] as const;
export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

type ChangeListener = (topics: readonly ChangeTopic[]) => void;

/** Announces committed changes to the store and the engine. */
export interface ChangeEmitter {
  emit(topics: readonly ChangeTopic[]): void;
  subscribe(listener: ChangeListener): Unsubscribe;
}

export function createChangeEmitter(): ChangeEmitter {
  const listeners = new Set<ChangeListener>();
  return {
    emit(topics) {
      listeners.forEach((listener) => listener(topics));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
