import type { AnnualDate } from "../../domain/condition";
import { createId } from "../../domain/createId";
import type { Hemisphere } from "../../domain/hemisphere";
import { createEventRule, createTemplate } from "../../domain/templates";
import type { Theme } from "../../domain/theme";
import { insertRule } from "./themeDrafts";

const BIRTHDAY_CATEGORY_ID = "birthday";
export const HEMISPHERES = ["north", "south"] as const;

export function isBirthdayMissing({ id, rules }: Theme): boolean {
  return id === "events" && !rules.some((rule) => rule.sourceId === BIRTHDAY_CATEGORY_ID);
}

/** The birthday comes first, so that it wins over a holiday on the same date. */
export function addBirthday(theme: Theme, date: AnnualDate): Theme {
  const rule = createEventRule(date, BIRTHDAY_CATEGORY_ID);
  return insertRule(theme, { ...rule, id: createId(), themeId: theme.id, priority: 0 }, 0);
}

function serializeSeasons({ rules }: Theme): string {
  return JSON.stringify(rules.map(({ condition, sourceId }) => [condition, sourceId]));
}

/** Returns null for another theme, and for Seasons with dates or sources of the user's own. */
export function findSeasonsHemisphere(theme: Theme): Hemisphere | null {
  if (theme.id !== "seasons") return null;
  const matchesTheme = (hemisphere: Hemisphere): boolean =>
    serializeSeasons(createTemplate("seasons", theme.name, hemisphere)) === serializeSeasons(theme);
  return HEMISPHERES.find(matchesTheme) ?? null;
}

/** Swaps the sources only, so that edited orders and triggers are kept. */
export function setSeasonsHemisphere(theme: Theme, hemisphere: Hemisphere): Theme {
  const templateRules = createTemplate("seasons", theme.name, hemisphere).rules;
  const rules = theme.rules.map((rule, index) => ({
    ...rule,
    sourceId: templateRules[index]?.sourceId ?? rule.sourceId,
  }));
  return { ...theme, rules };
}
