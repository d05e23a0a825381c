import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS, toInstant } from '@baby-log/core';
import { draftEntry } from '../src/domain/entryForm.js';
import { clashesOf, UNFINISHED } from '../src/domain/entryTimes.js';
import { shownLength } from '../src/domain/lengths.js';
import { afterStoring, pickDate, pickTime, startOf } from '../src/domain/pickedTime.js';
import { entryOf, openEditor } from './support/editor.js';

process.env.TZ = 'America/New_York';

const jan = (day, time) => `2027-01-0${day}T${time}`;
const feedAt = (started_at, ended_at) => entryOf({ type: 'feed', started_at, ended_at });
const sleepFrom = (started_at, ended_at) => entryOf({ type: 'sleep', started_at, ended_at });
const startIn = (editor) => editor.form().times.started_at;
const isUnfinished = (editor) =>
  Object.values(editor.form().errors).every((code) => UNFINISHED.includes(code));

function adding(type, now, otherSleeps = []) {
  const draft = draftEntry(crypto.randomUUID(), type, Date.parse(now));
  return { ...openEditor(draft, now, { isNew: true, otherSleeps }), draft };
}

test('on 7 January at 00:30, Yesterday and 22:45 is 6 January, in either order', () => {
  const open = () => openEditor(feedAt(jan(7, '00:30')), jan(7, '00:30'));
  for (const editor of [
    open().date('start', '2027-01-06').time('start', '22:45'),
    open().time('start', '22:45').date('start', '2027-01-06'),
  ]) {
    assert.deepEqual(editor.result().changes, { started_at: toInstant(jan(6, '22:45')) });
    assert.equal(startIn(editor).isGuess, false);
  }
});

test("an old feed's time changes, and its day does not", () => {
  for (const [from, to, now] of [
    ['02:21', '23:30', jan(7, '00:30')],
    ['02:21', '23:30', jan(6, '23:45')],
    ['22:00', '00:05', jan(8, '10:00')],
  ]) {
    assert.equal(
      openEditor(feedAt(jan(6, from)), now)
        .time('start', to)
        .shown('start'),
      `2027-01-06 ${to}`,
    );
  }
});

test("a recent entry's day is guessed, and the guess is marked", () => {
  for (const [from, now, time, expected] of [
    [jan(5, '00:10'), jan(5, '00:10'), '23:50', '2027-01-04 23:50'],
    [jan(5, '10:00'), jan(5, '10:00'), '21:00', '2027-01-04 21:00'],
    [jan(4, '23:50'), jan(5, '00:30'), '00:05', '2027-01-05 00:05'],
  ]) {
    const editor = openEditor(feedAt(from), now).time('start', time);
    assert.deepEqual([editor.shown('start'), startIn(editor).isGuess], [expected, true]);
  }
});

test('a correction across midnight takes the nearer day at any age, and offers the other', () => {
  for (const [entry, time, nearer, other] of [
    [feedAt(jan(5, '23:50')), '00:10', '2027-01-06', '2027-01-05'],
    [feedAt(jan(2, '00:30')), '22:30', '2027-01-01', '2027-01-02'],
    [sleepFrom(jan(4, '00:20'), jan(4, '06:00')), '23:40', '2027-01-03', '2027-01-04'],
  ]) {
    const editor = openEditor(entry, jan(6, '12:30')).time('start', time);
    assert.deepEqual(editor.result(), {
      changes: { started_at: toInstant(`${nearer}T${time}`) },
      errors: {},
    });
    assert.equal(startIn(editor).otherDay, Date.parse(`${other}T${time}`));
    assert.equal(editor.date('start', other).shown('start'), `${other} ${time}`);
    assert.equal(startIn(editor).otherDay, undefined);
  }
  const justNow = openEditor(feedAt(jan(6, '00:10')), jan(6, '00:10')).time('start', '23:50');
  assert.equal(startIn(justNow).otherDay, undefined);
});

test("a finished sleep goes whole to its start's new date, unless its end still fits", () => {
  const open = () => openEditor(sleepFrom(jan(5, '22:00'), jan(6, '04:00')), jan(6, '23:00'));
  assert.deepEqual(open().date('start', '2027-01-04').result(), {
    changes: { started_at: toInstant(jan(4, '22:00')), ended_at: toInstant(jan(5, '04:00')) },
    errors: {},
  });
  assert.deepEqual(open().date('start', '2027-01-06').result().errors, { started_at: 'needs_end' });
  assert.deepEqual(open().date('start', '2027-01-06').time('start', '00:30').result().changes, {
    started_at: toInstant(jan(6, '00:30')),
  });
});

