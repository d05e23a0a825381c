import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../stores/toast';
import usePhone from './usePhone';

/** `syncNow()` syncs at once and says how it went, since a good sync may change nothing on screen. */
export default function useSyncNow() {
  const { t } = useTranslation();
  const { sync } = usePhone();
  const [isSyncing, setSyncing] = useState(false);

  async function syncNow() {
    setSyncing(true);
    await sync.syncNow();
    setSyncing(false);
    const { offline, signedOut, problem } = sync.status.getState();
    if (offline || signedOut || problem) showToast({ tone: 'warning', message: t('sync.failed') });
    else showToast({ tone: 'success', message: t('sync.done') });
  }

  return { syncNow, isSyncing };
}
