import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayOf } from '../../domain/calendar';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import { space } from '../../theme';
import SectionLabel from '../SectionLabel';
import ThemedText from '../ThemedText';

export default function DayHeading({ day, totals }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow(dayOf);
  const { feeds, volumeMl, diapers, sleepMs } = totals ?? {};
  const figures = [
    feeds && format.count('feeds', feeds),
    volumeMl && format.quantity('amount_ml', volumeMl),
    diapers && format.count('diapers', diapers),
    sleepMs && t('history.sleepTotal', { duration: format.duration(sleepMs) }),
  ].filter(Boolean);

  return (
    <View style={styles.heading}>
      <SectionLabel>{format.day(day, today)}</SectionLabel>
      {figures.length > 0 && (
        <ThemedText variant="caption" testID="day-totals">
          {figures.join(' · ')}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs, gap: 2 },
});
