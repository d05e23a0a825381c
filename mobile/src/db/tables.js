// Which tables a job reads and writes is taken from its statements, so no caller has to say.

const WRITTEN = /\b(?:INTO|(?<!DO\s)UPDATE(?:\s+OR\s+\w+)?|DELETE\s+FROM)\s+(\w+)/;

/** What triggers write when a table is written. No statement names these. */
export const TRIGGERED = {
  entries: ['earlier_versions'],
  measurements: ['earlier_versions'],
  babies: ['earlier_versions'],
  logs: ['earlier_versions', 'steps', 'step_changes'],
  steps: ['step_changes'],
  phone: ['phone'],
};

export const tableWrittenBy = (statement) => WRITTEN.exec(statement)?.[1];

export const withTriggered = (tables) => [
  ...new Set(tables.flatMap((table) => [table, ...(TRIGGERED[table] ?? [])])),
];

/** Whether any of the `statements` has one of these `names`, of tables or columns. */
export function mentionsAny(statements, names) {
  const pattern = new RegExp(`\\b(${names.join('|')})\\b`);
  return names.length > 0 && statements.some((statement) => pattern.test(statement));
}
