import { StyleSheet, View } from 'react-native';
import { radii, space } from '../../theme';
import IconButton from '../IconButton';
import { SWIPE_WIDTH } from './swipe';

/** The `actions` of a row that is slid aside. It is see-through, so they slide in beside it. */
export default function SwipeButtons({ actions, style, onPress }) {
  return (
    <View style={[styles.buttons, style]}>
      {actions.map(({ name, icon, label, fill }) => (
        <IconButton
          key={name}
          icon={icon}
          tone="onFill"
          label={label}
          testID={`swipe-${name}`}
          style={[styles.button, { backgroundColor: fill }]}
          onPress={() => onPress(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -SWIPE_WIDTH,
    width: SWIPE_WIDTH,
    flexDirection: 'row',
    gap: space.sm,
    paddingRight: space.lg,
    paddingVertical: 7,
  },
  button: { flex: 1, borderRadius: radii.md },
});
