import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS, toInstant } from '@baby-log/core';
import { addChild, showChild } from '../src/db/children.js';
import { chipsOf } from '../src/db/chips.js';
import { readHabits } from '../src/db/habits.js';
import { readHome } from '../src/db/home.js';
import { readLog } from '../src/db/logs.js';
import { stepTimer } from '../src/db/nursing.js';
import { forChild } from '../src/db/rows.js';
import { moveTap, pressChipForAll, toggleAlso } from '../src/db/siblings.js';
import { editEntry, endSleep, logEntry, startSleep, undoTap } from '../src/db/taps.js';
import { dayOf } from '../src/domain/calendar.js';
import { buildHome } from '../src/domain/home.js';
import { childOfTap, siblingChoicesFor } from '../src/domain/siblings.js';
import { describeTap } from '../src/i18n/describeTap.js';
import i18n from '../src/i18n/index.js';
import { addEntry, BABY, openLog } from './support/log.js';

const NOW = Date.parse('2027-01-06T06:00Z');

/** A log of twins, with the first on screen. Each step goes on from the last `tap`. */
async function twins() {
  const db = await openLog();
  const { id: second } = await db.write((sql) => addChild(sql, { ...BABY, name: 'Seo-u' }, NOW));
  const children = async (now = NOW) => {
    const [read, log] = [await db.read((sql) => readHome(sql, dayOf(now))), await db.read(readLog)];
    return buildHome(read, { now, log }).children;
  };
  let tap;
  const step = async (job) => (tap = await db.write(job));
  const chips = async () => {
    const read = (sql) => readHabits(forChild(sql, childOfTap(tap)), tap.bare.type, NOW);
    return chipsOf(tap, { ...(await db.read(read)), isTimed: true });
  };
  return {
    db,
    second,
    children,
    step,
    chips,
    log: (type) => step((sql) => logEntry(sql, type, NOW)),
    also: () => step((sql) => toggleAlso(sql, tap, second, NOW)),
    move: () => step((sql) => moveTap(sql, tap, second, NOW)),
    undo: () => db.write((sql) => undoTap(sql, tap, NOW)),
    async press(id) {
      const chip = (await chips()).find((each) => each.id === id);
      await step((sql) => pressChipForAll(sql, tap, chip, NOW));
    },
    offered: async () => siblingChoicesFor(tap, await children()).map(({ id }) => id),
    valuesOf: async (field) =>
      (await children()).map(({ entries }) => entries.map((entry) => entry[field])),
  };
}

const dose = (medicine_name, baby_id) => ({
  type: 'other',
  started_at: toInstant(NOW - HOUR_MS),
  other_kind: 'medicine',
  medicine_name,
  baby_id,
});

test("a sibling's entry follows the chips before and after it, and goes with Undo or a second press", async () => {
  const { log, press, also, undo, valuesOf, offered } = await twins();
  await log('diaper');
  await press('wet');
  await also();
  assert.deepEqual(
    [await valuesOf('diaper_kind'), await offered()],
    [[['wet'], ['wet']], ['also']],
  );
  await press('dirty');
  assert.deepEqual(await valuesOf('diaper_kind'), [['dirty'], ['dirty']]);
  await also();
  assert.deepEqual(await valuesOf('diaper_kind'), [['dirty'], []]);
  await also();
  await undo();
  assert.deepEqual(await valuesOf('diaper_kind'), [[], []]);
});

test('a medicine or a reading is never logged for two children, in either order', async () => {
  const { log, press, also, chips, offered } = await twins();
  await log('other');
  await press('medicine');
  assert.deepEqual(await offered(), ['move']);
  await log('other');
  await also();
  assert.deepEqual(
    (await chips()).map(({ id }) => id),
    ['bath', 'tummy_time'],
  );
});

test("a moved dose counts against that child's own, and the chips become theirs", async () => {
  const { db, second, log, press, move, chips, children } = await twins();
  for (const given of [dose('Tylenol'), dose('Iron', second)]) await addEntry(db, given);
  await log('other');
  await press('medicine-0');
  const repeats = async () => (await children()).map((child) => child.repeats.length);
  assert.deepEqual(await repeats(), [1, 0]);
  await move();
  assert.deepEqual(await repeats(), [0, 0]);
  const named = (await chips()).filter(({ values }) => values.medicine_name);
  assert.deepEqual(
    named.map(({ values, isChosen }) => [values.medicine_name, isChosen]),
    [
      ['Tylenol', true],
      ['Iron', false],
    ],
  );
});

test('twins nurse on a side and a timer each', async () => {
  const { db, log, press, also, children } = await twins();
  await log('feed');
  await also();
  await press('breast_left');
  const [hers, his] = (await children()).map((child) => child.timedNursing);
  assert.deepEqual([hers.feed_kind, his.feed_kind], ['breast_left', 'breast_right']);
  const later = NOW + 9 * MINUTE_MS;
  await db.write((sql) => stepTimer(sql, hers.id, 'done', later));
  assert.deepEqual(
    (await children(later)).map((child) => child.timedNursing?.id),
    [undefined, his.id],
  );
});

test('no side is guessed for a third child, in either order', async () => {
  const { db, step, log, press, also, chips, offered } = await twins();
  const third = await db.write((sql) => addChild(sql, { ...BABY, name: 'Ha-eun' }, NOW + 1));
  await log('feed');
  await also();
  await press('breast_left');
  assert.deepEqual(await offered(), ['also']);
  await log('feed');
  const tap = await also();
  await step((sql) => toggleAlso(sql, tap, third.id, NOW));
  assert.deepEqual(
    (await chips()).map(({ id }) => id),
    ['bottle', 'solids'],
  );
});

test("Feed and a side do not carry on a sibling's timer", async () => {
  const { db, second, log, press, valuesOf } = await twins();
  await log('feed');
  await press('breast_left');
  await db.write((sql) => showChild(sql, second));
  await log('feed');
  await press('breast_right');
  assert.deepEqual(await valuesOf('feed_kind'), [['breast_left'], ['breast_right']]);
});

test('a sleep is begun for a sibling who is awake, and ended for one who is asleep', async () => {
  const { db, second, step, also, undo, offered, children } = await twins();
  const asleep = async () => (await children()).map((child) => Boolean(child.runningSleep));
  const { bare } = await step((sql) => startSleep(sql, NOW - HOUR_MS));
  assert.deepEqual(await offered(), ['also', 'move']);
  await db.write((sql) => startSleep(forChild(sql, second), NOW - HOUR_MS));
  assert.deepEqual(await offered(), []);
  await step((sql) => endSleep(sql, 'mum', NOW));
  const both = await also();
  assert.deepEqual(await asleep(), [false, false]);
  assert.equal(describeTap(both, both.entries[0], i18n.t), 'Sleep ended');
  await db.write((sql) => showChild(sql, second));
  await undo();
  assert.deepEqual(await asleep(), [true, true]);
  await db.write((sql) => editEntry(sql, bare.id, { deleted: true }, NOW));
  assert.deepEqual(await asleep(), [false, true]);
});
