import { fireEvent, screen } from "@testing-library/react-native";

import { SAMPLE_LIVE_WALLPAPERS } from "../../../dev/fakes/liveWallpapers";
import { addPhotoList, addPhotos } from "../../../dev/node/samplePhotos";
import { renderApp } from "../../../test/support/renderApp";
import { createTestRuntime } from "../../../test/support/testRuntime";
import { LIVE_CATEGORY_ID } from "../../domain/category";
import { saveLiveWallpaper } from "../live/saveLiveWallpaper";
import { getStarterWallpaperId } from "../setup/seedBuiltIns";

async function openListPhoto(index: number) {
  const testRuntime = await createTestRuntime();
  const photos = await addPhotoList(testRuntime.runtime, "trip", 3);
  return { photos, ...(await renderApp(`/wallpaper/trip-${index}?listId=trip`, testRuntime)) };
}

test("Set now writes to the chosen screen", async () => {
  const { phone, press } = await openListPhoto(0);

  await press("Set now");
  await press("Lock screen");

  expect(phone.wallpaper.writes).toMatchObject([{ target: "lock" }]);
  expect(screen.getByText("On your lock screen")).toBeOnTheScreen();
});

test("a refused Set now names the cause", async () => {
  const { phone, press } = await openListPhoto(0);
  phone.wallpaper.state.isSetAllowed = false;

  await press("Set now");
  await press("Home screen");

  expect(screen.getByText(/doesn't allow apps to change the wallpaper/)).toBeOnTheScreen();
});

test("the screen-reader action moves to the next wallpaper of the list", async () => {
  const { perform } = await openListPhoto(0);

  fireEvent(screen.getByLabelText("Photo 1"), "accessibilityAction", {
    nativeEvent: { actionName: "next" },
  });
  await perform();

  expect(screen.getByRole("heading", { name: "Photo 2" })).toBeOnTheScreen();
});

test("deleting the last wallpaper shows the previous one", async () => {
  const { press } = await openListPhoto(2);

  await press("Delete");
  await press(screen.getAllByRole("button", { name: "Delete" })[1]);

  expect(screen.getByRole("heading", { name: "Photo 2" })).toBeOnTheScreen();
});

test("a wallpaper whose file is gone says so and cannot be set", async () => {
  const { phone, photos, perform } = await openListPhoto(0);

  phone.disk.remove(photos[0].uri);
  await perform(() => phone.resumeApp());

  expect(screen.getByText("Can't open this file")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Set now" })).toBeDisabled();
});

test.each(["Set now", "Edit"])("%s on a Pro picture opens Purchase", async (buttonName) => {
  const { press, getPathname } = await renderApp(
    `/wallpaper/${getStarterWallpaperId("christmas")}`,
  );

  await press(buttonName);

  expect(getPathname()).toBe("/purchase");
});

test("Set now on a live wallpaper opens the picker without accessibility access", async () => {
  const [aurora] = SAMPLE_LIVE_WALLPAPERS;
  const testRuntime = await createTestRuntime();
  const wallpaper = await saveLiveWallpaper(testRuntime.runtime, aurora, LIVE_CATEGORY_ID);
  const { phone, press } = await renderApp(`/wallpaper/${wallpaper.id}`, testRuntime);

  await press("Set now");
  await press("Continue");

  expect(phone.live.state.pickerComponent).toBe(aurora.component);
});

test("a wallpaper that is not downloaded starts its category's download", async () => {
  const testRuntime = await createTestRuntime();
  testRuntime.assetSource.state.fault = { type: "stall", afterRequestCount: 0 };
  const fields = { origin: "bundled", categoryId: "dusk", missing: true } as const;
  await addPhotos(testRuntime.runtime, "pack", 1, fields);
  const { press } = await renderApp("/wallpaper/pack-0", testRuntime);

  await press("Download");

  expect(screen.getByText("Downloading Dusk")).toBeOnTheScreen();
});
