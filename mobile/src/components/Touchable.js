import { Pressable, StyleSheet } from 'react-native';
import useBounceGuard from '../hooks/useBounceGuard';
import { TARGET } from '../theme';

/**
 * The base of all that can be tapped: it has a spoken label, fits a thumb, shows the press and
 * counts a double tap once. One that is meant to be tapped in a run sets `repeats`. One that
 * answers a question sets `isAnswer`, and takes no touch in the moment after it appears.
 */
export default function Touchable({
  label,
  role = 'button',
  disabled,
  repeats,
  isAnswer,
  style,
  onPress,
  ...props
}) {
  if (!label) throw new Error('A Touchable needs a label.');
  const { isReady, accepts } = useBounceGuard({ answer: isAnswer ? label : undefined, repeats });

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={(event) => accepts(event) && onPress?.(event)}
      style={({ pressed }) => [
        styles.target,
        style,
        !isReady && styles.untouchable,
        (pressed || disabled) && styles.dimmed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  untouchable: { pointerEvents: 'none' },
  dimmed: { opacity: 0.6 },
});
