import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import usePalette from '../hooks/usePalette';
import { DIAGONAL, radii, space, toneColour } from '../theme';
import Icon from './Icon';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

const TONES = { main: 'onFill', danger: 'onFill', outline: 'text', link: 'accent' };

/** `variant` is 'main' (the gradient), 'outline', 'link' or 'danger'. */
export default function Button({ label, variant = 'main', icon, busy, disabled, style, ...props }) {
  const palette = usePalette();
  const tone = TONES[variant];
  const surface = {
    main: { backgroundColor: palette.mainGradient[0], boxShadow: palette.glow },
    danger: { backgroundColor: palette.dangerFill },
    outline: { borderWidth: 1, borderColor: palette.outline },
  }[variant];

  return (
    <Touchable
      label={label}
      isAnswer
      aria-busy={busy}
      disabled={busy || disabled}
      style={[styles.button, surface, style]}
      {...props}
    >
      {variant === 'main' && (
        <LinearGradient colors={palette.mainGradient} {...DIAGONAL} style={styles.gradient} />
      )}
      <View style={styles.face}>
        {busy && <ActivityIndicator aria-hidden color={toneColour(palette, tone)} />}
        {icon && !busy && <Icon name={icon} tone={tone} size={20} />}
        <ThemedText variant="strong" tone={tone} centred style={styles.label}>
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    borderRadius: radii.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.md },
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  label: { flexShrink: 1 },
});
