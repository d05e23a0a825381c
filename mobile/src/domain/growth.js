import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { fromDateText } from './calendar.js';
import { percentileOf } from './percentiles.js';

/** What is measured: its field in a record, and its table among WHO's. */
export const MEASURES = [
  { name: 'weight', field: 'weight_kg', standard: 'weight' },
  { name: 'height', field: 'height_cm', standard: 'length' },
  { name: 'head', field: 'head_cm', standard: 'head' },
];

/** WHO counts the day of birth as day 0. */
const ageInDays = (birthDate, date) =>
  differenceInCalendarDays(fromDateText(date), fromDateText(birthDate));

/**
 * One measure of a baby over time. `measurements` are newest first, and so are the `points`. A point
 * has a `percentile` of `null` where the `table` has no row for its age, or there are no `tables`.
 */
export function growthOf({ field, standard }, measurements, baby, tables) {
  const table = tables?.[standard][baby.sex] ?? [];
  const points = measurements
    .filter((measurement) => measurement[field] !== null)
    .map(({ id, measured_on, [field]: value }) => {
      const ageDays = ageInDays(baby.birth_date, measured_on);
      const percentile = table[ageDays] ? percentileOf(table[ageDays], value) : null;
      return { id, date: measured_on, ageDays, value, percentile };
    });
  return { table, points };
}
