import { useCallback } from 'react';
import { combine, duplicatesOf, idsOf, keepBoth, listMergePairs, readPair } from '../db/duplicates';
import useLogQuery from './useLogQuery';
import useLogWrite from './useLogWrite';

// More come into view as these are answered.
const SHOWN_PAIRS = 20;

/** The likely duplicates to review: the last merge's, or with `id` only that entry's. */
export default function useReview(id) {
  const write = useLogWrite();
  const review = useLogQuery(
    useCallback(
      async (sql) => {
        const all = await (id ? duplicatesOf(sql, id) : listMergePairs(sql));
        const pairs = [];
        for (const ids of all.slice(0, SHOWN_PAIRS)) pairs.push(await readPair(sql, ids));
        return { all, pairs };
      },
      [id],
    ),
  );

  return {
    pairs: review?.pairs,
    total: review?.all.length,
    combine: (pair) => write((sql, now) => combine(sql, idsOf(pair), now)),
    keepBoth: (pair) => write((sql, now) => keepBoth(sql, idsOf(pair), now)),
    keepAll: () =>
      write(async (sql, now) => {
        for (const ids of review.all) await keepBoth(sql, ids, now);
      }),
  };
}
