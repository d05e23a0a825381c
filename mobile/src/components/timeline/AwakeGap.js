import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import usePalette from '../../hooks/usePalette';
import { space } from '../../theme';
import ThemedText from '../ThemedText';

/** The time between the sleep above it and the one before that. */
export default function AwakeGap({ awakeMs }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ThemedText
      variant="caption"
      tone="quiet"
      centred
      testID="awake-gap"
      style={[styles.gap, { borderColor: usePalette().hairline }]}
    >
      {t('history.awake', { duration: format.duration(awakeMs) })}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  gap: { marginHorizontal: space.lg, paddingVertical: space.xs, borderBottomWidth: 1 },
});
