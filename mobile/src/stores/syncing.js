import { AppState } from 'react-native';
import { watchNetwork } from '../platform/network';
import { importTaps, refreshWidgets } from './widgets';

export const isOutOfView = () => AppState.currentState === 'background';

/** One whole round with no screen: the widget's taps go in, the log syncs, and the widgets follow. */
export async function syncOnce(phone) {
  await importTaps(phone);
  // A retry first drops a request that hangs, which Android's frozen timers would never time out.
  if ((await phone.sync.retry()) === 'unfinished') await phone.sync.syncNow();
  await refreshWidgets(phone);
}

/** In view, the phone syncs all the time. Out of view it does so when there is a reason. */
export function syncAsNeeded(phone) {
  const { db, sync } = phone;

  function follow(state) {
    if (state === 'background') return sync.stop();
    sync.start();
    // The time zone and the form of the clock change outside the app.
    importTaps(phone).then(() => refreshWidgets(phone));
  }
  AppState.addEventListener('change', follow);

  let wasConnected = true;
  watchNetwork((isConnected) => {
    sync.setConnected(isConnected);
    if (isConnected && !wasConnected && isOutOfView()) syncOnce(phone);
    wasConnected = isConnected;
  });

  // Such as an editor's, which saves as the app is sent away.
  db.subscribe((source) => source === 'parent' && isOutOfView() && sync.syncNow());
  follow(AppState.currentState);
}
