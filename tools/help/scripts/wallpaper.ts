import { strings } from "../../../src/i18n";
import type { HelpScript } from "../types";
import { getButton, getControl, scrollToCenter } from "./steps";

const { common, editor } = strings;

export const detail: HelpScript<"detail"> = async (driver, { showCard, tap }) => {
  const text = strings.detail;
  await driver.open("/wallpaper/starter-dusk");
  const previewButton = getButton(driver, text.mockup.show);
  const setButton = getButton(driver, text.setNow);

  await showCard("preview", previewButton);
  await tap(previewButton);
  await tap(getButton(driver, text.mockup.hide));
  await showCard(
    "edit",
    getButton(driver, common.edit),
    getButton(driver, strings.lists.addToList),
  );
  await showCard("set", setButton);
  await tap(setButton);
  await tap(getButton(driver, text.targets.both));
};

export const imageEditor: HelpScript<"imageEditor"> = async (driver, recorder) => {
  const { showCard, tap, drag, hold } = recorder;
  await driver.open("/edit/starter-dawn");
  const preset = getControl(driver, "radio", editor.presets.golden);
  const tool = getControl(driver, "tab", editor.tools.contrast);
  const slider = getControl(driver, "slider", editor.tools.contrast);
  const compareButton = getButton(driver, editor.compare);
  const originalLabel = driver.page.getByText(editor.original, { exact: true });

  await showCard("presets", getControl(driver, "radio", editor.presets.vivid), preset);
  await tap(preset);
  await tap(tool);
  await showCard("adjust", slider);
  await drag(slider, { deltaX: 40 });
  await showCard("compare", compareButton);
  await hold(compareButton, originalLabel);
};

export const globalEffects: HelpScript<"globalEffects"> = async (driver, recorder) => {
  const { showCard, tap, cutTo } = recorder;
  await driver.evaluate(({ runtime }) => runtime.engine.setWallpaper("starter-spring", "both"));
  await driver.open("/effects");
  const enableSwitch = getControl(driver, "switch", editor.global.title);
  const dimPreset = getControl(driver, "radio", editor.presets.dim);

  await showCard("enable", enableSwitch);
  await tap(enableSwitch);
  await cutTo(() => scrollToCenter(dimPreset));
  await showCard("presets", dimPreset);
  await tap(dimPreset);
};
