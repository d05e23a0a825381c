export default `
  -- The fields of a newer version, as JSON, until this one has their columns.
  ALTER TABLE babies ADD COLUMN extra TEXT;
  ALTER TABLE entries ADD COLUMN extra TEXT;
  ALTER TABLE measurements ADD COLUMN extra TEXT;
  -- One row: what the version that last opened this file knew.
  CREATE TABLE understood (names TEXT NOT NULL);
  INSERT INTO understood VALUES ('');

  -- The rules that the server last named. A server of 1.0 names none.
  ALTER TABLE phone ADD COLUMN server_rules TEXT;

  -- How far a pull of many pages has come, in records.
  ALTER TABLE logs ADD COLUMN received INTEGER;
  ALTER TABLE logs ADD COLUMN total INTEGER;

  -- The records in which two edits could not both hold, until the parent has been told.
  CREATE TABLE clashes (kind TEXT NOT NULL, id TEXT NOT NULL, PRIMARY KEY (kind, id));

  -- Version 1.0 dropped the fields that it did not know, so the log is fetched once more.
  UPDATE logs SET cursor = NULL`;
