import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect } from 'react';
import usePhone from '../hooks/usePhone';
import { persistOptions, queryClient, watchAccount } from '../stores/queries';

/** Starts after the restore, so that the database has the last word whatever the clock says. */
function AccountWatcher() {
  const { db } = usePhone();
  const isRestoring = useIsRestoring();
  useEffect(() => (isRestoring ? undefined : watchAccount(db)), [db, isRestoring]);
  return null;
}

/** Gives the screens below it their server calls, and the answers that are kept for offline. */
export default function ServerQueries({ children }) {
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <AccountWatcher />
      {children}
    </PersistQueryClientProvider>
  );
}
