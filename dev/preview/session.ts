import { createApp } from "../../src/createApp";
import { HouseAd } from "../../src/features/ads/HouseAd";
import type { AppComponents } from "../../src/services/components";
import { createHttpAssetSource } from "../../src/services/httpAssetSource";
import type { PermissionName, PermissionStatus } from "../../src/services/phone";
import { PlaceholderAd } from "../components/PlaceholderAd";
import { WebPager } from "../components/WebPager";
import { WebTimePicker } from "../components/WebTimePicker";
import { createFakePhone, type FakePhone } from "../fakePhone";
import { createListeners, type Listeners } from "../fakes/listeners";
import type { PickerAnswers, PickerKind, PickerPrompt } from "../fakes/pickers";
import { loadBrowserPlatform } from "./browser/browserPlatform";
import { openFileCache } from "./browser/fileCache";
import { openPersistence } from "./persistence";

const COMPONENTS: AppComponents = {
  // Screenshots show the ad that a phone draws.
  Ad: window.scriptedOptions ? HouseAd : PlaceholderAd,
  Pager: WebPager,
  TimePicker: WebTimePicker,
};

type App = ReturnType<typeof createApp>;

export interface PickerRequest {
  kind: PickerKind;
  respond(answer: PickerAnswers[PickerKind] | null): void;
}

export interface PermissionRequest {
  name: PermissionName;
  respond(status: PermissionStatus): void;
}

/** The fake phone of this page, and what is on its display. */
export interface Session {
  phone: FakePhone<App>;
  state: {
    /** Null while the launcher is shown. */
    foregroundApp: App | null;
    pickerRequest: PickerRequest | null;
    permissionRequest: PermissionRequest | null;
  };
  onUpdate: Listeners<void>["add"];
  /** Saves the phone and redraws everything that shows it. */
  update(): void;
  /** Runs a control of the phone, and updates before and after it has finished. */
  run(action: () => unknown): void;
  /** Also resumes the app if the lock screen covered it. */
  unlock(): Promise<void>;
  openApp(): void;
  /** Also kills the process. */
  closeApp(): void;
  reset(): Promise<void>;
}

export async function createSession(): Promise<Session> {
  const { scriptedOptions } = window;
  const state: Session["state"] = {
    foregroundApp: null,
    pickerRequest: null,
    permissionRequest: null,
  };
  const updateListeners = createListeners();

  const promptPicker: PickerPrompt = async <Kind extends PickerKind>(kind: Kind) => {
    const answer = await new Promise<PickerAnswers[PickerKind] | null>((respond) => {
      state.pickerRequest = { kind, respond };
      update();
    });
    state.pickerRequest = null;
    return answer as PickerAnswers[Kind] | null;
  };

  async function promptPermission(name: PermissionName): Promise<PermissionStatus> {
    const status = await new Promise<PermissionStatus>((respond) => {
      state.permissionRequest = { name, respond };
      update();
    });
    state.permissionRequest = null;
    return status;
  }

  const [platform, disk] = await Promise.all([loadBrowserPlatform(), openFileCache()]);
  const baseUrl = scriptedOptions?.packUrl ?? process.env.EXPO_PUBLIC_PACK_URL;
  const phone = createFakePhone({
    platform,
    disk,
    startAtMs: scriptedOptions?.startAtMs ?? Date.now(),
    screenSize: scriptedOptions ? { width: 390, height: 844 } : { width: 780, height: 1688 },
    randomSeed: scriptedOptions ? 1 : Date.now(),
    createAssetSource: ({ clock, files }) => createHttpAssetSource({ clock, files, baseUrl }),
    startProcess: (services) => createApp(services, async () => COMPONENTS),
    ...(scriptedOptions ? {} : { promptPicker, promptPermission }),
  });
  const persistence = await openPersistence(phone, !scriptedOptions);

  function update(): void {
    persistence.save();
    updateListeners.emit();
  }

  return {
    phone,
    state,
    onUpdate: updateListeners.add,
    update,
    run(action) {
      Promise.resolve(action()).then(update, reportError);
      update();
    },
    async unlock() {
      const isAppCovered = phone.device.isLocked && state.foregroundApp !== null;
      await phone.unlock();
      if (isAppCovered) await phone.resumeApp();
    },
    openApp() {
      state.foregroundApp = phone.getApp();
    },
    closeApp() {
      state.foregroundApp = null;
      state.pickerRequest = null;
      state.permissionRequest = null;
      updateListeners.emit();
      phone.killProcess();
    },
    reset: () => persistence.reset(),
  };
}
