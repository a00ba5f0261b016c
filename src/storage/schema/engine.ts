export const ENGINE_TABLES = `
CREATE TABLE engine_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  state TEXT NOT NULL
);

-- The settings from before a restore, kept until that restore commits.
CREATE TABLE settings_rollback (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  settings TEXT NOT NULL
);

CREATE TABLE change_log (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  at TEXT NOT NULL,
  wallpaper_id TEXT REFERENCES wallpapers (id) ON DELETE SET NULL,
  target TEXT NOT NULL,
  rule_id TEXT,
  cause TEXT NOT NULL,
  result TEXT NOT NULL,
  failure_code TEXT,
  error TEXT
);
CREATE INDEX change_log_by_wallpaper ON change_log (wallpaper_id);

CREATE TABLE render_cache (
  render_key TEXT PRIMARY KEY,
  file_name TEXT NOT NULL,
  byte_size INTEGER NOT NULL,
  use_sequence INTEGER NOT NULL
) WITHOUT ROWID;
CREATE INDEX render_cache_by_use ON render_cache (use_sequence, byte_size);
`;
