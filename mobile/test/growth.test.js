import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Papa from 'papaparse';
import { WHO_FOLDER } from '../../scripts/who/tables.js';
import { fromDateText, shiftDay, toDateText } from '../src/domain/calendar.js';
import { growthOf, MEASURES } from '../src/domain/growth.js';
import { plotGrowth } from '../src/domain/growthChart.js';
import { CURVES, normalCdf, percentileOf, valueAtZ } from '../src/domain/percentiles.js';
import { BABY } from './support/log.js';
import { needsTables, tables } from './support/who.js';

// Clocks change here between the birth and day 90.
process.env.TZ = 'America/New_York';

const [WEIGHT, HEIGHT] = MEASURES;
const PUBLISHED = join(WHO_FOLDER, 'published_percentiles.csv');

/** The growth of a girl with one measurement, taken at `ageDays`. */
function measured(measure, ageDays, value, { sex = 'female', source = tables } = {}) {
  const measured_on = toDateText(shiftDay(fromDateText(BABY.birth_date), ageDays));
  return growthOf(measure, [{ measured_on, [measure.field]: value }], { ...BABY, sex }, source);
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
  for (const ageDays of [0, 91, 92, 400, 1856, 4000]) {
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
