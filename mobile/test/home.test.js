import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@baby-log/core';
import { readDeleted, restore } from '../src/db/deleted.js';
import { readHabits } from '../src/db/habits.js';
import { readHome } from '../src/db/home.js';
import { editEntry, logEntry, startSleep, tapSleep, undoTap } from '../src/db/taps.js';
import { dayOf } from '../src/domain/calendar.js';
import { absenceSince, handoverOf } from '../src/domain/handover.js';
import { buildHome } from '../src/domain/home.js';
import { addEntry, openLog } from './support/log.js';
import { readsOfEntries } from './support/plans.js';

process.env.TZ = 'Asia/Seoul';
const NOW = Date.parse('2027-01-06T15:00');
const hoursAgo = (hours) => toInstant(NOW - hours * HOUR_MS);

const feed = (hours, values) => ({ type: 'feed', started_at: hoursAgo(hours), ...values });
const diaper = (hours) => feed(hours, { type: 'diaper' });
const sleep = (from, to) => feed(from, { type: 'sleep', ended_at: to ? hoursAgo(to) : null });
const other = (hours, other_kind, values) => feed(hours, { type: 'other', other_kind, ...values });
const dose = (hours, medicine_name, dose) => other(hours, 'medicine', { medicine_name, dose });

async function logOf(...entries) {
  const db = await openLog();
  for (const entry of entries) await addEntry(db, entry);
  return db;
}

const homeOf = async (db, now = NOW) =>
  buildHome(await db.read((sql) => readHome(sql, dayOf(now))), { now, members: [] });

test('a feed and a sleep from a clock that was a day ahead are listed, and change nothing else', async () => {
  const db = await logOf(feed(100), feed(-24), diaper(-24), sleep(-23, -24));
  await db.write((sql) => startSleep(sql, NOW));
  const home = await homeOf(db);
  assert.equal(home.items.filter((item) => item.entry).length, 4);
  assert.deepEqual([home.lastFeed.started_at, home.lastDiaper], [hoursAgo(100), null]);
  assert.deepEqual([home.runningSleep.started_at, home.staleSleep], [hoursAgo(0), undefined]);
});

test('a feed from a clock that is two minutes ahead is the last feed', async () => {
  const home = await homeOf(await logOf(feed(3), feed(-2 / 60)));
  assert.equal(home.lastFeed.started_at, toInstant(NOW + 2 * MINUTE_MS));
});

test('a tap on a stale Sleep button starts a sleep, unless the last has only just ended', async () => {
  for (const [endedHoursAgo, written] of [
    [4, 1],
    [0.01, 0],
  ]) {
    const db = await openLog();
    const seen = await addEntry(db, sleep(6, endedHoursAgo));
    const tap = await db.write((sql) => tapSleep(sql, seen.id, 'mum', NOW));
    assert.deepEqual([tap.entries.length, tap.ended?.id], [written, written ? undefined : seen.id]);
  }
});

test('a tap to start a sleep that the partner has just started writes nothing', async () => {
  const db = await logOf(sleep(0.6 / 3600));
  const tap = await db.write((sql) => tapSleep(sql, undefined, 'dad', NOW));
  assert.deepEqual([tap.entries, tap.begun.ended_at], [[], null]);
});

test('an open sleep from a clock a day ahead is not running, and blocks nothing', async () => {
  const db = await logOf(sleep(3, 2), sleep(-24));
  const { runningSleep, staleSleep, awakeMs } = await homeOf(db);
  assert.deepEqual([runningSleep, staleSleep, awakeMs], [undefined, undefined, 2 * HOUR_MS]);
  await db.write((sql) => tapSleep(sql, undefined, 'dad', NOW));
  assert.equal((await homeOf(db)).runningSleep.started_at, hoursAgo(0));
});

test('two sleeps that show as one are deleted as one, and come back as one', async () => {
  const db = await logOf(sleep(1), sleep(0.5));
  const { id } = (await homeOf(db)).runningSleep;
  await db.write((sql) => editEntry(sql, id, { deleted: true }, NOW));
  assert.deepEqual((await homeOf(db)).entries, []);
  await db.write((sql) => restore(sql, 'entries', id, NOW + 1000));
  const home = await homeOf(db);
  assert.deepEqual([home.entries.length, home.runningSleep.id], [2, id]);
});

