import { DAY_MS } from '@baby-log/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { byMedicine, idOfRepeat, isDose, medicineOf } from '../../domain/medicine';
import useDoseWords from '../../hooks/useDoseWords';
import useFormat from '../../hooks/useFormat';
import { describeRepeat, nameOfMedicine } from '../../i18n/describeHome';
import { acknowledge } from '../../stores/home';
import Chip from '../Chip';
import Notice from '../Notice';
import Row from '../Row';
import ThemedText from '../ThemedText';
import EntriesByDay from './EntriesByDay';

/** One medicine's doses of the week, with the temperatures between them. It advises nothing. */
export default function Treatment({ treatment, repeats, now, medicine, name }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { doubt } = useDoseWords();
  const [chosen, choose] = useState(medicine);
  const medicines = byMedicine(treatment.filter(isDose));
  const doses = medicines.find(([last]) => medicineOf(last) === chosen) ?? medicines[0] ?? [];
  const ofLastDay = doses.filter((dose) => now - Date.parse(dose.started_at) < DAY_MS);

  useEffect(() => {
    acknowledge(repeats.map(idOfRepeat));
  }, [repeats]);

  return (
    <>
      {name && (
        <ThemedText role="heading" variant="heading">
          {name}
        </ThemedText>
      )}
      {repeats.length > 0 && (
        <Notice message={repeats.map((pair) => describeRepeat(pair, t, format)).join('\n')} />
      )}
      {doubt && <Notice icon="cloud-offline-outline" message={doubt} />}
      {doses.length > 0 && (
        <>
          <Row wrap gap={6}>
            {medicines.map(([last], at) => (
              <Chip
                key={last.id}
                label={nameOfMedicine(last, t)}
                selected={last === doses[0]}
                testID={`summary-medicine-${at}`}
                style={styles.chip}
                onPress={() => choose(medicineOf(last))}
              />
            ))}
          </Row>
          <ThemedText variant="strong">
            {t('summary.inLastDay', { n: ofLastDay.length })}
          </ThemedText>
        </>
      )}
      <EntriesByDay
        entries={treatment.filter((entry) => !isDose(entry) || doses.includes(entry))}
        testPrefix="treatment"
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
});
