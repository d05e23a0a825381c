import Header from '../components/Header';
import Page from '../components/Page';

export default function ProfileScreen() {
  return <Page header={<Header back />} />;
}
