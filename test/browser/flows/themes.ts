import assert from "node:assert/strict";

import type { Driver, Flow } from "../../../tools/driver/types";

function pressButton({ page }: Driver, name: string): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

function chooseOption({ page }: Driver, name: string): Promise<void> {
  return page.getByRole("radio", { name, exact: true }).click();
}

function getShownCategoryId({ evaluate }: Driver): Promise<string | undefined> {
  return evaluate(async ({ phone, runtime }) => {
    await phone.settle();
    return (await runtime.engine.getStatus()).currentWallpaper?.categoryId;
  });
}

/** Adds a rule with the default value of each condition type. */
async function addRule(driver: Driver, typeNames: readonly string[], categoryName: string) {
  await pressButton(driver, "Add rule");
  for (const [index, typeName] of typeNames.entries()) {
    if (index > 0) await pressButton(driver, "Add another condition");
    await chooseOption(driver, typeName);
  }
  await chooseOption(driver, `${categoryName}, category`);
  await pressButton(driver, "Done");
}

async function startTheme(driver: Driver, name: string): Promise<void> {
  await driver.open("/themes");
  await pressButton(driver, "New theme");
  await driver.page.getByRole("textbox", { name: "Name" }).fill(name);
}

async function activateTheme(driver: Driver, name: string): Promise<void> {
  await pressButton(driver, `Activate ${name}`);
  await driver.page.getByText(`${name} is on`).waitFor();
}

export const flows: Flow[] = [
  {
    name: "activates Time of Day, and the wallpaper follows the clock",
    async run(driver) {
      await driver.open("/themes");
      await activateTheme(driver, "Time of Day");
      assert.equal(await getShownCategoryId(driver), "dusk");

      await driver.evaluate(({ phone }) => phone.advanceBy(3 * 60 * 60 * 1000));
      await driver.page.getByText("Night, 21:00 to 06:00").waitFor();
      assert.equal(await getShownCategoryId(driver), "night");
      assert.equal(await driver.evaluate(async ({ phone }) => phone.wallpaper.writes.length), 2);
    },
  },
  {
    name: "builds a theme of three rules and reorders it by dragging",
    async run(driver) {
      const { page } = driver;
      await startTheme(driver, "My sky");
      await addRule(driver, ["Charging"], "Storm");
      await addRule(driver, ["Always"], "Fog");
      await addRule(driver, ["Day of week"], "Snow");

      const target = await page.getByLabel("Reorder Charging → Storm").boundingBox();
      assert.ok(target);
      await page.getByLabel("Reorder Always → Fog").hover();
      await page.mouse.down();
      await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, {
        steps: 12,
      });
      await page.mouse.up();
      await page.getByText("Never applies: Always is above it").first().waitFor();

      await pressButton(driver, "Save");
      await activateTheme(driver, "My sky");
      assert.equal(await getShownCategoryId(driver), "fog");
    },
  },
  {
    name: "applies a rule with two conditions only when both hold",
    async run(driver) {
      await startTheme(driver, "Wet nights");
      await addRule(driver, ["Weather", "Day or night"], "Storm");
      await addRule(driver, ["Always"], "Clear");
      await driver.page.getByText("Rain and night → Storm").waitFor();
      await pressButton(driver, "Save");
      await driver.evaluate(async ({ phone }) => {
        phone.conditions.state.weatherState = "rain";
      });
      await activateTheme(driver, "Wet nights");
      assert.equal(await getShownCategoryId(driver), "clear");

      await driver.evaluate(({ phone }) => phone.advanceBy(4 * 60 * 60 * 1000));
      assert.equal(await getShownCategoryId(driver), "storm");
    },
  },
  {
    name: "tries a theme without changing the wallpaper",
    async run(driver) {
      const { page } = driver;
      await driver.open("/themes");
      await pressButton(driver, "Try Weather");
      await chooseOption(driver, "Rain");
      await page.getByText("Rain → Rain").waitFor();

      await chooseOption(driver, "Clear");
      await page.getByRole("slider", { name: "Time of day" }).click({ position: { x: 12, y: 24 } });
      await page.getByText("Night → Night").waitFor();
      assert.equal(await getShownCategoryId(driver), undefined);
    },
  },
];
