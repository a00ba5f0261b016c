import { fireEvent, screen } from "@testing-library/react-native";

import { addPhotos } from "../../../dev/node/samplePhotos";
import { readPixels } from "../../../test/support/pixels";
import { renderApp } from "../../../test/support/renderApp";
import { createTestRuntime } from "../../../test/support/testRuntime";
import * as recordPreviewModule from "../../render/recordPreview";
import * as wallpaperScreenModule from "../../ui/WallpaperScreen";

const NEUTRAL_POSITION = 100;

function slideBrightness(stepCount: number): void {
  fireEvent(screen.getByRole("slider"), "valueChange", NEUTRAL_POSITION + stepCount);
}

async function openEditorAtBrightness(stepCount: number) {
  const testRuntime = await createTestRuntime();
  await addPhotos(testRuntime.runtime, "photo", 1);
  const recordPreview = jest.spyOn(recordPreviewModule, "recordPreview");
  const app = await renderApp("/edit/photo-0", testRuntime);
  fireEvent(screen.getByTestId("effect-preview"), "layout", {
    nativeEvent: { layout: { width: 45, height: 80 } },
  });
  await app.press(screen.getByRole("tab", { name: "Brightness" }));
  slideBrightness(stepCount);
  return { ...app, getPreviewEffects: () => recordPreview.mock.lastCall?.[1].effects };
}

afterEach(() => jest.restoreAllMocks());

test("a slider step redraws the preview and does not render the screen", async () => {
  const renderScreen = jest.spyOn(wallpaperScreenModule, "WallpaperScreen");
  const { getPreviewEffects } = await openEditorAtBrightness(1);
  expect(renderScreen).toHaveBeenCalled();
  renderScreen.mockClear();

  [2, 3, 40].forEach(slideBrightness);

  expect(getPreviewEffects()).toMatchObject({ brightness: 0.4 });
  expect(renderScreen).not.toHaveBeenCalled();
});

test("the preview has no effects while the compare button is held", async () => {
  const { getPreviewEffects } = await openEditorAtBrightness(40);
  const button = screen.getByRole("button", { name: "Hold to compare" });

  fireEvent(button, "pressIn");
  expect(getPreviewEffects()).toBeNull();

  fireEvent(button, "pressOut");
  expect(getPreviewEffects()).toMatchObject({ brightness: 0.4 });
});

test("Reset returns the slider to 0, and Undo restores its value", async () => {
  const { press } = await openEditorAtBrightness(40);

  await press("Reset");
  expect(screen.getByRole("slider")).toHaveAccessibilityValue({ text: "0" });

  await press("Undo");
  expect(screen.getByRole("slider")).toHaveAccessibilityValue({ text: "+40" });
});

test("closing an edited picture asks first", async () => {
  const { press } = await openEditorAtBrightness(40);

  await press("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("saving global effects writes the current wallpaper again with them", async () => {
  const testRuntime = await createTestRuntime();
  await addPhotos(testRuntime.runtime, "photo", 1);
  await testRuntime.runtime.engine.setWallpaper("photo-0", "both");
  const { phone, press } = await renderApp("/effects", testRuntime);

  await press(screen.getByRole("switch", { name: "Global effects" }));
  await press(screen.getByRole("radio", { name: "Noir" }));
  await press("Save");

  expect(phone.wallpaper.writes).toHaveLength(2);
  const [red, green, blue] = (await readPixels(phone.wallpaper.writes[1].bytes)).getPixel(20, 40);
  expect([green, blue]).toEqual([red, red]);
});
