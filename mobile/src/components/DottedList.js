import { StyleSheet, View } from 'react-native';
import { fontScale } from '../theme';
import Row from './Row';
import ThemedText from './ThemedText';

const DOT_WIDTH = 12 * Math.min(fontScale(), 2);

/**
 * Short `parts` with dots between them, broken into lines only between two parts. Each part has its
 * dot before it, and the dots that begin a line hang outside the left edge, where they are cut off.
 */
export default function DottedList({
  parts,
  variant = 'caption',
  tone,
  maxScale,
  style,
  ...props
}) {
  const look = { variant, tone, maxScale };
  return (
    <View accessible style={[styles.frame, style]} {...props}>
      <Row wrap gap={0} style={styles.lines}>
        {parts.map((part, at) => (
          <View key={at} style={styles.part}>
            <ThemedText {...look} centred style={styles.dot}>
              {at > 0 && '\u200a·\u200a'}
            </ThemedText>
            <ThemedText {...look} style={styles.words}>
              {part}
            </ThemedText>
          </View>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  lines: { marginLeft: -DOT_WIDTH },
  part: { flexDirection: 'row', flexShrink: 1 },
  dot: { width: DOT_WIDTH, flexShrink: 0 },
  words: { flexShrink: 1 },
});
