import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkRecord, DETAIL_FIELDS, MINUTE_MS, toInstant } from '@baby-log/core';
import Papa from 'papaparse';
import { buildCsv } from '../src/db/csvExport.js';
import { createRecord, editRecord, newId } from '../src/db/edits.js';
import { startLog } from '../src/db/logs.js';
import { readQuestion } from '../src/db/account/question.js';
import { storeRecords } from '../src/db/rows.js';
import { csvFields } from '../src/domain/csv.js';
import { createFormat } from '../src/i18n/format.js';
import i18n from '../src/i18n/index.js';
import { DAD, openWorld, settle } from './support/family.js';
import { imported, lineOf } from './support/importing.js';
import { addEntry, BABY, openLog } from './support/log.js';

process.env.TZ = 'America/New_York';

const AT = '2027-01-05T14:00:00.000Z';
const CHILD_COLUMNS = ',baby_birth_date,baby_sex,baby_due_date,baby';
const CHILD = ',2026-10-08,female,,Jiwoo';
const NOW = Date.parse(AT);
const units = { volume_unit: 'floz', weight_unit: 'lb', length_unit: 'in', temperature_unit: 'f' };
const format = createFormat({ t: i18n.getFixedT('en'), language: 'en', units });

const textOf = async (db, kind, logId) => (await buildCsv(db, kind, { logId, format })).join('');

async function rowsOf(db, kind = 'entries', logId) {
  const { data, errors } = Papa.parse(await textOf(db, kind, logId), { header: true });
  assert.deepEqual(errors, []);
  return data;
}

const setName = (db, name) =>
  db.write((sql) => sql.run('UPDATE members SET display_name = ?', [name]));

async function notesAsExported(notes) {
  const db = await openLog();
  for (const [index, note] of notes.entries())
    await addEntry(db, { type: 'other', started_at: toInstant(NOW + index), note });
  return (await rowsOf(db)).map((row) => row.note);
}

/** Stores `count` feeds by nobody that the log knows, newest first. */
async function addFeeds(db, count) {
  const feeds = Array.from({ length: count }, (_, index) => {
    const started_at = toInstant(NOW - index * MINUTE_MS);
    return checkRecord('entries', { id: newId(), type: 'feed', started_at, updated_at: AT }).record;
  });
  await db.write((sql) => storeRecords(sql, 'entries', feeds, 'synced'));
  return feeds.map(({ id }) => id);
}

test('the entries file has a BOM, times with their offset, both units and no deleted row', async () => {
  const db = await openLog();
  await setName(db, ':mum');
  const feed = await addEntry(db, {
    type: 'feed',
    started_at: AT,
    feed_kind: 'bottle',
    amount_ml: 120,
  });
  const sleep = await addEntry(db, {
    type: 'sleep',
    started_at: '2026-11-01T02:00:00.000Z',
    ended_at: '2026-11-01T11:00:00.000Z',
  });
  await addEntry(db, { type: 'diaper', started_at: AT, deleted: true });

  assert.deepEqual((await textOf(db, 'entries')).split('\r\n'), [
    '\uFEFFid,started_at,ended_at,type,feed_kind,amount_ml,amount,amount_unit,diaper_kind,other_kind,note,recorded_by' +
      ',ended_by,left_seconds,right_seconds,milk,amount_g,medicine_name,dose,temperature_c,temperature,temperature_unit' +
      ',kept_both,started_ms,ended_ms,food,left_ml,right_ml,at_breast' +
      CHILD_COLUMNS,
    `${sleep.id},2026-10-31T22:00:00-04:00,2026-11-01T06:00:00-05:00,sleep,,,,,,,,Mum,,,,,,,,,,,,0,0,,,,${CHILD}`,
    `${feed.id},2027-01-05T09:00:00-05:00,,feed,bottle,120,4.1,floz,,,,Mum,,,,,,,,,,,,0,,,,,${CHILD}`,
  ]);
});

test('every detail of a real day is in the entries file', async () => {
  const db = await openLog();
  await setName(db, 'Jo');
  const { user_id } = await db.read((sql) => sql.first('SELECT user_id FROM phone'));
  const day = [
    [{ type: 'feed', feed_kind: 'breast_right', left_seconds: 840, right_seconds: 725 }],
    [{ type: 'feed', feed_kind: 'bottle', milk: 'breast_milk' }],
    [{ type: 'feed', feed_kind: 'solids', amount_g: 80 }, { amount_ml: '' }],
    [{ type: 'other', other_kind: 'medicine', medicine_name: '챔프, 빨강', dose: '2.5 ml' }],
    [
      { type: 'other', other_kind: 'temperature', temperature_c: 38 },
      { temperature: '100.4', temperature_unit: 'f' },
    ],
    [{ type: 'sleep', ended_by: user_id }, { ended_by: 'Jo' }],
  ];
  for (const [index, [values]] of day.entries())
    await addEntry(db, { ...values, started_at: toInstant(NOW + index) });

  const rows = await rowsOf(db);
  day.forEach(([values, shown], index) => {
    for (const [column, value] of Object.entries({ ...values, ...shown }))
      assert.equal(rows[index][column], String(value), column);
  });
});

test('the measurements file has each value in both units', async () => {
  const db = await openLog();
  await setName(db, '김지수');
  const values = { measured_on: '2027-01-05', weight_kg: 5.8, head_cm: 38.1 };
  const { id } = await db.write((sql) => createRecord(sql, 'measurements', values, NOW));

  assert.deepEqual((await textOf(db, 'measurements')).split('\r\n'), [
    '\uFEFFid,measured_on,height_cm,height,height_unit,weight_kg,weight,weight_unit,head_cm,head,head_unit,recorded_by' +
      CHILD_COLUMNS,
    `${id},2027-01-05,,,,5.8,12.79,lb,38.1,15,in,김지수${CHILD}`,
  ]);
});

