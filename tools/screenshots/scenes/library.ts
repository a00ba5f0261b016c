import {
  addLists,
  checkCells,
  downloadDusk,
  failQueries,
  pressButtons,
} from "../../driver/librarySteps";
import type { Driver, Scene } from "../../driver/types";

async function openPhotos({ evaluate, open }: Driver): Promise<void> {
  await evaluate(async ({ runtime, samples }) => {
    await samples.addPhotos("photo", 14);
    await runtime.engine.setWallpaper("photo-12", "both");
  });
  await open("/library");
}

export const scenes: Scene[] = [
  { name: "library-downloaded", arrange: downloadDusk },
  { name: "library-photos", arrange: openPhotos },
  { name: "library-empty", arrange: ({ open }) => open("/library") },
  {
    name: "library-all-categories",
    async arrange(driver) {
      await openPhotos(driver);
      await pressButtons(driver, "All categories");
    },
  },
  {
    name: "library-selection",
    async arrange(driver) {
      await openPhotos(driver);
      await pressButtons(driver, "Select");
      await checkCells(driver, 1, 3);
    },
  },
  {
    name: "library-kinds-and-missing",
    async arrange({ evaluate, open }) {
      await evaluate(async ({ samples }) => {
        await samples.addPhotos("photo", 2);
        await samples.addPhotos("video", 1, { kind: "video" });
        await samples.addPhotos("live", 1, { kind: "live" });
        await samples.addPhotos("lost", 1, { missing: true, title: "IMG_20190412_174501" });
      });
      await open("/library");
    },
  },
  {
    name: "library-add-to-list",
    async arrange(driver) {
      await addLists(driver);
      await driver.open("/library");
      await pressButtons(driver, "Select", "Select all", "Add to list");
    },
  },
  {
    name: "library-category-menu",
    async arrange(driver) {
      await downloadDusk(driver);
      await pressButtons(driver, "Category options");
    },
  },
  {
    name: "library-remove-all",
    async arrange(driver) {
      await openPhotos(driver);
      await pressButtons(driver, "Remove all from category");
    },
  },
  {
    name: "library-name-taken",
    async arrange(driver) {
      await driver.open("/library");
      await pressButtons(driver, "New category");
      await driver.page.getByRole("textbox", { name: "Name" }).fill("dusk");
      await pressButtons(driver, "Create");
    },
  },
  {
    name: "library-all-hidden",
    async arrange(driver) {
      await downloadDusk(driver);
      await pressButtons(driver, "Remove all from category", "Remove all");
    },
  },
  {
    name: "library-hidden",
    async arrange(driver) {
      await downloadDusk(driver);
      await pressButtons(driver, "Select");
      await checkCells(driver, 0, 1, 2, 4);
      await pressButtons(driver, "Hide", "4 hidden");
      await checkCells(driver, 1);
    },
  },
  {
    name: "library-long-names",
    async arrange(driver) {
      await driver.open("/library");
      await pressButtons(driver, "New category");
      await driver.page
        .getByRole("textbox", { name: "Name" })
        .fill("Summer in the mountains with the family");
      await pressButtons(driver, "Create", "Category options");
    },
  },
  {
    name: "library-load-error",
    async arrange(driver) {
      await failQueries(driver, "FROM wallpapers WHERE category_id = ? AND hidden = ?");
      await driver.open("/library");
    },
  },
];
