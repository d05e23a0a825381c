import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addChild, makeOneChild } from '../src/db/children.js';
import { findMergePairs, listMergePairs } from '../src/db/duplicates.js';
import { listSetAside } from '../src/db/account/setAside.js';
import { moveEntry } from '../src/db/moveEntry.js';
import { NEW_CHILD } from '../src/domain/import/children.js';
import { assertInStep, invite, MUM, openWorld, settle } from './support/family.js';
import { importChildren, liveRecords } from './support/importing.js';
import { BABY } from './support/log.js';
import { exportOf, mergeAgain, undo } from './support/steps.js';

process.env.TZ = 'UTC';

const TEN = '2026-03-02T10:00:00.000Z';
const AMOUNTS = { Ann: 100, Bo: 200 };

/** Another app's export, in which each of these twins is fed in the same minute. */
const twinsFile = (...names) => ({
  'formula.csv': [
    'Baby,Time,Amount',
    ...names.map((name) => `${name},2026-03-02 10:00,${AMOUNTS[name]} ml`),
  ].join('\n'),
});

const importTwins = (phone, ...names) => importChildren(phone.db, twinsFile(...names));

async function parentOf(world, who, names) {
  const phone = await world.phone();
  await phone.onboard(who, { ...BABY, name: names[0] });
  for (const name of names.slice(1))
    await phone.db.write((sql) => addChild(sql, { ...BABY, name }, phone.now()));
  if (who === 'Mum') await phone.signIn(MUM);
  return phone;
}

const idOf = async (phone, name) =>
  (await phone.log()).children.find((child) => child.name === name).id;

/** Each child's amounts, by name. */
async function fedOn(phone) {
  const entries = await liveRecords(phone.db);
  const amountsOf = ({ id }) =>
    entries.filter((entry) => entry.baby_id === id).map((entry) => entry.amount_ml);
  return Object.fromEntries(
    (await phone.log()).children.map((child) => [child.name, amountsOf(child)]),
  );
}

async function join(mum, dad, options) {
  await settle(mum);
  await invite(mum, dad, options);
  await settle(dad, mum);
}

const MERGES = {
  'the same twins in the other order': [
    ['Ann', 'Bo'],
    ['Bo', 'Ann'],
  ],
  'one twin each': [['Ann'], ['Bo']],
  'one twin, and both': [['Ann'], ['Bo', 'Ann']],
};

for (const [what, [hers, his]] of Object.entries(MERGES)) {
  for (const merge of [true, false]) {
    test(`parents who imported ${what} end with each row once: ${merge ? 'at once' : 'later'}`, async (t) => {
      const world = await openWorld(t);
      const [mum, dad] = [await parentOf(world, 'Mum', hers), await parentOf(world, 'Dad', his)];
      await importTwins(mum, ...hers);
      await importTwins(dad, ...his);
      const before = await fedOn(mum);
      const pairing = hers.includes('Bo') ? {} : { [await idOf(dad, 'Bo')]: null };
      const addAside = async () => {
        const [{ id }] = await dad.db.read(listSetAside);
        await dad.account.mergeSetAside(id, { pairing });
        await settle(dad, mum);
      };
      await join(mum, dad, { merge, pairing });
      if (!merge) await addAside();
      assert.deepEqual(await fedOn(mum), { Ann: [100], Bo: [200] });

      await undo(dad);
      await settle(dad, mum);
      assert.deepEqual(await fedOn(mum), before);
      await addAside();
      assert.deepEqual(await fedOn(mum), { Ann: [100], Bo: [200] });
      await assertInStep(mum, dad);
      assert.equal((await importTwins(mum, 'Ann', 'Bo')).records, 0);
    });
  }
}

const SINCE = {
  'nothing more': [() => {}, ['Ann']],
  'a feed for that child': [(phone, id) => phone.add({ baby_id: id }), ['Ann', 'Bo']],
  'a new name': [(phone, id) => phone.edit(id, { name: 'Bora' }, 'babies'), ['Ann', 'Bora']],
};

for (const [what, [act, names]] of Object.entries(SINCE)) {
  test(`Undo of a merge that added a child, after ${what}`, async (t) => {
    const world = await openWorld(t);
    const [mum, dad] = [
      await parentOf(world, 'Mum', ['Ann']),
      await parentOf(world, 'Dad', ['Ann', 'Bo']),
    ];
    const bo = await idOf(dad, 'Bo');
    await dad.add({ baby_id: bo, amount_ml: 200 });
    await join(mum, dad);
    world.server.advanceClock(1000);
    await act(mum, bo);
    await settle(mum, dad);
    await undo(dad);
    await settle(dad, mum);
    assert.deepEqual(Object.keys(await fedOn(mum)), names);
    await mergeAgain(dad);
    assert.ok((await fedOn(dad))[names[1] ?? 'Bo'].includes(200));
  });
}

test("a merge's likely duplicates are found for every child, and never between twins", async (t) => {
  const world = await openWorld(t);
  const [mum, dad] = [
    await parentOf(world, 'Mum', ['Ann', 'Bo']),
    await parentOf(world, 'Dad', ['Ann', 'Bo']),
  ];
  const feed = async (phone, name) =>
    (await phone.add({ started_at: TEN, baby_id: await idOf(phone, name) })).id;
  await feed(mum, 'Ann');
  const pair = [await feed(mum, 'Bo'), await feed(dad, 'Bo')];
  await join(mum, dad);
  await dad.db.write(findMergePairs);
  assert.deepEqual(
    (await dad.db.read(listMergePairs)).map((ids) => ids.sort()),
    [pair.sort()],
  );
});

