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

/** What a merge or an import would bring (`Brought`, in db/steps.js): the counts, and the days that they span. */
export default function OwnRecords({ summary }) {
  const { entries, measurements, changed, from, to } = summary;
  const { t } = useTranslation();
  const format = useFormat();
  const days = from ? differenceInCalendarDays(to, from) + 1 : 0;
  const counts = Object.entries({ entries, measurements, changed }).filter(([, n]) => n > 0);
  if (counts.length === 0)
    return <ThemedText testID="own-records">{t('merge.nothingNew')}</ThemedText>;
  // Beside a count of changes, the others have to say that they are new.
  const words = changed === undefined ? 'figures' : 'newFigures';

  return (
    <Row wrap testID="own-records" style={styles.figures}>
      {counts.map(([noun, n]) => (
        <Figure
          key={noun}
          value={format.number(n)}
          caption={t(`merge.${words}.${noun}.${n === 1 ? 'one' : 'other'}`)}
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
