import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState';
import EntryEditor from '../components/entry/EntryEditor';
import Header from '../components/Header';
import Page from '../components/Page';
import useEntry from '../hooks/useEntry';

export default function EntryScreen({ route }) {
  const { t } = useTranslation();
  const found = useEntry(route.params.id);
  if (found?.entry) return <EntryEditor key={found.entry.id} {...found} />;
  return (
    <Page header={<Header back />}>
      {found && (
        <EmptyState icon="search" title={t('entry.notFound')} message={t('errors.record_gone')} />
      )}
    </Page>
  );
}
