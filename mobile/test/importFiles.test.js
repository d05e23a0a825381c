import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@baby-log/core';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { unpack } from '../src/domain/import/files.js';
import { readLength } from '../src/domain/import/quantities.js';
import { IMPORT_LIMITS } from '../src/domain/import/refusal.js';
import { readTime } from '../src/domain/import/times.js';
import { fixtures, imported, itemsIn, lineOf, sourceOf } from './support/importing.js';

process.env.TZ = 'America/New_York';

const sleeps = (...rows) => ({
  'sleep.csv': ['Baby,Time,Duration (min),Note', ...rows].join('\n'),
});
const refuses = (files, code, details) => assert.rejects(sourceOf(files), { code, details });

const unparse = (rows, options) => Papa.unparse(rows, options);
const eachCell = (rows, change) => rows.map((cells) => cells.map(change));
const withoutEmptyEnd = (cells) => cells.slice(0, cells.findLastIndex(Boolean) + 1);

/** Ways in which a spreadsheet, or whoever uses it, saves the same `rows`. */
const SAVINGS = {
  'semicolons and decimal commas': (rows) =>
    unparse(
      eachCell(rows, (cell) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2')),
      { delimiter: ';' },
    ),
  'tabs and old Mac line ends': (rows) => unparse(rows, { delimiter: '\t', newline: '\r' }),
  'a BOM and every cell quoted': (rows) => `\uFEFF${unparse(rows, { quotes: true })}\r\n`,
  'a title, and empty rows': ([header, ...rows]) =>
    `sep=,\n${unparse([['My baby, March'], [], header, [], ...rows, ['', ' ', '']])}`,
  'other letter case in the header': ([header, ...rows]) =>
    unparse([header.map((heading) => `${heading.toUpperCase()} `), ...rows]),
  'short rows': (rows) => rows.map((cells) => unparse([withoutEmptyEnd(cells)])).join('\n'),
  'columns in another order, and one more': (rows) =>
    unparse(rows.map((cells) => ['Checked', ...rows[0].map((_, at) => cells[at]).reverse()])),
  'joined to itself under a second header': ([header, first, ...rows]) =>
    unparse([header, first, header, ...rows]),
};

const SAMPLES = fixtures(
  'baby-log-1.1-entries.csv',
  'baby-log-1.1-measurements.csv',
  'huckleberry.csv',
  'baby-tracker-pump.csv',
  'baby-tracker-expressed.csv',
  'glow-growth.csv',
  'baby-connect.csv',
  'nara.csv',
  'baby-buddy-feeding.csv',
);

for (const [saving, save] of Object.entries(SAVINGS)) {
  test(`a file reads the same with ${saving}`, async () => {
    for (const [name, text] of Object.entries(SAMPLES)) {
      const saved = save(Papa.parse(text, { skipEmptyLines: true }).data);
      const answers = { volume_unit: 'floz' };
      const expected = await imported({ [name]: text }, answers);
      assert.notDeepEqual(expected.groups, {});
      assert.deepEqual(await imported({ [name]: saved }, answers), expected, name);
    }
  });
}

test('every usual spelling of a time is the same time', () => {
  const spellings = [
    ...['2026-03-02 19:40', '2026/3/2 19:40:00', '2026-03-02T19:40', '20260302 19:40'],
    ...['2026-03-03T00:40:00Z', '2026-03-03T09:40:00.000+09:00', '2026-03-02 19:40 -0500'],
    ...[
      '3/2/26 7:40 PM',
      '03/02/2026, 7:40:00 p.m.',
      '3/2/26 7:40\u202fpm',
      '３/２/２６ １９:４０',
    ],
    ...['2 Mar 2026 19:40', 'Monday, March 2, 2026 7:40 PM', '02-Mar-26 19:40'],
    ...['2026. 3. 2. 오후 7:40', '2026-03-02 오후 7:40:00', '2026년 3월 2일 오후 7시 40분'],
    ...['46083.8194444444', '46083,8194444444', '1772498400', '1772498400000'],
  ];
  const expected = Date.parse('2026-03-02T19:40:00-05:00');
  for (const text of spellings)
    assert.equal(readTime(text, 'month_first')?.instant, expected, text);
  assert.equal(readTime('02.03.2026 19.40', 'day_first').instant, expected);
  for (const text of [
    '',
    'Total',
    '2026-02-30 10:00',
    '2026-03-02 25:00',
    '13/13/26 10:00',
    '26-03-02 10:00',
    '19:40',
  ])
    assert.equal(readTime(text, 'month_first'), null, text);
});

test('a length that a spreadsheet took for a time of day is the same length', () => {
  assert.deepEqual(
    ['12:15:00 AM', '10:29 am', '12:05:00 PM', '1:30:00\u202fPM'].map(readLength),
    ['00:15', '10:29', '12:05', '13:30'].map(readLength),
  );
});

test('day or month first is asked only where every date could be either', async () => {
  const open = sleeps('Kid,3/2/26 10:00,30', 'Kid,4/4/26 10:00,30');
  assert.deepEqual((await sourceOf(open)).questions, [
    { name: 'order', choices: ['day_first', 'month_first'], example: '3/2/26 10:00' },
  ]);
  const firstOf = async (...given) => lineOf((await imported(...given)).entries[0]);
  assert.equal(await firstOf(open, { order: 'day_first' }), '02-03 10:00 30m sleep');
  assert.equal(await firstOf(open, { order: 'month_first' }), '03-02 10:00 30m sleep');

  const told = { ...open, 'diaper.csv': 'Baby,Time,Status\nKid,13/5/26 10:00,Wet' };
  assert.deepEqual((await sourceOf(told)).questions, []);
  assert.equal(await firstOf(told), '02-03 10:00 30m sleep');
  assert.deepEqual((await sourceOf(sleeps('Kid,4/4/26 10:00,30'))).questions, []);
});

test('a row that cannot be added is counted, with its place and its cause', async () => {
  const { items, leftOut } = await itemsIn(
    sleeps(
      'Kid,3/13/26 10:00,30',
      'Total,yesterday,30',
      '',
      'Kid,3/13/26,30',
      'Kid,3/13/28 10:00,30',
      'Kid,3/13/26 12:00,30,a note, with a comma',
      'Kid,3/13/26 13:00,0',
    ),
  );
  const at = (row, value, count = 1) => ({ file: 'sleep.csv', row, value, count });
  assert.equal(items.length, 1);
  assert.deepEqual(leftOut, {
    unreadable_time: at(3, 'yesterday', 2),
    future: at(6, '3/13/28 10:00'),
    extra_cells: at(7),
    no_length: at(8, '3/13/26 13:00'),
  });
});

test('what the rules refuse keeps its entry, and goes into the note', async () => {
  const long = 'x'.repeat(LIMITS.medicineCharacters + 1);
  const log = await imported({
    'a.csv': [
      'Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes',
      'Sleep,2026-03-01 10:00,2026-03-02 12:05',
      'Feed,2026-03-02 10:00,,,Formula,Bottle,"1,000 ml"',
      'Pump,2026-03-03 10:00,,,300ml,,250ml',
      `Meds,2026-03-04 10:00,,,,${long}`,
      'Growth,2026-03-05 10:00,,,61kg,61cm',
      `Diaper,2026-03-06 10:00,,,,,Pee,${'아'.repeat(LIMITS.noteCharacters + 1)}`,
    ].join('\n'),
  });
  assert.deepEqual(log.entries.map(lineOf), [
    '03-01 10:00 other "Sleep 26 h 5 m"',
    '03-02 10:00 feed bottle formula "1,000 ml"',
    '03-03 10:00 other pump "300ml + 250ml"',
    `03-04 10:00 other medicine "${long}"`,
    '03-05 10:00 other "61kg"',
    `03-06 10:00 diaper wet "${'아'.repeat(LIMITS.noteCharacters - 1)}…"`,
  ]);
  assert.equal(log.measurements[0].height_cm, 61);
  assert.deepEqual([log.leftOut, log.caveats], [{}, { in_note: 5, note_cut: 1 }]);
});

test('imported text stays text, whatever it spells', async () => {
  const texts = [
    "'); DROP TABLE entries; --",
    '<img src=x>',
    '=1+1',
    '{{name}} $t(appName)',
    'a\n"b"',
  ];
  const header = 'Type,Start,Start Condition,Start Location,End Condition,Notes,Logged By'.split(
    ',',
  );
  const rows = texts.map((text, at) => [
    'constructor',
    `2026-03-02 10:0${at}`,
    '',
    '',
    '',
    text,
    '__proto__',
  ]);
  const { entries } = await imported({ 'a.csv': unparse([header, ...rows]) });
  assert.deepEqual(
    entries.map(({ note }) => note),
    texts.map((text) => `constructor\n${text}`),
  );
  assert.equal(entries[0].recorded_by, '__proto__');
});

test('a long file is read whole, with notes that span its chunks', async () => {
  const note = 'one, "two"\r\n'.repeat(20).trim();
  const rows = Array.from({ length: 3000 }, (_, at) => [
    'Kid',
    String(1_770_000_000 + at * 60),
    1,
    note,
  ]);
  const { items, leftOut } = await itemsIn({
    'sleep.csv': unparse([['Baby', 'Time', 'Duration', 'Note'], ...rows], { quotes: true }),
  });
  assert.deepEqual([items.length, leftOut], [3000, {}]);
  assert.ok(items.every(({ record }) => record.note === note));
});

test('a file that cannot be read is refused, with the cause', async () => {
  const name = 'sleep.csv';
  await refuses({ [name]: 'Date,Vomit\n2026-03-02,1' }, 'unknown_format', { name });
  await refuses({ [name]: '' }, 'empty', { name });
  await refuses(sleeps(), 'empty', { name });
  const photo = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0x10, 0x4a, 0x46, 0x49, 0x46, 0);
  await refuses({ [name]: photo }, 'not_text', { name });
  await refuses({ [name]: Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0) }, 'spreadsheet', { name });
  await refuses({ [name]: 'PK\x03\x04 and no more' }, 'broken_zip', { name });
  await refuses(
    { [name]: zipSync({ '[Content_Types].xml': Buffer.from('<a/>') }) },
    'spreadsheet',
    { name },
  );
  await refuses(
    sleeps('Kid,3/13/26 9:00,5', 'Kid,3/13/26 10:00,30,"oops', 'Kid,3/13/26 11:00,30'),
    'broken_quotes',
    { name, row: 3 },
  );
  await refuses(sleeps('Kid,3/13/26 10:00,30', 'Kid,13/3/26 10:00,30'), 'mixed_dates', {
    name,
    month_first: '3/13/26 10:00',
    day_first: '13/3/26 10:00',
  });
});

