import { Pressable, StyleSheet } from 'react-native';
import { isBounce } from '../domain/bounce';
import { TARGET } from '../theme';

let lastTouch;

/**
 * The base of all that can be tapped: it has a spoken label, fits a thumb, shows the press and
 * counts a finger's double tap once. One that is meant to be tapped in a run sets `repeats`.
 */
export default function Touchable({
  label,
  role = 'button',
  disabled,
  repeats,
  style,
  onPress,
  ...props
}) {
  if (!label) throw new Error('A Touchable needs a label.');

  function press(event) {
    // Only a browser names the pointer. A screen reader's press has a `detail` of 0, or no place.
    const { pageX: x, pageY: y, pointerType = 'touch', detail } = event?.nativeEvent ?? {};
    const isFinger = pointerType === 'touch' && detail !== 0;
    const touch = isFinger && { x, y, at: event?.timeStamp, label, repeats };
    if (touch && isBounce(touch, lastTouch)) return;
    lastTouch = touch;
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  dimmed: { opacity: 0.6 },
});
