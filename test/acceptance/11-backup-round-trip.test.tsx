import { screen } from "@testing-library/react-native";

import { addList, addTheme } from "../../dev/sampleData";
import { listAllItemIds } from "../../src/storage/backupRows";
import { listCategories } from "../../src/storage/categories";
import { listThemes } from "../../src/storage/themes";
import { addSharedPhotos, pickAndImportPhotos } from "../support/mediaFixtures";
import { renderApp } from "../support/renderApp";
import { createTestRuntime } from "../support/testRuntime";

it("restores two themes and a list after a reinstall, and queues their categories", async () => {
  const installation = await createTestRuntime();
  const { phone, runtime, assetSource } = installation;
  const paths = ["DCIM/beach.jpg", "DCIM/harbour.jpg"];
  await addSharedPhotos(phone, paths);
  const { addedIds } = await pickAndImportPhotos(installation, paths);
  addList(runtime, "holiday", addedIds);
  addTheme(runtime, [{ sourceId: "holiday" }], { id: "photos", name: "Holiday" });
  addTheme(runtime, [{ sourceType: "category", sourceId: "dusk" }], { id: "evenings" });
  const expectedThemes = listThemes(runtime.storage.database);
  await (await renderApp("/backup", installation)).press("Export a backup");

  screen.unmount();
  phone.reinstallApp();
  phone.sharedStorage.addFile("Download/backup.json", phone.pickers.sharedFiles[0]?.bytes ?? "");
  phone.pickers.queueAnswer("document", "Download/backup.json");
  assetSource.state.fault = { type: "stall", afterRequestCount: 0 };
  const { press, runtime: restored } = await renderApp("/backup", installation);
  await press("Restore from a backup");
  expect(screen.getByLabelText("Your wallpapers: 2")).toBeOnTheScreen();
  await press("Restore");

  const { database } = restored.storage;
  expect(listThemes(database)).toEqual(expectedThemes);
  expect(listAllItemIds(database, "holiday")).toEqual(addedIds);
  expect(
    listCategories(database).filter(({ downloadState }) => downloadState === "downloading"),
  ).toMatchObject([{ id: "dusk" }]);
  expect(screen.getByText("beach.jpg")).toBeOnTheScreen();

  await press("Look in my gallery");
  expect(screen.getByText("2 wallpapers found")).toBeOnTheScreen();
});
