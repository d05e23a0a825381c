import assert from 'node:assert/strict';
import { test } from 'node:test';
import { descriptionOf, lengthOf, MINUTE_MS, pick, toInstant, TYPES } from '@baby-log/core';
import { namesFood, toggleFood } from '../src/domain/entryFoods.js';
import { secondsAt } from '../src/domain/nursing.js';
import { editorOn, entryOf, openEditor } from './support/editor.js';
import { openWorld } from './support/family.js';

const at = (time) => toInstant(`2027-01-06T${time}Z`);
const editing = (values, options) =>
  openEditor(entryOf({ type: 'feed', started_at: at('05:47'), ...values }), at('06:00'), options);
const valueIn = (editor, name) => editor.input(name).value;

const TYLENOL = { type: 'other', other_kind: 'medicine', medicine_name: 'Tylenol', dose: '2.5 ml' };
const TIMED = { feed_kind: 'breast_left', timer: 'running', timer_at: at('05:47') };
const BOTTLE = { feed_kind: 'bottle', amount_ml: 120, milk: 'formula' };
const USUAL = { usualBottle: { amount_ml: 90, milk: 'formula' } };
const PUMP = { type: 'other', other_kind: 'pump' };

async function phoneWith(t, values) {
  const now = Date.parse(at('06:00'));
  const phone = await (await openWorld(t, { now: () => now })).solo('Mum');
  const { id } = await phone.add({ started_at: at('05:47'), ...values });
  return { phone, id, editor: await editorOn(phone, { id }) };
}

test('a tap on the kind that is chosen takes it away only if nothing goes with it', async (t) => {
  const sides = { feed_kind: 'breast_left', left_seconds: 420, right_seconds: 360 };
  for (const values of [TYLENOL, sides, TIMED, BOTTLE]) {
    const { editor } = await phoneWith(t, values);
    await editor.choose(editor.form().description.kind);
    assert.deepEqual(editor.result().changes, {});
  }
  const { editor } = await phoneWith(t, { type: 'other', other_kind: 'bath' });
  assert.deepEqual((await editor.choose('bath')).result().changes, { other_kind: null });
});

test('no change of kind loses a stored detail without asking', () => {
  const SAMPLES = {
    milk: 'formula',
    ended_at: at('05:57'),
    food: 'Pear',
    medicine_name: 'A',
    dose: '1',
  };
  for (const type of Object.keys(TYPES)) {
    const { kindField, choices } = descriptionOf({ type });
    for (const from of choices) {
      for (const field of descriptionOf({ type, [kindField]: from }).details) {
        for (const to of choices) {
          const value = SAMPLES[field] ?? 38;
          const editor = editing({ type, [kindField]: from, [field]: value });
          const asks = editor.asks(to);
          const isLost = editor.set('kind', to).form().edited[field] !== value;
          assert.equal(asks, isLost, `${field}, from ${from} to ${to}`);
        }
      }
    }
  }
});

test('what is typed is asked about too, but not the usual bottle, nor an amount that stays', () => {
  assert.ok(editing({ type: 'other' }).set('kind', 'medicine').set('dose', '5 ml').asks('bath'));
  assert.ok(!editing({}, USUAL).set('kind', 'bottle').asks('breast_left'));
  assert.ok(!editing({}, USUAL).set('kind', 'bottle').set('amount', '80').asks('solids'));
});

test('a temperature after a dose is a second entry at the same time, and the dose stays', async (t) => {
  const { phone, id, editor } = await phoneWith(t, TYLENOL);
  const second = await (await editor.choose('temperature')).set('temperature_c', '38.2').save();
  assert.deepEqual(pick(await phone.find(id), Object.keys(TYLENOL)), TYLENOL);
  assert.deepEqual(
    [second.temperature_c, second.medicine_name, second.started_at],
    [38.2, null, at('05:47')],
  );
});

test('another kind and back finds what was stored, and what was typed', () => {
  const editor = editing(TYLENOL).set('dose', '5 ml').set('kind', 'temperature');
  editor.set('kind', 'medicine');
  assert.deepEqual(
    [valueIn(editor, 'medicine_name'), editor.result().changes],
    ['Tylenol', { dose: '5 ml' }],
  );
});

test('a top-up says its milk, and leaves the timed minutes alone', () => {
  const nursing = { feed_kind: 'breast_left', left_seconds: 780, ended_at: at('06:00') };
  assert.deepEqual(editing(nursing).set('amount', '40').set('milk', 'formula').result().changes, {
    amount_ml: 40,
    milk: 'formula',
  });
});

