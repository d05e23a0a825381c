import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@baby-log/core';
import { readDeleted } from '../src/db/deleted.js';
import { logEntry, undoTap } from '../src/db/taps.js';
import { answersOf } from './support/answers.js';
import { openWorld, settle } from './support/family.js';
import { bring, huckleberry, undo } from './support/steps.js';
import { openLog } from './support/log.js';
import { readsOfEntries } from './support/plans.js';

const listedOn = async (device) =>
  (await answersOf(device).deleted()).map(({ record }) => record.id);

test('either parent brings back an entry or a measurement, whole, the latest listed first', async (t) => {
  const { server, couple } = await openWorld(t);
  const { mum, dad } = await couple();
  const feed = await mum.add({ amount_ml: 120 });
  const weight = await mum.add({ measured_on: '2026-11-08', weight_kg: 4.2 }, 'measurements');
  await mum.edit(feed.id, { deleted: true });
  server.advanceClock(MINUTE_MS);
  await mum.edit(weight.id, { deleted: true }, 'measurements');
  await settle(mum, dad);
  assert.deepEqual(await listedOn(dad), [weight.id, feed.id]);

  await answersOf(dad).restore(feed.id);
  await answersOf(dad).restore(weight.id, 'measurements');
  await settle(dad, mum);
  assert.deepEqual(await listedOn(mum), []);
  assert.equal((await answersOf(mum).shown())[0].amount_ml, 120);
  assert.equal((await mum.find(weight.id, 'measurements')).deleted, false);
});

test('an entry is listed for 30 days from its deletion, however old it is', async (t) => {
  const { server, solo } = await openWorld(t);
  const mum = await solo('Mum');
  const { id } = await mum.add();
  server.advanceClock(100 * DAY_MS);
  await mum.edit(id, { deleted: true });
  server.advanceClock(30 * DAY_MS - MINUTE_MS);
  assert.deepEqual(await listedOn(mum), [id]);
  server.advanceClock(2 * MINUTE_MS);
  assert.deepEqual(await listedOn(mum), []);
});

test('what an undone tap or import took back is listed on neither phone', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  const tap = await mum.db.write((sql) => logEntry(sql, 'feed', mum.now()));
  await mum.db.write((sql) => undoTap(sql, tap, mum.now()));
  await bring(mum, huckleberry('Growth,2026-03-02 09:00,,,4.2kg'));
  await undo(mum);
  await settle(mum, dad);
  assert.deepEqual([await listedOn(mum), await listedOn(dad)], [[], []]);
  assert.deepEqual(await answersOf(dad).shown(), []);
});

test("an undone tap that the partner's edit brought back is listed once it is deleted", async (t) => {
  const { server, couple } = await openWorld(t);
  const { mum, dad } = await couple();
  const tap = await mum.db.write((sql) => logEntry(sql, 'feed', mum.now()));
  const [{ id }] = tap.entries;
  await settle(mum, dad);
  await mum.db.write((sql) => undoTap(sql, tap, mum.now()));
  server.advanceClock(MINUTE_MS);
  await dad.edit(id, { amount_ml: 90 });
  await settle(mum, dad);
  await mum.edit(id, { deleted: true });
  assert.deepEqual(await listedOn(mum), [id]);
});

test('a deleted sleep does not come back to run beside another', async (t) => {
  const mum = await (await openWorld(t)).solo('Mum');
  const { id } = await mum.add({ type: 'sleep' });
  await mum.edit(id, { deleted: true });
  await mum.add({ type: 'sleep' });
  await assert.rejects(answersOf(mum).restore(id), { code: 'sleep_already_open' });
});

test('the list reads deleted entries along their own index', async () => {
  const reads = await readsOfEntries(await openLog(), (sql) => readDeleted(sql, 30, Date.now()));
  assert.match(
    reads.join(),
    /^SEARCH entries USING INDEX entries_deleted \(log_id=\? AND updated_at>\?\)$/,
  );
});
