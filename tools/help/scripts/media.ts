import { strings } from "../../../src/i18n";
import { openTrimmer } from "../../driver/editorSteps";
import { addDirectory, exportAndQueueBackup } from "../../driver/mediaSteps";
import type { HelpScript } from "../types";
import { getButton, getControl } from "./steps";

const { common } = strings;

export const addWizard: HelpScript<"addWizard"> = async (driver, { showCard, tap }) => {
  const { page, evaluate, open } = driver;
  const { types, removePhoto } = strings.addWizard;
  await evaluate(async ({ phone, samples }) => {
    phone.pickers.queueAnswer("photos", await samples.addGalleryPhotos("Pictures/Holiday", 6));
  });
  await open("/add");
  const photosButton = getButton(driver, new RegExp(`^${types.photos.title}`));
  const removeButton = page.getByRole("button", { name: removePhoto("") }).nth(1);

  await showCard("type", photosButton);
  await tap(photosButton);
  await showCard("review", removeButton);
  await tap(removeButton);
  await tap(getButton(driver, common.next));
  await showCard("category", page.getByRole("radio").first());
  await tap(getButton(driver, common.save));
};

export const videoTrimmer: HelpScript<"videoTrimmer"> = async (driver, { showCard, tap, drag }) => {
  const text = strings.video;
  await openTrimmer(driver);
  const startHandle = getControl(driver, "slider", text.startHandle);
  const endHandle = getControl(driver, "slider", text.endHandle);
  const fitOption = getControl(driver, "radio", text.scales.fit);

  await showCard("trim", startHandle, endHandle);
  await drag(startHandle, { deltaX: 70 });
  await drag(endHandle, { deltaX: -70 });
  await showCard("scale", getControl(driver, "radio", text.scales.fill), fitOption);
  await tap(fitOption);
};

export const directories: HelpScript<"directories"> = async (driver, { showCard, tap }) => {
  const text = strings.directories;
  await addDirectory(driver, "DCIM/Camera", 3, true);
  await driver.open("/directories");
  await driver.evaluate(({ samples }) => samples.addGalleryPhotos("DCIM/Camera", 1));
  const scanButton = getButton(driver, text.actionLabel(text.scanNow, "Camera"));
  const stopButton = getButton(driver, text.actionLabel(text.stopWatching, "Camera"));

  await showCard("add", getButton(driver, text.add));
  await showCard("scan", scanButton);
  await tap(scanButton);
  await showCard("stop", stopButton);
  await tap(stopButton);
};

export const backup: HelpScript<"backup"> = async (driver, { showCard, tap }) => {
  const text = strings.backup;
  await driver.evaluate(async ({ samples }) => {
    await samples.addPhotoList("Holiday", 6);
    samples.addTheme([{ sourceId: "Holiday" }]);
  });
  await exportAndQueueBackup(driver);
  const restoreButton = getButton(driver, text.restore);
  const confirmButton = getButton(driver, text.confirmRestore);

  await showCard("export", getButton(driver, text.export));
  await showCard("restore", restoreButton);
  await tap(restoreButton);
  await showCard("review", confirmButton);
  await tap(confirmButton);
};
