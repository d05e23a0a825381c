import { separate } from '../db/duplicates';
import useLogWrite from './useLogWrite';

/** Gives `separate(entry)`, which makes a combined entry two again and resolves with whether it did. */
export default function useSeparate() {
  const write = useLogWrite();
  return (entry) => write((sql, now) => separate(sql, entry, now));
}
