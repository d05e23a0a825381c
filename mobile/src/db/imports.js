import { DAY_MS, isTakenBack } from '@baby-log/core';
import { itemsOf } from '../domain/import/plan.js';
import { inBatches, partOf } from '../domain/import/steps.js';
import { countAdded, exampleOf, startSummary, tally } from '../domain/import/summary.js';
import { bringRow, judgeOpenSleeps, removeStray } from '../domain/steps/bringing.js';
import { matchMoved } from '../domain/steps/moved.js';
import { idOfRow, isKeyed, isOwnExport } from '../domain/steps/planned.js';
import { addChild } from './children.js';
import { END_OF_TIME, entriesAround } from './entries.js';
import { listImported, matchEvents, readMeasured } from './matching.js';
import { readServerTime } from './account/phone.js';
import { CURRENT_LOG, findRecords, forChild, LOGGED_KINDS, storeRecords } from './rows.js';
import { finishStep, newStepId, storeBringings } from './steps.js';

// An import holds each row against the log, and tells a `writer` what is to be done: `add(kind, rows)`
// for those that are new, `bring(kind, bringings)` for the log's own, and `markMoved(movedFrom)`.
// The preview does the same with a writer that does nothing.

const BATCH = 2500;

// Before there is a log, the child has no id and no records.
const NO_CHILD = '00000000-0000-4000-8000-000000000000';

const kindOf = (event) => itemsOf(event)[0].kind;

/** Gives `sort(row)`, which counts a row of `matchEvents`, and says if it `isNew` or gives its `bringing`. */
async function openSorter(sql, { child, events, lastWaking }, baby_id, summary, now) {
  const nowMs = await readServerTime(sql, now);
  const sleeps = await entriesAround(sql, now - DAY_MS, END_OF_TIME, ['sleep']);
  const cannotRun = judgeOpenSleeps(sleeps, lastWaking, now);
  const idsOf = (event) => itemsOf(event).map((item, place) => idOfRow(item, place, child));
  const ownIds = new Set(events.filter((event) => kindOf(event) === 'measurements').flatMap(idsOf));
  // Two rows can tell of one typed measurement, and the first speaks for both.
  const aliases = new Set();
  const measured = await readMeasured(sql, (id) => ownIds.has(id));

  return function sort(row) {
    const { item, record } = row;
    record.baby_id = baby_id;
    function leaveOut(reason) {
      tally(summary.leftOut, reason, exampleOf(item));
      return {};
    }
    let { stored } = row;
    if (!stored || isTakenBack(stored)) {
      // A sleep of our own export is the parent's record, and Home asks for its end.
      if (!isOwnExport(item) && cannotRun(record)) return leaveOut('no_end');
      const same = item.kind === 'measurements' && measured.sameAs(record);
      if (same && aliases.has(same.id)) return leaveOut('already_here');
      if (same) aliases.add(same.id);
      stored = same || stored;
    }
    const bringing = stored && bringRow(row, stored, { ofDay: measured.ofDay(stored), nowMs });
    if (!stored || bringing?.effect === 'added') countAdded(summary, child, item, record);
    else if (bringing?.effect === 'changed') summary.corrected += 1;
    else leaveOut('already_here');
    return { isNew: !stored, bringing };
  };
}

/** Holds one child's `part` of a plan against the log, and counts it in `summary`. */
async function comparePart(sql, part, baby_id, summary, writer, now, pause) {
  const sort = await openSorter(sql, part, baby_id, summary, now);
  const missing = new Set(await listImported(sql, part.files));
  const strays = new Set(part.strays);
  const mayHaveMoved = [];

  async function compare(events) {
    for (const kind of LOGGED_KINDS) {
      const ofKind = events.filter((event) => kindOf(event) === kind);
      if (ofKind.length === 0) continue;
      const [added, bringings] = [[], []];
      for (const row of await matchEvents(sql, kind, part.child, ofKind)) {
        const { isNew, bringing } = sort(row);
        if (isNew) added.push(row);
        if (bringing) bringings.push(bringing);
        if (isNew && missing.size > 0 && !isKeyed(row.item)) mayHaveMoved.push(row);
        missing.delete(row.record.id);
        strays.delete(row.record.id);
      }
      await writer.add(kind, added);
      await writer.bring(kind, bringings);
    }
  }
  await inBatches(part.events, pause, compare, BATCH);

  const removals = (await findRecords(sql, 'entries', [...strays])).flatMap(removeStray);
  await writer.bring('entries', removals);
  summary.corrected += removals.length;

  if (mayHaveMoved.length === 0) return;
  const gone = await findRecords(
    sql,
    'entries',
    [...missing].filter((id) => !strays.has(id)),
  );
  const movedFrom = matchMoved(mayHaveMoved, gone);
  await writer.markMoved(movedFrom);
  summary.moved += movedFrom.length;
}

async function comparePlan(sql, plan, writer, now, pause) {
  const summary = startSummary(plan);
  const log = await sql.first(`SELECT baby_id FROM logs WHERE id = ${CURRENT_LOG}`);
  for (const [at, part] of plan.parts.entries()) {
    const baby_id = part.child.id ?? log?.baby_id ?? NO_CHILD;
    const share = partOf(pause, at / plan.parts.length, (at + 1) / plan.parts.length);
    await comparePart(forChild(sql, baby_id), part, baby_id, summary, writer, now, share);
  }
  return summary;
}

const NO_WRITER = { add() {}, bring() {}, markMoved() {} };

/** What `importPlan` would do now, as an `ImportSummary`. It works before there is a log too. */
export const previewPlan = (sql, plan, now, pause) => comparePlan(sql, plan, NO_WRITER, now, pause);

/** Writes as the step `id`, and adds to `served` the ids of the children that it writes for. */
const writerFor = (sql, id, served) => ({
  add(kind, rows) {
    if (rows.length > 0) served.add(rows[0].record.baby_id);
    const records = rows.map(({ record, stamp }) =>
      Object.assign(record, { updated_at: stamp, steps: id }),
    );
    return storeRecords(sql, kind, records, 'pending');
  },
  bring(kind, bringings) {
    for (const { after } of bringings) served.add(after.baby_id);
    return storeBringings(sql, id, kind, bringings);
  },
  markMoved: (pairs) =>
    sql.run(
      `UPDATE entries SET moved_from = pair.value ->> 1 FROM json_each(?) AS pair
       WHERE (log_id, entries.id) = (${CURRENT_LOG}, pair.value ->> 0)`,
      [JSON.stringify(pairs)],
    ),
});

/** Brings a plan into the current log, as one step. Gives its `ImportSummary`. */
export async function importPlan(sql, plan, now, pause) {
  const id = await newStepId(sql, now);
  const served = new Set();
  const summary = await comparePlan(sql, plan, writerFor(sql, id, served), now, pause);
  if (served.size === 0) return summary;

  const added = plan.parts
    .map(({ child }) => child)
    .filter((child) => child.profile && served.has(child.id));
  for (const child of added) await addChild(sql, { ...child.profile, id: child.id }, now);

  const { entries, measurements, corrected: changed, from, to } = summary;
  const brought = { entries, measurements, changed, from, to };
  const name = [...new Set(plan.parts.flatMap(({ files }) => files.map(({ app }) => app)))].join(
    ', ',
  );
  const children = { added: added.map((child) => child.id) };
  await finishStep(sql, { id, how: 'imported', brought, name, children }, now);
  return summary;
}
