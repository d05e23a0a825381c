import { MINUTE_MS } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import { STATE } from '../domain/standing';
import useBlocker from './account/useBlocker';
import useStanding from './account/useStanding';
import useDownload from './useDownload';
import useFormat from './useFormat';
import useNow from './useNow';
import useSyncStatus from './useSyncStatus';
import useUnsent from './useUnsent';

const LOOKS = {
  checking: { icon: 'cloud-outline', tone: 'quiet' },
  signedOut: { icon: 'log-in-outline', tone: 'warning' },
  paused: { icon: 'pause-circle-outline', tone: 'warning' },
  heldUp: { icon: 'alert-circle-outline', tone: 'warning' },
  phoneOnly: { icon: 'phone-portrait-outline', tone: 'accent' },
  offline: { icon: 'cloud-offline-outline', tone: 'quiet' },
  receiving: { icon: 'cloud-download-outline', tone: 'accent' },
  serverOld: { icon: 'server-outline', tone: 'warning' },
  toFix: { icon: 'build-outline', tone: 'warning' },
  sending: { icon: 'cloud-upload-outline', tone: 'accent' },
  saved: { icon: 'cloud-done-outline', tone: 'success' },
};

function stateOf({ status, standing, unsent, blocker }) {
  if (blocker) return blocker === 'signed_out' ? 'signedOut' : 'paused';
  if (status.problem) return 'heldUp';
  if (standing.state === STATE.deviceOnly) return 'phoneOnly';
  if (status.offline) return 'offline';
  if (standing.state === STATE.toUpload) return 'sending';
  if (!standing.isWhole) return 'receiving';
  if (!unsent) return 'checking';
  if (unsent.parked.length > 0) return 'toFix';
  if (unsent.waiting > 0) return 'sending';
  return unsent.held > 0 ? 'serverOld' : 'saved';
}

/** The one thing about sync that matters most now: its `state`, `icon`, `tone` and words. */
export default function useSyncSummary() {
  const { t } = useTranslation();
  const format = useFormat();
  const status = useSyncStatus();
  const unsent = useUnsent();
  const now = useNow();
  const download = useDownload();
  const state = stateOf({ status, standing: useStanding(), unsent, blocker: useBlocker() });

  function detail() {
    if (state === 'phoneOnly') return t('sync.notShared');
    if (state === 'receiving' && download) {
      const { received, total } = download;
      return t('sync.received', { received: format.number(received), total: format.number(total) });
    }
    if (unsent?.waiting)
      return t('sync.wait', { records: format.count('records', unsent.waiting) });
    if (status.lastSyncedAt === null) return t('sync.neverSynced');
    const age = now - status.lastSyncedAt;
    // The time of a sync is stored once a minute, so a younger one may be from this very second.
    if (age < 2 * MINUTE_MS) return t('sync.syncedJustNow');
    return t('sync.syncedAgo', { ago: format.ago(age) });
  }

  return {
    state,
    ...LOOKS[state],
    title: t(`sync.titles.${state}`),
    detail: detail(),
    unsent,
    download,
  };
}
