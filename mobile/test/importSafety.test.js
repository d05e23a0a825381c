import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS, toInstant } from '@baby-log/core';
import { buildCsv } from '../src/db/csvExport.js';
import { readDeleted } from '../src/db/deleted.js';
import { findMergePairs, listMergePairs } from '../src/db/duplicates.js';
import { importPlan } from '../src/db/imports.js';
import { authorOf } from '../src/domain/members.js';
import { createFormat } from '../src/i18n/format.js';
import i18n from '../src/i18n/index.js';
import { assertInStep, MUM, openWorld, settle } from './support/family.js';
import { countsOf, importInto, liveRecords, NOW, planOf, previewIn } from './support/importing.js';
import { addEntry, openLog } from './support/log.js';
import { offline, only } from './support/network.js';
import { amounts, bottle, huckleberry, undo } from './support/steps.js';

process.env.TZ = 'UTC';

const THREE = huckleberry(bottle(10, 100), bottle(11, 110), bottle(12, 120));

const bring = (device, files = THREE) => importInto(device.db, files, {}, device.now());

/** Changes the first of three imported bottles, and deletes the second. */
async function editAndDelete(device) {
  const [first, second] = await liveRecords(device.db);
  await device.edit(first.id, { amount_ml: 5 });
  await device.edit(second.id, { deleted: true });
}

test('the same file again, or a later export, doubles nothing and overwrites no edit', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  await bring(mum);
  await editAndDelete(mum);
  await settle(mum, dad);

  assert.deepEqual(countsOf((await bring(mum)).leftOut), { already_here: 3 });
  const later = huckleberry(bottle(13, 130), bottle(12, 125), bottle(11, 110), bottle(10, 100));
  assert.equal((await bring(dad, later)).records, 1);
  await settle(dad, mum);
  assert.deepEqual(await amounts(mum), [5, 125, 130]);
  await assertInStep(mum, dad);
});

test('a later export with more rows in the same minute adds those, and doubles none', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  const sorted = async (device) => (await amounts(device)).sort();
  await bring(mum, huckleberry(bottle(10, 90), bottle(10, 50)));
  await settle(mum, dad);

  const later = huckleberry(...[30, 50, 50, 70, 90].map((ml) => bottle(10, ml)));
  assert.equal((await bring(dad, later)).records, 3);
  await settle(dad, mum);
  assert.deepEqual(await sorted(mum), [30, 50, 50, 70, 90]);
  assert.equal((await bring(mum, later)).records, 0);
});

for (const [what, changes] of Object.entries({
  'given a note': { note: 'spat some up' },
  moved: { started_at: '2026-03-02T09:40:00.000Z' },
  'given another milk': { milk: 'breast_milk' },
})) {
  test(`a row that was ${what} here is still known among more rows of its minute`, async (t) => {
    const mum = await (await openWorld(t)).solo('Mum', 0);
    await bring(mum, huckleberry(bottle(10, 50), bottle(10, 90)));
    const edited = (await liveRecords(mum.db)).find((entry) => entry.amount_ml === 90);
    await mum.edit(edited.id, changes);

    const later = huckleberry(...[20, 30, 50, 90].map((ml) => bottle(10, ml)));
    await bring(mum, later);
    assert.deepEqual((await amounts(mum)).sort(), [20, 30, 50, 90]);
    assert.equal((await bring(mum, later)).records, 0);
  });
}

test('a row keeps its id in another zone, in a spreadsheet, and in later versions', async () => {
  async function idOf(time) {
    const db = await openLog();
    await importInto(db, { 'a.csv': `Time of feeding,Milk type,Amount(ml)\n${time},Formula,90` });
    return (await liveRecords(db))[0].id;
  }
  const id = await idOf('03/14/2026 6:00:12 PM');
  process.env.TZ = 'Asia/Seoul';
  const elsewhere = await idOf('2026-03-14 18:00');
  process.env.TZ = 'UTC';
  assert.deepEqual([id, elsewhere], Array(2).fill('019ced81-4d00-7000-851d-eb8767a30d1f'));
});

for (const order of ['mum first', 'dad first']) {
  test(`two phones that import one file while apart end with it once: ${order}`, async (t) => {
    const { server, couple } = await openWorld(t);
    const { mum, dad } = await couple();
    await bring(mum);
    await editAndDelete(mum);
    server.advanceClock(HOUR_MS);
    await bring(dad);
    await dad.edit((await liveRecords(dad.db))[0].id, { note: 'from Dad' });

    await settle(...(order === 'mum first' ? [mum, dad] : [dad, mum]));
    assert.deepEqual(await amounts(dad), [5, 120]);
    assert.equal((await liveRecords(mum.db))[0].note, 'from Dad');
    await assertInStep(mum, dad);
  });
}

