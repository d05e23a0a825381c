import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkField, checkRecord, emailRule, idRule, timeOrderedId } from '../index.js';

const base = { id: '0b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed', updated_at: '2027-01-06T03:00:00.000Z' };
const entry = (fields) =>
  checkRecord('entries', { ...base, type: 'sleep', started_at: base.updated_at, ...fields });

test('a record with only the required fields gets the rest filled in', () => {
  const { record } = entry({});
  assert.equal(record.deleted, false);
  assert.equal(record.amount_ml, null);
  assert.equal(record.field_at, null);
});

test('instants are stored in UTC with milliseconds', () => {
  const { record } = entry({ started_at: '2027-01-06T12:00:00+09:00' });
  assert.equal(record.started_at, '2027-01-06T03:00:00.000Z');
});

test('each broken rule is named with its field', () => {
  const cases = [
    [{ amount_ml: 500.1 }, 'amount_ml', 'out_of_range'],
    [{ amount_ml: -1 }, 'amount_ml', 'out_of_range'],
    [{ amount_ml: '120' }, 'amount_ml', 'invalid_value'],
    [{ type: 'nap' }, 'type', 'invalid_value'],
    [{ started_at: 'yesterday' }, 'started_at', 'invalid_value'],
    [{ started_at: '2027-02-30T03:00:00.000Z' }, 'started_at', 'invalid_value'],
    [{ ended_at: '2027-01-06T03:00:00.000Z' }, 'ended_at', 'end_before_start'],
    [{ ended_at: '2027-01-07T03:00:00.000Z' }, 'ended_at', 'sleep_too_long'],
    [{ note: 'a'.repeat(2001) }, 'note', 'note_too_long'],
  ];
  for (const [fields, field, error] of cases) assert.deepEqual(entry(fields), { field, error });
});

test('the limits themselves are accepted', () => {
  const atLimits = {
    amount_ml: 500,
    note: '😀'.repeat(2000),
    ended_at: '2027-01-07T02:59:59.999Z',
  };
  assert.ok(entry(atLimits).record);
});

test('a note stays as typed, less what no database can hold', () => {
  assert.equal(entry({ note: ' a\0b\ud83d\n😀 ' }).record.note, ' ab\n😀 ');
});

test('a measurement needs at least one value', () => {
  const measurement = { ...base, measured_on: '2027-01-06' };
  assert.equal(checkRecord('measurements', measurement).error, 'value_required');
  assert.equal(checkRecord('measurements', { ...measurement, head_cm: 40 }).record.head_cm, 40);
});

test('a name of 40 Hangul syllables is accepted whole, and one of 41 is refused', () => {
  const name = (syllables) => checkField('babies', 'name', '닭'.repeat(syllables).normalize('NFD'));
  assert.deepEqual(name(40), { value: '닭'.repeat(40) });
  assert.deepEqual(name(41), { error: 'name_too_long' });
});

test('a name of only spaces is refused', () => {
  assert.deepEqual(checkField('babies', 'name', ' \u3000 '), { error: 'name_required' });
});

test('an email address is read without case, spaces or full-width letters', () => {
  assert.equal(emailRule.parse(' Ｍum@Example.COM\n'), 'mum@example.com');
  assert.equal(emailRule.safeParse('mum@').success, false);
});

test('a time-ordered id is a valid id, and sorts by its time', () => {
  const [low, high] = ['0', 'f'].map((digit) =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replaceAll('x', digit),
  );
  const now = Date.parse('2027-01-06T03:00:00.000Z');
  const ids = [timeOrderedId(high, -5), timeOrderedId(high, now), timeOrderedId(low, now + 1)];
  assert.deepEqual(ids.toSorted(), ids);
  for (const id of ids) assert.equal(idRule.parse(id), id);
});

test('an email is taken as it is pasted or typed, but two words are not joined into one', () => {
  for (const typed of [
    '\u202a mum@example.com\u202c',
    'mum\u200b@example. com',
    'Mum@ example.com ',
  ])
    assert.equal(emailRule.parse(typed), 'mum@example.com');
  assert.equal(emailRule.safeParse('to mum@example.com').success, false);
});

test('a name that would show as blank is no name', () => {
  assert.deepEqual(checkField('babies', 'name', '\u200b \u3164'), { error: 'name_required' });
});
