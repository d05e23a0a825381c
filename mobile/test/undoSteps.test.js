import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, HOUR_MS, toInstant } from '@baby-log/core';
import { readDeleted, restore } from '../src/db/deleted.js';
import { combine, keepBoth } from '../src/db/duplicates.js';
import { findEntry } from '../src/db/entries.js';
import { listSetAside } from '../src/db/account/setAside.js';
import { assertInStep, invite, MUM, openWorld, settle } from './support/family.js';
import { liveRecords, NOW } from './support/importing.js';
import {
  amounts,
  bottle,
  bring,
  exportOf,
  huckleberry,
  mergeAgain,
  stepsOn,
  undo,
} from './support/steps.js';

process.env.TZ = 'UTC';

const THREE = huckleberry(bottle(10, 100), bottle(11, 110), bottle(12, 120));
const TEN = '2026-03-02T10:01:00.000Z';

const counts = (going, staying, reverted = 0) => ({ going, staying, reverted });
const asideOn = async (phone) => (await phone.db.read(listSetAside)).map((log) => log.records);
const deletedOn = async (phone) =>
  (await phone.db.read((sql) => readDeleted(sql, 10, phone.now()))).map(({ record }) => record.id);
const answer = (phone, job, ...given) => phone.db.write((sql) => job(sql, ...given, phone.now()));

async function solos(t) {
  const world = await openWorld(t);
  return { world, mum: await world.linked('Mum', MUM, 0), dad: await world.solo('Dad') };
}

async function join(mum, dad, options) {
  await settle(mum);
  await invite(mum, dad, options);
  await settle(dad, mum);
}

async function assertBothHave(expected, ...phones) {
  await settle(...phones);
  assert.deepEqual(await amounts(phones[0]), expected);
  await assertInStep(...phones);
}

const BOTH_BRING = {
  "Mum imports Dad's export": async (mum, dad) => {
    for (const ml of [100, 110, 120])
      await dad.add({ amount_ml: ml, started_at: toInstant(NOW - DAY_MS + ml * 1000) });
    await bring(mum, await exportOf(dad));
  },
  'both import one file': async (mum, dad) => {
    await bring(mum, THREE);
    await bring(dad, THREE);
  },
};

for (const [how, bothBring] of Object.entries(BOTH_BRING)) {
  describe(how, () => {
    test('and he merges: the records stay until both have undone, and are then his', async (t) => {
      const { mum, dad } = await solos(t);
      await bothBring(mum, dad);
      await join(mum, dad);
      assert.deepEqual(await undo(mum), counts(0, 3));
      await assertBothHave([100, 110, 120], mum, dad);

      assert.deepEqual(await undo(dad), counts(3, 0));
      await assertBothHave([], dad, mum);
      assert.deepEqual(await asideOn(dad), [3]);
    });

    test('and both undo while apart: the records go, and he has them', async (t) => {
      const { mum, dad } = await solos(t);
      await bothBring(mum, dad);
      await join(mum, dad);
      assert.deepEqual([await undo(mum), await undo(dad)], [counts(0, 3), counts(0, 3)]);
      await assertBothHave([], mum, dad);
      await mergeAgain(dad);
      await assertBothHave([100, 110, 120], dad, mum);
    });

    test('and he declines the merge: her Undo leaves him his own', async (t) => {
      const { mum, dad } = await solos(t);
      await bothBring(mum, dad);
      await join(mum, dad, { merge: false });
      await undo(mum);
      await assertBothHave([], mum, dad);
      await mergeAgain(dad);
      await assertBothHave([100, 110, 120], dad, mum);
    });
  });
}

/** One feed, logged by each before they shared. Either may have the lower id. */
async function loggedTwice(t, first) {
  const { world, ...parents } = await solos(t);
  const entries = {};
  for (const name of first === 'mum' ? ['mum', 'dad'] : ['dad', 'mum']) {
    entries[name] = await parents[name].add({ started_at: TEN });
    world.server.advanceClock(1000);
  }
  await join(parents.mum, parents.dad);
  world.server.advanceClock(1000);
  return { ...parents, hers: entries.mum.id, his: entries.dad.id };
}

