// `goes_first` marks what a parent wrote by hand, which is pushed ahead of any import or merge.
const goingFirst = ['entries', 'measurements', 'babies'].map(
  (kind) => `
  ALTER TABLE ${kind} ADD COLUMN goes_first INTEGER;
  CREATE INDEX ${kind}_going_first ON ${kind} (log_id) WHERE goes_first AND sync_error IS NULL;`,
);

export default `${goingFirst.join('')}
  CREATE INDEX entries_by_other_kind ON entries (log_id, baby_id, other_kind, started_at)
    WHERE deleted = 0 AND other_kind IS NOT NULL;

  -- It holds the words themselves, so that a search reads no entry that it does not find. They are
  -- in lower case, on one line, and without the accents that some keyboards store as marks.
  DROP INDEX entries_with_words;
  CREATE INDEX entries_with_words ON entries (log_id, baby_id, started_at, deleted,
    replace(replace(replace(replace(replace(replace(replace(
      lower(concat_ws(' ', note, medicine_name, dose, food)), char(10), ' '),
      char(768), ''), char(769), ''), char(770), ''), char(771), ''), char(776), ''), char(807), '')
  ) WHERE deleted = 0 AND coalesce(note, medicine_name, dose, food) IS NOT NULL`;
