import type { RuleFields, ThemeFields } from "../../../dev/sampleData";
import type { Condition } from "../../../src/domain/condition";
import { MAX_RULE_COUNT } from "../../../src/domain/limits";
import type { Driver, Scene } from "../../driver/types";

function createRule(
  condition: Condition,
  sourceId: string,
  fields?: Partial<RuleFields>,
): RuleFields {
  return { condition, sourceType: "category", sourceId, order: "random", ...fields };
}

const ALWAYS: Condition = { type: "always", params: {} };
const RAIN: Condition = { type: "weather", params: { states: ["rain"] } };
const NIGHT: Condition = { type: "daylight", params: { isDay: false } };

const MY_SKY_RULES = [
  createRule({ type: "weather", params: { states: ["storm"] } }, "storm", {
    triggers: ["interval"],
  }),
  createRule(RAIN, "rain", { triggers: ["unlock"] }),
  createRule(NIGHT, "night", { order: "ordered", triggers: ["interval"], intervalMin: 120 }),
  createRule(ALWAYS, "starter", { sourceType: "list", triggers: ["unlock", "shake"] }),
];

/** Each condition type, with a source that suits it. */
const CONDITION_RULES = [
  createRule({ type: "weather", params: { states: ["rain", "storm"] } }, "rain"),
  createRule(NIGHT, "night"),
  createRule({ type: "time", params: { from: "21:00", to: "06:00" } }, "night"),
  createRule({ type: "weekday", params: { days: [1, 3, 5] } }, "spring"),
  createRule({ type: "event", params: { day: 25, month: 12 } }, "christmas"),
  createRule(
    { type: "dateRange", params: { from: { day: 1, month: 12 }, to: { day: 29, month: 2 } } },
    "snow",
  ),
  createRule({ type: "temperature", params: { below: false, tempC: 25 } }, "warm"),
  createRule({ type: "light", params: { below: true, lux: 50 } }, "dusk"),
  createRule({ type: "charging", params: { charging: true } }, "storm"),
  createRule({ type: "battery", params: { belowPercent: 20 } }, "true-black"),
  createRule({ type: "darkMode", params: { isDark: true } }, "night"),
  createRule({ type: "motion", params: { g: 1.5 } }, "autumn"),
  createRule(ALWAYS, "starter", { sourceType: "list", triggers: ["unlock", "interval"] }),
];

function pressButton({ page }: Driver, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).first().click();
}

function setRainyLocation({ evaluate }: Driver): Promise<void> {
  return evaluate(async ({ phone, runtime }) => {
    Object.assign(phone.conditions.state, { weatherState: "rain", tempC: 11 });
    await runtime.storage.settings.update({ manualLat: 48.86, manualLon: 2.35 });
  });
}

async function addTheme({ evaluate }: Driver, rules: RuleFields[], fields?: ThemeFields) {
  await evaluate(
    async ({ samples }, theme) => {
      samples.addTheme(theme.rules, theme.fields);
    },
    { rules, fields: { name: "My sky", ...fields } },
  );
}

async function openEditor(driver: Driver, rules: RuleFields[], fields?: ThemeFields) {
  await addTheme(driver, rules, fields);
  await driver.open("/themes/edit?themeId=my-theme");
}

async function openRule(driver: Driver, rule: RuleFields): Promise<void> {
  await openEditor(driver, [rule]);
  await pressButton(driver, /→/);
}

/** A scene that opens `path` and presses buttons by name. */
function defineScene(name: string, path: string, ...buttonNames: (string | RegExp)[]): Scene {
  return {
    name,
    async arrange(driver) {
      await driver.open(path);
      for (const buttonName of buttonNames) await pressButton(driver, buttonName);
    },
  };
}

