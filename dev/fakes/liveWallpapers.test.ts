import { SECOND_MS } from "../../src/domain/time";
import { createTestPhone } from "../../test/support/testPhone";
import { SAMPLE_LIVE_WALLPAPERS } from "./liveWallpapers";

const { component } = SAMPLE_LIVE_WALLPAPERS[0];
const TIMEOUT_MS = 10 * SECOND_MS;

describe("a picker start that the system drops", () => {
  it("returns true with a confirmation timeout, and ends in pickerClosed", async () => {
    const { phone, services, events } = await createTestPhone();
    phone.live.state.isPickerStartDropped = true;

    expect(await services.liveWallpapers.openPicker(component, TIMEOUT_MS)).toBe(true);
    await phone.advanceBy(TIMEOUT_MS);

    expect(events).toEqual([{ type: "pickerClosed" }]);
  });

  it("returns false without a confirmation timeout", async () => {
    const { phone, services } = await createTestPhone();
    phone.live.state.isPickerStartDropped = true;

    expect(await services.liveWallpapers.openPicker(component, null)).toBe(false);
  });
});

it("leaves the picker open after the confirmation timeout", async () => {
  const { phone, services } = await createTestPhone();

  await services.liveWallpapers.openPicker(component, TIMEOUT_MS);
  await phone.advanceBy(TIMEOUT_MS);

  expect(phone.live.state.pickerComponent).toBe(component);
});

it("returns true and shows no picker for a component that is not installed", async () => {
  const { phone, services } = await createTestPhone();
  phone.live.state.installed = [];

  expect(await services.liveWallpapers.openPicker(component, null)).toBe(true);
  expect(phone.live.state.pickerComponent).toBeNull();
});
