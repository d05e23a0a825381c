import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lengthOf, MINUTE_MS, toInstant } from '@baby-log/core';
import { CLASH_ANSWERS, readClash } from '../src/db/clashes.js';
import { stepTimer, topUp } from '../src/db/nursing.js';
import { isTiming, startTimer } from '../src/domain/nursing.js';
import { answersOf } from './support/answers.js';
import { assertInStep, openWorld, settle } from './support/family.js';
import { offline, only } from './support/network.js';

const TYLENOL = { other_kind: 'medicine', medicine_name: 'Tylenol', dose: '2.5 ml' };

const valuesOf = (record, fields) => Object.keys(fields).map((field) => record[field]);
const assertHas = (record, values) =>
  assert.deepEqual(valuesOf(record, values), Object.values(values));

const clashOn = (phone) => phone.db.read((sql) => readClash(sql, phone.now()));

async function answer(phone, name) {
  const clash = await clashOn(phone);
  await phone.db.write((sql) => CLASH_ANSWERS[name](sql, clash, phone.now()));
}

/** A test in which both phones have an entry and lose their signal. It runs for each order of return. */
function testApart(name, valuesAt, story, kind = 'entries') {
  for (const order of [
    ['mum', 'dad'],
    ['dad', 'mum'],
  ]) {
    test(`${name}, if ${order[0]} syncs first`, async (t) => {
      const start = Date.now();
      const { server, couple } = await openWorld(t, { now: () => start });
      const phones = await couple();
      const { mum, dad } = phones;
      const at = (minutes) => toInstant(start + minutes * MINUTE_MS);
      const { id } = await mum.add(valuesAt(at), kind);
      await settle(mum, dad);
      const setSignal = (tamper) => [mum, dad].forEach((phone) => (phone.network.tamper = tamper));
      setSignal(offline);

      const waitUntil = (minutes) => server.advanceClock(Date.parse(at(minutes)) - server.now());
      async function meet() {
        setSignal(null);
        await settle(...order.map((who) => phones[who]));
        await assertInStep(mum, dad);
        return mum.find(id, kind);
      }
      const edit = (phone, minutes, changes) => (waitUntil(minutes), phone.edit(id, changes, kind));
      function time(phone, minutes, step) {
        waitUntil(minutes);
        return phone.db.write((sql) =>
          step === 'top-up'
            ? topUp(sql, id, { amount_ml: 40, milk: null }, phone.now())
            : stepTimer(sql, id, step, phone.now()),
        );
      }
      await story({ mum, dad, merger: phones[order[1]], id, at, edit, time, meet, setSignal });
    });
  }
}

const medicine = () => ({ type: 'other', ...TYLENOL, dose: '4 ml' });

testApart('of two doses the later stands, and the other is offered', medicine, async (story) => {
  const { mum, dad, merger, edit, meet } = story;
  await edit(mum, 1, { dose: '5 ml' });
  await edit(dad, 2, { dose: '2.5 ml' });
  assert.equal((await meet()).dose, '2.5 ml');
  for (const phone of [mum, merger]) {
    const { record, restored } = await clashOn(phone);
    assert.deepEqual([record.dose, restored.dose], ['2.5 ml', '5 ml']);
  }
  await answer(merger, 'restore');
  assert.equal((await meet()).dose, '5 ml');
  assert.deepEqual([await clashOn(mum), await clashOn(dad)], [null, null]);
});

testApart('a dose that was given before is still a clash', medicine, async (story) => {
  const { mum, dad, merger, edit, meet, setSignal } = story;
  await edit(mum, 1, { dose: '5 ml' });
  await edit(mum, 2, { dose: '3 ml' });
  await meet();
  assert.deepEqual([await clashOn(mum), await clashOn(dad)], [null, null]);
  setSignal(offline);
  await edit(mum, 3, { dose: '5 ml' });
  await edit(dad, 4, { dose: '2.5 ml' });
  await meet();
  assert.equal((await clashOn(merger)).restored.dose, '5 ml');
  await answer(merger, 'dismiss');
  await meet();
  assert.equal(await clashOn(merger), null);
});

testApart('what a parent saw and replaced is no clash', medicine, async (story) => {
  const { mum, dad, edit, meet, setSignal } = story;
  await edit(mum, 1, { dose: '5 ml', note: 'spat' });
  await meet();
  setSignal(offline);
  await edit(dad, 2, { dose: '3 ml', note: 'swallowed' });
  await edit(dad, 3, { dose: '2 ml' });
  await edit(mum, 4, { started_at: story.at(-5) });
  assertHas(await meet(), { dose: '2 ml', note: 'swallowed', started_at: story.at(-5) });
  assert.deepEqual([await clashOn(mum), await clashOn(dad)], [null, null]);
});

const diaper = () => ({ type: 'diaper' });

testApart('two notes are both kept, and can then be rewritten', diaper, async (story) => {
  const { mum, dad, edit, meet } = story;
  await edit(mum, 1, { note: 'Blood in stool' });
  await edit(dad, 2, { note: 'new brand' });
  assert.equal((await meet()).note, 'Blood in stool\nnew brand');
  await edit(dad, 3, { note: 'It was beetroot' });
  assert.equal((await meet()).note, 'It was beetroot');
  assert.deepEqual([await clashOn(mum), await clashOn(dad)], [null, null]);
});

