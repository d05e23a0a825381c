import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayOf, toDateText } from '../../domain/calendar';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import IconButton from '../IconButton';
import PickerBox from '../PickerBox';
import Row from '../Row';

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

/** Names a report's `days` in a box that jumps to a date, between the arrows that step. */
export default function PeriodStepper({ days, firstDay, hasEarlier, hasLater, onStep, onJump }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow(dayOf);
  const [first, last] = [days[0].day, days.at(-1).day];
  const name = (day) =>
    isSameYear(last, today) ? format.monthAndDay(day) : format.date(toDateText(day));
  const oneDay = last === today ? t('reports.todaySoFar') : format.day(last, today);

  return (
    <Row gap={0}>
      <Arrow name="earlier" icon="chevron-back" disabled={!hasEarlier} onPress={() => onStep(-1)} />
      <View aria-live="polite" testID="report-period" style={styles.name}>
        <PickerBox
          mode="date"
          label={t('reports.jump')}
          testID="report-date"
          text={first === last ? oneDay : t('reports.range', { from: name(first), to: name(last) })}
          value={toDateText(last)}
          min={toDateText(firstDay)}
          max={toDateText(today)}
          onChange={onJump}
        />
      </View>
      <Arrow name="later" icon="chevron-forward" disabled={!hasLater} onPress={() => onStep(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
