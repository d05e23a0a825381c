import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endAtTime, withDate, withTime } from '../src/domain/pickedTime.js';

process.env.TZ = 'America/New_York';
const at = (text) => Date.parse(text);

test('at Tuesday 00:10, 23:50 is Monday', () => {
  const now = at('2027-01-05T00:10');
  assert.equal(withTime(now, '23:50', now), at('2027-01-04T23:50'));
});

test('a picked time stays on its day, unless it crosses midnight narrowly or is far ahead', () => {
  const now = at('2027-01-05T10:00');
  assert.equal(withTime(at('2027-01-04T08:00'), '21:00', now), at('2027-01-04T21:00'));
  assert.equal(withTime(at('2027-01-04T23:50'), '00:05', now), at('2027-01-05T00:05'));
  assert.equal(withTime(now, '21:00', now), at('2027-01-04T21:00'));
  assert.equal(withTime(now, '10:30', now), at('2027-01-05T10:30'));
});

test('picking the time that is shown moves nothing, not even seconds', () => {
  const instant = at('2027-01-05T03:00:17.123');
  assert.equal(withTime(instant, '03:00', instant), instant);
  assert.equal(withDate(instant, '2027-01-05'), instant);
});

test('in the hour that a clock change repeats, a correction stays in its own pass', () => {
  const now = at('2026-11-01T09:00');
  assert.equal(withTime(at('2026-11-01T01:30-05:00'), '01:20', now), at('2026-11-01T01:20-05:00'));
  assert.equal(withTime(at('2026-11-01T01:30-04:00'), '01:20', now), at('2026-11-01T01:20-04:00'));
  assert.equal(withDate(at('2026-11-01T01:30-05:00'), '2026-11-01'), at('2026-11-01T01:30-05:00'));
  assert.equal(endAtTime(at('2026-11-01T01:40-04:00'), '01:10'), at('2026-11-01T01:10-05:00'));
  const [start, end] = [at('2026-10-31T22:00'), at('2026-11-01T01:30-05:00')];
  assert.equal(endAtTime(start, '01:20', end), at('2026-11-01T01:20-05:00'));
});

test('another date keeps the clock time across a clock change', () => {
  assert.equal(withDate(at('2026-11-01T09:00'), '2026-10-31'), at('2026-10-31T09:00-04:00'));
});

test("a sleep's end is the first such time after its start", () => {
  assert.equal(endAtTime(at('2027-01-04T21:00'), '03:00'), at('2027-01-05T03:00'));
  assert.equal(endAtTime(at('2027-01-04T21:00'), '23:00'), at('2027-01-04T23:00'));
});
