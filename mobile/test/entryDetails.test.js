import assert from 'node:assert/strict';
import { test } from 'node:test';
import { descriptionOf, lengthOf, MINUTE_MS, toInstant, TYPES } from '@baby-log/core';
import { dayOf } from '../src/domain/calendar.js';
import { shownLength } from '../src/domain/lengths.js';
import { stepQuantity } from '../src/domain/stepper.js';
import { totalsOfDay } from '../src/domain/totals.js';
import { entryOf, openEditor } from './support/editor.js';

const ML = { volume_unit: 'ml', temperature_unit: 'c' };
const US = { volume_unit: 'floz', temperature_unit: 'f' };
const at = (time) => toInstant(`2027-01-06T${time}Z`);
const stored = (values) => entryOf({ type: 'feed', started_at: at('03:00:17'), ...values });
const editing = (values, options) => openEditor(stored(values), at('06:00'), options);
const FEED = { amount_ml: 120, ended_at: at('03:15:40') };
const shownIn = (editor) =>
  Object.fromEntries(editor.form().inputs.map(({ name, value }) => [name, value]));

test('120 ml shown as 4.1 fl oz is not written back', () => {
  const editor = editing(FEED, { units: US }).set('amount', '4.1').set('duration', '15');
  assert.deepEqual(editor.result(), { changes: {}, errors: {} });
});

test('a note moves no time and touches no other field', () => {
  assert.deepEqual(editing(FEED).set('note', 'sleepy').result().changes, { note: 'sleepy' });
});

test('each invalid value is named, and none costs the valid edits beside it', () => {
  const editor = editing(FEED).set('amount', '600').set('duration', 'x');
  assert.deepEqual(editor.set('note', 'ok').set('kind', 'bottle').result(), {
    changes: { note: 'ok', feed_kind: 'bottle' },
    errors: { amount: 'out_of_range', duration: 'not_a_number' },
  });
});

test("a feed's minutes set its end, and an empty field takes it away", () => {
  const typing = (text) => editing(FEED).set('duration', text).result();
  assert.deepEqual(typing('20분').changes, { ended_at: at('03:20:17') });
  assert.deepEqual(typing('').changes, { ended_at: null });
  assert.deepEqual(typing('1440').errors, { duration: 'duration_out_of_range' });
});

test('every kind opens with an input for each of its details, and nothing to store', () => {
  for (const type of Object.keys(TYPES)) {
    const { kindField, choices } = descriptionOf({ type });
    for (const kind of choices) {
      const { description, inputs, changes } = editing({ type, [kindField]: kind }).form();
      assert.deepEqual(
        [inputs.map(({ field }) => field), changes],
        [[...description.details, 'note'], {}],
      );
    }
  }
});

test('14 minutes left, 12 right and a top-up of 40 ml are one feed, timed from its start', () => {
  const editor = editing({}).set('kind', 'breast_left').set('left_seconds', '14');
  editor.set('kind', 'breast_right').set('right_seconds', '12').set('amount', '40');
  assert.deepEqual(editor.result().changes, {
    feed_kind: 'breast_right',
    left_seconds: 840,
    right_seconds: 720,
    amount_ml: 40,
    ended_at: at('03:26:17'),
  });
});

test("typing one side leaves the other side's seconds alone", () => {
  const timed = {
    feed_kind: 'breast_left',
    left_seconds: 615,
    right_seconds: 300,
    ended_at: at('03:15:32'),
  };
  assert.deepEqual(editing(timed).set('right_seconds', '10').result().changes, {
    right_seconds: 600,
    ended_at: at('03:20:32'),
  });
  assert.deepEqual(editing(timed).set('right_seconds', '1435').result(), {
    changes: {},
    errors: { right_seconds: 'duration_out_of_range' },
  });
});

test('a nursing with only a length shows it on its side, and keeps it there once split', () => {
  const editor = editing({ feed_kind: 'breast_left', ended_at: at('03:15:17') });
  assert.deepEqual([shownIn(editor).left_seconds, editor.result().changes], ['15', {}]);
  assert.equal(shownIn(editor.set('kind', 'breast_right')).right_seconds, '15');

  editor.set('left_seconds', '5').set('kind', 'breast_left');
  const { left_seconds, right_seconds, ended_at } = editor.result().changes;
  assert.deepEqual([left_seconds, right_seconds, ended_at], [300, 900, at('03:20:17')]);
});

test("emptying the side that shows a nursing's length takes the length away", () => {
  const editor = editing({ feed_kind: 'breast_left', ended_at: at('03:15:17') });
  assert.deepEqual(editor.set('left_seconds', '').result().changes, { ended_at: null });
});

test("a running timer's minutes show as they stand, and typing one side keeps the other's", () => {
  const timer = { feed_kind: 'breast_left', timer: 'running', timer_at: at('05:46') };
  const editor = editing({ ...timer, started_at: at('05:46') }).set('amount', '40');
  assert.deepEqual(
    [shownIn(editor).left_seconds, editor.result().changes],
    ['14', { amount_ml: 40 }],
  );
  assert.deepEqual(editor.set('right_seconds', '5').result().changes, {
    amount_ml: 40,
    left_seconds: 840,
    right_seconds: 300,
    ended_at: at('06:05'),
    timer: null,
    timer_at: null,
  });
});

