import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, skipToken, useQuery } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { gcTime: Infinity },
    // A step that was paused offline would run hours later, unasked. It fails at once instead.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'server-queries',
    throttleTime: 0,
  }),
  maxAge: Infinity,
  // A step's input can be an email code.
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    // An answer is kept also while the server is out of reach.
    shouldDehydrateQuery: (query) => query.state.data !== undefined,
  },
};

/** What the server has said, kept for offline and across restarts. Never a token or an email code. */
export const KEPT = { invite: ['invite'], mail: ['mail'], phones: ['phones'] };

export const useKept = (queryKey) => useQuery({ queryKey, queryFn: skipToken }).data;

export const keep = (queryKey, value) => queryClient.setQueryData(queryKey, value);

/** For a phone that starts afresh. */
export const forgetKept = () => queryClient.removeQueries();
