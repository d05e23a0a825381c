import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text } from 'react-native-svg';
import usePalette from '../../hooks/usePalette';
import useWidth from '../../hooks/useWidth';
import { TEXT_VARIANTS, wash } from '../../theme';

const HEIGHT = 230;
// The room around the plot, for the axes' and the curves' labels.
const [LEFT, RIGHT, TOP, BOTTOM] = [28, 28, 26, 36];
const { fontFamily, size: FONT_SIZE } = TEXT_VARIANTS.tab;
const MEDIAN = 2;

/** Maps the span of `ticks` to that between two pixels. */
const scale = (ticks, from, to) => (value) =>
  from + ((to - from) * (value - ticks[0])) / (ticks.at(-1) - ticks[0]);

function Label({ y, anchor = 'middle', ...props }) {
  const look = { fontFamily, fontSize: FONT_SIZE, fill: usePalette().tones.quiet };
  // Text is placed by its baseline; `y` is its middle.
  return <Text y={y + FONT_SIZE * 0.35} textAnchor={anchor} {...look} {...props} />;
}

function Drawing({ plot: { curves, dots, xTicks, yTicks, ageUnit }, unit, width }) {
  const { t } = useTranslation();
  const { tones, hairline, card } = usePalette();
  const toX = scale(xTicks, LEFT, width - RIGHT);
  const toY = scale(yTicks, HEIGHT - BOTTOM, TOP);
  const through = (line) => line.map(({ x, y }) => `${toX(x)},${toY(y)}`).join(' ');

  // Where the curves end closer together than a line of text, their labels fan out from the median.
  function labelY(index) {
    const [own, median] = [index, MEDIAN].map((each) => toY(curves[each].line.at(-1).y));
    const fanned = median + (MEDIAN - index) * FONT_SIZE;
    return index < MEDIAN ? Math.max(own, fanned) : Math.min(own, fanned);
  }

  return (
    <Svg width={width} height={HEIGHT}>
      <Label x={0} y={FONT_SIZE / 2} anchor="start">
        {unit}
      </Label>
      {yTicks.map((tick) => (
        <G key={tick}>
          <Line x1={LEFT} x2={width - RIGHT} y1={toY(tick)} y2={toY(tick)} stroke={hairline} />
          <Label x={LEFT - 8} y={toY(tick)} anchor="end">
            {tick}
          </Label>
        </G>
      ))}
      {xTicks.map((tick) => (
        <Label key={tick} x={toX(tick)} y={HEIGHT - BOTTOM + 12}>
          {tick}
        </Label>
      ))}
      <Label x={width / 2} y={HEIGHT - 8}>
        {t(`growth.ageIn.${ageUnit}`)}
      </Label>

      {curves.length > 0 && (
        <Polygon
          points={through([...curves[0].line, ...[...curves.at(-1).line].reverse()])}
          fill={wash(tones.accent)}
        />
      )}
      {curves.map(({ percentile, line }, index) => (
        <G key={percentile}>
          <Polyline
            points={through(line)}
            fill="none"
            stroke={tones.quiet}
            strokeDasharray={index === MEDIAN ? undefined : '3 3'}
          />
          <Label x={width - RIGHT + 7} y={labelY(index)} anchor="start">
            {t('growth.curve', { percentile })}
          </Label>
        </G>
      ))}

      <Polyline points={through(dots)} fill="none" stroke={tones.accent} strokeWidth={2} />
      {dots.map(({ id, x, y }) => (
        <Circle key={id} cx={toX(x)} cy={toY(y)} r={4.5} fill={tones.accent} stroke={card} />
      ))}
    </Svg>
  );
}

/** Draws a `plotGrowth`. A screen reader says `label` in its place. */
export default function GrowthChart({ label, testID, ...props }) {
  const [width, onLayout] = useWidth();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID={testID}
      onLayout={onLayout}
      style={styles.chart}
    >
      {width > 0 && <Drawing width={width} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
