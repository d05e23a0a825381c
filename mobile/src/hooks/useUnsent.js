import { readStanding } from '../db/standing';
import { countWaiting, listToFix } from '../db/waiting';
import { PHASE } from '../domain/standing';
import useLogQuery from './useLogQuery';

async function readUnsent(sql) {
  // Every record of a device-only log is pending, and none of them is waiting for anything.
  const isSyncing = (await readStanding(sql)).phase !== PHASE.deviceOnly;
  return { waiting: isSyncing ? await countWaiting(sql) : 0, parked: await listToFix(sql) };
}

/** How many records are `waiting` for the server, and those it rejected, or `undefined` at first. */
export default function useUnsent() {
  return useLogQuery(readUnsent);
}

/** How many records the server rejected. It counts no waiting ones, so Home can afford it. */
export const useToFixCount = () => useLogQuery(listToFix)?.length ?? 0;
