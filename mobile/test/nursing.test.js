import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, lengthOf, MINUTE_MS, toInstant } from '@baby-log/core';
import fc from 'fast-check';
import { chipsOf, pressChip } from '../src/db/chips.js';
import { findEntry } from '../src/db/entries.js';
import { answerTimer, stepTimer, topUp } from '../src/db/nursing.js';
import { editEntry, logEntry, startSleep, undoTap } from '../src/db/taps.js';
import {
  forgottenNursingOf,
  isTiming,
  moveStart,
  secondsAt,
  startTimer,
  TIMER_STEPS,
} from '../src/domain/nursing.js';
import { assertInStep, openWorld, settle } from './support/family.js';
import { addEntry, openLog } from './support/log.js';

const START = Date.parse('2027-01-06T03:00:00Z');
const minute = (minutes) => START + minutes * MINUTE_MS;

function onTheLeft(at) {
  const feed = { type: 'feed', started_at: toInstant(at), feed_kind: 'breast_left' };
  return { ...feed, ...startTimer(feed) };
}

async function nursing() {
  const db = await openLog();
  const { id } = await addEntry(db, onTheLeft(START));
  return {
    db,
    id,
    step: (step, minutes) => db.write((sql) => stepTimer(sql, id, step, minute(minutes))),
    read: () => db.read((sql) => findEntry(sql, id)),
  };
}

const minutesOf = (entry) => [entry.left_seconds, entry.right_seconds].map((s) => s && s / 60);

test('left for 14 minutes, right for 12 and a top-up are one feed, timed from its start', async () => {
  const { db, id, step, read } = await nursing();
  await step('switch', 14);
  assert.deepEqual(minutesOf(secondsAt(await read(), minute(20))), [14, 6]);
  await db.write((sql) => topUp(sql, id, { amount_ml: 40, milk: null }, minute(26)));
  await step('done', 33);
  const feed = await read();
  assert.deepEqual(
    [feed.started_at, lengthOf(feed), feed.feed_kind, feed.amount_ml, ...minutesOf(feed)],
    [toInstant(START), 26 * MINUTE_MS, 'breast_right', 40, 14, 12],
  );
  assert.ok(!isTiming(feed, minute(33)));
});

test('a pause is not counted, and a side can have a second turn', async () => {
  const { step, read } = await nursing();
  const steps = { 5: 'pause', 15: 'resume', 16: 'switch', 20: 'switch', 22: 'done' };
  for (const [minutes, name] of Object.entries(steps)) await step(name, minutes);
  assert.deepEqual(minutesOf(await read()), [8, 4]);
});

test("Top-up asks for the amount where there is no usual one, and never replaces the partner's", async () => {
  const { db, id, read } = await nursing();
  const press = (usual) => db.write((sql) => topUp(sql, id, usual, minute(13)));
  assert.equal((await press(undefined)).asksFor, 'amount_ml');
  await db.write((sql) => editEntry(sql, id, { amount_ml: 25 }, minute(13)));
  assert.equal((await press({ amount_ml: 40, milk: 'formula' })).asksFor, 'amount_ml');
  const feed = await read();
  assert.deepEqual([feed.amount_ml, feed.milk, ...minutesOf(feed)], [25, null, 13, null]);
});

test('a Switch that is followed at once by another tap leaves the last side as it was', async () => {
  for (const [steps, side, minutes] of [
    ['switch 8, done 8.1', 'breast_left', [8.1, null]],
    ['switch 8, switch 14, done 14.1', 'breast_right', [8, 6.1]],
    ['switch 8, pause 8.1, done 20', 'breast_left', [8.1, null]],
    ['switch 8, switch 8.1, done 10', 'breast_left', [10, null]],
    ['switch 8, pause 14, resume 20, done 20.1', 'breast_right', [8, 6.1]],
    ['switch 8, done 9', 'breast_right', [8, 1]],
  ]) {
    const { step, read } = await nursing();
    for (const each of steps.split(', ')) await step(...each.split(' '));
    const feed = await read();
    assert.deepEqual([feed.feed_kind, minutesOf(feed)], [side, minutes], steps);
  }
});

test("moving a running timer's start adds or takes the minutes", async () => {
  for (const [switchAt, start, minutes] of [
    [null, -5, [15, null]],
    [null, 4, [6, null]],
    [6, -5, [11, 4]],
    [6, 7, [null, 3]],
  ]) {
    const { step, read } = await nursing();
    if (switchAt) await step('switch', switchAt);
    const feed = await read();
    const moved = { ...feed, ...moveStart(feed, toInstant(minute(start)), minute(10)) };
    assert.deepEqual(minutesOf(secondsAt(moved, minute(10))), minutes);
  }
});

