import { toDateText } from '../domain/calendar.js';
import { MEASURES } from '../domain/growth.js';
import { inUnit, unitOf } from '../domain/units.js';

const QUANTITIES = {
  volumeMl: 'amount_ml',
  pumpedMl: 'amount_ml',
  highestTemperatureC: 'temperature_c',
};
const isDuration = (column) => column.endsWith('Ms');

/** A column's heading. That of a quantity has its unit, which its cells then do without. */
export const columnHeading = (column, t, format) =>
  t(`pattern.columns.${column}`, { unit: QUANTITIES[column] && format.unit(QUANTITIES[column]) });

export function cellText(column, value, format) {
  if (isDuration(column)) return format.duration(value);
  const field = QUANTITIES[column];
  return format.number(
    field ? inUnit(value, unitOf(field, format.units)) : Math.round(value * 10) / 10,
  );
}

/** A day's or the average's figures in these `columns`, each named. A figure of nothing is left out. */
export const describeFigures = (figures, columns, t, format) =>
  columns
    .filter((column) => figures[column] > 0)
    .map((column) => {
      const [field, figure] = [QUANTITIES[column], figures[column]];
      const value = field ? format.quantity(field, figure) : cellText(column, figure, format);
      return t(`pattern.figures.${column}`, { value });
    });

const dayName = ({ day, isToday }, t, format) =>
  isToday ? t('reports.todaySoFar') : format.fullDay(day);

/** A row of the table in one line. */
export const describeLine = (name, figures, columns, t, format) =>
  t('pattern.line', {
    name,
    words: describeFigures(figures, columns, t, format).join(', ') || t('pattern.nothing'),
  });

export const describeDay = (day, columns, t, format) =>
  describeLine(dayName(day, t, format), day, columns, t, format);

/** A row of the chart, for a screen reader. */
export function describeHours(day, t, format) {
  const span = ({ start, end }) =>
    t('pattern.span', { from: format.time(start), to: format.time(end) });
  const parts = Object.entries({
    sleeps: day.sleeps.map(span),
    feeds: day.feedTimes.map(format.time),
    solids: day.solidsTimes.map(format.time),
  })
    .filter(([, times]) => times.length > 0)
    .map(([name, times]) => t(`pattern.spoken.${name}`, { times: times.join(', ') }));
  const words = parts.join(' ') || t('pattern.noSleepOrFeed');
  return t('pattern.line', { name: dayName(day, t, format), words });
}

function describeMedicine(doses, t, format) {
  const { medicine_name, dose } = doses[0];
  const [first, last] = [doses[0], doses.at(-1)].map(({ started_at }) =>
    t('time.dayAndTime', { day: format.monthAndDay(started_at), time: format.time(started_at) }),
  );
  return t('pattern.line', {
    name: [medicine_name ?? t('kinds.medicine'), dose].filter(Boolean).join(' '),
    words: doses.length > 1 ? t('pattern.share.doses', { n: doses.length, first, last }) : last,
  });
}

function describeLatest({ name, field }, measurements, t, format) {
  const latest = measurements.find((measurement) => measurement[field] !== null);
  if (!latest) return [];
  const reading = {
    value: format.quantity(field, latest[field]),
    date: format.date(latest.measured_on),
  };
  return t('pattern.line', {
    name: t(`growth.measures.${name}`),
    words: t('growth.reading', reading),
  });
}

/**
 * A `patternOf` and the `measurements`, newest first, as a message. A chat's letters differ in width,
 * so it is made of lines and not of columns. It may be read days later, so every day has its date.
 */
export function describePattern({ pattern, baby, measurements }, t, format) {
  const { columns, average, fullDays, usualAwakeMs, medicines } = pattern;
  const days = pattern.days.filter((day) => day.isCounted).reverse();
  const [from, to] = [days.at(-1) ?? pattern.days.at(-1), pattern.days.at(-1)].map(({ day }) =>
    format.date(toDateText(day)),
  );
  const dayLine = (day) => {
    const date = format.fullDay(day.day);
    const name = day.isToday ? t('pattern.share.soFar', { date }) : date;
    return describeLine(name, day, columns, t, format);
  };
  const titled = (title, lines) => (lines.length > 0 ? [title, ...lines] : []);
  const averageName = t('pattern.averageOf', { days: format.count('fullDays', fullDays) });

  return [
    [
      t('pattern.share.baby', { name: baby.name, born: format.date(baby.birth_date) }),
      from === to ? to : t('reports.range', { from, to }),
    ],
    [
      fullDays > 0 && describeLine(averageName, average, columns, t, format),
      usualAwakeMs && t('pattern.usuallyAwake', { duration: format.duration(usualAwakeMs) }),
    ].filter(Boolean),
    days.map(dayLine),
    titled(
      t('pattern.share.medicines'),
      medicines.map((doses) => describeMedicine(doses, t, format)),
    ),
    titled(
      t('pattern.share.measurements'),
      MEASURES.flatMap((measure) => describeLatest(measure, measurements, t, format)),
    ),
  ]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
