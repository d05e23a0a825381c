import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import usePalette from '../../hooks/usePalette';
import { space } from '../../theme';
import ThemedText from '../ThemedText';

const TALLEST = 72;
const BAR_WIDTH = 22;
// What is left of a bar at zero.
const STUB = 3;

/** Each of `bars` is `{ value, text, label, isGrowing, spoken }`: `text` goes above it, and `label` below. */
export default function BarChart({ bars, tone, unit }) {
  const { tones, outline } = usePalette();
  const highest = Math.max(...bars.map(({ value }) => value)) || 1;

  return (
    <View>
      {unit && (
        <ThemedText variant="tab" tone="quiet">
          {unit}
        </ThemedText>
      )}
      <View style={styles.chart}>
        {bars.map(({ value, text, label, isGrowing, spoken }) => {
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
                  opacity={isGrowing ? 0.5 : 1}
                />
              </Svg>
              <ThemedText variant="tab" tone="quiet" centred>
                {label}
              </ThemedText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: space.xs },
});
