import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, replaceEqualDeep, skipToken, useQuery } from '@tanstack/react-query';
import { readAccount } from '../db/account';
import { watchQuery } from '../db/watch';
import { showFailure } from './toast';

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
  dehydrateOptions: { shouldDehydrateMutation: () => false },
};

/** What a step has learned, kept for offline and across restarts. Never a token or an email code. */
export const KEPT = { account: ['account'], invite: ['invite'], mail: ['mail'] };

export const useKept = (queryKey) => useQuery({ queryKey, queryFn: skipToken }).data;

export const keep = (queryKey, value) => queryClient.setQueryData(queryKey, value);

/** For a phone that starts afresh. The account needs no clearing, since it follows the database. */
export function forgetKept() {
  keep(KEPT.invite, null);
  keep(KEPT.mail, null);
}

/** Keeps the account current, until the returned function is called. */
export function watchAccount(db) {
  // `undefined` leaves the cache alone, so logging an entry rewrites nothing.
  const keepIfChanged = (account) =>
    keep(KEPT.account, (kept) => (replaceEqualDeep(kept, account) === kept ? undefined : account));
  return watchQuery(db, readAccount, keepIfChanged, (error) => showFailure(error, 'not_read'));
}
