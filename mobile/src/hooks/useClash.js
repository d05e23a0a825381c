import { CLASH_ANSWERS, readClash } from '../db/clashes';
import useLogQuery from './useLogQuery';
import useLogWrite from './useLogWrite';

const readNext = (sql) => readClash(sql, Date.now());

/** The next `clash` that the parent has not been told of, and a way to give one of `CLASH_ANSWERS`. */
export default function useClash() {
  const clash = useLogQuery(readNext);
  const write = useLogWrite();
  return { clash, answer: (name) => write((sql, now) => CLASH_ANSWERS[name](sql, clash, now)) };
}
