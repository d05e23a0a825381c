import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import IconButton from '../components/IconButton';
import Page from '../components/Page';
import Pattern from '../components/reports/Pattern';
import PeriodStepper from '../components/reports/PeriodStepper';
import Report from '../components/reports/Report';
import Segments from '../components/Segments';
import PartialLog from '../components/status/PartialLog';
import PartialLogNotice from '../components/status/PartialLogNotice';
import { PERIODS } from '../domain/report';
import useStanding from '../hooks/account/useStanding';
import useChildName from '../hooks/useChildName';
import useReport from '../hooks/useReport';
import useSharePattern from '../hooks/useSharePattern';
import { space } from '../theme';

export default function ReportsScreen() {
  const { t } = useTranslation();
  const { report, pattern, isEmpty, period, choosePeriod, step, jump } = useReport();
  const childName = useChildName();
  const share = useSharePattern(pattern);
  const { isWhole } = useStanding();
  const header = (
    <Header title={t('tabs.reports')} subtitle={childName}>
      {isWhole && pattern && (
        <IconButton
          icon="share-outline"
          tone="accent"
          label={t('pattern.share.label')}
          testID="share-pattern"
          onPress={share}
        />
      )}
    </Header>
  );
  if (!isWhole) {
    return (
      <Page header={header}>
        <PartialLog message={t('sync.partial.reports')} />
      </Page>
    );
  }

  return (
    <Page header={header}>
      <PartialLogNotice />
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
      {report && <Report report={report} />}
      {pattern && <Pattern pattern={pattern} />}
      {isEmpty && (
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
