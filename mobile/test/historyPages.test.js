import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, toInstant } from '@baby-log/core';
import { createRecord, editRecord } from '../src/db/edits.js';
import { createPages } from '../src/db/historyPages.js';
import { dayOf } from '../src/domain/calendar.js';
import { searchWords } from '../src/domain/search.js';
import { itemsOfPage } from '../src/domain/timeline.js';
import { openLog } from './support/log.js';

process.env.TZ = 'Asia/Seoul';
const NOW = Date.parse('2027-01-06T23:00');
const daysAgo = (days) => dayOf(NOW) - days * DAY_MS;

const add = (db, count, valuesOf) =>
  db.write(async (sql) => {
    const ids = [];
    for (let at = 0; at < count; at += 1)
      ids.push((await createRecord(sql, 'entries', valuesOf(at), NOW)).id);
    return ids;
  });

/** Forty days of twelve entries, newest first. Every sixth is a bath. */
async function openHistory(view = {}) {
  const db = await openLog();
  const ids = await add(db, 480, (at) => ({
    ...(at % 6 === 0 ? { type: 'other', other_kind: 'bath' } : { type: 'diaper' }),
    started_at: toInstant(NOW - 2 * at * HOUR_MS),
    note: 'fine',
  }));
  const history = { db, ids, reads: 0 };
  const counting = {
    ...db,
    read: (job) =>
      db.read((sql) => job({ all: (...query) => ((history.reads += 1), sql.all(...query)) })),
  };
  const pages = createPages(counting, view, () => NOW);
  pages.watch((list) => (history.list = list), assert.ifError);
  /** Does something, and waits for the reads that follow. */
  history.after = async (step) => {
    await step?.(pages);
    await new Promise(setImmediate);
  };
  history.rows = () =>
    history.list.flatMap((page) => itemsOfPage(page, { now: NOW })).filter((item) => item.entry);
  history.toTheEnd = async (load) => {
    for (let known; known !== history.list.length; await history.after((all) => all[load]()))
      known = history.list.length;
  };
  await history.after();
  return history;
}

const idsOf = (history) => history.rows().map((row) => row.entry.id);

for (const [name, view, step] of [
  ['everything', {}, 1],
  ['a search', { words: searchWords('fine') }, 1],
  ['one kind', { type: 'other', kind: 'bath' }, 6],
  ['a day in the middle', { to: daysAgo(19) }, 1],
  ['a day before the log began', { to: daysAgo(90) }, 1],
]) {
  test(`the pages of ${name} hold each entry once, in order, to both ends`, async () => {
    const history = await openHistory(view);
    assert.ok(history.rows().length > 0 && history.rows().length < 480 / step);
    await history.toTheEnd('loadEarlier');
    await history.toTheEnd('loadLater');
    assert.deepEqual(
      idsOf(history),
      history.ids.filter((_, at) => at % step === 0),
    );
  });
}

test('a further page reads only itself, and a write only the pages around the day in view', async () => {
  const history = await openHistory();
  await history.toTheEnd('loadEarlier');
  const before = history.list;
  assert.ok(before.length > 9);
  assert.equal(history.reads, 2 * before.length);

  history.reads = 0;
  const edited = [history.ids[0], history.ids.at(-1)];
  await history.after(() =>
    history.db.write(async (sql) => {
      for (const id of edited) await editRecord(sql, 'entries', id, { note: 'sore' }, NOW);
    }),
  );
  const sore = () => history.rows().filter((row) => row.entry.note === 'sore').length;
  assert.deepEqual([history.reads, sore()], [4, 1]);
  assert.deepEqual(
    history.list.map((page, at) => page === before[at]),
    before.map((_, at) => at > 0),
  );

  await history.after((pages) => pages.see(daysAgo(35)));
  await history.after((pages) => pages.see(daysAgo(39)));
  assert.equal(sore(), 2);
});

test('an import into the days on screen is read a page at a time too', async () => {
  const history = await openHistory({ to: daysAgo(38) });
  await history.after(() =>
    add(history.db, 1000, (at) => ({
      type: 'feed',
      started_at: toInstant(daysAgo(41) - at * HOUR_MS),
    })),
  );
  await history.toTheEnd('loadEarlier');
  assert.equal(history.rows().length, 1012);
  assert.ok(history.list.every((page) => page.entries.length < 600));
});
