import { PHASE } from '../db/logs';
import { readPhone } from '../db/phone';
import { countWaiting, listParked } from '../db/waiting';
import useLogQuery from './useLogQuery';

/** The rejected records that the parent can open, which a deleted one is not. */
export const listToFix = async (sql) =>
  (await listParked(sql)).filter(({ record }) => !record.deleted);

async function readUnsent(sql) {
  // Every record of a device-only log is pending, and none of them is waiting for anything.
  const isSyncing = (await readPhone(sql)).phase !== PHASE.deviceOnly;
  return { waiting: isSyncing ? await countWaiting(sql) : 0, parked: await listToFix(sql) };
}

/** How many records are `waiting` for the server, and those it rejected, or `undefined` at first. */
export default function useUnsent() {
  return useLogQuery(readUnsent);
}
