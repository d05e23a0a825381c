import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS, toInstant } from '@baby-log/core';
import fc from 'fast-check';
import { editRecord } from '../src/db/edits.js';
import { readReportSource } from '../src/db/reports.js';
import { fromDateText } from '../src/domain/calendar.js';
import { reportOf } from '../src/domain/report.js';
import { totalsOfDay } from '../src/domain/totals.js';
import { inUnit, readQuantity } from '../src/domain/units.js';
import { addEntry, openLog } from './support/log.js';
import { readsOfEntries } from './support/plans.js';

process.env.TZ = 'America/New_York';

// Times here are local, and spelt 2027-01-04 21:00.
const at = (time) => new Date(time).getTime();
const sleep = (start, end) => ({
  type: 'sleep',
  started_at: toInstant(at(start)),
  ended_at: end ? toInstant(at(end)) : null,
});
const feed = (time, amount_ml = null) => ({
  type: 'feed',
  started_at: toInstant(at(time)),
  amount_ml,
});
const hoursOf = ({ days }, figure) => days.map((day) => day[figure] && day[figure] / HOUR_MS);

async function logOf(entries) {
  const db = await openLog();
  for (const entry of entries) await addEntry(db, entry);
  return db;
}

/** The report on the `length` days up to `last`, read at `now`. */
async function report(entries, now, { length = 1, unit, last = now.slice(0, 10) } = {}) {
  const db = await logOf(entries);
  const source = await db.read((sql) => readReportSource(sql, fromDateText(last), length));
  return reportOf(source, at(now), unit);
}

test('a sleep over midnight is split, and counts whole as the longest on the day it ends', async () => {
  const sleeps = [sleep('2027-01-04 21:00', '2027-01-05 03:00')];
  const both = await report(sleeps, '2027-01-05 12:00', { length: 2 });
  assert.deepEqual(hoursOf(both, 'sleepMs'), [3, 3]);
  assert.deepEqual(hoursOf(both, 'longestSleepMs'), [null, 6]);
  assert.equal(both.average.longestSleepMs, 6 * HOUR_MS);
  assert.deepEqual(both.longest, { isRunning: false, beforeMidnightMs: 3 * HOUR_MS });
  assert.deepEqual(hoursOf(await report(sleeps, '2027-01-05 12:00'), 'sleepMs'), [3]);
});

test('a sleep that ends at midnight leaves nothing to the next day', async () => {
  const sleeps = [sleep('2027-01-04 21:00', '2027-01-05 00:00')];
  const both = await report(sleeps, '2027-01-05 12:00', { length: 2 });
  assert.deepEqual(hoursOf(both, 'sleepMs'), [3, 0]);
  assert.deepEqual(hoursOf(both, 'longestSleepMs'), [3, null]);
});

test('a night when the clocks change counts the hours that passed', async () => {
  const autumn = [sleep('2026-10-31 22:00', '2026-11-01 06:00'), feed('2026-11-01 23:30')];
  const longer = await report(autumn, '2026-11-02 12:00', { length: 3 });
  assert.deepEqual(hoursOf(longer, 'sleepMs'), [2, 7, 0]);
  assert.deepEqual(hoursOf(longer, 'longestSleepMs'), [null, 9, null]);
  assert.deepEqual(
    longer.days.map((day) => day.nightFeeds),
    [0, 1, 0],
  );

  const spring = [sleep('2027-03-13 22:00', '2027-03-14 06:00'), feed('2027-03-15 00:30')];
  const shorter = await report(spring, '2027-03-15 12:00', { length: 3 });
  assert.deepEqual(hoursOf(shorter, 'sleepMs'), [2, 5, 0]);
  assert.deepEqual(
    shorter.days.map((day) => day.nightFeeds),
    [0, 0, 1],
  );
});

test('a running sleep counts up to now', async () => {
  const both = await report([sleep('2027-01-04 23:00')], '2027-01-05 01:30', { length: 2 });
  assert.deepEqual(hoursOf(both, 'sleepMs'), [1, 1.5]);
  assert.deepEqual(hoursOf(both, 'longestSleepMs'), [null, 2.5]);
  assert.deepEqual(both.longest, { isRunning: true, beforeMidnightMs: HOUR_MS });
});

