import { SEXES } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import { toDateText } from '../../domain/calendar';
import { EARLIEST_BIRTH_DATE } from '../../domain/profile';
import useField from '../../hooks/useField';
import useNow from '../../hooks/useNow';
import DateField from '../DateField';
import Field from '../Field';
import Segments from '../Segments';
import TextField from '../TextField';

export default function BabyFields({ control }) {
  const { t } = useTranslation();
  const today = useNow(toDateText);
  const name = useField(control, 'name');
  const birthDate = useField(control, 'birth_date');
  const sex = useField(control, 'sex');

  return (
    <>
      <TextField
        label={t('profile.name')}
        testID="baby-name"
        autoCapitalize="words"
        autoComplete="off"
        {...name}
      />
      <DateField
        label={t('profile.birthDate')}
        testID="birth-date"
        min={EARLIEST_BIRTH_DATE}
        max={today}
        {...birthDate}
      />
      <Field label={t('profile.sex')} error={sex.error}>
        <Segments
          label={t('profile.sex')}
          options={SEXES.map((value) => ({
            value,
            label: t(`profile.sexes.${value}`),
            testID: `sex-${value}`,
          }))}
          value={sex.value}
          onChange={sex.onChange}
        />
      </Field>
    </>
  );
}
