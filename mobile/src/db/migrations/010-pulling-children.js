// Only such a log is sent its other children.
const SYNCING_LOG = `SELECT id FROM logs JOIN phone ON log_id = id WHERE phase IN ('live', 'catching_up')`;

// A version that knew of one child was sent a record that moved to another as a deleted one.
const movedRecords = (kind) => `
  UPDATE ${kind} SET baby_id = extra ->> 'moved_to', deleted = 0, undone = NULL,
    field_at = json_remove(field_at, '$.deleted', '$.undone')
  WHERE extra ->> 'moved_to' IS NOT NULL AND log_id IN (${SYNCING_LOG});
  UPDATE ${kind} SET extra = nullif(json_remove(extra, '$.moved_to'), '{}'),
    field_at = json_remove(field_at, '$.moved_to')
  WHERE extra -> 'moved_to' IS NOT NULL;`;

export default `
  ${['entries', 'measurements'].map(movedRecords).join('')}

  -- Whether the server last said that it can hold more than one child.
  ALTER TABLE phone ADD COLUMN server_has_children INTEGER NOT NULL DEFAULT 0;
  -- The partner's phones show the first child alone.
  ALTER TABLE phone ADD COLUMN partner_behind INTEGER NOT NULL DEFAULT 0;
  -- The cursor was reached by pulls that asked for the first child alone.
  ALTER TABLE phone ADD COLUMN first_child_only INTEGER NOT NULL DEFAULT 0;
  UPDATE phone SET first_child_only = 1
  WHERE log_id IN (SELECT id FROM logs WHERE cursor IS NOT NULL)`;
