import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, toInstant } from '@baby-log/core';
import { currentMedicines, feverOf, repeatedDose, repeatsOfDay } from '../src/domain/medicine.js';

process.env.TZ = 'Asia/Seoul';
const MONDAY = Date.parse('2027-01-04T00:00');
/** An hour counted from Monday's midnight. */
const at = (hour) => MONDAY + hour * HOUR_MS;
const other = (hour, values) => ({ type: 'other', started_at: toInstant(at(hour)), ...values });
const dose = (hour, medicine_name = null) =>
  other(hour, { id: `${medicine_name} ${hour}`, other_kind: 'medicine', medicine_name });
const course = (name, hours) => hours.map((hour) => dose(hour, name)).reverse();
const daily = (days, hours) =>
  Array.from({ length: days }, (_, day) => hours.map((hour) => 24 * day + hour)).flat();

/** The hours at which a dose, given in its turn, draws a warning. */
const warnedAt = (hours) =>
  hours.filter((hour, index) => repeatedDose(dose(hour, 'X'), course('X', hours.slice(0, index))));
const shown = (doses, hour) =>
  currentMedicines(doses, at(hour)).map(({ last, today }) => [last.medicine_name, today]);

test('a course of three a day draws no warning once it has a rhythm, but an extra dose does', () => {
  const hours = daily(7, [8, 14, 20]);
  assert.deepEqual(warnedAt(hours), [14, 20]);
  assert.deepEqual(warnedAt([...hours.slice(0, 7), 59.5]), [14, 20, 59.5]);
  assert.deepEqual(shown(course('Amoxicillin', hours.slice(0, 7)), 57), [['Amoxicillin', 1]]);
});

test('a daily vitamin draws a warning only when given twice, and stays on Home until it is given', () => {
  const hours = [9, 33.5, 58, 80, 105, 127];
  assert.deepEqual(warnedAt(hours), []);
  assert.deepEqual(warnedAt([...hours, 139]), [139]);
  const threeDays = course('Vitamin D', hours.slice(0, 3));
  assert.deepEqual(shown(threeDays, 95), [['Vitamin D', 0]]);
  assert.deepEqual(shown(threeDays, 97), []);
  assert.deepEqual(shown(threeDays.slice(0, 2), 95), []);
});

test('on a fever night each repeat is a warning until there is a rhythm, and any within 4 hours', () => {
  assert.deepEqual(warnedAt([16, 21, 26, 31, 35]), [21, 26, 35]);
  assert.deepEqual(warnedAt([0, 8, 16, 21]), [8, 16, 21]);
  // Doses of over a week ago are no rhythm.
  assert.deepEqual(warnedAt([0, 6, 12, 200, 206]), [6, 12, 206]);
});

test('doses that were given apart are a repeat once they are in one log', () => {
  const [dads, mums] = course('Tylenol', [2 + 10 / 60, 2 + 40 / 60]);
  assert.deepEqual(repeatsOfDay([mums], at(3)), []);
  assert.deepEqual(repeatsOfDay([dads, dose(2.5, 'Iron'), mums], at(3)), [[dads, mums]]);
  assert.deepEqual(repeatsOfDay([dads, mums], at(27)), []);
  assert.deepEqual(repeatsOfDay([dose(9, 'Tylenol'), dads, mums], at(10))[0], [dads, mums]);
  assert.deepEqual(repeatsOfDay(course('Amoxicillin', [8, 14, 20, 32]), at(33)), []);
});

test('a dose may repeat one whose name contains its own, or has none, within 24 hours', () => {
  const repeats = (name, earlier) => Boolean(repeatedDose(dose(30, name), [earlier]));
  assert.ok(repeats('타이레놀', dose(7, '타이 레놀'.normalize('NFD'))));
  assert.ok(repeats('타이레놀', dose(28, '타이레놀 시럽')));
  assert.ok(repeats('Infant Tylenol', dose(28, 'tylenol')));
  assert.ok(repeats('Tylenol', dose(28)));
  assert.ok(repeats(null, dose(28, 'Tylenol')));
  assert.ok(!repeats('Tylenol', dose(28, 'Vitamin D')));
  assert.ok(!repeats('Tylenol', dose(5, 'Tylenol')));
  assert.ok(!repeats(null, other(28, { other_kind: 'bath' })));
});

test('a dose from a clock that was a day ahead does not hide the last one given', () => {
  const doses = course('Tylenol', [9, 30]);
  assert.deepEqual(
    currentMedicines(doses, at(10)).map(({ last }) => last),
    [doses[1], doses[0]],
  );
  assert.equal(repeatedDose(dose(10, 'Tylenol'), doses), doses[1]);
});

test('a fever is current for 24 hours, with the readings that followed it', () => {
  const readings = [other(6, { temperature_c: 37.2 }), other(2, { temperature_c: 38 })];
  assert.deepEqual(feverOf(readings, at(7)), readings);
  assert.deepEqual(feverOf(readings, at(26)), []);
});
