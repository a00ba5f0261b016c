import { fireEvent, screen, within } from "@testing-library/react-native";

import { renderApp } from "../../../test/support/renderApp";
import { createTestRuntime } from "../../../test/support/testRuntime";
import { getActiveTheme } from "../../storage/themes";
import { setManualLocation } from "../location/manualLocation";

function typeLocation(text: string): void {
  fireEvent.changeText(screen.getByLabelText("City or coordinates"), text);
}

describe("Settings", () => {
  test("stores the temperature unit", async () => {
    const { runtime, press } = await renderApp("/settings");

    await press(screen.getByRole("radio", { name: "°F" }));

    expect(runtime.storage.settings.get().unit).toBe("F");
  });

  test("stores the weather interval when the slider is released", async () => {
    const { runtime, perform } = await renderApp("/settings");

    fireEvent(screen.getByLabelText("Refresh weather"), "slidingComplete", 90);
    await perform();

    expect(runtime.storage.settings.get().weatherIntervalMin).toBe(90);
  });

  test("restores a purchase that the account owns", async () => {
    const { phone, press } = await renderApp("/settings");
    phone.billing.completePurchase();

    await press("Restore purchase");

    expect(screen.getByText("Unlocked")).toBeOnTheScreen();
  });
});

describe("Location", () => {
  test("stores coordinates typed with decimal commas", async () => {
    const { runtime, press } = await renderApp("/settings/location");

    typeLocation("38,7223 -9,1393");
    await press(screen.getByText("Use these coordinates"));

    expect(runtime.storage.settings.get()).toMatchObject({ manualLat: 38.72, manualLon: -9.14 });
  });

  test("undoes the removal of the manual location", async () => {
    const testRuntime = await createTestRuntime();
    await setManualLocation(testRuntime.runtime, { lat: 59.91, lon: 10.75, name: "Oslo, Norway" });
    const { press } = await renderApp("/settings/location", testRuntime);

    await press("Remove manual location");
    expect(screen.queryByText("Oslo, Norway")).toBeNull();
    await press("Undo");

    expect(screen.getByText("Oslo, Norway")).toBeOnTheScreen();
  });
});

describe("Permissions", () => {
  test("shows a grant made in the system settings on return", async () => {
    const { phone, perform } = await renderApp("/permissions");

    await perform(() => phone.setPermission("battery", "granted"));

    expect(within(screen.getByTestId("permission-battery")).getByText("Allowed")).toBeOnTheScreen();
  });

  test("asks for consent before the accessibility settings open", async () => {
    const { phone, press, getPathname } = await renderApp("/permissions");

    await press("Grant Accessibility");

    expect(getPathname()).toBe("/accessibility");
    expect(phone.permissions.state.openedSettingsPages).toEqual([]);
  });
});

describe("activating a theme", () => {
  test.each([
    ["Time of Day", []],
    ["Weather", ["location"]],
  ])("%s asks for %j", async (themeName, expectedNames) => {
    const { phone, press } = await renderApp("/themes");

    await press(`Activate ${themeName}`);

    expect(phone.permissions.state.requestedNames).toEqual(expectedNames);
  });

  test("continues with a city after location is refused", async () => {
    const { phone, runtime, press } = await renderApp("/themes");
    phone.permissions.state.answer = "blocked";

    await press("Activate Weather");
    await press("Choose a city");
    typeLocation("oslo");
    await press("Oslo, Norway");

    expect(getActiveTheme(runtime.storage.database)?.id).toBe("weather");
    expect(runtime.storage.snapshot.get()).toMatchObject({ lat: 59.91, lon: 10.75 });
  });
});

describe("Purchase", () => {
  test("loads the price on Retry once the store is back", async () => {
    const testRuntime = await createTestRuntime();
    testRuntime.phone.billing.state.outcome = "unavailable";
    const { phone, press } = await renderApp("/purchase", testRuntime);

    phone.billing.state.outcome = "succeed";
    await press("Retry");

    expect(screen.getByText("Buy for €3.99")).toBeOnTheScreen();
  });

  test("says that a payment failed", async () => {
    const { phone, press } = await renderApp("/purchase");
    phone.billing.state.outcome = "fail";

    await press("Buy for €3.99");

    expect(screen.getByText("The purchase didn't go through")).toBeOnTheScreen();
  });

  test("unlocks on the next foreground after a pending payment clears", async () => {
    const { phone, press, perform } = await renderApp("/purchase");
    phone.billing.state.outcome = "pending";
    await press("Buy for €3.99");
    expect(screen.getByText("Your payment is pending")).toBeOnTheScreen();

    phone.billing.completePurchase();
    await perform(() => phone.resumeApp());

    expect(screen.getByText("Thank you")).toBeOnTheScreen();
  });
});

test("the ad is hidden during a wallpaper change, and stays in the layout", async () => {
  const { phone, press } = await renderApp("/themes");
  phone.wallpaper.state.faults.push("hang");

  await press("Activate Time of Day");

  expect(screen.queryByText("Ad placeholder")).toBeNull();
  expect(screen.getByText("Ad placeholder", { includeHiddenElements: true })).toBeOnTheScreen();
});
