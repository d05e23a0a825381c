import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measurementForm, readMeasurement } from '../src/domain/measurementForm.js';

process.env.TZ = 'Asia/Seoul';

// Still the 5th in UTC.
const NOW = Date.parse('2027-01-06T03:00:00+09:00');
const METRIC = { weight_unit: 'kg', length_unit: 'cm' };
const US = { weight_unit: 'lb', length_unit: 'in' };
const STORED = { measured_on: '2027-01-01', weight_kg: 5.8, height_cm: 60, head_cm: null };

const read = (typed, { stored, units = METRIC, birthDate = '2026-10-08' } = {}) =>
  readMeasurement(
    { ...measurementForm(stored, units, NOW), ...typed },
    { stored, seen: measurementForm(stored, units, NOW), birthDate, units },
    NOW,
  );

test('one value is enough, and a decimal comma is a decimal point', () => {
  assert.deepEqual(read({ weight_kg: '5,8' }), {
    values: { measured_on: '2027-01-06', weight_kg: 5.8, height_cm: null, head_cm: null },
    errors: {},
  });
});

test('values typed in pounds and inches are stored metric', () => {
  const { values } = read({ weight_kg: '10', head_cm: '15' }, { units: US });
  assert.deepEqual([values.weight_kg, values.head_cm], [4.53592, 38.1]);
});

const inPounds = (weight_kg, ounces = '', stored) =>
  read({ weight_kg, ounces }, { units: US, stored });

test('pounds and ounces have a box each, and either box changes the weight', () => {
  for (const typed of [['7', '11'], ['7 lb', '11 oz'], ['7.0', '11,0'], ['7 lb 11 oz']])
    assert.equal(inPounds(...typed).values.weight_kg, 3.486989, `${typed}`);
  assert.equal(inPounds('3.4 kg').values.weight_kg, 3.4);
  assert.deepEqual(inPounds('12', '0', STORED).values, { weight_kg: 5.443104 });
  assert.deepEqual(inPounds('', '', STORED).values, { weight_kg: null });
});

test('7.11 is never stored as pounds, and each box says what it takes', () => {
  for (const typed of [['7.11'], ['7,11'], ['7.11 lb'], ['7.5', '4'], ['3.4 kg', '4']])
    assert.deepEqual(inPounds(...typed).errors, { weight_kg: 'pounds_not_whole' }, `${typed}`);
  assert.deepEqual(inPounds('7', '16').errors, { ounces: 'ounces_out_of_range' });
  assert.deepEqual(inPounds('7', '4 g').errors, { ounces: 'not_a_number' });
  for (const typed of [
    ['', '11'],
    ['1', '1'],
    ['66', '3'],
  ])
    assert.deepEqual(inPounds(...typed).errors, { weight_kg: 'pounds_out_of_range' }, `${typed}`);
  for (const typed of [
    ['1', '2'],
    ['66', '2'],
  ])
    assert.deepEqual(inPounds(...typed).errors, {});
});

test('kilograms keep their grams, with a decimal comma too', () => {
  for (const weight_kg of ['3.402', '3,402', '3,402 kg', '3402 g'])
    assert.equal(read({ weight_kg }).values.weight_kg, 3.402, weight_kg);
  assert.equal(measurementForm({ ...STORED, weight_kg: 3.402 }, METRIC, NOW).weight_kg, '3.402');
});

test('each refused field has its own error', () => {
  assert.deepEqual(read({ weight_kg: '3330', height_cm: 'tall', head_cm: '38' }).errors, {
    weight_kg: 'out_of_range',
    height_cm: 'not_a_number',
  });
});

test('a measurement needs a value, when it is added and when it is edited', () => {
  const required = { weight_kg: 'value_required' };
  assert.deepEqual(read({ height_cm: ' ' }).errors, required);
  assert.deepEqual(read({ weight_kg: '', height_cm: '' }, { stored: STORED }).errors, required);
  assert.deepEqual(read({ weight_kg: '' }, { stored: STORED }), {
    values: { weight_kg: null },
    errors: {},
  });
});

test('the date is from the day of birth to today', () => {
  const errorOn = (measured_on) => read({ measured_on, weight_kg: '4' }).errors.measured_on;
  assert.equal(errorOn('2026-10-07'), 'date_before_birth');
  assert.equal(errorOn('2026-10-08'), undefined);
  assert.equal(errorOn('2027-01-06'), undefined);
  assert.equal(errorOn('2027-01-07'), 'date_in_future');
  assert.equal(errorOn('2026-11-31'), 'date_invalid');
});

test('an edit holds only what was touched, so no rounding is written back', () => {
  const { weight_kg, ounces } = measurementForm(STORED, US, NOW);
  assert.deepEqual([weight_kg, ounces], ['12', '12.6']);
  assert.deepEqual(read({}, { stored: STORED, units: US }).values, {});
  assert.deepEqual(read({ head_cm: '15' }, { stored: STORED, units: US }).values, {
    head_cm: 38.1,
  });
});

test('a date that the partner saved in a later time zone does not block an edit', () => {
  const stored = { ...STORED, measured_on: '2027-01-07' };
  assert.deepEqual(read({ weight_kg: '6' }, { stored }), { values: { weight_kg: 6 }, errors: {} });
});
