import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkRecord } from '@baby-log/core';
import { readEntryForm, stepAmount } from '../src/domain/entryForm.js';

const ML = { volume_unit: 'ml' };
const FLOZ = { volume_unit: 'floz' };
const at = (time) => `2027-01-06T${time}.000Z`;
const ms = (time) => Date.parse(at(time));
const stored = (values) =>
  checkRecord('entries', {
    id: crypto.randomUUID(),
    updated_at: at('03:00:17'),
    started_at: at('03:00:17'),
    ...values,
  }).record;
const feed = stored({ type: 'feed', amount_ml: 120, ended_at: at('03:15:40') });
const sleep = stored({ type: 'sleep', ended_at: at('04:00:00'), ended_by: 'dad' });
const running = stored({ type: 'sleep' });
const sleepFrom = (start, end) =>
  stored({ type: 'sleep', started_at: at(start), ended_at: end && at(end) });
const read = (entry, touched, context) =>
  readEntryForm(entry, touched, {
    units: ML,
    now: ms('06:00:00'),
    userId: 'mum',
    otherSleeps: [],
    ...context,
  });

test('120 ml shown as 4.1 fl oz is not written back', () => {
  assert.deepEqual(read(feed, { amount_ml: '4.1', duration: '15' }, { units: FLOZ }), {
    changes: {},
    errors: {},
  });
});

test('a note moves no time and touches no other field', () => {
  assert.deepEqual(read(feed, { note: 'sleepy' }).changes, { note: 'sleepy' });
});

test('an invalid value does not cost the valid edits beside it', () => {
  assert.deepEqual(
    read(feed, { amount_ml: '600', duration: 'x', note: 'ok', feed_kind: 'bottle' }),
    {
      changes: { note: 'ok', feed_kind: 'bottle' },
      errors: { amount_ml: 'out_of_range', duration: 'not_a_number' },
    },
  );
});

test('a feed keeps its length when its time moves, and loses it when the field is emptied', () => {
  assert.deepEqual(read(feed, { started_at: ms('02:00:17') }).changes, {
    started_at: at('02:00:17'),
    ended_at: at('02:15:40'),
  });
  assert.deepEqual(read(feed, { duration: '20분' }).changes, { ended_at: at('03:20:17') });
  assert.deepEqual(read(feed, { duration: '' }).changes, { ended_at: null });
  assert.deepEqual(read(feed, { duration: '1440' }).errors, { duration: 'duration_out_of_range' });
});

test('a time may be five minutes ahead, and no more', () => {
  assert.deepEqual(read(feed, { started_at: ms('06:05:00') }).errors, {});
  assert.deepEqual(read(feed, { started_at: ms('06:05:01') }).errors, {
    started_at: 'time_in_future',
  });
});

test('a sleep keeps its end when its start moves, and the field at fault is named', () => {
  assert.deepEqual(read(sleep, { started_at: ms('02:00:00') }).changes, {
    started_at: at('02:00:00'),
  });
  assert.deepEqual(read(sleep, { started_at: ms('05:00:00') }).errors, {
    started_at: 'end_before_start',
  });
  assert.deepEqual(read(sleep, { started_at: ms('02:00:00'), ended_at: ms('01:00:00') }), {
    changes: { started_at: at('02:00:00') },
    errors: { ended_at: 'end_before_start' },
  });
  assert.deepEqual(read(sleep, { started_at: Date.parse('2027-01-05T04:00:00Z') }).errors, {
    started_at: 'sleep_too_long',
  });
});

test('ending or reopening a sleep says who ended it, and moving its end does not', () => {
  assert.deepEqual(read(running, { ended_at: ms('04:00:00') }).changes, {
    ended_at: at('04:00:00'),
    ended_by: 'mum',
  });
  assert.deepEqual(read(sleep, { ended_at: null }).changes, { ended_at: null, ended_by: null });
  assert.deepEqual(read(sleep, { ended_at: ms('04:10:00') }).changes, { ended_at: at('04:10:00') });
});

test('a running sleep cannot be moved back into the sleep before it', () => {
  const { errors } = read(
    running,
    { started_at: ms('02:45:00') },
    { otherSleeps: [sleepFrom('02:00:00', '02:55:00')] },
  );
  assert.deepEqual(errors, { started_at: 'overlaps_sleep' });
});

test('a sleep that cannot be running says why, and the edits beside it are kept', () => {
  const reopen = (other) => read(sleep, { ended_at: null, note: 'ok' }, { otherSleeps: [other] });
  assert.deepEqual(reopen(sleepFrom('05:00:00')), {
    changes: { note: 'ok' },
    errors: { ended_at: 'sleep_already_open' },
  });
  assert.deepEqual(reopen(sleepFrom('05:00:00', '05:30:00')), {
    changes: { note: 'ok' },
    errors: { ended_at: 'later_sleep' },
  });
  assert.deepEqual(reopen(sleepFrom('01:00:00', '02:00:00')).errors, {});
});

test('a forgotten sleep moved to today needs its end, while another sleep runs', () => {
  const forgotten = stored({ type: 'sleep', started_at: '2027-01-04T03:00:00.000Z' });
  const move = (touched) => read(forgotten, touched, { otherSleeps: [running] }).errors;
  assert.deepEqual(move({ started_at: ms('01:00:00') }), { started_at: 'sleep_already_open' });
  assert.deepEqual(move({ started_at: ms('01:00:00'), ended_at: ms('02:00:00') }), {});
});

test('steppers land on round amounts, start from the usual one and stop at the limits', () => {
  assert.equal(stepAmount('118', 1, ML), '120');
  assert.equal(stepAmount('120', -1, ML), '110');
  assert.equal(stepAmount('4.1', 1, FLOZ), '4.5');
  assert.equal(stepAmount('', 1, ML, 90), '90');
  assert.equal(stepAmount('', 1, ML, null), '10');
  assert.equal(stepAmount('0', -1, ML), '0');
  assert.equal(stepAmount('16.5', 1, FLOZ), '16.9');
  assert.equal(stepAmount('600', -1, ML), '500');
  assert.equal(stepAmount('17', -1, FLOZ), '16.9');
});
