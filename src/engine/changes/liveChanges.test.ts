import { OWN_COMPONENT, SAMPLE_LIVE_WALLPAPERS } from "../../../dev/fakes/liveWallpapers";
import { addPhotos } from "../../../dev/node/samplePhotos";
import { addList } from "../../../dev/sampleData";
import { createEngineTest, type EngineTest } from "../../../test/support/engineTest";
import { MINUTE_MS, SECOND_MS } from "../../domain/time";
import { insertVideoClip } from "../../storage/videoClips";
import { deleteWallpaperRows } from "../../storage/wallpapers";

const { component } = SAMPLE_LIVE_WALLPAPERS[0];
const CHARGING = { type: "charging", params: { charging: true } } as const;

/** Lists "still", "live" and "video", with one item each. */
async function createLiveTest(hasAccessibility: boolean): Promise<EngineTest> {
  const test = await createEngineTest({ still: 1 });
  const { runtime, phone } = test;
  await addPhotos(runtime, "live", 1, { kind: "live", liveComponent: component });
  await addPhotos(runtime, "video", 1, { kind: "video" });
  const clip = { sourceUri: "", startMs: 0, endMs: 3_000, muted: true, scale: "fit" } as const;
  insertVideoClip(runtime.storage.database, { ...clip, wallpaperId: "video-0" });
  addList(runtime, "live", ["live-0"]);
  addList(runtime, "video", ["video-0"]);
  phone.permissions.state.statuses.notifications = "granted";
  if (hasAccessibility) phone.permissions.state.statuses.accessibility = "granted";
  return test;
}

async function activateChargingTheme(test: EngineTest, sourceId: string): Promise<void> {
  await test.activate([{ sourceId, condition: CHARGING }, { sourceId: "still" }]);
  if (test.phone.live.state.pickerComponent) {
    await test.phone.live.closePicker(true);
    await test.runtime.engine.handleEvent({ type: "foreground" });
  }
  await test.phone.advanceBy(MINUTE_MS);
}

describe("an installed live wallpaper", () => {
  it("is logged only once the system reports it", async () => {
    const test = await createLiveTest(true);
    await activateChargingTheme(test, "live");
    test.phone.live.state.confirmDelayMs = SECOND_MS;
    await test.phone.setCharging(true);
    expect(await test.getShownIds()).toEqual(["still-0"]);
    await test.phone.advanceBy(SECOND_MS);
    expect(await test.getShownIds()).toEqual(["still-0", "live-0"]);
  });

  it("ends on the still image after a quick plug and unplug", async () => {
    const test = await createLiveTest(true);
    await activateChargingTheme(test, "live");
    test.phone.live.state.confirmDelayMs = 7 * SECOND_MS;
    await test.phone.setCharging(true);
    await test.phone.advanceBy(SECOND_MS);
    await test.phone.setCharging(false);
    await test.phone.advanceBy(MINUTE_MS);
    expect(test.phone.wallpaper.state.home.kind).toBe("image");
  });

  it("waits for the unlock", async () => {
    const test = await createLiveTest(true);
    await activateChargingTheme(test, "live");
    await test.phone.turnScreenOff();
    await test.phone.setCharging(true);
    expect(test.phone.live.state.pickerOpenCount).toBe(0);
    await test.phone.unlock();
    expect(test.phone.wallpaper.state.home).toMatchObject({ component });
  });

  it("is dropped if its rule ends before the unlock", async () => {
    const test = await createLiveTest(true);
    await activateChargingTheme(test, "live");
    await test.phone.turnScreenOff();
    await test.phone.setCharging(true);
    await test.phone.setCharging(false);
    await test.phone.unlock();
    expect(test.phone.live.state.pickerOpenCount).toBe(0);
  });

  it("is offered in a notification if the picker cannot be opened", async () => {
    const test = await createLiveTest(true);
    await activateChargingTheme(test, "live");
    test.phone.live.state.canOpenPicker = false;
    await test.phone.setCharging(true);
    expect(test.phone.live.state.notification).toMatchObject({ component });
  });

  it("fails if the picker is not confirmed in time", async () => {
    const test = await createLiveTest(true);
    await activateChargingTheme(test, "live");
    test.phone.live.state.canAutoConfirm = false;
    await test.phone.setCharging(true);
    await test.phone.advanceBy(MINUTE_MS);
    expect((await test.getStatus()).failure?.failureCode).toBe("pickerNotConfirmed");
  });

  it("is skipped in a mixed source without accessibility access", async () => {
    const test = await createLiveTest(false);
    addList(test.runtime, "mixed", ["live-0", "still-0"]);
    await test.activate([{ sourceId: "mixed" }]);
    expect(await test.getShownIds()).toEqual(["still-0"]);
  });

  it("is skipped once uninstalled", async () => {
    const test = await createLiveTest(true);
    test.phone.live.state.installed = [];
    addList(test.runtime, "mixed", ["live-0", "still-0"]);
    await test.activate([{ sourceId: "mixed" }]);
    expect(await test.getShownIds()).toEqual(["still-0"]);
  });

  it("opens the picker on Set now without accessibility access", async () => {
    const test = await createLiveTest(false);
    await test.runtime.engine.setWallpaper("live-0", "both");
    expect(test.phone.live.state.pickerComponent).toBe(component);
  });
});