for (const right of ['Bo', 'Cy']) {
  test(`a wrong pairing is put right by Undo and another merge: ${right}`, async (t) => {
    const world = await openWorld(t);
    const [mum, dad] = [
      await parentOf(world, 'Mum', ['Ann', 'Bo']),
      await parentOf(world, 'Dad', ['Cy']),
    ];
    const cy = await idOf(dad, 'Cy');
    await dad.add({ amount_ml: 300 });
    await join(mum, dad, { pairing: { [cy]: await idOf(mum, 'Ann') } });
    await undo(dad);
    await settle(dad, mum);
    const [{ id }] = await dad.db.read(listSetAside);
    await dad.account.mergeSetAside(id, {
      pairing: { [cy]: right === 'Bo' ? await idOf(mum, 'Bo') : null },
    });
    await settle(dad, mum);
    assert.deepEqual(await fedOn(mum), { Ann: [], Bo: [], [right]: [300] });
    const told = (await mum.standing()).notices.find(({ topic }) => topic === 'partner_brought');
    assert.deepEqual(told.children, right === 'Cy' ? [cy] : undefined);

    await undo(dad);
    await settle(dad, mum);
    assert.deepEqual(await fedOn(mum), { Ann: [], Bo: [] });
  });
}

test('our own export, imported for the wrong child and undone, comes in for the right one', async (t) => {
  const world = await openWorld(t);
  const [mum, gran] = [
    await parentOf(world, 'Mum', ['Ann', 'Bo']),
    await parentOf(world, 'Gran', ['Cy']),
  ];
  await gran.add({ amount_ml: 300, started_at: TEN });
  const files = await exportOf(gran);
  await importChildren(mum.db, files, { cy: { choice: await idOf(mum, 'Ann') } });
  await settle(mum);
  await undo(mum);
  await importChildren(mum.db, files, { cy: { choice: NEW_CHILD } });
  await settle(mum);
  assert.deepEqual(await fedOn(mum), { Ann: [], Bo: [], Cy: [300] });
});

test('a twin whom both parents added and imported for has each row once, when made one', async (t) => {
  const world = await openWorld(t);
  const [mum, dad] = [await parentOf(world, 'Mum', ['Ann']), await parentOf(world, 'Dad', ['Ann'])];
  await join(mum, dad);
  for (const phone of [mum, dad]) {
    await phone.db.write((sql) => addChild(sql, { ...BABY, name: 'Bo' }, phone.now()));
    await importTwins(phone, 'Ann', 'Bo');
  }
  await settle(mum, dad);
  const twice = (await mum.log()).children.slice(1);
  await mum.db.write((sql) => makeOneChild(sql, twice, mum.now()));
  await settle(mum, dad);
  assert.deepEqual(await fedOn(dad), { Ann: [100], Bo: [200] });
  await undo(mum);
  assert.deepEqual(await fedOn(mum), { Ann: [100], Bo: [200] });
  assert.equal((await importTwins(dad, 'Ann', 'Bo')).records, 0);
});

test("a join without a merge keeps a twin's imported rows, whose ids the log's child has too", async (t) => {
  const world = await openWorld(t);
  const [mum, dad] = [await parentOf(world, 'Mum', ['Ann']), await parentOf(world, 'Dad', ['Bo'])];
  await importTwins(mum, 'Ann');
  await mum.edit((await mum.ids())[0], { note: 'her own now' });
  await importTwins(dad, 'Bo');
  await join(mum, dad, { merge: false });
  const [{ id, baby }] = await dad.db.read(listSetAside);
  await dad.account.mergeSetAside(id, { pairing: { [baby.id]: null } });
  await settle(dad, mum);
  assert.deepEqual(await fedOn(mum), { Ann: [100], Bo: [200] });
});

test('a wrong pairing, its Undo and the right pairing double no imported row', async (t) => {
  const world = await openWorld(t);
  const [mum, dad] = [
    await parentOf(world, 'Mum', ['Ann']),
    await parentOf(world, 'Dad', ['Annie']),
  ];
  await importTwins(mum, 'Ann');
  const own = await idOf(dad, 'Annie');
  await importChildren(dad.db, twinsFile('Ann'), { ann: own });
  await join(mum, dad, { merge: true, pairing: { [own]: null } });
  assert.deepEqual(await fedOn(mum), { Ann: [100], Annie: [100] });
  await undo(dad);
  const [{ id }] = await dad.db.read(listSetAside);
  await dad.account.mergeSetAside(id, { pairing: { [own]: await idOf(mum, 'Ann') } });
  await settle(dad, mum);
  assert.deepEqual(await fedOn(mum), { Ann: [100] });
});

test('a move that was made out of the log comes with the merge, and goes with its Undo', async (t) => {
  const world = await openWorld(t);
  const [mum, dad] = [
    await parentOf(world, 'Mum', ['Ann', 'Bo']),
    await parentOf(world, 'Dad', ['Ann']),
  ];
  const { id } = await mum.add({ amount_ml: 70 });
  await join(mum, dad);
  await dad.account.leave();
  const bo = await idOf(dad, 'Bo');
  await dad.db.write((sql) => moveEntry(sql, id, bo, dad.now()));
  await join(mum, dad, { merge: true });
  assert.deepEqual(await fedOn(mum), { Ann: [], Bo: [70] });
  await undo(dad);
  await settle(dad, mum);
  assert.deepEqual(await fedOn(mum), { Ann: [70], Bo: [] });
});
