import { countWaiting, listParked } from '../db/waiting';
import useLogQuery from './useLogQuery';

/** The rejected records that the parent can open, which a deleted one is not. */
export const listToFix = async (sql) =>
  (await listParked(sql)).filter(({ record }) => !record.deleted);

const readUnsent = async (sql) => ({
  waiting: await countWaiting(sql),
  parked: await listToFix(sql),
});

/** How many records are `waiting` for the server, and those it rejected, or `undefined` at first. */
export default function useUnsent() {
  return useLogQuery(readUnsent);
}
