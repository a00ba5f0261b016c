import type { Size, Target } from "../../src/domain/fields";
import type { FileSystem } from "../../src/services/files";
import type { SystemWallpaper } from "../../src/services/wallpapers";
import type { FakeContext } from "./context";
import type { FakeDisk } from "./disk";
import { createListeners, type Listeners } from "./listeners";
import { createPendingPromise } from "./workTracker";

export type WriteFault = "throw" | "hang" | "zeroId";

export interface WallpaperWrite {
  atMs: number;
  uri: string;
  target: Target;
  bytes: Uint8Array;
}

export type ShownContent =
  | { kind: "factory" }
  | { kind: "image"; uri: string }
  | { kind: "live"; component: string };

export type ShownWallpaper = ShownContent & { id: number };

export interface FakeSystemWallpaper {
  service: SystemWallpaper;
  state: {
    screenSize: Size;
    isSetAllowed: boolean;
    /** Each `setImage` call takes the first entry, and succeeds if there is none. */
    faults: WriteFault[];
    /** The number of `setImage` calls, failed ones included. */
    callCount: number;
    lastId: number;
    home: ShownWallpaper;
    /** Null while the lock screen mirrors the home screen. */
    lock: ShownWallpaper | null;
  };
  /** The successful `setImage` calls. */
  writes: WallpaperWrite[];
  /** Reports the start of each `setImage` call. */
  onSetImage: Listeners<void>["add"];
  /** Changes the wallpaper from outside the app, as the system picker or another app does. */
  show(content: ShownContent, target: Target): void;
}

export function createFakeSystemWallpaper(
  { scheduler }: FakeContext,
  disk: FakeDisk,
  files: FileSystem,
  screenSize: Size,
): FakeSystemWallpaper {
  const state: FakeSystemWallpaper["state"] = {
    screenSize,
    isSetAllowed: true,
    faults: [],
    callCount: 0,
    lastId: 1,
    home: { kind: "factory", id: 1 },
    lock: null,
  };
  const writes: WallpaperWrite[] = [];
  const setImageListeners = createListeners();

  function show(content: ShownContent, target: Target): void {
    const previousWallpapers = [state.home, state.lock];
    state.lastId += 1;
    const wallpaper = { ...content, id: state.lastId };
    if (target === "lock") {
      state.lock = wallpaper;
    } else {
      // A lock screen that mirrored the home screen keeps the old picture.
      state.lock = target === "both" ? null : (state.lock ?? state.home);
      state.home = wallpaper;
    }
    for (const previous of previousWallpapers) {
      const isStillShown = previous?.id === state.home.id || previous?.id === state.lock?.id;
      if (previous?.kind === "image" && !isStillShown) disk.remove(previous.uri);
    }
  }

  return {
    service: {
      getScreenSize: async () => state.screenSize,
      isSetAllowed: async () => state.isSetAllowed,
      async setImage(uri, target) {
        state.callCount += 1;
        setImageListeners.emit();
        const fault = state.faults.shift();
        if (fault === "throw") throw new Error("java.io.IOException: Can't write the wallpaper");
        if (fault === "hang") return createPendingPromise();
        if (fault === "zeroId" || !state.isSetAllowed) return 0;

        const bytes = await files.readBytes(uri);
        const copyUri = `${disk.roots.system}wallpaper-${state.lastId + 1}`;
        disk.put(copyUri, bytes);
        await disk.flush();
        show({ kind: "image", uri: copyUri }, target);
        writes.push({ atMs: scheduler.getTime(), uri, target, bytes });
        return state.lastId;
      },
      getIds: async () => ({ home: state.home.id, lock: state.lock?.id ?? -1 }),
    },
    state,
    writes,
    onSetImage: setImageListeners.add,
    show,
  };
}
