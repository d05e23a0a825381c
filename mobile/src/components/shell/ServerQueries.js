import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { persistOptions, queryClient } from '../../stores/queries';

/** Gives the screens below it their server calls, and the answers that are kept for offline. */
export default function ServerQueries({ children }) {
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
