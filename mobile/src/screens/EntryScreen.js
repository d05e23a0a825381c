import Header from '../components/Header';
import Page from '../components/Page';

export default function EntryScreen() {
  return <Page header={<Header back />} />;
}
