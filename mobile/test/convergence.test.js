import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkRecord, DAY_MS, HOUR_MS, LIMITS, MINUTE_MS, RECORD_KINDS } from '@baby-log/core';
import fc from 'fast-check';
import { listParked } from '../src/db/waiting.js';
import { MUM, openWorld, settle } from './support/family.js';
import { PAIR_STEP } from './support/pairMoves.js';
import { asShown, createStorm } from './support/storm.js';

// The long mode: SYNC_RUNS=10000 SYNC_SEED=2 node --test mobile/test/convergence.test.js
const numRuns = Number(process.env.SYNC_RUNS ?? 100);
const seed = Number(process.env.SYNC_SEED ?? 1);

const rarely = (arbitrary, usual, oneIn) =>
  fc.oneof({ weight: oneIn - 1, arbitrary: fc.constant(usual) }, { weight: 1, arbitrary });
const step = (weight, kind, details = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), phone: fc.nat(5), ...details }),
});
const pick = fc.nat(2);
const shape = fc.constantFrom(
  { type: 'feed' },
  { type: 'sleep' },
  { type: 'sleep', clashing: true },
);
const mishap = fc.constantFrom('lost', 'replyLost', 'late', 'repeated', 'slowRequest', 'slowReply');
const clockError = fc.constantFrom(0, DAY_MS, -DAY_MS, 10 * MINUTE_MS, -3000);

const anyStep = fc.oneof(
  step(4, 'create', { isInvalid: rarely(fc.constant(true), false, 8), shape }),
  step(12, 'edit', {
    pick,
    field: fc.oneof(
      { weight: 9, arbitrary: fc.constantFrom('note', 'amount_ml', 'started_at', 'ended_at') },
      { weight: 1, arbitrary: fc.constant('deleted') },
    ),
    killAfter: rarely(fc.nat(5), null, 10),
  }),
  step(10, 'pair', PAIR_STEP),
  step(16, 'sync', { fates: fc.array(rarely(mishap, 'delivered', 3), { maxLength: 4 }) }),
  step(2, 'syncAndKill', { killAfter: fc.nat(30) }),
  step(1, 'restart'),
  step(1, 'toggleSignal'),
  step(2, 'setClock', { errorMs: clockError }),
  step(4, 'wait', { ms: fc.constantFrom(1, 1000, MINUTE_MS, HOUR_MS) }),
  step(2, 'deliverLate', { pick }),
  step(1, 'backUp'),
  step(1, 'restore'),
);

async function readServer(server, phone) {
  const [token] = Object.values(JSON.parse(await phone.secrets.get('tokens')));
  const headers = { authorization: `Bearer ${token}` };
  const { entries } = (await server.app.inject({ url: '/sync/pull', headers })).json();
  return new Map(entries.map((entry) => [entry.id, entry]));
}

async function assertEqualToServer(phone, stored, ledger) {
  const invalid = [...ledger].filter(([, record]) => record.isInvalid && record.author === phone);
  const parked = (await phone.db.read(listParked)).map(({ record }) => record.id);
  assert.deepEqual(parked.sort(), invalid.map(([id]) => id).sort());
  const rows = (await phone.rows()).filter((row) => !parked.includes(row.id));
  const expected = [...stored.values()]
    .map((entry) => ({ ...entry, sync_state: 'synced', sync_error: null }))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  assert.deepEqual(rows, expected);
}

/** An edit may lose only to one of the same field, and never to the value that it replaced. */
function assertNothingLost({ edits, deletions, clashing }, stored) {
  assert.ok(stored, 'an entry is missing');
  assert.ok(checkRecord('entries', stored).record);
  const entry = asShown(stored);
  for (const { field, replaced } of edits) {
    if (clashing && RECORD_KINDS.entries.linked.includes(field)) continue;
    const rivals = edits.filter((edit) => edit.field === field).map((edit) => edit.value);
    assert.ok(rivals.includes(entry[field]) && entry[field] !== replaced, `${field} was lost`);
  }
  const sawEveryWinner = (seen) => edits.every(({ field }) => seen[field] === entry[field]);
  if (deletions.length === 0) assert.equal(entry.deleted, false);
  else if (!clashing && deletions.some(sawEveryWinner)) assert.equal(entry.deleted, true);
}

test('whatever fails, every phone ends equal to the server, with nothing lost', async (t) => {
  const world = await openWorld(t, { listen: false, now: () => Date.parse('2027-01-07') });
  const { server } = world;
  const emptyServer = await server.snapshot();

  const { pageRecords } = LIMITS;

  async function survives(hasTablet, clockErrors, pageSize, steps) {
    await world.closePhones();
    await server.restore(emptyServer);
    const phones = Object.values(await world.couple());
    if (hasTablet) {
      phones.push(await world.phone());
      await phones[2].signIn(MUM);
    }
    phones.forEach((phone, at) => (phone.clockErrorMs = clockErrors[at]));

    const storm = createStorm(server, phones);
    // Tiny pages give a short story the pulls of many pages that a long log has.
    LIMITS.pageRecords = pageSize;
    await storm.play(steps).finally(() => (LIMITS.pageRecords = pageRecords));
    await storm.calm();
    await settle(...phones);

    const stored = await readServer(server, phones[0]);
    for (const phone of phones) await assertEqualToServer(phone, stored, storm.ledger);
    for (const [id, record] of storm.ledger) {
      if (!record.isInvalid) assertNothingLost(record, stored.get(id));
    }
    await storm.pairs.check(phones[0]);
  }

  const story = fc.array(anyStep, { maxLength: 80, size: 'max' });
  const clockErrors = fc.tuple(clockError, clockError, clockError);
  const pageSize = fc.constantFrom(pageRecords, 1);
  const property = fc.asyncProperty(fc.boolean(), clockErrors, pageSize, story, survives);
  await fc.assert(property, { seed, numRuns });
});
