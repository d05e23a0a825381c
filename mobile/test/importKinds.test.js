import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import { fixtures, imported, lineOf } from './support/importing.js';

// A kind that we have comes in as that kind, with each of its values in its own field.

process.env.TZ = 'America/New_York';

const valuesOf = ({ measurements }) => measurements.map(({ recorded_by, ...values }) => values);
const linesOf = ({ entries }) => entries.map(lineOf);

test('Huckleberry: "Null" is a side that was not used, and lbs.oz is decimal pounds', async () => {
  const log = await imported(fixtures('huckleberry-imperial.csv'));
  assert.deepEqual(linesOf(log), [
    '03-25 10:00 other "At the clinic"',
    '04-02 11:00 other "Potty · Pee:small"',
    '04-02 12:00 feed food=Pumpkin solids "LOVED"',
    '04-02 13:00 9m feed breast_right right_seconds=540 "Sleepy"',
    '04-02 15:00 12m feed breast_left left_seconds=720',
  ]);
  assert.deepEqual(valuesOf(log), [
    { measured_on: '2026-03-25', height_cm: 53.34, weight_kg: 4.082328 },
    { measured_on: '2026-04-01', weight_kg: 4.422522 },
  ]);
});

test('Baby Connect under Start Time: diapers, pumping, medicine and feet', async () => {
  const log = await imported(fixtures('baby-connect-start-time.csv'));
  assert.deepEqual(linesOf(log), [
    '11-02 06:00 diaper "Dry"',
    '11-02 07:00 diaper both "leak, large"',
    '11-02 08:00 diaper dirty',
    '11-02 09:00 15m other amount_ml=70 left_ml=40 pump right_ml=30',
    '11-02 10:00 other dose=0.5 tsp medicine medicine_name=Syrup',
    '11-02 12:00 other temperature temperature_c=38',
    '11-02 13:00 other "Diary · Loves tummy time now"',
    '11-02 20:26 21m feed amount_ml=90 bottle formula',
  ]);
  assert.deepEqual(valuesOf(log), [{ measured_on: '2026-11-02', height_cm: 57.15 }]);
});

test("Glow's zip: nursing, pumping, temperature and symptoms, and 0.0 is no measure", async () => {
  const kinds = {
    'Feed-Breast':
      'Begin time,Left(min),Right(min)\n11/14/2026 8:00:00 AM,7,9\n11/14/2026 10:00:00 AM,14,０',
    Pumping:
      'Begin time,Duration(min),Left amount(ml),Left amount(oz),Right amount(ml),Right amount(oz),Total amount(ml),Total amount(oz)\n' +
      '11/14/2026 9:00:00 AM,15,40.0,1.3526,30.0,1.0144,70.0,2.367',
    Temperature:
      'Temperature taken on,Temperature(°C),Temperature(°F)\n11/14/2026 9:00:00 PM,38.0,100.4',
    Symptom: 'Symptom occurred in,Symptom\n11/14/2026 9:00:00 PM,Vomiting',
    Growth: fixtures('glow-growth-zeros.csv')['glow-growth-zeros.csv'],
  };
  const files = Object.entries(kinds).map(([kind, text]) => [
    `${kind}-20261101-20261130.csv`,
    Buffer.from(text),
  ]);
  const log = await imported({ 'Glow.zip': zipSync(Object.fromEntries(files)) });
  assert.deepEqual(linesOf(log).sort(), [
    '11-14 08:00 16m feed breast_right left_seconds=420 right_seconds=540',
    '11-14 09:00 15m other amount_ml=70 left_ml=40 pump right_ml=30',
    '11-14 10:00 14m feed breast_left left_seconds=840',
    '11-14 21:00 other "Vomiting"',
    '11-14 21:00 other temperature temperature_c=38',
  ]);
  assert.deepEqual(valuesOf(log), [{ measured_on: '2026-01-27', weight_kg: 3.6 }]);
});

test('Baby Tracker: medicines with their doses, tummy time and baths, under any file name', async () => {
  const files = fixtures('Kid_medication.csv', 'Kid_other_activity.csv');
  const expected = [
    '11-13 08:00 other medicine medicine_name=Cream',
    '11-14 10:00 7m other tummy_time',
    '11-14 14:00 40m other "Walk\nIn the park"',
    '11-14 18:00 other bath',
    '11-14 20:00 other dose=1 drops medicine medicine_name=Drops "With the feed"',
    '11-14 20:00 other dose=2.5 ml medicine medicine_name=Syrup',
  ];
  assert.deepEqual(linesOf(await imported(files)).sort(), expected);
  assert.deepEqual(linesOf(await imported({ ...Object.values(files) })).sort(), expected);
});

test("Baby Buddy's Medication has its dose", async () => {
  const log = await imported({
    'Medication.csv':
      'id,child_id,child_first_name,child_last_name,name,dosage,dosage_unit,time,next_dose_interval,notes,tags\n' +
      '1,1,Kid,Test,Syrup,2.5,ml,2026-03-02 08:00:00,6:00:00,Hot,',
  });
  assert.deepEqual(linesOf(log), [
    '03-02 08:00 other dose=2.5 ml medicine medicine_name=Syrup "next dose after 6:00:00\nHot"',
  ]);
});

test("BabyTime: a pumping's minutes are not its amounts", async () => {
  assert.deepEqual(linesOf(await imported(fixtures('babytime-pumping.txt'))), [
    '05-02 16:00 20m other amount_ml=70 left_ml=40 pump right_ml=30 "Pumping Left: 10 (min) · Pumping Right: 8 (min)"',
  ]);
});

test('a kind that we have is no plain Other, even in a shape that no reader knows', async () => {
  const types = ['Medicine', 'Temperature', 'Pumping', 'Snack', 'Nursing', 'Feed', 'Nappy'];
  const rows = types.map((type, at) => `${type},2026-03-02 10:0${at},Wet,,`);
  const log = await imported({
    'a.csv': ['Type,Start,Start Condition,Start Location,End Condition', ...rows].join('\n'),
  });
  assert.deepEqual(linesOf(log), [
    '03-02 10:00 other medicine "Wet"',
    '03-02 10:01 other temperature "Wet"',
    '03-02 10:02 other pump "Wet"',
    '03-02 10:03 feed solids "Wet"',
    '03-02 10:04 feed at_breast=true "Wet"',
    '03-02 10:05 feed "Wet"',
    '03-02 10:06 diaper wet',
  ]);
});
