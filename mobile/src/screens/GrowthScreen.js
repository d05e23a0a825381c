import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import GrowthCard from '../components/growth/GrowthCard';
import MeasurementRow from '../components/growth/MeasurementRow';
import Header from '../components/Header';
import Notice from '../components/Notice';
import Page from '../components/Page';
import Section from '../components/Section';
import PartialLog from '../components/status/PartialLog';
import PartialLogNotice from '../components/status/PartialLogNotice';
import ThemedText from '../components/ThemedText';
import useStanding from '../hooks/account/useStanding';
import useChildName from '../hooks/useChildName';
import useGrowth from '../hooks/useGrowth';

export default function GrowthScreen({ navigation }) {
  const { t } = useTranslation();
  const childName = useChildName();
  const growth = useGrowth();
  const { isWhole } = useStanding();
  const isEmpty = growth?.measurements.length === 0;

  return (
    <Page header={<Header title={t('tabs.growth')} subtitle={childName} />}>
      {isEmpty && !isWhole && <PartialLog message={t('sync.partial.growth')} />}
      {!isEmpty && <PartialLogNotice />}
      {isEmpty && isWhole && (
        <EmptyState
          icon="trending-up-outline"
          title={t('growth.emptyTitle')}
          message={t('growth.emptyMessage')}
        />
      )}
      {growth && (
        <Button
          icon="add"
          label={t('growth.add')}
          testID="add-measurement"
          onPress={() => navigation.navigate('Measurement')}
        />
      )}
      {growth && !growth.hasTables && <Notice message={t('growth.noTables')} />}
      {growth && !isEmpty && (
        <>
          {growth.charts.map((chart) => (
            <GrowthCard key={chart.name} chart={chart} changes={growth.changes} />
          ))}
          <Section title={t('growth.measurements')}>
            {growth.measurements.map((measurement) => (
              <MeasurementRow
                key={measurement.id}
                measurement={measurement}
                change={growth.changes.get(measurement.id)}
                isBeforeBirth={measurement.measured_on < growth.birthDate}
              />
            ))}
          </Section>
          {growth.hasTables && (
            <ThemedText variant="caption" tone="quiet" centred>
              {t('growth.credit')}
            </ThemedText>
          )}
        </>
      )}
    </Page>
  );
}
