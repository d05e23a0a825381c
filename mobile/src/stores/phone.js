import { replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { readOverview } from '../db/overview';
import { watchQuery } from '../db/watch';
import { watchNetwork } from '../platform/network';
import secrets from '../platform/secrets';
import { serverUrl } from '../platform/server';
import { connectToLog } from '../platform/storage';
import { openPhone } from '../sync/phone';
import { showFailure } from './toast';

/** The open `phone` (see sync/phone), the `log` that it shows and its `standing`, kept current. */
export const usePhoneStore = create(() => ({ phone: null, log: null, standing: null }));

function keepOverviewCurrent(db) {
  const show = (overview) =>
    usePhoneStore.setState(({ log, standing }) => replaceEqualDeep({ log, standing }, overview));
  watchQuery(db, readOverview, show, (error) => showFailure(error, 'not_read'));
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
  usePhoneStore.setState({ phone, ...(await phone.db.read(readOverview)) });
  keepOverviewCurrent(phone.db);
  syncWhileInView(phone.sync);
}
