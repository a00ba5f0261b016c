import type { FakePhone } from "../fakePhone";
import { deleteFileCache, getPhoneUrl } from "./browser/fileCache";

const STORAGE_KEY = "wallvane-preview";

const FAKE_NAMES = [
  "alarms",
  "billing",
  "conditions",
  "disk",
  "keyValueStore",
  "live",
  "permissions",
  "sharedStorage",
  "system",
  "triggerService",
  "videoEditor",
  "wallpaper",
] as const;

interface SavedPhone {
  timeMs: number;
  savedAtRealMs: number;
  device: FakePhone["device"];
  states: Record<string, object>;
}

export interface Persistence {
  /** Stores the phone. The files store themselves as they are written. */
  save(): void;
  /** Forgets everything and reloads the page. */
  reset(): Promise<void>;
}

function restorePhone(phone: FakePhone, saved: SavedPhone, isClockRunning: boolean): Promise<void> {
  phone.setTime(saved.timeMs + (isClockRunning ? Date.now() - saved.savedAtRealMs : 0));
  Object.assign(phone.device, saved.device);
  FAKE_NAMES.forEach((name) => Object.assign(phone[name].state, saved.states[name]));
  phone.triggerService.restartSensors();
  return phone.services.alarms.schedule(phone.alarms.state);
}

/** Restores what an earlier page load saved. To the app, a reload is a killed process. */
export async function openPersistence(
  phone: FakePhone,
  isClockRunning: boolean,
): Promise<Persistence> {
  const databaseDirectory = getPhoneUrl("databases/");
  let savedChangeCount = 0;
  let isReset = false;

  for (const uri of phone.disk.listUris(databaseDirectory)) {
    const file = phone.disk.get(uri);
    if (file) phone.sql.importDatabase(uri.slice(databaseDirectory.length), file.bytes);
  }
  const json = localStorage.getItem(STORAGE_KEY);
  if (json) await restorePhone(phone, JSON.parse(json) as SavedPhone, isClockRunning);

  function saveDatabases(): void {
    if (phone.sql.state.changedRowCount === savedChangeCount) return;
    savedChangeCount = phone.sql.state.changedRowCount;
    for (const name of phone.sql.listDatabaseNames()) {
      phone.disk.put(databaseDirectory + name, phone.sql.exportDatabase(name));
    }
  }

  return {
    save() {
      if (isReset) return;
      saveDatabases();
      const saved: SavedPhone = {
        timeMs: phone.getTime(),
        savedAtRealMs: Date.now(),
        device: phone.device,
        states: Object.fromEntries(FAKE_NAMES.map((name) => [name, phone[name].state])),
      };
      localStorage.setItem(STORAGE_KEY, JSON.stringify(saved));
    },
    async reset() {
      isReset = true;
      phone.killProcess();
      localStorage.removeItem(STORAGE_KEY);
      await deleteFileCache();
      window.top?.location.assign("/");
    },
  };
}
