import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, isTakenBack, MINUTE_MS, toInstant } from '@baby-log/core';
import fc from 'fast-check';
import { isImported } from '../src/domain/authors.js';
import { assertInStep, invite, MUM, openWorld, settle } from './support/family.js';
import { seedIds } from './support/seededIds.js';
import { EDITOR_MOVES, leaveEditor } from './support/stated/editorMoves.js';
import { HOME_MOVES } from './support/stated/homeMoves.js';
import { createLedger } from './support/stated/ledger.js';
import { answerClash, REVIEW_MOVES } from './support/stated/reviewMoves.js';
import { bring, exportOf, huckleberry, mergeAgain, stepsOn, undo } from './support/steps.js';

// The long mode: LEDGER_RUNS=1000 LEDGER_SEED=2 node --test mobile/test/stepsLedger.test.js
const numRuns = Number(process.env.LEDGER_RUNS ?? 20);
const seed = Number(process.env.LEDGER_SEED ?? 1);

const isShared = async ({ mum, dad }) =>
  (await mum.log()).householdId === (await dad.log()).householdId;
const rowOf = ({ id }, { start }) =>
  (start - parseInt(id.replace('-', '').slice(0, 12), 16)) / MINUTE_MS;

/** Notes in which log each statement was made that is new on a parent's screen. */
async function noteStated({ parent, ledger, story }) {
  const { householdId } = await parent.log();
  for (const statement of await ledger.seenOn(parent))
    if (!story.statedIn.has(statement)) story.statedIn.set(statement, householdId);
}

/** Runs an import or an Undo, which may take nothing that was stated in the log where it is made. */
async function sparing(move, action) {
  const { parent, ledger, story } = move;
  await noteStated(move);
  const { householdId } = await parent.log();
  const isOfThisLog = (statement) => story.statedIn.get(statement) === householdId;
  const before = (await ledger.seenOn(parent)).filter(isOfThisLog);
  await action();
  const after = await ledger.seenOn(parent);
  assert.deepEqual(
    before.filter((statement) => !after.includes(statement)),
    [],
  );
}

/** Some of another app's last bottles, which lie among the parents' own entries. */
async function importRows(move) {
  const { parent, story, pick } = move;
  const rows = [2, 9, 16, 23].filter(() => pick([true, true, false]));
  const ml = pick([400, 400, 410]);
  const line = (ago) => `Feed,${toInstant(story.start - ago * MINUTE_MS)},,,Formula,Bottle,${ml}ml`;
  if (rows.length === 0) return;
  const [last] = await stepsOn(parent);
  await sparing(move, () => bring(parent, huckleberry(...rows.map(line))));
  const [step] = await stepsOn(parent);
  if (step?.id !== last?.id) story.rowsOf.set(step.id, rows);
}

async function exportLog({ parent, story }) {
  if ((await parent.rows()).some((row) => !row.deleted)) story.exports.push(await exportOf(parent));
}

async function importExport(move) {
  const { parent, story, pick } = move;
  const files = pick(story.exports);
  if (files) await sparing(move, () => bring(parent, files));
}

async function undoStep(move) {
  const { parent, ledger, pick } = move;
  const steps = await stepsOn(parent);
  const back = pick([...steps.keys()]);
  if (back === undefined) return;
  await sparing(move, () => undo(parent, back));
  ledger.used.add(`undo ${steps[back].how}`);
}

/** A log that holds only deleted entries is not kept, so Dad's has one entry from before the story. */
async function join({ mum, dad, start, statedIn }, merge) {
  // What he has deleted in his own log is not kept either, if hers has a record of that id.
  const hers = await mum.ids();
  for (const { id, deleted } of await dad.rows()) {
    if (!deleted || !hers.includes(id)) continue;
    for (const statement of statedIn.keys()) statement.isBare ||= statement.ids.includes(id);
  }
  await dad.add({ started_at: toInstant(start - 2 * DAY_MS) });
  await invite(mum, dad, { merge });
}

async function joinOrLeave({ story, pick, ledger }) {
  const { mum, dad } = story;
  await leaveEditor({ parent: dad, ledger });
  await noteStated({ parent: dad, ledger, story });
  dad.toast = null;
  await settle(mum, dad);
  if (await isShared(story)) return dad.account.leave();
  await join(story, pick([true, true, false]));
  return dad.sync.syncNow();
}

