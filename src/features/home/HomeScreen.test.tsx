import { fireEvent, screen } from "@testing-library/react-native";

import { createEngineTest, createTimeWindow } from "../../../test/support/engineTest";
import { renderApp } from "../../../test/support/renderApp";
import { FAVOURITES_LIST_ID } from "../../domain/list";
import { HOUR_MS } from "../../domain/time";
import { isInList } from "../../storage/listMembership";
import { getWallpaper } from "../../storage/wallpapers";
import { getStarterWallpaperId } from "../setup/seedBuiltIns";

/** At 08:00, with the first of three morning photos shown. */
async function renderHome() {
  const test = await createEngineTest({ morning: 3, later: 1 });
  await test.activate([
    { sourceId: "morning", condition: createTimeWindow("06:00", "12:00") },
    { sourceId: "later", condition: createTimeWindow("12:00", "06:00") },
  ]);
  return { ...test, ...(await renderApp("/", test)) };
}

it("shows the last change and the next check", async () => {
  await renderHome();
  expect(screen.getByText("Changed 08:00 · Next check 12:00")).toBeOnTheScreen();
});

it("lists the coming changes with their times", async () => {
  await renderHome();
  expect(screen.getByLabelText("12:00: Photo 1")).toBeOnTheScreen();
  expect(screen.getByLabelText("06:00: Photo 2")).toBeOnTheScreen();
});

it("follows a change of the phone's clock style", async () => {
  const { perform, phone } = await renderHome();
  phone.system.state.locale = { ...phone.system.state.locale, is24Hour: false };
  await perform(() => phone.resumeApp());
  expect(screen.getByText("Changed 8:00 AM · Next check 12:00 PM")).toBeOnTheScreen();
});

it("shows a background change at once", async () => {
  const { perform, phone } = await renderHome();
  await perform(() => phone.advanceBy(4 * HOUR_MS));
  expect(screen.getByText(/^Changed 12:00/)).toBeOnTheScreen();
});

it("pauses with the master switch", async () => {
  const { press, phone } = await renderHome();
  await press(screen.getByRole("switch", { name: "Automatic changes" }));
  expect(screen.getByText("Paused · Changed 08:00")).toBeOnTheScreen();
  expect(phone.alarms.state.wakingAtMs).toBeNull();
});

it("skips forward and back", async () => {
  const { press, getShownIds } = await renderHome();
  await press("Change now");
  await press("Previous");
  expect(await getShownIds()).toEqual(["morning-0", "morning-1", "morning-0"]);
});

it("offers the swipe as a screen-reader action", async () => {
  const { perform, getShownIds } = await renderHome();
  fireEvent(screen.getByLabelText("Current wallpaper: Photo 1"), "accessibilityAction", {
    nativeEvent: { actionName: "next" },
  });
  await perform();
  expect(await getShownIds()).toEqual(["morning-0", "morning-1"]);
});

it("adds the current picture to the favourites", async () => {
  const { press, runtime } = await renderHome();
  await press("Add to favourites");
  expect(isInList(runtime.storage.database, FAVOURITES_LIST_ID, "morning-0")).toBe(true);
});

it("needs Pro to add Pro art to the favourites", async () => {
  const { press, perform, runtime, getPathname } = await renderHome();
  await perform(() => runtime.engine.setWallpaper(getStarterWallpaperId("christmas"), "both"));
  await press("Add to favourites");
  expect(getPathname()).toBe("/purchase");
});

it("hides the current picture and shows the next", async () => {
  const { press, runtime, getShownIds } = await renderHome();
  await press("Don't show again");
  expect(getWallpaper(runtime.storage.database, "morning-0")?.hidden).toBe(true);
  expect(await getShownIds()).toEqual(["morning-0", "morning-1"]);
});

it("shows a failure with its remedy", async () => {
  const { press, phone } = await renderHome();
  phone.wallpaper.state.faults.push("throw");
  await press("Change now");
  expect(screen.getByText("The phone didn't accept the wallpaper.")).toBeOnTheScreen();
  await press("Try again");
  expect(screen.queryByText("The phone didn't accept the wallpaper.")).toBeNull();
});

it("explains each rule", async () => {
  const { press } = await renderHome();
  await press(screen.getByTestId("rule-chip"));
  expect(screen.getByText("Yes, it is 08:00")).toBeOnTheScreen();
  expect(screen.getByText("No, it is 08:00")).toBeOnTheScreen();
});

it("opens a wallpaper from History", async () => {
  const { press, getPathname } = await renderHome();
  await press("History");
  await press(screen.getByText("06:00 to 12:00 · Theme activated"));
  expect(getPathname()).toBe("/wallpaper/morning-0");
});
