import { StyleSheet, View } from 'react-native';
import usePalette from '../hooks/usePalette';
import { radii, space } from '../theme';
import Icon from './Icon';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

/**
 * A pill. With `selected` (true or false) it is a choice; without, a small action. Those that are
 * set to `fill` share out their row.
 */
export default function Chip({
  label,
  spokenLabel = label,
  icon,
  selected,
  maxScale,
  fill,
  style,
  ...props
}) {
  const palette = usePalette();
  const tone = selected ? 'onFill' : 'accent';
  const backgroundColor = selected ? palette.mainGradient[0] : palette.tinted;
  const role = selected === undefined ? 'button' : 'checkbox';
  return (
    <Touchable
      label={spokenLabel}
      role={role}
      aria-checked={selected}
      style={[fill && styles.grown, style]}
      {...props}
    >
      <View style={[styles.pill, fill && styles.tight, { backgroundColor }]}>
        {icon && <Icon name={icon} tone={tone} size={16} />}
        <ThemedText variant="label" tone={tone} maxScale={maxScale} style={styles.label}>
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
  grown: { flexGrow: 1 },
  tight: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
});
