import {
  addLiveWallpaper,
  addVideoWallpaper,
  addWhitePhoto,
  clickControl,
} from "../../driver/editorSteps";
import type { Scene } from "../../driver/types";

export const scenes: Scene[] = [
  { name: "detail-still", arrange: ({ open }) => open("/wallpaper/starter-night") },
  {
    name: "detail-set-now",
    async arrange(driver) {
      await driver.evaluate(({ runtime }) => runtime.engine.activateTheme("time-of-day"));
      await driver.open("/wallpaper/starter-dusk");
      await clickControl(driver, "button", "Set now");
    },
  },
  {
    name: "detail-mockup",
    async arrange(driver) {
      await driver.open("/wallpaper/starter-dusk");
      await clickControl(driver, "button", "Preview behind icons and clock");
    },
  },
  {
    name: "detail-white-current",
    async arrange(driver) {
      const wallpaperId = await addWhitePhoto(driver);
      await driver.evaluate(
        ({ runtime }, id) => runtime.engine.setWallpaper(id, "home"),
        wallpaperId,
      );
      await driver.open(`/wallpaper/${wallpaperId}`);
    },
  },
  {
    name: "detail-pro",
    async arrange({ evaluate, open }) {
      await evaluate(({ samples }) =>
        samples.addPhotos("pro", 1, { origin: "bundled", categoryId: "abstract", title: "Ember" }),
      );
      await open("/wallpaper/pro-0");
    },
  },
  {
    name: "detail-hidden",
    async arrange({ evaluate, open }) {
      await evaluate(({ samples }) =>
        samples.addPhotos("hidden", 1, {
          origin: "bundled",
          categoryId: "autumn",
          title: "Maple Shore",
          hidden: true,
        }),
      );
      await open("/wallpaper/hidden-0");
    },
  },
  {
    name: "detail-video",
    arrange: async (driver) => driver.open(`/wallpaper/${await addVideoWallpaper(driver)}`),
  },
  {
    name: "detail-video-first-use",
    async arrange(driver) {
      await driver.open(`/wallpaper/${await addVideoWallpaper(driver)}`);
      await clickControl(driver, "button", "Set now");
    },
  },
  {
    name: "detail-live",
    arrange: async (driver) => driver.open(`/wallpaper/${await addLiveWallpaper(driver)}`),
  },
  {
    name: "detail-live-uninstalled",
    async arrange(driver) {
      const wallpaperId = await addLiveWallpaper(driver);
      await driver.evaluate(({ phone }) => (phone.live.state.installed = []));
      await driver.open(`/wallpaper/${wallpaperId}`);
    },
  },
  {
    name: "detail-file-missing",
    async arrange({ evaluate, open }) {
      await evaluate(({ samples }) => samples.addPhotos("photo", 1, { missing: true }));
      await open("/wallpaper/photo-0");
    },
  },
  {
    name: "detail-not-downloaded",
    async arrange({ evaluate, open }) {
      const fields = {
        origin: "bundled",
        categoryId: "autumn",
        title: "Maple Shore",
        missing: true,
      } as const;
      await evaluate(({ samples }, wallpaper) => samples.addPhotos("pack", 1, wallpaper), fields);
      await open("/wallpaper/pack-0");
    },
  },
  {
    name: "detail-loading",
    async arrange({ evaluate, open }) {
      await evaluate(({ phone: { services } }) => {
        services.files.getInfo = () => new Promise(() => {});
      });
      await open("/wallpaper/starter-night");
    },
  },
  {
    name: "detail-load-error",
    async arrange({ evaluate, open }) {
      await evaluate(({ phone: { services } }) => {
        services.files.getInfo = () => Promise.reject(new Error("I/O error"));
      });
      await open("/wallpaper/starter-night");
    },
  },
  { name: "detail-unknown", arrange: ({ open }) => open("/wallpaper/unknown") },
];
