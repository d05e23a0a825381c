import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { openDatabase } from '../src/db/database.js';
import { editRecord } from '../src/db/edits.js';
import { fixtures, importInto, inShort, lineOf, liveRecords, NOW } from './support/importing.js';
import { openLog } from './support/log.js';
import { openConnection } from './support/sqlite.js';

// read-by-1.1.db is a log into which version 1.1 imported FILES, one by one, in this zone and with
// these answers. It cannot be made again, so those files must stay as they are.
process.env.TZ = 'America/New_York';
const ANSWERS = { volume_unit: 'floz', order: 'month_first' };
const FILES = [
  ...['Kid_medication', 'Kid_other_activity', 'baby-buddy-feeding', 'baby-connect', 'nara'],
  ...['diaper', 'expressed', 'nursing', 'pump', 'sleep'].map((kind) => `baby-tracker-${kind}`),
  ...['bottle', 'diaper', 'growth', 'growth-zeros', 'sleep', 'solid'].map((kind) => `glow-${kind}`),
  ...['huckleberry', 'huckleberry-imperial'],
]
  .map((name) => `${name}.csv`)
  .concat(['en', 'ko', 'pumping'].map((kind) => `babytime-${kind}.txt`));

const STORED = readFileSync(new URL('fixtures/import/read-by-1.1.db', import.meta.url));
const openOldLog = () => openDatabase(openConnection(Buffer.from(STORED)));

// The two BabyTime files tell of one day, so that a new log offers some of their rows for review.
const linesIn = async (db) =>
  (await liveRecords(db)).map(({ moved_from, ...entry }) => lineOf(inShort(entry))).sort();
const measuresIn = async (db) =>
  (await liveRecords(db, 'measurements'))
    .flatMap((record) =>
      ['height_cm', 'weight_kg', 'head_cm']
        .filter((field) => record[field])
        .map((field) => `${record.measured_on} ${field} ${record[field]}`),
    )
    .sort();

async function importAll(db) {
  const summaries = [];
  for (const name of FILES) summaries.push(await importInto(db, fixtures(name), ANSWERS));
  return summaries;
}

test('importing the files again leaves a log of 1.1 as a new one would be', async () => {
  const [old, fresh] = [await openOldLog(), await openLog()];
  const measures = await measuresIn(old);
  const misread = await linesIn(old);
  for (const line of [
    '04-02 15:00 12m feed breast_right left_seconds=720 "Null"',
    '04-01 10:00 other "9.75lbs.oz"',
    '01-27 00:00 other "0.0 cm"',
    '11-14 10:00 7m other "other_activity · Tummy Time"',
  ])
    assert.ok(misread.includes(line), line);

  const summaries = await importAll(old);
  await importAll(fresh);
  assert.deepEqual(await linesIn(old), await linesIn(fresh));
  // Two apps' files have one weight on one day, which 1.1 stored twice.
  assert.deepEqual(new Set(await measuresIn(old)), new Set(await measuresIn(fresh)));
  assert.equal((await measuresIn(old)).length, measures.length + 2);
  assert.deepEqual(
    summaries.filter(({ entries }) => entries > 0),
    [],
  );

  const again = await importAll(old);
  assert.deepEqual(
    again.filter(({ records, corrected }) => records + corrected > 0),
    [],
  );
});

test('what a parent did about a misread row stays', async () => {
  const db = await openOldLog();
  const entries = await liveRecords(db);
  const edit = (note, changes) =>
    db.write((sql) =>
      editRecord(sql, 'entries', entries.find((entry) => entry.note === note).id, changes, NOW),
    );
  await edit('Null', { note: 'Fell asleep' });
  await edit('9.75lbs.oz', { deleted: true });
  await edit('medication · Syrup · 2.5 · ml', { deleted: true });
  await edit('0.0 cm', { note: 'First weighing' });

  await importAll(db);
  const lines = await linesIn(db);
  assert.deepEqual(
    lines.filter((line) => /^(01-27|04-01|04-02 15|11-14 20)/.test(line)),
    [
      '01-27 00:00 other "First weighing"',
      '04-02 15:00 12m feed breast_left left_seconds=720 "Fell asleep"',
      '11-14 20:00 other dose=1 drops medicine medicine_name=Drops "With the feed"',
    ],
  );
  assert.ok((await measuresIn(db)).includes('2026-04-01 weight_kg 4.422522'));
});
