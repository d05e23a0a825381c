import { describeEntry } from './describeEntry.js';
import { describeMeasurement } from './describeMeasurement.js';

const LINES = {
  entries(entry, differing, { t, format, now }) {
    const shown = differing.includes('note') ? entry : { ...entry, note: null };
    const { title, detail } = describeEntry({ entry: shown }, t, format);
    const when = differing.includes('started_at') && format.dayAndTime(entry.started_at, now);
    return [title, when, detail];
  },
  measurements: (measurement, differing, { t, format }) => [
    describeMeasurement(measurement, t, format),
    differing.includes('measured_on') && format.date(measurement.measured_on),
  ],
  babies: (baby, differing, { t, format }) => [
    baby.name,
    differing.includes('birth_date') && t('versions.born', { date: format.date(baby.birth_date) }),
    differing.includes('sex') && t(`profile.sexes.${baby.sex}`),
    differing.includes('due_date') &&
      baby.due_date &&
      t('versions.due', { date: format.date(baby.due_date) }),
  ],
};

/** The `title` and `detail` that tell one version of a record from another, by their `differing` fields. */
export function describeVersion(kind, record, differing, words) {
  const [title, ...details] = LINES[kind](record, differing, words).filter(Boolean);
  return { title, detail: details.join('\n') };
}
