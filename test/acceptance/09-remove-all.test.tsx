import { fireEvent, screen } from "@testing-library/react-native";

import { addPhotos } from "../../dev/node/samplePhotos";
import { renderApp, type RenderedApp } from "../support/renderApp";
import { createTestRuntime } from "../support/testRuntime";

async function openCategoryWithFivePhotos(): Promise<RenderedApp> {
  const installation = await createTestRuntime();
  await addPhotos(installation.runtime, "photo", 5);
  return renderApp("/library", installation);
}

it("shows the empty state after Remove all is confirmed", async () => {
  const { perform, press } = await openCategoryWithFivePhotos();
  expect(screen.getAllByTestId("wallpaper-cell")).toHaveLength(5);

  await perform(() => fireEvent(screen.getByRole("tab", { name: "My photos" }), "longPress"));
  await press("Remove all from category");
  await press("Remove all");

  expect(screen.getByText("No wallpapers here yet")).toBeOnTheScreen();
  expect(screen.queryByTestId("wallpaper-cell")).toBeNull();
});

it("keeps the wallpapers when Remove all is cancelled", async () => {
  const { press } = await openCategoryWithFivePhotos();

  await press("Remove all from category");
  await press("Cancel");

  expect(screen.getAllByTestId("wallpaper-cell")).toHaveLength(5);
});
