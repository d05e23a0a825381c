import { descriptionOf } from '@baby-log/core';
import { shownLength } from '../domain/lengths.js';

const QUANTITIES = ['amount_ml', 'temperature_c'];

/** An entry's details in a few words: "Formula 120 ml", "Tylenol 2.5 ml", "Bath". */
export function nameOfDetails(entry, t, format) {
  const { kind, titleKey } = descriptionOf(entry);
  const milk = entry.milk && t(`kinds.${entry.milk}`);
  const name = entry.medicine_name || milk || t(kind ? `chips.${kind}` : titleKey);
  const quantities = QUANTITIES.map(
    (field) => entry[field] && format.quantity(field, entry[field]),
  );
  return [name, entry.dose, ...quantities].filter(Boolean).join(' ');
}

/** What a toast says of the entry that a tap has just stored or ended. */
export function describeTap(entry, t, format) {
  const { isTitle, titleKey } = descriptionOf(entry);
  if (entry.ended_at) {
    const duration = format.duration(shownLength(entry));
    return t(entry.type === 'sleep' ? 'home.sleepEnded' : 'home.nursingEnded', { duration });
  }
  if (entry.medicine_name) return t('home.loggedMedicine', { name: entry.medicine_name });
  return isTitle ? t('home.loggedKind', { kind: t(titleKey) }) : t(`home.logged.${entry.type}`);
}
