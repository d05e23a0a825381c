import { DAY_MS, HOUR_MS, spelling } from '@baby-log/core';
import { dayOf, isFuture, shiftDay } from './calendar.js';

// The app gives no dosing advice. These rules only say which logged doses are worth a second look.
// All take `entries` newest first.

/** How far back a medicine is offered again. */
export const RECENT_MEDICINE_MS = 30 * DAY_MS;
/** How far back a family's own rhythm of a medicine is read. */
export const RHYTHM_MS = 7 * DAY_MS;
const RHYTHM_DOSES = 3;
const LEAST_GAP_MS = 4 * HOUR_MS;
const DAILY_AFTER_DAYS = 3;
const FEVER_C = 38;

export const isDose = (entry) => entry.type === 'other' && entry.other_kind === 'medicine';

/** A dose's medicine as it is compared. It is empty for all that have no name. */
export const medicineOf = (dose) => spelling(dose.medicine_name ?? '');

const timeOf = (entry) => Date.parse(entry.started_at);

const gapBetween = (a, b) => Math.abs(timeOf(a) - timeOf(b));

const dosesSince = (entries, from) =>
  entries.filter((entry) => isDose(entry) && timeOf(entry) > from);

/** The doses of each medicine. */
export function byMedicine(doses) {
  const medicines = new Map(doses.map((dose) => [medicineOf(dose), []]));
  for (const dose of doses) medicines.get(medicineOf(dose)).push(dose);
  return [...medicines.values()];
}

/** Doses that a partner's fast clock put in the future go apart, so that they hide no earlier one. */
const givenThenAhead = (doses, now) =>
  [false, true].map((isAhead) =>
    doses.filter((dose) => isFuture(dose.started_at, now) === isAhead),
  );

/**
 * Each medicine of the last 24 hours, and each daily one that is yet to be given today, as its
 * `last` dose and the count of `today`'s.
 */
export function currentMedicines(entries, now) {
  const today = dayOf(now);
  const countOn = (doses, day) => doses.filter((dose) => dayOf(timeOf(dose)) === day).length;
  const daysBefore = Array.from({ length: DAILY_AFTER_DAYS }, (_, at) => shiftDay(today, -1 - at));
  return givenThenAhead(entries.filter(isDose), now)
    .flatMap(byMedicine)
    .filter(
      (doses) => timeOf(doses[0]) > now - DAY_MS || daysBefore.every((day) => countOn(doses, day)),
    )
    .map((doses) => ({ last: doses[0], today: countOn(doses, today) }));
}

/** The named medicines of the last 30 days, as `{ last, count }`. `count` is of doses `since`. */
export const recentMedicines = (entries, now, since = now - RECENT_MEDICINE_MS) =>
  byMedicine(dosesSince(entries, now - RECENT_MEDICINE_MS).filter(medicineOf))
    .map((doses) => ({ last: doses[0], count: dosesSince(doses, since).length }))
    .sort((a, b) => b.count - a.count);

/** A name that contains another may be the same medicine, and so may a dose with no name. */
const mayBeSame = (a, b) =>
  medicineOf(a).includes(medicineOf(b)) || medicineOf(b).includes(medicineOf(a));

/** The nearest other dose within 24 hours that may be of the same medicine. */
export function previousDose(dose, entries) {
  return givenThenAhead(dosesSince(entries, timeOf(dose) - DAY_MS), timeOf(dose))
    .flat()
    .find((other) => other.id !== dose.id && mayBeSame(dose, other));
}

function median(numbers) {
  const sorted = [...numbers].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** Whether a dose that is `gap` from another comes about as the family has been giving its medicine. */
function fitsRhythm(dose, gap, entries) {
  const times = dosesSince(entries, timeOf(dose) - RHYTHM_MS)
    .filter((other) => other.id !== dose.id && medicineOf(other) && mayBeSame(dose, other))
    .map(timeOf)
    .filter((time) => time < timeOf(dose));
  if (times.length < RHYTHM_DOSES || gap <= LEAST_GAP_MS) return false;
  return 3 * gap >= 2 * median(times.slice(1).map((time, at) => times[at] - time));
}

/** The dose that this one repeats out of the family's rhythm, which is worth a warning. */
export function repeatedDose(dose, entries) {
  const other = previousDose(dose, entries);
  return other && !fitsRhythm(dose, gapBetween(dose, other), entries) ? other : undefined;
}

/**
 * Each dose of the last 24 hours that repeats an earlier one, as `[dose, earlier]`, the closest first.
 * One that was hours from the other is old news once the next has been given.
 */
export function repeatsOfDay(entries, now) {
  const [doses] = givenThenAhead(entries.filter(isDose), now);
  const isLast = (dose) => doses.find((other) => medicineOf(other) === medicineOf(dose)) === dose;
  return dosesSince(doses, now - DAY_MS)
    .map((dose, at) => [dose, repeatedDose(dose, doses.slice(at + 1))])
    .filter(
      ([dose, earlier]) => earlier && (isLast(dose) || gapBetween(dose, earlier) <= LEAST_GAP_MS),
    )
    .sort((a, b) => gapBetween(...a) - gapBetween(...b));
}

/** Names a repeat by its two doses, in either order. */
export const idOfRepeat = (pair) =>
  pair
    .map(({ id }) => id)
    .sort()
    .join();

/** The temperatures of the last 24 hours, if one of them was a fever. */
export function feverOf(entries, now) {
  const readings = entries.filter(
    (entry) =>
      entry.temperature_c && timeOf(entry) > now - DAY_MS && !isFuture(entry.started_at, now),
  );
  return readings.some((entry) => entry.temperature_c >= FEVER_C) ? readings : [];
}
