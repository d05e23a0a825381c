import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, DETAIL_FIELDS, MINUTE_MS, TYPES } from '@baby-log/core';
import fc from 'fast-check';
import { addChild, showChild } from '../src/db/children.js';
import { CLASH_ANSWERS } from '../src/db/clashes.js';
import { TIMER_STEPS } from '../src/domain/nursing.js';
import { assertInStep, openWorld, settle } from './support/family.js';
import { BABY } from './support/log.js';
import { loseReply, only } from './support/network.js';
import { seedIds } from './support/seededIds.js';
import { CHILD_MOVES } from './support/stated/childMoves.js';
import { CROSSED_MOVES } from './support/stated/crossedMoves.js';
import { EDITOR_MOVES, leaveEditor } from './support/stated/editorMoves.js';
import { HOME_MOVES } from './support/stated/homeMoves.js';
import { createLedger } from './support/stated/ledger.js';
import { answerClash, REVIEW_MOVES } from './support/stated/reviewMoves.js';

// The long mode: LEDGER_RUNS=2000 LEDGER_SEED=2 node --test mobile/test/ledger.test.js
const numRuns = Number(process.env.LEDGER_RUNS ?? 70);
const seed = Number(process.env.LEDGER_SEED ?? 1);

/** A sync, in which the reply may be lost, or the partner may get in between its pull and its push. */
async function sync({ parent, partner, pick }) {
  const overtaken = async (request, deliver) => (await partner.sync.syncNow(), deliver());
  parent.network.tamper = pick([
    null,
    null,
    only('/sync/push', loseReply),
    only('/sync/push', overtaken),
  ]);
  await parent.sync.syncNow();
  parent.network.tamper = null;
}

const outOfEditor = ([weight, make]) => [
  weight,
  async (move) => (await leaveEditor(move), make(move)),
];
const MOVES = [
  ...[...HOME_MOVES, ...REVIEW_MOVES, ...CHILD_MOVES, ...CROSSED_MOVES].map(outOfEditor),
  ...EDITOR_MOVES,
  [4, sync],
];

const KINDS = Object.values(TYPES).flatMap(({ kinds = {} }) => Object.keys(kinds));

// From the app's own descriptions, so that a new one has to be played too.
const CONTROLS = [
  ...KINDS.flatMap((kind) => [`chip ${kind}`, `kind ${kind}`]),
  ...[...DETAIL_FIELDS, 'note'].map((field) => `input ${field}`),
  ...[...Object.keys(TIMER_STEPS), 'topUp'].map((step) => `timer ${step}`),
  ...Object.keys(CLASH_ANSWERS).map((answer) => `clash ${answer}`),
  'combine',
  'move',
  'toast also',
  'toast move',
];

const step = fc.record({
  move: fc.oneof(...MOVES.map(([weight], at) => ({ weight, arbitrary: fc.constant(at) }))),
  who: fc.nat(1),
  picks: fc.array(fc.noBias(fc.nat(1000)), { minLength: 13, maxLength: 13 }),
  waitMs: fc.constantFrom(1000, 1000, 20_000, MINUTE_MS, 3 * MINUTE_MS, 3 * MINUTE_MS),
  isTogether: fc.constantFrom(false, false, true),
});

async function asParent(phone) {
  return Object.assign(phone, {
    userId: (await phone.log()).userId,
    read: (job) => phone.db.read(job),
    write: (job) => phone.db.write((sql) => job(sql, phone.now())),
  });
}

test('nothing that a parent typed, chose or timed is lost, together or apart', async (t) => {
  seedIds(t, seed);
  const start = Date.parse('2027-01-06T03:00:00Z');
  const { server, couple } = await openWorld(t, { now: () => start });
  const parents = await Promise.all(Object.values(await couple()).map(asParent));
  for (const name of ['Seo-u', 'Ha-eun'])
    await parents[0].write((sql, now) => addChild(sql, { ...BABY, name }, now));
  await settle(...parents);
  const { children } = await parents[0].log();
  const used = new Set();

  async function story(steps, childCount) {
    server.advanceClock(3 * DAY_MS);
    const ledger = createLedger(server.now() - DAY_MS, used);
    const moveOf = (who, pick, serial) => ({
      parent: parents[who],
      partner: parents[1 - who],
      children: children.slice(0, childCount),
      ledger,
      pick,
      serial,
      wait: server.advanceClock,
    });
    const first = (list) => list[0];
    for (const parent of parents) {
      Object.assign(parent, { toast: null, editing: null });
      await parent.write((sql) => showChild(sql, children[0].id));
    }

    try {
      for (const [at, { move, who, picks, waitMs, isTogether }] of steps.entries()) {
        server.advanceClock(waitMs);
        let picked = 0;
        const pick = (list) => list[picks[picked++ % picks.length] % list.length];
        await MOVES[move][1](moveOf(who, pick, at + 1));
        if (isTogether)
          for (const phone of [parents[who], parents[1 - who]]) await phone.sync.syncNow();
      }
      for (const who of [0, 1]) await leaveEditor(moveOf(who));
    } finally {
      await settle(...parents);
      for (const who of [0, 1]) while (await answerClash(moveOf(who, first)));
    }
    await assertInStep(
      ...parents.map((parent) => ({ ...parent, rows: () => ledger.allOn(parent) })),
    );
    await ledger.check(parents);
  }

  const steps = fc.noBias(fc.array(step, { maxLength: 40, size: 'max' }));
  await fc.assert(fc.asyncProperty(steps, fc.constantFrom(1, 1, 2, 3), story), {
    seed,
    numRuns,
    endOnFailure: true,
  });
  assert.deepEqual(
    CONTROLS.filter((control) => !used.has(control)),
    [],
  );
});
