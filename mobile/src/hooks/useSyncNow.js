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
    const outcome = await sync.retry();
    setSyncing(false);
    const tone = outcome === 'synced' ? 'success' : 'warning';
    showToast({ tone, message: t(`sync.outcomes.${outcome}`) });
  }

  return { syncNow, isSyncing };
}
