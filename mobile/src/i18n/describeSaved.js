import { describeEntry } from './describeEntry.js';

/** What the editor has just stored, and on which day. */
export function describeSaved({ entry, wasNew }, t, format) {
  const what = describeEntry({ entry }, t, format).title;
  const when = format.dayAndTime(entry.started_at, Date.now());
  return wasNew ? t('entry.added', { what, when }) : t('entry.saved', { what, when });
}
