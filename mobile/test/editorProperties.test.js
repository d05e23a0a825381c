import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, FEED_KINDS, HOUR_MS, toInstant } from '@baby-log/core';
import fc from 'fast-check';
import { findEntry } from '../src/db/entries.js';
import { saveEntry } from '../src/db/saveEntry.js';
import { toDateText } from '../src/domain/calendar.js';
import { draftEntry } from '../src/domain/entryForm.js';
import { openEditor } from './support/editor.js';
import { addEntry, openLog } from './support/log.js';

const RUNS = { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 500) };

// Each is a zone and an instant at which its clocks change, or its day does.
const NIGHTS = [
  ['Asia/Seoul', '2027-01-06T15:00Z'],
  ['America/New_York', '2026-11-01T06:00Z'],
  ['America/New_York', '2027-03-14T07:00Z'],
  ['Europe/London', '2027-03-28T01:00Z'],
  ['America/Santiago', '2027-04-04T03:00Z'],
  ['America/Santiago', '2027-09-05T04:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
];

// Left to itself, fast-check favours the ends of a range.
const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const mostlyWithin = (near, far) => fc.oneof(between(0, near), between(0, far));
const twoDigits = (n) => String(n).padStart(2, '0');
const clockTime = fc
  .tuple(fc.oneof(between(0, 23), fc.constantFrom(23, 0, 1, 2)), between(0, 59))
  .map((parts) => parts.map(twoDigits).join(':'));
const daysAgo = between(0, 3);
const which = fc.constantFrom('start', 'end');

const situation = fc.record({
  night: fc.constantFrom(...NIGHTS),
  sinceChange: mostlyWithin(4 * HOUR_MS, 2 * DAY_MS).map((ms) => ms - HOUR_MS),
  type: fc.constantFrom('feed', 'sleep', 'sleep'),
  isNew: fc.boolean(),
  age: mostlyWithin(3 * HOUR_MS, 3 * DAY_MS),
  length: fc.option(between(1000, 12 * HOUR_MS)),
});

const action = fc.oneof(
  { weight: 3, arbitrary: fc.tuple(fc.constant('time'), which, clockTime) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('date'), which, daysAgo) },
  fc.tuple(fc.constant('earlier'), which, fc.constantFrom(5, 15, 30, 60, 120)),
  fc.tuple(fc.constantFrom('endNow', 'stillAsleep'), fc.constant('end')),
  fc.tuple(fc.constant('set'), fc.constant('kind'), fc.constantFrom(null, ...FEED_KINDS)),
  fc.tuple(
    fc.constant('set'),
    fc.constantFrom('amount', 'duration', 'left_seconds', 'right_seconds', 'note'),
    fc.constantFrom('', '7', '40', '120', '2000', 'x'),
  ),
);

/** A log with the entry in it, unless it is new, and a way to open the editor on that. */
async function setUp(db, { night: [zone, change], sinceChange, type, isNew, age, length }) {
  process.env.TZ = zone;
  const now = Date.parse(change) + sinceChange;
  const started_at = toInstant(now - age);
  const ended_at = length && length <= age ? toInstant(now - age + length) : null;
  await db.write((sql) => sql.run('DELETE FROM entries'));
  const entry = isNew
    ? draftEntry(crypto.randomUUID(), type, now)
    : await addEntry(db, { type, started_at, ended_at });
  const usualBottle = { amount_ml: 90, milk: 'formula' };
  return { entry, now, open: () => openEditor(entry, now, { isNew, usualBottle }) };
}

/** Does what the screen offers of an action, and says whether it offers it. */
function perform(editor, now, [verb, name, value]) {
  const { times, description } = editor.form();
  if (verb === 'set') {
    const isOffered = name === 'kind' ? description.kindField : editor.input(name);
    return Boolean(isOffered && editor.set(name, value));
  }
  if (name === 'end' && !times.ended_at) return false;
  // An end that is not there yet has a time box and "End now", and one that is has the rest.
  const offered = editor.shown(name)
    ? ['time', 'date', 'earlier', 'stillAsleep']
    : ['time', 'endNow'];
  if (!offered.includes(verb)) return false;
  editor[verb](name, verb === 'date' ? toDateText(now - value * DAY_MS) : value);
  return true;
}

