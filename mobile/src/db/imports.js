import { DAY_MS, isTakenBack } from '@baby-log/core';
import { inBatches, partOf } from '../domain/import/steps.js';
import { countAdded, exampleOf, startSummary, tally } from '../domain/import/summary.js';
import { bringRow, judgeOpenSleeps, removeStray } from '../domain/steps/bringing.js';
import { matchMoved } from '../domain/steps/moved.js';
import { isKeyed, recordOf } from '../domain/steps/planned.js';
import { END_OF_TIME, entriesAround } from './entries.js';
import { findMissing, matchEvents, readMeasured } from './matching.js';
import { readServerTime } from './phone.js';
import { CURRENT_LOG, findRecords, LOGGED_KINDS, storeRecords } from './rows.js';
import { finishStep, newStepId, storeBringings } from './steps.js';

const BATCH = 2500;

/**
 * Holds each row of a plan against the log. What they do to its records goes to `bring(kind,
 * bringings)`, a batch at a time. Gives the `summary`, the `fresh` rows, and the ids that were `met`.
 */
async function compare(sql, plan, now, pause, bring) {
  const summary = startSummary(plan);
  const fresh = [];
  const met = new Set(plan.strays);
  const nowMs = await readServerTime(sql, now);
  const sleeps = await entriesAround(sql, now - DAY_MS, END_OF_TIME, ['sleep']);
  const cannotRun = judgeOpenSleeps(sleeps, plan.lastWaking, now);
  const measuredIds = new Set();
  for (const event of plan.events)
    if (event[0].kind === 'measurements') for (const { id } of event) measuredIds.add(id);
  const measured = await readMeasured(sql, (id) => measuredIds.has(id));

  function bringingOf(row) {
    const { item, record, stamp } = row;
    const leaveOut = (reason) => tally(summary.leftOut, reason, exampleOf(item));
    let { stored } = row;
    if (!stored || isTakenBack(stored)) {
      // A sleep of our own export is the parent's record, and Home asks for its end.
      if (item.event && cannotRun(record)) return leaveOut('no_end');
      if (item.kind === 'measurements') stored = measured.sameAs(record) ?? stored;
    }
    if (!stored) {
      fresh.push({ item, id: record.id, stamp });
      return countAdded(summary, item, record);
    }
    // Two rows can tell of one typed measurement, and the first speaks for both.
    const isFirst = !met.has(stored.id) && met.add(stored.id);
    const bringing = isFirst && bringRow(row, stored, { ofDay: measured.ofDay(stored), nowMs });
    if (bringing?.effect === 'added') countAdded(summary, item, record);
    else if (bringing?.effect === 'changed') summary.corrected += 1;
    else leaveOut('already_here');
    return bringing;
  }

  async function compareBatch(events) {
    for (const kind of LOGGED_KINDS) {
      const ofKind = events.filter(([item]) => item.kind === kind);
      if (ofKind.length === 0) continue;
      await bring(kind, (await matchEvents(sql, kind, ofKind)).map(bringingOf).filter(Boolean));
    }
  }
  await inBatches(plan.events, pause, compareBatch, BATCH);

  const strays = (await findRecords(sql, 'entries', plan.strays)).map(removeStray).filter(Boolean);
  await bring('entries', strays);
  summary.corrected += strays.length;

  const movedFrom = await findMoved(sql, plan, fresh, met);
  return { summary: { ...summary, moved: movedFrom.size }, fresh, movedFrom };
}

/** By the id of a `fresh` row, that of the earlier entry which it may stand for. */
async function findMoved(sql, plan, fresh, met) {
  const missing = fresh.length > 0 ? await findMissing(sql, plan.files, met) : [];
  const moved = matchMoved(missing);
  for (const { item, id } of missing.length > 0 ? fresh : []) {
    if (item.kind === 'entries' && !isKeyed(item))
      moved.consider({ ...recordOf(item), id }, item.file);
  }
  return moved.settle();
}

/** What `importPlan` would do now, as an `ImportSummary`. It works before there is a log too. */
export const previewPlan = async (sql, plan, now, pause) =>
  (await compare(sql, plan, now, pause, () => {})).summary;

/** Brings a plan into the current log, as one step. Gives its `ImportSummary`. */
export async function importPlan(sql, plan, now, pause) {
  const step = await newStepId(sql, now);
  let written = 0;
  function bring(kind, bringings) {
    written += bringings.length;
    return storeBringings(sql, step, kind, bringings);
  }
  const { summary, fresh, movedFrom } = await compare(sql, plan, now, partOf(pause, 0, 0.3), bring);
  if (written + fresh.length === 0) return summary;

  const { baby_id } = await sql.first(`SELECT baby_id FROM logs WHERE id = ${CURRENT_LOG}`);
  const toRecord = ({ item, id, stamp }) =>
    Object.assign(recordOf(item), {
      ...{ id, baby_id, updated_at: stamp, steps: step },
      ...(movedFrom.has(id) && { moved_from: movedFrom.get(id) }),
    });
  async function store(batch) {
    for (const kind of LOGGED_KINDS) {
      const ofKind = batch.filter(({ item }) => item.kind === kind);
      await storeRecords(sql, kind, ofKind.map(toRecord), 'pending');
    }
  }
  await inBatches(fresh, partOf(pause, 0.3, 1), store, BATCH);

  const { entries, measurements, corrected: changed, from, to } = summary;
  const brought = { entries, measurements, changed, from, to };
  const name = [...new Set(plan.files.map(({ app }) => app))].join(', ');
  await finishStep(sql, { id: step, how: 'imported', brought, name }, now);
  return summary;
}
