import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, lengthOf, MINUTE_MS, toInstant } from '@baby-log/core';
import fc from 'fast-check';
import { findEntry } from '../src/db/entries.js';
import { stepTimer } from '../src/db/nursing.js';
import { editEntry, startSleep, undoTap } from '../src/db/taps.js';
import { isTiming, secondsAt, startTimer, TIMER_STEPS } from '../src/domain/nursing.js';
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
    step: (step, minutes, further) =>
      db.write((sql) => stepTimer(sql, id, step, minute(minutes), further)),
    read: () => db.read((sql) => findEntry(sql, id)),
  };
}

const minutesOf = (entry) => [entry.left_seconds, entry.right_seconds].map((s) => s && s / 60);

test('left for 14 minutes, right for 12 and a top-up are one feed, timed from its start', async () => {
  const { step, read } = await nursing();
  await step('switch', 14);
  assert.deepEqual(minutesOf(secondsAt(await read(), minute(20))), [14, 6]);
  await step('pause', 26, { amount_ml: 40 });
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

test('a timer left alone for an hour goes, keeps the side that was ended and invents nothing', async () => {
  const { step, read } = await nursing();
  await step('switch', 14);
  assert.ok(isTiming(await read(), minute(73)));
  assert.deepEqual((await step('done', 74)).entries, []);
  const feed = await read();
  assert.deepEqual([feed.ended_at, ...minutesOf(feed)], [null, 14, null]);
});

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
