import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect } from 'react';
import usePhone from '../hooks/usePhone';
import { persistOptions, queryClient, watchAccount } from '../stores/queries';

/** Gives the screens below it their server calls, and the answers that are kept for offline. */
export default function ServerQueries({ children }) {
  const { db } = usePhone();
  useEffect(() => watchAccount(db), [db]);
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
