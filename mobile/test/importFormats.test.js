import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import { babyIn, fixtures, imported, itemsIn, lineOf, sourceOf } from './support/importing.js';

process.env.TZ = 'America/New_York';

const authorsOf = ({ entries }) => [...new Set(entries.map((entry) => entry.recorded_by))].sort();
const valuesOf = ({ measurements }) => measurements.map(({ recorded_by, ...values }) => values);
const namesIn = async (files) => (await sourceOf(files)).children.map(({ name }) => name);
const only = (...keys) => ({ destinations: new Map(keys.map((key) => [key, { isFirst: true }])) });
const linesOf = ({ entries }) => entries.map(lineOf);

test('Huckleberry: each type gives its columns another meaning', async () => {
  const log = await imported(fixtures('huckleberry.csv'));
  assert.deepEqual(linesOf(log), [
    '02-19 10:00 other "Scales broken"',
    '03-02 09:00 other "Story time\nThe hungry one"',
    '03-02 10:00 other amount_ml=125.5 pump "80ml + 45.5ml"',
    '03-02 10:30 other medicine medicine_name=Gripe water',
    '03-02 11:00 other dose=2drops medicine medicine_name=Vitamin D',
    '03-02 11:30 other tummy_time',
    '03-02 12:00 5m other tummy_time',
    '03-02 12:30 diaper dirty "Poo:small · green"',
    '03-02 13:00 diaper wet "Diaper rash"',
    '03-02 14:00 diaper both "Both, pee:small poo:large · yellow"',
    '03-02 14:30 7m feed breast_left left_seconds=420',
    '03-02 15:00 16m feed breast_right left_seconds=360 right_seconds=540',
    '03-02 16:00 feed amount_ml=0 bottle formula',
    '03-02 16:30 feed bottle formula "600ml\nBig one"',
    '03-02 17:00 feed amount_ml=177.441 bottle breast_milk',
    '03-02 18:00 feed amount_ml=150 bottle formula',
    '03-02 19:40 629m sleep "Slept through"',
    // The clocks go back in this night, and its End would make it four hours.
    '11-01 00:30 180m sleep',
  ]);
  assert.deepEqual(valuesOf(log), [
    { measured_on: '2026-02-20', height_cm: 61 },
    { measured_on: '2026-03-01', height_cm: 62.484, weight_kg: 6.1, head_cm: 40 },
  ]);
  assert.deepEqual([log.leftOut, log.caveats], [{}, { in_note: 1, as_other: 1 }]);
  assert.deepEqual(authorsOf(log), ['Huckleberry']);
});

test('Huckleberry: a ninth column names the author', async () => {
  const log = await imported({
    'a.csv':
      'Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes,Logged By\n' +
      'Temp,2026-03-02 18:00,,,37.5°C,,,,할머니',
  });
  assert.deepEqual(linesOf(log), ['03-02 18:00 other temperature temperature_c=37.5']);
  assert.deepEqual(authorsOf(log), ['할머니']);
});

test('Baby Tracker: ragged rows, units in the header, and a file for each kind', async () => {
  const kinds = ['sleep', 'nursing', 'diaper', 'expressed', 'pump'];
  const log = await imported(fixtures(...kinds.map((kind) => `baby-tracker-${kind}.csv`)));
  assert.deepEqual(linesOf(log), [
    '03-01 09:00 43m other pump',
    '03-01 22:00 726m feed breast_right right_seconds=43560',
    '03-02 08:00 diaper "Dry"',
    '03-02 09:00 14m other amount_ml=73.93375 left_ml=29.5735 pump right_ml=44.36025',
    '03-02 10:00 diaper dirty',
    '03-02 11:00 44m feed breast_right left_seconds=2160 right_seconds=480',
    '03-02 12:00 diaper wet',
    '03-02 12:30 60m sleep',
    '03-02 13:00 45m sleep',
    '03-02 13:00 45m sleep',
    '03-02 18:00 feed amount_ml=88.7205 bottle breast_milk',
    '03-02 19:40 630m sleep',
    '03-13 09:00 20m other amount_ml=103.50725 pump',
    '03-13 14:00 diaper both',
    '03-13 15:00 15m feed breast_left left_seconds=360 right_seconds=540',
    '03-13 18:00 feed amount_ml=66.540375 bottle breast_milk',
  ]);
  assert.deepEqual(log.leftOut, { no_length: 1 });
});

