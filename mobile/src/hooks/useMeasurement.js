import { useCallback } from 'react';
import { findRecord } from '../db/rows';
import useLastKnown from './useLastKnown';
import useLogQuery from './useLogQuery';

/** A measurement for its form: `undefined` while it loads, and `null` if the log has no such one. */
export default function useMeasurement(id) {
  const current = useLogQuery(
    useCallback(
      async (sql) => {
        const record = await findRecord(sql, 'measurements', id);
        return record && !record.deleted ? record : null;
      },
      [id],
    ),
  );
  return useLastKnown(current);
}
