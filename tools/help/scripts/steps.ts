import type { Locator, Page } from "playwright-core";

import type { Driver } from "../../driver/types";

type Role = Parameters<Page["getByRole"]>[0];

/** Takes the last match, because an open sheet follows its screen in the document. */
export function getControl({ page }: Driver, role: Role, name: string | RegExp): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

export function getButton(driver: Driver, name: string | RegExp): Locator {
  return getControl(driver, "button", name);
}

export function scrollToCenter(target: Locator): Promise<void> {
  return target.evaluate((element) =>
    element.scrollIntoView({ block: "center", inline: "center" }),
  );
}

/** With Pro the preview shows no ad placeholder. */
export function unlockPro({ evaluate }: Driver): Promise<void> {
  return evaluate(async ({ phone, runtime }) => {
    phone.billing.completePurchase();
    await runtime.storage.settings.update({ proUnlocked: true });
  });
}

/** Grants what the themes need, so that no banner or question interrupts a script. */
export function grantThemeNeeds({ evaluate }: Driver): Promise<void> {
  return evaluate(async ({ phone, runtime }) => {
    await phone.setPermission("notifications", "granted");
    await runtime.storage.settings.update({
      manualLat: 48.86,
      manualLon: 2.35,
      manualLocationName: "Paris, France",
    });
  });
}
