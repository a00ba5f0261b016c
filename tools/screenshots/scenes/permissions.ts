import type { Scene } from "../../driver/types";

const activateThemeWithManyNeeds: Scene["arrange"] = async ({ page, evaluate }) => {
  await evaluate(async ({ phone, runtime, samples }) => {
    phone.triggerService.state.isStartRefused = true;
    phone.device.hasLightSensor = false;
    const theme = samples.addTheme([
      { sourceId: "starter", condition: { type: "daylight", params: { isDay: false } } },
      { sourceId: "starter", condition: { type: "light", params: { below: true, lux: 20 } } },
      { sourceId: "starter" },
    ]);
    await runtime.engine.activateTheme(theme.id);
  });
  await page.getByText(/more things need attention/).waitFor();
};

export const scenes: Scene[] = [
  {
    name: "permissions",
    async arrange({ open, evaluate }) {
      await evaluate(async ({ phone }) => {
        await phone.setPermission("location", "granted");
        await phone.setPermission("media", "blocked");
      });
      await open("/permissions");
    },
  },
  {
    name: "permissions-background",
    async arrange({ page, open }) {
      await open("/permissions");
      await page.getByText(/^The names differ/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "permissions-location-refused",
    async arrange({ page, open, evaluate }) {
      await evaluate(({ phone }) => phone.setPermission("location", "blocked"));
      await open("/themes");
      await page.getByRole("button", { name: "Activate Weather" }).click();
      await page.getByText("Choose a city").waitFor();
    },
  },
  {
    name: "needs-weather",
    async arrange({ page, evaluate }) {
      await evaluate(async ({ phone, runtime }) => {
        phone.device.isOnline = false;
        await phone.setPermission("location", "granted");
        await runtime.engine.activateTheme("weather");
      });
      await page.getByText("No weather report yet").waitFor();
    },
  },
  { name: "needs-collapsed", arrange: activateThemeWithManyNeeds },
  {
    name: "needs-battery-sheet",
    async arrange(driver) {
      await activateThemeWithManyNeeds(driver);
      await driver.page.getByText(/more things need attention/).click();
      await driver.page.getByText("Android stopped the triggers").click();
      await driver.page.getByText("Open battery settings").waitFor();
    },
  },
];
