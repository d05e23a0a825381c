// Until now a log had one child, and a row that had been in another log could still name that one's.
const ofOwnChild = (kind) => `
  UPDATE ${kind} SET baby_id = logs.baby_id FROM logs
  WHERE logs.id = log_id AND ${kind}.baby_id IS NOT logs.baby_id;`;

export default `
  ${['entries', 'measurements'].map(ofOwnChild).join('')}
  ALTER TABLE entries ADD COLUMN at_breast INTEGER;
  ALTER TABLE entries ADD COLUMN food TEXT;
  ALTER TABLE entries ADD COLUMN left_ml REAL;
  ALTER TABLE entries ADD COLUMN right_ml REAL;
  ALTER TABLE babies ADD COLUMN due_date TEXT`;