test('a timer left alone for an hour is asked about, and no answer invents a length', async () => {
  for (const [answer, minutes, length] of [
    ['resume', [14, 61], 75 * MINUTE_MS],
    ['abandon', [14, null], 14 * MINUTE_MS],
  ]) {
    const { db, id, step, read } = await nursing();
    const isAsked = async (at) => Boolean(forgottenNursingOf([await read()], minute(at)));
    await step('switch', 14);
    assert.deepEqual([await isAsked(73), await isAsked(74)], [false, true]);
    assert.deepEqual((await step('done', 74)).entries, []);
    await db.write((sql) => answerTimer(sql, id, answer, minute(74)));
    assert.equal(await isAsked(74), false);
    await step('done', 75);
    assert.deepEqual([minutesOf(await read()), lengthOf(await read())], [minutes, length]);
  }
});

for (const [fast, minutes] of [
  ['dad', 4],
  ['dad', -4],
  ['mum', 4],
]) {
  test(`with ${fast}'s clock ${minutes} minutes out, his Done adds nothing to her timer`, async (t) => {
    const { server, couple } = await openWorld(t);
    const { mum, dad } = await couple();
    ({ mum, dad })[fast].clockErrorMs = minutes * MINUTE_MS;
    await settle(mum, dad);
    const tap = await mum.db.write((sql) => logEntry(sql, 'feed', mum.now()));
    const [left] = chipsOf(tap, { isTimed: true });
    await mum.db.write((sql) => pressChip(sql, tap, left, mum.now()));
    await settle(mum, dad);
    server.advanceClock(10 * MINUTE_MS);
    const done = await dad.db.write((sql) => stepTimer(sql, tap.bare.id, 'done', dad.now()));
    assert.equal(Math.round(done.entries[0].left_seconds / 60), 10);
  });
}

test('a length or another kind from the editor stops the timer', async () => {
  for (const changes of [{ ended_at: toInstant(minute(9)) }, { feed_kind: 'bottle' }]) {
    const { db, id, read } = await nursing();
    await db.write((sql) => editEntry(sql, id, changes, minute(10)));
    assert.ok(!isTiming(await read(), minute(10)));
  }
});

test('Undo after Done lets the timer run on, even while the baby sleeps', async () => {
  const { db, step, read } = await nursing();
  await db.write((sql) => startSleep(sql, minute(5)));
  const tap = await step('done', 10);
  await db.write((sql) => undoTap(sql, tap, minute(10)));
  assert.ok(isTiming(await read(), minute(11)));
  assert.deepEqual(minutesOf(secondsAt(await read(), minute(11))), [11, null]);
});

test('a phone whose clock is behind counts no time below zero', async () => {
  const { step, read } = await nursing();
  await step('done', -10);
  const feed = await read();
  assert.deepEqual([feed.ended_at, feed.timer, ...minutesOf(feed)], [null, null, null, null]);
});

test('two phones that switch and end one timer while apart end as one had it: ended, or else tapped last', async (t) => {
  const { server, couple } = await openWorld(t);
  const phones = await couple();
  const TIMER = ['feed_kind', 'left_seconds', 'right_seconds', 'ended_at', 'timer', 'timer_at'];
  const timerOf = (entry) => TIMER.map((field) => entry[field]);
  const taps = fc.array(
    fc.tuple(fc.constantFrom('mum', 'dad'), fc.constantFrom(...Object.keys(TIMER_STEPS))),
    { minLength: 2, maxLength: 6 },
  );

  async function story(taps, reconnecting) {
    server.advanceClock(HOUR_MS);
    const { id } = await phones.mum.add(onTheLeft(server.now()));
    await settle(phones.mum, phones.dad);
    let last;
    const ended = [];
    for (const [who, step] of taps) {
      server.advanceClock(3 * MINUTE_MS);
      const { db, now } = phones[who];
      // As bookkeeping, so that no sync starts and the phones stay apart.
      const tap = await db.write((sql) => stepTimer(sql, id, step, now()), null);
      last = tap.entries[0] ?? last;
      if (step === 'done') ended.push(...tap.entries);
    }
    await settle(...reconnecting.map((who) => phones[who]));
    await assertInStep(phones.mum, phones.dad);
    const [shortest] = ended.reverse().sort((a, b) => lengthOf(a) - lengthOf(b));
    assert.deepEqual(timerOf(await phones.dad.find(id)), timerOf(shortest ?? last));
  }

  const order = fc.shuffledSubarray(['mum', 'dad'], { minLength: 2 });
  await fc.assert(fc.asyncProperty(taps, order, story), { seed: 17, numRuns: 30 });
});
