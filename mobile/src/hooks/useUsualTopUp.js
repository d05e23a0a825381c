import { readHabits } from '../db/habits';
import useLogQuery from './useLogQuery';

const readTopUp = async (sql) => (await readHabits(sql, 'feed')).topUp;

/** The `amount_ml` and `milk` of the last top-up after nursing, if there was one. */
export default function useUsualTopUp() {
  return useLogQuery(readTopUp);
}
