export default `
  ALTER TABLE entries ADD COLUMN combined_with TEXT;
  ALTER TABLE entries ADD COLUMN yields TEXT;
  ALTER TABLE entries ADD COLUMN undone INTEGER;
  ALTER TABLE measurements ADD COLUMN undone INTEGER;
  CREATE INDEX entries_linked ON entries (log_id) WHERE combined_with IS NOT NULL;
  CREATE INDEX entries_deleted ON entries (log_id, updated_at) WHERE deleted = 1 AND undone IS NOT 1;
  -- It holds the words themselves, so that a search reads no entry that it does not find.
  CREATE INDEX entries_with_words ON entries (log_id, started_at, note, medicine_name, deleted)
    WHERE deleted = 0 AND coalesce(note, medicine_name) IS NOT NULL`;
