import { DAY_MS, spelling } from '@baby-log/core';
import { isFuture } from './calendar.js';

const RECENT_MS = 30 * DAY_MS;

export const isDose = (entry) => entry.type === 'other' && entry.other_kind === 'medicine';

const nameOf = (dose) => spelling(dose.medicine_name ?? '');

const dosesSince = (entries, from) =>
  entries.filter((entry) => isDose(entry) && Date.parse(entry.started_at) > from);

/** Doses, newest first, as each medicine's `{ last, count }`. Those with no name count as one. */
function byMedicine(doses) {
  const medicines = new Map();
  for (const dose of doses) {
    const { last = dose, count = 0 } = medicines.get(nameOf(dose)) ?? {};
    medicines.set(nameOf(dose), { last, count: count + 1 });
  }
  return [...medicines.values()];
}

/** Doses that a partner's fast clock put in the future go apart, so that they hide no earlier one. */
const givenThenAhead = (doses, now) =>
  [false, true].map((isAhead) =>
    doses.filter((dose) => isFuture(dose.started_at, now) === isAhead),
  );

/** Each medicine of the last 24 hours, as `{ last, count }`. `entries` are newest first. */
export const medicinesOfDay = (entries, now) =>
  givenThenAhead(dosesSince(entries, now - DAY_MS), now).flatMap(byMedicine);

/** The named medicines of the last 30 days, as `{ last, count }`, the most used first. */
export const recentMedicines = (entries, now) =>
  byMedicine(dosesSince(entries, now - RECENT_MS).filter(nameOf)).sort((a, b) => b.count - a.count);

/** The last other dose within 24 hours that may be of the same medicine. One with no name may be any. */
export function repeatedDose(dose, entries) {
  const at = Date.parse(dose.started_at);
  const mayBeSame = (other) => !nameOf(dose) || !nameOf(other) || nameOf(other) === nameOf(dose);
  return givenThenAhead(dosesSince(entries, at - DAY_MS), at)
    .flat()
    .find((other) => other.id !== dose.id && mayBeSame(other));
}
