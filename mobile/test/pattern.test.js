import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, toInstant } from '@baby-log/core';
import { readReportSource } from '../src/db/reports.js';
import { dayOf } from '../src/domain/calendar.js';
import { patternOf, placeInDay } from '../src/domain/pattern.js';
import { describeHours, describePattern } from '../src/i18n/describePattern.js';
import { createFormat } from '../src/i18n/format.js';
import i18n from '../src/i18n/index.js';
import { addEntry, BABY, openLog } from './support/log.js';

process.env.TZ = 'America/New_York';

// Times here are local, and spelt 2027-01-04 21:00.
const at = (time) => new Date(time).getTime();
const entry = (type, time, fields) => ({ type, started_at: toInstant(at(time)), ...fields });
const sleep = (start, end) => entry('sleep', start, { ended_at: end ? toInstant(at(end)) : null });
const other = (time, other_kind, fields) => entry('other', time, { other_kind, ...fields });

const t = i18n.getFixedT('en');
const units = { volume_unit: 'ml', temperature_unit: 'c', weight_unit: 'kg', length_unit: 'cm' };
const format = createFormat({ t, language: 'en', uses24HourClock: true, units });

async function pattern(entries, now) {
  const db = await openLog();
  for (const each of entries) await addEntry(db, each);
  return patternOf(await db.read((sql) => readReportSource(sql, dayOf(at(now)), 14)), at(now));
}

/** The last `count` rows' blocks, as hours on the chart's axis. */
const blocksOf = ({ days }, count) =>
  days
    .slice(-count)
    .map(({ day, sleeps }) =>
      sleeps.map(({ start, end }) => [start, end].map((instant) => 24 * placeInDay(instant, day))),
    );

test('a night is split at midnight, overlapping sleeps are one block, and a running one reaches now', async () => {
  const found = await pattern(
    [
      sleep('2027-01-04 21:00', '2027-01-05 03:00'),
      sleep('2027-01-05 02:00', '2027-01-05 06:00'),
      entry('feed', '2027-01-05 06:30'),
      entry('feed', '2027-01-05 07:30', { feed_kind: 'solids' }),
      sleep('2027-01-05 09:00'),
    ],
    '2027-01-05 12:00',
  );
  assert.equal(found.days.length, 14);
  assert.deepEqual(blocksOf(found, 3), [
    [],
    [[21, 24]],
    [
      [0, 6],
      [9, 12],
    ],
  ]);
  assert.deepEqual(
    found.days.slice(-3).map((day) => describeHours(day, t, format)),
    [
      'Sun 3 Jan: no sleep or feed logged',
      'Mon 4 Jan: Asleep 21:00 to 00:00.',
      'Today so far: Asleep 00:00 to 06:00, 09:00 to 12:00. Feeds at 06:30. Solids at 07:30.',
    ],
  );
});

test('when the clocks change, blocks stand at their clock times and totals are the hours that passed', async () => {
  for (const [eve, date, hours] of [
    ['2026-10-31', '2026-11-01', 10],
    ['2027-03-13', '2027-03-14', 8],
  ]) {
    const sleeps = [
      sleep(`${eve} 21:00`, `${date} 06:00`),
      sleep(`${date} 18:00`, `${date} 21:00`),
    ];
    const found = await pattern(sleeps, `${date} 23:30`);
    assert.deepEqual(blocksOf(found, 2), [
      [[21, 24]],
      [
        [0, 6],
        [18, 21],
      ],
    ]);
    assert.equal(found.days.at(-1).sleepMs, hours * HOUR_MS);
  }
});

test('the usual time awake is the median gap, and takes in none around a sleep that was not logged or ended', async () => {
  const naps = [['06', '07'], ['08', '09'], ['11', '12'], ['13'], ['15', '16'], ['22', '23']].map(
    ([from, to]) => sleep(`2027-01-03 ${from}:00`, to && `2027-01-03 ${to}:00`),
  );
  // The gaps are 1, 2, 1 and 6 hours.
  const found = await pattern(
    [...naps, sleep('2027-01-05 09:00', '2027-01-05 10:00')],
    '2027-01-05 12:00',
  );
  assert.equal(found.usualAwakeMs, 1.5 * HOUR_MS);
  assert.equal((await pattern(naps.slice(0, 1), '2027-01-05 12:00')).usualAwakeMs, null);
});

test('a column is there if it was used in these two weeks, and diapers of no kind have their own', async () => {
  const columnsOf = async (...entries) => (await pattern(entries, '2027-01-20 12:00')).columns;
  const diaper = (diaper_kind) => entry('diaper', '2027-01-07 00:00', { diaper_kind });
  const lastPumping = other('2027-01-06 23:59', 'pump', { amount_ml: 80 });
  assert.deepEqual(await columnsOf(lastPumping, diaper('both')), ['wetDiapers', 'dirtyDiapers']);
  assert.deepEqual(await columnsOf(diaper('wet'), diaper(null)), ['diapers', 'wetDiapers']);
});

test('the shared text has the average, each day, the medicines and the latest of each measure', async () => {
  const dose = (time, medicine_name, amount) =>
    other(time, 'medicine', { medicine_name, dose: amount });
  const found = await pattern(
    [
      entry('feed', '2027-01-02 22:00', { amount_ml: 90 }),
      entry('feed', '2027-01-03 09:00', { amount_ml: 120 }),
      entry('feed', '2027-01-03 12:00', { feed_kind: 'breast_left', left_seconds: 600 }),
      entry('diaper', '2027-01-03 10:00', { diaper_kind: 'both' }),
      sleep('2027-01-03 20:00', '2027-01-04 06:00'),
      sleep('2027-01-04 08:30', '2027-01-04 09:30'),
      entry('feed', '2027-01-04 10:00', { amount_ml: 150 }),
      other('2027-01-04 11:00', 'pump', { amount_ml: 80 }),
      other('2027-01-04 02:00', 'temperature', { temperature_c: 38.9 }),
      other('2027-01-04 05:00', 'temperature', { temperature_c: 37.5 }),
      dose('2027-01-04 02:10', 'Tylenol', '2.5 ml'),
      dose('2027-01-05 08:00', 'tylenol', '2.5 ml'),
      dose('2027-01-05 11:00', 'Tylenol', '5 ml'),
    ],
    '2027-01-05 12:00',
  );
  const measurements = [
    { measured_on: '2027-01-04', weight_kg: 5.8, height_cm: null, head_cm: null },
    { measured_on: '2026-12-01', weight_kg: 5, height_cm: 57, head_cm: null },
  ];
  assert.equal(
    describePattern({ pattern: found, baby: BABY, measurements }, t, format),
    `Jiwoo, born 8 Oct 2026
2 Jan 2027 – 5 Jan 2027

Average of 2 full days: feeds 1.5, volume 135 ml, nursing 5 m, wet 0.5, dirty 0.5, sleep 5 h 30 m, pumped 40 ml
Usually awake 2 h 30 m between sleeps

Tue 5 Jan, so far: no figures
Mon 4 Jan: feeds 1, volume 150 ml, sleep 7 h 0 m, pumped 80 ml, highest 38.9 °C
Sun 3 Jan: feeds 2, volume 120 ml, nursing 10 m, wet 1, dirty 1, sleep 4 h 0 m
Sat 2 Jan: feeds 1, volume 90 ml

Medicines given
Tylenol 2.5 ml: 2 doses, from 4 Jan, 02:10 to 5 Jan, 08:00
Tylenol 5 ml: 5 Jan, 11:00

Latest measurements
Weight: 5.8 kg on 4 Jan 2027
Height: 57 cm on 1 Dec 2026`,
  );
});
