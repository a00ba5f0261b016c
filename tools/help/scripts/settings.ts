import { strings } from "../../../src/i18n";
import type { HelpScript } from "../types";
import { getButton, getControl, scrollToCenter } from "./steps";

export const permissions: HelpScript<"permissions"> = async (driver, { showCard, tap, cutTo }) => {
  const { grantLabel, items } = strings.permissions;
  await driver.open("/permissions");
  const locationButton = getButton(driver, grantLabel(items.location.title));
  const batteryButton = getButton(driver, grantLabel(items.battery.title));

  await showCard("grant", locationButton);
  await tap(locationButton);
  await cutTo(() => scrollToCenter(batteryButton));
  await showCard("battery", batteryButton);
  await tap(batteryButton);
  await cutTo(() => driver.evaluate(({ phone }) => phone.setPermission("battery", "granted")));
};

export const settings: HelpScript<"settings"> = async (driver, { showCard, tap, cutTo }) => {
  const text = strings.settings;
  await driver.open("/settings");
  const fahrenheitOption = getControl(driver, "radio", text.units.F);
  const locationRow = getButton(driver, /^Location/);
  const permissionsRow = getButton(driver, new RegExp(`^${text.permissions}`));

  await showCard("weather", getControl(driver, "radio", text.units.C), fahrenheitOption);
  await tap(fahrenheitOption);
  await showCard("location", locationRow);
  await tap(locationRow);
  await cutTo(() => driver.page.getByLabel("City or coordinates").fill("Lisbon"));
  await tap(driver.page.getByRole("button", { name: /^Lisbon/ }).first());
  await cutTo(async () => {
    await driver.open("/settings");
    await scrollToCenter(permissionsRow);
  });
  await showCard("backup", permissionsRow, getButton(driver, text.backup));
};
