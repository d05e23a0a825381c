import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@baby-log/core';
import { chipsOf, pressChip } from '../src/db/chips.js';
import { readDeleted } from '../src/db/deleted.js';
import { END_OF_TIME, entriesBetween } from '../src/db/entries.js';
import { readHabits } from '../src/db/habits.js';
import { editEntry, isChangedSince, logEntry, undoTap } from '../src/db/taps.js';
import { secondsAt, startTimer } from '../src/domain/nursing.js';
import { addEntry, openLog } from './support/log.js';

const NOW = Date.parse('2027-01-06T15:00Z');
const feed = (hours, feed_kind, values) => ({
  type: 'feed',
  started_at: toInstant(NOW - hours * HOUR_MS),
  feed_kind,
  ...values,
});
const other = (hours, other_kind, values) =>
  feed(hours, null, { type: 'other', other_kind, ...values });
const dose = (hours, medicine_name, dose) => other(hours, 'medicine', { medicine_name, dose });
const TYLENOL = dose(8, 'Tylenol', '2.5 ml');
const FORMULA = feed(3, 'bottle', { amount_ml: 120, milk: 'formula' });

/** A log of `entries`, just after a tap on the button of `type`. */
async function afterTap(type, entries = [], { isTimed = true } = {}) {
  const db = await openLog();
  for (const entry of entries) await addEntry(db, entry);
  let tap = await db.write((sql) => logEntry(sql, type, NOW));
  const habits = { ...(await db.read((sql) => readHabits(sql, type, NOW))), isTimed };
  const chips = () => chipsOf(tap, habits);
  const since = (from) => db.read((sql) => entriesBetween(sql, from, END_OF_TIME));
  return {
    db,
    chips,
    since,
    ids: () => chips().map(({ id }) => id),
    async press(...ids) {
      for (const id of ids) {
        const chip = chips().find((each) => each.id === id);
        tap = await db.write((sql) => pressChip(sql, tap, chip, NOW));
      }
      return tap;
    },
    meanwhile: (changes) => db.write((sql) => editEntry(sql, tap.entries[0].id, changes, NOW)),
    undo: () => db.write((sql) => undoTap(sql, tap, NOW)),
    deleted: () => db.read((sql) => readDeleted(sql, 10, NOW)),
    /** What the entries of this tap state, as sorted lines of these `fields`. */
    made: async (...fields) =>
      (await since(NOW))
        .map((entry) => fields.flatMap((field) => entry[field] ?? []).join(' '))
        .sort(),
  };
}

const OF_OTHER = ['other_kind', 'medicine_name', 'dose', 'note'];
const OF_FEED = ['feed_kind', 'milk', 'amount_ml', 'food', 'timer'];

test("the first of Other's chips fills the entry, each further one makes its own, and Undo takes all", async () => {
  const { db, press, made, undo, deleted } = await afterTap('other', [TYLENOL]);
  await press('medicine-0');
  assert.deepEqual(await made(...OF_OTHER), ['medicine Tylenol 2.5 ml']);
  const tap = await press('temperature', 'bath');
  assert.deepEqual(await made(...OF_OTHER), ['bath', 'medicine Tylenol 2.5 ml', 'temperature']);
  assert.equal(await db.read((sql) => isChangedSince(sql, tap)), false);
  await undo();
  assert.deepEqual([await made(), (await deleted()).length], [[], 3]);
});

test("a second tap takes one of Other's chips back, and leaves no blank entry beside another", async () => {
  const { press, made, chips } = await afterTap('other', [TYLENOL]);
  await press('medicine-0', 'bath', 'medicine-0');
  assert.deepEqual(await made(...OF_OTHER), ['bath']);
  assert.deepEqual(
    chips().flatMap(({ id, isChosen }) => (isChosen ? id : [])),
    ['bath'],
  );
  await press('bath');
  assert.deepEqual(await made(...OF_OTHER), ['']);
  await press('medicine-0');
  assert.deepEqual(await made(...OF_OTHER), ['medicine Tylenol 2.5 ml']);
});

test('a chip that does not fit what has been stated meanwhile makes a second entry', async () => {
  const dosed = await afterTap('other', [TYLENOL]);
  await dosed.meanwhile({ other_kind: 'medicine', medicine_name: 'Tylenol', dose: '5 ml' });
  await dosed.press('medicine-0');
  assert.deepEqual(await dosed.made('dose'), ['2.5 ml', '5 ml']);

  const fed = await afterTap('feed', [FORMULA]);
  await fed.press('bottle');
  await fed.meanwhile({ amount_ml: 90 });
  await fed.press('solids');
  assert.deepEqual(await fed.made(...OF_FEED), ['bottle formula 90', 'solids']);
});

test('a chip is not taken back from under a correction, nor a note with it', async () => {
  const { press, meanwhile, made } = await afterTap('other', [TYLENOL]);
  await press('medicine-0');
  await meanwhile({ dose: '3 ml' });
  assert.ok((await press('medicine-0')).isKept);
  await press('bath');
  await meanwhile({ note: 'rash' });
  assert.ok(!(await press('bath')).isKept);
  assert.deepEqual(await made(...OF_OTHER), ['medicine Tylenol 3 ml', 'rash']);
});

