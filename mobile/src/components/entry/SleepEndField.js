import { DAY_MS } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { timeBetween } from '../../domain/lengths';
import { pickInstant, pickTime } from '../../domain/pickedTime';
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
  const start = form.times.started_at.instant;
  const end = form.time('ended_at');
  const { label, shown, onPick } = end;
  const isRecent = now - start < DAY_MS;

  if (shown.instant === null) {
    return (
      <Field label={label} error={end.error} hint={end.hint}>
        <PickerBox
          mode="time"
          label={t('entry.timeOf', { label })}
          testID="end-time"
          text={t('entry.addEnd')}
          value=""
          onChange={(time) => onPick((pick) => pickTime(pick, null, time, Date.now()))}
        />
        {isRecent && (
          <Button
            variant="outline"
            label={t('entry.endNow')}
            testID="end-now"
            onPress={() => onPick((pick) => pickInstant(pick, Date.now()))}
          />
        )}
      </Field>
    );
  }

  const hasLength = !form.errors.started_at && !form.errors.ended_at;
  return (
    <>
      <InstantField name="end" {...end} />
      <Row wrap style={styles.summary}>
        {hasLength && (
          <ThemedText variant="strong" tone="sleep" testID="sleep-length" style={styles.length}>
            {t('entry.slept', { duration: format.duration(timeBetween(start, shown.instant)) })}
          </ThemedText>
        )}
        {isRecent && (
          <Chip
            label={t('entry.stillAsleep')}
            testID="still-asleep"
            onPress={() => onPick(() => null)}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'flex-end' },
  length: { flexGrow: 1 },
});
