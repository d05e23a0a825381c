import { StyleSheet } from 'react-native';
import usePalette from '../hooks/usePalette';
import { fontScale, radii, space, wash } from '../theme';
import Icon from './Icon';
import Row from './Row';
import ThemedText from './ThemedText';

const briefly = (maxScale = Infinity) => ({ flexBasis: 90 * Math.min(fontScale(), maxScale) });

/**
 * A tinted band with one message. Children, usually chips, are what the parent can do about it.
 * A message that `isBrief` leaves them more of its line.
 */
export default function Notice({
  icon = 'alert-circle-outline',
  tone = 'warning',
  message,
  isBrief,
  maxScale,
  children,
  ...props
}) {
  const { bands, tones } = usePalette();
  const backgroundColor = bands[tone] ?? wash(tones[tone]);
  return (
    <Row wrap style={[styles.notice, { backgroundColor }]} {...props}>
      <Row style={[styles.words, isBrief && briefly(maxScale)]}>
        <Icon name={icon} tone={tone} size={20} />
        <ThemedText variant="caption" maxScale={maxScale} aria-live="polite" style={styles.message}>
          {message}
        </ThemedText>
      </Row>
      {children && (
        <Row wrap style={styles.actions}>
          {children}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    justifyContent: 'flex-end',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.md,
  },
  // The actions stay beside the message while that leaves it room.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200 * fontScale(), paddingVertical: space.sm },
  actions: { flexShrink: 1, justifyContent: 'flex-end' },
  message: { flex: 1 },
});
