import { press } from "../../driver/mediaSteps";
import type { Driver, Scene } from "../../driver/types";

async function pickPhotos(driver: Driver, hasBadFiles = false): Promise<void> {
  await driver.evaluate(async ({ phone, samples }, withBadFiles) => {
    const paths = await samples.addGalleryPhotos("Pictures/Holiday", 7);
    if (withBadFiles) {
      const badPaths = ["Download/empty.jpg", "Download/Scanned receipt from the hotel (2).jpg"];
      badPaths.forEach((path, index) => phone.sharedStorage.addFile(path, "text".repeat(index)));
      paths.push(...badPaths, ...paths.slice(0, 1));
    }
    phone.pickers.queueAnswer("photos", paths);
  }, hasBadFiles);
  await driver.open("/add");
  await press(driver, "Photos");
}

async function pickDirectory(driver: Driver, photoCount = 9): Promise<void> {
  await driver.evaluate(async ({ phone, samples }, count) => {
    await samples.addGalleryPhotos("Pictures/Iceland", count);
    phone.pickers.queueAnswer("directory", "Pictures/Iceland");
  }, photoCount);
  await driver.open("/add");
  await press(driver, "Whole folder");
}

async function pickVideo(driver: Driver): Promise<void> {
  await driver.evaluate(async ({ phone, samples }) => {
    phone.pickers.queueAnswer("video", await samples.addGalleryVideo());
  });
  await driver.open("/add");
  await press(driver, "Video");
  await press(driver, "Next");
}

async function save(driver: Driver): Promise<void> {
  await press(driver, "Next");
  await press(driver, "Save");
}

export const scenes: Scene[] = [
  { name: "add-type", arrange: ({ open }) => open("/add") },
  { name: "add-photos", arrange: (driver) => pickPhotos(driver) },
  {
    name: "add-photos-category",
    async arrange(driver) {
      await pickPhotos(driver);
      await press(driver, "Next");
    },
  },
  {
    name: "add-photos-progress",
    async arrange(driver) {
      await pickPhotos(driver);
      await driver.evaluate(({ phone: { services } }) => {
        const copy = services.files.copy.bind(services.files);
        let copyCount = 0;
        services.files.copy = (...uris) =>
          ++copyCount > 4 ? new Promise(() => {}) : copy(...uris);
      });
      await save(driver);
    },
  },
  {
    name: "add-photos-done",
    async arrange(driver) {
      await pickPhotos(driver);
      await save(driver);
    },
  },
  {
    name: "add-photos-skipped",
    async arrange(driver) {
      await pickPhotos(driver, true);
      await save(driver);
    },
  },
  {
    name: "add-photos-storage-full",
    async arrange(driver) {
      await pickPhotos(driver);
      await driver.evaluate(({ phone }) => (phone.disk.state.isFull = true));
      await save(driver);
    },
  },
  { name: "add-folder", arrange: (driver) => pickDirectory(driver) },
  { name: "add-folder-empty", arrange: (driver) => pickDirectory(driver, 0) },
  {
    name: "add-folder-category",
    async arrange(driver) {
      await pickDirectory(driver);
      await press(driver, "Next");
      await driver.page.getByRole("switch", { name: "Monitor this folder" }).first().click();
    },
  },
  {
    name: "add-folder-searching",
    async arrange(driver) {
      await pickDirectory(driver);
      await driver.evaluate(({ phone: { services } }) => {
        services.directories.listChildren = () => new Promise(() => {});
      });
      await save(driver);
    },
  },
  {
    name: "add-video-category",
    arrange: pickVideo,
  },
  {
    name: "add-video-progress",
    async arrange(driver) {
      await pickVideo(driver);
      await driver.evaluate(({ phone }) => (phone.videoEditor.state.outcome = "stall"));
      await press(driver, "Save");
    },
  },
  {
    name: "add-live-done",
    async arrange(driver) {
      await driver.open("/add?type=live");
      await driver.page.getByRole("button", { name: /Aurora/ }).click();
      await press(driver, "Save");
    },
  },
];
