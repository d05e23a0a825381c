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
export default function useDuplicateCount({ topic, step }) {
  const { db } = usePhone();
  const { isWhole } = useStanding();
  const count = useLogQuery(useCallback((sql) => countMergePairs(sql, topic), [topic]));
  const isDue = count === null && isWhole;

  useEffect(() => {
    if (!isDue) return;
    db.write((sql) => findMergePairs(sql, topic), 'sync').catch((error) =>
      showFailure(error, 'not_stored'),
    );
    // A second step can take the notice's place while the count is still `null`.
  }, [db, isDue, topic, step]);

  return count ?? 0;
}
