import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import usePalette from '../../hooks/usePalette';
import { space } from '../../theme';
import ThemedText from '../ThemedText';

const TALLEST = 72;
const BAR_WIDTH = 22;
// What is left of a bar at zero.
const STUB = 3;
// Holds a second line open under every bar, so that all stand on one base.
const NO_BREAK_SPACE = '\u00A0';

/**
 * Each of `bars` is `{ value, text, label, mark, spoken }`: `text` goes above it, and `label` below.
 * A `mark` says that the bar is still growing.
 */
export default function BarChart({ bars, tone }) {
  const { tones, outline } = usePalette();
  const highest = Math.max(...bars.map(({ value }) => value)) || 1;
  const hasMark = bars.some(({ mark }) => mark);

  return (
    <View style={styles.chart}>
      {bars.map(({ value, text, label, mark, spoken }) => {
        const height = Math.max(STUB, (TALLEST * value) / highest);
        return (
          <View key={label} accessible role="img" aria-label={spoken} style={styles.column}>
            <ThemedText variant="tab" centred>
              {text}
            </ThemedText>
            <Svg width={BAR_WIDTH} height={height}>
              <Rect
                width={BAR_WIDTH}
                height={height}
                rx={Math.min(6, height / 2)}
                fill={value > 0 ? tones[tone] : outline}
                opacity={mark ? 0.5 : 1}
              />
            </Svg>
            <ThemedText variant="tab" tone="quiet" centred>
              {hasMark ? `${label}\n${mark || NO_BREAK_SPACE}` : label}
            </ThemedText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: space.xs },
});
