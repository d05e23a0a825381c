import { HOUR_MS } from '@baby-log/core';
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
  brief: (ms) => (ms / HOUR_MS).toFixed(1),
  unitKey: 'reports.inHours',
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

/** Why a day's longest sleep may outgrow its total, or be no sleep's final length yet. */
function explainLongest(longest, t, format) {
  if (!longest) return [t('reports.noneEnded')];
  const { isRunning, beforeMidnightMs } = longest;
  return [
    isRunning && t('reports.stillAsleep'),
    beforeMidnightMs > 0 &&
      t('reports.beforeMidnight', { duration: format.duration(beforeMidnightMs) }),
  ];
}

/** One figure of a report. Over several days it is their average, above a bar for each. */
export default function ReportCard({ figure, report }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone, word, brief, unitKey } = LOOKS[figure];
  const { days, average, fullDayAverage, longest, feedsWithoutAmount } = report;
  const isOneDay = days.length === 1;

  const notes = {
    longestSleepMs: isOneDay ? explainLongest(longest, t, format) : t('reports.countsWhole'),
    nightFeeds: t('reports.nightHours'),
    volumeMl:
      feedsWithoutAmount > 0 &&
      t('reports.withoutAmount', { feeds: format.count('feeds', feedsWithoutAmount) }),
  };
  const [value, ofFullDays] = [average[figure], fullDayAverage[figure]].map((mean) =>
    mean === null ? null : word(mean, format, t),
  );

  function spokenValue(day) {
    if (!day.isCounted) return t('reports.beforeFirstEntry');
    const said = day[figure] === null ? t('reports.noSleepEnded') : word(day[figure], format, t);
    return day.isToday ? t('reports.valueSoFar', { value: said }) : said;
  }

  const toBar = (day) => ({
    value: day[figure] ?? 0,
    text: hasFigure(day, figure) ? brief(day[figure], format) : NO_VALUE,
    label: day.isToday ? t('time.today') : format.weekday(day.day),
    isGrowing: day.isToday,
    spoken: t('reports.bar', { day: format.monthAndDay(day.day), value: spokenValue(day) }),
  });

  return (
    <FigureCard
      testID={`report-${figure}`}
      icon={icon}
      tone={tone}
      label={t(`reports.figures.${figure}`)}
      value={value ?? NO_VALUE}
      valueID={`figure-${figure}`}
      details={[
        ofFullDays && ofFullDays !== value && t('reports.fullDays', { value: ofFullDays }),
        notes[figure],
      ].flat()}
    >
      {!isOneDay && <BarChart tone={tone} unit={unitKey && t(unitKey)} bars={days.map(toBar)} />}
    </FigureCard>
  );
}
