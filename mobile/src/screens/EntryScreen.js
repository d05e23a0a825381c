import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState';
import EntryEditor from '../components/entry/EntryEditor';
import Header from '../components/Header';
import Page from '../components/Page';
import useEntry from '../hooks/useEntry';
import { hideToast } from '../stores/toast';

function OpenEntry({ opening, onNext }) {
  const { t } = useTranslation();
  const found = useEntry(opening);
  if (found?.entry) return <EntryEditor found={found} opening={opening} onNext={onNext} />;
  return (
    <Page header={<Header back />}>
      {found && (
        <EmptyState icon="search" title={t('entry.notFound')} message={t('errors.record_gone')} />
      )}
    </Page>
  );
}

/**
 * Opens on `{ id, focus? }`, where `focus` is a field to type in, or on a new entry of
 * `{ type, start?, isDated? }`, whose day is never guessed if it `isDated`. Further new entries can
 * follow in its place. Only that makes a new form: nothing that arrives by sync does.
 */
export default function EntryScreen({ route: { params = {} } }) {
  const [followers, setFollowers] = useState([]);
  // One left from the screen before would cover a field, or Done.
  useEffect(() => void hideToast(), []);
  const { id, focus, type, start, isDated } = params;
  return (
    <OpenEntry
      key={`${id} ${followers.length}`}
      opening={followers.at(-1) ?? { id, focus, type, start, isDated }}
      onNext={(next) => setFollowers((earlier) => [...earlier, next])}
    />
  );
}
