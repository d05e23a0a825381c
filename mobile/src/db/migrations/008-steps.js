const KINDS = ['entries', 'measurements'];
const inEach = (statement) => KINDS.map(statement).join(';');

const CURRENT_LOG = '(SELECT log_id FROM phone)';
const idAt = (ms) => `printf('%011x', ${ms}) || substr(lower(hex(randomblob(3))), 2)`;
const NO_CHILDREN = `'{"added":[]}'`;
const stepThat = (how) => `(SELECT id FROM steps WHERE how = '${how}')`;

// Version 1.1 could undo its last merge and its last import. Each becomes a step.
const MERGED_AT = 'merged_at + (SELECT server_offset_ms FROM phone)';
const LAST_MERGE = `
  INSERT INTO steps
  SELECT ${idAt(MERGED_AT)}, ${CURRENT_LOG}, 'merged', merged_at, brought,
    coalesce((SELECT name FROM babies WHERE log_id = last_merge.log_id), ''), log_id, ${NO_CHILDREN}, 0
  FROM last_merge;
  ${inEach(
    (kind) => `
    UPDATE ${kind} SET steps = ${stepThat('merged')} || ' @' || min(updated_at,
      (SELECT strftime('%Y-%m-%dT%H:%M:%fZ', (${MERGED_AT}) / 1000.0, 'unixepoch') FROM last_merge))
    WHERE log_id = ${CURRENT_LOG}
      AND id IN (SELECT value FROM last_merge, json_each(undo, '$.${kind}.added'));
    INSERT INTO step_changes
    SELECT ${stepThat('merged')}, '${kind}', value ->> 'id', json_set(value, '$.stamp', '9999')
    FROM last_merge, json_each(undo, '$.${kind}.changed');
    CREATE TEMP TABLE copies AS SELECT * FROM ${kind}
    WHERE log_id = ${CURRENT_LOG} AND id IN (SELECT id FROM step_changes WHERE kind = '${kind}');
    UPDATE copies SET (log_id, baby_id) =
      (SELECT id, baby_id FROM logs WHERE id = (SELECT log_id FROM last_merge));
    INSERT OR IGNORE INTO ${kind} SELECT * FROM copies;
    DROP TABLE copies`,
  )}`;

// It kept a feed's end, where a step keeps its length.
const lengthIn = (side) => `'$.${side}.ended_at', round(1000 * (
  unixepoch(change ->> '$.${side}.ended_at', 'subsec')
  - unixepoch(coalesce(change ->> '$.${side}.started_at', started_at), 'subsec')))`;
const ENDS_AS_LENGTHS = `
  UPDATE step_changes SET change = json_replace(change, ${lengthIn('before')}, ${lengthIn('after')})
  FROM entries WHERE (log_id, entries.id) = (${CURRENT_LOG}, step_changes.id) AND type != 'sleep'`;

// Its rows bear one of two stamps. A sleep with the second may have been only ended by it, and stays.
const FIRST_STAMP = "coalesce(field_at ->> 'rest', updated_at)";
const stampAt = (place) =>
  `(SELECT detail ->> '$.stamps[${place}]' FROM notices WHERE topic = 'imported')`;
const LAST_IMPORT = `
  INSERT INTO steps
  SELECT ${idAt('unixepoch() * 1000')}, ${CURRENT_LOG}, 'imported', unixepoch() * 1000,
    json_object('entries', detail ->> 'records', 'measurements', 0, 'changed', 0,
      'from', detail ->> 'from', 'to', detail ->> 'to'), '', NULL, ${NO_CHILDREN}, 0
  FROM notices WHERE topic = 'imported';
  ${inEach(
    (kind) => `
    UPDATE ${kind} SET steps = ${stepThat('imported')} || ' @' || ${FIRST_STAMP}
    WHERE ${stepThat('imported')} IS NOT NULL AND log_id = ${CURRENT_LOG} AND steps IS NULL
      AND NOT deleted AND (${FIRST_STAMP} = ${stampAt(0)}
        OR (${FIRST_STAMP} = ${stampAt(1)} ${kind === 'entries' ? "AND type != 'sleep'" : ''}))`,
  )}`;

export default `
  ALTER TABLE entries ADD COLUMN steps TEXT;
  ALTER TABLE entries ADD COLUMN origin TEXT;
  ALTER TABLE entries ADD COLUMN author_name TEXT;
  ALTER TABLE entries ADD COLUMN ender_name TEXT;
  ALTER TABLE entries ADD COLUMN moved_from TEXT;
  ALTER TABLE measurements ADD COLUMN steps TEXT;
  ALTER TABLE measurements ADD COLUMN origin TEXT;
  ALTER TABLE measurements ADD COLUMN author_name TEXT;
  CREATE INDEX entries_moved ON entries (log_id) WHERE moved_from IS NOT NULL;

  -- A set-aside log whose merge was undone has left hidden copies in the log that it was in.
  ALTER TABLE logs ADD COLUMN was_merged INTEGER;

  -- This phone's merges and imports. from_log is the log that was merged. children is JSON.
  CREATE TABLE steps (
    id TEXT PRIMARY KEY,
    log_id INTEGER NOT NULL,
    how TEXT NOT NULL,
    taken_at INTEGER NOT NULL,
    brought TEXT NOT NULL,
    name TEXT NOT NULL,
    from_log INTEGER,
    children TEXT NOT NULL,
    is_undone INTEGER NOT NULL
  );

  -- The values that a step changed in a record, before and after, as JSON.
  CREATE TABLE step_changes (
    step_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    change TEXT NOT NULL,
    PRIMARY KEY (step_id, id, kind)
  );

  CREATE TRIGGER erase_steps AFTER DELETE ON logs BEGIN
    DELETE FROM steps WHERE log_id = old.id;
  END;
  CREATE TRIGGER erase_step_changes AFTER DELETE ON steps BEGIN
    DELETE FROM step_changes WHERE step_id = old.id;
  END;

  ${LAST_MERGE};
  ${ENDS_AS_LENGTHS};
  ${LAST_IMPORT};
  UPDATE notices SET detail = json_set(json_patch(detail, steps.brought), '$.step', steps.id)
  FROM steps WHERE topic = how;
  UPDATE logs SET was_merged = 1 WHERE id IS NOT ${CURRENT_LOG} AND EXISTS (
    SELECT 1 FROM entries AS copy CROSS JOIN entries AS stored
    WHERE copy.log_id = logs.id AND (stored.log_id, stored.id) = (${CURRENT_LOG}, copy.id)
      AND stored.undone);
  DROP TABLE last_merge`;
