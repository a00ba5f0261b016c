import { screen } from "@testing-library/react-native";

import { getActiveTheme } from "../../src/storage/themes";
import { renderApp } from "../support/renderApp";

const ACTIVATE_LABEL = "Activate Weekdays, needs Pro";
const BUY_LABEL = "Buy for €3.99";
const AD_TEXT = "Ad placeholder";

async function activateAfterPurchase(): ReturnType<typeof renderApp> {
  const app = await renderApp("/themes");
  await app.press(ACTIVATE_LABEL);
  await app.press(BUY_LABEL);
  await app.press("Continue");
  return app;
}

describe("Pro lock", () => {
  test("activating a Pro theme opens Purchase, and closing it activates nothing", async () => {
    const { runtime, press, getPathname } = await renderApp("/themes");

    await press(ACTIVATE_LABEL);
    expect(getPathname()).toBe("/purchase");
    await press("Close");

    expect(getActiveTheme(runtime.storage.database)).toBeNull();
    expect(screen.getByText(AD_TEXT)).toBeOnTheScreen();
  });

  test("a payment completes the activation and removes the ad", async () => {
    const { phone, runtime, press, getPathname } = await activateAfterPurchase();

    await press("Themes");

    expect(getPathname()).toBe("/themes");
    expect(getActiveTheme(runtime.storage.database)?.id).toBe("weekdays");
    expect(phone.wallpaper.writes).toHaveLength(1);
    expect(screen.queryByText(AD_TEXT, { includeHiddenElements: true })).toBeNull();
  });

  test("being offline never revokes", async () => {
    const { phone, runtime, perform } = await activateAfterPurchase();

    phone.device.isOnline = false;
    await perform(() => phone.resumeApp());

    expect(getActiveTheme(runtime.storage.database)?.id).toBe("weekdays");
  });

  test("a refund deactivates the theme on the next foreground, and Home says why", async () => {
    const { phone, runtime, perform } = await activateAfterPurchase();

    phone.billing.state.owned = { status: "none" };
    await perform(() => phone.resumeApp());

    expect(getActiveTheme(runtime.storage.database)).toBeNull();
    expect(screen.getByText("Weekdays was turned off")).toBeOnTheScreen();
  });
});
