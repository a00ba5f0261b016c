import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../src/domain/time";
import type { TriggerServiceConfig } from "../src/services/background";
import { TimeoutError, withTimeout } from "../src/services/clock";
import { isStorageFullError } from "../src/services/files";
import { createTestPhone } from "../test/support/testPhone";
import { createSampleImage } from "./node/sampleImage";

const SENSOR_CONFIG: TriggerServiceConfig = {
  lightThresholdsLux: [50],
  accelerationThresholdG: 2.5,
  batteryThresholdsPercent: [],
  notification: { channelName: "", title: "", body: "", nextLabel: "", pauseLabel: "" },
};

describe("time", () => {
  it("runs a timer at its due time and awaits the decode that it starts", async () => {
    const { phone, services } = await createTestPhone();
    const uri = `${services.files.cacheDirectory}photo`;
    await services.files.write(uri, await createSampleImage());
    const dueAtMs = phone.getTime() + MINUTE_MS;
    const finishedAtMs: number[] = [];
    const readHeader = async (): Promise<void> => {
      await services.imageDecoder.readHeaders([uri]);
      finishedAtMs.push(services.clock.now());
    };

    services.clock.setTimeout(() => {
      readHeader().catch(console.error);
    }, MINUTE_MS);
    await phone.advanceBy(HOUR_MS);

    expect(finishedAtMs).toEqual([dueAtMs]);
  });

  it("lets a call that never returns reach its timeout", async () => {
    const { phone, services } = await createTestPhone();
    phone.wallpaper.state.faults.push("hang");
    const write = services.systemWallpaper.setImage("file:///a.jpg", "both");
    const outcome = withTimeout(services.clock, "setImage", SECOND_MS, write).catch(
      (cause: unknown) => cause,
    );

    await phone.advanceBy(SECOND_MS);

    expect(await outcome).toBeInstanceOf(TimeoutError);
  });

  it("delivers only the waking alarm while the screen is off", async () => {
    const { phone, services, events } = await createTestPhone();
    const atMs = phone.getTime() + MINUTE_MS;
    await services.alarms.schedule({ wakingAtMs: atMs, nonWakingAtMs: atMs });
    await phone.turnScreenOff();

    await phone.advanceBy(HOUR_MS);
    expect(events).toHaveLength(1);
    await phone.turnScreenOn();

    expect(events).toHaveLength(2);
    expect(phone.alarms.state.wakeupCount).toBe(1);
  });
});

describe("process death", () => {
  it("drops the timers and keeps the alarms", async () => {
    const { phone, services, events } = await createTestPhone();
    const onTimer = jest.fn();
    services.clock.setTimeout(onTimer, MINUTE_MS);
    await services.alarms.schedule({ wakingAtMs: phone.getTime() + HOUR_MS, nonWakingAtMs: null });

    phone.killProcess();
    await phone.advanceBy(HOUR_MS);

    expect(onTimer).not.toHaveBeenCalled();
    expect(events).toEqual([{ type: "alarm" }]);
  });

  it("never answers a call of the dead process", async () => {
    const { phone, services } = await createTestPhone();
    const answer = services.phone.getState();

    phone.killProcess();

    expect(await Promise.race([answer, phone.settle()])).toBeUndefined();
  });

  it("keeps the database for the next process", async () => {
    const { phone, services } = await createTestPhone();
    services.sql
      .open("test.db")
      .execute("PRAGMA journal_mode = WAL; CREATE TABLE items (id); INSERT INTO items VALUES (7)");

    phone.killProcess();

    const connection = phone.getApp().services.sql.open("test.db");
    expect(connection.getAll("SELECT id FROM items", [])).toEqual([{ id: 7 }]);
  });

  it("loses the alarms and the trigger service in a reboot", async () => {
    const { phone, services, events } = await createTestPhone();
    await services.alarms.schedule({ wakingAtMs: phone.getTime() + HOUR_MS, nonWakingAtMs: null });
    await services.triggerService.start(SENSOR_CONFIG);

    await phone.reboot();
    await phone.unlock();
    await phone.advanceBy(HOUR_MS);

    expect(events).toEqual([{ type: "boot" }]);
  });
});

describe("trigger service", () => {
  it("reports 3 s of light samples after a threshold is crossed", async () => {
    const { phone, services, events } = await createTestPhone();
    await services.triggerService.start(SENSOR_CONFIG);
    await phone.advanceBy(MINUTE_MS);
    const atMs = phone.getTime();

    await phone.setLight(5);
    await phone.advanceBy(MINUTE_MS);

    expect(events.at(-1)).toEqual({
      type: "light",
      samples: [{ atMs, lux: 5, isCovered: false }],
      endAtMs: atMs + 3 * SECOND_MS,
    });
  });

  it("has no sensor listener while the screen is off", async () => {
    const { phone, services, events } = await createTestPhone();
    await services.triggerService.start(SENSOR_CONFIG);

    await phone.turnScreenOff();
    await phone.shake();

    expect(phone.getSensorListenerCount()).toBe(0);
    expect(events).toEqual([]);
  });
});

describe("storage", () => {
  it("fails a write on a full disk with an error that the app recognizes", async () => {
    const { phone, services } = await createTestPhone();
    phone.disk.state.isFull = true;

    const write = services.files.write(`${services.files.cacheDirectory}a`, "text");

    expect(await write.catch(isStorageFullError)).toBe(true);
  });

  it("refuses to move a missing directory", async () => {
    const { files } = (await createTestPhone()).services;

    const move = files.move(`${files.cacheDirectory}a/`, `${files.documentDirectory}a/`);

    await expect(move).rejects.toThrow("does not exist");
  });

  it("hides a shared file once its directory grant is revoked", async () => {
    const { phone, services } = await createTestPhone();
    const uri = phone.sharedStorage.addFile("DCIM/a.jpg", "content");
    const treeUri = phone.sharedStorage.grantAccess("DCIM");
    expect(await services.files.getInfo(uri)).not.toBeNull();

    phone.sharedStorage.revokeAccess(treeUri);

    expect(await services.files.getInfo(uri)).toBeNull();
  });

  it("keeps foreign keys enforced after an export", async () => {
    const { phone, services } = await createTestPhone();
    const connection = services.sql.open("test.db");
    connection.execute(`PRAGMA foreign_keys = ON; CREATE TABLE parents (id PRIMARY KEY);
      CREATE TABLE children (parent_id REFERENCES parents)`);

    phone.sql.exportDatabase("test.db");

    expect(() => connection.run("INSERT INTO children VALUES (?)", [1])).toThrow(/FOREIGN KEY/);
  });

  it("closes a corrupt database and keeps its bytes", async () => {
    const { phone, services } = await createTestPhone();
    const bytes = new Uint8Array(4096).fill(7);
    phone.sql.importDatabase("test.db", bytes);
    const connection = services.sql.open("test.db");
    expect(() => connection.execute("PRAGMA journal_mode = WAL")).toThrow("not a database");

    connection.close();

    expect(phone.sql.exportDatabase("test.db")).toEqual(bytes);
  });

  it("reads an image's type from its content and its size upright", async () => {
    const { services } = await createTestPhone();
    const uri = `${services.files.cacheDirectory}photo.png`;
    await services.files.write(
      uri,
      await createSampleImage({ width: 40, height: 30, orientation: 6 }),
    );

    expect(await services.imageDecoder.readHeaders([uri])).toEqual([
      { width: 30, height: 40, mimeType: "image/jpeg" },
    ]);
  });
});
