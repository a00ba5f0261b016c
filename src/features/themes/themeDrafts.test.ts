import { createEventRule, createTemplate } from "../../domain/templates";
import { themeSchema } from "../../domain/theme";
import { addBirthday, findSeasonsHemisphere, isBirthdayMissing } from "./templateSetup";
import { copyTheme, getNewRuleIndex } from "./themeDrafts";

describe("copyTheme", () => {
  const template = createTemplate("weekdays", "Weekdays");

  test("makes a user's theme that stays Pro", () => {
    expect(copyTheme(template)).toMatchObject({ name: "Weekdays copy", builtIn: false, pro: true });
  });

  test("shares no rule ID with the original", () => {
    const rules = [...template.rules, ...copyTheme(template).rules];
    expect(new Set(rules.map(({ id }) => id)).size).toBe(rules.length);
  });

  test("shortens a name at the limit without splitting a surrogate pair", () => {
    const copy = copyTheme({ ...template, name: "🌧".repeat(20) });
    expect(themeSchema.parse(copy).name).toBe(`${"🌧".repeat(17)} copy`);
  });
});

describe("getNewRuleIndex", () => {
  const rule = {
    ...createEventRule({ day: 14, month: 2 }, "spring"),
    id: "new",
    themeId: "events",
    priority: 0,
  };

  test("is above the theme's Always rule", () => {
    expect(getNewRuleIndex(createTemplate("events", "Events"), rule)).toBe(3);
  });

  test("is the end of a theme without an Always rule", () => {
    expect(getNewRuleIndex(createTemplate("day-night", "Day/Night"), rule)).toBe(2);
  });
});

describe("template setup", () => {
  test("Events asks for the birthday only once", () => {
    const events = createTemplate("events", "Events");
    expect(isBirthdayMissing(events)).toBe(true);
    expect(isBirthdayMissing(addBirthday(events, { day: 3, month: 5 }))).toBe(false);
  });

  test("Seasons with an edited source belongs to no hemisphere", () => {
    const seasons = createTemplate("seasons", "Seasons", "south");
    const rules = seasons.rules.map((rule) => ({ ...rule, sourceId: "my-photos" }));
    expect(findSeasonsHemisphere(seasons)).toBe("south");
    expect(findSeasonsHemisphere({ ...seasons, rules })).toBeNull();
  });
});
