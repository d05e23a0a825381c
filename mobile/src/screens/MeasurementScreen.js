import { useTranslation } from 'react-i18next';
import MeasurementForm from '../components/growth/MeasurementForm';
import Header from '../components/Header';
import Notice from '../components/Notice';
import Page from '../components/Page';
import useMeasurement from '../hooks/useMeasurement';

function StoredMeasurement({ id }) {
  const { t } = useTranslation();
  const stored = useMeasurement(id);
  if (stored) return <MeasurementForm stored={stored} />;
  return (
    <Page header={<Header back title={t('growth.editTitle')} />}>
      {stored === null && <Notice message={t('errors.record_gone')} />}
    </Page>
  );
}

export default function MeasurementScreen({ route }) {
  const id = route.params?.id;
  return id ? <StoredMeasurement key={id} id={id} /> : <MeasurementForm />;
}
