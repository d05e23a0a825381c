import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MEASURES } from '../../domain/growth';
import useFormat from '../../hooks/useFormat';
import ListRow from '../ListRow';

const NO_BREAK_SPACE = '\u00A0';

export default function MeasurementRow({ measurement, isBeforeBirth }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const values = MEASURES.filter(({ field }) => measurement[field] !== null).map(
    ({ name, field }) =>
      t(`growth.values.${name}`, { value: format.quantity(field, measurement[field]) }),
  );
  const marks = isBeforeBirth ? [t('growth.beforeBirthMark')] : [];

  return (
    <ListRow
      testID={`measurement-${measurement.id}`}
      title={format.date(measurement.measured_on)}
      // A line may break between two values, and never inside one.
      detail={values
        .map((value) => value.replaceAll(' ', NO_BREAK_SPACE))
        .concat(marks)
        .join(`${NO_BREAK_SPACE}· `)}
      onPress={() => navigation.navigate('Measurement', { id: measurement.id })}
    />
  );
}
