import { MINUTE_MS } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toDateText } from '../../domain/calendar';
import { onTheMinute } from '../../domain/lengths';
import { onPlainDay, pickDate, pickInstant, pickTime } from '../../domain/pickedTime';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import { fontScale, space } from '../../theme';
import Chip from '../Chip';
import Field from '../Field';
import PickerBox from '../PickerBox';
import Row from '../Row';

// On a narrow screen the hours move to a line of their own, together.
const EARLIER_MINUTES = [
  [5, 15, 30],
  [60, 120],
];

/** A date and a time, with quick steps back. Its props come from `form.time`. */
export default function InstantField({ name, label, shown, onPick, error, hint }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { instant, time, isGuess, otherDay, from = instant } = shown;
  const day = format.day(instant, now);
  const pickDay = (date) => onPick((pick) => pickDate(pick, from, date, Date.now()));

  function stepBack(minutes) {
    const step =
      minutes < 60 ? t('time.minutes', { m: minutes }) : t('entry.hours', { h: minutes / 60 });
    const words = t('entry.earlier', { step });
    return (
      <Chip
        key={minutes}
        fill
        repeats
        label={words}
        spokenLabel={`${label} ${words}`}
        accessibilityHint={t('entry.minutesEarlier', { m: minutes })}
        testID={`${name}-earlier-${minutes}`}
        onPress={() =>
          onPick((pick) => pickInstant(pick, onTheMinute(instant) - minutes * MINUTE_MS))
        }
      />
    );
  }

  return (
    <Field label={label} error={error} hint={hint ?? (isGuess && t('entry.guessedDay', { day }))}>
      <Row wrap style={styles.pickers}>
        <PickerBox
          mode="date"
          label={t('entry.dateOf', { label })}
          testID={`${name}-date`}
          text={day}
          value={toDateText(instant)}
          max={toDateText(now)}
          onChange={pickDay}
          error={error}
          style={styles.picker}
        />
        <PickerBox
          mode="time"
          label={t('entry.timeOf', { label })}
          testID={`${name}-time`}
          text={format.time(onPlainDay(time, now))}
          value={time}
          onChange={(picked) => onPick((pick) => pickTime(pick, from, picked, Date.now()))}
          error={error}
          style={styles.picker}
        />
      </Row>
      {otherDay && (
        <Chip
          icon="calendar-outline"
          label={t('entry.otherDay', { when: format.dayAndTime(otherDay, now) })}
          testID={`${name}-other-day`}
          onPress={() => pickDay(toDateText(otherDay))}
        />
      )}
      <Row wrap gap={space.xs}>
        {EARLIER_MINUTES.map((steps) => (
          <Row key={steps[0]} wrap gap={space.xs} style={{ flexGrow: steps.length, flexShrink: 1 }}>
            {steps.map(stepBack)}
          </Row>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  pickers: { rowGap: space.sm },
  picker: { flexGrow: 1, flexShrink: 1, minWidth: 122 * Math.min(fontScale(), 2) },
});
