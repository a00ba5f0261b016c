import { createId } from "../../domain/createId";
import { UserError } from "../../domain/errors";
import { nameSchema } from "../../domain/fields";
import { MAX_NAME_LENGTH, MAX_RULE_COUNT } from "../../domain/limits";
import { isUnconditional, type Rule, type Theme } from "../../domain/theme";
import { strings } from "../../i18n";
import { common } from "../../i18n/common";

export function createEmptyTheme(): Theme {
  return {
    id: createId(),
    name: "",
    pro: false,
    builtIn: false,
    target: "both",
    active: false,
    rules: [],
  };
}

/** Shortens `name` by whole code points until the copy's name fits the limit. */
function getCopyName(name: string): string {
  const codePoints = Array.from(name.trim());
  const formatName = (): string => strings.themes.menu.copyName(codePoints.join("").trim()).trim();
  while (formatName().length > MAX_NAME_LENGTH) codePoints.pop();
  return formatName();
}

/** The copy is the user's own theme. A copy of a Pro theme stays Pro. */
export function copyTheme(theme: Theme): Theme {
  const id = createId();
  return {
    ...theme,
    id,
    name: getCopyName(theme.name),
    builtIn: false,
    active: false,
    rules: theme.rules.map((rule) => ({ ...rule, id: createId(), themeId: id })),
  };
}

/** Numbers the rules' priorities by their index. */
export function setThemeRules(theme: Theme, rules: readonly Rule[]): Theme {
  return { ...theme, rules: rules.map((rule, priority) => ({ ...rule, priority })) };
}

export function assertRoomForRule({ rules }: Theme): void {
  if (rules.length >= MAX_RULE_COUNT) {
    throw new UserError(strings.themes.editor.tooManyRules(MAX_RULE_COUNT));
  }
}

export function insertRule(theme: Theme, rule: Rule, index: number): Theme {
  assertRoomForRule(theme);
  const { rules } = theme;
  return setThemeRules(theme, [...rules.slice(0, index), rule, ...rules.slice(index)]);
}

/** A rule with a condition goes above the first Always rule, below which it could never apply. */
export function getNewRuleIndex({ rules }: Theme, rule: Rule): number {
  const alwaysIndex = rules.findIndex(isUnconditional);
  return alwaysIndex === -1 || isUnconditional(rule) ? rules.length : alwaysIndex;
}

export function findNameError(name: string): string | null {
  if (nameSchema.safeParse(name).success) return null;
  return name.trim() === ""
    ? strings.themes.editor.nameRequired
    : common.textTooLong(MAX_NAME_LENGTH);
}

export function listCategoryIds({ rules }: Pick<Theme, "rules">): string[] {
  return rules.filter((rule) => rule.sourceType === "category").map((rule) => rule.sourceId);
}
