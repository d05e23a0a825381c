import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, isBlank, LIMITS, MINUTE_MS, movedAt, RECORD_KINDS } from '@baby-log/core';
import fc from 'fast-check';
import { listParked } from '../src/db/waiting.js';
import { invite, MUM, openWorld, settle } from './support/family.js';
import { PAIR_STEP } from './support/pairMoves.js';
import { seedIds } from './support/seededIds.js';
import { changingServer } from './support/servers.js';
import { asShown, createStorm } from './support/storm.js';
import { loadCurrent, loadNext } from './support/versions.js';

const versions = await Promise.all([loadCurrent(), loadNext()]);

// The long mode: SYNC_RUNS=10000 SYNC_SEED=2 node --test mobile/test/convergence.test.js
const numRuns = Number(process.env.SYNC_RUNS ?? 40);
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
  { isNewest: true, clashing: true },
);
const mishap = fc.constantFrom('lost', 'replyLost', 'late', 'repeated', 'slowRequest', 'slowReply');
const clockError = fc.constantFrom(0, DAY_MS, -DAY_MS, 10 * MINUTE_MS, -3000);

const anyStep = fc.oneof(
  step(4, 'create', { isInvalid: rarely(fc.constant(true), false, 8), shape, child: pick }),
  step(3, 'addChild'),
  step(6, 'move', { pick, child: pick }),
  step(12, 'edit', {
    pick,
    field: fc.oneof(
      { weight: 9, arbitrary: fc.constantFrom('note', 'amount_ml', 'started_at', 'ended_at') },
      { weight: 5, arbitrary: fc.constantFrom('dose', 'mood') },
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
  step(2, 'setServerClock', { errorMs: clockError }),
  step(1, 'updateApp'),
  step(1, 'updateServer'),
  step(4, 'wait', { ms: fc.constantFrom(1, 1000, MINUTE_MS, HOUR_MS) }),
  step(2, 'deliverLate', { pick }),
  step(1, 'backUp'),
  step(1, 'restore'),
);

async function readServer(server, phone) {
  const [token] = Object.values(JSON.parse(await phone.secrets.get('tokens')));
  const headers = { authorization: `Bearer ${token}` };
  const { entries } = (await server.app.inject({ url: '/sync/pull?children=1', headers })).json();
  return new Map(entries.map((entry) => [entry.id, entry]));
}

// A row that an older version wrote lacks the fields that came later.
const withoutBlanks = (row) => Object.entries(row).filter(([, value]) => !isBlank(value));
const asCompared = (rows) =>
  new Map(rows.map((row) => [row.id, Object.fromEntries(withoutBlanks(row))]));

/** While versions still differ: nothing is pushed again, and all agree on what all understand. */
async function assertAtRest(server, phones) {
  const stored = await readServer(server, phones[0]);
  for (const phone of phones) {
    phone.network.requests.length = 0;
    await phone.sync.syncNow();
    assert.deepEqual([phone.network.requests.filter(isPush), await phone.waiting()], [[], 0]);
    const rows = new Map((await phone.rows()).map((row) => [row.id, row]));
    for (const [id, entry] of stored) {
      const row = rows.get(id);
      for (const field of versions[0].fields) assert.equal(row[field], entry[field] ?? null, field);
    }
  }
}

const isPush = (request) => request === 'POST /sync/push';

async function assertEqualToServer(phone, stored, invalid) {
  const parked = (await phone.db.read(listParked)).map(({ record }) => record.id);
  assert.deepEqual(parked.sort(), invalid.sort());
  const rows = (await phone.rows()).filter((row) => !parked.includes(row.id));
  const expected = [...stored.values()].map((entry) => ({ ...entry, sync_state: 'synced' }));
  assert.deepEqual(asCompared(rows), asCompared(expected));
}

/** An edit may lose only to one of the same field, and never to the value that it replaced. */
function assertNothingLost({ type, other_kind = null, edits, deletions, moves, clashing }, stored) {
  assert.ok(stored, 'an entry is missing');
  assert.deepEqual([stored.type, stored.other_kind ?? null], [type, other_kind]);
  assert.equal(RECORD_KINDS.entries.together(stored), undefined);
  const lastMove = moves.reduce((a, b) => (a.at && a.at + a.baby_id > b.at + b.baby_id ? a : b));
  assert.equal(stored.baby_id, lastMove.baby_id, 'an entry changed child unasked');
  const entry = asShown({ ...RECORD_KINDS.entries.blanks, ...stored });
  for (const { field, replaced } of edits) {
    if (clashing && RECORD_KINDS.entries.linked.includes(field)) continue;
    const rivals = edits.filter((edit) => edit.field === field).map((edit) => edit.value);
    // Two notes that were written apart are both kept, each on a line.
    const kept = field === 'note' ? (entry.note?.split('\n') ?? [null]) : [entry[field]];
    const isKept = kept.every((value) => rivals.includes(value)) && entry[field] !== replaced;
    assert.ok(isKept, `${field} was lost`);
  }
  const sawEveryWinner = (seen) =>
    movedAt(seen) === lastMove.at &&
    edits.every(({ field }) => (seen[field] ?? null) === entry[field]);
  if (deletions.length === 0) assert.equal(entry.deleted, false);
  else if (!clashing && deletions.some(sawEveryWinner)) assert.equal(entry.deleted, true);
}

/** A couple, and perhaps Mum's tablet, each on the version with that index. */
async function setUp(world, { server, mum, dad, tablet }) {
  await world.closePhones();
  await world.server.startAfresh(server);
  const phones = [
    await world.linked('Mum', MUM, 0, { version: versions[mum] }),
    await world.solo('Dad', 0, { version: versions[dad] }),
  ];
  await invite(...phones);
  await settle(...phones);
  if (tablet !== null) {
    phones.push(await world.phone({ version: versions[tablet] }));
    await phones[2].signIn(MUM);
  }
  return phones;
}

const { pageRecords } = LIMITS;
const setPageSize = (size) => versions.forEach((version) => (version.LIMITS.pageRecords = size));

test('whatever fails, on any versions, every phone ends equal to the server, with nothing lost', async (t) => {
  seedIds(t, seed);
  const world = await openWorld(t, { version: changingServer(versions) });

  async function survives(mix, clockErrors, pageSize, steps) {
    const phones = await setUp(world, mix);
    phones.forEach((phone, at) => (phone.clockErrorMs = clockErrors[at]));

    const storm = createStorm(world, phones, versions);
    // Tiny pages give a short story the pulls of many pages that a long log has.
    setPageSize(pageSize);
    await storm.play(steps).finally(() => setPageSize(pageRecords));
    await storm.calm();
    await settle(...phones);
    await assertAtRest(world.server, phones);

    await storm.updateAll();
    await settle(...phones);
    const stored = await readServer(world.server, phones[0]);
    const ledger = [...storm.ledger];
    for (const [at, phone] of phones.entries()) {
      assert.equal((await phone.log()).children.length, storm.countChildren());
      const invalid = ledger.filter(([, { isInvalid, author }]) => isInvalid && author === at);
      await assertEqualToServer(
        phone,
        stored,
        invalid.map(([id]) => id),
      );
    }
    for (const [id, record] of ledger) {
      if (!record.isInvalid) assertNothingLost(record, stored.get(id));
    }
    await storm.pairs.check(phones[0]);
  }

  const version = fc.constantFrom(0, 0, 1);
  const tablet = fc.option(version, { freq: 2 });
  const mix = fc.record({ server: version, mum: version, dad: version, tablet });
  const story = fc.array(anyStep, { maxLength: 80, size: 'max' });
  const clockErrors = fc.tuple(clockError, clockError, clockError);
  const pageSize = fc.constantFrom(pageRecords, 1);
  const property = fc.asyncProperty(mix, clockErrors, pageSize, story, survives);
  await fc.assert(property, { seed, numRuns });
});
