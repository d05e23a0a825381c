import { dropClash, readClash } from '../db/clashes';
import useLogQuery from './useLogQuery';
import useLogWrite from './useLogWrite';

/** The next `clash` of two edits that the parent has not been told of, and a way to `dismiss` it. */
export default function useClash() {
  const clash = useLogQuery(readClash);
  const write = useLogWrite();
  return { clash, dismiss: () => write((sql) => dropClash(sql, clash.kind, clash.record.id)) };
}
