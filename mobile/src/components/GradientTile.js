import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import usePalette from '../hooks/usePalette';
import { DIAGONAL, radii, space } from '../theme';
import Icon from './Icon';

/** The glowing icon that heads a step or a card. */
export default function GradientTile({ icon }) {
  const { mainGradient, glow } = usePalette();
  return (
    <LinearGradient colors={mainGradient} {...DIAGONAL} style={[styles.tile, { boxShadow: glow }]}>
      <Icon name={icon} tone="onFill" size={34} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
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
