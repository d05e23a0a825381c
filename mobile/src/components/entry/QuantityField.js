import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { stepQuantity } from '../../domain/stepper';
import useFormat from '../../hooks/useFormat';
import usePalette from '../../hooks/usePalette';
import { radii } from '../../theme';
import Field from '../Field';
import IconButton from '../IconButton';
import Input from '../Input';
import Row from '../Row';

/** A number in the parent's unit, between two steppers that start from the `usual` value. */
export default function QuantityField({ field, usual, label: name, testID, ...input }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { tinted } = usePalette();
  const label = t('entry.inUnit', { label: name, unit: format.unit(field) });

  const stepper = (way, icon, direction) => (
    <IconButton
      icon={icon}
      tone="accent"
      repeats
      label={t(`entry.steps.${way}`, { label: name })}
      testID={`${testID}-${way}`}
      onPress={() =>
        input.onChange(stepQuantity(field, input.value, direction, format.units, usual))
      }
      style={[styles.stepper, { backgroundColor: tinted }]}
    />
  );
  const [less, more] = [stepper('less', 'remove', -1), stepper('more', 'add', 1)];

  return (
    <Field label={label} error={input.error}>
      <Row>
        {less}
        <Input
          label={label}
          testID={testID}
          variant="heading"
          inputMode="decimal"
          selectTextOnFocus
          style={styles.number}
          {...input}
        />
        {more}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  number: { flex: 1, textAlign: 'center' },
  stepper: { width: 56, alignSelf: 'stretch', borderRadius: radii.md },
});
