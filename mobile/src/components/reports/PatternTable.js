import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toDateText } from '../../domain/calendar';
import useFormat from '../../hooks/useFormat';
import usePalette from '../../hooks/usePalette';
import {
  cellText,
  columnHeading,
  describeDay,
  describeFigures,
  describeLine,
} from '../../i18n/describePattern';
import { fontScale, space, TARGET, TEXT_VARIANTS } from '../../theme';
import DottedList from '../DottedList';
import Row from '../Row';
import ThemedText from '../ThemedText';
import DayTarget from './DayTarget';

const NO_VALUE = '–';
const LOOKS = {
  average: { variant: 'tableStrong' },
  full: { variant: 'table' },
  partial: { variant: 'table', tone: 'quiet' },
};
const NAME_WIDTH = 54;
// What each column needs in either language, in the order in which they are given room.
const WIDTHS = {
  feeds: 32,
  volumeMl: 42,
  sleepMs: 80,
  wetDiapers: 31,
  dirtyDiapers: 31,
  diapers: 48,
  nursingMs: 76,
  solids: 40,
  pumpedMl: 54,
  highestTemperatureC: 40,
};

const scaled = (width) => width * Math.min(fontScale(), TEXT_VARIANTS.table.maxScale);
const cell = (width) => ({ flexGrow: 1, flexBasis: scaled(width) });

/** Parts `columns` into those that fit in `width`, and the rest, which go under each row in words. */
function fit(columns, width) {
  let room = width - scaled(NAME_WIDTH);
  const fitting = Object.keys(WIDTHS).filter(
    (column) => columns.includes(column) && (room -= scaled(WIDTHS[column])) >= 0,
  );
  return [true, false].map((fits) => columns.filter((column) => fitting.includes(column) === fits));
}

function Cells({ name, columns, textOf, ...look }) {
  return (
    <Row gap={0}>
      <ThemedText {...look} style={cell(NAME_WIDTH)}>
        {name}
      </ThemedText>
      {columns.map((column) => (
        <ThemedText key={column} {...look} style={[styles.figure, cell(WIDTHS[column])]}>
          {textOf(column)}
        </ThemedText>
      ))}
    </Row>
  );
}

/** The average day, then each day since the first entry, the latest first. */
export default function PatternTable({ pattern, width }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { days, columns, average, fullDays } = pattern;
  const [fitting, rest] = fit(columns, width);
  const row = [styles.row, { borderColor: usePalette().hairline }];
  const averageName = t('pattern.averageOf', { days: format.count('fullDays', fullDays) });

  function draw(name, figures, look) {
    const words = describeFigures(figures, rest, t, format);
    const textOf = (column) =>
      figures[column] === null ? NO_VALUE : cellText(column, figures[column], format);
    return (
      <>
        <Cells name={name} columns={fitting} textOf={textOf} {...look} />
        {words.length > 0 && <DottedList parts={words} variant="table" tone="quiet" />}
      </>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.heading}>
        <Cells
          columns={fitting}
          textOf={(column) => columnHeading(column, t, format)}
          variant="tab"
          maxScale={TEXT_VARIANTS.table.maxScale}
          tone="quiet"
        />
      </View>
      {fullDays > 0 && (
        <View
          accessible
          role="img"
          aria-label={describeLine(averageName, average, columns, t, format)}
          testID="pattern-average"
          style={row}
        >
          {draw(t('pattern.average'), average, LOOKS.average)}
        </View>
      )}
      {days
        .filter((day) => day.isCounted)
        .reverse()
        .map((day) => (
          <View key={day.day} testID={`pattern-day-${toDateText(day.day)}`} style={row}>
            <View aria-hidden>
              {draw(
                day.isToday ? t('time.today') : format.shortDay(day.day),
                day,
                day.isFull ? LOOKS.full : LOOKS.partial,
              )}
            </View>
            <DayTarget
              day={day.day}
              label={describeDay(day, columns, t, format)}
              style={StyleSheet.absoluteFill}
            />
          </View>
        ))}
      <ThemedText variant="table" tone="quiet" style={styles.note}>
        {fullDays > 0
          ? t('pattern.averageNote', { days: format.count('fullDays', fullDays) })
          : t('pattern.noAverage')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: space.sm },
  row: {
    minHeight: TARGET + 1,
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderTopWidth: 1,
  },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  note: { paddingTop: space.sm },
});
