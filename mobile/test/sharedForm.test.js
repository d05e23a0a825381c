import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boxesOf } from '../src/domain/measurementForm.js';
import { readProfile } from '../src/domain/profile.js';
import { crossedFields, followUntouched } from '../src/domain/sharedForm.js';
import { BABY } from './support/log.js';

const seen = { weight_kg: '7', ounces: '11', height_cm: '', head_cm: '14' };
const forms = (live, typed) => ({ seen, live: { ...seen, ...live }, typed: { ...seen, ...typed } });

test('only untouched fields follow the record, and pounds stay with their ounces', () => {
  const changed = forms({ weight_kg: '8', ounces: '1', height_cm: '20' }, { ounces: '12' });
  assert.deepEqual(followUntouched(changed, boxesOf), { ...seen, height_cm: '20' });
});

test('a field is crossed when it was changed on both sides, to different values', () => {
  const crossed = (live, typed) =>
    crossedFields(['weight_kg', 'head_cm'], forms(live, typed), boxesOf);
  assert.deepEqual(crossed({ weight_kg: '8' }, { ounces: '12', head_cm: '15' }), ['weight_kg']);
  assert.deepEqual(crossed({ head_cm: '' }, { ounces: '12', head_cm: '15' }), ['head_cm']);
  assert.deepEqual(crossed({ head_cm: '15' }, { ounces: '12', head_cm: '15' }), []);
});

test('a due date is from 6 weeks before the birth to 20 after it, or none', () => {
  const errorOf = (due_date) =>
    readProfile({ ...BABY, displayName: '', due_date }, Date.parse('2026-11-01')).errors.due_date;
  for (const date of [null, '2026-08-27', '2027-02-25']) assert.equal(errorOf(date), undefined);
  for (const date of ['2026-08-26', '2027-02-26', '20261-01-01'])
    assert.equal(errorOf(date), 'due_date_far');
});
