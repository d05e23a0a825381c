import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, toInstant } from '@baby-log/core';
import { addChild, showChild } from '../src/db/children.js';
import { readHabits } from '../src/db/habits.js';
import { readHistory } from '../src/db/history.js';
import { readHome } from '../src/db/home.js';
import { readOverview } from '../src/db/overview.js';
import { logEntry } from '../src/db/taps.js';
import { dayOf } from '../src/domain/calendar.js';
import { searchWords } from '../src/domain/search.js';
import { sortsOfEntry } from '../src/i18n/sortsOfEntry.js';
import { addEntry, BABY, openLog } from './support/log.js';
import { readsOfEntries } from './support/plans.js';
import { openConnection } from './support/sqlite.js';

const NOW = Date.parse('2027-01-06T12:00:00Z');

/** A child with two entries, whose sibling has `count` entries an hour apart, each with a note. */
async function openFamily(count) {
  const connection = openConnection();
  const tally = { statements: 0, rows: 0 };
  for (const call of ['getAllAsync', 'getFirstAsync', 'runAsync']) {
    const run = connection[call];
    connection[call] = async (...query) => {
      const result = await run(...query);
      tally.statements += 1;
      tally.rows += result?.length ?? 1;
      return result;
    };
  }
  const db = await openLog(connection);
  const started_at = toInstant(NOW - HOUR_MS);
  const own = await addEntry(db, { type: 'other', other_kind: 'bath', started_at, note: 'fine' });
  await addEntry(db, { type: 'feed', started_at });
  const sibling = await db.write((sql) => addChild(sql, { ...BABY, name: 'Seo-u' }, NOW));
  await db.write((sql) =>
    sql.run(
      `WITH RECURSIVE hours (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM hours WHERE n < ?)
       INSERT INTO entries (log_id, id, baby_id, type, other_kind, note, started_at, recorded_by,
         updated_at, kept_both, deleted, sync_state)
       SELECT log_id, n, ?, '["feed", "diaper", "other"]' ->> (n % 3), iif(n % 3 = 2, 'bath', NULL),
         'fine', strftime('%Y-%m-%dT%H:%M:%fZ', ?, -n || ' hours'), user_id, ?, 0, 0, 'synced'
       FROM hours, phone`,
      [count, sibling.id, started_at, started_at],
    ),
  );
  return { db, tally, own, sibling };
}

const launch = async (sql) => [await readOverview(sql), await readHome(sql, dayOf(NOW))];
const FILTERS = [
  {},
  { type: 'feed' },
  { type: 'other', kind: 'bath' },
  ...['fine', 'bath'].map((typed) => ({ words: searchWords(typed, sortsOfEntry()) })),
];
const pagesOf = async (sql) => {
  const pages = [];
  for (const filter of FILTERS) pages.push(await readHistory(sql, { count: 24, ...filter }, NOW));
  return pages;
};

async function costsOf({ db, tally, sibling }) {
  const jobs = {
    launch,
    history: pagesOf,
    async tap(sql) {
      await logEntry(sql, 'feed', NOW);
      await readHome(sql, dayOf(NOW));
      await readHabits(sql, 'feed', NOW);
    },
    async switch(sql) {
      await showChild(sql, sibling.id);
      await launch(sql);
    },
  };
  const costs = {};
  for (const [name, job] of Object.entries(jobs)) {
    Object.assign(tally, { statements: 0, rows: 0 });
    await db.write(job);
    costs[name] = { ...tally };
  }
  return costs;
}

test("a sibling's 100,000 entries add nothing to a launch, History, a tap or a switch", async () => {
  const [short, long] = [await openFamily(500), await openFamily(100_000)];
  assert.deepEqual(await costsOf(long), await costsOf(short));

  // Nor does SQLite pass over them on its way.
  const reads = await readsOfEntries(long.db, async (sql) => [
    await launch(sql),
    await pagesOf(sql),
  ]);
  for (const read of reads) assert.match(read, /^SEARCH .*\((rowid=\?|log_id=\? AND baby_id=\?)/);
});

test('History, its filters and its search hold only the child on screen', async () => {
  const { db, own, sibling } = await openFamily(50);
  const whose = async () =>
    (await db.read(pagesOf)).map(({ entries }) => [...new Set(entries.map((one) => one.baby_id))]);
  assert.deepEqual(await whose(), Array(FILTERS.length).fill([own.baby_id]));
  await db.write((sql) => showChild(sql, sibling.id));
  assert.deepEqual(await whose(), Array(FILTERS.length).fill([sibling.id]));
});
