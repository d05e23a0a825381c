import { countWaiting, listParked } from '../db/waiting';
import useLogQuery from './useLogQuery';

async function readUnsent(sql) {
  // A deleted record leaves the parent nothing to open.
  const parked = (await listParked(sql)).filter(({ record }) => !record.deleted);
  return { waiting: await countWaiting(sql), parked };
}

/** How many records are `waiting` for the server, and those it rejected, or `undefined` at first. */
export default function useUnsent() {
  return useLogQuery(readUnsent);
}
