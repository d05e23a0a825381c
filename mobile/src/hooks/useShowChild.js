import { showChild } from '../db/children';
import { hideToast } from '../stores/toast';
import useLogWrite from './useLogWrite';

/** Gives a function that puts the child with an id on screen. */
export default function useShowChild() {
  const write = useLogWrite();
  return (id) => {
    hideToast();
    return write((sql) => showChild(sql, id).then(() => true));
  };
}
