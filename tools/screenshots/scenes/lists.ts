import { addLists, checkCells, failQueries, pressButtons } from "../../driver/librarySteps";
import type { Scene } from "../../driver/types";

export const scenes: Scene[] = [
  { name: "lists-first-visit", arrange: ({ open }) => open("/lists") },
  {
    name: "lists",
    async arrange(driver) {
      await addLists(driver);
      await driver.open("/lists");
    },
  },
  {
    name: "list",
    async arrange(driver) {
      await addLists(driver);
      await driver.open("/lists/holidays");
    },
  },
  {
    name: "list-undo",
    async arrange(driver) {
      await driver.open("/lists/starter");
      await driver.page
        .getByRole("button", { name: /^Remove / })
        .first()
        .click();
    },
  },
  {
    name: "list-empty",
    async arrange(driver) {
      await addLists(driver);
      await driver.open("/lists/empty");
    },
  },
  {
    name: "list-add-from-library",
    async arrange(driver) {
      await driver.evaluate(async ({ samples }) => {
        await samples.addPhotos("photo", 9);
        samples.addList("holidays", ["photo-6"], { name: "Holidays" });
      });
      await driver.open("/lists/add?listId=holidays");
      await checkCells(driver, 3, 0);
    },
  },
  {
    name: "list-delete",
    async arrange(driver) {
      await addLists(driver);
      await driver.evaluate(({ samples }) => {
        const evening = { type: "time", params: { from: "17:00", to: "21:00" } } as const;
        const rules = [{ sourceId: "holidays", condition: evening }, { sourceId: "holidays" }];
        samples.addTheme(rules, { name: "My sky" });
      });
      await driver.open("/lists/holidays");
      await pressButtons(driver, "Options for Holidays", "Delete list");
    },
  },
  { name: "list-not-found", arrange: ({ open }) => open("/lists/deleted") },
  {
    name: "lists-load-error",
    async arrange(driver) {
      await failQueries(driver, "FROM lists");
      await driver.open("/lists");
    },
  },
];
