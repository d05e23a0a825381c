import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import usePalette from '../../hooks/usePalette';
import { radii, space, wash } from '../../theme';
import GradientTile from '../GradientTile';
import ThemedText from '../ThemedText';

// Chips have the same tint, so it fades out above them.
const TINT_STOPS = [0, 0.55];

/** The tinted card at the head of Sharing. */
export default function SharingCard({ icon, title, message, children }) {
  const { tinted, page, tones } = usePalette();
  return (
    <LinearGradient
      colors={[tinted, page[1]]}
      locations={TINT_STOPS}
      style={[styles.card, { borderColor: wash(tones.accent) }]}
    >
      <GradientTile icon={icon} />
      {title && (
        <ThemedText role="heading" aria-level={2} variant="heading" centred>
          {title}
        </ThemedText>
      )}
      <ThemedText variant="caption" tone="quiet" centred>
        {message}
      </ThemedText>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl, gap: space.sm, borderRadius: radii.xl, borderWidth: 1 },
});