test('a timed nursing asks before it becomes a bottle, and even then keeps its 13 minutes', async (t) => {
  const ended = { feed_kind: 'breast_left', left_seconds: 780, ended_at: at('06:00') };
  for (const values of [TIMED, ended]) {
    const { editor } = await phoneWith(t, values);
    assert.ok(editor.asks('bottle'));
    const bottle = await (await editor.choose('bottle', 'replace')).save();
    assert.deepEqual(
      [bottle.feed_kind, lengthOf(bottle), bottle.left_seconds, bottle.timer],
      ['bottle', 13 * MINUTE_MS, null, null],
    );
  }
});

test('a bottle that is changed to a breast leaves no top-up', () => {
  assert.ok(editing(BOTTLE).asks('breast_left'));
  assert.deepEqual(editing(BOTTLE).set('kind', 'breast_left').result().changes, {
    feed_kind: 'breast_left',
    amount_ml: null,
    milk: null,
  });
});

test('a refused 900 ml stores no amount, and not the usual one', () => {
  assert.deepEqual(editing({}, USUAL).set('kind', 'bottle').set('amount', '900').result(), {
    changes: { feed_kind: 'bottle', milk: 'formula' },
    errors: { amount: 'out_of_range' },
  });
});

test('a running timer that is begun 5 minutes earlier has 5 minutes more, and runs on', async (t) => {
  const { phone, editor } = await phoneWith(t, TIMED);
  assert.equal(valueIn(editor.earlier('start', 5), 'left_seconds'), '18');
  const stored = await editor.save();
  assert.deepEqual(
    [stored.started_at, stored.timer, secondsAt(stored, phone.now()).left_seconds],
    [at('05:42'), 'running', 18 * 60],
  );
  const later = await editorOn(phone, { id: stored.id });
  assert.equal(valueIn(later.time('start', '05:55'), 'left_seconds'), '5');
});

test('typed minutes end a forgotten timer, whose last turn is not counted', () => {
  const editor = editing({ ...TIMED, started_at: at('03:00'), timer_at: at('03:00') });
  assert.deepEqual(editor.set('left_seconds', '12').result().changes, {
    left_seconds: 720,
    ended_at: at('03:12'),
    timer: null,
    timer_at: null,
  });
});

test('a nursing of unknown side shows its length, which goes to the side that it is given', () => {
  const editor = editing({ at_breast: true, ended_at: at('05:59') });
  assert.equal(valueIn(editor, 'duration'), '12');
  assert.equal(valueIn(editor.set('kind', 'breast_right'), 'right_seconds'), '12');
  assert.deepEqual(editor.result().changes, { feed_kind: 'breast_right', at_breast: null });
});

test("a pumping's total is its sides together, and each side is optional", () => {
  const changesOf = (stored, typed) => {
    const editor = editing({ ...PUMP, ...stored });
    for (const [name, text] of Object.entries(typed)) editor.set(name, text);
    return { ...editor.result().changes, ...editor.result().errors };
  };
  const SPLIT = { amount_ml: 110, left_ml: 60, right_ml: 50 };
  for (const [stored, typed, expected] of [
    [{}, { amount: '110' }, { amount_ml: 110 }],
    [{}, { left_ml: '60', right_ml: '50' }, SPLIT],
    [{}, { amount: '110', left_ml: '60' }, { amount_ml: 110, left_ml: 60 }],
    [{ amount_ml: 110 }, { left_ml: '60' }, { left_ml: 60 }],
    [SPLIT, { right_ml: '20' }, { amount_ml: 80, right_ml: 20 }],
    [SPLIT, { amount: '130' }, { amount_ml: 130, left_ml: null, right_ml: null }],
    [{}, { amount: '50', left_ml: '60' }, { amount_ml: 50, left_ml: 'sides_differ' }],
    [{ amount_ml: 300, left_ml: 300 }, { right_ml: '300' }, { right_ml: 'sides_too_much' }],
  ]) {
    assert.deepEqual(changesOf(stored, typed), expected);
  }
});

test('a recent food is added to those that are named, and a second tap takes only it away', () => {
  assert.equal(toggleFood('', 'Pear'), 'Pear');
  assert.equal(toggleFood('Rice, ', 'Pear'), 'Rice, Pear');
  assert.equal(toggleFood('rice,pear', 'Pear'), 'rice');
  assert.equal(toggleFood('Rice', 'Rice, Beef'), 'Rice, Beef');
  assert.ok(!namesFood('Pearl barley', 'Pear'));
});
