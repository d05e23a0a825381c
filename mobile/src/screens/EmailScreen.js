import Header from '../components/Header';
import Page from '../components/Page';

export default function EmailScreen() {
  return <Page header={<Header back />} />;
}
