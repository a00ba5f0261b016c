import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "../../src/domain/time";
import { renderApp } from "../support/renderApp";

const WARNING = "Live wallpapers need accessibility access";

async function openDisclosureThroughActivation() {
  const app = await renderApp("/themes");
  await app.press("Activate Charging");
  await app.press("Aurora");
  return app;
}

test("without accessibility access, plugging in changes nothing and Home warns", async () => {
  const { phone, press, perform } = await openDisclosureThroughActivation();
  await press("No thanks");
  await perform(() => phone.advanceBy(MINUTE_MS));
  const shownWallpaper = phone.wallpaper.state.home;

  await perform(() => phone.setCharging(true));

  expect(shownWallpaper.kind).toBe("image");
  expect(phone.wallpaper.state.home).toEqual(shownWallpaper);
  expect(phone.live.state.pickerOpenCount).toBe(0);
  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

test("the system settings open only after consent", async () => {
  const { phone, press } = await openDisclosureThroughActivation();
  expect(phone.permissions.state.openedSettingsPages).toEqual([]);

  await press("Agree and open settings");

  expect(phone.permissions.state.openedSettingsPages).toEqual(["accessibility"]);
});

test("granting access completes the activation with no warning", async () => {
  const { phone, runtime, press, perform } = await openDisclosureThroughActivation();

  await press("Agree and open settings");
  await perform(() => phone.setPermission("accessibility", "granted"));
  await press("Done");

  expect((await runtime.engine.getStatus()).activeTheme?.id).toBe("charging");
  expect(screen.queryByText(WARNING)).toBeNull();
});
