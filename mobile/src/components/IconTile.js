import { StyleSheet, View } from 'react-native';
import usePalette from '../hooks/usePalette';
import { radii, wash } from '../theme';
import Icon from './Icon';

export default function IconTile({ name, tone = 'accent', size = 44, round = false }) {
  const backgroundColor = wash(usePalette().tones[tone]);
  const borderRadius = round ? radii.pill : radii.md;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor, borderRadius }]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