test('Baby Tracker: other headings, day-first dates, 12-hour times and other kinds', async () => {
  const log = await imported({
    'Kid_formula.csv': '\uFEFFBaby,Time,Amount (ml),Note\nKid,"22/06/2026, 07:30",90,Warm',
    'Kid_expressed.csv': 'Baby,Time,Amount (ml),Note\nKid,"22/06/2026, 07:30",40',
    'renamed.csv': 'Baby,Time,Amount (ml),Note\nKid,"22/06/2026, 09:00",50',
    'Kid_nursing.csv':
      'Baby,Time,Start side,Left duration (min),Right Duration (min),Total (min),Note\n' +
      'Kid,1/6/26 1:05\u202fpm,Left,4,,4',
    'Kid_sleep.csv': 'Baby,Time,Duration (min),Note\nKid,"2/6/26, 12:15 AM","1,000"',
    'Kid_growth.csv':
      'Baby,Time,Length (inches),Weight (lbs.),Head Size (inches),Note\nKid,"3/6/26, 10:00",22,10,',
    'Kid_medication.csv': 'Baby,Time,Name,Amount,Note\nKid,"4/6/26, 10:00",Drops,2',
  });
  assert.deepEqual(linesOf(log), [
    '06-01 13:05 4m feed breast_left left_seconds=240',
    '06-02 00:15 1000m sleep',
    '06-04 10:00 other medicine "Drops · 2"',
    '06-22 07:30 feed amount_ml=90 bottle formula "Warm"',
    '06-22 07:30 feed amount_ml=40 bottle breast_milk',
    '06-22 09:00 feed amount_ml=50 bottle',
  ]);
  assert.deepEqual(valuesOf(log), [
    { measured_on: '2026-06-03', height_cm: 55.88, weight_kg: 4.53592 },
  ]);
});

test('Glow: rows in no order, year-first growth, and solids in grams', async () => {
  const kinds = ['sleep', 'bottle', 'diaper', 'solid', 'growth'];
  const log = await imported(fixtures(...kinds.map((kind) => `glow-${kind}.csv`)));
  assert.deepEqual(linesOf(log), [
    '03-02 13:00 60.5m sleep',
    '03-02 14:00 diaper both "yellow · Mushy"',
    '03-02 15:00 diaper wet',
    '03-02 17:00 diaper "clean"',
    '03-02 18:00:12 feed amount_ml=150 bottle formula',
    '03-02 19:40 630m sleep',
    '03-14 00:05 720m sleep',
    '03-14 08:00 feed amount_ml=82.5 bottle breast_milk',
    '03-14 12:00 feed amount_g=40 food=Pears solids "Like it!"',
    '03-14 12:00:30 feed amount_g=103 food=Apples, Mango solids',
    '03-14 16:00 diaper dirty',
  ]);
  assert.deepEqual(valuesOf(log), [
    { measured_on: '2026-02-01', height_cm: 58.5, head_cm: 39.5 },
    { measured_on: '2026-03-01', weight_kg: 6.1 },
  ]);
  assert.deepEqual(log.leftOut, { no_length: 1 });
});

test('Glow: zips that overlap give each row once', async () => {
  const zipOf = (...days) => {
    const rows = days.map((day) => `03/${day}/2026 6:00:12 PM,Formula,${day}0.0,1`);
    const text = ['Time of feeding,Milk type,Amount(ml),Amount(oz)', ...rows].join('\n');
    return zipSync({ 'export/glow_feed_bottle.csv': Buffer.from(text) });
  };
  const log = await imported({ 'a.zip': zipOf(13, 14, 15), 'b.zip': zipOf(15, 14, 16) });
  assert.deepEqual(
    log.entries.map((entry) => entry.amount_ml),
    [130, 140, 150, 160],
  );
  assert.deepEqual(log.leftOut, { repeated: 2 });
});

test('Baby Connect: units, sides and foods are only in the sentence', async () => {
  const log = await imported(fixtures('baby-connect.csv'));
  assert.deepEqual(linesOf(log), [
    '03-02 10:00 other "Milestone · Kid Giggled"',
    '03-02 11:00 27m other tummy_time',
    '03-02 12:00 feed food=veggies solids "5 tsp\nSquash"',
    '03-02 13:00 feed at_breast=true',
    '03-02 14:00 65m feed breast_right right_seconds=3900',
    '03-02 15:00 15m feed breast_left left_seconds=360 right_seconds=540',
    '03-02 17:00 20m feed amount_ml=90 bottle breast_milk',
    '03-02 18:00 feed amount_ml=162.65425 bottle formula',
    '03-02 19:40 630m sleep',
    '03-08 01:00 120m sleep "in her crib"',
    '03-13 09:00 other "Doctor Visit · Doctor\nAll good"',
  ]);
  assert.deepEqual(valuesOf(log), [
    { measured_on: '2026-03-01', weight_kg: 6.078133 },
    { measured_on: '2026-03-01', height_cm: 71.12 },
    { measured_on: '2026-03-01', head_cm: 39.37 },
  ]);
  assert.deepEqual(
    [log.groups.nursing, log.leftOut, log.caveats],
    [3, { no_end: 1 }, { as_other: 2 }],
  );
  assert.deepEqual(authorsOf(log), ['X', 'Y']);
});

