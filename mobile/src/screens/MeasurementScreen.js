import Header from '../components/Header';
import Page from '../components/Page';

export default function MeasurementScreen() {
  return <Page header={<Header back />} />;
}
