import assert from 'node:assert/strict';
import { test } from 'node:test';
import { disagreements, ENTRY_TYPES, MINUTE_MS } from '@baby-log/core';
import Papa from 'papaparse';
import { buildCsv } from '../src/db/csvExport.js';
import { editAlone } from '../src/db/edits.js';
import { latestEntry } from '../src/db/entries.js';
import { readHabits } from '../src/db/habits.js';
import { readHistory } from '../src/db/history.js';
import { readReportSource } from '../src/db/reports.js';
import { readHome } from '../src/db/home.js';
import { tapOf, undoTap } from '../src/db/taps.js';
import { dayOf } from '../src/domain/calendar.js';
import { chipsFor } from '../src/domain/chips.js';
import { answersOf } from './support/answers.js';
import { assertInStep, openWorld, settle } from './support/family.js';

const at = (time) => `2027-01-06T${time}:00.000Z`;
const NOW = Date.parse(at('12:00'));

/** Mum's entry of 03:00 and Dad's of 03:02, on both phones. Dad logged first, so his id leads. */
async function bothLogged(t, herValues, hisValues) {
  const { server, couple } = await openWorld(t, { now: () => NOW });
  const devices = await couple();
  const [mum, dad] = [devices.mum, devices.dad].map((device) =>
    Object.assign(device, answersOf(device)),
  );
  const his = await dad.add({ started_at: at('03:02'), ...hisValues });
  server.advanceClock(1000);
  const hers = await mum.add({ started_at: at('03:00'), ...herValues });
  await settle(mum, dad);

  async function shownOnBoth() {
    await settle(mum, dad);
    await assertInStep(mum, dad);
    return mum.shown();
  }
  return { server, mum, dad, hers, his, ids: [hers.id, his.id], shownOnBoth };
}

const valuesOf = (entries, ...fields) =>
  entries.map((entry) => fields.map((field) => entry[field]));

test('Combine keeps the earlier time, the length as logged, and all that either stated', async (t) => {
  const { mum, ids, shownOnBoth } = await bothLogged(
    t,
    { feed_kind: 'bottle', milk: 'formula', note: 'hungry' },
    { amount_ml: 120, ended_at: at('03:17'), note: 'burped' },
  );
  await mum.combine(ids);
  assert.deepEqual(
    valuesOf(
      await shownOnBoth(),
      'started_at',
      'ended_at',
      'feed_kind',
      'milk',
      'amount_ml',
      'note',
    ),
    [[at('03:00'), at('03:15'), 'bottle', 'formula', 120, 'burped\nhungry']],
  );
  assert.deepEqual(await mum.pairsOf(ids[0]), []);
});

test('wet and dirty make both, and can be put right afterwards', async (t) => {
  const diapers = ['wet', 'dirty'].map((diaper_kind) => ({ type: 'diaper', diaper_kind }));
  const { mum, ids, shownOnBoth } = await bothLogged(t, ...diapers);
  await mum.combine(ids);
  assert.deepEqual(valuesOf(await shownOnBoth(), 'diaper_kind'), [['both']]);
  await mum.edit(ids[0], { diaper_kind: 'wet' });
  assert.deepEqual(valuesOf(await shownOnBoth(), 'diaper_kind'), [['wet']]);
});

test('of 120 ml and 90 ml the chosen one stays, and Undo brings back both', async (t) => {
  const { mum, hers, his, ids, shownOnBoth } = await bothLogged(
    t,
    { amount_ml: 120 },
    { amount_ml: 90 },
  );
  assert.deepEqual(disagreements([hers, his]), ['amount_ml']);
  for (const chosen of [hers, his]) {
    const answer = await mum.combine(ids, { amount_ml: chosen.id });
    assert.deepEqual(valuesOf(await shownOnBoth(), 'amount_ml'), [[chosen.amount_ml]]);
    await mum.undo(answer);
    assert.deepEqual(valuesOf(await shownOnBoth(), 'amount_ml'), [[90], [120]]);
  }
});

