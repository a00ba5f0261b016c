import { screen } from "@testing-library/react-native";

import { createSampleImage } from "../../dev/node/sampleImage";
import { MINUTE_MS } from "../../src/domain/time";
import { addSharedPhotos, listOwnTitles } from "../support/mediaFixtures";
import { renderApp, type RenderedApp } from "../support/renderApp";

async function watchCameraDirectory(): Promise<RenderedApp> {
  const app = await renderApp("/add");
  await addSharedPhotos(app.phone, ["DCIM/Camera/first.jpg"]);
  app.phone.pickers.queueAnswer("directory", "DCIM/Camera");
  await app.press("Whole folder");
  await app.press("Next");
  await app.press(screen.getByRole("switch", { name: "Monitor this folder" }));
  await app.press("Save");
  await app.press("Done");
  return app;
}

it("shows a new photo in the category at once, and only once", async () => {
  const { phone, perform } = await watchCameraDirectory();
  const photo = await createSampleImage();

  await perform(() => phone.sharedStorage.takePhoto("DCIM/Camera/new.jpg", photo));
  expect(screen.getAllByTestId("wallpaper-cell")).toHaveLength(2);

  await perform(() => phone.advanceBy(60 * MINUTE_MS));
  expect(screen.getAllByTestId("wallpaper-cell")).toHaveLength(2);
});

it("adds it within 30 minutes with the app closed and no media-store event", async () => {
  const { phone, getRuntime } = await watchCameraDirectory();
  screen.unmount();
  phone.killProcess();
  await addSharedPhotos(phone, ["DCIM/Camera/new.jpg"]);

  await phone.advanceBy(30 * MINUTE_MS);

  expect(listOwnTitles(await getRuntime())).toEqual(["first", "new"]);
});

it("shows lost access, and grants it again", async () => {
  const app = await watchCameraDirectory();
  screen.unmount();
  app.phone.sharedStorage.state.grantedTreeUris = [];
  const { phone, press } = await renderApp("/directories", app);
  expect(screen.getByText("Access lost")).toBeOnTheScreen();

  phone.pickers.queueAnswer("directory", "DCIM/Camera");
  await press("Grant access: Camera");

  expect(screen.getByText("Watching")).toBeOnTheScreen();
});
