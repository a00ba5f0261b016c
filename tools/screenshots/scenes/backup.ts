import { addDirectory, exportAndQueueBackup, press } from "../../driver/mediaSteps";
import type { Driver, Scene } from "../../driver/types";

async function addSetup({ evaluate }: Driver): Promise<void> {
  await evaluate(async ({ samples }) => {
    await samples.addPhotoList("Holiday", 2);
    samples.addTheme([{ sourceId: "Holiday" }, { sourceType: "category", sourceId: "dusk" }]);
  });
}

async function openPreview(driver: Driver): Promise<void> {
  await addSetup(driver);
  await exportAndQueueBackup(driver);
  await press(driver, "Restore from a backup");
}

async function restoreAfterReinstall(driver: Driver): Promise<void> {
  await addSetup(driver);
  await addDirectory(driver, "Pictures/Iceland", 2, true);
  await exportAndQueueBackup(driver);
  await driver.restartApp((phone) => phone.reinstallApp());
  await driver.open("/backup");
  await press(driver, "Restore from a backup");
  await press(driver, "Restore");
}

export const scenes: Scene[] = [
  {
    name: "backup",
    async arrange(driver) {
      await addSetup(driver);
      await driver.open("/backup");
    },
  },
  {
    name: "backup-refused",
    async arrange(driver) {
      await driver.evaluate(({ phone }) => {
        phone.sharedStorage.addFile("Download/backup.json", '{"format":"wallvane-backup","ver');
        phone.pickers.queueAnswer("document", "Download/backup.json");
      });
      await driver.open("/backup");
      await press(driver, "Restore from a backup");
    },
  },
  { name: "backup-preview", arrange: openPreview },
  {
    name: "backup-restoring",
    async arrange(driver) {
      await openPreview(driver);
      await driver.evaluate(({ phone: { services } }) => {
        services.keyValueStore.setItem = () => new Promise(() => {});
      });
      await press(driver, "Restore");
    },
  },
  {
    name: "backup-restored",
    async arrange(driver) {
      await openPreview(driver);
      await press(driver, "Restore");
    },
  },
  { name: "backup-restored-missing", arrange: restoreAfterReinstall },
  {
    name: "backup-with-missing",
    async arrange(driver) {
      await restoreAfterReinstall(driver);
      await press(driver, "Done");
    },
  },
  {
    name: "backup-missing",
    async arrange(driver) {
      await restoreAfterReinstall(driver);
      await driver.open("/backup/missing");
    },
  },
];
