import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../theme';

/** The base of all that can be tapped: it has a spoken label, fits a thumb and shows the press. */
export default function Touchable({ label, role = 'button', disabled, style, ...props }) {
  if (!label) throw new Error('A Touchable needs a label.');
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  dimmed: { opacity: 0.6 },
});
