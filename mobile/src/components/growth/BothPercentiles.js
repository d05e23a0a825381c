import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { fontScale, space } from '../../theme';
import Row from '../Row';
import ThemedText from '../ThemedText';

/** The percentiles of a `point` of a baby born early, side by side, each over the age that it is for. */
export default function BothPercentiles({ point, name }) {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = [
    [point, 'growth.atAge', `percentile-${name}`],
    [point.corrected, 'growth.atCorrectedAge', `corrected-percentile-${name}`],
  ];
  return (
    <Row wrap gap={space.md} style={styles.row}>
      {figures.map(([{ percentile, ageDays }, words, testID]) => (
        <View key={testID} accessible style={styles.figure}>
          <ThemedText variant="strong" testID={testID}>
            {format.percentile(percentile)}
          </ThemedText>
          <ThemedText variant="caption" tone="quiet">
            {t(words, { age: format.count('days', ageDays) })}
          </ThemedText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  figure: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * fontScale() },
});
