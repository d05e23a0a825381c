import { useEffect } from 'react';
import { countMergePairs, findMergePairs } from '../../db/duplicates';
import { showFailure } from '../../stores/toast';
import useLogQuery from '../useLogQuery';
import usePhone from '../usePhone';
import useStanding from './useStanding';

/** How many pairs the last merge has left to review. They are found once the log has come down. */
export default function useDuplicateCount() {
  const { db } = usePhone();
  const { isWhole } = useStanding();
  const count = useLogQuery(countMergePairs);
  const isDue = count === null && isWhole;

  useEffect(() => {
    if (isDue) db.write(findMergePairs, 'sync').catch((error) => showFailure(error, 'not_stored'));
  }, [db, isDue]);

  return count ?? 0;
}
