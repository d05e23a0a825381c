import { create } from 'zustand';
import { watchForUpdate } from '../platform/updates';

/** `isReady` once a restart would open a newer version of the app. */
export const useUpdate = create(() => ({ isReady: false }));

export const startUpdates = () => watchForUpdate(() => useUpdate.setState({ isReady: true }));
