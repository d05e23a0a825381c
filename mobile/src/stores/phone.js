import { replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { readLog } from '../db/logs';
import { watchQuery } from '../db/watch';
import { watchNetwork } from '../platform/network';
import secrets from '../platform/secrets';
import { serverUrl } from '../platform/server';
import { connectToLog } from '../platform/storage';
import { openPhone } from '../sync/phone';
import { showFailure } from './toast';

/** The open `phone` (see sync/phone) and the `log` that it shows, kept current. */
export const usePhoneStore = create(() => ({ phone: null, log: null }));

function keepLogCurrent(db) {
  const show = (log) =>
    usePhoneStore.setState((state) => ({ log: replaceEqualDeep(state.log, log) }));
  watchQuery(db, readLog, show, (error) => showFailure(error, 'not_read'));
}

function syncWhileInView(sync) {
  const follow = (state) => (state === 'background' ? sync.stop() : sync.start());
  AppState.addEventListener('change', follow);
  watchNetwork(sync.setConnected);
  follow(AppState.currentState);
}

/** Opens the log. On the web, `onBlocked` is called if that has to wait for another tab. */
export async function startPhone(onBlocked) {
  // On Android the JavaScript outlives the app's window, and a new window starts the app again.
  if (usePhoneStore.getState().phone) return;
  const connection = await connectToLog(onBlocked);
  const phone = await openPhone({ connection, secrets, serverUrl, randomSecret: randomUUID });
  usePhoneStore.setState({ phone, log: await phone.db.read(readLog) });
  keepLogCurrent(phone.db);
  syncWhileInView(phone.sync);
}
