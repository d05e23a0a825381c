import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { placeInDay } from '../../domain/pattern';
import useFormat from '../../hooks/useFormat';
import usePalette from '../../hooks/usePalette';
import { describeHours } from '../../i18n/describePattern';
import { space, TEXT_VARIANTS } from '../../theme';
import Row from '../Row';
import ThemedText from '../ThemedText';
import AfterPaint from './AfterPaint';
import DayTarget from './DayTarget';

const ROW = 20;
const BLOCK = 12;
const DOT = 5;
// The room for the hours above the rows, and for the dates before them.
const [TOP, LEFT] = [18, 54];
const HOURS = [0, 6, 12, 18];
const TONES = { sleep: 'sleep', feed: 'other', solids: 'diaper' };
const { fontFamily, size: fontSize } = TEXT_VARIANTS.tab;

const heightOf = (days) => TOP + days.length * ROW;

/** Each sort of mark is one path, so the drawing costs the same however much was logged. */
function Drawing({ days, width }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { tones, hairline, card } = usePalette();
  const toX = (place) => LEFT + place * (width - LEFT - DOT);
  const toY = (row) => TOP + (row + 0.5) * ROW;
  // The hour that autumn repeats can put a sleep's end before its start.
  const stroke = (row, from, to) => `M${toX(from)} ${toY(row)}h${Math.max(1, toX(to) - toX(from))}`;
  const overDays = (draw) => days.flatMap(draw).join('');
  const blocks = overDays(({ day, sleeps }, row) =>
    sleeps.map(({ start, end }) => stroke(row, placeInDay(start, day), placeInDay(end, day))),
  );
  const dots = (times) =>
    overDays((each, row) =>
      each[times].map((at) => `M${toX(placeInDay(at, each.day))} ${toY(row)}h0.01`),
    );
  const [feeds, solids] = [dots('feedTimes'), dots('solidsTimes')];
  const label = { fontFamily, fontSize, fill: tones.quiet };
  const round = { strokeLinecap: 'round', strokeWidth: DOT };

  return (
    <Svg aria-hidden width={width} height={heightOf(days)} style={styles.drawing}>
      {HOURS.map((hour) => (
        <Text key={hour} x={toX(hour / 24)} y={fontSize} textAnchor="middle" {...label}>
          {format.hourMark(hour)}
        </Text>
      ))}
      <Path d={overDays((_, row) => stroke(row, 0, 1))} stroke={hairline} strokeWidth={BLOCK} />
      <Path
        d={HOURS.slice(1)
          .map((hour) => `M${toX(hour / 24)} ${TOP}V${toY(days.length - 0.5)}`)
          .join('')}
        stroke={hairline}
      />
      <Path d={blocks} stroke={tones[TONES.sleep]} strokeWidth={BLOCK} />
      {/* A rim keeps a dot clear where it falls inside a sleep. */}
      <Path d={feeds + solids} stroke={card} {...round} strokeWidth={DOT + 2} />
      <Path d={feeds} stroke={tones[TONES.feed]} {...round} />
      <Path d={solids} stroke={tones[TONES.solids]} {...round} />
      {days.map(({ day, isToday }, row) => (
        <Text key={day} x={0} y={toY(row) + fontSize * 0.35} {...label}>
          {isToday ? t('time.today') : format.monthAndDay(day)}
        </Text>
      ))}
    </Svg>
  );
}

function Rows({ days }) {
  const { t } = useTranslation();
  const format = useFormat();
  return days.map((day) => (
    <DayTarget
      key={day.day}
      day={day.day}
      role="img"
      tabIndex={-1}
      label={describeHours(day, t, format)}
      style={styles.row}
    />
  ));
}

function Key({ name }) {
  const { t } = useTranslation();
  const backgroundColor = usePalette().tones[TONES[name]];
  return (
    <Row aria-hidden gap={space.xs}>
      <View style={[name === 'sleep' ? styles.block : styles.dot, { backgroundColor }]} />
      <ThemedText variant="table" tone="quiet">
        {t(`pattern.keys.${name}`)}
      </ThemedText>
    </Row>
  );
}

/** Days as rows of 24 hours. The table's rows open the same days, at a thumb's size and by keyboard. */
export default function PatternChart({ pattern: { days, columns, usualAwakeMs }, width }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasSolids = columns.includes('solids');

  return (
    <>
      <View testID="pattern-chart" style={[styles.rows, { height: heightOf(days) }]}>
        <Drawing days={days} width={width} />
        <AfterPaint>
          <Rows days={days} />
        </AfterPaint>
      </View>
      <Row wrap gap={space.md}>
        <Key name="sleep" />
        <Key name="feed" />
        {hasSolids && <Key name="solids" />}
        {usualAwakeMs !== null && (
          <ThemedText variant="table" tone="quiet" testID="pattern-awake" style={styles.awake}>
            {t('pattern.usuallyAwake', { duration: format.duration(usualAwakeMs) })}
          </ThemedText>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { paddingTop: TOP },
  drawing: { position: 'absolute', top: 0 },
  row: { height: ROW },
  block: { width: BLOCK, height: 9 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  awake: { flexShrink: 1 },
});
