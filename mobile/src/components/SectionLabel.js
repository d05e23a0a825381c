import { StyleSheet } from 'react-native';
import ThemedText from './ThemedText';

export default function SectionLabel({ children }) {
  return (
    <ThemedText role="heading" aria-level={2} variant="label" tone="quiet" style={styles.label}>
      {children}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', letterSpacing: 0.4 },
});
