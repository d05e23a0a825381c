import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import Page from '../components/Page';
import PeriodStepper from '../components/reports/PeriodStepper';
import ReportCard from '../components/reports/ReportCard';
import Segments from '../components/Segments';
import PartialLog from '../components/status/PartialLog';
import { FIGURES, PERIODS } from '../domain/report';
import useStanding from '../hooks/account/useStanding';
import useReport from '../hooks/useReport';
import { space } from '../theme';

export default function ReportsScreen() {
  const { t } = useTranslation();
  const { report, period, choosePeriod, step, jump } = useReport();
  const header = <Header title={t('tabs.reports')} />;
  if (!useStanding().isWhole) {
    return (
      <Page header={header}>
        <PartialLog message={t('sync.partial.reports')} />
      </Page>
    );
  }

  return (
    <Page header={header}>
      <View style={styles.controls}>
        <Segments
          label={t('reports.period')}
          options={Object.keys(PERIODS).map((value) => ({
            value,
            label: t(`reports.periods.${value}`),
            testID: `report-${value}`,
          }))}
          value={period}
          onChange={choosePeriod}
        />
        {report && (
          <PeriodStepper
            days={report.days}
            hasEarlier={report.hasEarlier}
            hasLater={report.hasLater}
            firstDay={report.firstDay}
            onJump={jump}
            onStep={step}
          />
        )}
      </View>
      {report && FIGURES.map((name) => <ReportCard key={name} figure={name} report={report} />)}
      {report === null && (
        <EmptyState
          icon="bar-chart-outline"
          title={t('reports.emptyTitle')}
          message={t('reports.emptyMessage')}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm },
});
