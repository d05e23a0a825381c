import { effectOfCopy } from '#core';
import { findRecords } from '../models/records.js';
import { withInvite } from './invites.js';

/** Counts what a joiner's copy of a log would add to it and change in it, from its stamps alone. */
export function compareCopy(context, caller, { entries, measurements, ...given }) {
  return withInvite(context, caller, given, async (trx, householdId) => {
    const counts = { entries: 0, measurements: 0, changed: 0 };
    for (const [kind, copies] of Object.entries({ entries, measurements })) {
      const ids = copies.map((copy) => copy.id);
      const stored = await findRecords(trx, householdId, kind, ids);
      for (const copy of copies) {
        const effect = effectOfCopy(copy, stored.get(copy.id));
        if (effect) counts[effect === 'added' ? kind : 'changed'] += 1;
      }
    }
    return counts;
  });
}
