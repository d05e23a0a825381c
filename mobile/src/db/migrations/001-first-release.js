// What every synced record carries. `sync_error` parks a record that the server rejected.
const SYNCED = `
  log_id INTEGER NOT NULL,
  id TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  field_at TEXT,
  sync_state TEXT NOT NULL CHECK (sync_state IN ('pending', 'synced')),
  sync_error TEXT`;

export default `
  -- One row: who holds this phone, which log it shows, and any step that it has yet to finish.
  CREATE TABLE phone (
    user_id TEXT NOT NULL,
    email TEXT,
    log_id INTEGER,
    intent TEXT,
    server_offset_ms INTEGER NOT NULL DEFAULT 0
  );

  -- What happened to this phone, until its parent has read it.
  CREATE TABLE notices (
    kind TEXT PRIMARY KEY,
    detail TEXT NOT NULL
  );

  -- A household's log. Any but the phone's own was set aside by a declined merge.
  CREATE TABLE logs (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    household_id TEXT NOT NULL,
    baby_id TEXT NOT NULL,
    created_at TEXT NOT NULL,
    phase TEXT NOT NULL,
    cursor TEXT,
    seen TEXT,
    synced_at INTEGER
  );

  -- \`to_remove\` marks a former member whom a restored server has brought back.
  CREATE TABLE members (
    log_id INTEGER NOT NULL,
    user_id TEXT NOT NULL,
    display_name TEXT NOT NULL,
    colour TEXT NOT NULL,
    role TEXT NOT NULL,
    joined_at TEXT NOT NULL,
    left_at TEXT,
    to_remove INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (log_id, user_id)
  );

  CREATE TABLE babies (
    ${SYNCED},
    name TEXT NOT NULL,
    birth_date TEXT NOT NULL,
    sex TEXT NOT NULL,
    PRIMARY KEY (log_id, id)
  );

  CREATE TABLE entries (
    ${SYNCED},
    baby_id TEXT,
    recorded_by TEXT,
    type TEXT NOT NULL,
    started_at TEXT NOT NULL,
    ended_at TEXT,
    ended_by TEXT,
    feed_kind TEXT,
    amount_ml REAL,
    diaper_kind TEXT,
    other_kind TEXT,
    note TEXT,
    kept_both INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    PRIMARY KEY (log_id, id)
  );
  -- Every screen reads through one of these, so none slows down as the log grows.
  CREATE INDEX entries_by_type ON entries (log_id, type, started_at) WHERE deleted = 0;
  CREATE INDEX entries_open_sleeps ON entries (log_id, started_at)
    WHERE deleted = 0 AND type = 'sleep' AND ended_at IS NULL;
  CREATE INDEX entries_pending ON entries (log_id, sync_error) WHERE sync_state = 'pending';

  CREATE TABLE measurements (
    ${SYNCED},
    baby_id TEXT,
    recorded_by TEXT,
    measured_on TEXT NOT NULL,
    height_cm REAL,
    weight_kg REAL,
    head_cm REAL,
    deleted INTEGER NOT NULL,
    PRIMARY KEY (log_id, id)
  );
  CREATE INDEX measurements_pending ON measurements (log_id, sync_error)
    WHERE sync_state = 'pending'`;
