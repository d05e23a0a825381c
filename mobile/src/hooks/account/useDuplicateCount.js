import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { likelyDuplicates } from '../../db/duplicates';
import { showFailure } from '../../stores/toast';
import usePhone from '../usePhone';
import useAccount from './useAccount';

/**
 * How many pairs a merge has left to review, once the shared log has come down. Counting reads the
 * whole log, so it happens as the screen comes into view and not after every tap.
 */
export default function useDuplicateCount(hasMerged) {
  const { db } = usePhone();
  const { catchingUp } = useAccount();
  const [count, setCount] = useState(0);
  const isDue = hasMerged && !catchingUp;

  useFocusEffect(
    useCallback(() => {
      if (!isDue) return;
      db.read(likelyDuplicates).then(
        (pairs) => setCount(pairs.length),
        (error) => showFailure(error, 'not_read'),
      );
    }, [db, isDue]),
  );
  return count;
}
