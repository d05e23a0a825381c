import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Papa from 'papaparse';
import { WHO_FOLDER } from '../../scripts/who/tables.js';
import { fromDateText, shiftDay, toDateText } from '../src/domain/calendar.js';
import { growthOf, MEASURES, weightChanges } from '../src/domain/growth.js';
import { plotGrowth } from '../src/domain/growthChart.js';
import { CURVES, normalCdf, percentileOf, valueAtZ } from '../src/domain/percentiles.js';
import { describeWeightChange } from '../src/i18n/describeMeasurement.js';
import { createFormat } from '../src/i18n/format.js';
import i18n from '../src/i18n/index.js';
import { BABY } from './support/log.js';
import { needsTables, tables } from './support/who.js';

// Clocks change here between the birth and day 90.
process.env.TZ = 'America/New_York';

const [WEIGHT, HEIGHT] = MEASURES;
const PUBLISHED = join(WHO_FOLDER, 'published_percentiles.csv');

const dateAt = (ageDays) => toDateText(shiftDay(fromDateText(BABY.birth_date), ageDays));

/** The growth of a girl with one measurement, taken at `ageDays`. */
function measured(measure, ageDays, value, { sex = 'female', source = tables, daysEarly } = {}) {
  const measured_on = dateAt(ageDays);
  const due_date = daysEarly && dateAt(daysEarly);
  return growthOf(
    measure,
    [{ measured_on, [measure.field]: value }],
    { ...BABY, sex, due_date },
    source,
  );
}
const percentileAt = (...args) => measured(...args).points[0].percentile;

test('the normal distribution has its textbook values', () => {
  const known = [
    [0, 0.5],
    [1, 0.841344746],
    [-1.959963985, 0.025],
    [3, 0.998650102],
    [-5.9, 1.8e-9],
    [40, 1],
    [-40, 0],
  ];
  for (const [z, share] of known) assert.ok(Math.abs(normalCdf(z) - share) < 1e-9, `z = ${z}`);
});

test(
  'our curves are within 0.001 of the percentiles that WHO publishes',
  existsSync(PUBLISHED) ? needsTables : { skip: 'no published_percentiles.csv at WHO_TABLES_DIR' },
  () => {
    const options = { header: true, dynamicTyping: true, skipEmptyLines: true };
    const { data: rows } = Papa.parse(readFileSync(PUBLISHED, 'utf8'), options);
    assert.equal(rows.length, 120);
    for (const row of rows) {
      const lms = tables[row.standard][row.sex][row.age_days];
      for (const { percentile, z } of CURVES) {
        const where = `${row.standard}, ${row.sex}, day ${row.age_days}, P${percentile}`;
        assert.ok(Math.abs(valueAtZ(lms, z) - row[`p${percentile}`]) <= 0.001, where);
        assert.equal(percentileOf(lms, row[`p${percentile}`]), percentile, where);
      }
    }
  },
);

test('a percentile is that of the very day, and of the baby’s sex', needsTables, () => {
  assert.equal(percentileAt(WEIGHT, 90, 5.8), 49);
  assert.equal(percentileAt(WEIGHT, 89, 5.8), 50);
  assert.ok(percentileAt(WEIGHT, 90, 5.8, { sex: 'male' }) < 30);
});

test('the most extreme weights that can be saved are percentiles 0 and 100', needsTables, () => {
  assert.equal(percentileAt(WEIGHT, 0, 30), 100);
  assert.equal(percentileAt(WEIGHT, 1856, 0.5), 0);
});

test('past the last day of the tables, a point is drawn with no number', needsTables, () => {
  assert.equal(typeof percentileAt(WEIGHT, 1856, 18), 'number');
  const growth = measured(WEIGHT, 1857, 18);
  assert.equal(growth.points[0].percentile, null);
  assert.equal(plotGrowth(growth, 'kg').dots.length, 1);
});

test(
  'a measurement from before a corrected birth date has no number and no dot',
  needsTables,
  () => {
    const growth = measured(WEIGHT, -3, 3.2);
    assert.equal(growth.points[0].percentile, null);
    assert.deepEqual(plotGrowth(growth, 'kg').dots, []);
  },
);

test('the height curves keep their drop from lying to standing', needsTables, () => {
  const { line } = plotGrowth(measured(HEIGHT, 900, 90), 'cm').curves[2];
  const drops = line
    .slice(1)
    .map(({ y }, index) => line[index].y - y)
    .filter((drop) => drop > 0);
  assert.deepEqual(
    drops.map((drop) => drop.toFixed(1)),
    ['0.7'],
  );
});

