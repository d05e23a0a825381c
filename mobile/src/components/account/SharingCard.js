import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import usePalette from '../../hooks/usePalette';
import { DIAGONAL, radii, space } from '../../theme';
import Card from '../Card';
import Icon from '../Icon';
import ThemedText from '../ThemedText';

/** The tinted card at the head of Sharing. */
export default function SharingCard({ icon, title, message, children }) {
  const { mainGradient, glow } = usePalette();
  return (
    <Card surface="tinted" style={styles.card}>
      <LinearGradient
        colors={mainGradient}
        {...DIAGONAL}
        style={[styles.tile, { boxShadow: glow }]}
      >
        <Icon name={icon} tone="onFill" size={32} />
      </LinearGradient>
      {title && (
        <ThemedText role="heading" aria-level={2} variant="heading" centred>
          {title}
        </ThemedText>
      )}
      <ThemedText variant="caption" tone="quiet" centred>
        {message}
      </ThemedText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl, gap: space.sm, borderRadius: radii.xl },
  tile: {
    width: 68,
    height: 68,
    marginBottom: space.sm,
    borderRadius: radii.xl,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
