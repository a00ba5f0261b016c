import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { addPhotoList, addPhotos } from "../../../dev/node/samplePhotos";
import { addList, addTheme } from "../../../dev/sampleData";
import { addBulkWallpapers } from "../../../test/support/largeCategory";
import { listOwnWallpapers } from "../../../test/support/mediaFixtures";
import { renderApp, type RenderedApp } from "../../../test/support/renderApp";
import { createTestRuntime } from "../../../test/support/testRuntime";
import { importDirectory } from "../directories/directoryOperations";
import { queueDownloads } from "../downloads/downloadQueue";
import * as listCardModule from "../lists/ListCard";
import { createCategory } from "./categoryOperations";

async function openPhotos(count: number): Promise<RenderedApp> {
  const installation = await createTestRuntime();
  addBulkWallpapers(installation.runtime, count);
  return renderApp("/library", installation);
}

async function selectCell({ perform }: RenderedApp, name: RegExp): Promise<void> {
  await perform(() => fireEvent(screen.getByRole("button", { name }), "longPress"));
}

it("opens a 50,000-item category after a restart with one page and under 100 cells", async () => {
  const installation = await createTestRuntime();
  const { phone } = installation;
  addBulkWallpapers(installation.runtime, 50_000);
  await phone.settle();
  phone.killProcess();
  const initialRowCount = phone.sql.state.rowCount;

  await renderApp("/library", installation);

  expect(screen.getByText("50,000 wallpapers")).toBeOnTheScreen();
  expect(screen.getAllByTestId("wallpaper-cell").length).toBeLessThan(100);
  expect(phone.sql.state.rowCount - initialRowCount).toBeLessThan(500);
});

it("selects all wallpapers, including those of pages that are not loaded", async () => {
  const { press } = await openPhotos(500);

  await press("Select");
  await press("Select all");

  expect(screen.getByText("500 selected")).toBeOnTheScreen();
});

it("moves the selection to a new category", async () => {
  const app = await openPhotos(2);

  await selectCell(app, /^Photo 1/);
  await app.press("Move");
  await app.press("New category");
  fireEvent.changeText(screen.getByLabelText("Name"), "Trips");
  await app.press("Create");
  await app.press(screen.getByRole("tab", { name: "Trips" }));

  expect(screen.getByTestId("wallpaper-cell")).toHaveAccessibleName("Photo 1, Still image");
});

it("leaves selection mode, and not the screen, on Back", async () => {
  const app = await renderApp("/lists");
  await app.perform(() => router.push("/library?categoryId=dusk"));
  await app.press("Select");

  await app.perform(() => router.back());

  expect(app.getPathname()).toBe("/library");
  expect(screen.queryByRole("checkbox")).toBeNull();
});

it("marks the current wallpaper", async () => {
  const { perform, runtime } = await renderApp("/library?categoryId=dusk");

  await perform(() => runtime.engine.setWallpaper("starter-dusk", "both"));

  expect(screen.getByTestId("wallpaper-cell")).toHaveAccessibleName(/Current$/);
});

it("hides a bundled wallpaper and shows it again", async () => {
  const app = await renderApp("/library?categoryId=dusk");
  await selectCell(app, /Still image/);
  await app.press("Hide");
  expect(screen.queryByTestId("wallpaper-cell")).toBeNull();

  await app.press("1 hidden");
  await app.press("Show all again");

  expect(screen.getByTestId("wallpaper-cell")).toBeOnTheScreen();
});

it("asks for Pro before adding a Pro wallpaper to a list", async () => {
  const app = await renderApp("/library?categoryId=christmas");

  await selectCell(app, /Still image/);
  await app.press("Add to list");

  expect(app.getPathname()).toBe("/purchase");
});

it("names the rules that read a category before deleting it", async () => {
  const installation = await createTestRuntime();
  const { id } = createCategory(installation.runtime, "Trips");
  addTheme(installation.runtime, [{ sourceType: "category", sourceId: id }], { name: "Summer" });
  const { press } = await renderApp(`/library?categoryId=${id}`, installation);

  await press("Category options");
  await press("Delete category");

  expect(screen.getByText(/will be deleted too:.*Summer: Always/s)).toBeOnTheScreen();
});

it("names the watched directory of a category before deleting it", async () => {
  const installation = await createTestRuntime();
  const { id } = createCategory(installation.runtime, "Trips");
  const treeUri = installation.phone.sharedStorage.grantAccess("Iceland");
  await importDirectory(installation.runtime, {
    treeUri,
    name: "Iceland",
    categoryId: id,
    monitored: true,
  });
  const { press } = await renderApp(`/library?categoryId=${id}`, installation);

  await press("Category options");
  await press("Delete category");

  expect(screen.getByText(/stop watching Iceland/)).toBeOnTheScreen();
});

it("returns to Lists after deleting a list", async () => {
  const app = await renderApp("/lists");
  await app.perform(() => addList(app.runtime, "trip", [], { name: "Trip" }));
  await app.press(/^Trip, /);

  await app.press("Options for Trip");
  await app.press("Delete list");
  await app.press("Delete");

  expect(app.getPathname()).toBe("/lists");
  expect(screen.queryByText("Trip")).toBeNull();
});

it("undoes the removal of a list item", async () => {
  const installation = await createTestRuntime();
  await addPhotoList(installation.runtime, "trip", 2);
  const { press } = await renderApp("/lists/trip", installation);
  await press("Remove Photo 1");
  expect(screen.queryByText("Photo 1")).toBeNull();

  await press("Undo");

  expect(screen.getByText("Photo 1")).toBeOnTheScreen();
});

it("announces a download that fails on another screen, and leads to its Retry", async () => {
  const { assetSource, runtime, perform, press } = await renderApp("/lists");
  assetSource.state.fault = { type: "fail", afterRequestCount: 0 };

  await perform(() => queueDownloads(runtime, ["dusk"]));
  expect(screen.getByText("Couldn't download Dusk")).toBeOnTheScreen();
  await press("View");

  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it("removes the wallpapers that a restore could not find", async () => {
  const installation = await createTestRuntime();
  await addPhotos(installation.runtime, "found", 1);
  await addPhotos(installation.runtime, "lost", 2, { missing: true });
  const { runtime, press } = await renderApp("/backup/missing", installation);

  await press("Remove all");
  await press("Remove");

  expect(listOwnWallpapers(runtime)).toMatchObject([{ id: "found-0" }]);
});

it("can leave a screen that keeps failing to render", async () => {
  jest.spyOn(console, "error").mockImplementation();
  const renderCard = jest.spyOn(listCardModule, "ListCard").mockImplementation(() => {
    throw new Error("Render failure");
  });
  const { perform, press, getPathname } = await renderApp("/library");
  await perform(() => router.push("/lists"));

  await press("Try again");
  await press("Go back");
  renderCard.mockRestore();

  expect(getPathname()).toBe("/library");
});
