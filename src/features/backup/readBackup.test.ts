import { addPhotoList } from "../../../dev/node/samplePhotos";
import { addTheme } from "../../../dev/sampleData";
import { createTestRuntime, type TestRuntime } from "../../../test/support/testRuntime";
import { MAX_BACKUP_BYTE_SIZE } from "../../domain/limits";
import { strings } from "../../i18n";
import type { Backup } from "./backupSchema";
import { createBackup, exportBackup } from "./exportBackup";
import { parseBackup, pickBackup } from "./readBackup";

const { errors } = strings.backup;

let app: TestRuntime;
let backup: Backup;
let json: string;

beforeAll(async () => {
  app = await createTestRuntime();
  await addPhotoList(app.runtime, "holiday", 2);
  addTheme(app.runtime, [{ sourceId: "holiday" }]);
  await app.runtime.storage.settings.update({ proUnlocked: true, purchaseId: "order-1" });
  await app.runtime.storage.locationFix.set({ lat: 12.34, lon: 56.78 });
  backup = createBackup(app.runtime);
  json = JSON.stringify(backup);
});

afterEach(() => jest.restoreAllMocks());

function reverseKeys(_key: string, value: unknown): unknown {
  const isObject = typeof value === "object" && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe("an export", () => {
  test("is shared as a dated JSON file", async () => {
    await exportBackup(app.runtime);

    expect(app.phone.pickers.sharedFiles).toMatchObject([
      { name: "wallvane-backup-2027-05-03.json", mimeType: "application/json" },
    ]);
  });

  test("holds neither the purchase nor the location fix", () => {
    expect(json).not.toMatch(/proUnlocked|order-1|12\.34|56\.78/);
  });

  test("that could not be restored for its size is refused", async () => {
    jest
      .spyOn(app.phone.services.files, "getInfo")
      .mockResolvedValue({ byteSize: MAX_BACKUP_BYTE_SIZE + 1, modifiedAtMs: 0 });

    await expect(exportBackup(app.runtime)).rejects.toThrow(strings.backup.exportTooLarge);
  });
});

describe("a re-saved file reads the same", () => {
  test.each([
    ["a byte order mark", () => `\uFEFF${json}`],
    ["CRLF and tabs", () => JSON.stringify(backup, null, "\t").replaceAll("\n", "\r\n")],
    ["dates in local time", () => json.replaceAll("08:00:00.000Z", "10:00:00+02:00")],
    ["another key order", () => JSON.stringify(backup, reverseKeys)],
  ])("with %s", async (_, getText) => {
    app.phone.sharedStorage.addFile("Download/backup (1).txt", getText());
    app.phone.pickers.queueAnswer("document", "Download/backup (1).txt");

    expect(await pickBackup(app.runtime.services)).toEqual(backup);
  });
});

describe("a refusal names its cause", () => {
  test.each([
    ["an empty file", () => " \n", errors.empty],
    ["a text file", () => "Shopping list", errors.notBackup],
    ["other JSON", () => '{"name":"x"}', errors.notBackup],
    ["JSON null", () => "null", errors.notBackup],
    ["a truncated file", () => json.slice(0, -40), errors.damaged],
    ["a newer version", () => '{"format":"wallvane-backup","version":2}', errors.newerVersion],
  ])("for %s", (_, getText, expectedMessage) => {
    expect(() => parseBackup(getText())).toThrow(expectedMessage);
  });

  test.each([
    ['"weatherIntervalMin":60', '"weatherIntervalMin":5', "settings.weatherIntervalMin"],
    ['"id":"holiday-1"', '"id":"../../photo"', "wallpapers[8].id"],
    ['"id":"holiday-1"', '"id":"holiday-0"', "wallpapers[8].id"],
    ['"holiday-0","holiday-1"', '"holiday-0","gone"', "lists[1].itemIds"],
    ['"sourceId":"holiday"', '"sourceId":"gone"', "themes[8].rules"],
    ['"categoryId":"my-photos"', '"categoryId":"gone"', "wallpapers[7].categoryId"],
    ['"id":"starter-clear"', '"id":"pack-space-01"', "wallpapers[0].id"],
  ])("when %s becomes %s", (validText, invalidText, location) => {
    expect(() => parseBackup(json.replace(validText, invalidText))).toThrow(
      errors.invalid(location),
    );
  });

  test("for a file over 64 MB, without reading it", async () => {
    const readText = jest.spyOn(app.phone.services.files, "readText");
    app.phone.sharedStorage.addFile("Download/huge.json", new Uint8Array(MAX_BACKUP_BYTE_SIZE + 1));
    app.phone.pickers.queueAnswer("document", "Download/huge.json");

    await expect(pickBackup(app.runtime.services)).rejects.toThrow(errors.tooLarge);
    expect(readText).not.toHaveBeenCalled();
  });
});
