import { useTranslation } from 'react-i18next';
import { NEWBORN_DAYS } from '../../domain/growth';
import { plotGrowth } from '../../domain/growthChart';
import { unitOf } from '../../domain/units';
import useFormat from '../../hooks/useFormat';
import { describeWeightChange } from '../../i18n/describeMeasurement';
import FigureCard from '../FigureCard';
import BothPercentiles from './BothPercentiles';
import GrowthChart from './GrowthChart';

const ICONS = { weight: 'scale-outline', height: 'resize-outline', head: 'happy-outline' };

/** One measure: the percentile of its latest value, above its chart. */
export default function GrowthCard({ chart, changes }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, field, table, points } = chart;
  const [latest] = points;
  const measure = t(`growth.measures.${name}`);
  const plot = plotGrowth(chart, unitOf(field, format.units));

  const hasPercentile = latest !== undefined && latest.percentile !== null;
  const percentile = hasPercentile && format.percentile(latest.percentile);
  const reading = latest
    ? t('growth.reading', {
        value: format.quantity(field, latest.value),
        date: format.date(latest.date),
      })
    : t('growth.notMeasured');
  const isPastTable = table.length > 0 && latest?.ageDays >= table.length;
  const beforeBirth = points.filter(({ ageDays }) => ageDays < 0).length;
  const isBeforeDue = hasPercentile && latest.corrected?.ageDays < 0;
  const isCorrected = hasPercentile && latest.corrected?.ageDays >= 0;
  const lacksBirthWeight =
    latest?.ageDays > 0 &&
    latest.ageDays <= NEWBORN_DAYS &&
    !points.some(({ ageDays }) => ageDays === 0);
  const ofWeight = [
    ...describeWeightChange(changes.get(latest?.id), t, format),
    lacksBirthWeight && t('growth.addBirthWeight'),
  ];
  const details = [
    reading,
    ...(name === 'weight' ? ofWeight : []),
    isBeforeDue && t('growth.beforeDueDate'),
    isPastTable && t('growth.pastTables'),
    beforeBirth > 0 &&
      t('growth.beforeBirth', { measurements: format.count('measurements', beforeBirth) }),
  ];
  const summary = t('growth.chart', {
    measure,
    measurements: format.count('measurements', points.length - beforeBirth),
  });

  return (
    <FigureCard
      testID={`growth-${name}`}
      icon={ICONS[name]}
      label={measure}
      value={!isCorrected && percentile}
      valueID={`percentile-${name}`}
      details={details}
    >
      {isCorrected && <BothPercentiles point={latest} name={name} />}
      {plot && (
        <GrowthChart
          plot={plot}
          unit={format.unit(field)}
          label={[summary, ...details, percentile].filter(Boolean).join(', ')}
          testID={`chart-${name}`}
        />
      )}
    </FigureCard>
  );
}