test('an undone tap is not listed as deleted', async () => {
  const db = await openLog();
  const tap = await db.write((sql) => logEntry(sql, 'feed', NOW));
  await db.write((sql) => undoTap(sql, tap, NOW));
  assert.deepEqual((await homeOf(db)).entries, []);
  assert.deepEqual(await db.read((sql) => readDeleted(sql, 10, NOW)), []);
});

test('only feeds and diapers since a sleep began put it in doubt', async () => {
  const db = await logOf(feed(9), sleep(8), other(7, 'medicine'), feed(6), diaper(5), feed(-20));
  const { interruptions } = await homeOf(db);
  assert.deepEqual(
    interruptions.map((entry) => entry.started_at),
    [hoursAgo(5), hoursAgo(6)],
  );
});

test('awake time runs from the last waking, and is not given where the log cannot tell', async () => {
  const awake = async (...sleeps) => (await homeOf(await logOf(...sleeps))).awakeMs;
  assert.equal(await awake(sleep(9, 1.75), sleep(5, 4), sleep(-23, -24)), 105 * MINUTE_MS);
  assert.equal(await awake(), null);
  assert.equal(await awake(sleep(3, 2), sleep(1)), null);
  assert.equal(await awake(sleep(14, 13)), null);
});

test("Home holds each medicine's last dose for 24 hours", async () => {
  const db = await logOf(dose(23, 'Vitamin D'), dose(8, 'TYLENOL'), dose(2, 'Tylenol'), dose(1));
  const shown = async (now) =>
    (await homeOf(db, now)).medicines.map(({ last, today }) => [last.medicine_name, today]);
  assert.deepEqual(await shown(NOW), [
    [null, 1],
    ['Tylenol', 2],
    ['Vitamin D', 0],
  ]);
  assert.deepEqual(await shown(NOW + 22.5 * HOUR_MS), [[null, 0]]);
});

test('the handover sums up what the partner logged and ended since the parent left', () => {
  const by = (recorded_by) => (entry) => ({
    ended_at: null,
    amount_ml: null,
    recorded_by,
    ...entry,
  });
  const bottle = (hours) => feed(hours, { feed_kind: 'bottle', amount_ml: 40 });
  const entries = [
    ...[bottle(-24), bottle(1), diaper(2), dose(3, 'Tylenol'), bottle(4), bottle(7)].map(by('dad')),
    ...[diaper(1), { ...sleep(8, 4.5), ended_by: 'dad' }].map(by('mum')),
  ];
  const handover = (seenHoursAgo, now = NOW) =>
    handoverOf(entries, absenceSince(NOW - seenHoursAgo * HOUR_MS, NOW), (id) => id === 'dad', now);
  assert.deepEqual(handover(6), {
    since: NOW - 6 * HOUR_MS,
    feeds: 2,
    areBottles: true,
    volumeMl: 80,
    diapers: 1,
    sleepMs: 1.5 * HOUR_MS,
    others: [entries[3]],
  });
  assert.equal(handover(100).since, NOW - DAY_MS);
  assert.equal(handover(6, NOW + 12 * HOUR_MS), null);
});

test('there is no handover after a short absence, or one in which the partner logged nothing', () => {
  assert.equal(absenceSince(NOW - 2.9 * HOUR_MS, NOW), null);
  assert.equal(absenceSince(null, NOW), null);
  const afterwards = { ...diaper(-0.5), recorded_by: 'dad' };
  const absence = absenceSince(NOW - 3 * HOUR_MS, NOW);
  assert.equal(handoverOf([afterwards], absence, Boolean, NOW + HOUR_MS), null);
});

test('once a newer nursing has ended a forgotten timer, no row says that it runs', async () => {
  const timer = { timer: 'running', timer_at: hoursAgo(0.5) };
  const db = await logOf(feed(0.5, { feed_kind: 'breast_left', ...timer }));
  const timed = async () => {
    const { timedNursing, items } = await homeOf(db);
    return [Boolean(timedNursing), items.some((item) => item.isTiming)];
  };
  assert.deepEqual(await timed(), [true, true]);
  await addEntry(db, feed(0.1, { feed_kind: 'breast_right' }));
  assert.deepEqual(await timed(), [false, false]);
});

test('Home and its chips read entries only along an index', async () => {
  const reads = await readsOfEntries(await openLog(), async (sql) => {
    await readHome(sql, dayOf(NOW));
    for (const type of ['feed', 'other']) await readHabits(sql, type);
  });
  assert.ok(reads.length > 2);
  for (const read of reads)
    assert.match(read, /^SEARCH .* entries_(by_type \(log_id=\? AND type=\?|open_sleeps)/);
});
