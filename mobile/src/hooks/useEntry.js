import { useCallback } from 'react';
import { findEntry } from '../db/entries';
import { otherSleeps } from '../db/taps';
import { lastBottleAmount } from '../db/timeline';
import useLogQuery from './useLogQuery';

/** An `entry` as it stands, kept current, with what its editor needs to know of the others. */
export default function useEntry(id) {
  return useLogQuery(
    useCallback(
      async (sql) => ({
        entry: await findEntry(sql, id),
        otherSleeps: await otherSleeps(sql, id, Date.now()),
        lastBottleMl: await lastBottleAmount(sql),
      }),
      [id],
    ),
  );
}