const outOfEditor = ([weight, make]) => [
  weight,
  async (move) => (await leaveEditor(move), make(move)),
];
const endingToast = ([weight, make]) => [
  weight,
  (move) => ((move.parent.toast = null), make(move)),
];
const STEP_MOVES = [
  [6, importRows],
  [3, exportLog],
  [4, importExport],
  [9, undoStep],
  [5, joinOrLeave],
  [3, ({ parent }) => mergeAgain(parent)],
];
const MOVES = [
  ...[...HOME_MOVES, ...REVIEW_MOVES, ...STEP_MOVES.map(endingToast)].map(outOfEditor),
  ...EDITOR_MOVES.map(([weight, make]) => [Math.ceil(weight / 2), make]),
  [6, ({ parent }) => parent.sync.syncNow()],
];

const step = fc.record({
  move: fc.oneof(...MOVES.map(([weight], at) => ({ weight, arbitrary: fc.constant(at) }))),
  who: fc.nat(1),
  picks: fc.array(fc.noBias(fc.nat(1000)), { minLength: 8, maxLength: 8 }),
  waitMs: fc.constantFrom(1000, 20_000, MINUTE_MS),
  isTogether: fc.constantFrom(false, false, true),
});

const asParent = async (phone) =>
  Object.assign(phone, {
    userId: (await phone.log()).userId,
    read: (job) => phone.db.read(job),
    write: (job) => phone.db.write((sql) => job(sql, phone.now())),
  });

/** Each row of an import that stands is in the log once, unless a parent has deleted it. */
async function checkRows(story) {
  const rows = (await story.mum.rows()).filter(isImported).filter((row) => !isTakenBack(row));
  const held = rows
    .map((row) => rowOf(row, story))
    .filter((ago) => Number.isInteger(ago) && ago > 0);
  assert.equal(new Set(held).size, held.length, 'a row is doubled');
  for (const { id } of [...(await stepsOn(story.mum)), ...(await stepsOn(story.dad))]) {
    for (const ago of story.rowsOf.get(id) ?? []) assert.ok(held.includes(ago), 'a row is dropped');
  }
}

test('no import, export, join, merge or Undo loses what a parent stated, or doubles a row', async (t) => {
  seedIds(t, seed);
  const start = Date.parse('2027-01-06T03:00:00Z');
  const world = await openWorld(t, { now: () => start });
  const used = new Set();
  let stories = 0;

  async function live(steps) {
    await world.closePhones();
    world.server.advanceClock(DAY_MS + MINUTE_MS - (world.server.now() % MINUTE_MS));
    const mum = await asParent(await world.linked('Mum', `${stories++}${MUM}`, 0));
    const dad = await asParent(await world.solo('Dad'));
    const parents = [mum, dad];
    const ledger = createLedger(world.server.now() - DAY_MS, used);
    const story = {
      mum,
      dad,
      start: world.server.now(),
      rowsOf: new Map(),
      exports: [],
      statedIn: new Map(),
    };
    const moveOf = (who, pick, serial) => ({ parent: parents[who], ledger, story, pick, serial });

    for (const [at, { move, who, picks, waitMs, isTogether }] of steps.entries()) {
      world.server.advanceClock(waitMs);
      let picked = 0;
      const pick = (list) => list[picks[picked++ % picks.length] % list.length];
      await MOVES[move][1](moveOf(who, pick, at + 1));
      await noteStated(moveOf(who));
      if (isTogether)
        for (const phone of [parents[who], parents[1 - who]]) await phone.sync.syncNow();
    }
    for (const who of [0, 1]) await leaveEditor(moveOf(who));

    await settle(mum, dad);
    if (!(await isShared(story))) await join(story, true);
    await settle(dad, mum);
    await assertInStep(mum, dad);
    await checkRows(story);
    await mergeAgain(dad);
    await settle(dad, mum);
    for (const who of [0, 1]) while (await answerClash(moveOf(who, (list) => list[0])));
    await assertInStep(mum, dad);
    // Dad's own child has become Mum's.
    await ledger.act(mum, () => {});
    for (const { id, baby_id } of await ledger.allOn(mum)) ledger.moved({ id }, baby_id);
    await ledger.check(parents);
  }

  const steps = fc.noBias(fc.array(step, { maxLength: 40, size: 'max' }));
  await fc.assert(fc.asyncProperty(steps, live), { seed, numRuns });
  assert.ok(used.has('undo merged') && used.has('undo imported'));
});
