import { fireEvent, screen } from "@testing-library/react-native";

import { addTheme } from "../../../dev/sampleData";
import { renderApp } from "../../../test/support/renderApp";
import { createTestRuntime } from "../../../test/support/testRuntime";
import { createTemplate } from "../../domain/templates";
import { getActiveTheme, getTheme, listThemes, saveTheme } from "../../storage/themes";
import { buyPro } from "../pro/purchases";

describe("activation", () => {
  test("sets the wallpaper, asks for no permission and offers the download on Home", async () => {
    const { phone, press, getPathname } = await renderApp("/themes");
    await press("Activate Time of Day");

    expect(phone.wallpaper.writes).toHaveLength(1);
    expect(phone.permissions.state.requestedNames).toEqual([]);
    expect(getPathname()).toBe("/");
    await press("Get them");
    expect(screen.getByText(/Download Clear, Dawn, Dusk, Night/)).toBeOnTheScreen();
  });

  test("says when a deferred first change comes, and offers it now", async () => {
    const { phone, press } = await renderApp("/themes");
    await press("Activate Interval List");
    expect(screen.getByText(/First change: \d\d:00\.$/)).toBeOnTheScreen();
    expect(phone.wallpaper.writes).toHaveLength(0);

    await press("Change now");
    expect(phone.wallpaper.writes).toHaveLength(1);
  });

  test("shows a failed change", async () => {
    const { phone, press } = await renderApp("/themes");
    phone.wallpaper.state.faults.push("throw");
    await press("Activate Time of Day");
    expect(screen.getByText(/but the wallpaper couldn't be changed/)).toBeOnTheScreen();
  });

  test("offers the download when the matching category is still empty", async () => {
    const testRuntime = await createTestRuntime();
    addTheme(testRuntime.runtime, [{ sourceType: "category", sourceId: "true-black" }]);
    const { press } = await renderApp("/themes", testRuntime);
    await press("Activate My theme");
    expect(screen.getByText(/the rule that applies has no wallpapers yet/)).toBeOnTheScreen();

    await press("Get them");
    expect(screen.getByText(/Download True Black/)).toBeOnTheScreen();
  });

  test("refuses a theme without rules", async () => {
    const testRuntime = await createTestRuntime();
    addTheme(testRuntime.runtime, []);
    const { runtime, press } = await renderApp("/themes", testRuntime);
    await press("Activate My theme");

    expect(screen.getByText(/Add at least one rule/)).toBeOnTheScreen();
    expect(getActiveTheme(runtime.storage.database)).toBeNull();
  });

  test("Events asks for the birthday and puts it first", async () => {
    const testRuntime = await createTestRuntime();
    await buyPro(testRuntime.runtime);
    const { runtime, press } = await renderApp("/themes", testRuntime);
    await press("Activate Events");
    await press(screen.getByLabelText("February"));
    await press(screen.getByLabelText("29 February"));
    await press("Use 29 February");

    expect(getActiveTheme(runtime.storage.database)?.rules[0]).toMatchObject({
      condition: { type: "event", params: { day: 29, month: 2 } },
      sourceId: "birthday",
    });
  });

  test("Seasons takes the hemisphere from the location", async () => {
    const testRuntime = await createTestRuntime();
    await testRuntime.runtime.storage.settings.update({ manualLat: -33.87, manualLon: 151.21 });
    const { runtime, press } = await renderApp("/themes", testRuntime);
    await press("Activate Seasons");
    expect((await runtime.engine.getStatus()).currentWallpaper?.categoryId).toBe("autumn");
  });

  test("Seasons asks for the hemisphere without a location", async () => {
    const { runtime, press } = await renderApp("/themes");
    await press("Activate Seasons");
    await press("Southern hemisphere");
    expect((await runtime.engine.getStatus()).currentWallpaper?.categoryId).toBe("autumn");
  });

  test("the active theme can be turned off", async () => {
    const testRuntime = await createTestRuntime();
    await testRuntime.runtime.engine.activateTheme("time-of-day");
    const { runtime, press } = await renderApp("/themes", testRuntime);
    await press("Time of Day is active. Turn off");
    await press("Turn off");
    expect(getActiveTheme(runtime.storage.database)).toBeNull();
  });
});

describe("menu", () => {
  test("duplicates a theme and opens the copy", async () => {
    const { runtime, press } = await renderApp("/themes");
    await press("More options for Weather");
    await press("Duplicate");

    expect(screen.getByDisplayValue("Weather copy")).toBeOnTheScreen();
    expect(listThemes(runtime.storage.database).at(-1)?.rules).toHaveLength(8);
  });

  test("resets an edited template", async () => {
    const testRuntime = await createTestRuntime();
    const { database } = testRuntime.runtime.storage;
    const template = createTemplate("weather", "Weather");
    saveTheme(database, { ...template, name: "Edited", rules: [] });
    const { press } = await renderApp("/themes", testRuntime);
    await press("More options for Edited");
    await press("Reset to original");
    await press("Reset");
    expect(getTheme(database, "weather")).toEqual(template);
  });

  test("deletes the user's theme after a confirmation", async () => {
    const testRuntime = await createTestRuntime();
    const { id } = addTheme(testRuntime.runtime, []);
    const { runtime, press } = await renderApp("/themes", testRuntime);
    await press("More options for My theme");
    await press("Delete theme");
    await press("Delete");
    expect(getTheme(runtime.storage.database, id)).toBeNull();
  });
});

describe("trying a theme", () => {
  test("shows the rule that wins in the chosen weather, without a location", async () => {
    const { press } = await renderApp("/themes/try?themeId=weather");
    await press(screen.getByLabelText("Snow"));

    expect(screen.getByText("Snow → Snow")).toBeOnTheScreen();
    expect(screen.getByTestId("rule-picture").props.source).toMatch(/snow\.webp$/);
  });

  test("follows the scrubber and stores nothing", async () => {
    const { phone, runtime, perform } = await renderApp("/themes/try?themeId=time-of-day");
    const countRowChanges = () => runtime.storage.database.getFirst("SELECT total_changes()");
    const rowChangeCount = countRowChanges();
    fireEvent(screen.getByRole("slider"), "valueChange", 22 * 60);
    await perform();

    expect(screen.getByText("21:00 to 06:00 → Night")).toBeOnTheScreen();
    expect(countRowChanges()).toEqual(rowChangeCount);
    expect(phone.wallpaper.writes).toHaveLength(0);
  });

  test("says that the theme is gone for a link with invalid rules", async () => {
    await renderApp("/themes/try?rules=nonsense");
    expect(screen.getByText("This theme is gone")).toBeOnTheScreen();
  });
});
