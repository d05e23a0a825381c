import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { space } from '../../theme';
import Row from '../Row';
import ThemedText from '../ThemedText';

function Figure({ value, caption }) {
  return (
    <View accessible style={styles.figure}>
      <ThemedText variant="heading" centred>
        {value}
      </ThemedText>
      <ThemedText variant="caption" tone="quiet" centred>
        {caption}
      </ThemedText>
    </View>
  );
}

/** What a merge would add, from a `LogSummary`: the counts, and the days that they span. */
export default function OwnRecords({ summary: { entries, measurements, from, to } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const days = from ? differenceInCalendarDays(to, from) + 1 : 0;
  const counts = Object.entries({ entries, measurements }).filter(([, n]) => n > 0);

  return (
    <Row wrap testID="own-records" style={styles.figures}>
      {counts.map(([noun, n]) => (
        <Figure
          key={noun}
          value={format.number(n)}
          caption={t(`merge.${noun}.${n === 1 ? 'one' : 'other'}`)}
        />
      ))}
      {days > 0 && (
        <Figure
          value={format.count('days', days)}
          caption={
            days === 1
              ? format.monthAndDay(from)
              : t('merge.span', { from: format.monthAndDay(from), to: format.monthAndDay(to) })
          }
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start', rowGap: space.sm },
  figure: { flexGrow: 1 },
});
