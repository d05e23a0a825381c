import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, toInstant } from '@baby-log/core';
import { editRecord } from '../src/db/edits.js';
import { searchHistory } from '../src/db/history.js';
import { searchWords } from '../src/domain/search.js';
import { buildTimeline } from '../src/domain/timeline.js';
import { addEntry, openLog } from './support/log.js';
import { readsOfEntries } from './support/plans.js';

const NOW = Date.parse('2027-01-06T12:00:00Z');
const hoursAgo = (hours) => toInstant(NOW - hours * HOUR_MS);

const WORDS = {
  vitamin: { note: 'Vitamin D, one drop' },
  tylenol: { other_kind: 'medicine', medicine_name: 'Tylenol', note: 'fever\n38.5' },
  korean: { other_kind: 'medicine', medicine_name: '타이레놀 시럽' },
  pasted: { note: '트림을 잘 했어요'.normalize('NFD') },
  accents: { note: 'Éruption légère' },
  signs: { note: '50% [left]? *ok* ㅋㅋ' },
  bare: {},
};

const db = await openLog();
const names = new Map();
for (const [name, values] of Object.entries(WORDS)) {
  const { id } = await addEntry(db, { type: 'other', started_at: hoursAgo(names.size), ...values });
  names.set(id, name);
}

const search = (log, typed, count = 30) =>
  log.read((sql) => searchHistory(sql, { count, words: searchWords(typed) }, NOW));

for (const [typed, ...found] of [
  ['VITAMIN', 'vitamin'],
  ['  drop   vit ', 'vitamin'],
  ['ｔｙｌｅ', 'tylenol'],
  ['tylenol fever', 'tylenol'],
  ['tylenol drop'],
  ['on', 'vitamin', 'accents'],
  ['레놀', 'korean'],
  ['타이레놀시럽', 'korean'],
  ['타이ㄹ', 'korean'],
  ['ㅌㅇㄹㄴ', 'korean'],
  ['타이레놀'.normalize('NFD'), 'korean'],
  ['트림', 'pasted'],
  ['éruption LÉGÈRE', 'accents'],
  ['ㅋㅋ', 'signs'],
  ...['%', '*', '?', '[left]'].map((sign) => [sign, 'signs']),
  ["' OR 1 --"],
]) {
  test(`a search for "${typed}" finds ${found.join(' and ') || 'nothing'}`, async () => {
    const { only } = await search(db, typed);
    assert.deepEqual(
      only.map((id) => names.get(id)),
      found,
    );
  });
}

test('spaces alone are no search, and a pasted page is only a long one', async () => {
  assert.deepEqual(searchWords(' \u200b '), []);
  assert.deepEqual((await search(db, '가 나 '.repeat(5000))).only, []);
});

test('a search gives the newest first, a page at a time, and nothing deleted', async () => {
  const log = await openLog();
  const ids = [];
  for (const hours of [1, 2, 3, 4]) {
    ids.push((await addEntry(log, { type: 'feed', started_at: hoursAgo(hours), note: 'burp' })).id);
  }
  await log.write((sql) => editRecord(sql, 'entries', ids.shift(), { deleted: true }, NOW));
  const [page, all] = [await search(log, 'burp', 2), await search(log, 'burp', 4)];
  assert.deepEqual([page.only, page.hasMore], [ids.slice(0, 2), true]);
  assert.deepEqual([all.only, all.hasMore], [ids, false]);
});

test('found entries stand without totals, and a forgotten sleep among them is not shown to run', async () => {
  const log = await openLog();
  await addEntry(log, { type: 'sleep', started_at: hoursAgo(5), note: 'in the car' });
  await addEntry(log, { type: 'sleep', started_at: hoursAgo(2), ended_at: hoursAgo(1) });
  const page = await search(log, 'car');
  const [heading, row, ...others] = buildTimeline(page.entries, { ...page, now: NOW });
  assert.deepEqual([heading.totals, row.isStale, others], [null, true, []]);
});

test('a search reads words from their index, and no entry that it does not find', async () => {
  const reads = await readsOfEntries(db, (sql) =>
    searchHistory(sql, { count: 30, words: searchWords('약 fever') }, NOW),
  );
  assert.ok(
    reads.some((read) => /COVERING INDEX entries_with_words/.test(read)),
    reads.join(),
  );
  for (const read of reads) assert.match(read, /^SEARCH/);
});