test('a date that was picked is not guessed at again once it is stored', () => {
  const [shown, now] = [jan(4, '23:50'), jan(5, '00:30')].map(Date.parse);
  const stored = afterStoring(pickDate(undefined, shown, '2027-01-04', now));
  assert.equal(startOf(pickTime(stored, shown, '00:05', now)), Date.parse(jan(4, '00:05')));
});

test('a time may be five minutes ahead, and no more', () => {
  const pick = (time) => openEditor(feedAt(jan(6, '03:00')), jan(6, '06:00')).time('start', time);
  assert.deepEqual(pick('06:05').result().errors, {});
  assert.deepEqual(pick('06:06').result().errors, { started_at: 'time_in_future' });
});

test('picking Today for last night is only unfinished, until the time is picked', () => {
  const editor = openEditor(feedAt(jan(6, '23:50')), jan(7, '00:30')).date('start', '2027-01-07');
  assert.deepEqual(editor.result().errors, { started_at: 'needs_time' });
  assert.deepEqual(editor.time('start', '00:20').result().errors, {});
});

test('picking the time or the date that is shown moves nothing, not even seconds', () => {
  const editor = openEditor(feedAt(jan(5, '03:00:17.123')), jan(5, '03:01'));
  assert.deepEqual(editor.time('start', '03:00').result().changes, {});
  assert.deepEqual(editor.date('start', '2027-01-05').result().changes, {});
});

test('a feed and a pumping keep their length when they move', () => {
  for (const values of [{ type: 'feed' }, { type: 'other', other_kind: 'pump' }]) {
    const entry = entryOf({ ...values, started_at: jan(6, '03:00'), ended_at: jan(6, '03:15:40') });
    assert.deepEqual(openEditor(entry, jan(6, '06:00')).earlier('start', 120).result().changes, {
      started_at: toInstant(jan(6, '01:00')),
      ended_at: toInstant(jan(6, '01:15:40')),
    });
  }
});

test('in the hour that a clock change repeats, a correction stays in its own pass', () => {
  const now = '2026-11-01T09:00';
  for (const offset of ['-04:00', '-05:00']) {
    const editor = openEditor(feedAt(`2026-11-01T01:30${offset}`), now).time('start', '01:20');
    assert.equal(startIn(editor).instant, Date.parse(`2026-11-01T01:20${offset}`));
  }
  const endAt = (sleep, time) => openEditor(sleep, now).time('end', time).result().changes.ended_at;
  assert.equal(
    endAt(sleepFrom('2026-11-01T01:40-04:00'), '01:10'),
    toInstant('2026-11-01T01:10-05:00'),
  );
  assert.equal(
    endAt(sleepFrom('2026-10-31T22:00', '2026-11-01T01:30-05:00'), '01:20'),
    toInstant('2026-11-01T01:20-05:00'),
  );
});

test('a time that the clocks skipped is refused as it was picked, and fits another day', () => {
  const editor = openEditor(feedAt('2027-03-14T05:00'), '2027-03-14T06:00').time('start', '02:30');
  assert.equal(editor.shown('start'), '2027-03-14 02:30');
  assert.deepEqual(editor.result(), { changes: {}, errors: { started_at: 'time_skipped' } });
  assert.deepEqual(editor.date('start', '2027-03-13').result().changes, {
    started_at: toInstant('2027-03-13T02:30'),
  });
});

test('a sleep tapped at 21:00:40 and ended at 03:00 lasted six hours', () => {
  const sleep = sleepFrom(jan(4, '21:00:40'));
  const { changes } = openEditor(sleep, jan(5, '07:00')).time('end', '03:00').result();
  assert.deepEqual(changes, { ended_at: toInstant(jan(5, '03:00')), ended_by: 'mum' });
  assert.equal(shownLength({ ...sleep, ...changes }), 6 * HOUR_MS);
});

test("a new sleep's end may be set before its start, with no error and no tomorrow", () => {
  const now = jan(6, '15:00');
  for (const editor of [openEditor(sleepFrom(now), now), adding('sleep', now)]) {
    assert.equal(editor.time('end', '14:30').shown('end'), '2027-01-06 14:30');
    assert.deepEqual(editor.result(), { changes: {}, errors: { ended_at: 'needs_start' } });
    const { changes, errors } = editor.time('start', '13:15').result();
    assert.deepEqual([shownLength({ type: 'sleep', ...changes }), errors], [75 * MINUTE_MS, {}]);
  }
});

