import { StyleSheet, View } from 'react-native';
import usePalette from '../hooks/usePalette';
import { radii, space } from '../theme';

/** `surface` names a palette colour: 'card', 'tinted' or 'raised'. */
export default function Card({ surface = 'card', style, ...props }) {
  const palette = usePalette();
  const colours = { backgroundColor: palette[surface], borderColor: palette.hairline };
  return <View style={[styles.card, colours, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.lg, borderRadius: radii.lg, borderWidth: 1 },
});
