import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  checkRecord,
  DAY_MS,
  descriptionOf,
  MILKS,
  RANGES,
  toInstant,
  TYPES,
} from '@baby-log/core';
import fc from 'fast-check';
import { readChildren } from '../src/db/children.js';
import { buildCsv } from '../src/db/csvExport.js';
import { readMembers } from '../src/db/account/members.js';
import { LOGGED_KINDS, storeRecords } from '../src/db/rows.js';
import { authorOf, enderOf } from '../src/domain/members.js';
import { createFormat } from '../src/i18n/format.js';
import i18n from '../src/i18n/index.js';
import {
  countsOf,
  fixtures,
  importChildren,
  imported,
  importInto,
  inShort,
  lineOf,
  liveRecords,
  NOW,
} from './support/importing.js';
import { openLog } from './support/log.js';

process.env.TZ = 'America/New_York';

const units = { volume_unit: 'floz', weight_unit: 'lb', length_unit: 'in', temperature_unit: 'f' };
const format = createFormat({ t: i18n.getFixedT('en'), language: 'en', units });

async function exportOf(db) {
  const files = {};
  for (const kind of LOGGED_KINDS)
    files[`${kind}.csv`] = (await buildCsv(db, kind, { format })).join('');
  return files;
}

const exportsOf = (version) =>
  fixtures(...LOGGED_KINDS.map((kind) => `baby-log-${version}-${kind}.csv`));

const MEASUREMENTS = [
  {
    recorded_by: ':mum',
    measured_on: '2026-12-08',
    height_cm: 57.5,
    weight_kg: 5.125,
    head_cm: 38.1,
  },
  { recorded_by: ':mum', measured_on: '2027-01-04', weight_kg: 5.8 },
];

test('the export of version 1.2 comes back whole, with both children', async () => {
  const db = await openLog();
  await importChildren(db, exportsOf('1.2'));
  const children = await db.read(readChildren);
  const nameOf = ({ baby_id }) => children.find(({ id }) => id === baby_id).name;
  const lines = (await liveRecords(db)).map(
    (entry) => `${nameOf(entry)} ${lineOf(inShort(entry))}`,
  );
  assert.deepEqual(lines, [
    'Jiwoo 01-04 20:00 diaper wet',
    'Jiwoo 01-04 21:00 other dose=5 ml medicine medicine_name=Tylenol "new bottle\nspat some out"',
    '서우 01-04 22:00 feed amount_g=40 food=pear, 쌀미음 solids',
    'Jiwoo 01-04 23:00 other amount_ml=70 left_ml=40 pump right_ml=30',
    'Jiwoo 01-05 00:00 12m feed amount_ml=30 at_breast=true formula',
    '서우 01-05 01:00 60m sleep',
    'Jiwoo 01-05 03:00 feed amount_ml=120 bottle',
  ]);
  const [{ weight_kg, ...weighed }] = await liveRecords(db, 'measurements');
  assert.deepEqual([nameOf(weighed), weight_kg, children[1].due_date], ['서우', 5.6, '2026-11-05']);
});

test('the export of version 1.0 comes back whole', async () => {
  const log = await imported(exportsOf('1.0'));
  assert.deepEqual(
    log.entries.map((entry) => [lineOf(entry), entry.recorded_by]),
    [
      [`01-03 07:00:40 ${22_165 / 60}m sleep`, ':mum'],
      ['01-03 13:15 12m feed breast_left', ':mum'],
      ['01-03 17:00 feed amount_ml=118.294 bottle', '김민준'],
      ['01-03 20:00 feed amount_ml=80 solids "당근, "조금"\n좋아함"', ':mum'],
      ['01-03 21:00 diaper both "=1+1"', '김민준'],
      ['01-03 22:00 feed', ':mum'],
      ['01-03 23:00 other medicine "챔프 2.5 ml"', ':mum'],
      ['01-04 05:00 other bath', ':mum'],
    ],
  );
  assert.deepEqual([log.measurements, log.leftOut, log.caveats], [MEASUREMENTS, {}, {}]);
});

test('the export of version 1.1 comes back whole', async () => {
  const { entries, measurements } = await imported(exportsOf('1.1'));
  assert.deepEqual(entries[0], {
    type: 'sleep',
    started_at: '2027-01-03T12:00:40.250Z',
    ended_at: '2027-01-03T18:10:05.500Z',
    recorded_by: ':mum',
    ended_by: '김민준',
  });
  assert.deepEqual(entries.slice(1).map(lineOf), [
    '01-03 13:15 12m feed amount_ml=30 breast_left left_seconds=420 right_seconds=300',
    '01-03 17:00 feed amount_ml=118.294 bottle formula',
    '01-03 20:00 feed amount_g=80 solids "당근, "조금"\n좋아함"',
    '01-03 21:00 diaper both kept_both=true "=1+1"',
    '01-03 22:00 feed',
    '01-03 23:00 other dose=2.5 ml medicine medicine_name=챔프',
    '01-04 05:00 other bath',
    '01-04 06:00 other temperature temperature_c=38.2',
  ]);
  assert.deepEqual(measurements, MEASUREMENTS);
});

