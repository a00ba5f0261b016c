/**
 * A source (category or list) holds its pick state: `cursor` and `cursor_wallpaper_id` for ordered
 * picks, `shuffle_cycle` and `last_wallpaper_id` for random ones. Its items hold `position`,
 * `shuffle_cycle` and `shuffle_key`, so that either pick is one index lookup.
 */
export const LIBRARY_TABLES = `
CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  bundled INTEGER NOT NULL,
  pro INTEGER NOT NULL,
  download_state TEXT NOT NULL,
  asset_count INTEGER NOT NULL,
  visible_count INTEGER NOT NULL DEFAULT 0,
  hidden_count INTEGER NOT NULL DEFAULT 0,
  cursor INTEGER NOT NULL DEFAULT 0,
  cursor_wallpaper_id TEXT,
  last_wallpaper_id TEXT,
  shuffle_cycle INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE watched_directories (
  id TEXT PRIMARY KEY,
  path TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  category_id TEXT NOT NULL REFERENCES categories (id) ON DELETE CASCADE,
  last_scan TEXT,
  monitored INTEGER NOT NULL,
  access_lost INTEGER NOT NULL
);

-- Files that a scan does not import. byte_size is null for a file that the user removed, and
-- set for an unreadable one, which is read again when its size changes.
CREATE TABLE ignored_files (
  watched_directory_id TEXT NOT NULL REFERENCES watched_directories (id) ON DELETE CASCADE,
  uri TEXT NOT NULL,
  byte_size INTEGER,
  PRIMARY KEY (watched_directory_id, uri)
) WITHOUT ROWID;

CREATE TABLE wallpapers (
  position INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL,
  origin TEXT NOT NULL,
  category_id TEXT NOT NULL REFERENCES categories (id) ON DELETE CASCADE,
  title TEXT NOT NULL,
  uri TEXT NOT NULL UNIQUE,
  live_component TEXT,
  thumb_uri TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  hidden INTEGER NOT NULL,
  missing INTEGER NOT NULL,
  effects TEXT,
  parent_id TEXT REFERENCES wallpapers (id) ON DELETE SET NULL,
  original TEXT,
  watched_directory_id TEXT REFERENCES watched_directories (id) ON DELETE SET NULL,
  created_at TEXT NOT NULL,
  shuffle_cycle INTEGER NOT NULL DEFAULT 0,
  shuffle_key INTEGER NOT NULL DEFAULT (random())
);
CREATE INDEX wallpapers_by_position ON wallpapers (category_id, hidden, position);
CREATE INDEX wallpapers_by_shuffle ON wallpapers (category_id, hidden, shuffle_cycle, shuffle_key);
CREATE INDEX wallpapers_by_kind ON wallpapers (kind, category_id) WHERE kind <> 'static';
CREATE INDEX missing_wallpapers ON wallpapers (origin) WHERE missing = 1;
CREATE INDEX wallpapers_by_parent ON wallpapers (parent_id) WHERE parent_id IS NOT NULL;
CREATE INDEX wallpapers_by_directory ON wallpapers (watched_directory_id)
  WHERE watched_directory_id IS NOT NULL;

CREATE TRIGGER count_inserted_wallpaper AFTER INSERT ON wallpapers BEGIN
  UPDATE categories
  SET visible_count = visible_count + 1 - new.hidden, hidden_count = hidden_count + new.hidden
  WHERE id = new.category_id;
END;
CREATE TRIGGER count_deleted_wallpaper AFTER DELETE ON wallpapers BEGIN
  UPDATE categories
  SET visible_count = visible_count - 1 + old.hidden, hidden_count = hidden_count - old.hidden
  WHERE id = old.category_id;
END;
CREATE TRIGGER count_updated_wallpaper AFTER UPDATE OF category_id, hidden ON wallpapers BEGIN
  UPDATE categories
  SET visible_count = visible_count - 1 + old.hidden, hidden_count = hidden_count - old.hidden
  WHERE id = old.category_id;
  UPDATE categories
  SET visible_count = visible_count + 1 - new.hidden, hidden_count = hidden_count + new.hidden
  WHERE id = new.category_id;
END;

CREATE TABLE video_clips (
  wallpaper_id TEXT PRIMARY KEY REFERENCES wallpapers (id) ON DELETE CASCADE,
  source_uri TEXT NOT NULL,
  start_ms INTEGER NOT NULL,
  end_ms INTEGER NOT NULL,
  muted INTEGER NOT NULL,
  scale TEXT NOT NULL
);

CREATE TABLE lists (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  mode TEXT NOT NULL,
  item_count INTEGER NOT NULL DEFAULT 0,
  cursor INTEGER NOT NULL DEFAULT 0,
  cursor_wallpaper_id TEXT,
  last_wallpaper_id TEXT,
  shuffle_cycle INTEGER NOT NULL DEFAULT 0
);

-- Positions start at 1 and may have gaps.
CREATE TABLE list_items (
  list_id TEXT NOT NULL REFERENCES lists (id) ON DELETE CASCADE,
  wallpaper_id TEXT NOT NULL REFERENCES wallpapers (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  shuffle_cycle INTEGER NOT NULL DEFAULT 0,
  shuffle_key INTEGER NOT NULL DEFAULT (random()),
  PRIMARY KEY (wallpaper_id, list_id)
) WITHOUT ROWID;
CREATE INDEX list_items_by_position ON list_items (list_id, position);
CREATE INDEX list_items_by_shuffle ON list_items (list_id, shuffle_cycle, shuffle_key);

CREATE TRIGGER count_inserted_list_item AFTER INSERT ON list_items BEGIN
  UPDATE lists SET item_count = item_count + 1 WHERE id = new.list_id;
END;
CREATE TRIGGER count_deleted_list_item AFTER DELETE ON list_items BEGIN
  UPDATE lists SET item_count = item_count - 1 WHERE id = old.list_id;
END;
`;
