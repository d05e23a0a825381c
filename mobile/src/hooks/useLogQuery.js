import { useFocusEffect } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { watchQuery } from '../db/watch';
import { showFailure } from '../stores/toast';
import useIsStalled from './useIsStalled';
import usePhone from './usePhone';

/**
 * The result of `query(sql)`, kept current while the screen is in view, and `undefined` until the
 * first one. `query` must keep its identity between renders: a module's function, or `useCallback`.
 * A result that was read `ahead` serves until then. A constant `fallback` stands in for a first result
 * that could not be read.
 */
export default function useLogQuery(query, { goesFirst, ahead, fallback } = {}) {
  const { db } = usePhone();
  const showsWaiting = useIsStalled();
  const [data, setData] = useState(ahead);
  useFocusEffect(
    useCallback(
      () =>
        watchQuery(
          db,
          query,
          (next) => setData((previous) => replaceEqualDeep(previous, next)),
          (error) => {
            showFailure(error, 'not_read');
            setData((previous) => previous ?? fallback);
          },
          { goesFirst, showsWaiting },
        ),
      [db, query, goesFirst, showsWaiting, fallback],
    ),
  );
  return data;
}