test('a nursing is as long as the minutes shown for its sides, and a day as its nursings', () => {
  const nursing = stored({ feed_kind: 'breast_left', left_seconds: 860, right_seconds: 740 });
  assert.deepEqual(Object.values(shownIn(openEditor(nursing, at('06:00')))), [
    '14',
    '12',
    '',
    null,
    '',
  ]);
  assert.equal(shownLength(nursing), 26 * MINUTE_MS);
  const { nursingMs } = totalsOfDay(
    [nursing, nursing],
    dayOf(nursing.started_at),
    Date.parse(at('06:00')),
  );
  assert.equal(nursingMs, 52 * MINUTE_MS);
});

test('minutes typed before the side was chosen are kept', () => {
  const editor = editing({}).set('duration', '9').set('kind', 'breast_right');
  assert.equal(shownIn(editor).right_seconds, '9');
  assert.equal(lengthOf({ ...stored({}), ...editor.result().changes }), 9 * MINUTE_MS);
});

test('solids are in grams, whether the kind or the amount comes first, and add no volume', () => {
  const expected = { changes: { feed_kind: 'solids', amount_g: 80 }, errors: {} };
  for (const typed of ['80', '80 g']) {
    assert.deepEqual(editing({}).set('kind', 'solids').set('amount', typed).result(), expected);
    assert.deepEqual(editing({}).set('amount', typed).set('kind', 'solids').result(), expected);
  }
  assert.equal(editing(FEED).set('kind', 'solids').result().changes.amount_ml, null);
});

test('solids that an earlier version stored in ml show that amount, beside the grams', () => {
  const editor = editing({ feed_kind: 'solids', amount_ml: 60 }).set('amount', '80');
  assert.deepEqual(shownIn(editor), {
    food: '',
    amount: '80',
    duration: '',
    amount_ml: '60',
    note: '',
  });
  assert.deepEqual(editor.result().changes, { amount_g: 80 });
});

test('a bottle starts as the usual one, which goes with it and replaces nothing', () => {
  const options = { usualBottle: { amount_ml: 90, milk: 'formula' } };
  const editor = editing({}, options).set('kind', 'bottle');
  assert.deepEqual(editor.result().changes, { feed_kind: 'bottle', ...options.usualBottle });
  assert.deepEqual(editor.set('kind', 'breast_left').result().changes, {
    feed_kind: 'breast_left',
  });
  assert.equal(shownIn(editing(FEED, options).set('kind', 'bottle')).amount, '120');
  assert.deepEqual(editing({ feed_kind: 'bottle' }, options).result().changes, {});
});

test("a medicine's name and dose are tidied, and one too long is refused", () => {
  const editor = editing({ type: 'other', other_kind: 'medicine' });
  editor.set('medicine_name', ` ${'챔프'.normalize('NFD')}  빨강 `).set('dose', '2,5 mL');
  assert.deepEqual(editor.result().changes, { medicine_name: '챔프 빨강', dose: '2,5 mL' });
  assert.deepEqual(editor.set('dose', '닭'.repeat(81)).result().errors, {
    dose: 'medicine_too_long',
  });
});

test('a temperature is typed in °F and stored in °C, and only looking writes nothing', () => {
  const open = (temperature_c) =>
    editing({ type: 'other', other_kind: 'temperature', temperature_c }, { units: US });
  assert.deepEqual(open(null).set('temperature_c', '100.4').result().changes, {
    temperature_c: 38,
  });
  assert.equal(shownIn(open(37.3)).temperature_c, '99.1');
  assert.deepEqual(open(37.3).set('temperature_c', '99.1').result().changes, {});
});

test('an entry of a type or kind from a newer version can be moved and noted, and loses nothing', () => {
  for (const newer of [{ type: 'vaccine' }, { type: 'other', other_kind: 'walk' }]) {
    const editor = openEditor({ ...stored(FEED), ...newer }, at('06:00'));
    assert.deepEqual(shownIn(editor), { amount: '120', duration: '15', note: '' });
    assert.deepEqual(editor.earlier('start', 60).set('note', 'ok').result().changes, {
      note: 'ok',
      started_at: at('02:00:00'),
      ended_at: at('02:15:23'),
    });
  }
});

test('steppers land on round amounts, start from the usual one and stop at the limits', () => {
  for (const [field, text, direction, units, usual, expected] of [
    ['amount_ml', '118', 1, ML, null, '120'],
    ['amount_ml', '120', -1, ML, null, '110'],
    ['amount_ml', '4.1', 1, US, null, '4.5'],
    ['amount_ml', '', 1, ML, 90, '90'],
    ['amount_ml', '', 1, ML, null, '10'],
    ['amount_ml', '0', -1, ML, null, '0'],
    ['amount_ml', '16.5', 1, US, null, '16.9'],
    ['amount_ml', '600', -1, ML, null, '500'],
    ['amount_ml', '17', -1, US, null, '16.9'],
    ['amount_g', '75', 1, US, null, '80'],
    ['temperature_c', '', 1, US, 37, '98.6'],
    ['temperature_c', '38.1', 1, ML, 37, '38.2'],
    ['temperature_c', '100.4', -1, US, 37, '100.3'],
    ['temperature_c', '3', 1, ML, 37, '30'],
  ]) {
    assert.equal(stepQuantity(field, text, direction, units, usual), expected);
  }
});
