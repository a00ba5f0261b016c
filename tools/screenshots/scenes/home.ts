import type { Driver, Scene } from "../../driver/types";

async function activateTemplate({ evaluate }: Driver, templateId: string): Promise<void> {
  await evaluate(async ({ phone, runtime }, themeId) => {
    await phone.setPermission("notifications", "granted");
    await phone.setPermission("location", "granted");
    await runtime.storage.settings.update({ manualLat: 48.86, manualLon: 2.35, proUnlocked: true });
    phone.conditions.state.weatherState = "rain";
    phone.conditions.state.forecast = [
      { inHours: 1, weatherState: "storm", tempC: 13 },
      { inHours: 2, weatherState: "cloudy", tempC: 12 },
      { inHours: 13, weatherState: "fog", tempC: 8 },
      { inHours: 16, weatherState: "clear", tempC: 16 },
    ];
    await runtime.engine.activateTheme(themeId);
  }, templateId);
}

function createTemplateScene(templateId: string): Scene {
  return { name: `home-${templateId}`, arrange: (driver) => activateTemplate(driver, templateId) };
}

export const scenes: Scene[] = [
  { name: "home-empty", arrange: ({ page }) => page.getByText("None active").waitFor() },
  ...["time-of-day", "weather", "weekdays", "interval-list"].map(createTemplateScene),
  {
    name: "home-twelve-hour-effects",
    async arrange(driver) {
      await driver.evaluate(async ({ phone, runtime }) => {
        phone.system.state.locale = { ...phone.system.state.locale, is24Hour: false };
        const globalEffects = { ...runtime.storage.settings.get().globalEffects, grayscale: true };
        await runtime.storage.settings.update({ globalEffects, globalEffectsOn: true });
      });
      await activateTemplate(driver, "time-of-day");
    },
  },
  {
    name: "home-paused",
    async arrange(driver) {
      await activateTemplate(driver, "day-night");
      await driver.page.getByRole("switch", { name: "Automatic changes" }).click();
    },
  },
  {
    name: "home-unlock-long-name",
    arrange: ({ evaluate }) =>
      evaluate(async ({ phone, runtime, samples }) => {
        await phone.setPermission("notifications", "granted");
        await samples.addPhotoList("holiday", 4);
        const name = "Our summer holiday in the Dolomites 2026";
        const theme = samples.addTheme([{ sourceId: "holiday", triggers: ["unlock"] }], { name });
        await runtime.engine.activateTheme(theme.id);
        await runtime.engine.changeNow();
      }),
  },
  {
    name: "home-failed",
    async arrange(driver) {
      await activateTemplate(driver, "time-of-day");
      await driver.evaluate(async ({ phone }) => {
        phone.wallpaper.state.faults.push("throw");
        await phone.advanceBy(170 * 60_000);
      });
    },
  },
  {
    name: "home-source-empty",
    arrange: ({ evaluate }) =>
      evaluate(async ({ runtime, samples }) => {
        const theme = samples.addTheme([{ sourceType: "category", sourceId: "my-photos" }]);
        await runtime.engine.activateTheme(theme.id);
      }),
  },
  {
    name: "home-why",
    async arrange(driver) {
      await activateTemplate(driver, "weather");
      await driver.page.getByTestId("rule-chip").click();
      await driver.page.getByText("Why this wallpaper").waitFor();
    },
  },
  { name: "history-empty", arrange: ({ open }) => open("/history") },
  {
    name: "history",
    async arrange(driver) {
      await activateTemplate(driver, "time-of-day");
      await driver.evaluate(async ({ phone }) => {
        await phone.advanceBy(12 * 3_600_000);
        phone.wallpaper.state.faults.push("throw");
        await phone.advanceBy(12 * 3_600_000);
      });
      await driver.open("/history");
    },
  },
];
