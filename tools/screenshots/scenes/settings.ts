import type { Scene } from "../../driver/types";

function createLocationScene(name: string, query: string): Scene {
  return {
    name,
    async arrange({ page, open }) {
      await open("/settings/location");
      await page.getByLabel("City or coordinates").fill(query);
    },
  };
}

export const scenes: Scene[] = [
  { name: "settings", arrange: ({ open }) => open("/settings") },
  {
    name: "settings-pro",
    async arrange({ open, evaluate }) {
      await evaluate(async ({ phone }) => {
        phone.billing.completePurchase();
        await phone.setPermission("location", "granted");
      });
      await open("/settings");
    },
  },
  {
    name: "settings-restore-none",
    async arrange({ page, open }) {
      await open("/settings");
      await page.getByRole("button", { name: "Restore purchase" }).click();
      await page.getByText(/^No purchase found/).waitFor();
    },
  },
  { name: "settings-about", arrange: ({ open }) => open("/settings/about") },
  { name: "location-empty", arrange: ({ open }) => open("/settings/location") },
  {
    name: "location-manual",
    async arrange({ open, evaluate }) {
      await evaluate(({ runtime }) =>
        runtime.storage.settings.update({
          manualLat: 48.9,
          manualLon: 2.09,
          manualLocationName: "Saint-Germain-en-Laye, France",
        }),
      );
      await open("/settings/location");
    },
  },
  {
    name: "location-polar-day",
    async arrange({ open, evaluate }) {
      await evaluate(async ({ phone }) => {
        phone.system.state.fix = { lat: 78.22, lon: 15.63 };
        await phone.setPermission("location", "granted");
      });
      await open("/settings/location");
    },
  },
  createLocationScene("location-results", "san jo"),
  createLocationScene("location-no-results", "Hogsmeade"),
  createLocationScene("location-coordinates", "38,72 -9,13"),
  createLocationScene("location-invalid", "151.21, -33.87"),
];
