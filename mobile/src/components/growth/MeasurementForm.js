import { useTranslation } from 'react-i18next';
import { toDateText } from '../../domain/calendar';
import { MEASURES } from '../../domain/growth';
import useField from '../../hooks/useField';
import useFormat from '../../hooks/useFormat';
import useMeasurementForm from '../../hooks/useMeasurementForm';
import useNow from '../../hooks/useNow';
import Button from '../Button';
import Card from '../Card';
import DateField from '../DateField';
import Header from '../Header';
import IconButton from '../IconButton';
import Page from '../Page';
import TextField from '../TextField';
import ThemedText from '../ThemedText';

function MeasureField({ control, name, field }) {
  const { t } = useTranslation();
  const unit = useFormat().unit(field);
  return (
    <TextField
      label={t('growth.fieldLabel', { measure: t(`growth.measures.${name}`), unit })}
      testID={name}
      inputMode="decimal"
      autoComplete="off"
      {...useField(control, field)}
    />
  );
}

/** The page that edits a `stored` measurement, or adds one. */
export default function MeasurementForm({ stored }) {
  const { t } = useTranslation();
  const today = useNow(toDateText);
  const { control, birthDate, isBusy, remove, submit } = useMeasurementForm(stored);
  const date = useField(control, 'measured_on');

  const header = (
    <Header back title={t(stored ? 'growth.editTitle' : 'growth.add')}>
      {stored && (
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={t('common.delete')}
          testID="delete-measurement"
          disabled={isBusy}
          onPress={remove}
        />
      )}
    </Header>
  );
  const footer = (
    <Button label={t('common.save')} testID="save-measurement" busy={isBusy} onPress={submit} />
  );

  return (
    <Page header={header} footer={footer}>
      <Card>
        <DateField
          label={t('growth.date')}
          testID="measured-on"
          min={birthDate}
          max={today}
          {...date}
        />
        {MEASURES.map(({ name, field }) => (
          <MeasureField key={name} control={control} name={name} field={field} />
        ))}
        <ThemedText variant="caption" tone="quiet">
          {t('growth.formHint')}
        </ThemedText>
      </Card>
    </Page>
  );
}
