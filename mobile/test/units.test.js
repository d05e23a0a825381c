import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inUnit, rangeInUnit, readQuantity } from '../src/domain/units.js';

const METRIC = { volume_unit: 'ml', weight_unit: 'kg', length_unit: 'cm' };
const US = { volume_unit: 'floz', weight_unit: 'lb', length_unit: 'in' };

test('a number reads the same however it is typed', () => {
  const forms = [
    '5.8',
    '5,8',
    ' 5.8 ',
    '5, 8',
    '５．８',
    '５，８',
    '5.80',
    '05.8',
    '5.8kg',
    '5,8 KG',
    '5.8㎏',
    '\u00a05.8\n',
    '\ufeff5.8',
    '5.8 킬로',
  ];
  for (const typed of forms) {
    assert.deepEqual(readQuantity('weight_kg', typed, METRIC), { value: 5.8 }, typed);
  }
  assert.deepEqual(readQuantity('weight_kg', '.8', METRIC), { value: 0.8 });
  assert.deepEqual(readQuantity('weight_kg', '5.', METRIC), { value: 5 });
});

test('what is not one number is refused, never guessed at', () => {
  for (const typed of [
    'abc',
    '.',
    '-',
    '1 20',
    '1.2.3',
    '1e2',
    '4½',
    '60+60',
    '90-120',
    '5 cups',
    '0x10',
  ]) {
    assert.deepEqual(readQuantity('amount_ml', typed, METRIC), { error: 'not_a_number' }, typed);
  }
  assert.deepEqual(readQuantity('amount_ml', '1,000', METRIC), { error: 'number_ambiguous' });
});

test('an empty field is no value, and zero is one', () => {
  assert.deepEqual(readQuantity('amount_ml', ' ', METRIC), { value: null });
  assert.deepEqual(readQuantity('amount_ml', '0', METRIC), { value: 0 });
});

test('a unit typed after the number wins over the setting', () => {
  assert.deepEqual(readQuantity('amount_ml', '4 fl. oz', METRIC), { value: 118.294 });
  assert.deepEqual(readQuantity('amount_ml', '120ml', US), { value: 120 });
});

test('a weight in grams, or in pounds and ounces, reads the same under either setting', () => {
  for (const settings of [METRIC, US]) {
    const read = (typed) => readQuantity('weight_kg', typed, settings);
    for (const typed of [
      '3330g',
      ' 3330 G',
      '３３３０ｇ',
      '3330그램',
      '3,330 g',
      '\u200e3330 grams',
    ]) {
      assert.deepEqual(read(typed), { value: 3.33 }, typed);
    }
    for (const typed of ['7 lb 4 oz', '7lbs4oz', '7 LBS., 4 OZ.', '7 lb 4.0 oz']) {
      assert.deepEqual(read(typed), { value: 3.288542 }, typed);
    }
    assert.deepEqual(read('7 lb .5 oz'), { value: 3.189319 });
    for (const typed of ['7 4', '7 lb 4', '7 lb 45 oz', '7.5 lb 4 oz']) {
      assert.deepEqual(read(typed), { error: 'not_a_number' }, typed);
    }
    assert.deepEqual(read('3.330 g'), { error: 'wrong_unit' });
  }
});

test('16.9 fl oz is accepted and 17 is not; grams are not taken for kilograms', () => {
  assert.equal(readQuantity('amount_ml', '16.9', US).value, 499.79215);
  assert.equal(readQuantity('amount_ml', '17', US).error, 'out_of_range');
  assert.equal(readQuantity('amount_ml', '-5', METRIC).error, 'out_of_range');
  assert.equal(readQuantity('weight_kg', '3330', METRIC).error, 'out_of_range');
});

test('both ends of every range that a message gives can be typed', () => {
  const units = { amount_ml: 'floz', weight_kg: 'lb', height_cm: 'in', head_cm: 'in' };
  for (const [field, unit] of Object.entries(units)) {
    for (const limit of Object.values(rangeInUnit(field, unit))) {
      assert.equal(inUnit(readQuantity(field, String(limit), US).value, unit), limit);
    }
  }
});

test('a temperature is read in either scale, however it is typed, within a sane range', () => {
  const read = (typed, temperature_unit) =>
    readQuantity('temperature_c', typed, { temperature_unit });
  for (const typed of ['38', '38,0', '38°', '38 °C', '38℃', '38도', '100.4 F', '100.4℉'])
    assert.deepEqual(read(typed, 'c'), { value: 38 }, typed);
  assert.deepEqual(read('100.4', 'f'), { value: 38 });
  assert.equal(inUnit(read('99.1', 'f').value, 'f'), 99.1);
  assert.deepEqual(read('100.4', 'c'), { error: 'out_of_range' });
  assert.deepEqual(read('38', 'f'), { error: 'out_of_range' });
  assert.deepEqual(rangeInUnit('temperature_c', 'f'), { min: 86, max: 113 });
  assert.deepEqual([read('86', 'f'), read('113', 'f')], [{ value: 30 }, { value: 45 }]);
});

test('grams are never read as a volume, nor a volume as grams', () => {
  for (const typed of ['80', '80 g', '80G', '80그램'])
    assert.deepEqual(readQuantity('amount_g', typed, US), { value: 80 }, typed);
  assert.deepEqual(readQuantity('amount_g', '80 ml', METRIC), { error: 'wrong_unit' });
  assert.deepEqual(readQuantity('amount_ml', '80 g', METRIC), { error: 'wrong_unit' });
});