test('Hangul, commas, quotes and line breaks parse back exactly', async () => {
  const notes = [
    '목욕, 그리고 "낮잠" 🛁',
    'one\ntwo\r\nthree\n',
    ' edges ',
    '"',
    '[1, "a"]',
    'a=b \\ c',
  ];
  assert.deepEqual(await notesAsExported(notes), notes);
});

test('a note or a name that starts like a formula stays text', async () => {
  const notes = ['=1+1', '+82 10', '-5', '@home', '\t=1', ' =1', '=SUM(A1)\nmore', '＝1+1'];
  assert.deepEqual(
    await notesAsExported(notes),
    notes.map((note) => `'${note}`),
  );

  const db = await openLog();
  await setName(db, '=Dad');
  await addEntry(db, { type: 'feed', started_at: AT });
  assert.equal((await rowsOf(db))[0].recorded_by, "'=Dad");
});

test('a long log comes out whole and oldest first, while an edit goes through', async () => {
  const db = await openLog();
  const ids = await addFeeds(db, 6000);
  let reads = 0;
  const editedMidway = {
    async read(job) {
      if (++reads === 3)
        await db.write((sql) => editRecord(sql, 'entries', ids[0], { note: 'late' }, NOW));
      return db.read(job);
    },
  };

  const rows = await rowsOf(editedMidway);
  assert.deepEqual(
    rows.map(({ id }) => id),
    ids.toReversed(),
  );
  assert.equal(rows.at(-1).note, 'late');
  assert.equal(rows[0].recorded_by, 'Former member');
});

test('a log that was set aside is exported apart, under its own names', async () => {
  const db = await openLog();
  await setName(db, 'Before');
  await addEntry(db, { type: 'feed', started_at: AT });
  const { log_id } = await db.read((sql) => sql.first('SELECT log_id FROM phone'));
  await db.write((sql) => startLog(sql, { baby: BABY, displayName: 'After' }, NOW));
  await addEntry(db, { type: 'diaper', started_at: AT });

  const inShort = (rows) => rows.map((row) => [row.type, row.recorded_by]);
  assert.deepEqual(inShort(await rowsOf(db, 'entries', log_id)), [['feed', 'Before']]);
  assert.deepEqual(inShort(await rowsOf(db)), [['diaper', 'After']]);
});

test('an earlier log that came down from the server is exported under its own names', async (t) => {
  const world = await openWorld(t);
  await world.linked('민수', DAD, 2);
  const { dad } = await world.couple();
  await dad.signIn(DAD);
  await settle(dad);

  const { own } = await dad.db.read(readQuestion);
  const names = (await rowsOf(dad.db, 'entries', own.id)).map((row) => row.recorded_by);
  assert.deepEqual(names, ['민수', '민수']);
});

test('every detail of an entry has a column', () => {
  assert.deepEqual(
    DETAIL_FIELDS.filter((field) => !csvFields('entries').includes(field)),
    [],
  );
});

test("a food, a pumping's sides and a nursing with no side come back in an import", async () => {
  const db = await openLog();
  const entries = [
    { type: 'feed', feed_kind: 'solids', food: '=배, "퓌레"' },
    { type: 'other', other_kind: 'pump', amount_ml: 70.5, left_ml: 70.5, right_ml: 0 },
    { type: 'feed', at_breast: true, ended_at: toInstant(NOW + 10 * MINUTE_MS) },
  ];
  for (const [at, entry] of entries.entries())
    await addEntry(db, { ...entry, started_at: toInstant(NOW + at * MINUTE_MS) });
  const log = await imported({ 'a.csv': await textOf(db, 'entries') });
  assert.deepEqual(log.entries.map(lineOf), [
    '01-05 09:00 feed food==배, "퓌레" solids',
    '01-05 09:01 other amount_ml=70.5 left_ml=70.5 pump right_ml=0',
    '01-05 09:02 8m feed at_breast=true',
  ]);
  assert.deepEqual(log.groups, { solids: 1, pump: 1, nursing: 1 });
});

test('Dad, and a parent with no name, are who they were, from a phone in either language', async () => {
  for (const language of ['en', 'ko']) {
    const theirs = createFormat({ t: i18n.getFixedT(language), language, units });
    for (const [name, expected] of [
      [':dad', ':dad'],
      [':mum', ':mum'],
      ['', ':owner'],
    ]) {
      const db = await openLog();
      await setName(db, name);
      await addEntry(db, { type: 'feed', started_at: AT });
      await addFeeds(db, 1);
      const text = (await buildCsv(db, 'entries', { format: theirs })).join('');
      const { entries } = await imported({ 'a.csv': text });
      assert.deepEqual(
        entries.map((entry) => entry.recorded_by).sort(),
        [expected, ':former'].sort(),
      );
    }
  }
});

test('a sleep that was never ended comes back with its note, however long ago it began', async () => {
  const db = await openLog();
  await addEntry(db, { type: 'sleep', started_at: '2026-12-01T14:00:00.000Z', note: 'In the car' });
  await addEntry(db, { type: 'sleep', started_at: AT, ended_at: toInstant(NOW + MINUTE_MS) });
  const log = await imported({ 'a.csv': await textOf(db, 'entries') });
  assert.deepEqual(log.entries.map(lineOf), [
    '12-01 09:00 sleep "In the car"',
    '01-05 09:00 1m sleep',
  ]);
});
