import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState';
import EntryEditor from '../components/entry/EntryEditor';
import Header from '../components/Header';
import Page from '../components/Page';
import useEntry from '../hooks/useEntry';
import { hideToast } from '../stores/toast';

/** Opens on `{ id, focus? }`, where `focus` is a field to type in, or on a new entry of `{ type }`. */
export default function EntryScreen({ route }) {
  const { t } = useTranslation();
  const found = useEntry(route.params ?? {});
  // One left from the screen before would cover a field, or Done.
  useEffect(() => void hideToast(), []);
  if (found?.entry)
    return <EntryEditor key={found.entry.id} focus={route.params.focus} {...found} />;
  return (
    <Page header={<Header back />}>
      {found && (
        <EmptyState icon="search" title={t('entry.notFound')} message={t('errors.record_gone')} />
      )}
    </Page>
  );
}
