import { useCallback, useState } from 'react';
import { findRecord } from '../db/rows';
import useLogQuery from './useLogQuery';

/**
 * A measurement as it was when its screen opened, so that a sync never changes what is being typed.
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
  const [opened, setOpened] = useState();
  if (!opened && current !== opened) setOpened(current);
  return opened;
}
