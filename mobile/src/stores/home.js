import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { absenceSince } from '../domain/handover';

const NO_TIMES = { seenAt: null, absence: null, acknowledged: [] };
const MOST_ACKNOWLEDGED = 50;

/**
 * What Home remembers on this device: whether nursing `isTimed`, when the parent last had the app in
 * view (`seenAt`), the long `absence` whose handover they have yet to dismiss, and the ids of
 * what they have `acknowledged`: a repeated dose, or a feed that the baby slept through.
 */
export const useHomeMemory = create(
  persist(() => ({ isTimed: true, ...NO_TIMES }), {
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
    absence: absenceSince(seenAt, now, absence),
  }));
}

export const acknowledge = (ids) =>
  useHomeMemory.setState(({ acknowledged }) => ({
    acknowledged: [...new Set([...ids, ...acknowledged])].slice(0, MOST_ACKNOWLEDGED),
  }));

/** For a phone that starts afresh. `isTimed` is a setting, and stays with the others. */
export const forgetHomeTimes = () => useHomeMemory.setState(NO_TIMES);
