import { DAY_MS } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { endAtTime } from '../../domain/pickedTime';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import Button from '../Button';
import Chip from '../Chip';
import Field from '../Field';
import PickerBox from '../PickerBox';
import Row from '../Row';
import ThemedText from '../ThemedText';
import InstantField from './InstantField';

/** A sleep's end. An open sleep gets one only from the parent: now, or a time that they pick. */
export default function SleepEndField({ form }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const start = form.field('started_at').value;
  const end = form.field('ended_at');
  const label = t('entry.fields.ended_at');
  const isRecent = now - start < DAY_MS;

  if (end.value === null) {
    return (
      <Field label={label} error={end.error}>
        <PickerBox
          mode="time"
          label={t('entry.timeOf', { label })}
          testID="end-time"
          text={t('entry.addEnd')}
          value=""
          onChange={(timeText) => end.onChange(endAtTime(start, timeText))}
        />
        {isRecent && (
          <Button
            variant="outline"
            label={t('entry.endNow')}
            testID="end-now"
            onPress={() => end.onChange(Date.now())}
          />
        )}
      </Field>
    );
  }

  return (
    <>
      <InstantField
        name="end"
        label={label}
        atTime={(endSoFar, timeText) => endAtTime(start, timeText, endSoFar)}
        {...end}
      />
      <Row wrap style={styles.summary}>
        <ThemedText variant="strong" tone="sleep" testID="sleep-length">
          {t('entry.slept', { duration: format.duration(end.value - start) })}
        </ThemedText>
        {isRecent && (
          <Chip
            label={t('entry.stillAsleep')}
            testID="still-asleep"
            onPress={() => end.onChange(null)}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between' },
});
