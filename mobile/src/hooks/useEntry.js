import { ENTRY_TYPES, timeOrderedId } from '@baby-log/core';
import { useCallback, useState } from 'react';
import { newId } from '../db/edits';
import { findEntry } from '../db/entries';
import { recentOthers, usualBottle, usualTopUp } from '../db/habits';
import { otherSleeps } from '../db/taps';
import { draftEntry } from '../domain/entryForm';
import useLogQuery from './useLogQuery';

const draftNow = (type) => draftEntry(timeOrderedId(newId(), Date.now()), type, Date.now());

/**
 * The `entry` with an `id` as it stands, kept current, with what its editor needs to know of the
 * others. Given a `type` in place of an id, it is one that `isNew` until it has been stored.
 */
export default function useEntry({ id, type }) {
  const [draft] = useState(() => (!id && ENTRY_TYPES.includes(type) ? draftNow(type) : undefined));
  const wanted = id ?? draft?.id;
  return useLogQuery(
    useCallback(
      async (sql) => {
        const stored = await findEntry(sql, wanted);
        return {
          entry: stored ?? draft,
          isNew: !stored,
          otherSleeps: await otherSleeps(sql, wanted, Date.now()),
          habits: {
            bottle: await usualBottle(sql),
            topUp: await usualTopUp(sql),
            others: (await recentOthers(sql)).filter((other) => other.id !== stored?.id),
          },
        };
      },
      [wanted, draft],
    ),
  );
}
