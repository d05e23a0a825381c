export default `
  -- Who has been shut out, in the server's sealed words, to be brought back to it after a restore.
  CREATE TABLE shut_outs (body TEXT PRIMARY KEY, seal TEXT NOT NULL, at TEXT NOT NULL);

  -- The keychain holds a token that the server has yet to end.
  ALTER TABLE phone ADD COLUMN to_sign_out INTEGER NOT NULL DEFAULT 0;
  -- The account's earlier logs that only the server has, as a JSON list of household ids.
  ALTER TABLE phone ADD COLUMN to_fetch TEXT NOT NULL DEFAULT '[]';

  -- Which child of the current log a parent has said each child of a set-aside one is, as JSON.
  ALTER TABLE logs ADD COLUMN pairing TEXT NOT NULL DEFAULT '{}';

  -- The household whose records are still coming down. If the log has left it, they never will, and
  -- was_cut_short remembers that once the log syncs with another.
  ALTER TABLE logs ADD COLUMN part_of TEXT;
  ALTER TABLE logs ADD COLUMN was_cut_short INTEGER NOT NULL DEFAULT 0;
  UPDATE logs SET was_cut_short = 1 WHERE phase IN ('device_only', 'to_upload') AND total IS NOT NULL;
  UPDATE logs SET part_of = household_id
    WHERE NOT was_cut_short AND (phase = 'catching_up' OR total IS NOT NULL)`;
