import { useTranslation } from 'react-i18next';
import { hasFigure } from '../../domain/report';
import { inUnit, unitOf } from '../../domain/units';
import useFormat from '../../hooks/useFormat';
import FigureCard from '../FigureCard';
import { TYPE_ICONS } from '../Icon';
import BarChart from './BarChart';

const NO_VALUE = '–';

// `word` gives a figure in full, and `brief` in the room above a bar.
const duration = {
  tone: 'sleep',
  word: (ms, format) => format.duration(ms),
  // The minutes go on a line of their own.
  brief: (ms, format) => format.duration(ms).replace(/ (?=\d)/, '\n'),
};
const LOOKS = {
  sleepMs: { ...duration, icon: TYPE_ICONS.sleep },
  longestSleepMs: { ...duration, icon: 'bed-outline' },
  nightFeeds: {
    icon: 'cloudy-night-outline',
    tone: 'feed',
    word: (n, _, t) => t('reports.times', { n: Math.round(n * 10) / 10 }),
    brief: (n) => String(n),
  },
  volumeMl: {
    icon: TYPE_ICONS.feed,
    tone: 'feed',
    word: (ml, format) => format.quantity('amount_ml', ml),
    brief: (ml, format) => format.number(inUnit(ml, unitOf('amount_ml', format.units))),
  },
};

/** One figure of a report. Over several days it is their average, above a bar for each. */
export default function ReportCard({ figure, report }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone, word, brief } = LOOKS[figure];
  const { days, countedDays, average, feedsWithoutAmount } = report;
  const isOneDay = days.length === 1;

  const notes = {
    longestSleepMs: t('reports.countsAtEnd'),
    nightFeeds: t('reports.nightHours'),
    volumeMl:
      feedsWithoutAmount > 0 &&
      t('reports.withoutAmount', { feeds: format.count('feeds', feedsWithoutAmount) }),
  };
  const hasAverage = average[figure] !== null;
  const hasToday = days.some((day) => day.isToday && hasFigure(day, figure));
  const averageNote = t(hasToday ? 'reports.averageSoFar' : 'reports.average', {
    days: format.count('days', countedDays[figure]),
  });

  function spokenValue(day) {
    if (!day.isCounted) return t('reports.beforeFirstEntry');
    const value = day[figure] === null ? t('reports.noSleepEnded') : word(day[figure], format, t);
    return day.isToday ? t('reports.valueSoFar', { value }) : value;
  }

  const toBar = (day) => ({
    value: day[figure] ?? 0,
    text: hasFigure(day, figure) ? brief(day[figure], format) : NO_VALUE,
    label: format.weekday(day.day),
    mark: day.isToday && t('reports.soFar'),
    spoken: t('reports.bar', { day: format.monthAndDay(day.day), value: spokenValue(day) }),
  });

  return (
    <FigureCard
      testID={`report-${figure}`}
      icon={icon}
      tone={tone}
      label={t(`reports.figures.${figure}`)}
      value={hasAverage ? word(average[figure], format, t) : NO_VALUE}
      valueID={`figure-${figure}`}
      details={[!isOneDay && hasAverage && averageNote, notes[figure]]}
    >
      {!isOneDay && <BarChart tone={tone} bars={days.map(toBar)} />}
    </FigureCard>
  );
}
