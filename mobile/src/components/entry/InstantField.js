import { MINUTE_MS } from '@baby-log/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toDateText } from '../../domain/calendar';
import { toTimeText, withDate } from '../../domain/pickedTime';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import { fontScale, space } from '../../theme';
import Chip from '../Chip';
import Field from '../Field';
import PickerBox from '../PickerBox';
import Row from '../Row';

const EARLIER_MINUTES = [5, 15, 30];

/** A date and a time, with quick steps back. `atTime(instant, '23:50')` says which day a time means. */
export default function InstantField({ name, label, value, onChange, error, atTime }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const picking = useRef({});

  // A picker reports each turn of a wheel. All count from where it began, so the day can't drift.
  function pickTime(timeText) {
    const from = picking.current.to === value ? picking.current.from : value;
    const to = timeText === toTimeText(from) ? from : atTime(from, timeText);
    picking.current = { from, to };
    onChange(to);
  }

  return (
    <Field label={label} error={error}>
      <Row wrap style={styles.pickers}>
        <PickerBox
          mode="date"
          label={t('entry.dateOf', { label })}
          testID={`${name}-date`}
          text={format.day(value, now)}
          value={toDateText(value)}
          max={toDateText(now)}
          onChange={(dateText) => onChange(withDate(value, dateText))}
          error={error}
          style={styles.picker}
        />
        <PickerBox
          mode="time"
          label={t('entry.timeOf', { label })}
          testID={`${name}-time`}
          text={format.time(value)}
          value={toTimeText(value)}
          onChange={pickTime}
          error={error}
          style={styles.picker}
        />
      </Row>
      <Row wrap>
        {EARLIER_MINUTES.map((m) => (
          <Chip
            key={m}
            fill
            repeats
            label={t('entry.earlier', { m })}
            spokenLabel={`${label} ${t('entry.earlier', { m })}`}
            accessibilityHint={t('entry.minutesEarlier', { m })}
            testID={`${name}-earlier-${m}`}
            onPress={() => onChange(value - m * MINUTE_MS)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  pickers: { rowGap: space.sm },
  picker: { flexGrow: 1, flexShrink: 1, minWidth: 122 * Math.min(fontScale(), 2) },
});
