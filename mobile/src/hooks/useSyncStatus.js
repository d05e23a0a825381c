import { useStore } from 'zustand';
import usePhone from './usePhone';

/** The `SyncStatus` (see sync/status), or the part of it that `select` picks. */
export default function useSyncStatus(select) {
  return useStore(usePhone().sync.status, select);
}