testApart('two notes too long to join are a clash', diaper, async ({ mum, dad, edit, meet }) => {
  const [hers, his] = ['a', 'b'].map((letter) => letter.repeat(1500));
  await edit(mum, 1, { note: hers });
  await edit(dad, 2, { note: his });
  assert.equal((await meet()).note, his);
  assert.equal((await clashOn(mum)).restored.note, hers);
});

const feed = () => ({ type: 'feed' });
const other = () => ({ type: 'other' });

testApart('a dose and a temperature make no hybrid, and can both stay', other, async (story) => {
  const { mum, dad, merger, edit, meet } = story;
  await edit(mum, 1, TYLENOL);
  await edit(dad, 2, { other_kind: 'temperature', temperature_c: 38.9 });
  assertHas(await meet(), { other_kind: 'temperature', medicine_name: null, dose: null });
  assertHas((await clashOn(mum)).restored, { ...TYLENOL, temperature_c: null });
  for (const phone of new Set([mum, merger])) await answer(phone, 'keepBoth');
  await meet();
  const kinds = (await answersOf(dad).shown()).map((entry) => entry.dose ?? entry.temperature_c);
  assert.deepEqual(kinds.sort(), ['2.5 ml', 38.9]);
});

testApart("one medicine never takes another's dose", other, async ({ mum, dad, edit, meet }) => {
  await edit(mum, 1, TYLENOL);
  await edit(dad, 2, { other_kind: 'medicine', medicine_name: 'Ibuprofen' });
  assertHas(await meet(), { medicine_name: 'Ibuprofen', dose: null });
  assertHas((await clashOn(mum)).restored, TYLENOL);
});

testApart(
  "a push that crosses the partner's takes none of their kind's details",
  feed,
  async (story) => {
    const { mum, dad, edit, meet, setSignal } = story;
    await edit(mum, 1, { feed_kind: 'bottle', milk: 'formula' });
    await edit(dad, 2, { feed_kind: 'solids' });
    setSignal(null);
    dad.network.tamper = only(
      '/sync/push',
      async (request, deliver) => (await mum.sync.syncNow(), deliver()),
    );
    await dad.sync.syncNow();
    assertHas(await dad.find(story.id), { feed_kind: 'solids', milk: null });
    assertHas(await meet(), { feed_kind: 'solids', milk: null });
  },
);

const unnamed = () => ({ type: 'other', other_kind: 'medicine' });

testApart('a kind that is taken back leaves no name behind', unnamed, async (story) => {
  await story.edit(story.mum, 1, { medicine_name: 'Tylenol' });
  await story.edit(story.dad, 2, { other_kind: null });
  assertHas(await story.meet(), { other_kind: null, medicine_name: null });
  assertHas((await clashOn(story.mum)).restored, {
    other_kind: 'medicine',
    medicine_name: 'Tylenol',
  });
});

for (const bottle of [{ feed_kind: 'bottle', amount_ml: 120 }, { amount_ml: 120 }]) {
  testApart(`solids never count ${Object.values(bottle).join(' ')} ml`, feed, async (story) => {
    await story.edit(story.mum, 1, bottle);
    await story.edit(story.dad, 2, { feed_kind: 'solids' });
    assertHas(await story.meet(), { feed_kind: 'solids', amount_ml: null });
    assertHas((await clashOn(story.mum)).restored, { feed_kind: null, ...bottle });
  });
}

testApart('a kind and an amount that fit each other both stand', feed, async (story) => {
  await story.edit(story.mum, 1, { amount_ml: 120 });
  await story.edit(story.dad, 2, { feed_kind: 'bottle' });
  assertHas(await story.meet(), { feed_kind: 'bottle', amount_ml: 120 });
  assert.equal(await clashOn(story.merger), null);
});

function onTheLeft(at) {
  const nursing = { type: 'feed', started_at: at(0), feed_kind: 'breast_left' };
  return { ...nursing, ...startTimer(nursing) };
}

const minutesOf = (entry) =>
  [entry.left_seconds, entry.right_seconds, lengthOf(entry) / 1000].map((s) => s / 60);

for (const step of ['done', 'switch', 'top-up']) {
  testApart(`a late ${step} neither reopens nor lengthens a feed`, onTheLeft, async (story) => {
    const { mum, dad, time, meet } = story;
    await time(mum, 6, 'switch');
    await time(mum, 11, 'done');
    await time(dad, 36, step);
    const met = await meet();
    assert.deepEqual(minutesOf(met), [6, 5, 11]);
    assertHas(met, { feed_kind: 'breast_right', amount_ml: step === 'top-up' ? 40 : null });
    assert.ok(!isTiming(met, mum.now()));
    assert.deepEqual(minutesOf((await clashOn(dad)).restored), [36, 0, 36]);
  });
}

