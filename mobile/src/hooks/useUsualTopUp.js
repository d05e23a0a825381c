import { usualTopUp } from '../db/habits';
import useLogQuery from './useLogQuery';

/** The last top-up after nursing, in millilitres, if there was one. */
export default function useUsualTopUp() {
  return useLogQuery(usualTopUp);
}