test("Baby Connect: a twin's diaper is the twin's, and a parent's sentence names no child", async () => {
  const files = {
    'twins.csv': [
      'Date and Time,Activity,Quantity,Extra data,Text',
      '3/22/26 8:00 AM,Diaper,,Wet,Ann had a wet diaper',
      '3/22/26 9:00 AM,Diaper,,BM,Bea had a BM diaper',
      '3/22/26 10:00 AM,Milestone,,,Ann finally slept alone',
    ].join('\n'),
  };
  assert.deepEqual(await namesIn(files), ['Ann', 'Bea', '']);
  const log = await imported(files, only('ann', ''));
  assert.deepEqual(linesOf(log), [
    '03-22 08:00 diaper wet',
    '03-22 10:00 other "Milestone · Ann finally slept alone"',
  ]);
  assert.deepEqual(log.leftOut, { other_child: 1 });
});

test('BabyTime in English, from its zip: the unit follows the value', async () => {
  const text = Buffer.from(fixtures('babytime-en.txt')['babytime-en.txt']);
  const files = { 'activity_Kid_202603.zip': zipSync({ 'activity_Kid_202603.txt': text }) };
  const log = await imported(files);
  assert.deepEqual(linesOf(log), [
    '03-02 09:00 20m other',
    '03-02 10:00 other "Hospital"',
    '03-02 10:30 other temperature temperature_c=38',
    '03-02 11:00 other medicine medicine_name=Analgesic "Half a dose"',
    '03-02 12:00 feed food=Pear, Rice solids',
    '03-02 12:30 diaper both',
    '03-02 13:00 diaper dirty',
    '03-02 13:30 11m feed at_breast=true',
    '03-02 14:00 8m feed breast_left left_seconds=480',
    '03-02 15:00 11m feed breast_right left_seconds=300 right_seconds=360',
    '03-02 16:00 20m other amount_ml=177.441 left_ml=73.93375 pump right_ml=103.50725',
    '03-02 17:00 feed amount_ml=120 bottle formula',
    '03-02 18:00 feed amount_ml=133.08075 bottle breast_milk "Spilled some\nType: not a key"',
    '03-02 19:40 629m sleep',
  ]);
  assert.deepEqual(log.leftOut, { no_end: 1 });
  assert.deepEqual(await babyIn(files), { name: 'Kid' });
  assert.equal((await itemsIn(files)).items.at(-1).row, text.toString().split('\n').length - 3);
});

test('BabyTime in Korean', async () => {
  const log = await imported(fixtures('babytime-ko.txt'));
  assert.deepEqual(linesOf(log), [
    '03-02 00:10 other bath',
    '03-02 09:00 5m other tummy_time',
    '03-02 10:00 other "병원"',
    '03-02 10:30 other temperature temperature_c=37.8',
    '03-02 11:00 other medicine medicine_name=해열제',
    '03-02 11:45 feed solids "40 ml"',
    '03-02 12:00 feed amount_g=60 food=쌀미음 solids',
    '03-02 13:00 20m sleep',
    '03-02 13:30 diaper wet',
    '03-02 14:00 diaper dirty "배변색: 노랑"',
    '03-02 15:00 8m feed at_breast=true',
    '03-02 16:00 other amount_ml=110 pump',
    '03-02 17:00 feed amount_ml=90 bottle breast_milk',
    '03-02 18:00 feed amount_ml=150 bottle formula "잘 먹음"',
    '03-02 19:40 630m sleep',
  ]);
});

const NARA = fixtures('nara.csv')['nara.csv'];

test("Nara: times are the file's own zone, six hours ahead of this phone", async () => {
  const log = await imported({ 'nara.csv': NARA });
  assert.deepEqual(linesOf(log), [
    `07-02 02:00 ${580 / 60}m feed breast_left left_seconds=300 right_seconds=280`,
    '07-02 03:15 60m sleep',
    '07-02 04:30 diaper both "YELLOW · MUSH"',
    '07-02 04:45 diaper "Dry · Rash"',
    '07-02 05:00 feed amount_ml=118.294 bottle formula',
    '07-02 06:00 feed amount_ml=90.5 bottle "Breast Milk 30 ML + Formula 60.5 ML"',
    '07-02 06:30 feed amount_ml=70 bottle breast_milk',
    '07-02 07:00 10m feed amount_ml=40 breast_left formula left_seconds=600',
    '07-02 07:30 7m other amount_ml=130 left_ml=60 pump right_ml=70',
    '07-02 08:00 feed food=Pear solids',
    '07-02 09:00 other dose=2.5 ml medicine medicine_name=Paracetamol "Hot"',
    '07-02 09:00 other temperature temperature_c=38',
    '07-02 10:00 other bath',
    '07-02 11:00 other "Vaccine · Rotavirus"',
  ]);
  // It was still 1 July here, and in UTC.
  assert.deepEqual(valuesOf(log), [
    { measured_on: '2026-07-02', height_cm: 55, weight_kg: 4.309124 },
  ]);
  assert.deepEqual([log.leftOut, authorsOf(log)], [{ profile: 1, no_end: 1 }, ['Jo']]);
  assert.deepEqual(await babyIn({ 'nara.csv': NARA }), {
    name: 'Kid',
    birth_date: '2026-01-01',
    sex: 'female',
  });
});

