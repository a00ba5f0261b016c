import type { FileSystem } from "../../src/services/files";
import type {
  InstalledLiveWallpaper,
  LiveWallpapers,
  NotificationText,
  OwnWallpaperContent,
} from "../../src/services/wallpapers";
import type { FakeContext } from "./context";
import type { FakePermissions } from "./permissions";
import type { FakeSystemWallpaper } from "./systemWallpaper";

export const OWN_COMPONENT = "app.wallvane/app.wallvane.livewallpaper.OwnWallpaperService";

export const SAMPLE_LIVE_WALLPAPERS = [
  { component: "com.example.aurora/.AuroraService", name: "Aurora", thumbnailUri: null },
  { component: "com.example.lava/.LavaLampService", name: "Lava Lamp", thumbnailUri: null },
  { component: "com.example.tide/.TideService", name: "Tide", thumbnailUri: null },
] as const satisfies InstalledLiveWallpaper[];

export interface FakeLiveWallpapers {
  service: LiveWallpapers;
  state: {
    installed: InstalledLiveWallpaper[];
    ownContent: OwnWallpaperContent | null;
    /** The component that the open system picker shows. */
    pickerComponent: string | null;
    pickerOpenCount: number;
    /** False on a phone that has no picker. */
    canOpenPicker: boolean;
    /** True where the app is in the background and the system drops its start of the picker. */
    isPickerStartDropped: boolean;
    /** False where the accessibility service does not find the vendor's button. */
    canAutoConfirm: boolean;
    /** How long the accessibility service takes to confirm. */
    confirmDelayMs: number;
    notification: (NotificationText & { component: string }) | null;
  };
  /** The user confirms or leaves the open picker, and returns to the app. */
  closePicker(isConfirmed: boolean): Promise<void>;
  tapNotification(): void;
}

interface LiveWallpaperDependencies {
  files: FileSystem;
  permissions: FakePermissions;
  wallpaper: FakeSystemWallpaper;
  resumeApp: () => Promise<void>;
}

export function createFakeLiveWallpapers(
  context: FakeContext,
  { files, permissions, wallpaper, resumeApp }: LiveWallpaperDependencies,
): FakeLiveWallpapers {
  const { device, scheduler } = context;
  const state: FakeLiveWallpapers["state"] = {
    installed: [...SAMPLE_LIVE_WALLPAPERS],
    ownContent: null,
    pickerComponent: null,
    pickerOpenCount: 0,
    canOpenPicker: true,
    isPickerStartDropped: false,
    canAutoConfirm: true,
    confirmDelayMs: 0,
    notification: null,
  };
  /** Set while a confirmation is active. */
  let cancelTimer: (() => void) | null = null;

  function isInstalled(component: string): boolean {
    return (
      component === OWN_COMPONENT || state.installed.some((entry) => entry.component === component)
    );
  }

  /** The picker closes itself if `component` is not installed. */
  function showPicker(component: string): void {
    state.pickerComponent = isInstalled(component) ? component : null;
    state.pickerOpenCount += 1;
  }

  function cancelConfirmation(): void {
    cancelTimer?.();
    cancelTimer = null;
  }

  function finishConfirmation(): void {
    if (!cancelTimer) return;
    cancelConfirmation();
    context.sendEvent({ type: "pickerClosed" });
  }

  function dismissPicker(isConfirmed: boolean): void {
    const component = state.pickerComponent;
    state.pickerComponent = null;
    if (!isConfirmed || !component) return;
    wallpaper.show({ kind: "live", component }, "both");
    finishConfirmation();
  }

  /** A timeout delivers "pickerClosed" and leaves the picker open. */
  function startConfirmation(timeoutMs: number): void {
    const isConfirmed =
      state.pickerComponent !== null &&
      state.canAutoConfirm &&
      permissions.isGranted("accessibility") &&
      !device.isLocked;
    cancelTimer = scheduler.schedule({
      dueAtMs: scheduler.getTime() + (isConfirmed ? state.confirmDelayMs : timeoutMs),
      run() {
        if (isConfirmed) dismissPicker(true);
        finishConfirmation();
      },
    });
  }

  async function copyStill(uri: string): Promise<OwnWallpaperContent> {
    const copyUri = `${files.documentDirectory}live-wallpaper/${uri.split("/").pop()}`;
    await files.copy(uri, copyUri);
    return { kind: "static", uri: copyUri };
  }

  return {
    service: {
      ownComponent: OWN_COMPONENT,
      listInstalled: async () => [...state.installed],
      isInstalled: async (component) => isInstalled(component),
      async getAppliedComponent() {
        const { home } = wallpaper.state;
        return home.kind === "live" ? home.component : null;
      },
      async setOwnContent(content) {
        const previous = state.ownContent;
        state.ownContent = content.kind === "static" ? await copyStill(content.uri) : content;
        if (previous?.kind === "static" && previous.uri !== state.ownContent.uri) {
          await files.remove(previous.uri);
        }
      },
      async openPicker(component, confirmTimeoutMs) {
        if (!state.canOpenPicker) return false;
        cancelConfirmation();
        if (!state.isPickerStartDropped) showPicker(component);
        if (confirmTimeoutMs === null) return !state.isPickerStartDropped;
        startConfirmation(confirmTimeoutMs);
        return true;
      },
      async showPickerNotification(component, text) {
        if (permissions.isGranted("notifications")) state.notification = { ...text, component };
      },
      async cancelPickerNotification() {
        state.notification = null;
      },
    },
    state,
    closePicker(isConfirmed) {
      dismissPicker(isConfirmed);
      return resumeApp();
    },
    tapNotification() {
      if (!state.notification) throw new Error("No picker notification is shown");
      showPicker(state.notification.component);
      state.notification = null;
    },
  };
}