test('a chart’s axes hold all that it draws, in few ticks', needsTables, () => {
  for (const ageDays of [0, 28, 29, 91, 92, 400, 1856, 4000]) {
    for (const [unit, kg] of [
      ['kg', 0.5],
      ['lb', 30],
    ]) {
      const { curves, dots, xTicks, yTicks } = plotGrowth(measured(WEIGHT, ageDays, kg), unit);
      const holds = (ticks, value) => value >= ticks[0] && value <= ticks.at(-1);
      const drawn = [...dots, ...curves.flatMap(({ line }) => line)];
      assert.ok(
        drawn.every(({ x, y }) => holds(xTicks, x) && holds(yTicks, y)),
        `day ${ageDays}`,
      );
      assert.ok(xTicks.length <= 7 && yTicks.length <= 7, `day ${ageDays}`);
    }
  }
});

test('with no tables, a chart has the baby’s points and no curves', () => {
  const growth = measured(WEIGHT, 90, 6, { source: null });
  const { curves, dots, yTicks } = plotGrowth(growth, 'kg');
  assert.equal(growth.points[0].percentile, null);
  assert.deepEqual([curves.length, dots.length, yTicks], [0, 1, [5, 6, 7]]);
  assert.equal(plotGrowth(growthOf(HEIGHT, [], BABY, null), 'cm'), null);
});

test(
  'a boy of 120 days, born 42 early, at 5.6 kg is at percentile 3, and 26 when corrected',
  needsTables,
  () => {
    const [point] = measured(WEIGHT, 120, 5.6, { sex: 'male', daysEarly: 42 }).points;
    assert.deepEqual([point.percentile, point.corrected], [3, { ageDays: 78, percentile: 26 }]);
  },
);

test(
  'age is corrected from three weeks early, from the due date until two years',
  needsTables,
  () => {
    const corrected = (ageDays, daysEarly) =>
      measured(WEIGHT, ageDays, 5, { daysEarly }).points[0].corrected;
    assert.equal(corrected(90, 20), null);
    assert.equal(corrected(90, 21).ageDays, 69);
    assert.deepEqual(corrected(41, 42), { ageDays: -1, percentile: null });
    assert.equal(corrected(42, 42).percentile, 100);
    // 2028 is a leap year, so the second birthday is day 731.
    assert.equal(corrected(730, 42).ageDays, 688);
    assert.equal(corrected(731, 42), null);
    // The partner moved the birth date a year back meanwhile.
    assert.equal(corrected(500, 400), null);
  },
);

/** The words under each of `weights`, given oldest first as `[ageDays, kg]`. */
function changesOf(weights, weight_unit = 'kg') {
  const measurements = weights.map(([age, weight_kg], id) => ({
    id,
    measured_on: dateAt(age),
    weight_kg,
  }));
  const changes = weightChanges(growthOf(WEIGHT, measurements.reverse(), BABY, null).points);
  const t = i18n.getFixedT('en');
  const format = createFormat({ t, language: 'en', units: { weight_unit } });
  return weights.map((_, id) => describeWeightChange(changes.get(id), t, format).join('; '));
}

test('each weight says its change, and for four weeks also that from birth', () => {
  assert.deepEqual(
    changesOf([
      [0, 2.15],
      [2, 1.96],
      [5, 2.04],
      [28, 2.15],
      [29, 3.4],
    ]),
    [
      '',
      '−190 g (−8.8%) from birth',
      '+80 g since 10 Oct; −110 g (−5.1%) from birth',
      '+110 g since 13 Oct; ±0 g (±0.0%) from birth',
      '+1.25 kg since 5 Nov',
    ],
  );
  assert.deepEqual(
    changesOf(
      [
        [0, 3.4],
        [3, 3.29],
        [60, 5],
      ],
      'lb',
    ),
    ['', '−3.9 oz (−3.2%) from birth', '+3 lb 12.3 oz since 11 Oct'],
  );
});

test('a change since another year names that year', () => {
  assert.equal(
    changesOf([
      [80, 5],
      [90, 5.2],
    ])[1],
    '+200 g since 27 Dec 2026',
  );
});

test('only a weight from the day of birth is a birth weight', () => {
  assert.deepEqual(
    changesOf([
      [1, 3.3],
      [3, 3.2],
    ]),
    ['', '−100 g since 9 Oct'],
  );
});
