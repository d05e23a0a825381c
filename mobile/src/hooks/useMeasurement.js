import { useCallback, useState } from 'react';
import { findRecord } from '../db/rows';
import useLogQuery from './useLogQuery';

/**
 * A measurement for its form. One that is deleted meanwhile stays as it last was, so the form stays too.
 * `undefined` while it loads, and `null` if the log has no such one.
 */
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
  const [last, setLast] = useState();
  if (current && current !== last) setLast(current);
  return current ?? last ?? current;
}
