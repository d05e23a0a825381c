import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { describeMeasurement, describeWeightChange } from '../../i18n/describeMeasurement';
import ListRow from '../ListRow';

export default function MeasurementRow({ measurement, change, isBeforeBirth }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const marks = isBeforeBirth ? [t('growth.beforeBirthMark')] : [];

  return (
    <ListRow
      testID={`measurement-${measurement.id}`}
      title={format.date(measurement.measured_on)}
      detail={[
        describeMeasurement(measurement, t, format, marks),
        ...describeWeightChange(change, t, format),
      ].join('\n')}
      onPress={() => navigation.navigate('Measurement', { id: measurement.id })}
    />
  );
}