for (const first of ['mum', 'dad']) {
  for (const isApart of [false, true]) {
    const when = `${isApart ? 'apart' : 'together'}, ${first} first`;
    test(`what Mum types on a combined feed outlives Dad's Undo: ${when}`, async (t) => {
      const { mum, dad, hers, his } = await loggedTwice(t, first);
      await answer(mum, combine, [hers, his], {});
      await mum.edit(hers, { amount_ml: 120, note: 'drank well' });
      if (!isApart) await settle(mum, dad);
      await undo(dad);
      await settle(dad, mum);
      const { amount_ml, note, deleted } = await dad.db.read((sql) => findEntry(sql, hers));
      assert.deepEqual([amount_ml, note, deleted], [120, 'drank well', false]);
      await assertInStep(mum, dad);
    });
  }
}

for (const isApart of [false, true]) {
  test(`a feed stays whose duplicate Mum has deleted: ${isApart ? 'apart' : 'together'}`, async (t) => {
    const { mum, dad, hers, his } = await loggedTwice(t, 'mum');
    await mum.edit(hers, { deleted: true });
    if (!isApart) await settle(mum, dad);
    assert.deepEqual(await undo(dad), isApart ? counts(1, 0) : counts(0, 1));
    await assertBothHave([null], dad, mum);
    assert.equal((await mum.find(his)).deleted, false);
  });
}

describe('a later export that only ends a sleep', () => {
  const start = toInstant(NOW - HOUR_MS);
  const [running, ended] = ['', toInstant(NOW)].map((end) => `Sleep,${start},${end}`);
  const endsOn = async (phone) => (await liveRecords(phone.db)).map((entry) => entry.ended_at);

  async function afterBoth(t) {
    const { mum, dad } = await (await openWorld(t, { now: () => NOW })).couple();
    await bring(mum, huckleberry(running));
    await bring(mum, huckleberry(ended));
    await settle(mum, dad);
    return { mum, dad };
  }

  test('has an Undo that takes only the end', async (t) => {
    const { mum, dad } = await afterBoth(t);
    assert.deepEqual(await undo(mum), counts(0, 0, 1));
    await settle(mum, dad);
    assert.deepEqual(await endsOn(dad), [null]);
    assert.deepEqual(await undo(mum), counts(1, 0));
  });

  test('keeps the sleep when the first is undone', async (t) => {
    const { mum } = await afterBoth(t);
    assert.deepEqual(await undo(mum, 1), counts(0, 1));
    assert.deepEqual(await endsOn(mum), [toInstant(NOW)]);
    assert.deepEqual(await undo(mum), counts(1, 0));
  });

  test('leaves the end for as long as a third export holds it', async (t) => {
    const { mum } = await afterBoth(t);
    await bring(mum, huckleberry(ended, bottle(10, 100)));
    assert.deepEqual(await undo(mum, 1), counts(0, 0));
    assert.deepEqual(await undo(mum), counts(1, 1, 1));
    assert.deepEqual(await endsOn(mum), [null]);
  });
});

const ANSWERS = { 'Keep both': (ids) => [keepBoth, [ids]], Combine: (ids) => [combine, ids, {}] };

for (const [name, answerOf] of Object.entries(ANSWERS)) {
  for (const isApart of [false, true]) {
    test(`${name} keeps no row of a wrong file: ${isApart ? 'apart' : 'together'}`, async (t) => {
      const { mum, dad } = await (await openWorld(t)).couple();
      const own = await dad.add({ started_at: TEN });
      await bring(mum, huckleberry(bottle(10, 100, 'Jo', 'not ours')));
      await settle(mum, dad);
      await answer(dad, ...answerOf(await dad.ids()));
      if (!isApart) await settle(dad, mum);
      assert.deepEqual(await undo(mum), counts(1, 0));
      await assertBothHave([null], mum, dad);
      const { id, note, recorded_by } = await dad.db.read((sql) => findEntry(sql, own.id));
      assert.deepEqual([id, note, recorded_by], [own.id, null, own.recorded_by]);
    });
  }
}

