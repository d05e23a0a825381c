import { useCallback } from 'react';
import { forChild } from '../db/rows';
import useLog from './useLog';
import useLogQuery from './useLogQuery';

/** As `useLogQuery`, but after a switch of child it is `undefined` again, and never the sibling's. */
export default function useChildQuery(query) {
  const id = useLog()?.baby.id;
  const read = useLogQuery(
    useCallback(async (sql) => id && { id, data: await query(forChild(sql, id)) }, [id, query]),
  );
  return read?.id === id ? read?.data : undefined;
}
