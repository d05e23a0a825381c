import { useTranslation } from 'react-i18next';
import { readDownload } from '../db/account/download';
import useLogQuery from './useLogQuery';

/** `{ received, total }` while a long log is coming down, and nothing otherwise. */
export default function useDownload() {
  return useLogQuery(readDownload);
}

/** "Getting the log… 39%", for a log that is not yet whole. */
export function useProgressWords() {
  const { t } = useTranslation();
  const download = useDownload();
  if (!download) return t('sync.titles.receiving');
  return t('sync.progress', { percent: Math.floor((100 * download.received) / download.total) });
}
