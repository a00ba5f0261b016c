import { strings } from "../../../src/i18n";
import type { HelpScript } from "../types";
import { getButton, getControl, grantThemeNeeds } from "./steps";

export const home: HelpScript<"home"> = async (driver, { showCard, tap, drag }) => {
  const { page, evaluate } = driver;
  const text = strings.home;
  await grantThemeNeeds(driver);
  await evaluate(async ({ runtime, samples }) => {
    samples.addList("evenings", ["starter-dusk", "starter-autumn", "starter-dawn"], {
      name: "Evenings",
    });
    const createRule = (sourceId: string, from: string, to: string) =>
      ({ sourceId, condition: { type: "time", params: { from, to } } }) as const;
    const rules = [
      createRule("evenings", "17:00", "21:00"),
      { ...createRule("night", "21:00", "06:00"), sourceType: "category" },
      { ...createRule("clear", "06:00", "17:00"), sourceType: "category" },
    ] as const;
    await runtime.engine.activateTheme(samples.addTheme([...rules], { name: "My day" }).id);
  });

  await showCard(
    "upNext",
    page.getByLabel(text.upNext, { exact: true }),
    getControl(driver, "switch", text.automaticChanges),
    getButton(driver, text.changeNow),
  );
  await showCard("skip", getButton(driver, text.previous), getButton(driver, text.dontShowAgain));
  await drag(page.getByLabel(text.currentWallpaper("")), { startShare: 0.8, deltaX: -200 });
  await showCard("changeNow", getButton(driver, text.changeNow));
  await tap(getButton(driver, text.changeNow));
  await showCard("why", page.getByTestId("rule-chip"));
  await tap(page.getByTestId("rule-chip"));
};

export const history: HelpScript<"history"> = async (driver, { showCard, tap }) => {
  await grantThemeNeeds(driver);
  await driver.evaluate(async ({ phone, runtime }) => {
    await runtime.engine.activateTheme("time-of-day");
    await phone.advanceBy(24 * 60 * 60 * 1000);
  });
  await driver.open("/history");
  const entries = driver.page.getByRole("button", { name: /\d\d:\d\d/ });

  await showCard("entries", entries.nth(0), entries.nth(2));
  await showCard("open", entries.nth(2));
  await tap(entries.nth(2));
  await tap(getButton(driver, strings.detail.setNow));
  await tap(getButton(driver, strings.detail.targets.both));
};
