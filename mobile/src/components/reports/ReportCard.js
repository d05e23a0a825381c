import { useTranslation } from 'react-i18next';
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
    nightFeeds: t('reports.nightHours'),
    volumeMl:
      feedsWithoutAmount > 0 &&
      t('reports.withoutAmount', { feeds: format.count('feeds', feedsWithoutAmount) }),
  };
  const averageNote = t('reports.average', { days: format.count('days', countedDays) });

  const toBar = ({ day, isCounted, [figure]: value }) => ({
    value,
    text: isCounted ? brief(value, format) : NO_VALUE,
    label: format.weekday(day),
    spoken: t('reports.bar', {
      day: format.monthAndDay(day),
      value: isCounted ? word(value, format, t) : t('reports.beforeFirstEntry'),
    }),
  });

  return (
    <FigureCard
      testID={`report-${figure}`}
      icon={icon}
      tone={tone}
      label={t(`reports.figures.${figure}`)}
      value={countedDays > 0 ? word(average[figure], format, t) : NO_VALUE}
      valueID={`figure-${figure}`}
      details={[!isOneDay && countedDays > 0 && averageNote, notes[figure]]}
    >
      {!isOneDay && <BarChart tone={tone} bars={days.map(toBar)} />}
    </FigureCard>
  );
}
