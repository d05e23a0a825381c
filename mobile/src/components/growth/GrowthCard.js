import { useTranslation } from 'react-i18next';
import { plotGrowth } from '../../domain/growthChart';
import { unitOf } from '../../domain/units';
import useFormat from '../../hooks/useFormat';
import FigureCard from '../FigureCard';
import GrowthChart from './GrowthChart';

const ICONS = { weight: 'scale-outline', height: 'resize-outline', head: 'happy-outline' };

/** One measure: the percentile of its latest value, above its chart. */
export default function GrowthCard({ chart }) {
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
  const details = [
    reading,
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
      value={percentile}
      valueID={`percentile-${name}`}
      details={details}
    >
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