/** Every box on the screen, by name. */
function screenOf(editor) {
  const { inputs, times, description } = editor.form();
  const screen = { kind: description.kind };
  for (const { name, value } of inputs) screen[name] = value;
  for (const name of times.ended_at ? ['start', 'end'] : ['start']) {
    [screen[`${name} date`], screen[`${name} time`]] = editor.shown(name)?.split(' ') ?? [];
  }
  return screen;
}

/** Notes in `set` what the parent means a box to hold after an action. */
function remember(set, screen, now, [verb, name, value]) {
  const [date, time] = [`${name} date`, `${name} time`];
  if (verb === 'set') set[name] = value;
  else if (verb === 'time') set[time] = value;
  else if (verb === 'date') set[date] = toDateText(now - value * DAY_MS);
  else {
    // A step moves the time, and the date with it. "Still asleep" takes both away.
    set[time] = screen[time];
    if (set[date] && screen[date]) set[date] = screen[date];
    else delete set[date];
  }
}

// The boxes that keep what was stored when a value is refused. Two sides make one length.
const SIDES = ['left_seconds', 'right_seconds'];
const BOXES = {
  started_at: ['start date', 'start time'],
  ended_at: ['end date', 'end time'],
  left_seconds: SIDES,
  right_seconds: SIDES,
};

test('nothing that a parent has set changes by itself, and what is on screen at Done is stored', async () => {
  const db = await openLog();
  const actions = fc.array(action, { minLength: 1, maxLength: 10 });
  const story = fc.asyncProperty(situation, actions, async (given, steps) => {
    const { entry, now, open } = await setUp(db, given);
    const editor = open();
    const opened = screenOf(editor);
    const set = {};
    for (const step of steps) {
      if (!perform(editor, now, step)) continue;
      const screen = screenOf(editor);
      remember(set, screen, now, step);
      for (const name of Object.keys(set).filter((each) => each in screen)) {
        assert.equal(screen[name], set[name], `${name}, after ${step}`);
      }
    }

    const screen = screenOf(editor);
    const isUntouched = (name) => !(`${name} date` in set || `${name} time` in set);
    // A finished sleep can go whole to its start's new date.
    const isCarried = (name) => name === 'end' && editor.form().times.ended_at?.isGuess;
    for (const name of ['start', 'end'].filter((each) => isUntouched(each) && !isCarried(each))) {
      for (const box of [`${name} date`, `${name} time`]) assert.equal(screen[box], opened[box]);
    }

    const { errors, isHeldBack } = editor.form();
    if (isHeldBack) return;
    await db.write((sql) => saveEntry(sql, editor.form(), now));
    const stored = screenOf(openEditor(await db.read((sql) => findEntry(sql, entry.id)), now));
    const refused = Object.keys(errors).flatMap((name) => BOXES[name] ?? name);
    for (const name of Object.keys(screen).filter((each) => !refused.includes(each))) {
      assert.equal(stored[name], screen[name], `${name}, as stored`);
    }
  });
  await fc.assert(story, RUNS);
});

test('the order of picking makes no difference, and an old start keeps its day or moves two hours at most', async () => {
  const db = await openLog();
  const picks = fc
    .tuple(clockTime, daysAgo, clockTime, daysAgo)
    .map(([startTime, startDate, endTime, endDate]) => [
      ['time', 'start', startTime],
      ['date', 'start', startDate],
      ['time', 'end', endTime],
      ['date', 'end', endDate],
    ])
    .chain((all) => fc.subarray(all))
    .chain((some) =>
      fc.tuple(fc.constant(some), fc.shuffledSubarray(some, { minLength: some.length })),
    );

  const story = fc.asyncProperty(situation, picks, async (given, orders) => {
    const { entry, now, open } = await setUp(db, given);
    const [first, second] = orders.map((order) => {
      const editor = open();
      // An end's date box appears only once it has a time.
      const later = order.filter((pick) => !perform(editor, now, pick));
      for (const pick of later) perform(editor, now, pick);
      return {
        screen: screenOf(editor),
        start: editor.form().times.started_at.instant,
        ...editor.result(),
      };
    });
    assert.deepEqual(second, first);

    const isDated = orders[0].some(([verb, name]) => verb === 'date' && name === 'start');
    const isOld = now - Date.parse(entry.started_at) > 12 * HOUR_MS;
    const day = toDateText(entry.started_at);
    const isCorrection = Math.abs(first.start - Date.parse(entry.started_at)) <= 2 * HOUR_MS;
    if (isOld && !isDated && !isCorrection && day !== toDateText(now))
      assert.equal(first.screen['start date'], day);
  });
  await fc.assert(story, RUNS);
});
