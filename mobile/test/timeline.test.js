import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, toInstant } from '@baby-log/core';
import { readHistory } from '../src/db/history.js';
import { readHome } from '../src/db/home.js';
import { dayOf, toDateText } from '../src/domain/calendar.js';
import { buildTimeline, homeBegins } from '../src/domain/timeline.js';
import { addEntry, openLog } from './support/log.js';
import { readsOfEntries } from './support/plans.js';

process.env.TZ = 'America/New_York';
const at = (text) => Date.parse(text);

async function logOf(...entries) {
  const db = await openLog();
  for (const [type, start, end, values] of entries) {
    await addEntry(db, {
      type,
      started_at: toInstant(start),
      ended_at: end ? toInstant(end) : null,
      ...values,
    });
  }
  return db;
}

async function history(db, now, view) {
  const page = await db.read((sql) => readHistory(sql, { count: 60, ...view }));
  return { ...page, items: buildTimeline(page.entries, { ...page, now: at(now) }) };
}

async function home(db, now) {
  const { entries } = await db.read((sql) => readHome(sql, dayOf(at(now))));
  return buildTimeline(entries, { from: homeBegins(at(now)), now: at(now), isOnce: true });
}

const outline = (items) => items.map((item) => item.entry?.type ?? toDateText(item.day));
const hoursAsleep = (items) =>
  items.filter((item) => item.totals).map(({ totals }) => totals.sleepMs / HOUR_MS);

test('a sleep over midnight stands on both days, with three hours on each', async () => {
  const db = await logOf(['sleep', '2027-01-04T21:00', '2027-01-05T03:00']);
  const { items } = await history(db, '2027-01-05T12:00');
  assert.deepEqual(outline(items), ['2027-01-05', 'sleep', '2027-01-04', 'sleep']);
  assert.deepEqual(hoursAsleep(items), [3, 3]);
});

test('over a clock change, 22:00 to 06:00 is two hours and then seven', async () => {
  const db = await logOf(['sleep', '2026-10-31T22:00', '2026-11-01T06:00']);
  assert.deepEqual(hoursAsleep((await history(db, '2026-11-01T12:00')).items), [7, 2]);
});

test('a sleep that ends on the stroke of midnight stays on its own day', async () => {
  const db = await logOf(['sleep', '2027-01-04T21:00', '2027-01-05T00:00']);
  assert.deepEqual(outline((await history(db, '2027-01-05T12:00')).items), ['2027-01-04', 'sleep']);
});

test('before 07:00 Home also shows last evening, and from 07:00 only today', async () => {
  const db = await logOf(
    ['other', '2027-01-04T17:59'],
    ['feed', '2027-01-04T18:00'],
    ['diaper', '2027-01-05T00:01'],
  );
  assert.deepEqual(outline(await home(db, '2027-01-05T06:59')), [
    '2027-01-05',
    'diaper',
    '2027-01-04',
    'feed',
  ]);
  assert.deepEqual(outline(await home(db, '2027-01-05T07:00')), ['2027-01-05', 'diaper']);
});

test('open sleeps show as one from the earliest start, and a stale one counts for nothing', async () => {
  const db = await logOf(
    ['sleep', '2027-01-04T08:00'],
    ['sleep', '2027-01-05T08:00'],
    ['sleep', '2027-01-05T08:02'],
  );
  const { items } = await history(db, '2027-01-05T09:00');
  const rows = items.filter((item) => item.entry);
  assert.deepEqual(
    rows.map((row) => [Date.parse(row.entry.started_at), row.isStale]),
    [
      [at('2027-01-05T08:00'), false],
      [at('2027-01-04T08:00'), true],
    ],
  );
  assert.deepEqual(hoursAsleep(items), [1, 0]);
});

