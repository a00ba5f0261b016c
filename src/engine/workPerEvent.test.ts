import { addPhotoList } from "../../dev/node/samplePhotos";
import { addTheme } from "../../dev/sampleData";
import { createEngineTest, createIntervalRule } from "../../test/support/engineTest";
import { PHOTOS_CATEGORY_ID } from "../domain/category";
import { MINUTE_MS } from "../domain/time";
import { saveDirectory } from "../storage/watchedDirectories";

// Each check schedules the alarms exactly once.

it("runs one check for an activation", async () => {
  const { phone, runtime } = await createEngineTest({ a: 2 });
  const theme = addTheme(runtime, [{ sourceId: "a" }]);
  await phone.settle();
  const scheduleAlarms = jest.spyOn(phone.services.alarms, "schedule");
  await runtime.engine.activateTheme(theme.id);
  await phone.settle();
  expect(scheduleAlarms).toHaveBeenCalledTimes(1);
});

it("runs one check for an interval that both the timer and the alarm await", async () => {
  const { phone, activate } = await createEngineTest({ a: 2 });
  await activate([createIntervalRule("a", 15)]);
  const scheduleAlarms = jest.spyOn(phone.services.alarms, "schedule");
  await phone.advanceBy(20 * MINUTE_MS);
  expect(scheduleAlarms).toHaveBeenCalledTimes(1);
});

it("runs one check for a rescan that finds no change", async () => {
  const { phone, runtime } = await createEngineTest({});
  saveDirectory(runtime.storage.database, {
    id: "camera",
    path: phone.sharedStorage.grantAccess("DCIM/Camera"),
    name: "Camera",
    categoryId: PHOTOS_CATEGORY_ID,
    lastScan: null,
    monitored: true,
    accessLost: false,
  });
  await phone.settle();
  const scheduleAlarms = jest.spyOn(phone.services.alarms, "schedule");
  await phone.advanceBy(30 * MINUTE_MS);
  expect(scheduleAlarms).toHaveBeenCalledTimes(1);
});

it("writes no state for an event that changes nothing", async () => {
  const { phone, activate } = await createEngineTest({ a: 2 });
  await activate([createIntervalRule("a", 15)]);
  await phone.advanceBy(MINUTE_MS);
  const { changedRowCount } = phone.sql.state;
  await phone.sendEvent({ type: "screenOn" });
  expect(phone.sql.state.changedRowCount).toBe(changedRowCount);
});

it("looks for each missing file of a source once in a check", async () => {
  const { phone, runtime, activate } = await createEngineTest({});
  const photos = await addPhotoList(runtime, "a", 20);
  photos.forEach(({ uri }) => phone.disk.remove(uri));
  await activate([{ sourceId: "a" }]);
  const getInfo = jest.spyOn(phone.services.files, "getInfo");
  await phone.sendEvent({ type: "screenOn" });
  expect(getInfo).toHaveBeenCalledTimes(20);
});
