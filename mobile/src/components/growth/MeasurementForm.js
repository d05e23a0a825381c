import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toDateText } from '../../domain/calendar';
import { MEASURES } from '../../domain/growth';
import { unitOf } from '../../domain/units';
import useField from '../../hooks/useField';
import useFormat from '../../hooks/useFormat';
import useMeasurementForm from '../../hooks/useMeasurementForm';
import useNow from '../../hooks/useNow';
import { space } from '../../theme';
import Button from '../Button';
import Card from '../Card';
import DateField from '../DateField';
import ChildChoice from '../entry/ChildChoice';
import Header from '../Header';
import IconButton from '../IconButton';
import Page from '../Page';
import Row from '../Row';
import TextField from '../TextField';
import ThemedText from '../ThemedText';
import EarlierVersions from '../versions/EarlierVersions';

function MeasureBox({ control, name, field, unit, testID = name }) {
  const { t } = useTranslation();
  const words = { measure: t(`growth.measures.${name}`), unit: t(`units.${unit}`) };
  return (
    <TextField
      label={t('growth.fieldLabel', words)}
      testID={testID}
      inputMode="decimal"
      autoComplete="off"
      {...useField(control, field)}
    />
  );
}

function MeasureField(props) {
  const unit = unitOf(props.field, useFormat().units);
  if (unit !== 'lb') return <MeasureBox {...props} unit={unit} />;
  return (
    <Row gap={space.md} style={styles.boxes}>
      <View style={styles.box}>
        <MeasureBox {...props} unit="lb" />
      </View>
      <View style={styles.box}>
        <MeasureBox {...props} field="ounces" unit="oz" testID="weight-oz" />
      </View>
    </Row>
  );
}

/** The page that edits a `stored` measurement, or adds one. */
export default function MeasurementForm({ stored }) {
  const { t } = useTranslation();
  const today = useNow(toDateText);
  const { control, babyId, birthDate, giveTo, isBusy, remove, storeTyped, submit } =
    useMeasurementForm(stored);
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
        <ChildChoice form={{ entry: { baby_id: babyId }, giveTo }} />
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
      {stored && (
        <EarlierVersions kind="measurements" id={stored.id} onBeforeRestore={storeTyped} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  boxes: { alignItems: 'flex-start' },
  box: { flex: 1 },
});
