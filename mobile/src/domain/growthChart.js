import { NEWBORN_DAYS } from './growth.js';
import { CURVES, valueAtZ } from './percentiles.js';
import { UNITS } from './units.js';

// WHO's own month.
const DAYS_IN_A_MONTH = 30.4375;
// Here the standard turns from lying length to standing height, and drops 0.7 cm.
const FIRST_STANDING_DAY = 731;
const CURVE_SEGMENTS = 120;
const MOST_TICKS = 6;
const VALUE_STEPS = [1, 2, 5, 10, 20, 50];
// An age axis: the `days` in its unit, the `least` that it spans, and the `steps` between its ticks.
const IN_MONTHS = {
  name: 'months',
  days: DAYS_IN_A_MONTH,
  least: 3,
  steps: [1, 2, 3, 6, 12, 24, 60],
};
// A newborn is weighed every few days, which on a scale of months is one blot.
const IN_DAYS = { name: 'days', days: 1, least: 14, steps: [7] };

/** Round numbers that reach from `low` to `high`, by the smallest of `steps` that takes few enough. */
function ticksOver(low, high, steps) {
  const intervals = (step) => Math.ceil(high / step) - Math.floor(low / step);
  const step = steps.find((each) => intervals(each) <= MOST_TICKS) ?? steps.at(-1);
  const first = Math.floor(low / step);
  return Array.from({ length: intervals(step) + 1 }, (_, index) => (first + index) * step);
}

function daysToDraw(lastDay) {
  const evenly = Array.from({ length: CURVE_SEGMENTS + 1 }, (_, index) =>
    Math.round((index * lastDay) / CURVE_SEGMENTS),
  );
  const days = new Set([...evenly, FIRST_STANDING_DAY - 1, FIRST_STANDING_DAY]);
  return [...days].filter((day) => day <= lastDay).sort((a, b) => a - b);
}

/**
 * What a chart draws of a `growthOf`, as `{ x, y }` in `ageUnit` and in `unit`: its `curves`, the
 * baby's `dots`, and the ticks of both axes, whose ends are the chart's edges. `null` with nothing to draw.
 */
export function plotGrowth({ table, points }, unit) {
  const isNewborn = points.length > 0 && points.every(({ ageDays }) => ageDays <= NEWBORN_DAYS);
  const axis = isNewborn ? IN_DAYS : IN_MONTHS;
  const place = (ageDays, value) => ({
    x: ageDays / axis.days,
    y: value / UNITS[unit].metric,
  });
  // A birth date corrected later can leave a measurement before it.
  const dots = points
    .filter(({ ageDays }) => ageDays >= 0)
    .map(({ id, ageDays, value }) => ({ id, ...place(ageDays, value) }));
  if (dots.length === 0 && table.length === 0) return null;

  const xTicks = ticksOver(0, Math.max(axis.least, ...dots.map(({ x }) => x)), axis.steps);
  const days = daysToDraw(Math.min(table.length - 1, Math.floor(xTicks.at(-1) * axis.days)));
  const curves = (table.length > 0 ? CURVES : []).map(({ percentile, z }) => ({
    percentile,
    line: days.map((day) => place(day, valueAtZ(table[day], z))),
  }));

  const heights = [...dots, ...curves.flatMap(({ line }) => line)].map(({ y }) => y);
  // The margin keeps a dot off the edge, and gives a lone one an axis.
  const yTicks = ticksOver(Math.min(...heights) * 0.99, Math.max(...heights) * 1.01, VALUE_STEPS);
  return { curves, dots, xTicks, yTicks, ageUnit: axis.name };
}
