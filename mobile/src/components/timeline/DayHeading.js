import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayOf } from '../../domain/calendar';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import { inOneLine } from '../../i18n/describeEntry';
import { space } from '../../theme';
import SectionLabel from '../SectionLabel';
import ThemedText from '../ThemedText';

/** What went in on one line, and the rest on another. A figure of nothing is left out. */
function describeTotals(totals, t, format) {
  const { feeds, volumeMl, nursingMs, solidsG, pumpedMl, diapers, sleepMs } = totals;
  const diaperKinds = [
    totals.wetDiapers && t('history.wet', { n: totals.wetDiapers }),
    totals.dirtyDiapers && t('history.dirty', { n: totals.dirtyDiapers }),
  ].filter(Boolean);
  const lines = [
    [
      feeds && format.count('feeds', feeds),
      volumeMl && format.quantity('amount_ml', volumeMl),
      nursingMs && t('history.nursingTotal', { duration: format.duration(nursingMs) }),
      solidsG && t('history.solidsTotal', { amount: format.quantity('amount_g', solidsG) }),
      pumpedMl && t('history.pumpedTotal', { amount: format.quantity('amount_ml', pumpedMl) }),
    ],
    [
      diapers &&
        [format.count('diapers', diapers), diaperKinds.join(', ')].filter(Boolean).join(': '),
      sleepMs && t('history.sleepTotal', { duration: format.duration(sleepMs) }),
    ],
  ];
  return lines.map(inOneLine).filter(Boolean).join('\n');
}

export default function DayHeading({ day, totals }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow(dayOf);
  const figures = totals && describeTotals(totals, t, format);

  return (
    <View style={styles.heading}>
      <SectionLabel>{format.day(day, today)}</SectionLabel>
      {Boolean(figures) && (
        <ThemedText variant="caption" testID="day-totals">
          {figures}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs, gap: 2 },
});