testApart('two taps on Done in the same minute are no news', onTheLeft, async (story) => {
  await story.time(story.mum, 10, 'done');
  await story.time(story.dad, 10.1, 'done');
  assert.deepEqual(minutesOf(await story.meet()), [10, 0, 10]);
  assert.deepEqual([await clashOn(story.mum), await clashOn(story.dad)], [null, null]);
});

const nursed = (at) => ({
  feed_kind: 'breast_right',
  left_seconds: 360,
  right_seconds: 300,
  ended_at: at(11),
});

testApart('when each edits one side, the end fits both', nursed, async (story) => {
  await story.edit(story.mum, 20, { left_seconds: 480, ended_at: story.at(13) });
  await story.edit(story.dad, 21, { right_seconds: 600, ended_at: story.at(16) });
  assert.deepEqual(minutesOf(await story.meet()), [8, 10, 18]);
  assert.equal(await clashOn(story.merger), null);
});

const pumped = () => ({
  type: 'other',
  other_kind: 'pump',
  left_ml: 40,
  right_ml: 30,
  amount_ml: 70,
});

testApart("when each edits one side, a pumping's total fits both", pumped, async (story) => {
  await story.edit(story.mum, 1, { left_ml: 60, amount_ml: 90 });
  await story.edit(story.dad, 2, { right_ml: 50, amount_ml: 90 });
  assertHas(await story.meet(), { left_ml: 60, right_ml: 50, amount_ml: 110 });
});

testApart('a client that knows only the basic fields sets a length', nursed, async (story) => {
  const { mum, dad, id, at, meet, setSignal } = story;
  const basic = { id, type: 'feed', started_at: at(0), feed_kind: 'breast_right' };
  await story.edit(mum, 12, { note: 'sleepy' });
  setSignal(null);
  await settle(mum);
  await dad.pushRaw({ ...basic, ended_at: at(11), note: 'awake', updated_at: at(20) });
  const noted = await meet();
  assert.deepEqual([noted.note, ...minutesOf(noted)], ['awake', 6, 5, 11]);
  await dad.pushRaw({ ...basic, ended_at: at(25), updated_at: at(30) });
  assert.deepEqual(minutesOf(await meet()), [0, 0, 25]);
  assert.deepEqual([await clashOn(mum), await clashOn(dad)], [null, null]);
});

const asleep = (at) => ({ type: 'sleep', started_at: at(-60) });

testApart(
  "Dad's end gives way to Mum's later start, and he can have it back",
  asleep,
  async (story) => {
    const { mum, dad, merger, at, edit, meet } = story;
    await edit(dad, 1, { ended_at: at(-32) });
    await edit(mum, 2, { started_at: at(-22) });
    assertHas(await meet(), { started_at: at(-22), ended_at: null });
    assert.ok(await clashOn(merger));
    await answer(dad, 'restore');
    assertHas(await meet(), { started_at: at(-60), ended_at: at(-32) });
  },
);

testApart(
  'a deletion says what it had not seen',
  feed,
  async ({ mum, dad, merger, edit, meet }) => {
    await edit(dad, 1, { amount_ml: 140 });
    await edit(mum, 2, { deleted: true });
    assert.equal((await meet()).deleted, true);
    await answer(merger, 'restore');
    assertHas(await meet(), { deleted: false, amount_ml: 140 });
  },
);

testApart('the Undo of a tap leaves what the partner has stated', feed, async (story) => {
  await story.edit(story.dad, 1, { amount_ml: 140 });
  await story.edit(story.mum, 2, { deleted: true, undone: true });
  assertHas(await story.meet(), { deleted: false, amount_ml: 140 });
});

for (const before of [null, 120]) {
  const bottle = () => ({ amount_ml: 120 });
  testApart(
    `a Combine hides no amount that was ${before} when it was made`,
    bottle,
    async (story) => {
      const { mum, dad, merger, id, at, meet, setSignal } = story;
      const his = await dad.add({ started_at: at(0), amount_ml: before });
      await meet();
      setSignal(offline);
      await answersOf(mum).combine([id, his.id]);
      await dad.edit(his.id, { amount_ml: 90 });
      await meet();
      const { record, restored } = await clashOn(merger);
      assert.deepEqual([record.amount_ml, restored.amount_ml].sort(), [120, 90]);
      await answer(merger, 'restore');
      await meet();
      const amounts = (await answersOf(mum).shown()).map((entry) => entry.amount_ml);
      assert.deepEqual(amounts, [restored.amount_ml]);
    },
  );
}

const weighed = () => ({ measured_on: '2027-01-05', weight_kg: 5.1 });

testApart(
  'of two weights the later stands, and the other is offered',
  weighed,
  async ({ mum, dad, edit, meet }) => {
    await edit(mum, 1, { weight_kg: 5.2, head_cm: 39 });
    await edit(dad, 2, { weight_kg: 5.3 });
    assertHas(await meet(), { weight_kg: 5.3, head_cm: 39 });
    assertHas((await clashOn(mum)).restored, { weight_kg: 5.2, head_cm: 39 });
  },
  'measurements',
);
