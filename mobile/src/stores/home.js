import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { absenceSince } from '../domain/handover';

/**
 * What Home remembers on this device: whether nursing `isTimed`, when the parent last had the app in
 * view (`seenAt`), the long `absence` whose handover they have yet to dismiss, and the time of the
 * last entry that they said the baby `sleptThrough`.
 */
export const useHomeMemory = create(
  persist(() => ({ isTimed: true, seenAt: null, absence: null, sleptThrough: null }), {
    name: 'home',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

const isLoaded = new Promise((resolve) => useHomeMemory.persist.onFinishHydration(resolve));

/** Notes that the parent has the app in view. */
export async function notePresence(now) {
  await isLoaded;
  useHomeMemory.setState(({ seenAt, absence }) => ({
    seenAt: now,
    absence: absenceSince(seenAt, now) ?? absence,
  }));
}
