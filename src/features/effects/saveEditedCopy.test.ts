import { addPhotos } from "../../../dev/node/samplePhotos";
import { createTestRuntime } from "../../../test/support/testRuntime";
import { PHOTOS_CATEGORY_ID } from "../../domain/category";
import { NEUTRAL_EFFECTS } from "../../domain/effects";
import { getWallpaper } from "../../storage/wallpapers";
import { createCategory } from "../library/categoryOperations";
import { deleteWallpapers } from "../library/deleteWallpapers";
import { getStarterWallpaperId } from "../setup/seedBuiltIns";
import { saveEditedCopy } from "./saveEditedCopy";

const EFFECTS = { ...NEUTRAL_EFFECTS, blur: 5 };

test("a copy joins its parent's user category", async () => {
  const { runtime } = await createTestRuntime();
  const category = createCategory(runtime, "Trips");
  const [parent] = await addPhotos(runtime, "trip", 1, { categoryId: category.id });

  expect(await saveEditedCopy(runtime, parent, EFFECTS)).toMatchObject({ categoryId: category.id });
});

test("a copy of a bundled picture goes to My photos", async () => {
  const { runtime } = await createTestRuntime();
  const parent = getWallpaper(runtime.storage.database, getStarterWallpaperId("dusk"));

  expect(await saveEditedCopy(runtime, parent, EFFECTS)).toMatchObject({
    categoryId: PHOTOS_CATEGORY_ID,
  });
});

test("a copy can still be set after its parent is deleted", async () => {
  const { runtime } = await createTestRuntime();
  const [parent] = await addPhotos(runtime, "photo", 1);
  const copy = await saveEditedCopy(runtime, parent, EFFECTS);

  await deleteWallpapers(runtime, [parent.id]);

  expect(await runtime.engine.setWallpaper(copy.id, "both")).toMatchObject({ status: "changed" });
});

test("a copy of a copy has the suffix once", async () => {
  const { runtime } = await createTestRuntime();
  const [parent] = await addPhotos(runtime, "photo", 1);
  const copy = await saveEditedCopy(runtime, parent, EFFECTS);

  expect(await saveEditedCopy(runtime, copy, EFFECTS)).toMatchObject({ title: "Photo 1 (edited)" });
});

test("a full disk is named as the cause", async () => {
  const { phone, runtime } = await createTestRuntime();
  const [parent] = await addPhotos(runtime, "photo", 1);
  phone.disk.state.isFull = true;

  await expect(saveEditedCopy(runtime, parent, EFFECTS)).rejects.toThrow("out of space");
});
