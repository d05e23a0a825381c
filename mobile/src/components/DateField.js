import { useTranslation } from 'react-i18next';
import useFormat from '../hooks/useFormat';
import Field from './Field';
import PickerBox from './PickerBox';

/** A calendar date. `value`, `min` and `max` are spelt 2027-01-06; `value` may be empty. */
export default function DateField({ label, error, value, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = value ? format.date(value) : t('common.choose');
  return (
    <Field label={label} error={error}>
      <PickerBox mode="date" label={label} text={text} value={value} error={error} {...props} />
    </Field>
  );
}