const PIECES = [
  '=',
  "'",
  '"',
  ',',
  ';',
  '\t',
  '\r',
  '\n',
  '\r\n',
  ' ',
  '-',
  '아',
  '\u1112\u1161',
  '🍼',
  'a',
  '1',
];
const text = fc
  .array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 8 })
  .map((parts) => parts.join(''))
  .filter((typed) => typed.trim());
const maybe = (value) => fc.option(value, { freq: 3 });
const quantity = (field, steps = 1e6) =>
  maybe(
    fc
      .integer({ min: RANGES[field].min * steps, max: RANGES[field].max * steps })
      .map((n) => n / steps),
  );
const author = fc.constantFrom('mum', 'partner', 'nobody');

const DETAILS = {
  ...Object.fromEntries(
    ['amount_ml', 'amount_g', 'left_ml', 'right_ml', 'temperature_c'].map((field) => [
      field,
      quantity(field),
    ]),
  ),
  left_seconds: quantity('left_seconds', 1),
  right_seconds: quantity('right_seconds', 1),
  milk: maybe(fc.constantFrom(...MILKS)),
  medicine_name: maybe(text),
  dose: maybe(text),
  food: maybe(text),
};

const EVERY_KIND = Object.entries(TYPES)
  .flatMap(([type, { kindField, kinds = {} }]) => [
    { type },
    ...Object.keys(kinds).map((kind) => ({ type, [kindField]: kind })),
  ])
  .concat({ type: 'feed', at_breast: true });

const entry = fc.constantFrom(...EVERY_KIND).chain((kind) => {
  const details = descriptionOf(kind).details.filter((field) => field !== 'ended_at');
  const length = fc.integer({ min: 1, max: DAY_MS - 1 });
  return fc
    .record({
      ...Object.fromEntries(details.map((field) => [field, DETAILS[field]])),
      id: fc.uuid(),
      start: fc.integer({ min: NOW - 400 * DAY_MS, max: NOW - DAY_MS }),
      length: kind.type === 'sleep' ? length : maybe(length),
      note: maybe(text),
      kept_both: fc.boolean(),
      recorded_by: author,
      ended_by: maybe(author),
    })
    .map(({ start, length, ...values }) => ({
      ...kind,
      ...values,
      started_at: toInstant(start),
      ended_at: length && toInstant(start + length),
    }));
});

const measurement = fc
  .record({
    id: fc.uuid(),
    measured_on: fc
      .integer({ min: 1, max: 400 })
      .map((days) => toInstant(NOW - days * DAY_MS).slice(0, 10)),
    recorded_by: author,
    ...Object.fromEntries(
      ['height_cm', 'weight_kg', 'head_cm'].map((field) => [field, quantity(field)]),
    ),
  })
  .filter((values) => values.height_cm ?? values.weight_kg ?? values.head_cm);

const listOf = (record) =>
  fc.uniqueArray(record, { selector: ({ id }) => id, minLength: 1, maxLength: 12 });

async function logWith(records, partnerName) {
  const db = await openLog();
  await db.write(async (sql) => {
    for (const member of [
      ['mum', ':mum'],
      ['partner', partnerName],
    ]) {
      await sql.run(
        `INSERT INTO members (log_id, user_id, display_name, colour, role, joined_at)
         SELECT log_id, ?, ?, 'rose', 'member', '' FROM phone`,
        member,
      );
    }
    for (const kind of LOGGED_KINDS) {
      const checked = records[kind].map(
        (values) => checkRecord(kind, { ...values, updated_at: toInstant(NOW) }).record,
      );
      await storeRecords(sql, kind, checked, 'synced');
    }
  });
  return db;
}

/** Every record by its id, with its authors as the screens name them. */
async function asShown(db) {
  const members = await db.read(readMembers);
  const records = [...(await liveRecords(db)), ...(await liveRecords(db, 'measurements'))];
  return new Map(
    records.map((record) => [
      record.id,
      {
        ...inShort(record),
        recorded_by: format.memberName(authorOf(members, record)),
        ended_by: record.ended_by && format.memberName(enderOf(members, record)),
      },
    ]),
  );
}

test('export then import changes nothing, in a new log or in the same one', async () => {
  const records = fc
    .record({ entries: listOf(entry), measurements: listOf(measurement) })
    .filter(
      ({ entries, measurements }) => !entries.some((a) => measurements.some((b) => a.id === b.id)),
    );
  const name = fc.constantFrom(':dad', '=Jo', "'@home", '김민준', 'Zoë 🍼', 'A name of 20 letters');
  const isUnchanged = async (logged, partnerName) => {
    const [original, restored] = [await logWith(logged, partnerName), await openLog()];
    const [files, before] = [await exportOf(original), await asShown(original)];

    const { leftOut, caveats } = await importInto(restored, files);
    assert.deepEqual([await asShown(restored), leftOut, caveats], [before, {}, {}]);

    const again = await importInto(original, files);
    assert.deepEqual(
      [await asShown(original), countsOf(again.leftOut)],
      [before, { already_here: before.size }],
    );
  };
  const numRuns = Number(process.env.IMPORT_RUNS ?? 60);
  await fc.assert(fc.asyncProperty(records, name, isUnchanged), { seed: 19, numRuns });
});
