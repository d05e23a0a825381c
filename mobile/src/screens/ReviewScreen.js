import Header from '../components/Header';
import Page from '../components/Page';

export default function ReviewScreen() {
  return <Page header={<Header back />} />;
}