test('Nara: an epoch in seconds, or rounded by a spreadsheet, gives the same times', async () => {
  const expected = await imported({ 'nara.csv': NARA });
  for (const respell of [(ms) => ms / 1000, (ms) => Number(ms).toExponential(5).toUpperCase()]) {
    assert.deepEqual(await imported({ 'nara.csv': NARA.replace(/\d{13}/g, respell) }), expected);
  }
});

test('Nara: of two children, only the chosen one is taken', async () => {
  const files = { 'nara.csv': NARA.replaceAll('"Diaper","Kid"', '"Diaper","Twin"') };
  assert.deepEqual(await namesIn(files), ['Kid', 'Twin']);
  const log = await imported(files, only('twin'));
  assert.deepEqual([log.groups, log.leftOut], [{ diaper: 2 }, { profile: 1, other_child: 14 }]);
});

test('Baby Buddy: no value has a unit, so the parent gives them', async () => {
  const file = (columns, row) =>
    `id,child_id,child_first_name,child_last_name,${columns}\n1,1,Kid,Test,${row}`;
  const files = {
    ...fixtures('baby-buddy-feeding.csv'),
    'sleep.csv': file('start,end,nap,notes', '2026-03-03 01:00:00,2026-03-03 02:30:00,1,'),
    'diaperchange.csv': file('time,wet,solid,color,amount', '2026-03-03 03:00:00,1,1,green,2'),
    'pumping.csv': file('start,end,amount', '2026-03-03 04:00:00,2026-03-03 04:15:00,3'),
    'temperature.csv': file('temperature,time,notes', '98.6,2026-03-03 05:00:00,'),
    'tummytime.csv': file('start,end,milestone', '2026-03-03 06:00:00,2026-03-03 06:03:00,Rolled'),
    'note.csv': file('note,time', 'Smiled,2026-03-03 07:00:00'),
    'bmi.csv': file('bmi,date,notes', '15.2,2026-03-04,'),
    'weight.csv': file('weight,date,notes', '10,2026-03-01,'),
    'height.csv': file('height,date,notes', '9,2026-03-05,'),
    'headcircumference.csv': file('head_circumference,date,notes', '15,2026-03-02,'),
    'child.csv': 'first_name,last_name,birth_date\nKid,Test,2026-01-17',
  };
  const { questions } = await sourceOf(files);
  assert.deepEqual(
    questions.map(({ name }) => name),
    ['volume_unit', 'weight_unit', 'length_unit'],
  );

  const log = await imported(files, { volume_unit: 'floz', weight_unit: 'lb', length_unit: 'in' });
  assert.deepEqual(linesOf(log), [
    '03-02 08:00:09 12m feed breast_left left_seconds=720',
    '03-02 09:00 20m feed at_breast=true "both breasts"',
    '03-02 10:00 feed amount_ml=103.50725 bottle formula "Hungry"',
    '03-02 11:00 10m feed amount_ml=59.147 bottle breast_milk "fortified breast milk"',
    '03-02 12:00 15m feed solids "1.5 · parent fed"',
    '03-03 01:00 90m sleep',
    '03-03 03:00 diaper both "green · amount 2"',
    '03-03 04:00 15m other amount_ml=88.7205 pump',
    '03-03 05:00 other temperature temperature_c=37',
    '03-03 06:00 3m other tummy_time "Rolled"',
    '03-03 07:00 other "Smiled"',
    '03-04 00:00 other "BMI 15.2"',
    '03-05 00:00 other "9 in"',
  ]);
  assert.deepEqual(valuesOf(log), [
    { measured_on: '2026-03-01', weight_kg: 4.53592 },
    { measured_on: '2026-03-02', head_cm: 38.1 },
  ]);
  assert.deepEqual([log.leftOut, log.caveats], [{ profile: 1 }, { in_note: 1 }]);
});
