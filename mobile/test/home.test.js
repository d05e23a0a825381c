import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@baby-log/core';
import { readDeleted, restore } from '../src/db/deleted.js';
import { readHabits } from '../src/db/habits.js';
import { readHome } from '../src/db/home.js';
import { readLog } from '../src/db/logs.js';
import { editEntry, logEntry, startSleep, tapSleep, undoTap } from '../src/db/taps.js';
import { dayOf } from '../src/domain/calendar.js';
import { absenceSince, handoverOf } from '../src/domain/handover.js';
import { buildHome } from '../src/domain/home.js';
import { describeButton, describeStrip } from '../src/i18n/describeHome.js';
import { createFormat } from '../src/i18n/format.js';
import i18n from '../src/i18n/index.js';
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

const homeOf = (db, now = NOW) =>
  db.read(async (sql) =>
    buildHome(await readHome(sql, dayOf(now)), { now, log: await readLog(sql) }),
  );

test('a feed and a sleep from a clock that was a day ahead are listed, and change nothing else', async () => {
  const db = await logOf(feed(100), feed(-24), diaper(-24), sleep(-23, -24));
  await db.write((sql) => startSleep(sql, NOW));
  const home = await homeOf(db);
  assert.equal(home.items.filter((item) => item.entry).length, 4);
  assert.deepEqual([home.lastFeed.started_at, home.lastDiaper], [hoursAgo(100), undefined]);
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

const by = (recorded_by) => (entry) => ({ ended_at: null, amount_ml: null, recorded_by, ...entry });
const handoverSince = (seenHoursAgo, entries, now = NOW) =>
  handoverOf(entries, absenceSince(NOW - seenHoursAgo * HOUR_MS, NOW), (id) => id === 'dad', now);

test('the handover sums up what the partner logged and ended since the parent left, but for doses', () => {
  const bottle = (hours) => feed(hours, { feed_kind: 'bottle', amount_ml: 40 });
  const entries = [
    ...[
      other(0.5, 'bath'),
      other(0.7, null, { note: 'Vomited twice' }),
      feed(0.8, { feed_kind: 'solids' }),
      ...[bottle(-24), bottle(1), diaper(2), dose(3, 'Tylenol'), bottle(4), bottle(7)],
    ].map(by('dad')),
    ...[diaper(1), { ...sleep(8, 4.5), ended_by: 'dad' }].map(by('mum')),
  ];
  assert.deepEqual(handoverSince(6, entries), {
    feeds: 2,
    areBottles: true,
    volumeMl: 80,
    solids: 1,
    diapers: 1,
    sleepMs: 1.5 * HOUR_MS,
    others: [entries[0]],
    notes: ['Vomited twice'],
  });
  assert.equal(absenceSince(NOW - 100 * HOUR_MS, NOW).from, NOW - DAY_MS);
  assert.equal(handoverSince(6, entries, NOW + 12 * HOUR_MS), null);
  assert.equal(handoverSince(6, [by('dad')(dose(3, 'Tylenol'))]), null);
});

test('the handover counts a sleep that spans the absence', () => {
  assert.equal(handoverSince(6, [by('dad')(sleep(7))]).sleepMs, 6 * HOUR_MS);
  assert.equal(handoverSince(6, [by('dad')(diaper(2)), by('mum')(sleep(7))]).sleepMs, 6 * HOUR_MS);
  assert.equal(handoverSince(6, [by('mum')(sleep(7))]), null);
});

test('a glance in the night does not replace an unread handover', () => {
  const [bedtime, glance] = [9, 5.5].map((hours) => NOW - hours * HOUR_MS);
  const unread = absenceSince(bedtime, glance);
  assert.equal(absenceSince(glance, glance + MINUTE_MS, unread), unread);
  assert.deepEqual(absenceSince(glance, NOW, unread), { from: bedtime, to: NOW });
  assert.equal(absenceSince(NOW, NOW + 8 * HOUR_MS, unread).from, NOW);
});

async function wordsOf(language, ...entries) {
  const t = i18n.getFixedT(language);
  const format = createFormat({ t, language, units: { volume_unit: 'ml', temperature_unit: 'c' } });
  const home = await homeOf(await logOf(...entries));
  const hint = (type) => describeButton(type, home, t, format);
  return { ...describeStrip(home, t, format), feed: hint('feed'), other: hint('other') };
}

test('after solids the strip also has the last milk, and Korean counts and times the two apart', async () => {
  const feeds = [feed(1, { feed_kind: 'solids' }), feed(3), feed(6)];
  const { headline, details } = await wordsOf('en', ...feeds);
  assert.deepEqual([headline, details], ['Last feed 1 h 0 m ago', ['Last milk 3 h 0 m ago']]);
  const ko = await wordsOf('ko', ...feeds);
  assert.deepEqual(
    [ko.headline, ko.details, ko.feed],
    ['마지막 이유식 1시간 전', ['마지막 수유 3시간 전'], '2회, 이유식 1회'],
  );
});

test('the Other button shows a fever, or else the last pumping of the day', async () => {
  const hint = async (...entries) => (await wordsOf('en', ...entries)).other;
  const reading = (hours, temperature_c) => other(hours, 'temperature', { temperature_c });
  assert.equal(await hint(other(1, 'pump'), reading(3.5, 38.9)), '38.9 °C, 3 h ago');
  assert.equal(await hint(other(0.5, 'pump'), reading(3, 37)), 'Pumped 30 m ago');
  assert.equal(await hint(other(25, 'pump'), reading(25, 39)), 'Bath, note…');
});

test("Home knows a course's rhythm from the whole week", async () => {
  const db = await logOf(...[1, 23, 70, 94, 118].map((hours) => dose(hours, 'Vitamin D')));
  const { repeats, treatment } = await homeOf(db);
  assert.deepEqual([repeats, treatment.length], [[], 5]);
});

test('there is no handover after a short absence, or one in which the partner logged nothing', () => {
  assert.equal(absenceSince(NOW - 2.9 * HOUR_MS, NOW), null);
  assert.equal(absenceSince(null, NOW), null);
  const afterwards = { ...diaper(-0.5), recorded_by: 'dad' };
  const absence = absenceSince(NOW - 3 * HOUR_MS, NOW);
  assert.equal(handoverOf([afterwards], absence, Boolean, NOW + HOUR_MS), null);
});

test('once there is a newer nursing, a timer that was left on is asked about, and no row says that it runs', async () => {
  const timer = { timer: 'running', timer_at: hoursAgo(0.5) };
  const db = await logOf(feed(0.5, { feed_kind: 'breast_left', ...timer }));
  const timed = async () => {
    const { timedNursing, items } = await homeOf(db);
    return [Boolean(timedNursing), items.some((item) => item.isTiming)];
  };
  assert.deepEqual(await timed(), [true, true]);
  await addEntry(db, feed(0.1, { feed_kind: 'breast_right' }));
  assert.deepEqual(await timed(), [false, false]);
  assert.equal((await homeOf(db)).forgottenNursing.feed_kind, 'breast_left');
});

test('Home and its chips read entries only along an index', async () => {
  const reads = await readsOfEntries(await openLog(), async (sql) => {
    await readHome(sql, dayOf(NOW));
    for (const type of ['feed', 'other']) await readHabits(sql, type);
  });
  assert.ok(reads.length > 5);
  for (const read of reads)
    assert.match(
      read,
      /^SEARCH .* (entries_by_type \(log_id=\? AND baby_id=\? AND type=\?|entries_open_sleeps|\(rowid=\?)/,
    );
});
