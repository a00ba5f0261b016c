import { screen } from "@testing-library/react-native";

import { SAMPLE_LIVE_WALLPAPERS } from "../../dev/fakes/liveWallpapers";
import { MINUTE_MS, SECOND_MS } from "../../src/domain/time";
import { renderApp } from "../support/renderApp";
import { createTestRuntime } from "../support/testRuntime";

const [AURORA] = SAMPLE_LIVE_WALLPAPERS;

async function activateChargingTheme() {
  const testRuntime = await createTestRuntime();
  testRuntime.phone.permissions.state.statuses.accessibility = "granted";
  const app = await renderApp("/themes", testRuntime);
  await app.press("Activate Charging");
  await app.press(AURORA.name);
  await app.perform(() => app.phone.advanceBy(MINUTE_MS));
  return app;
}

test("plugging in sets the live wallpaper, and unplugging a still image", async () => {
  const { phone, perform } = await activateChargingTheme();

  await perform(() => phone.setCharging(true));
  expect(phone.wallpaper.state.home).toMatchObject({ kind: "live", component: AURORA.component });

  await perform(() => phone.advanceBy(MINUTE_MS));
  await perform(() => phone.setCharging(false));
  expect(phone.wallpaper.state.home.kind).toBe("image");
});

test("a plug and unplug within 5 s ends on the still image", async () => {
  const { phone, perform } = await activateChargingTheme();

  await perform(() => phone.setCharging(true));
  await perform(() => phone.advanceBy(2 * SECOND_MS));
  await perform(() => phone.setCharging(false));
  await perform(() => phone.advanceBy(5 * SECOND_MS));

  expect(phone.wallpaper.state.home.kind).toBe("image");
});

test("where the picker cannot be opened, Home offers the confirmation", async () => {
  const { phone, press, perform } = await activateChargingTheme();
  phone.live.state.canOpenPicker = false;
  await perform(() => phone.setCharging(true));
  phone.live.state.canOpenPicker = true;

  await press("Confirm now");
  await perform(() => phone.live.closePicker(true));

  expect(phone.wallpaper.state.home).toMatchObject({ kind: "live", component: AURORA.component });
  expect(screen.queryByText("One tap to finish")).toBeNull();
});

test("dismissing the choice of a live wallpaper cancels the activation", async () => {
  const { runtime, press } = await renderApp("/themes");

  await press("Activate Charging");
  await press("Hide sheet");

  expect((await runtime.engine.getStatus()).activeTheme).toBeNull();
});
