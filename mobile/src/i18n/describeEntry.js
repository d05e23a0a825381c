import { DETAIL_FIELDS, descriptionOf, endIsLength, hasUnknownDetail } from '@baby-log/core';
import { hasSides, shownLength } from '../domain/lengths.js';

/** Parts of a line of detail, without those that are empty. */
const inOneLine = (parts) => parts.filter(Boolean).join(' · ');

const asTyped = (text) => text?.replace(/\s+/g, ' ').trim();

function lengthWords(entry, t, format) {
  const side = (name, seconds) =>
    seconds > 0 && t(`row.${name}`, { duration: format.duration(seconds * 1000) });
  if (hasSides(entry)) {
    return inOneLine([side('left', entry.left_seconds), side('right', entry.right_seconds)]);
  }
  if (!entry.ended_at) return null;
  const duration = format.duration(shownLength(entry));
  if (endIsLength(entry)) return duration;
  return inOneLine([duration, t('entry.until', { time: format.time(entry.ended_at) })]);
}

/** One detail of an entry in words, if it has it. 'ended_at' gives its length, side by side if timed. */
export function describeDetail(entry, field, t, format) {
  if (field === 'ended_at') return lengthWords(entry, t, format);
  const value = entry[field] ?? null;
  // The milk stands in for the kind, and the sides are part of the length.
  if (value === null || field === 'milk' || field.endsWith('_seconds')) return null;
  if (typeof value === 'string') return asTyped(value);
  const amount = format.quantity(field, value);
  return descriptionOf(entry).labels[field] === 'top_up' ? t('row.topUp', { amount }) : amount;
}

function kindWords(entry, { kind, kindField, isKnown, isTitle }, t) {
  // A newer version's type or kind has no words here, so its own name has to do.
  if (!isKnown) return (entry[kindField] ?? entry.type).replaceAll('_', ' ');
  if (!kind || isTitle || hasSides(entry)) return null;
  return t([`kinds.${entry.milk}`, `kinds.${kind}`]);
}

/** What a row says of a sleep beyond its length: that it has no end, or how midnight divides it. */
function sleepWords({ entry, isStale, overnight, endedBy }, t, format) {
  return [
    !entry.ended_at && t(isStale ? 'entry.needsEnd' : 'entry.asleep'),
    overnight && t(overnight.beganEarlier ? 'entry.fromDayBefore' : 'row.intoNextDay'),
    overnight && t('row.dayShare', { duration: format.duration(overnight.shareMs) }),
    endedBy && t('row.endedBy', { name: endedBy }),
  ];
}

/**
 * The `title`, `detail`, `icon` and `tone` of a timeline's row, or of just `{ entry }`. `endedBy`
 * is the name of a sleep's ender, where that is worth saying.
 */
export function describeEntry(row, t, format) {
  // While a timer runs its stored minutes are out of date, and Home shows the true ones.
  const entry = row.isTiming
    ? { ...row.entry, left_seconds: null, right_seconds: null }
    : row.entry;
  const description = descriptionOf(entry);
  // An entry may hold more than its kind has a place for today, such as solids in ml.
  const fields = new Set([
    description.side && 'ended_at',
    ...description.details,
    ...DETAIL_FIELDS,
  ]);
  return {
    icon: description.icon,
    tone: description.tone,
    title: t(description.titleKey),
    detail: inOneLine([
      kindWords(entry, description, t),
      row.isTiming && t(`row.timer.${entry.timer}`),
      ...[...fields].map((field) => field && describeDetail(entry, field, t, format)),
      ...(entry.type === 'sleep' ? sleepWords(row, t, format) : []),
      asTyped(entry.note),
      (!description.isKnown || hasUnknownDetail('entries', entry)) && t('row.updateForMore'),
    ]),
  };
}
