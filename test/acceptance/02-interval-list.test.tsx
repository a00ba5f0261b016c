import { fireEvent, screen } from "@testing-library/react-native";

import { MINUTE_MS } from "../../src/domain/time";
import { listChangeLog } from "../../src/storage/changeLog";
import { getWallpaper } from "../../src/storage/wallpapers";
import { addSharedPhotos } from "../support/mediaFixtures";
import { renderApp, type RenderedApp } from "../support/renderApp";

const TITLES = ["one", "two", "three"];

async function addPhotos({ phone, press }: RenderedApp): Promise<void> {
  const paths = TITLES.map((title) => `DCIM/${title}.jpg`);
  await addSharedPhotos(phone, paths);
  phone.pickers.queueAnswer("photos", paths);
  for (const name of ["Library", "Add wallpapers", "Photos", "Next", "Save", "Done", "Back"]) {
    await press(name);
  }
}

async function createList({ press }: RenderedApp): Promise<void> {
  await press("Lists");
  await press("New list");
  fireEvent.changeText(screen.getByLabelText("Name"), "Holiday");
  await press("Create");
  await press("Add from Library");
  for (const title of TITLES) {
    await press(screen.getByRole("checkbox", { name: new RegExp(`^${title}`) }));
  }
  for (const name of ["Add 3 wallpapers", "Back", "Back"]) await press(name);
}

async function activateIntervalTheme({ press }: RenderedApp): Promise<void> {
  await press("Themes");
  await press("New theme");
  fireEvent.changeText(screen.getByLabelText("Name"), "Slideshow");
  await press("Add rule");
  await press(screen.getByRole("radio", { name: "Holiday, list" }));
  await press(screen.getByRole("radio", { name: "15 minutes" }));
  for (const name of ["Done", "Save", "Activate Slideshow", "I'll wait"]) await press(name);
}

it("sets three photos of an ordered list in order within 45 minutes", async () => {
  const app = await renderApp("/");
  await addPhotos(app);
  await createList(app);
  await activateIntervalTheme(app);

  await app.perform(() => app.phone.advanceBy(45 * MINUTE_MS));

  const { database } = app.runtime.storage;
  const changes = listChangeLog(database).map(({ result, wallpaperId }) => ({
    result,
    title: getWallpaper(database, wallpaperId ?? "")?.title,
  }));
  expect(changes).toEqual(TITLES.map((title) => ({ result: "ok", title })));
  expect(app.phone.wallpaper.writes).toHaveLength(3);
});
