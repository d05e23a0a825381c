// `goes_first` marks what a parent wrote by hand, which is pushed ahead of any import or merge.
const goingFirst = ['entries', 'measurements', 'babies'].map(
  (kind) => `
  ALTER TABLE ${kind} ADD COLUMN goes_first INTEGER;
  CREATE INDEX ${kind}_going_first ON ${kind} (log_id) WHERE goes_first AND sync_error IS NULL;`,
);

export default `${goingFirst.join('')}
  CREATE INDEX entries_by_other_kind ON entries (log_id, other_kind, started_at)
    WHERE deleted = 0 AND other_kind IS NOT NULL`;
