import type { Condition } from "../domain/condition";
import { type Rule, type Theme, themeSchema, type Trigger } from "../domain/theme";
import type { Database } from "./database";

type ThemeRow = Pick<Theme, "id" | "name" | "target"> &
  Record<"pro" | "builtIn" | "active", number>;

type JsonField = "condition" | "extraConditions" | "triggers";
type RuleRow = Omit<Rule, JsonField> & Record<JsonField, string>;

const SELECT_THEMES = "SELECT id, name, pro, built_in AS builtIn, target, active FROM themes";

function listRules(database: Database, themeId: string): Rule[] {
  const rows = database.getAll<RuleRow>(
    `SELECT id, theme_id AS themeId, priority, condition, extra_conditions AS extraConditions,
       iif(list_id IS NULL, 'category', 'list') AS sourceType,
       coalesce(list_id, category_id) AS sourceId,
       pick_order AS "order", triggers, interval_min AS intervalMin
     FROM rules WHERE theme_id = ? ORDER BY priority`,
    [themeId],
  );
  return rows.map((row, priority) => ({
    ...row,
    priority,
    condition: JSON.parse(row.condition) as Condition,
    extraConditions: JSON.parse(row.extraConditions) as Condition[],
    triggers: JSON.parse(row.triggers) as Trigger[],
  }));
}

function toTheme(database: Database, row: ThemeRow): Theme {
  return {
    ...row,
    pro: row.pro === 1,
    builtIn: row.builtIn === 1,
    active: row.active === 1,
    rules: listRules(database, row.id),
  };
}

export function listThemes(database: Database): Theme[] {
  const rows = database.getAll<ThemeRow>(`${SELECT_THEMES} ORDER BY rowid`);
  return rows.map((row) => toTheme(database, row));
}

export function listThemeIds(database: Database): string[] {
  return database.getAll<{ id: string }>("SELECT id FROM themes").map(({ id }) => id);
}

export function getTheme(database: Database, themeId: string): Theme | null {
  const row = database.getFirst<ThemeRow>(`${SELECT_THEMES} WHERE id = ?`, [themeId]);
  return row && toTheme(database, row);
}

export function getActiveTheme(database: Database): Theme | null {
  const row = database.getFirst<ThemeRow>(`${SELECT_THEMES} WHERE active = 1`);
  return row && toTheme(database, row);
}

/** Validates and stores a theme with its rules in array order. It does not change `active`. */
export function saveTheme(database: Database, theme: Theme): void {
  const { id, name, pro, builtIn, target, rules } = themeSchema.parse(theme);
  database.transact(["themes"], () => {
    database.run(
      `INSERT INTO themes (id, name, pro, built_in, target) VALUES (?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE
       SET name = excluded.name, pro = excluded.pro, target = excluded.target`,
      [id, name, Number(pro), Number(builtIn), target],
    );
    database.run("DELETE FROM rules WHERE theme_id = ?", [id]);
    rules.forEach((rule, priority) => {
      database.run(
        `INSERT INTO rules (id, theme_id, priority, condition, extra_conditions, category_id,
           list_id, pick_order, triggers, interval_min)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          rule.id,
          id,
          priority,
          JSON.stringify(rule.condition),
          JSON.stringify(rule.extraConditions),
          rule.sourceType === "category" ? rule.sourceId : null,
          rule.sourceType === "list" ? rule.sourceId : null,
          rule.order,
          JSON.stringify(rule.triggers),
          rule.intervalMin,
        ],
      );
    });
  });
}

export function setActiveTheme(database: Database, themeId: string | null): void {
  database.transact(["themes"], () => {
    database.run("UPDATE themes SET active = 0 WHERE active = 1");
    database.run("UPDATE themes SET active = 1 WHERE id = ?", [themeId]);
  });
}

export function deleteTheme(database: Database, themeId: string): void {
  database.transact(["themes"], () => database.run("DELETE FROM themes WHERE id = ?", [themeId]));
}
