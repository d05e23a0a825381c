import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useField from '../../hooks/useField';
import useFormat from '../../hooks/useFormat';
import Field from '../Field';
import IconButton from '../IconButton';
import PickerBox from '../PickerBox';
import Row from '../Row';

/** The form's `due_date`, which may be `null`. A phone's picker cannot clear a date, so a button does. */
export default function DueDateField({ control }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, onChange, error } = useField(control, 'due_date');

  return (
    <Field label={t('profile.dueDate')} hint={t('profile.dueDateHint')} error={error}>
      <Row gap={0}>
        <PickerBox
          mode="date"
          label={t('profile.dueDate')}
          testID="due-date"
          text={value ? format.date(value) : t('common.choose')}
          value={value ?? ''}
          error={error}
          onChange={onChange}
          style={styles.box}
        />
        {value && (
          <IconButton
            icon="close"
            tone="quiet"
            label={t('profile.clearDueDate')}
            testID="clear-due-date"
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
});