test('beside files that can be read, the others are named', async () => {
  const zip = zipSync({
    'Kid/sleep.csv': Buffer.from(sleeps('Kid,3/13/26 10:00,30')['sleep.csv']),
    'Kid/photo.jpg': Uint8Array.of(0xff, 0xd8, 0xff),
    '__MACOSX/Kid/._sleep.csv': Uint8Array.of(0, 5),
  });
  const { files, unread } = await sourceOf({ 'Kid.zip': zip });
  assert.deepEqual(
    files.map(({ name, app }) => [name, app]),
    [['sleep.csv', 'Baby Tracker']],
  );
  assert.deepEqual(
    unread.map(({ details }) => details.name),
    ['photo.jpg'],
  );
});

test('a file past a limit is refused, and one that is too large is not even read', async () => {
  const { megabytes, rows, files } = IMPORT_LIMITS;
  const size = megabytes * 1_000_000 + 1;
  const tooLarge = { code: 'too_many_megabytes', details: { limit: megabytes } };
  await assert.rejects(unpack([{ name: 'a.csv', size, readBytes: assert.fail }]), tooLarge);
  await assert.rejects(
    sourceOf({ 'a.zip': zipSync({ 'a.csv': new Uint8Array(size) }, { level: 1 }) }),
    tooLarge,
  );

  const many = Array.from({ length: files + 1 }, (_, at) => [`${at}.csv`, new Uint8Array()]);
  await refuses({ 'a.zip': zipSync(Object.fromEntries(many)) }, 'too_many_files', { limit: files });
  await refuses({ 'a.csv': `Begin time,End time${'\n2026,'.repeat(rows + 1)}` }, 'too_many_rows', {
    limit: rows,
  });
});
