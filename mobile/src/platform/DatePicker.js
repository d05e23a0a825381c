import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { onPlainDay } from '../domain/pickedTime';
import { radii, space } from '../theme';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const READERS = { date: (spelt, now) => parse(spelt, PATTERNS.date, now), time: onPlainDay };
// iOS takes its clock from the locale, unless the locale names one.
const iosLocale = (locale, is24Hour) => `${locale}@hours=${is24Hour ? 'h23' : 'h12'}`;

/** Opens the phone's own picker when its children are tapped. Values are 2027-01-06 or 23:50. */
export default function DatePicker(props) {
  const { mode, value, min, max, onChange, label, text, palette, locale, uses24HourClock } = props;
  const { t } = useTranslation();
  // On iOS, the value under the wheel while the sheet is open.
  const [turnedTo, setTurnedTo] = useState(null);

  const read = (spelt) => (spelt ? READERS[mode](spelt, new Date()) : undefined);
  const choose = (date) => onChange(format(date, PATTERNS[mode]));
  // The picker throws if they cross, as they do west of a partner who entered today's birth.
  const limits = { mode, minimumDate: read(min > max ? max : min), maximumDate: read(max) };
  const close = () => setTurnedTo(null);

  function open() {
    const shown = read(value) ?? new Date();
    if (Platform.OS === 'ios') return setTurnedTo(shown);
    return DateTimePickerAndroid.open({
      ...limits,
      value: shown,
      is24Hour: uses24HourClock,
      positiveButton: { label: t('common.ok') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => choose(date),
    });
  }

  return (
    <View style={props.style}>
      <Pressable
        role="button"
        aria-label={`${label}, ${text}`}
        testID={props.testID}
        onPress={open}
      >
        {props.children}
      </Pressable>
      {turnedTo && (
        <Modal transparent animationType="fade" onRequestClose={close}>
          <Pressable
            role="button"
            aria-label={t('common.cancel')}
            testID="picker-cancel"
            style={[styles.scrim, { backgroundColor: palette.scrim }]}
            onPress={close}
          />
          <View style={[styles.sheet, { backgroundColor: palette.card }]}>
            <DateTimePicker
              {...limits}
              value={turnedTo}
              display="spinner"
              locale={iosLocale(locale, uses24HourClock)}
              themeVariant={palette.scheme}
              onValueChange={(_event, date) => setTurnedTo(date)}
            />
            <Button
              title={t('common.done')}
              testID="picker-done"
              color={palette.tones.accent}
              onPress={() => {
                choose(turnedTo);
                close();
              }}
            />
          </View>
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  sheet: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    alignItems: 'center',
    paddingBottom: space.xxl + space.sm,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
});
