import { readStanding } from '../db/account/standing';
import { countHeld, countWaiting, hasParked, listToFix } from '../db/waiting';
import { PHASE } from '../domain/standing';
import useLogQuery from './useLogQuery';

async function readUnsent(sql) {
  // Every record of a device-only log is pending, and none of them is waiting for anything.
  const isSyncing = (await readStanding(sql)).phase !== PHASE.deviceOnly;
  return {
    waiting: isSyncing ? await countWaiting(sql) : 0,
    held: await countHeld(sql),
    parked: await listToFix(sql),
  };
}

/**
 * How many records are `waiting` for the server, how many are `held` for its update, and those that
 * it rejected, or `undefined` at first.
 */
export default function useUnsent() {
  return useLogQuery(readUnsent);
}

const NONE_PARKED = { toFix: 0, isServerOld: false };

async function readParked(sql) {
  // Home asks after every tap, and nearly always there is nothing.
  if (!(await hasParked(sql))) return NONE_PARKED;
  return { toFix: (await listToFix(sql)).length, isServerOld: (await countHeld(sql)) > 0 };
}

/** What the server has not taken. It counts no waiting records, so Home can afford it. */
export const useParked = () => useLogQuery(readParked) ?? NONE_PARKED;
