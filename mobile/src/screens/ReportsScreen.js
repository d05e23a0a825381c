import { useTranslation } from 'react-i18next';
import Header from '../components/Header';
import Page from '../components/Page';

export default function ReportsScreen() {
  const { t } = useTranslation();
  return <Page header={<Header title={t('tabs.reports')} />} />;
}
