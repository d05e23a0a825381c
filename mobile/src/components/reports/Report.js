import { useTranslation } from 'react-i18next';
import { FIGURES } from '../../domain/report';
import useFormat from '../../hooks/useFormat';
import ThemedText from '../ThemedText';
import ReportCard from './ReportCard';

/** The cards of a day, or of a week under one line that says what their figures are. */
export default function Report({ report }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { days } = report;
  const counted = format.count('days', days.filter((day) => day.isCounted).length);
  return (
    <>
      {days.length > 1 && (
        <ThemedText variant="caption" tone="quiet" centred testID="report-averages">
          {t(days.at(-1).isToday ? 'reports.averageSoFar' : 'reports.average', { days: counted })}
        </ThemedText>
      )}
      {FIGURES.map((name) => (
        <ReportCard key={name} figure={name} report={report} />
      ))}
    </>
  );
}
