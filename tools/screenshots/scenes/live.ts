import {
  addLiveWallpaper,
  addVideoWallpaper,
  clickControl,
  dragSlider,
  openTrimmer,
} from "../../driver/editorSteps";
import type { Driver, Scene } from "../../driver/types";

async function activateChargingTheme({ evaluate }: Driver): Promise<void> {
  await evaluate(async ({ phone, runtime }) => {
    Object.assign(phone.permissions.state.statuses, {
      accessibility: "granted",
      notifications: "granted",
    });
    await runtime.engine.activateTheme("charging");
    await phone.advanceBy(60_000);
  });
}

export const scenes: Scene[] = [
  {
    name: "video-trim",
    async arrange(driver) {
      await openTrimmer(driver);
      await dragSlider(driver, "Clip start", 110);
      await dragSlider(driver, "Clip end", -50);
    },
  },
  {
    name: "video-trim-fit-with-sound",
    async arrange(driver) {
      await openTrimmer(driver);
      await clickControl(driver, "radio", "Fit");
      await clickControl(driver, "switch", "Mute");
    },
  },
  {
    name: "video-trim-long",
    async arrange(driver) {
      await openTrimmer(driver, { durationMs: 600_000 });
      await dragSlider(driver, "Clip end", 90);
    },
  },
  {
    name: "video-too-short",
    async arrange({ evaluate, open }) {
      await evaluate(async ({ phone, samples }) =>
        phone.pickers.queueAnswer("video", {
          ...(await samples.addGalleryVideo()),
          durationMs: 2000,
        }),
      );
      await open("/add?type=video");
    },
  },
  {
    name: "video-unplayable",
    async arrange({ evaluate, open, page }) {
      await evaluate(({ phone }) => {
        const path = "Movies/Damaged.mp4";
        phone.sharedStorage.addFile(path, "not a video");
        phone.pickers.queueAnswer("video", { path, width: 720, height: 1280, durationMs: 9000 });
      });
      await open("/add?type=video");
      await page.getByText("This video can't be played").waitFor();
    },
  },
  {
    name: "video-saving",
    async arrange(driver) {
      await driver.evaluate(({ phone }) => (phone.videoEditor.state.outcome = "stall"));
      await openTrimmer(driver);
      await clickControl(driver, "button", "Next");
      await clickControl(driver, "button", "Save");
    },
  },
  {
    name: "live-picker",
    async arrange(driver) {
      await addLiveWallpaper(driver);
      await driver.open("/add?type=live");
    },
  },
  {
    name: "live-picker-loading",
    async arrange({ evaluate, open }) {
      await evaluate(({ phone: { services } }) => {
        services.liveWallpapers.listInstalled = () => new Promise(() => {});
      });
      await open("/add?type=live");
    },
  },
  {
    name: "live-picker-empty",
    async arrange({ evaluate, open }) {
      await evaluate(({ phone }) => (phone.live.state.installed = []));
      await open("/add?type=live");
    },
  },
  {
    name: "live-setup",
    async arrange(driver) {
      await driver.open("/themes");
      await clickControl(driver, "button", "Activate Charging");
    },
  },
  { name: "accessibility-consent", arrange: ({ open }) => open("/accessibility") },
  {
    name: "accessibility-still-off",
    async arrange(driver) {
      await driver.open("/accessibility");
      await clickControl(driver, "button", "Agree and open settings");
    },
  },
  {
    name: "accessibility-granted",
    async arrange({ evaluate, open }) {
      await evaluate(({ phone }) => phone.setPermission("accessibility", "granted"));
      await open("/accessibility");
    },
  },
  {
    name: "live-banner-confirmation",
    async arrange(driver) {
      await addLiveWallpaper(driver);
      await activateChargingTheme(driver);
      await driver.evaluate(({ phone }) => {
        phone.live.state.canOpenPicker = false;
        return phone.setCharging(true);
      });
    },
  },
  {
    name: "live-banner-unlock",
    async arrange(driver) {
      await addLiveWallpaper(driver);
      await activateChargingTheme(driver);
      await driver.evaluate(({ phone }) => {
        phone.device.isLocked = true;
        return phone.setCharging(true);
      });
    },
  },
  {
    name: "live-banner-replaced",
    async arrange(driver) {
      await addVideoWallpaper(driver);
      await activateChargingTheme(driver);
      await driver.evaluate(async ({ phone }) => {
        await phone.live.closePicker(true);
        phone.wallpaper.show({ kind: "factory" }, "both");
        await phone.resumeApp();
      });
    },
  },
];
