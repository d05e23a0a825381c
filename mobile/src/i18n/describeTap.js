import { descriptionOf } from '@baby-log/core';
import { shownLength } from '../domain/lengths.js';
import { childOfTap } from '../domain/siblings.js';

/** A chip's words: "Formula 120 ml", "Tylenol 2.5 ml", "Bath". */
export function describeChip({ kind, food, values }, t, format) {
  const { medicine_name, dose, milk, amount_ml } = values;
  const name = food ?? medicine_name ?? t(milk ? `kinds.${milk}` : `chips.${kind}`);
  return [name, dose, amount_ml && format.quantity('amount_ml', amount_ml)]
    .filter(Boolean)
    .join(' ');
}

/** What a toast says of the `entry` that a tap has just stored, ended or carried on. */
export function describeTap({ isCarriedOn, isKept, also = {} }, entry, t, format) {
  const { isTitle, titleKey } = descriptionOf(entry);
  if (isKept) return t('home.chipKept');
  if (isCarriedOn) return t('home.carriedOn', { time: format.time(entry.started_at) });
  // Each child's sleep had a length of its own.
  if (entry.type === 'sleep' && entry.ended_at && Object.keys(also).length > 0)
    return t('home.sleepsEnded');
  if (entry.ended_at && (entry.type === 'sleep' || descriptionOf(entry).isNursing)) {
    const duration = format.duration(shownLength(entry));
    return t(entry.type === 'sleep' ? 'home.sleepEnded' : 'home.nursingEnded', { duration });
  }
  if (entry.medicine_name) return t('home.loggedMedicine', { name: entry.medicine_name });
  return isTitle ? t('home.loggedKind', { kind: t(titleKey) }) : t(`home.logged.${entry.type}`);
}

/** A tap's `words`, with whom it was for where Home has several `children`. */
export function namingChildren(words, tap, children, t) {
  if (children.length === 1) return words;
  const names = [childOfTap(tap), ...Object.keys(tap.also ?? {})].map(
    (id) => children.find(({ childId }) => childId === id)?.name,
  );
  return t('home.children.of', { name: names.join(', '), words });
}
