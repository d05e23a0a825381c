import { isSameYear } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dayOf, toDateText } from '../../domain/calendar';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import IconButton from '../IconButton';
import Row from '../Row';
import ThemedText from '../ThemedText';

function Arrow({ name, ...props }) {
  const { t } = useTranslation();
  const tone = props.disabled ? 'quiet' : 'accent';
  return (
    <IconButton
      repeats
      tone={tone}
      label={t(`reports.steps.${name}`)}
      testID={`report-${name}`}
      {...props}
    />
  );
}

/** Names a report's `days`, between the arrows that step to earlier and later ones. */
export default function PeriodStepper({ days, hasEarlier, hasLater, onStep }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow(dayOf);
  const [first, last] = [days[0].day, days.at(-1).day];
  const name = (day) =>
    isSameYear(last, today) ? format.monthAndDay(day) : format.date(toDateText(day));

  return (
    <Row gap={0}>
      <Arrow name="earlier" icon="chevron-back" disabled={!hasEarlier} onPress={() => onStep(-1)} />
      <ThemedText
        variant="strong"
        centred
        aria-live="polite"
        testID="report-period"
        style={styles.name}
      >
        {first === last
          ? format.day(last, today)
          : t('reports.range', { from: name(first), to: name(last) })}
      </ThemedText>
      <Arrow name="later" icon="chevron-forward" disabled={!hasLater} onPress={() => onStep(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