test('an import into a log that is not yet whole, and its Undo, change nothing of that log', async (t) => {
  const { server, linked, phone } = await openWorld(t);
  const mum = await linked('Mum', MUM, 0);
  await bring(mum);
  const own = await mum.add({ amount_ml: 200, started_at: '2026-03-03T00:00:00.000Z' });
  const format = createFormat({
    t: i18n.getFixedT('en'),
    language: 'en',
    units: { volume_unit: 'ml' },
  });
  const exported = (await buildCsv(mum.db, 'entries', { format })).join('');
  await editAndDelete(mum);
  await mum.edit(own.id, { amount_ml: 210 });
  await settle(mum);

  for (const isUndone of [false, true]) {
    server.advanceClock(HOUR_MS);
    const second = await phone();
    await second.signIn(MUM);
    second.network.tamper = only('/sync/pull', offline);
    assert.equal((await second.standing()).isWhole, false);
    const { records } = await bring(second, { ...THREE, 'entries.csv': exported });
    assert.equal(records, 4);
    if (isUndone) await undo(second);

    second.network.tamper = null;
    await settle(second, mum);
    assert.deepEqual(await amounts(mum), [5, 120, 210]);
    await assertInStep(mum, second);
  }
});

test('Undo takes back the last import alone, on both phones, and it can be made again', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  await bring(mum, huckleberry(bottle('09', 90)));
  await bring(mum);
  await settle(mum, dad);
  const toldDad = async () =>
    (await dad.standing()).notices.find(({ topic }) => topic === 'partner_brought');
  assert.equal((await toldDad()).entries, 3);
  await dad.edit((await liveRecords(dad.db))[1].id, { amount_ml: 5 });
  await settle(dad, mum);

  await undo(mum);
  await settle(mum, dad);
  assert.deepEqual(await amounts(dad), [90, 5]);
  assert.deepEqual(await dad.db.read((sql) => readDeleted(sql, 10, dad.now())), []);
  assert.equal((await toldDad()).how, 'undone');
  assert.ok(!(await mum.notices()).includes('imported'));

  await bring(dad, huckleberry(bottle(11, 111)));
  await bring(dad, huckleberry(bottle(12, 122), bottle(13, 130)));
  await settle(dad, mum);
  assert.deepEqual(await amounts(mum), [90, 5, 111, 122, 130]);
  await undo(dad);
  await settle(dad, mum);
  assert.deepEqual(await amounts(mum), [90, 5, 111]);
  await assertInStep(mum, dad);
});

test('a preview stores nothing, and neither does an import that fails half-way', async () => {
  const db = await openLog();
  assert.equal((await previewIn(db, THREE)).records, 3);
  const plan = await planOf(THREE);
  const failAtTheEnd = (fraction) => assert.notEqual(fraction, 1);
  await assert.rejects(db.write((sql) => importPlan(sql, plan, NOW, failAtTheEnd)));
  assert.deepEqual(await liveRecords(db), []);
});

test('an event that was also logged here is offered for review, under the same name too', async (t) => {
  const mum = await (await openWorld(t)).solo(':mum');
  const own = await mum.add({ started_at: '2026-03-02T10:02:00.000Z' });
  await bring(
    mum,
    huckleberry(bottle(10, 100, 'Mum'), bottle(11, 110, 'Mum'), bottle(11, 20, 'Mum')),
  );
  await mum.db.write((sql) => findMergePairs(sql, 'imported'));

  const [fromFile] = await liveRecords(mum.db);
  assert.deepEqual(await mum.db.read((sql) => listMergePairs(sql, 'imported')), [
    [own.id, fromFile.id],
  ]);
});

test("authors keep their names on the partner's phone, members or not", async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  await bring(mum, huckleberry(bottle(10, 100, '할머니'), bottle(11, 110), bottle(12, 120, 'Jo')));
  await mum.editProfile({ displayName: 'Jo' });
  await settle(mum, dad);
  const authorsOn = async (device) => {
    const { members } = await device.log();
    return (await liveRecords(device.db)).map((entry) => authorOf(members, entry));
  };
  assert.deepEqual(
    (await authorsOn(dad)).map((author) => author.display_name),
    ['할머니', 'Huckleberry', 'Jo'],
  );
  assert.equal((await authorsOn(dad))[2].role, 'owner');
});

const sleepFrom = (hoursAgo, minutes) => {
  const start = NOW - hoursAgo * HOUR_MS;
  return `Sleep,${toInstant(start)},${minutes ? toInstant(start + minutes * MINUTE_MS) : ''}`;
};

test('a sleep with no end comes in only if it can be running, and a later export ends it', async () => {
  const db = await openLog();
  const first = await importInto(
    db,
    huckleberry(sleepFrom(1), sleepFrom(3, 30), sleepFrom(5), sleepFrom(30)),
  );
  assert.deepEqual([first.records, countsOf(first.leftOut)], [2, { no_end: 2 }]);

  assert.equal((await importInto(db, huckleberry(sleepFrom(1, 45)))).corrected, 1);
  assert.deepEqual(
    (await liveRecords(db)).map((sleep) => Boolean(sleep.ended_at)),
    [true, true],
  );

  await addEntry(db, { type: 'sleep', started_at: toInstant(NOW - 10 * MINUTE_MS) });
  assert.deepEqual(countsOf((await importInto(db, huckleberry(sleepFrom(0.1)))).leftOut), {
    no_end: 1,
  });
});
