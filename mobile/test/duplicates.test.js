import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  combine,
  countMergePairs,
  duplicatesOf,
  findMergePairs,
  keepBoth,
  listMergePairs,
} from '../src/db/duplicates.js';
import { assertInStep, invite, MUM, openWorld, settle } from './support/family.js';

const at = (time) => `2027-01-06T${time}.000Z`;
const pairsOf = (device, { id }) => device.db.read((sql) => duplicatesOf(sql, id));
const answer = (device, write, ids) => device.db.write((sql) => write(sql, ids, device.now()));

async function apart(t) {
  const world = await openWorld(t);
  return { mum: await world.linked('Mum', MUM), dad: await world.solo('Dad') };
}

async function merge(mum, dad) {
  await invite(mum, dad);
  await settle(dad, mum);
  assert.equal(await dad.db.read(countMergePairs), null);
  await dad.db.write(findMergePairs);
  return dad.db.read(listMergePairs);
}

async function bothLogged(t) {
  const { mum, dad } = await (await openWorld(t)).couple();
  const hers = await mum.add({ started_at: at('03:00:00'), feed_kind: 'bottle', note: 'hungry' });
  const his = await dad.add({ started_at: at('03:02:00'), amount_ml: 120, note: 'burped' });
  await settle(mum, dad);
  return { mum, dad, hers, his };
}

test("only two parents' entries of one type within five minutes are offered", async (t) => {
  const { mum, dad } = await apart(t);
  const older = await mum.add({ started_at: at('01:00:00') });
  const newer = await dad.add({ started_at: at('01:05:00') });
  await mum.add({ started_at: at('02:00:00') });
  await dad.add({ started_at: at('02:05:01') });
  await mum.add({ started_at: at('03:00:00') });
  await mum.add({ started_at: at('03:01:00') });
  await dad.add({ started_at: at('03:01:00'), type: 'diaper' });
  assert.deepEqual(await merge(mum, dad), [[newer.id, older.id]]);
});

test("a merge's pairs are found once, and shrink with either parent's answers and edits", async (t) => {
  const { mum, dad } = await apart(t);
  for (const hour of ['01', '02', '03', '04']) {
    for (const parent of [mum, dad]) await parent.add({ started_at: at(`${hour}:00:00`) });
  }
  const [kept, combined, moved, open] = await merge(mum, dad);
  await answer(dad, keepBoth, kept);
  await answer(mum, combine, combined);
  await mum.edit(moved[0], { started_at: at('02:30:00') });
  // Only a second search would find these.
  for (const parent of [mum, dad]) await parent.add({ started_at: at('01:30:00') });
  await settle(mum, dad);
  await dad.reopen();
  await dad.db.write(findMergePairs);
  assert.deepEqual(
    [await dad.db.read(countMergePairs), await dad.db.read(listMergePairs)],
    [1, [open]],
  );
});

test('a merge of measurements alone has nothing to review', async (t) => {
  const { mum, dad } = await apart(t);
  await dad.add({ measured_on: '2026-11-08', weight_kg: 4.2 }, 'measurements');
  assert.deepEqual([await merge(mum, dad), await dad.db.read(countMergePairs)], [[], 0]);
});

test('"keep both" is remembered on both phones', async (t) => {
  const { mum, dad, hers, his } = await bothLogged(t);
  assert.deepEqual(await pairsOf(dad, his), [[his.id, hers.id]]);
  await answer(mum, keepBoth, [his.id, hers.id]);
  await settle(mum, dad);
  assert.deepEqual(await pairsOf(dad, his), []);
  assert.equal((await dad.rows()).filter((entry) => !entry.deleted).length, 2);
});

test('a combined feed is as long as it was logged', async (t) => {
  const { mum, dad, hers, his } = await bothLogged(t);
  await dad.edit(his.id, { started_at: at('03:02:00'), ended_at: at('03:17:00') });
  await settle(mum, dad);
  await answer(mum, combine, [hers.id, his.id]);
  const kept = (await mum.rows()).find((entry) => !entry.deleted);
  assert.deepEqual([kept.started_at, kept.ended_at], [at('03:00:00'), at('03:15:00')]);
});

test('two offline answers of "combine" leave one entry, with all that both held', async (t) => {
  const { mum, dad, hers, his } = await bothLogged(t);
  await answer(mum, combine, [hers.id, his.id]);
  await answer(dad, combine, [his.id, hers.id]);
  await settle(mum, dad);
  await assertInStep(mum, dad);
  const [kept, ...others] = (await mum.rows()).filter((entry) => !entry.deleted);
  assert.deepEqual(others, []);
  assert.equal(kept.id, [hers.id, his.id].sort()[0]);
  assert.deepEqual(
    [kept.started_at, kept.feed_kind, kept.amount_ml],
    [at('03:00:00'), 'bottle', 120],
  );
  assert.deepEqual(kept.note.split('\n').sort(), ['burped', 'hungry']);
});
