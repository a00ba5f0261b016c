export const THEME_TABLES = `
CREATE TABLE themes (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  pro INTEGER NOT NULL,
  built_in INTEGER NOT NULL,
  target TEXT NOT NULL,
  active INTEGER NOT NULL DEFAULT 0
);
CREATE UNIQUE INDEX single_active_theme ON themes (active) WHERE active = 1;

-- Deleting a category or a list deletes the rules that read it.
CREATE TABLE rules (
  id TEXT PRIMARY KEY,
  theme_id TEXT NOT NULL REFERENCES themes (id) ON DELETE CASCADE,
  priority INTEGER NOT NULL,
  condition TEXT NOT NULL,
  extra_conditions TEXT NOT NULL,
  category_id TEXT REFERENCES categories (id) ON DELETE CASCADE,
  list_id TEXT REFERENCES lists (id) ON DELETE CASCADE,
  pick_order TEXT NOT NULL,
  triggers TEXT NOT NULL,
  interval_min INTEGER NOT NULL,
  CHECK ((category_id IS NULL) <> (list_id IS NULL))
);
CREATE INDEX rules_by_theme ON rules (theme_id, priority);
`;
