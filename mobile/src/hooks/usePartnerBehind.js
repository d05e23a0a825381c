import { readStanding } from '../db/account/standing';
import { isShared } from '../domain/members';
import useLog from './useLog';
import useLogQuery from './useLogQuery';

const read = async (sql) => Boolean((await readStanding(sql)).partner_behind);

/** Whether the server last said that none of the partner's phones can show a second child. */
export default function usePartnerBehind() {
  const members = useLog()?.members ?? [];
  return useLogQuery(read) && isShared(members);
}
