import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import usePalette from '../../hooks/usePalette';
import { radii, space } from '../../theme';
import ThemedText from '../ThemedText';

export default function ImportProgress({ step, fraction }) {
  const { t } = useTranslation();
  const { tinted, tones } = usePalette();
  const percent = Math.floor(fraction * 100);
  const label = t(step === 'adding' ? 'import.adding' : 'import.reading', { percent });

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID="import-progress"
      style={styles.progress}
    >
      <ThemedText variant="caption" tone="quiet" centred>
        {label}
      </ThemedText>
      <View style={[styles.bar, { backgroundColor: tinted }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones.accent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs },
  bar: { height: 6, borderRadius: radii.pill },
});
