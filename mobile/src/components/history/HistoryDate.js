import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { dayOf, fromDateText, toDateText } from '../../domain/calendar';
import useFormat from '../../hooks/useFormat';
import { dayInView } from '../../hooks/useHistoryView';
import useNow from '../../hooks/useNow';
import { fontScale, space } from '../../theme';
import AddEntryButton from '../entry/AddEntryButton';
import PickerBox from '../PickerBox';

/**
 * The day in view, in a box that chooses another, and the "+" that adds to it. It follows the store
 * `topDay` by itself, so that a scroll redraws nothing else.
 */
export default function HistoryDate({ view, topDay, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow(dayOf);
  const day = useStore(topDay, (top) => dayInView(view, top)) ?? today;
  // A small phone has no room beside the title for both a weekday and a year.
  const text = isSameYear(day, today) ? format.day(day, today) : format.date(toDateText(day));

  return (
    <>
      <PickerBox
        mode="date"
        label={t('history.jump')}
        testID="history-date"
        text={text}
        maxScale={1.15}
        hasIcon={fontScale() <= 1}
        value={toDateText(day)}
        max={toDateText(today)}
        onChange={(picked) => onChange(fromDateText(picked))}
        style={styles.box}
      />
      <AddEntryButton day={day < today ? day : undefined} style={styles.add} />
    </>
  );
}

const styles = StyleSheet.create({
  // Unlike a title, a box shows how near it is to the top edge.
  box: { flexShrink: 1, marginVertical: space.sm },
  // In line with the search button below it.
  add: { marginRight: -space.md },
});