test("a nursing's sides come whole from the entry that was chosen", async (t) => {
  const { mum, hers, ids, shownOnBoth } = await bothLogged(
    t,
    { feed_kind: 'breast_left', left_seconds: 600, ended_at: at('03:10') },
    { feed_kind: 'breast_left', left_seconds: 300, right_seconds: 420, ended_at: at('03:14') },
  );
  await mum.combine(ids, { ended_at: hers.id });
  assert.deepEqual(valuesOf(await shownOnBoth(), 'left_seconds', 'right_seconds', 'ended_at'), [
    [600, null, at('03:10')],
  ]);
});

test('a whole sleep and one left open make the whole sleep', async (t) => {
  const { dad, ids, shownOnBoth } = await bothLogged(
    t,
    { type: 'sleep', ended_at: at('04:00') },
    { type: 'sleep' },
  );
  await dad.combine(ids);
  assert.deepEqual(valuesOf(await shownOnBoth(), 'started_at', 'ended_at'), [
    [at('03:00'), at('04:00')],
  ]);
});

test('"keep both" is remembered on both phones, until it is undone', async (t) => {
  const { mum, dad, hers, his, ids, shownOnBoth } = await bothLogged(t);
  const answer = await mum.keepBoth(ids);
  assert.equal((await shownOnBoth()).length, 2);
  assert.deepEqual(await dad.pairsOf(his.id), []);
  await mum.undo(answer);
  await shownOnBoth();
  assert.deepEqual(await dad.pairsOf(his.id), [[his.id, hers.id]]);
});

test('every reader sees a combined pair as one entry', async (t) => {
  const { mum, ids } = await bothLogged(t, { amount_ml: 120 }, { amount_ml: 120, note: 'burped' });
  await mum.combine(ids);
  const read = await mum.db.read(async (sql) => [
    (await readHome(sql, dayOf(NOW))).entries,
    (await readHistory(sql, { count: 30, types: ENTRY_TYPES })).entries,
    (await readReportSource(sql, dayOf(NOW), 7)).entries,
    [await latestEntry(sql, 'feed')],
  ]);
  for (const entries of read) {
    assert.deepEqual(valuesOf(entries, 'started_at', 'amount_ml', 'note'), [
      [at('03:00'), 120, 'burped'],
    ]);
  }
  const format = { units: { volume_unit: 'ml' }, memberName: () => '' };
  const csv = (await buildCsv(mum.db, 'entries', { format })).join('');
  const { data } = Papa.parse(csv, { header: true });
  assert.deepEqual(valuesOf(data, 'amount_ml', 'note'), [['120', 'burped']]);
  assert.equal(Date.parse(data[0].started_at), Date.parse(at('03:00')));
});

test('a combined entry is edited, moved, deleted and restored as one, by either id', async (t) => {
  const { mum, dad, ids, shownOnBoth } = await bothLogged(
    t,
    { amount_ml: 120, note: 'a' },
    { note: 'b' },
  );
  await mum.combine(ids);
  await mum.edit(ids[0], { started_at: at('05:00'), amount_ml: 100, note: 'c' });
  assert.deepEqual(valuesOf(await shownOnBoth(), 'started_at', 'amount_ml', 'note'), [
    [at('05:00'), 100, 'c'],
  ]);
  await dad.edit(ids[1], { deleted: true });
  assert.deepEqual(await shownOnBoth(), []);
  const [{ record }, ...others] = await mum.deleted();
  assert.deepEqual(others, []);
  await mum.restore(record.id);
  const [entry] = await shownOnBoth();
  await dad.separate(entry);
  assert.deepEqual(
    valuesOf(await shownOnBoth(), 'amount_ml')
      .flat()
      .sort(),
    [100, null],
  );
});

test('an entry whose other half was taken back is deleted and restored alone', async (t) => {
  const { mum, dad, hers, his, ids, shownOnBoth } = await bothLogged(t);
  await mum.combine(ids);
  await shownOnBoth();
  await dad.db.write((sql) =>
    editAlone(sql, 'entries', his.id, { deleted: true, undone: true }, dad.now()),
  );
  assert.deepEqual(valuesOf(await shownOnBoth(), 'id'), [[hers.id]]);
  await mum.edit(hers.id, { deleted: true });
  await mum.restore(hers.id);
  assert.deepEqual(valuesOf(await shownOnBoth(), 'id'), [[hers.id]]);
});

