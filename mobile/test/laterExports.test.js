import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, toInstant } from '@baby-log/core';
import { duplicatesOf, findMergePairs, keepOne, listMergePairs } from '../src/db/duplicates.js';
import { authorOf } from '../src/domain/members.js';
import { assertInStep, DAD, invite, MUM, openWorld, settle } from './support/family.js';
import { liveRecords } from './support/importing.js';
import { amounts, bottle, bring, exportOf, huckleberry, undo } from './support/steps.js';

process.env.TZ = 'UTC';

const solo = async (t) => (await openWorld(t)).solo('Mum', 0);
const outcome = ({ records, corrected, moved }) => [records, corrected, moved];
const sorted = async (phone) => (await amounts(phone)).sort((a, b) => a - b);

test('a correction is taken unless a parent has overruled it, and never from an older export', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  const first = huckleberry(bottle(10, 100, '', 'spat up'), bottle(11, 110), bottle(12, 120));
  await bring(mum, first);
  const [, second, third] = await liveRecords(mum.db);
  await mum.edit(second.id, { amount_ml: 5 });
  await mum.edit(third.id, { note: 'hers' });
  await settle(mum, dad);

  const later = huckleberry(bottle(10, 90), bottle(11, 115), bottle(12, 125), bottle(13, 130));
  assert.deepEqual(outcome(await bring(dad, later)), [1, 2, 0]);
  assert.deepEqual(outcome(await bring(dad, first)), [0, 0, 0]);
  await settle(dad, mum);
  const values = async () => (await liveRecords(mum.db)).map((row) => [row.amount_ml, row.note]);
  assert.deepEqual(await values(), [
    [90, null],
    [5, null],
    [125, 'hers'],
    [130, null],
  ]);

  await undo(dad);
  await undo(dad);
  await settle(dad, mum);
  assert.deepEqual(await values(), [
    [100, 'spat up'],
    [5, null],
    [120, 'hers'],
  ]);
  await assertInStep(mum, dad);
});

test('the same file in another zone moves nothing', async (t) => {
  const mum = await solo(t);
  const files = huckleberry(bottle(10, 100), 'Sleep,2026-03-02 11:00,2026-03-02 12:00');
  await bring(mum, files);
  process.env.TZ = 'Asia/Seoul';
  t.after(() => (process.env.TZ = 'UTC'));
  assert.deepEqual(outcome(await bring(mum, files)), [0, 0, 0]);
});

const MOVES = {
  'by 20 minutes': bottle('10:20', 100),
  'by 20 minutes, with another amount': bottle('09:40', 105),
  'from morning to evening': bottle(22, 100),
  'to another milk': bottle(10, 100).replace('Formula', 'Breast Milk'),
};

for (const [how, row] of Object.entries(MOVES)) {
  test(`a row that was moved ${how} is offered for review, on both phones`, async (t) => {
    const { mum, dad } = await (await openWorld(t)).couple();
    const around = [bottle('07', 70), bottle(13, 130)];
    await bring(mum, huckleberry(...around, bottle(10, 100)));
    const before = await mum.ids();
    assert.deepEqual(outcome(await bring(mum, huckleberry(...around, row))), [1, 0, 1]);
    const added = (await mum.ids()).find((id) => !before.includes(id));
    await mum.db.write((sql) => findMergePairs(sql, 'imported'));
    const [pair, ...others] = await mum.db.read((sql) => listMergePairs(sql, 'imported'));
    assert.deepEqual([pair.toSorted(), others], [[added, before[1]].sort(), []]);

    await settle(mum, dad);
    assert.deepEqual(await dad.db.read((sql) => duplicatesOf(sql, added)), [pair]);
    await dad.db.write((sql) => keepOne(sql, pair, added, dad.now()));
    await settle(dad, mum);
    // The feed must not be left with no entry.
    await undo(mum);
    assert.equal((await amounts(mum)).length, 3);
  });
}

test('a row that the other app has deleted, or another file, is not taken for a moved one', async (t) => {
  const mum = await solo(t);
  await bring(mum, huckleberry(bottle('07', 70), bottle(10, 100), bottle(12, 120)));
  const later = huckleberry(bottle('07', 70), bottle(12, 120), bottle(13, 130));
  assert.deepEqual(outcome(await bring(mum, later)), [1, 0, 0]);
  const ofAnotherApp = 'Time of feeding,Milk type,Amount(ml)\n2026-03-02 10:20,Formula,100';
  assert.deepEqual(outcome(await bring(mum, { 'a.csv': ofAnotherApp })), [1, 0, 0]);
});

test('a row whose every value was edited is still known when its minute gains another', async (t) => {
  const mum = await solo(t);
  await bring(mum, huckleberry(bottle(10, 90)));
  await mum.edit((await mum.ids())[0], { amount_ml: 95 });
  await bring(mum, huckleberry(bottle(10, 50), bottle(10, 90)));
  assert.deepEqual(await sorted(mum), [50, 95]);
  assert.deepEqual(outcome(await bring(mum, huckleberry(bottle(10, 90)))), [0, 0, 0]);
});

