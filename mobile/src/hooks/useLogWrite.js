import { useCallback } from 'react';
import { holdUnsaved } from '../platform/unsaved';
import { showFailure } from '../stores/toast';
import usePhone from './usePhone';

/**
 * Gives `write(job)`, which commits `job(sql, now)` and resolves with its result, or `true` if it
 * has none. If nothing was stored it tells the parent why, and resolves with `false`.
 */
export default function useLogWrite() {
  const { db } = usePhone();
  return useCallback(
    async (job) => {
      const now = Date.now();
      const release = holdUnsaved();
      try {
        return (await db.write((sql) => job(sql, now))) ?? true;
      } catch (error) {
        showFailure(error, 'not_stored');
        return false;
      } finally {
        release();
      }
    },
    [db],
  );
}
