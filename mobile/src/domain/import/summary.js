import { exampleOf, tally } from './plan.js';

/**
 * What an import adds, and what becomes of its other rows. `added` are the plan's items that go
 * into the log, and `passedOver` lists the rest by reason.
 *
 * @typedef {{ count: number, file: string, row: number, value?: string }} Tally With its first row.
 *
 * @typedef {object} ImportSummary
 * @property {number} entries
 * @property {number} measurements
 * @property {number} records The two together.
 * @property {?string} from When the first entry started; `null` with no entries.
 * @property {?string} to When the last one started.
 * @property {Object<string, number>} groups How many there are of each kind.
 * @property {Object<string, Tally>} caveats Rows that are added, but not quite as they were.
 * @property {Object<string, Tally>} leftOut
 *
 * @returns {ImportSummary}
 */
export function summarise(plan, added, passedOver) {
  const summary = { entries: 0, measurements: 0, from: null, to: null, groups: {}, caveats: {} };
  for (const item of added) {
    const { kind, group, caveat, record } = item;
    summary[kind] += 1;
    summary.groups[group] = (summary.groups[group] ?? 0) + 1;
    if (caveat) tally(summary.caveats, caveat.reason, exampleOf(item, caveat.value));
    if (kind !== 'entries') continue;
    if (!(summary.from <= record.started_at)) summary.from = record.started_at;
    if (!(summary.to >= record.started_at)) summary.to = record.started_at;
  }
  const leftOut = { ...plan.leftOut };
  for (const [reason, items] of Object.entries(passedOver)) {
    for (const item of items) tally(leftOut, reason, exampleOf(item));
  }
  return { ...summary, records: added.length, leftOut };
}
