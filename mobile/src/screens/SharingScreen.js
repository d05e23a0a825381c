import Header from '../components/Header';
import Page from '../components/Page';

export default function SharingScreen() {
  return <Page header={<Header back />} />;
}