const listScenes: Scene[] = [
  defineScene("themes", "/themes"),
  defineScene("themes-menu", "/themes", "More options for Weather"),
  defineScene("themes-reset", "/themes", "More options for Weather", "Reset to original"),
  defineScene("themes-deferred", "/themes", "Activate Interval List"),
  defineScene("themes-hemisphere", "/themes", "Activate Seasons"),
  {
    name: "themes-activated",
    async arrange(driver) {
      await driver.open("/themes");
      await pressButton(driver, "Activate Time of Day");
      await driver.page.getByText("Time of Day is on").waitFor();
    },
  },
  {
    name: "themes-locked",
    async arrange({ page, open }) {
      await open("/themes");
      await page.getByText("Build your own").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "themes-own-active",
    async arrange(driver) {
      await addTheme(driver, [], { id: "empty", name: "A long name that takes up both its lines" });
      await addTheme(driver, MY_SKY_RULES);
      await driver.evaluate(async ({ runtime }) => {
        await runtime.engine.activateTheme("my-theme");
      });
      await driver.open("/themes");
    },
  },
  {
    name: "themes-birthday",
    async arrange(driver) {
      await driver.evaluate(({ runtime }) =>
        runtime.storage.settings.update({ proUnlocked: true }),
      );
      await driver.open("/themes");
      await pressButton(driver, "Activate Events");
    },
  },
];

const editorScenes: Scene[] = [
  defineScene("theme-editor-new", "/themes/edit"),
  defineScene("theme-editor-invalid", "/themes/edit", "Save"),
  defineScene("theme-editor-locked", "/themes/edit?themeId=events"),
  defineScene("theme-editor-not-found", "/themes/edit?themeId=deleted"),
  defineScene("theme-editor-undo", "/themes/edit?themeId=time-of-day", /→/, "Delete rule"),
  {
    name: "theme-editor",
    async arrange(driver) {
      await setRainyLocation(driver);
      await openEditor(driver, MY_SKY_RULES);
    },
  },
  {
    name: "theme-editor-rule-limit",
    async arrange(driver) {
      await openEditor(driver, Array(MAX_RULE_COUNT).fill(createRule(NIGHT, "night")));
      await pressButton(driver, "Add rule");
    },
  },
  {
    name: "theme-editor-warnings",
    arrange: (driver) =>
      openEditor(driver, [
        createRule(RAIN, "rain", { extraConditions: [NIGHT] }),
        createRule(ALWAYS, "my-photos"),
        createRule({ type: "charging", params: { charging: true } }, "storm"),
      ]),
  },
];

const ruleScenes: Scene[] = [
  defineScene("rule-new", "/themes/edit", "Add rule"),
  defineScene("rule-custom-interval", "/themes/edit", "Add rule", "Custom"),
  defineScene(
    "rule-discard",
    "/themes/edit?themeId=seasons",
    /→/,
    "Add another condition",
    "Hide sheet",
  ),
  defineScene("rule-no-location", "/themes/edit?themeId=day-night", /→/),
  defineScene("rule-date-picker", "/themes/edit?themeId=seasons", /→/, /^From/),
  ...CONDITION_RULES.map((rule): Scene => ({
    name: `rule-${rule.condition?.type.toLowerCase()}`,
    async arrange(driver) {
      await setRainyLocation(driver);
      await openRule(driver, rule);
    },
  })),
  {
    name: "rule-two-conditions",
    async arrange(driver) {
      await setRainyLocation(driver);
      await openRule(driver, createRule(RAIN, "storm", { extraConditions: [NIGHT] }));
    },
  },
  {
    name: "rule-triggers",
    async arrange(driver) {
      await openRule(driver, createRule(ALWAYS, "dawn", { triggers: ["unlock", "interval"] }));
      await driver.page.getByText("The wallpaper also changes").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "rule-source-notices",
    arrange: (driver) => openRule(driver, createRule(ALWAYS, "space")),
  },
  {
    name: "rule-invalid",
    async arrange(driver) {
      await setRainyLocation(driver);
      await openRule(driver, createRule(RAIN, "rain"));
      await driver.page.getByRole("checkbox", { name: "Rain" }).click();
    },
  },
  {
    name: "rule-no-sensor",
    async arrange(driver) {
      await driver.evaluate(async ({ phone }) => {
        phone.device.hasLightSensor = false;
      });
      await openRule(
        driver,
        createRule({ type: "light", params: { below: true, lux: 50 } }, "dusk"),
      );
    },
  },
];

const trialScenes: Scene[] = [
  ...["time-of-day", "weather", "weekdays", "events", "charging"].map((themeId) =>
    defineScene(`theme-try-${themeId}`, `/themes/try?themeId=${themeId}`),
  ),
  {
    name: "theme-try-every-condition",
    async arrange(driver) {
      await setRainyLocation(driver);
      await openEditor(driver, CONDITION_RULES);
      await pressButton(driver, "Try");
    },
  },
  {
    name: "theme-try-empty-source",
    async arrange({ page, open }) {
      await open("/themes/try?themeId=charging");
      await page.getByRole("checkbox", { name: "Charging" }).click();
    },
  },
  {
    name: "theme-try-no-match",
    async arrange(driver) {
      await addTheme(driver, [createRule(NIGHT, "night")]);
      await driver.open("/themes/try?themeId=my-theme");
    },
  },
];

export const scenes: Scene[] = [...listScenes, ...editorScenes, ...ruleScenes, ...trialScenes];
