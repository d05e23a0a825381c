import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, toInstant } from '@baby-log/core';
import { editRecord } from '../src/db/edits.js';
import { readHistory } from '../src/db/history.js';
import { searchSources } from '../src/db/search.js';
import { excerptOf, searchWords } from '../src/domain/search.js';
import { buildTimeline } from '../src/domain/timeline.js';
import { sortsOfEntry } from '../src/i18n/sortsOfEntry.js';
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
  dashes: { note: 'Rash for 2–3 days, didn’t itch' },
  plain: { note: "Up 4-5 times, wouldn't sleep" },
  broken: { note: '배가 아파\n보여요' },
  puree: { type: 'feed', feed_kind: 'solids', food: 'Pear purée' },
  marks: { note: 'Crème'.normalize('NFD') },
  dose: { other_kind: 'medicine', dose: '125 mg' },
  bath: { other_kind: 'bath' },
  cried: { other_kind: 'bath', note: 'cried' },
  temperature: { other_kind: 'temperature', temperature_c: 38 },
  tummy: { other_kind: 'tummy_time' },
  formula: { type: 'feed', feed_kind: 'bottle', milk: 'formula' },
  both: { type: 'diaper', diaper_kind: 'both' },
  bare: {},
};

const db = await openLog();
const names = new Map();
for (const [name, values] of Object.entries(WORDS)) {
  const { id } = await addEntry(db, { type: 'other', started_at: hoursAgo(names.size), ...values });
  names.set(id, name);
}

const search = (log, typed, count = 30) =>
  log.read((sql) => readHistory(sql, { count, words: searchWords(typed, sortsOfEntry()) }, NOW));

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
  ...['^', ']]', '\\', '😀'].map((sign) => [sign]),
  ...['bath', '목욕', '목요', 'ㅁㅇ'].map((name) => [name, 'bath', 'cried']),
  ['bath cried', 'cried'],
  ['ath'],
  ['Temperature', 'temperature'],
  ['tummy time', 'tummy'],
  ['약', 'tylenol', 'korean', 'dose'],
  ['분유', 'formula'],
  ['dirty', 'both'],
  ...['125 mg', '125mg'].map((dose) => [dose, 'dose']),
  ...['2-3', '2–3', "didn't", 'didn’t'].map((typed) => [typed, 'dashes']),
  ...['4-5', '4–5', 'wouldn’t'].map((typed) => [typed, 'plain']),
  ...['puree', 'PURÉE', 'purée'.normalize('NFD')].map((typed) => [typed, 'puree']),
  ...['creme', 'crème'].map((typed) => [typed, 'marks']),
  ['아파보여요', 'broken'],
  ...['타', '탕'].map((typed) => [typed, 'korean', 'tummy']),
  ...['타일', '타이렌', '타이레노'].map((typed) => [typed, 'korean']),
  ['타일 '],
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
  for (const hours of [1, 25, 49, 73]) {
    ids.push((await addEntry(log, { type: 'feed', started_at: hoursAgo(hours), note: 'burp' })).id);
  }
  await log.write((sql) => editRecord(sql, 'entries', ids.shift(), { deleted: true }, NOW));
  const [page, all] = [await search(log, 'burp', 2), await search(log, 'burp', 4)];
  assert.deepEqual([page.only, page.from > 0], [ids.slice(0, 2), true]);
  assert.deepEqual([all.only, all.from], [ids, 0]);
});

test('found entries stand without totals, and a forgotten sleep among them is not shown to run', async () => {
  const log = await openLog();
  await addEntry(log, { type: 'sleep', started_at: hoursAgo(5), note: 'in the car' });
  await addEntry(log, { type: 'sleep', started_at: hoursAgo(2), ended_at: hoursAgo(1) });
  const page = await search(log, 'car');
  const [heading, row, ...others] = buildTimeline(page.entries, { ...page, now: NOW });
  assert.deepEqual([heading.totals, row.isStale, others], [null, true, []]);
});

test('a match late in a note is shown, and an early one leaves the note as it is', () => {
  const note = 'She slept in the car on the way home,\nand then had a small rash on her neck';
  const excerpt = (typed) => excerptOf(note, searchWords(typed));
  assert.deepEqual(['RASH', 'slept rash', 'bath'].map(excerpt), [
    '…a small rash on her neck',
    null,
    null,
  ]);
});

test('a search reads words from their index, and kinds from theirs', async () => {
  const reads = await readsOfEntries(db, (sql) =>
    readHistory(sql, { count: 30, words: searchWords('bath', sortsOfEntry()) }, NOW),
  );
  for (const index of ['entries_with_words', 'entries_by_other_kind'])
    assert.match(reads.join(), new RegExp(`${index} .*started_at>`));
  for (const read of reads) assert.match(read, /^SEARCH/);
});

test('the index holds the words as a search asks for them, so none are worked out again', async () => {
  const [{ from, params }] = searchSources(searchWords('fever'));
  const program = await db.read((sql) => sql.all(`EXPLAIN SELECT started_at FROM ${from}`, params));
  const calls = program.filter(({ opcode }) => opcode.endsWith('Func') || opcode === 'Function');
  assert.deepEqual(
    calls.map(({ p4 }) => p4),
    ['like(2)', 'glob(2)'],
  );
});
