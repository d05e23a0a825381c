/** Counts a row under `reason`. The first of them stays as the example. */
export function tally(counts, reason, example) {
  counts[reason] ??= { ...example, count: 0 };
  counts[reason].count += 1;
}

export const exampleOf = ({ file, row }, value) => ({ file: file.name, row, value });

/**
 * What an import adds, and what becomes of its other rows.
 *
 * @typedef {{ count: number, file: string, row: number, value?: string }} Tally With its first row.
 *
 * @typedef {object} ImportSummary
 * @property {number} entries Those that are new to the log.
 * @property {number} measurements
 * @property {number} records The two together.
 * @property {number} corrected Records of the log that the files put right.
 * @property {number} moved New entries that may stand for earlier ones, and are offered for review.
 * @property {?string} from When the first entry started; `null` with no entries.
 * @property {?string} to When the last one started.
 * @property {Object<string, number>} groups How many there are of each kind.
 * @property {Object<string, { records: number, from: ?string }>} children By id, or as 'first'.
 * @property {Object<string, Tally>} caveats Rows that are added, but not quite as they were.
 * @property {Object<string, Tally>} leftOut
 *
 * @returns {ImportSummary} With no row of the plan's `parts` counted yet.
 */
export const startSummary = (plan) => ({
  ...{ entries: 0, measurements: 0, records: 0, corrected: 0, moved: 0, from: null, to: null },
  groups: {},
  children: {},
  caveats: {},
  leftOut: JSON.parse(JSON.stringify(plan.leftOut)),
});

export function countAdded(summary, child, item, { started_at }) {
  const ofChild = (summary.children[child.id ?? 'first'] ??= { records: 0, from: null });
  ofChild.records += 1;
  const { kind, group, caveat } = item;
  summary[kind] += 1;
  summary.records += 1;
  summary.groups[group] = (summary.groups[group] ?? 0) + 1;
  if (caveat) tally(summary.caveats, caveat.reason, exampleOf(item, caveat.value));
  if (kind !== 'entries') return;
  for (const span of [summary, ofChild]) if (!(span.from <= started_at)) span.from = started_at;
  if (!(summary.to >= started_at)) summary.to = started_at;
}
