import { ageAt, ageInDays } from './age.js';
import { fromDateText } from './calendar.js';
import { percentileOf } from './percentiles.js';
import { MOST_DAYS_EARLY } from './profile.js';

/** What is measured: its field in a record, and its table among WHO's. */
export const MEASURES = [
  { name: 'weight', field: 'weight_kg', standard: 'weight' },
  { name: 'height', field: 'height_cm', standard: 'length' },
  { name: 'head', field: 'head_cm', standard: 'head' },
];

/** While a midwife watches for the birth weight to be regained. */
export const NEWBORN_DAYS = 28;
const FEWEST_DAYS_EARLY = 21;
const CORRECTED_MONTHS = 24;

/** The days from the due date to `date`, if a baby's age is corrected then, and otherwise `null`. */
function correctedAge({ birth_date, due_date }, date) {
  const early = due_date ? ageInDays(birth_date, due_date) : 0;
  const { months } = ageAt(fromDateText(birth_date), fromDateText(date));
  const isCorrected =
    early >= FEWEST_DAYS_EARLY && early <= MOST_DAYS_EARLY && months < CORRECTED_MONTHS;
  return isCorrected ? ageInDays(due_date, date) : null;
}

/**
 * One measure of a baby over time. `measurements` are newest first, and so are the `points`. A point
 * has a `percentile` of `null` where the `table` has no row for its age, or there are no `tables`.
 * That of a baby born early has another `{ ageDays, percentile }` as `corrected`.
 */
export function growthOf({ field, standard }, measurements, baby, tables) {
  const table = tables?.[standard][baby.sex] ?? [];
  const points = measurements
    .filter((measurement) => measurement[field] !== null)
    .map(({ id, measured_on, [field]: value }) => {
      const at = (ageDays) => ({
        ageDays,
        percentile: table[ageDays] ? percentileOf(table[ageDays], value) : null,
      });
      const correctedDays = correctedAge(baby, measured_on);
      return {
        id,
        date: measured_on,
        value,
        ...at(ageInDays(baby.birth_date, measured_on)),
        corrected: correctedDays === null ? null : at(correctedDays),
      };
    });
  return { table, points };
}

/**
 * How the weight of each of `growthOf`'s `points` has changed, by id: `sinceLast` as `{ kg, date, isSameYear }`,
 * and for a newborn `fromBirth` as `{ kg, share }`. The birth weight is the first of the day of birth.
 */
export function weightChanges(points) {
  const birth = points.findLast(({ ageDays }) => ageDays === 0);
  const changeOf = (point, index) => {
    const last = points[index + 1];
    const isNewborn = birth && index < points.indexOf(birth) && point.ageDays <= NEWBORN_DAYS;
    return {
      // The first weight after the birth's would say one thing twice.
      sinceLast:
        last && !(isNewborn && last === birth)
          ? {
              kg: point.value - last.value,
              date: last.date,
              isSameYear: last.date.slice(0, 4) === point.date.slice(0, 4),
            }
          : null,
      fromBirth: isNewborn
        ? { kg: point.value - birth.value, share: point.value / birth.value - 1 }
        : null,
    };
  };
  return new Map(points.map((point, index) => [point.id, changeOf(point, index)]));
}
