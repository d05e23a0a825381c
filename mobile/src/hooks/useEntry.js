import { useCallback } from 'react';
import { latestEntry } from '../db/entries';
import { findRecord } from '../db/rows';
import { lastBottleAmount } from '../db/timeline';
import useLogQuery from './useLogQuery';

/** An `entry` as it stands, kept current, with what its editor needs to know of the others. */
export default function useEntry(id) {
  return useLogQuery(
    useCallback(
      async (sql) => {
        const lastSleep = await latestEntry(sql, 'sleep', { condition: 'ended_at IS NOT NULL' });
        return {
          entry: await findRecord(sql, 'entries', id),
          lastSleepEnd: lastSleep?.ended_at,
          lastBottleMl: await lastBottleAmount(sql),
        };
      },
      [id],
    ),
  );
}
