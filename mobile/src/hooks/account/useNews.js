import { useEffect } from 'react';
import { dropOutdatedNotices } from '../../db/outdatedNotices';
import { showFailure } from '../../stores/toast';
import useLog from '../useLog';
import usePhone from '../usePhone';
import useAccount from './useAccount';

/** The account's notices, newest first, cleared of those that are no longer true. */
export default function useNews() {
  const { db } = usePhone();
  const { notices } = useAccount();
  const log = useLog();

  useEffect(() => {
    if (notices.length === 0) return;
    db.write(dropOutdatedNotices, 'sync').catch((error) => showFailure(error, 'not_stored'));
  }, [db, notices, log]);

  return [...notices].reverse();
}
