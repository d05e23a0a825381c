import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { stepAmount } from '../../domain/entryForm';
import useFormat from '../../hooks/useFormat';
import usePalette from '../../hooks/usePalette';
import { radii } from '../../theme';
import Field from '../Field';
import IconButton from '../IconButton';
import Input from '../Input';
import Row from '../Row';
import TextField from '../TextField';

export default function FeedFields({ form, lastBottleMl }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { tinted } = usePalette();
  const amount = form.field('amount_ml');
  const label = `${t('entry.fields.amount_ml')} (${format.unit('amount_ml')})`;

  const stepper = (name, icon, direction) => (
    <IconButton
      icon={icon}
      tone="accent"
      repeats
      label={t(`entry.amount.${name}`)}
      testID={`amount-${name}`}
      onPress={() =>
        amount.onChange(stepAmount(amount.value, direction, format.units, lastBottleMl))
      }
      style={[styles.stepper, { backgroundColor: tinted }]}
    />
  );
  const [less, more] = [stepper('less', 'remove', -1), stepper('more', 'add', 1)];

  return (
    <>
      <Field label={label} error={amount.error}>
        <Row>
          {less}
          <Input
            label={label}
            testID="amount"
            variant="heading"
            inputMode="decimal"
            selectTextOnFocus
            style={styles.amount}
            {...amount}
          />
          {more}
        </Row>
      </Field>
      <TextField
        label={t('entry.minutes')}
        testID="duration"
        inputMode="numeric"
        selectTextOnFocus
        {...form.field('duration')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  amount: { flex: 1, textAlign: 'center' },
  stepper: { width: 56, alignSelf: 'stretch', borderRadius: radii.md },
});
