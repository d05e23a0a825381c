import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addChild,
  bringBack,
  deleteChild,
  makeOneChild,
  putAway,
  showChild,
} from '../src/db/children.js';
import { moveEntry } from '../src/db/moveEntry.js';
import { forChild } from '../src/db/rows.js';
import { endSleep, logEntry, startSleep } from '../src/db/taps.js';
import { childAddedTwice, childrenOnHome } from '../src/domain/children.js';
import { answersOf } from './support/answers.js';
import { assertInStep, openWorld, settle } from './support/family.js';

const SEOU = { name: 'Seo-u', birth_date: '2026-10-08', sex: 'male' };

const write = (phone, job, ...values) => phone.db.write((sql) => job(sql, ...values, phone.now()));
const show = (phone, { id }) => phone.db.write((sql) => showChild(sql, id));
const namesOn = async (phone) => childrenOnHome(await phone.log()).map(({ name }) => name);
const idsShownOn = async (phone) => (await answersOf(phone).shown()).map(({ id }) => id);

async function twins(t) {
  const { mum, dad } = await (await openWorld(t)).couple();
  const [first, second] = [(await mum.log()).baby, await write(dad, addChild, SEOU)];
  await settle(dad, mum);
  return { mum, dad, first, second };
}

test('each phone keeps its own child on screen, and a tap is for that child', async (t) => {
  const { mum, dad, first, second } = await twins(t);
  await show(dad, second);
  const [hers, his] = [await mum.add({ type: 'diaper' }), await dad.add({ type: 'diaper' })];
  await settle(mum, dad);
  await assertInStep(mum, dad);
  assert.deepEqual([hers.baby_id, his.baby_id], [first.id, second.id]);
  assert.deepEqual([await idsShownOn(mum), await idsShownOn(dad)], [[hers.id], [his.id]]);
  assert.deepEqual(await answersOf(mum).pairsOf(hers.id), []);
  assert.deepEqual((await answersOf(mum).combine([hers.id, his.id])).ids, []);
  await dad.reopen();
  assert.equal((await dad.log()).baby.id, second.id);
});

test("putting the second twin down ends neither's sleep, and no move opens two", async (t) => {
  const { mum, first, second } = await twins(t);
  const tapFor = (child, job, ...values) =>
    mum.db.write((sql) => job(forChild(sql, child.id), ...values, mum.now()));
  const [hers] = (await tapFor(first, startSleep)).entries;
  const [his] = (await tapFor(second, startSleep)).entries;
  await assert.rejects(write(mum, moveEntry, his.id, first.id), { code: 'sleep_already_open' });
  await tapFor(second, endSleep, 'mum');
  assert.equal((await mum.find(hers.id)).ended_at, null);
  assert.notEqual((await mum.find(his.id)).ended_at, null);
});

test("a move and the partner's edit both stand, and an edit alone moves nothing", async (t) => {
  const { mum, dad, first, second } = await twins(t);
  const [{ id }] = (await write(mum, logEntry, 'feed')).entries;
  await settle(mum, dad);
  await write(mum, moveEntry, id, second.id);
  await dad.edit(id, { amount_ml: 90, baby_id: first.id });
  await settle(dad, mum);
  await assertInStep(mum, dad);
  const { baby_id, amount_ml } = await dad.find(id);
  assert.deepEqual([baby_id, amount_ml], [second.id, 90]);
});

test('a child is put away and brought back, and never leaves a screen by itself', async (t) => {
  const { mum, dad, first, second } = await twins(t);
  await write(mum, putAway, first.id);
  await assert.rejects(write(mum, putAway, second.id), { code: 'last_child' });
  await settle(mum, dad);
  assert.deepEqual([await namesOn(mum), await namesOn(dad)], [['Seo-u'], [first.name, 'Seo-u']]);
  await write(mum, bringBack, first.id);
  assert.deepEqual(await namesOn(mum), [first.name, 'Seo-u']);
});

test('only a child with no records is deleted, and one that the partner logged for comes back', async (t) => {
  const { mum, dad, first, second } = await twins(t);
  await dad.add({ baby_id: second.id });
  await assert.rejects(write(dad, deleteChild, second.id), { code: 'child_has_records' });
  await assert.rejects(write(mum, deleteChild, first.id), { code: 'first_child' });
  await write(mum, deleteChild, second.id);
  assert.deepEqual(await namesOn(mum), [first.name]);
  await settle(mum, dad);
  assert.deepEqual([await namesOn(mum), await namesOn(dad)], Array(2).fill([first.name, 'Seo-u']));
});

test('making two profiles one brings back nothing deleted, and leaves nothing behind', async (t) => {
  const { mum, dad, second } = await twins(t);
  const again = await write(mum, addChild, SEOU);
  const [wrong, deleted] = [
    await mum.add({ baby_id: again.id }),
    await mum.add({ baby_id: again.id }),
  ];
  await mum.edit(deleted.id, { deleted: true });
  await settle(mum, dad);
  await dad.edit(wrong.id, { deleted: true });
  await write(mum, makeOneChild, [second, again]);
  await settle(mum, dad);
  await assertInStep(mum, dad);
  assert.deepEqual(
    (await mum.rows()).map((row) => [row.baby_id, row.deleted]),
    Array(2).fill([second.id, true]),
  );
});

test('a log holds six children', async (t) => {
  const phone = await (await openWorld(t)).solo('Mum');
  for (let count = 2; count <= 6; count += 1)
    await write(phone, addChild, { ...SEOU, name: `No. ${count}` });
  await assert.rejects(write(phone, addChild, SEOU), { code: 'children_full' });
});

test('a child that both parents added is made one, with the records of both', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  const ids = [];
  for (const [phone, name] of [
    [mum, 'Seo-u'],
    [dad, 'seo-u '],
  ]) {
    await show(phone, await write(phone, addChild, { ...SEOU, name }));
    ids.push((await phone.add()).id);
  }
  await settle(mum, dad);
  await write(dad, makeOneChild, childAddedTwice((await dad.log()).children));
  await settle(dad, mum);
  await assertInStep(mum, dad);
  assert.equal((await dad.log()).children.length, 2);
  assert.deepEqual((await idsShownOn(dad)).sort(), ids.sort());
});
