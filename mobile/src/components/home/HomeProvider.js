import { useLayoutEffect, useMemo, useState } from 'react';
import { createStore } from 'zustand';
import useHome from '../../hooks/useHome';
import { HomeContext } from '../../hooks/useHomePart';
import usePresence from '../../hooks/usePresence';
import useTaps from '../../hooks/useTaps';

function Provider({ home, children }) {
  const [store] = useState(() => createStore(() => home));
  useLayoutEffect(() => store.setState(home, true), [store, home]);
  const taps = useTaps(store);
  const value = useMemo(() => ({ store, taps }), [store, taps]);
  return <HomeContext value={value}>{children}</HomeContext>;
}

/** Reads the log for Home's parts (see `useHomePart`), so that a tap draws only those that it changes. */
export default function HomeProvider({ whileReading, children }) {
  const home = useHome();
  usePresence();
  return home ? <Provider home={home}>{children}</Provider> : whileReading;
}