test('History gives the time awake between sleeps, unless a sleep may be missing', async () => {
  const db = await logOf(
    ['sleep', '2027-01-03T07:00', '2027-01-03T08:00'],
    ['sleep', '2027-01-03T21:00', '2027-01-04T03:00:50'],
    ['sleep', '2027-01-04T02:00', '2027-01-04T02:30'],
    ['feed', '2027-01-04T04:00'],
    ['sleep', '2027-01-04T04:45:10', '2027-01-04T06:00'],
    ['sleep', '2027-01-04T08:00'],
    ['sleep', '2027-01-04T12:00', '2027-01-04T13:00'],
    ['sleep', '2027-01-04T22:00', '2027-01-05T02:00'],
  );
  const page = await db.read((sql) => readHistory(sql, { count: 60 }));
  const items = buildTimeline(page.entries, {
    ...page,
    now: at('2027-01-05T12:00'),
    withGaps: true,
  });
  const gaps = items.flatMap(({ awakeMs }, index) =>
    awakeMs ? [[Date.parse(items[index - 1].entry.started_at), awakeMs / HOUR_MS]] : [],
  );
  assert.deepEqual(gaps, [
    [at('2027-01-04T22:00'), 9],
    [at('2027-01-04T08:00'), 2],
    [at('2027-01-04T04:45:10'), 1.75],
  ]);
});

test("a day's totals count each detail, and grams and pumping are no feed volume", async () => {
  const db = await logOf(
    ...[
      ['feed', { feed_kind: 'bottle', amount_ml: 120 }],
      ['feed', { feed_kind: 'solids', amount_g: 80 }],
      ['feed', { feed_kind: 'breast_right', left_seconds: 840, right_seconds: 720, amount_ml: 40 }],
      ['feed', { feed_kind: 'breast_left', ended_at: toInstant(at('2027-01-05T08:04')) }],
      ['feed', { feed_kind: 'breast_left' }],
      ['feed', { feed_kind: 'bottle', ended_at: toInstant(at('2027-01-05T08:10')) }],
      ['feed', {}],
      ['feed', { at_breast: true, ended_at: toInstant(at('2027-01-05T08:30')) }],
      ...[38.2, 39.1, 37].map((temperature_c) => [
        'other',
        { other_kind: 'temperature', temperature_c },
      ]),
      ['other', { other_kind: 'pump', amount_ml: 110 }],
      ...['wet', 'dirty', 'both', null].map((diaper_kind) => ['diaper', { diaper_kind }]),
    ].map(([type, values]) => [type, '2027-01-05T08:00', null, values]),
  );
  const [{ totals }] = (await history(db, '2027-01-05T12:00')).items;
  const { nightFeeds, sleepMs, longestSleepMs, ...counted } = totals;
  assert.deepEqual(counted, {
    feeds: 7,
    solids: 1,
    feedsWithoutAmount: 2,
    volumeMl: 160,
    solidsG: 80,
    nursingMs: HOUR_MS,
    pumpedMl: 110,
    highestTemperatureC: 39.1,
    diapers: 4,
    wetDiapers: 2,
    dirtyDiapers: 2,
    bothDiapers: 1,
  });
});

test('History reads whole days, filters by type and goes back from a date', async () => {
  const days = ['2027-01-01', '2027-01-02', '2027-01-03'];
  const db = await logOf(
    ...days.flatMap((day) => [
      ['feed', `${day}T08:00`],
      ['diaper', `${day}T09:00`],
    ]),
  );
  const now = '2027-01-05T12:00';
  const first = await history(db, now, { count: 3 });
  assert.deepEqual(outline(first.items), [days[2], 'diaper', 'feed', days[1], 'diaper', 'feed']);
  assert.equal(first.from, at(`${days[1]}T00:00`));
  const narrowed = await history(db, now, { type: 'feed', to: at('2027-01-03T00:00') });
  assert.deepEqual(outline(narrowed.items), [days[1], 'feed', days[0], 'feed']);
  assert.equal(narrowed.from, 0);
});

test('Home and History read entries only along an index', async () => {
  const db = await logOf();
  const reads = await readsOfEntries(db, async (sql) => {
    await readHome(sql, at('2027-01-05T00:00'));
    await readHistory(sql, { count: 60 });
  });
  assert.ok(reads.length > 5);
  for (const read of reads)
    assert.match(
      read,
      /^SEARCH .*(\(rowid=\?\)|\(log_id=\? AND baby_id=\?( AND (type|other_kind)=\?|\)))/,
    );
});