// Mum has a bare feed and Dad one of 120 ml. Each answer is given with no signal.
const ANSWERS = {
  combines: (parent, ids) => parent.combine(ids),
  'keeps both': (parent, ids) => parent.keepBoth(ids),
  'deletes their own copy': (parent, ids, own) => parent.edit(own.id, { deleted: true }),
};

for (const [herAnswer, hisAnswer, outcomes] of [
  ['combines', 'combines', [[120]]],
  ['combines', 'keeps both', [[120, null]]],
  ['keeps both', 'combines', [[120, null]]],
  ['deletes their own copy', 'combines', [[120]]],
  ['combines', 'deletes their own copy', [[120], [null]]],
]) {
  test(`Mum ${herAnswer} while Dad ${hisAnswer}: it ends as one answer would have alone`, async (t) => {
    for (const order of [1, -1]) {
      const { server, mum, dad, hers, his, ids, shownOnBoth } = await bothLogged(
        t,
        {},
        { amount_ml: 120 },
      );
      const answers = [
        () => ANSWERS[herAnswer](mum, ids, hers),
        () => ANSWERS[hisAnswer](dad, ids, his),
      ];
      for (const answer of order === 1 ? answers : answers.toReversed()) {
        server.advanceClock(MINUTE_MS);
        await answer();
      }
      const amounts = (await shownOnBoth()).map((entry) => entry.amount_ml);
      assert.ok(outcomes.map(String).includes(String(amounts)) && amounts.length > 0, `${amounts}`);
    }
  });
}

test('an amount that Dad adds with no signal shows in the entry that Mum combined meanwhile', async (t) => {
  const { mum, dad, his, ids, shownOnBoth } = await bothLogged(t);
  await mum.combine(ids);
  await dad.edit(his.id, { amount_ml: 90 });
  assert.deepEqual(valuesOf(await shownOnBoth(), 'amount_ml'), [[90]]);
});

test('an entry that Dad moves away with no signal is not hidden by a Combine', async (t) => {
  const { mum, dad, his, ids, shownOnBoth } = await bothLogged(t);
  await mum.combine(ids);
  await dad.edit(his.id, { started_at: at('01:00') });
  assert.deepEqual(valuesOf(await shownOnBoth(), 'started_at'), [[at('03:00')], [at('01:00')]]);
});

test("a Combine makes no solids of Mum's 120 ml when Dad, apart, says that his was solids", async (t) => {
  const { mum, dad, his, ids, shownOnBoth } = await bothLogged(t, { amount_ml: 120 });
  await mum.combine(ids);
  await dad.edit(his.id, { feed_kind: 'solids' });
  assert.deepEqual(valuesOf(await shownOnBoth(), 'feed_kind', 'amount_ml'), [
    ['solids', null],
    [null, 120],
  ]);
});

test('an amount that is typed while only half of a Combine has come is not hidden', async (t) => {
  const { mum, dad, hers, his, shownOnBoth } = await bothLogged(t, { amount_ml: 120 });
  const link = (from, to) =>
    mum.db.write((sql) => editAlone(sql, 'entries', from.id, { combined_with: to.id }, mum.now()));
  await link(his, hers);
  await shownOnBoth();
  await dad.edit(his.id, { amount_ml: 90 });
  await link(hers, his);
  assert.deepEqual(valuesOf(await shownOnBoth(), 'amount_ml'), [[90], [120]]);
  assert.equal((await mum.pairsOf(his.id)).length, 1);
});

test('a pair that has come apart is not made one again by a move', async (t) => {
  const { mum, dad, hers, his, ids, shownOnBoth } = await bothLogged(t);
  await mum.combine(ids);
  await dad.edit(his.id, { started_at: at('01:00') });
  await shownOnBoth();
  await mum.edit(hers.id, { started_at: at('01:03') });
  assert.deepEqual(valuesOf(await shownOnBoth(), 'started_at'), [[at('01:03')], [at('01:00')]]);
});

