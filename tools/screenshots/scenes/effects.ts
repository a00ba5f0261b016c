import {
  addVideoWallpaper,
  addWhitePhoto,
  clickControl,
  dragSlider,
} from "../../driver/editorSteps";
import type { Driver, Scene } from "../../driver/types";

async function openTool(
  driver: Driver,
  toolName: string,
  wallpaperId = "starter-dawn",
): Promise<void> {
  await driver.open(`/edit/${wallpaperId}`);
  await clickControl(driver, "tab", toolName);
}

async function applyPreset(driver: Driver, presetName: string): Promise<void> {
  await driver.open("/edit/starter-dawn");
  await clickControl(driver, "radio", presetName);
}

export const scenes: Scene[] = [
  { name: "editor-presets", arrange: (driver) => applyPreset(driver, "Vivid") },
  {
    name: "editor-slider",
    async arrange(driver) {
      await openTool(driver, "Contrast");
      await dragSlider(driver, "Contrast", 30);
    },
  },
  {
    name: "editor-tint",
    async arrange(driver) {
      await openTool(driver, "Tint");
      await clickControl(driver, "radio", "Violet");
    },
  },
  {
    name: "editor-grayscale",
    async arrange(driver) {
      await openTool(driver, "Grayscale");
      await clickControl(driver, "switch", "Grayscale");
    },
  },
  {
    name: "editor-compare",
    async arrange(driver) {
      await applyPreset(driver, "Noir");
      await driver.page.getByRole("button", { name: "Hold to compare" }).hover();
      await driver.page.mouse.down();
      await driver.page.getByText("Original", { exact: true }).nth(1).waitFor();
    },
  },
  {
    name: "editor-mockup",
    async arrange(driver) {
      await applyPreset(driver, "Dream");
      await driver.page.mouse.move(180, 200);
      await driver.page.mouse.down();
      await driver.page.getByTestId("phone-mockup").waitFor();
    },
  },
  {
    name: "editor-white",
    arrange: async (driver) => openTool(driver, "Brightness", await addWhitePhoto(driver)),
  },
  {
    name: "editor-discard",
    async arrange(driver) {
      await applyPreset(driver, "Golden");
      await clickControl(driver, "button", "Close");
    },
  },
  {
    name: "editor-saved",
    async arrange(driver) {
      await applyPreset(driver, "Frost");
      await clickControl(driver, "button", "Save as copy");
    },
  },
  {
    name: "editor-unreadable",
    async arrange({ evaluate, open }) {
      await evaluate(async ({ phone, samples }) => {
        for (const { uri } of await samples.addPhotos("photo", 1)) phone.disk.remove(uri);
      });
      await open("/edit/photo-0");
    },
  },
  {
    name: "editor-not-still",
    arrange: async (driver) => driver.open(`/edit/${await addVideoWallpaper(driver)}`),
  },
  { name: "global-effects-off", arrange: ({ open }) => open("/effects") },
  {
    name: "global-effects-on",
    async arrange(driver) {
      await driver.open("/effects");
      await clickControl(driver, "switch", "Global effects");
      await clickControl(driver, "radio", "Dim");
    },
  },
];
