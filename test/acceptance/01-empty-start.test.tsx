import { screen } from "@testing-library/react-native";

import { listCategories } from "../../src/storage/categories";
import { renderApp } from "../support/renderApp";

it("shows no active theme on a fresh install", async () => {
  await renderApp("/");
  expect(screen.getByText("None active")).toBeOnTheScreen();
});

it("leads from Home to Themes", async () => {
  const { press, getPathname } = await renderApp("/");
  await press("Choose a theme to start");
  expect(getPathname()).toBe("/themes");
});

it("has no wallpaper in a user category", async () => {
  const { press, runtime } = await renderApp("/");
  await press("Library");
  const userCategories = listCategories(runtime.storage.database).filter(({ bundled }) => !bundled);
  expect(userCategories.map(({ visibleCount }) => visibleCount)).toEqual([0, 0]);
  for (const { name } of userCategories) {
    await press(screen.getByRole("tab", { name }));
    expect(screen.queryAllByTestId("wallpaper-cell")).toHaveLength(0);
  }
});
