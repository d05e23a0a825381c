import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { recentMedicines } from '../../domain/medicine';
import useNow from '../../hooks/useNow';
import Chip from '../Chip';
import Field from '../Field';
import Row from '../Row';

const MOST_SHOWN = 4;

/** The medicines among the `others` that were given lately. One tap fills in a name and its last dose. */
export default function RecentMedicines({ form, others, choose }) {
  const { t } = useTranslation();
  const medicines = recentMedicines(others, useNow()).slice(0, MOST_SHOWN);
  const [name, dose] = [form.input('medicine_name'), form.input('dose')];
  if (medicines.length === 0) return null;

  return (
    <Field label={t('entry.recentMedicines')}>
      <Row wrap gap={6}>
        {medicines.map(({ last }, index) => (
          <Chip
            key={last.id}
            label={[last.medicine_name, last.dose].filter(Boolean).join(' ')}
            testID={`recent-medicine-${index}`}
            selected={name.value === last.medicine_name && dose.value === (last.dose ?? '')}
            style={styles.chip}
            onPress={() => choose(last)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
});
