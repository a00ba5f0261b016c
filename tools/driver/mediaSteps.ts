import type { Driver } from "./types";

export async function press({ page, waitUntilStable }: Driver, name: string): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
  await waitUntilStable();
}

/** Creates a directory of sample photos and adds it through the wizard. */
export async function addDirectory(
  driver: Driver,
  path: string,
  photoCount: number,
  isMonitored: boolean,
): Promise<void> {
  await driver.evaluate(
    async ({ phone, samples }, directory) => {
      await samples.addGalleryPhotos(directory.path, directory.photoCount);
      phone.pickers.queueAnswer("directory", directory.path);
    },
    { path, photoCount },
  );
  await driver.open("/add?type=directory");
  await press(driver, "Next");
  if (!isMonitored) {
    await driver.page.getByRole("switch", { name: "Monitor this folder" }).first().click();
  }
  await press(driver, "Save");
  await press(driver, "Done");
}

/** Exports a backup into Download/ and queues it as the document picker's answer. */
export async function exportAndQueueBackup(driver: Driver): Promise<void> {
  await driver.open("/backup");
  await press(driver, "Export a backup");
  await driver.evaluate(({ phone }) => {
    phone.sharedStorage.addFile("Download/backup.json", phone.pickers.sharedFiles[0]?.bytes ?? "");
    phone.pickers.queueAnswer("document", "Download/backup.json");
  });
}
