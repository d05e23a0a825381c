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
    { stored, birthDate, units },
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
  assert.equal(measurementForm(STORED, US, NOW).weight_kg, '12.79');
  assert.deepEqual(read({}, { stored: STORED, units: US }).values, {});
  assert.deepEqual(read({ head_cm: '15' }, { stored: STORED, units: US }).values, {
    head_cm: 38.1,
  });
});

test('a date that the partner saved in a later time zone does not block an edit', () => {
  const stored = { ...STORED, measured_on: '2027-01-07' };
  assert.deepEqual(read({ weight_kg: '6' }, { stored }), { values: { weight_kg: 6 }, errors: {} });
});
