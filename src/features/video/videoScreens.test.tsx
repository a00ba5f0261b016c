import { fireEvent, screen } from "@testing-library/react-native";

import { OWN_COMPONENT } from "../../../dev/fakes/liveWallpapers";
import { renderApp } from "../../../test/support/renderApp";
import { MINUTE_MS } from "../../domain/time";

const VIDEO_PATH = "Movies/Waves.mp4";

async function openTrimmerThroughCharging(durationMs = 20_000) {
  const app = await renderApp("/themes");
  app.phone.sharedStorage.addFile(VIDEO_PATH, "video bytes");
  app.phone.pickers.queueAnswer("video", {
    path: VIDEO_PATH,
    width: 720,
    height: 1280,
    durationMs,
  });
  await app.press("Activate Charging");
  await app.press("Make one from a video");
  return app;
}

async function activateChargingWithVideo() {
  const app = await openTrimmerThroughCharging();
  for (const buttonName of ["Next", "Save", "Done", "Continue"]) await app.press(buttonName);
  await app.perform(() => app.phone.live.closePicker(true));
  await app.perform(() => app.phone.advanceBy(MINUTE_MS));
  return app;
}

function getHandle(name: string) {
  return screen.getByRole("slider", { name });
}

test("a screen reader moves a handle by one second", async () => {
  await openTrimmerThroughCharging();

  fireEvent(getHandle("Clip end"), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });

  expect(getHandle("Clip end")).toHaveAccessibilityValue({ text: "0:14.0" });
});

test("in a long video, a slider moves the selection", async () => {
  await openTrimmerThroughCharging(10 * MINUTE_MS);

  fireEvent(getHandle("Part of the video"), "valueChange", 300);

  expect(getHandle("Clip start")).toHaveAccessibilityValue({ text: "5:00.0" });
  expect(getHandle("Clip end")).toHaveAccessibilityValue({ text: "5:15.0" });
});

test("after the one confirmation, Charging shows its video with no picker", async () => {
  const { phone, perform } = await activateChargingWithVideo();

  await perform(() => phone.setCharging(true));

  expect(phone.live.state).toMatchObject({ ownContent: { kind: "video" }, pickerOpenCount: 1 });
});

test("when another app replaces our service, Home offers to apply it again", async () => {
  const { phone, press, perform } = await activateChargingWithVideo();
  phone.wallpaper.show({ kind: "factory" }, "both");
  await perform(() => phone.resumeApp());

  await press("Apply again");
  await perform(() => phone.live.closePicker(true));

  expect(phone.wallpaper.state.home).toMatchObject({ component: OWN_COMPONENT });
  expect(screen.queryByText("Your video wallpaper was replaced")).toBeNull();
});
