import { strings } from "../../../src/i18n";
import type { HelpScript } from "../types";
import { getButton, getControl, grantThemeNeeds } from "./steps";

const { common, rules: ruleText, themes: text } = strings;

export const themes: HelpScript<"themes"> = async (driver, { showCard, tap }) => {
  await grantThemeNeeds(driver);
  await driver.open("/themes");
  const tryButton = getButton(driver, text.card.tryLabel("Time of Day"));
  const activateButton = getButton(driver, text.card.activateLabel("Time of Day"));
  const newButton = getButton(driver, text.newTheme);

  await showCard("trial", tryButton);
  await tap(tryButton);
  await tap(getButton(driver, common.close));
  await showCard("create", newButton);
  await showCard("activate", activateButton);
  await tap(activateButton);
};

export const themeTrial: HelpScript<"themeTrial"> = async (driver, { showCard, tap, drag }) => {
  await grantThemeNeeds(driver);
  await driver.open("/themes/try?themeId=weather");
  const slider = getControl(driver, "slider", text.trial.timeOfDay);
  const options = driver.page.getByRole("radio");

  await showCard("time", driver.page.getByText(text.trial.timeOfDay, { exact: true }), slider);
  await drag(slider, { startShare: 0.75, deltaX: 65 });
  await showCard("conditions", options.first(), options.last());
  await tap(getControl(driver, "radio", "Rain"));
  await tap(getControl(driver, "radio", "Snow"));
  await showCard("activate", getButton(driver, text.card.activate));
};

export const themeEditor: HelpScript<"themeEditor"> = async (driver, { showCard, tap, drag }) => {
  const { page, evaluate, open } = driver;
  await grantThemeNeeds(driver);
  await evaluate(({ samples }) => {
    const sourceType = "category";
    samples.addTheme(
      [
        {
          sourceType,
          sourceId: "night",
          condition: { type: "daylight", params: { isDay: false } },
        },
        {
          sourceType,
          sourceId: "rain",
          condition: { type: "weather", params: { states: ["rain"] } },
        },
        { sourceType, sourceId: "clear" },
      ],
      { id: "my-sky", name: "My sky" },
    );
  });
  await open("/themes/edit?themeId=my-sky");
  const handles = page.getByLabel(common.reorderItem(""));
  const rainRule = getButton(driver, /^Rain →/);
  const addConditionButton = getButton(driver, ruleText.addCondition);

  await showCard("order", handles.first(), handles.last());
  await drag(handles.nth(1), { deltaY: -74 });
  await showCard("rule", rainRule);
  await tap(rainRule);
  await showCard("conditions", addConditionButton);
  await tap(addConditionButton);
  await tap(getControl(driver, "radio", "Day or night"));
};