test('a forgotten sleep counts nowhere', async () => {
  const dayOld = await report([sleep('2027-01-04 11:00')], '2027-01-05 12:00', { length: 2 });
  assert.deepEqual(hoursOf(dayOld, 'sleepMs'), [0, 0]);

  const outlasted = [sleep('2027-01-04 20:00'), sleep('2027-01-05 09:00', '2027-01-05 10:00')];
  const monday = await report(outlasted, '2027-01-05 12:00', { last: '2027-01-04' });
  assert.deepEqual(hoursOf(monday, 'sleepMs'), [0]);
});

test('total sleep is the number of minutes that any sleep covers', () => {
  const day = fromDateText('2027-01-05');
  const span = fc.tuple(fc.integer({ min: -900, max: 1600 }), fc.integer({ min: 1, max: 900 }));
  const instant = (minute) => toInstant(day + minute * MINUTE_MS);
  const minutes = Array.from({ length: 24 * 60 }, (_, minute) => minute);

  const property = fc.property(fc.array(span, { maxLength: 6 }), (spans) => {
    const sleeps = spans.map(([start, length]) => ({
      type: 'sleep',
      started_at: instant(start),
      ended_at: instant(start + length),
    }));
    const asleep = minutes.filter((minute) =>
      spans.some(([start, length]) => minute >= start && minute < start + length),
    );
    assert.equal(
      totalsOfDay(sleeps, day, at('2027-01-08 00:00')).sleepMs,
      asleep.length * MINUTE_MS,
    );
  });
  fc.assert(property, { seed: 7 });
});

test('night feeds are those from 22:00 to 06:59', async () => {
  const expected = { '21:59': 0, '22:00': 1, '06:59': 1, '07:00': 0 };
  for (const [time, nightFeeds] of Object.entries(expected)) {
    const { days } = await report([feed(`2027-01-05 ${time}`)], '2027-01-05 23:00');
    assert.equal(days[0].nightFeeds, nightFeeds, time);
  }
});

test('feed volume adds amounts typed in either unit, and counts the feeds with none', async () => {
  const fourOunces = readQuantity('amount_ml', '4', { volume_unit: 'floz' }).value;
  const feeds = [120, fourOunces, 0, null].map((ml) => feed('2027-01-05 09:00', ml));
  const { average, feedsWithoutAmount } = await report(feeds, '2027-01-05 12:00');
  assert.equal(inUnit(average.volumeMl, 'ml'), 238);
  const inOunces = await report(feeds, '2027-01-05 12:00', { unit: 'floz' });
  assert.equal(inUnit(inOunces.average.volumeMl, 'floz'), 8.1);
  assert.equal(feedsWithoutAmount, 1);
});

test('the average leaves out the days before the first entry, and keeps an empty day after it', async () => {
  const entries = [
    { type: 'diaper', started_at: toInstant(at('2027-01-03 23:00')) },
    feed('2027-01-05 09:00', 300),
  ];
  const week = await report(entries, '2027-01-05 12:00', { length: 7 });
  assert.equal(week.days.length, 7);
  assert.equal(week.average.volumeMl, 100);
  assert.equal(week.hasEarlier, false);

  const later = await report(entries, '2027-01-10 12:00', { length: 7 });
  assert.equal(later.average.volumeMl, 300 / 7);
  assert.equal(later.hasEarlier, true);
});

test('the average of full days leaves out today, the first day and a day with nothing logged', async () => {
  const entries = [
    feed('2027-01-01 22:00', 100),
    feed('2027-01-02 09:00', 400),
    feed('2027-01-04 09:00', 500),
    feed('2027-01-05 09:00', 150),
  ];
  const week = await report(entries, '2027-01-05 12:00', { length: 7 });
  assert.deepEqual([week.average.volumeMl, week.fullDayAverage.volumeMl], [230, 450]);
});

test('a log whose only entry was deleted has no report', async () => {
  const db = await openLog();
  const { id } = await addEntry(db, feed('2027-01-05 09:00', 120));
  await db.write((sql) =>
    editRecord(sql, 'entries', id, { deleted: true }, at('2027-01-05 10:00')),
  );
  assert.equal(await db.read((sql) => readReportSource(sql, fromDateText('2027-01-05'), 7)), null);
});

test('a report reaches the entries only through their index', async () => {
  const db = await logOf([feed('2027-01-05 09:00')]);
  const reads = await readsOfEntries(db, (sql) =>
    readReportSource(sql, fromDateText('2027-01-05'), 7),
  );
  assert.equal(reads.length, 2);
  for (const read of reads)
    assert.match(read, /INDEX entries_by_type \(log_id=\? AND baby_id=\? AND type=\?/);
});
