import { useTranslation } from 'react-i18next';
import { childToName } from '../domain/children';
import { describeEntry } from '../i18n/describeEntry';
import useFormat from './useFormat';
import useLog from './useLog';

/** Gives the words for what the editor has just stored: whose it is, if that needs saying, and when. */
export default function useSavedWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const log = useLog();

  return function wordSaved({ entry, wasNew }) {
    const { title } = describeEntry({ entry }, t, format);
    const what = [childToName(log, entry)?.name, title].filter(Boolean).join(' · ');
    const when = format.dayAndTime(entry.started_at, Date.now());
    return wasNew ? t('entry.added', { what, when }) : t('entry.saved', { what, when });
  };
}
