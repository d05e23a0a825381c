import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import useSummaryLines from '../../hooks/useSummaryLines';
import { keepTogether } from '../../i18n/keepTogether';
import { keepWordsWhole, space } from '../../theme';
import Card from '../Card';
import Icon from '../Icon';
import ThemedText from '../ThemedText';
import Touchable from '../Touchable';

const MAX_SCALE = 1.3;

/** So that no line breaks inside "2 today" or "기저귀 1회". */
const keepCountsWhole = (words) =>
  keepWordsWhole(
    keepTogether(words).replace(/\d | \d+회/g, (count) => count.replace(' ', '\u00a0')),
  );

function Line({ id, icon, tone, lead, words, mostLines, onTouch }) {
  return (
    <View testID={id} style={styles.line} onStartShouldSetResponder={onTouch}>
      <Icon name={icon} tone={tone} size={16} />
      <ThemedText
        variant="small"
        tone={tone === 'warning' ? tone : 'text'}
        maxScale={MAX_SCALE}
        numberOfLines={mostLines}
        style={styles.words}
      >
        {lead && (
          <ThemedText variant="smallLabel" maxScale={MAX_SCALE}>
            {`${lead} `}
          </ThemedText>
        )}
        {keepCountsWhole(words)}
      </ThemedText>
    </View>
  );
}

/** The medicines and the handover, a line each. A tap opens the whole, at the medicine that was touched. */
export default function SummaryCard() {
  const navigation = useNavigation();
  const lines = useSummaryLines();
  const touched = useRef();
  if (lines.length === 0) return null;

  return (
    <Touchable
      label={lines.flatMap(({ lead, words }) => [lead ?? [], words].flat()).join(' ')}
      testID="summary-card"
      onPress={() => navigation.navigate('Summary', touched.current)}
    >
      <Card style={styles.card}>
        <View style={styles.lines}>
          {lines.map(({ opens, ...line }, at) => (
            <Line key={at} {...line} onTouch={() => void (touched.current = opens)} />
          ))}
        </View>
        <Icon name="chevron-forward" tone="quiet" size={16} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 5,
    paddingLeft: space.md,
    paddingRight: 6,
  },
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 1 },
  words: { flex: 1 },
});
