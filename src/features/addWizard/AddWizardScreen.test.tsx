import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { addSharedPhotos, listOwnWallpapers } from "../../../test/support/mediaFixtures";
import { renderApp, type RenderedApp } from "../../../test/support/renderApp";
import { LIVE_CATEGORY_ID } from "../../domain/category";
import { getCategory } from "../../storage/categories";

async function openWizard(): Promise<RenderedApp> {
  const app = await renderApp("/library");
  await addSharedPhotos(app.phone, ["DCIM/a.jpg", "DCIM/b.jpg"]);
  await app.press("Add wallpapers");
  return app;
}

test("saves the photos that were not left out, into a new category", async () => {
  const { phone, runtime, press } = await openWizard();
  phone.pickers.queueAnswer("photos", ["DCIM/a.jpg", "DCIM/b.jpg"]);
  for (const name of ["Photos", "Leave out a.jpg", "Next", "New category"]) await press(name);
  fireEvent.changeText(screen.getByLabelText("Name"), "Trips");
  await press("Create");

  await press("Save");

  const wallpapers = listOwnWallpapers(runtime).map(({ title, categoryId }) => [
    title,
    getCategory(runtime.storage.database, categoryId)?.name,
  ]);
  expect(wallpapers).toEqual([["b", "Trips"]]);
});

test("Android Back goes back a step, and leaving a folder releases its grant", async () => {
  const { phone, press, perform } = await openWizard();
  phone.pickers.queueAnswer("directory", "DCIM");
  await press("Whole folder");
  await press("Next");

  await perform(() => router.back());
  expect(screen.getByText("Step 2 of 3")).toBeOnTheScreen();
  await perform(() => router.back());

  expect(screen.getByText("Step 1 of 3")).toBeOnTheScreen();
  expect(phone.sharedStorage.state.grantedTreeUris).toEqual([]);
});

test("a live wallpaper goes to the live category, which the Library then shows", async () => {
  const { runtime, press } = await openWizard();

  for (const name of ["Live wallpaper", /Aurora/, "Save", "Done"]) await press(name);

  expect(listOwnWallpapers(runtime)).toMatchObject([
    { kind: "live", categoryId: LIVE_CATEGORY_ID },
  ]);
  expect(screen.getByRole("button", { name: /^Aurora/ })).toBeOnTheScreen();
});

test("cancelling a video's cut returns to the last step and adds nothing", async () => {
  const { phone, runtime, press } = await openWizard();
  phone.sharedStorage.addFile("Movies/lake.mp4", "A video");
  phone.pickers.queueAnswer("video", {
    path: "Movies/lake.mp4",
    width: 9,
    height: 16,
    durationMs: 9_000,
  });
  phone.videoEditor.state.outcome = "stall";

  for (const name of ["Video", "Next", "Save", "Cancel"]) await press(name);

  expect(screen.getByText("Step 3 of 3")).toBeOnTheScreen();
  expect(listOwnWallpapers(runtime)).toEqual([]);
});