test('a sleep keeps its end when its start moves, and both set at odds are an error', () => {
  const open = () => openEditor(sleepFrom(jan(6, '03:00'), jan(6, '04:00')), jan(6, '06:00'));
  assert.deepEqual(open().time('start', '02:00').result().changes, {
    started_at: toInstant(jan(6, '02:00')),
  });
  assert.ok(isUnfinished(open().time('start', '05:00')));
  assert.deepEqual(open().time('start', '02:00').time('end', '01:00').result(), {
    changes: { started_at: toInstant(jan(6, '02:00')) },
    errors: { ended_at: 'end_before_start' },
  });
  const tooLong = open().date('start', '2027-01-05').time('start', '04:00');
  assert.deepEqual(tooLong.result(), { changes: {}, errors: { started_at: 'needs_end' } });
  assert.equal(
    tooLong.date('end', '2027-01-06').time('end', '05:00').result().errors.ended_at,
    'sleep_too_long',
  );
});

test('ending or reopening a sleep says who ended it, and moving its end does not', () => {
  const open = () => openEditor(sleepFrom(jan(6, '03:00'), jan(6, '04:00')), jan(6, '06:00'));
  const ended = { ...sleepFrom(jan(6, '03:00'), jan(6, '04:00')), ended_by: 'dad' };
  assert.deepEqual(openEditor(ended, jan(6, '06:00')).stillAsleep().result().changes, {
    ended_at: null,
    ended_by: null,
  });
  assert.deepEqual(Object.keys(open().time('end', '04:10').result().changes), ['ended_at']);
});

test('a running sleep can start as the last one ends, but not inside it', () => {
  const otherSleeps = [sleepFrom(jan(6, '02:00'), jan(6, '02:55:40'))];
  const move = (time) =>
    openEditor(sleepFrom(jan(6, '03:00')), jan(6, '06:00'), { otherSleeps }).time('start', time);
  assert.deepEqual(move('02:54').result().errors, { started_at: 'overlaps_sleep' });
  assert.deepEqual(
    [move('02:55').shown('start'), move('02:55').result().errors],
    ['2027-01-06 02:55', {}],
  );
});

test('a sleep that cannot be running says why, and the edits beside it are kept', () => {
  const reopen = (other) =>
    openEditor(sleepFrom(jan(6, '03:00'), jan(6, '04:00')), jan(6, '06:00'), {
      otherSleeps: [other],
    })
      .stillAsleep()
      .set('note', 'ok')
      .result();
  assert.deepEqual(reopen(sleepFrom(jan(6, '05:00'))), {
    changes: { note: 'ok' },
    errors: { ended_at: 'sleep_already_open' },
  });
  assert.deepEqual(reopen(sleepFrom(jan(6, '05:00'), jan(6, '05:30'))).errors, {
    ended_at: 'later_sleep',
  });
  assert.deepEqual(reopen(sleepFrom(jan(6, '01:00'), jan(6, '02:00'))).errors, {});
});

test('a forgotten sleep moved to today needs its end, while another sleep runs', () => {
  const otherSleeps = [sleepFrom(jan(6, '03:00'))];
  const editor = openEditor(sleepFrom(jan(4, '01:00')), jan(6, '06:00'), { otherSleeps });
  assert.deepEqual(editor.date('start', '2027-01-06').result().errors, {
    started_at: 'needs_end_while_asleep',
  });
  assert.deepEqual(editor.time('end', '02:00').result().errors, {});
});

test('a nap can be added while the baby sleeps, and is held back until it has an end', () => {
  const editor = adding('sleep', jan(6, '16:00'), [sleepFrom(jan(6, '15:00'))]);
  assert.ok(editor.form().isHeldBack && isUnfinished(editor));
  assert.ok(editor.time('start', '10:00').form().isHeldBack && isUnfinished(editor));
  assert.equal(editor.time('end', '11:00').form().isHeldBack, false);
});

test('a new entry with a time that is refused is held back, and not added at a false one', () => {
  const editor = adding('feed', jan(6, '16:00'));
  assert.equal(editor.set('amount', '900').form().isHeldBack, false);
  assert.equal(editor.time('start', '17:00').form().isHeldBack, true);
});

test('a sleep that overlaps another, or would stop the running one, is known to', () => {
  const now = jan(6, '16:00');
  const [earlier, running] = [
    sleepFrom(jan(6, '10:00'), jan(6, '11:00:40')),
    sleepFrom(jan(6, '15:00')),
  ];
  function clashes(start, end) {
    const editor = adding('sleep', now, [earlier, running]);
    const { changes } = editor.time('start', start).time('end', end).form();
    const context = { isNew: true, now: Date.parse(now) };
    return clashesOf(editor.draft, changes, [earlier, running], context);
  }
  assert.deepEqual(clashes('11:00', '15:00'), { stops: undefined, overlaps: undefined });
  assert.deepEqual(clashes('10:30', '12:00'), { stops: undefined, overlaps: earlier });
  assert.deepEqual(clashes('14:00', '15:10'), { stops: running, overlaps: undefined });

  const later = { ended_at: toInstant(jan(6, '15:10')) };
  assert.equal(clashesOf(earlier, later, [running], { now: Date.parse(now) }).stops, running);
});
