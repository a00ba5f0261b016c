import { createEngineTest } from "../../../test/support/engineTest";
import { getShownImageUri } from "./getShownImageUri";

const WALLPAPER = { id: "holiday-0", uri: "file:///original.jpg" };

async function showWallpaper() {
  const test = await createEngineTest({ holiday: 1 });
  await test.runtime.engine.setWallpaper(WALLPAPER.id, "both");
  return test;
}

it("returns the render with the global effects", async () => {
  const { runtime, phone } = await showWallpaper();
  const setImage = jest.spyOn(runtime.services.systemWallpaper, "setImage");
  const globalEffects = { ...runtime.storage.settings.get().globalEffects, grayscale: true };

  await runtime.storage.settings.update({ globalEffects, globalEffectsOn: true });
  await runtime.engine.refreshEffects();
  await phone.settle();

  expect(setImage).toHaveBeenCalledWith(await getShownImageUri(runtime, WALLPAPER), "both");
});

it("returns the original after the system has cleared the cache", async () => {
  const { runtime, phone } = await showWallpaper();

  phone.disk.clearCache();

  expect(await getShownImageUri(runtime, WALLPAPER)).toBe(WALLPAPER.uri);
});