for (const first of [0, 1]) {
  test(`two exports of one minute, imported apart, double nothing: ${first}`, async (t) => {
    const { mum, dad } = await (await openWorld(t)).couple();
    await bring(mum, huckleberry(bottle(10, 90)));
    await bring(dad, huckleberry(bottle(10, 50), bottle(10, 90)));
    await settle(...(first ? [mum, dad] : [dad, mum]));
    assert.deepEqual(await sorted(mum), [50, 90]);
  });
}

test('our own export brings back a sleep that has no end, with its note', async (t) => {
  const { solo: start } = await openWorld(t);
  const [mum, newPhone] = [await start('Mum'), await start('Mum')];
  await mum.add({
    type: 'sleep',
    started_at: toInstant(mum.now() - 72 * HOUR_MS),
    note: 'in the car',
  });
  await bring(newPhone, await exportOf(mum));
  const [{ ended_at, note }] = await liveRecords(newPhone.db);
  assert.deepEqual([ended_at, note], [null, 'in the car']);
});

const growth = (weight, height = '') => `Growth,2026-03-02 09:00,,,${weight},${height}`;
const TYPED = { measured_on: '2026-03-02', weight_kg: 5.12 };
const measured = async ({ db }) =>
  (await liveRecords(db, 'measurements')).map((row) => [row.weight_kg, row.height_cm, row.head_cm]);

for (const weight of [5.12, 5.3]) {
  test(`a later export adds its height to a measurement: ${weight} kg`, async (t) => {
    const mum = await solo(t);
    await bring(mum, huckleberry(growth('5.12kg')));
    assert.deepEqual(
      outcome(await bring(mum, huckleberry(growth(`${weight}kg`, '58cm')))),
      [0, 1, 0],
    );
    assert.deepEqual(await measured(mum), [[weight, 58, null]]);
    await undo(mum);
    assert.deepEqual(await measured(mum), [[5.12, null, null]]);
  });
}

test('two exports that are chosen together give a measurement once', async (t) => {
  const mum = await solo(t);
  const [a, b] = [growth('5.12kg'), growth('5.12kg', '58cm')].map((row) => huckleberry(row));
  await bring(mum, { ...a, 'later.csv': b['huckleberry.csv'] });
  assert.deepEqual(await measured(mum), [[5.12, 58, null]]);
});

test('a measurement that was also typed keeps its values, and another weight is another', async (t) => {
  const mum = await solo(t);
  await mum.add({ ...TYPED, head_cm: 38 }, 'measurements');
  await bring(mum, huckleberry(growth('5.125kg', '58cm')));
  assert.deepEqual(await measured(mum), [[5.12, 58, 38]]);
  await undo(mum);
  assert.deepEqual(await measured(mum), [[5.12, null, 38]]);
  assert.equal((await bring(mum, huckleberry(growth('5.4kg')))).measurements, 1);
});

test('a measurement that both parents bring is there once, and Undo gives each their own', async (t) => {
  const world = await openWorld(t);
  const [mum, dad] = [await world.linked('Mum', MUM, 0), await world.solo('Dad')];
  await mum.add({ ...TYPED, head_cm: 38 }, 'measurements');
  const his = await dad.add({ ...TYPED, height_cm: 58 }, 'measurements');
  await settle(mum);
  await invite(mum, dad);
  await settle(dad, mum);
  assert.deepEqual(await measured(mum), [[5.12, 58, 38]]);
  await undo(dad);
  await settle(dad, mum);
  assert.deepEqual(await measured(mum), [[5.12, null, 38]]);
  const aside = 'SELECT id, height_cm FROM measurements WHERE log_id != (SELECT log_id FROM phone)';
  assert.deepEqual(await dad.db.read((sql) => sql.all(aside)), [{ id: his.id, height_cm: 58 }]);
});

test("a merge keeps a former member's name on their entries, for both parents", async (t) => {
  const world = await openWorld(t);
  const [dad, gran] = [await world.linked('Dad', DAD, 0), await world.solo('Gran', 1)];
  await invite(dad, gran);
  await settle(gran, dad);
  await dad.account.removeMember((await gran.log()).userId);
  const mum = await world.linked('Mum', MUM, 0);
  await invite(mum, dad);
  await settle(dad, mum);
  for (const phone of [dad, mum]) {
    const [entry] = await liveRecords(phone.db);
    assert.equal(authorOf((await phone.log()).members, entry).display_name, 'Gran');
  }
});

test("an export's 아빠 is Dad, and its unnamed parent is no person called Owner", async (t) => {
  const world = await openWorld(t);
  const [unnamed, dad] = [await world.solo('', 1), await world.solo(':dad', 1)];
  const files = {
    ...(await exportOf(dad, 'ko')),
    'hers.csv': (await exportOf(unnamed))['entries.csv'],
  };
  const authorsOn = async (name) => {
    const phone = await world.solo(name);
    await bring(phone, files);
    const { members, userId } = await phone.log();
    const authors = (await liveRecords(phone.db)).map((entry) => authorOf(members, entry));
    return authors.map((author) => [author.display_name, author.user_id === userId]).sort();
  };
  assert.deepEqual(await authorsOn(':dad'), [
    ['', false],
    [':dad', true],
  ]);
  assert.deepEqual(await authorsOn(''), [
    ['', true],
    [':dad', false],
  ]);
});
