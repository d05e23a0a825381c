import { changeOfKind, descriptionOf } from '@baby-log/core';
import { isDose, recentMedicines } from './medicine.js';
import { isNursing, startTimer } from './nursing.js';

const MOST_MEDICINES = 4;
// A kind that says nothing without a figure opens the editor on that field.
const ASKS_FOR = { temperature: 'temperature_c' };

function feedChips(entry, { bottle = {}, isTimed }) {
  return descriptionOf(entry).choices.map((kind) => {
    const timer = isTimed && isNursing({ ...entry, feed_kind: kind }) && startTimer(entry);
    return { id: kind, kind, values: kind === 'bottle' ? bottle : { ...timer } };
  });
}

function otherChips(entry, { others = [] }) {
  const medicines = recentMedicines(others, Date.parse(entry.started_at))
    .slice(0, MOST_MEDICINES)
    .map(({ last: { medicine_name, dose }, count }, at) => ({
      id: `medicine-${at}`,
      kind: 'medicine',
      values: { medicine_name, dose },
      uses: count,
    }));
  const kinds = descriptionOf(entry).choices.map((kind) => {
    const uses = others.filter(
      (other) => other.other_kind === kind && !(isDose(other) && other.medicine_name),
    );
    const amount_ml = uses.find((other) => other.amount_ml > 0)?.amount_ml;
    const values = amount_ml ? { amount_ml } : {};
    return { id: kind, kind, values, asksFor: ASKS_FOR[kind], uses: uses.length };
  });
  return [...medicines, ...kinds].sort((a, b) => b.uses - a.uses);
}

/**
 * The one-tap details for a tap's new `entry`, as `{ id, kind, values, asksFor? }`. `habits` are
 * those of `readHabits`, and `isTimed`. Other's chips come most used first; the rest keep their
 * places, for a thumb in the dark.
 */
export function chipsFor(entry, habits) {
  if (entry.type === 'feed') return feedChips(entry, habits);
  if (entry.type === 'other') return otherChips(entry, habits);
  return descriptionOf(entry).choices.map((kind) => ({ id: kind, kind, values: {} }));
}

/** The changes that a `chip` makes. What the `previous` one gave goes again. */
export const changesOfChip = (entry, chip, previous) => ({
  ...Object.fromEntries(Object.keys(previous?.values ?? {}).map((field) => [field, null])),
  ...changeOfKind(entry, chip.kind),
  ...chip.values,
});
