import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { dayOf, fromDateText, toDateText } from '../../domain/calendar';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import { fontScale } from '../../theme';
import PickerBox from '../PickerBox';

/**
 * Chooses the `date` that History goes back from, `null` for today. Once the first heading has
 * scrolled away, it names the day in `topDay`: a store, so that a scroll redraws only this box.
 */
export default function HistoryDate({ date, topDay, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow(dayOf);
  const day = useStore(topDay) ?? (date ? fromDateText(date) : today);
  // A small phone has no room beside the title for both a weekday and a year.
  const text = isSameYear(day, today) ? format.day(day, today) : format.date(toDateText(day));

  return (
    <PickerBox
      mode="date"
      label={t('history.jump')}
      testID="history-date"
      text={text}
      maxScale={1.15}
      hasIcon={fontScale() <= 1}
      value={toDateText(day)}
      max={toDateText(today)}
      onChange={(picked) => onChange(fromDateText(picked) < today ? picked : null)}
      style={styles.box}
    />
  );
}

const styles = StyleSheet.create({
  box: { flexShrink: 1 },
});
