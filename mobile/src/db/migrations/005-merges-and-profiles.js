export default `
  -- account_id is the same for every id that one parent has had. profile_at stamps the name and
  -- colour, brought tells of the last merge or import, and to_send says that the server lacks either.
  ALTER TABLE members ADD COLUMN account_id TEXT;
  ALTER TABLE members ADD COLUMN profile_at TEXT;
  ALTER TABLE members ADD COLUMN brought TEXT;
  ALTER TABLE members ADD COLUMN to_send INTEGER NOT NULL DEFAULT 0;

  ALTER TABLE notices RENAME COLUMN kind TO topic;
  ALTER TABLE logs ADD COLUMN plan TEXT;

  -- One row at most. log_id is the set-aside log that the records came from.
  CREATE TABLE last_merge (
    log_id INTEGER NOT NULL,
    merged_at INTEGER NOT NULL,
    brought TEXT NOT NULL,
    undo TEXT NOT NULL
  );

  -- When this phone signed the account's others out, and whether a restore may have undone that.
  ALTER TABLE phone ADD COLUMN others_ended_at TEXT;
  ALTER TABLE phone ADD COLUMN to_end_others INTEGER NOT NULL DEFAULT 0;
  -- An anonymous id of this phone, which the server has yet to count as the account's.
  ALTER TABLE phone ADD COLUMN to_claim TEXT;
  -- The file may still hold the bytes of erased rows.
  ALTER TABLE phone ADD COLUMN to_purge INTEGER NOT NULL DEFAULT 0`;