describe("our wallpaper service", () => {
  it("switches between video and stills after one confirmation", async () => {
    const test = await createLiveTest(false);
    await activateChargingTheme(test, "video");
    await test.phone.setCharging(true);
    await test.phone.advanceBy(MINUTE_MS);
    await test.phone.setCharging(false);
    expect(await test.getShownIds()).toEqual(["still-0", "video-0", "still-0"]);
    expect(test.phone.live.state.pickerOpenCount).toBe(1);
    expect(test.phone.wallpaper.state.home).toMatchObject({ component: OWN_COMPONENT });
  });

  it("is reported as replaced by another app", async () => {
    const test = await createLiveTest(false);
    await activateChargingTheme(test, "video");
    test.phone.wallpaper.show({ kind: "factory" }, "both");
    expect((await test.getStatus()).isOwnServiceReplaced).toBe(true);
  });

  it("can be applied again after it was replaced", async () => {
    const test = await createLiveTest(false);
    await activateChargingTheme(test, "video");
    test.phone.wallpaper.show({ kind: "factory" }, "both");
    await test.runtime.engine.confirmPendingChange();
    await test.phone.live.closePicker(true);
    expect((await test.getStatus()).isOwnServiceReplaced).toBe(false);
  });
});

describe("the deletion of a video", () => {
  async function playVideo(test: EngineTest): Promise<void> {
    await test.runtime.engine.setWallpaper("video-0", "both");
    await test.phone.live.closePicker(true);
    await test.runtime.engine.handleEvent({ type: "foreground" });
  }

  async function deleteVideo({ runtime, phone }: EngineTest): Promise<void> {
    deleteWallpaperRows(runtime.storage.database, ["video-0"]);
    await phone.settle();
  }

  it("returns to the previous wallpaper while our service plays it", async () => {
    const test = await createLiveTest(false);
    await test.runtime.engine.setWallpaper("still-0", "both");
    await playVideo(test);
    await deleteVideo(test);
    expect((await test.getStatus()).shownWallpaperIds).toEqual({
      home: "still-0",
      lock: "still-0",
    });
  });

  it("shows a bundled wallpaper if there is no previous one", async () => {
    const test = await createLiveTest(false);
    await playVideo(test);
    await deleteVideo(test);
    expect((await test.getStatus()).currentWallpaper?.origin).toBe("bundled");
  });

  it("leaves a wallpaper that another app has set since", async () => {
    const test = await createLiveTest(false);
    await playVideo(test);
    test.phone.wallpaper.show({ kind: "factory" }, "both");
    await deleteVideo(test);
    expect(test.phone.wallpaper.state.home.kind).toBe("factory");
  });
});
