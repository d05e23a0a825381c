export default `
  ALTER TABLE babies ADD COLUMN replaced TEXT;
  ALTER TABLE entries ADD COLUMN replaced TEXT;
  ALTER TABLE measurements ADD COLUMN replaced TEXT;

  -- What a record was, as JSON, until the listed fields lost their values. Where they lost to a
  -- parent who never saw them, clash is 'to_tell' and then 'told'.
  CREATE TABLE earlier_versions (
    log_id INTEGER NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    was TEXT NOT NULL,
    fields TEXT NOT NULL,
    replaced_at TEXT NOT NULL,
    clash TEXT
  );
  CREATE INDEX earlier_versions_of_record ON earlier_versions (id);
  CREATE INDEX earlier_versions_by_age ON earlier_versions (replaced_at);
  CREATE INDEX earlier_versions_to_tell ON earlier_versions (log_id) WHERE clash = 'to_tell';

  CREATE TRIGGER erase_earlier_versions AFTER DELETE ON logs BEGIN
    DELETE FROM earlier_versions WHERE log_id = old.id;
  END;

  -- It named records, but kept none of their values.
  DROP TABLE clashes`;
