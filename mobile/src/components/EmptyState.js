import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import IconTile from './IconTile';
import ThemedText from './ThemedText';

/** What stands in for an empty list: one sentence on what to do next. */
export default function EmptyState({ icon, title, message }) {
  return (
    <View style={styles.empty}>
      <IconTile name={icon} size={56} round />
      <ThemedText variant="strong" centred>
        {title}
      </ThemedText>
      <ThemedText variant="caption" tone="quiet" centred>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.sm, padding: space.xl },
});
