import { toInstant } from '@baby-log/core';
import { useNavigation } from '@react-navigation/native';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import IconButton from '../IconButton';
import { askForType } from './askForType';

/** A "+" that asks for a type, and opens the editor on a new entry of it: today, or on a past `day`. */
export default function AddEntryButton({ day, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  async function add() {
    const now = Date.now();
    const days = differenceInCalendarDays(day ?? now, now);
    const onDay = days < 0 && { start: toInstant(addDays(now, days)), isDated: true };
    const message = onDay
      ? t('entry.addToDay', { day: format.day(day, now) })
      : t('entry.addMessage');
    const type = await askForType(t, message);
    if (type) navigation.navigate('Entry', { type, ...onDay });
  }

  return (
    <IconButton
      icon="add"
      tone="accent"
      label={t('entry.add')}
      testID="add-entry"
      onPress={add}
      {...props}
    />
  );
}
