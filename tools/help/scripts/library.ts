import { strings } from "../../../src/i18n";
import type { HelpScript } from "../types";
import { getButton, getControl } from "./steps";

const { common } = strings;

export const library: HelpScript<"library"> = async (driver, { showCard, tap, hold, cutTo }) => {
  const { page, evaluate, open } = driver;
  await evaluate(({ samples }) => samples.addPhotos("photo", 9));
  await open("/library");
  const cells = page.getByTestId("wallpaper-cell");

  await showCard("add", getButton(driver, /^Add( wallpapers)?$/));
  await showCard("select", cells.nth(1));
  await hold(cells.nth(1), page.getByText(strings.library.selectionTitle(1)));
  await tap(cells.nth(3));
  await tap(getButton(driver, common.close));
  await cutTo(() => getControl(driver, "tab", "Dusk").click());
  await showCard("download", getButton(driver, "Download category"));
};

export const lists: HelpScript<"lists"> = async (driver, { showCard, tap, drag }) => {
  const { page, evaluate, open } = driver;
  await evaluate(({ samples }) => {
    const wallpaperIds = ["dusk", "spring", "night", "autumn"].map((id) => `starter-${id}`);
    samples.addList("weekends", wallpaperIds, { name: "Weekends" });
  });
  await open("/lists");
  const handles = page.getByLabel(common.reorderItem(""));
  const addButton = getButton(driver, strings.lists.addFromLibrary);

  await showCard("create", getButton(driver, strings.lists.newList));
  await tap(getButton(driver, /^Weekends/));
  await showCard("order", handles.first(), handles.nth(2));
  await drag(handles.nth(2), { deltaY: -170 });
  await tap(getControl(driver, "radio", strings.lists.modes.random));
  await showCard("add", addButton);
  await tap(getButton(driver, /^Remove /));
};