test('an undone entry that had been added to can be restored', async () => {
  const { meanwhile, undo, deleted } = await afterTap('feed');
  await meanwhile({ amount_ml: 90 });
  await undo();
  assert.equal((await deleted()).length, 1);
});

test("each of a feed's chips takes the last one's place, and keeps no amount that nobody typed", async () => {
  const { press, made } = await afterTap('feed', [
    feed(900, 'bottle', { amount_ml: 90, milk: 'formula' }),
    feed(80, null, { amount_ml: 120 }),
    feed(70, 'solids', { amount_ml: 30 }),
    feed(60, 'breast_left', { amount_ml: 40, milk: 'breast_milk' }),
  ]);
  for (const [chip, expected] of [
    ['bottle', 'bottle formula 120'],
    ['breast_left', 'breast_left running'],
    ['breast_left', 'breast_left running'],
    ['breast_right', 'breast_right running'],
    ['solids', 'solids'],
  ]) {
    await press(chip);
    assert.deepEqual(await made(...OF_FEED), [expected]);
  }
  const untimed = await afterTap('feed', [], { isTimed: false });
  await untimed.press('breast_left');
  assert.deepEqual(await untimed.made(...OF_FEED), ['breast_left']);
});

test('Feed and a side carry on a running feed, also on a phone that times none', async () => {
  for (const [side, isTimed, minutes] of [
    ['breast_right', true, [12, 5]],
    ['breast_right', false, [12, 5]],
    ['breast_left', true, [17, 0]],
  ]) {
    const running = feed(0.2, 'breast_left');
    const timed = { ...running, ...startTimer(running) };
    const { press, since, undo, deleted } = await afterTap('feed', [timed], { isTimed });
    const minutesLater = async () =>
      (await since(0)).map((entry) =>
        Object.values(secondsAt(entry, NOW + 5 * MINUTE_MS)).map((seconds) => seconds / 60),
      );
    assert.ok((await press(side)).isCarriedOn);
    assert.deepEqual([await minutesLater(), await deleted()], [[minutes], []]);
    await undo();
    assert.deepEqual(await minutesLater(), [[17, 0]]);
  }
});

test('Solids offers recent foods, which add up to one meal', async () => {
  const { press, made, chips, ids } = await afterTap('feed', [
    feed(30, 'solids', { food: 'Rice, pear' }),
    feed(6, 'solids', { food: 'Pear' }),
  ]);
  assert.ok(!ids().includes('food-0'));
  await press('solids');
  assert.deepEqual(
    chips().map((chip) => chip.food ?? chip.id),
    ['solids', 'Pear', 'Rice', 'breast_left', 'breast_right', 'bottle'],
  );
  await press('food-0', 'food-1');
  assert.deepEqual(await made(...OF_FEED), ['solids Pear, Rice']);
  await press('food-0');
  assert.deepEqual(await made(...OF_FEED), ['solids Rice']);
});

test("Feed's chips keep their places whatever is used most, until a kind is two weeks out of use", async () => {
  const order = async (...feeds) => (await afterTap('feed', feeds)).ids();
  const usual = ['breast_left', 'breast_right', 'bottle', 'solids'];
  const [old, bottles] = [feed(150 * 24, 'breast_left'), [1, 2, 3].map((h) => feed(h, 'bottle'))];
  assert.deepEqual(await order(...bottles), usual);
  assert.deepEqual(await order(old, feed(13 * 24, 'breast_right'), ...bottles), usual);
  assert.deepEqual(await order(old, feed(5, 'solids'), ...bottles), [
    'bottle',
    'solids',
    'breast_left',
    'breast_right',
  ]);
});

test("Other's chips follow the last two weeks, and pumping asks for today's amount", async () => {
  const { chips } = await afterTap('other', [
    dose(31 * 24, 'Amoxicillin', '5 ml'),
    ...[15, 16, 17, 18].map((days) => other(days * 24, 'pump', { amount_ml: 60 })),
    dose(30, 'tylenol ', '2 ml'),
    TYLENOL,
    other(4, 'bath'),
  ]);
  assert.deepEqual(
    chips().map(({ kind, values }) => [kind, ...Object.values(values)].join(' ')),
    ['medicine Tylenol 2.5 ml', 'bath', 'medicine', 'temperature', 'pump', 'tummy_time'],
  );
  assert.equal(chips().find(({ id }) => id === 'pump').asksFor, 'amount_ml');
});

test('eight pumpings a day do not push out a medicine of 27 days ago', async () => {
  const pumpings = Array.from({ length: 8 * 30 }, (_, at) => other(3 * at + 1, 'pump'));
  const { ids } = await afterTap('other', [dose((27 * DAY_MS) / HOUR_MS, 'Iron'), ...pumpings]);
  assert.deepEqual(ids().slice(0, 2), ['pump', 'medicine-0']);
});
