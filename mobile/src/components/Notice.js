import { StyleSheet, View } from 'react-native';
import usePalette from '../hooks/usePalette';
import { radii, space, wash } from '../theme';
import Icon from './Icon';
import Row from './Row';
import ThemedText from './ThemedText';

/** A tinted band with one message. Children, usually chips, are what the parent can do about it. */
export default function Notice({
  icon = 'alert-circle-outline',
  tone = 'warning',
  message,
  children,
  ...props
}) {
  const backgroundColor = wash(usePalette().tones[tone]);
  return (
    <View style={[styles.notice, { backgroundColor }]} {...props}>
      <Row>
        <Icon name={icon} tone={tone} size={20} />
        <ThemedText variant="caption" aria-live="polite" style={styles.message}>
          {message}
        </ThemedText>
      </Row>
      {children && <Row wrap>{children}</Row>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, gap: space.xs, borderRadius: radii.md },
  message: { flex: 1 },
});
