export default `
  ALTER TABLE babies ADD COLUMN put_away INTEGER;
  ALTER TABLE babies ADD COLUMN deleted INTEGER;

  -- The child on screen. A phone that enters a log begins with its first, logs.baby_id.
  ALTER TABLE phone ADD COLUMN shown_baby_id TEXT;
  UPDATE phone SET shown_baby_id = (SELECT baby_id FROM logs WHERE id = log_id);
  CREATE TRIGGER show_first_child AFTER UPDATE OF log_id ON phone BEGIN
    UPDATE phone SET shown_baby_id = (SELECT baby_id FROM logs WHERE id = new.log_id);
  END;

  -- A child's screens then cost the same however long a sibling's log is.
  DROP INDEX entries_by_type;
  CREATE INDEX entries_by_type ON entries (log_id, baby_id, type, started_at) WHERE deleted = 0;
  DROP INDEX entries_open_sleeps;
  CREATE INDEX entries_open_sleeps ON entries (log_id, baby_id, started_at)
    WHERE deleted = 0 AND type = 'sleep' AND ended_at IS NULL`;
