import { replaceEqualDeep } from '@tanstack/react-query';
import { createContext, use, useRef } from 'react';
import { useStore } from 'zustand';

/** `{ store, taps }`, which never changes: the store of what Home shows, and those of `useTaps`. */
export const HomeContext = createContext(null);

export const useHomeTaps = () => use(HomeContext).taps;

export const useHomeItems = () => useStore(use(HomeContext).store, (home) => home.items);

/** What `select` makes of all that Home shows. A part is drawn again only when that has changed. */
export default function useHomePart(select) {
  const last = useRef();
  return useStore(use(HomeContext).store, (home) => {
    last.current = replaceEqualDeep(last.current, select(home));
    return last.current;
  });
}
