import { useCallback, useEffect } from 'react';
import { countMergePairs, findMergePairs } from '../../db/duplicates';
import { showFailure } from '../../stores/toast';
import useLogQuery from '../useLogQuery';
import usePhone from '../usePhone';
import useStanding from './useStanding';

/**
 * How many pairs are left to review of the merge or import that left this `notice`. They are found
 * once the log has come down.
 */
export default function useDuplicateCount(notice) {
  const { db } = usePhone();
  const { isWhole } = useStanding();
  const count = useLogQuery(useCallback((sql) => countMergePairs(sql, notice), [notice]));
  const isDue = count === null && isWhole;

  useEffect(() => {
    if (!isDue) return;
    db.write((sql) => findMergePairs(sql, notice), 'sync').catch((error) =>
      showFailure(error, 'not_stored'),
    );
  }, [db, isDue, notice]);

  return count ?? 0;
}