for (const order of [1, -1]) {
  const inOrder = (...phones) => (order > 0 ? phones : phones.reverse());

  for (const hours of [1, -1]) {
    test(`Mum's Undo leaves what Dad imported while apart: ${hours} h, ${order}`, async (t) => {
      const { mum, dad } = await (await openWorld(t)).couple();
      dad.clockErrorMs = hours * HOUR_MS;
      await bring(mum, THREE);
      await bring(dad, huckleberry(bottle(10, 100), bottle(11, 110)));
      await undo(mum);
      await assertBothHave([100, 110], ...inOrder(mum, dad));
      assert.deepEqual(await undo(dad), counts(2, 0));
      await assertBothHave([], ...inOrder(mum, dad));
    });
  }

  for (const step of ['import', 'merge']) {
    for (const isRepeated of [true, false]) {
      const what = `${isRepeated ? 'undoes and repeats' : 'undoes'} his ${step}`;
      test(`a row that Mum deletes stays deleted while Dad ${what}: ${order}`, async (t) => {
        const { world, mum, dad } = await solos(t);
        if (step === 'merge') await dad.add({ amount_ml: 100 });
        await join(mum, dad);
        const repeat = () =>
          step === 'merge' ? mergeAgain(dad) : bring(dad, huckleberry(bottle(10, 100)));
        if (step === 'import') await repeat();
        await settle(dad, mum);
        const [id] = await mum.ids();
        world.server.advanceClock(1000);
        await mum.edit(id, { deleted: true });
        world.server.advanceClock(HOUR_MS);
        await undo(dad);
        if (isRepeated) await repeat();
        await assertBothHave([], ...inOrder(mum, dad));
        assert.deepEqual(await deletedOn(dad), [id]);

        await answer(mum, restore, 'entries', id);
        await assertBothHave([100], ...inOrder(mum, dad));
      });
    }
  }
}

for (const when of ['before', 'after']) {
  test(`an amount corrected ${when} a merge outlives its Undo and an older export`, async (t) => {
    const { mum, dad } = await solos(t);
    const { id } = await dad.add({ amount_ml: 60 });
    const older = await exportOf(dad);
    if (when === 'before') await dad.edit(id, { amount_ml: 160 });
    await join(mum, dad);
    if (when === 'after') await dad.edit(id, { amount_ml: 160 });
    assert.deepEqual(await undo(dad), when === 'before' ? counts(1, 0) : counts(0, 1));
    await settle(dad, mum);
    await bring(mum, older);
    await settle(mum, dad);
    await mergeAgain(dad);
    await assertBothHave([160], dad, mum);
  });
}

test('each step of the last 30 days is listed, and has its own Undo', async (t) => {
  const { world, mum, dad } = await solos(t);
  await dad.add({ amount_ml: 1 });
  await join(mum, dad);
  world.server.advanceClock(10 * DAY_MS);
  await bring(dad, huckleberry(bottle(10, 100)));
  await bring(dad, huckleberry(bottle(20, 200)));
  await dad.account.dismissNotice('imported');
  const listed = async () => (await stepsOn(dad)).map(({ how, name }) => [how, name]);
  const imported = ['imported', 'Huckleberry'];
  assert.deepEqual(await listed(), [imported, imported, ['merged', (await mum.log()).baby.name]]);

  await undo(dad, 1);
  assert.deepEqual(await amounts(dad), [200, 1]);
  world.server.advanceClock(21 * DAY_MS);
  assert.deepEqual(await listed(), [imported]);
});

test('records that a step has held for 30 days are not written again by the next', async (t) => {
  const { world, mum } = await solos(t);
  await bring(mum, THREE);
  await settle(mum);
  world.server.advanceClock(32 * DAY_MS);
  await bring(mum, huckleberry(bottle(10, 100), bottle(11, 110), bottle(12, 120), bottle(13, 130)));
  assert.equal(await mum.waiting(), 1);
  assert.deepEqual(await undo(mum), counts(1, 0));
});

test("a merge brings the joiner's Recently deleted, and its Undo takes that back", async (t) => {
  const { mum, dad } = await solos(t);
  await dad.add({ amount_ml: 1 });
  const { id } = await dad.edit((await dad.add({ amount_ml: 2 })).id, { deleted: true });
  await join(mum, dad);
  assert.deepEqual([await deletedOn(mum), await amounts(mum)], [[id], [1]]);

  await undo(dad);
  await settle(dad, mum);
  assert.deepEqual(await deletedOn(mum), []);
  assert.equal((await dad.db.read(listSetAside))[0].wasMerged, true);
  await mergeAgain(dad);
  await assertBothHave([1], dad, mum);
  await answer(mum, restore, 'entries', (await deletedOn(mum))[0]);
  await assertBothHave([1, 2], mum, dad);
});
