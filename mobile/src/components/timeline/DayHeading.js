import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayOf } from '../../domain/calendar';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import { space } from '../../theme';
import Row from '../Row';
import SectionLabel from '../SectionLabel';
import ThemedText from '../ThemedText';

/** The day's figures in words. A figure of nothing is left out. */
function describeTotals(totals, t, format) {
  const { feeds, volumeMl, nursingMs, solidsG, pumpedMl, diapers, sleepMs } = totals;
  const diaperKinds = [
    totals.wetDiapers && t('history.wet', { n: totals.wetDiapers }),
    totals.dirtyDiapers && t('history.dirty', { n: totals.dirtyDiapers }),
  ].filter(Boolean);
  return [
    feeds && format.count('feeds', feeds),
    volumeMl && format.quantity('amount_ml', volumeMl),
    nursingMs && t('history.nursingTotal', { duration: format.duration(nursingMs) }),
    solidsG && t('history.solidsTotal', { amount: format.quantity('amount_g', solidsG) }),
    diapers &&
      [format.count('diapers', diapers), diaperKinds.join(', ')].filter(Boolean).join(': '),
    sleepMs && t('history.sleepTotal', { duration: format.duration(sleepMs) }),
    pumpedMl && t('history.pumpedTotal', { amount: format.quantity('amount_ml', pumpedMl) }),
  ].filter(Boolean);
}

function DayHeading({ day, totals }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow(dayOf);
  const figures = totals ? describeTotals(totals, t, format) : [];

  return (
    <View style={styles.heading}>
      <SectionLabel>{format.day(day, today)}</SectionLabel>
      {figures.length > 0 && (
        // A line breaks between two figures, so that no amount is parted from its name.
        <Row wrap gap={0} accessible testID="day-totals">
          {figures.map((figure, at) => (
            <ThemedText key={at} variant="caption" style={styles.figure}>
              {at < figures.length - 1 ? `${figure} · ` : figure}
            </ThemedText>
          ))}
        </Row>
      )}
    </View>
  );
}

export default memo(DayHeading);

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs, gap: 2 },
  figure: { flexShrink: 1 },
});
