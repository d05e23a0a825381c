import { listSteps } from '../db/steps';
import useLogQuery from './useLogQuery';

const readSteps = (sql) => listSteps(sql, Date.now());

/** This phone's merges and imports that can still be undone, the latest first. */
export default function useSteps() {
  return useLogQuery(readSteps) ?? [];
}
