import { StyleSheet, View } from 'react-native';
import usePalette from '../hooks/usePalette';
import { radii, space } from '../theme';
import ThemedText from './ThemedText';

/** The box that inputs share. */
export function useFieldBox({ error, isFocused }) {
  const { field, outline, tones } = usePalette();
  const borderColor = error ? tones.danger : isFocused ? tones.accent : outline;
  return [styles.box, { backgroundColor: field, borderColor }];
}

/** A label above an input, and its error or hint below. */
export default function Field({ label, error, hint, children }) {
  return (
    <View style={styles.field}>
      <ThemedText variant="label" tone="quiet">
        {label}
      </ThemedText>
      {children}
      {Boolean(error || hint) && (
        <ThemedText variant="caption" tone={error ? 'danger' : 'quiet'} aria-live="polite">
          {error || hint}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { minHeight: 50, padding: space.md, borderRadius: radii.md, borderWidth: 1 },
});
