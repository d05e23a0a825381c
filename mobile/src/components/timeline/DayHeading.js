import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayOf } from '../../domain/calendar';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import { describeTotals } from '../../i18n/describeTotals';
import { space } from '../../theme';
import DottedList from '../DottedList';
import SectionLabel from '../SectionLabel';

function DayHeading({ day, totals }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow(dayOf);
  const figures = totals ? describeTotals(totals, t, format) : [];

  return (
    <View style={styles.heading}>
      <SectionLabel>{format.day(day, today)}</SectionLabel>
      {figures.length > 0 && <DottedList parts={figures} testID="day-totals" />}
    </View>
  );
}

export default memo(DayHeading);

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs, gap: 2 },
});
