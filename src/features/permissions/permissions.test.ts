import { addTheme } from "../../../dev/sampleData";
import { createTestRuntime, type TestRuntime } from "../../../test/support/testRuntime";
import { HOUR_MS } from "../../domain/time";
import type { Runtime } from "../../store/runtime";
import { refreshLocationFix } from "../location/locationFix";
import { setManualLocation } from "../location/manualLocation";
import { getBatteryGuide } from "./batteryGuidance";
import { listMissingNeeds } from "./missingNeeds";
import { grantPermission } from "./requestPermission";

const OSLO = { lat: 59.91, lon: 10.75, name: "Oslo, Norway" };

let phone: TestRuntime["phone"];
let runtime: Runtime;

beforeEach(async () => {
  ({ phone, runtime } = await createTestRuntime());
});

describe("grantPermission", () => {
  test("shows the system dialog", async () => {
    await grantPermission(runtime, "media");

    expect(phone.permissions.state.requestedNames).toEqual(["media"]);
  });

  test('opens the system settings after "don\'t ask again"', async () => {
    phone.permissions.state.statuses.media = "blocked";

    await grantPermission(runtime, "media");

    expect(phone.permissions.state).toMatchObject({
      requestedNames: [],
      openedSettingsPages: ["media"],
    });
  });
});

describe("refreshLocationFix", () => {
  beforeEach(async () => {
    phone.system.state.fix = { lat: 48.856614, lon: 2.352222 };
    await grantPermission(runtime, "location");
  });

  test("stores the fix rounded to 2 decimals", () => {
    expect(runtime.storage.locationFix.get()).toEqual({ lat: 48.86, lon: 2.35 });
  });

  test("does not write a fix that rounds to the stored one", async () => {
    const setFix = jest.spyOn(runtime.storage.locationFix, "set");
    phone.system.state.fix = { lat: 48.858, lon: 2.349 };

    await refreshLocationFix(runtime);

    expect(setFix).not.toHaveBeenCalled();
  });

  test("keeps the stored fix when the phone has none", async () => {
    phone.system.state.fix = null;

    await refreshLocationFix(runtime);

    expect(runtime.storage.locationFix.get()).toEqual({ lat: 48.86, lon: 2.35 });
  });

  test("clears the fix once the permission is withdrawn", async () => {
    phone.permissions.state.statuses.location = "denied";

    await refreshLocationFix(runtime);

    expect(runtime.storage.locationFix.get()).toBeNull();
  });
});

describe("listMissingNeeds", () => {
  async function activateShakeTheme(): Promise<void> {
    const theme = addTheme(runtime, [{ sourceId: "starter", triggers: ["shake"] }]);
    await runtime.engine.activateTheme(theme.id);
  }

  test("is empty for a theme that needs nothing", async () => {
    await runtime.engine.activateTheme("time-of-day");

    expect(await listMissingNeeds(runtime)).toEqual([]);
  });

  test("names only the location when weather has none", async () => {
    await runtime.engine.activateTheme("weather");

    expect(await listMissingNeeds(runtime)).toEqual(["location"]);
  });

  test("is empty while automatic changes are off", async () => {
    await runtime.engine.activateTheme("weather");
    await runtime.storage.settings.update({ masterOn: false });

    expect(await listMissingNeeds(runtime)).toEqual([]);
  });

  test("names weather that was never fetched", async () => {
    phone.device.isOnline = false;
    await setManualLocation(runtime, OSLO);
    await runtime.engine.activateTheme("weather");

    expect(await listMissingNeeds(runtime)).toEqual(["weather"]);
  });

  test("names weather once it is 6 hours old", async () => {
    await setManualLocation(runtime, OSLO);
    await runtime.engine.activateTheme("weather");
    phone.device.isOnline = false;

    await phone.advanceBy(6 * HOUR_MS - 1);
    expect(await listMissingNeeds(runtime)).toEqual([]);
    await phone.advanceBy(1);
    expect(await listMissingNeeds(runtime)).toEqual(["recentWeather"]);
  });

  test("names the battery after repeated late alarms", async () => {
    await runtime.engine.activateTheme("time-of-day");
    phone.alarms.state.delayMs = 2 * HOUR_MS;
    await phone.turnScreenOff();

    await phone.advanceBy(48 * HOUR_MS);

    expect(await listMissingNeeds(runtime)).toEqual(["battery"]);
  });

  test("orders a refused service, notifications and a missing sensor by severity", async () => {
    phone.triggerService.state.isStartRefused = true;
    phone.device.hasAccelerometer = false;

    await activateShakeTheme();

    expect(await listMissingNeeds(runtime)).toEqual([
      "triggerService",
      "notifications",
      "accelerometer",
    ]);
  });
});

test.each([
  ["samsung", "Samsung"],
  ["POCO", "Xiaomi"],
  [null, "If changes come late"],
])("getBatteryGuide matches the manufacturer %s", (manufacturer, expectedTitle) => {
  expect(getBatteryGuide(manufacturer).title).toContain(expectedTitle);
});
