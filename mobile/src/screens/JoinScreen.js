import Header from '../components/Header';
import Page from '../components/Page';

export default function JoinScreen() {
  return <Page header={<Header back />} />;
}
