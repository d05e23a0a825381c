import Header from '../components/Header';
import Page from '../components/Page';

export default function SyncScreen() {
  return <Page header={<Header back />} />;
}