test("a running nursing goes on running once it is combined with the partner's bare feed", async (t) => {
  const timer = { feed_kind: 'breast_left', timer: 'running', timer_at: at('03:00') };
  const { mum, ids, shownOnBoth } = await bothLogged(t, timer, {});
  await mum.combine(ids);
  await mum.edit(ids[0], { feed_kind: 'breast_right', left_seconds: 600, timer_at: at('03:10') });
  assert.deepEqual(
    valuesOf(await shownOnBoth(), 'feed_kind', 'left_seconds', 'timer', 'timer_at'),
    [['breast_right', 600, 'running', at('03:10')]],
  );
});

test("a nursing that was finished is not set running again by the partner's timer", async (t) => {
  const { mum, ids, shownOnBoth } = await bothLogged(
    t,
    { feed_kind: 'breast_left', left_seconds: 600, ended_at: at('03:10') },
    { feed_kind: 'breast_left', timer: 'running', timer_at: at('03:02') },
  );
  await mum.combine(ids);
  assert.deepEqual(valuesOf(await shownOnBoth(), 'left_seconds', 'timer'), [[600, null]]);
});

test('a nursing stays combined when its side is switched with no signal', async (t) => {
  const left = { feed_kind: 'breast_left' };
  const timer = { ...left, timer: 'running', timer_at: at('03:00') };
  const { mum, dad, ids, shownOnBoth } = await bothLogged(t, timer, left);
  await dad.combine(ids);
  await mum.edit(ids[0], { feed_kind: 'breast_right', left_seconds: 600, timer_at: at('03:10') });
  assert.deepEqual(valuesOf(await shownOnBoth(), 'feed_kind', 'left_seconds', 'timer'), [
    ['breast_right', 600, 'running'],
  ]);
});

test('a nursing on both sides stays combined with one side, whichever is chosen and moved', async (t) => {
  const { mum, his, ids, shownOnBoth } = await bothLogged(
    t,
    { feed_kind: 'breast_right', left_seconds: 600, right_seconds: 300, ended_at: at('03:15') },
    { feed_kind: 'breast_left', ended_at: at('03:12') },
  );
  await mum.combine(ids, { ended_at: his.id });
  await mum.edit(ids[0], { started_at: at('02:50'), ended_at: at('03:00') });
  assert.deepEqual(valuesOf(await shownOnBoth(), 'feed_kind', 'started_at'), [
    ['breast_left', at('02:50')],
  ]);
});

const tylenol = { type: 'other', other_kind: 'medicine', medicine_name: 'Tylenol' };

for (const [field, chip, values, chosen, dropped] of [
  ['dose', 'medicine-0', tylenol, '2.5 ml', '5 ml'],
  ['amount_ml', 'bottle', { feed_kind: 'bottle' }, 90, 120],
]) {
  test(`the next chip offers the ${field} that Combine kept`, async (t) => {
    const logged = [chosen, dropped].map((value) => ({ ...values, [field]: value }));
    const { mum, hers, ids } = await bothLogged(t, ...logged);
    await mum.combine(ids, { [field]: hers.id });
    const habits = await mum.db.read((sql) => readHabits(sql, hers.type, NOW));
    const chips = chipsFor({ type: hers.type, started_at: at('12:00') }, habits);
    assert.equal(chips.find(({ id }) => id === chip).values[field], chosen);
  });
}

test("undoing a tap leaves the partner's entry that it has been combined with", async (t) => {
  const { mum, hers, his, ids, shownOnBoth } = await bothLogged(t, {}, { amount_ml: 120 });
  await mum.combine(ids);
  await mum.db.write((sql) => undoTap(sql, tapOf(hers), mum.now()));
  assert.deepEqual(valuesOf(await shownOnBoth(), 'id', 'amount_ml'), [[his.id, 120]]);
});
