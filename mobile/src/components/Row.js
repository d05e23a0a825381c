import { StyleSheet, View } from 'react-native';
import { space } from '../theme';

/** Lays its children side by side. With `wrap`, those that don't fit go on another line. */
export default function Row({ gap = space.sm, wrap = false, style, ...props }) {
  return <View style={[styles.row, { columnGap: gap }, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
