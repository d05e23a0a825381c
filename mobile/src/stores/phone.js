import { replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { readOverview } from '../db/overview';
import { watchQuery } from '../db/watch';
import secrets from '../platform/secrets';
import { serverUrl } from '../platform/server';
import { discardExports } from '../platform/shareCsv';
import { connectToLog } from '../platform/storage';
import { createLocalNotifier } from '../sync/notifiers';
import { openPhone } from '../sync/phone';
import { useSettings } from './settings';
import { syncAsNeeded } from './syncing';
import { showFailure } from './toast';
import { keepWidgetsCurrent, refreshWidgets } from './widgets';

const RESTART_MS = 5000;

/** The app's local `Notifier`. A message that is emitted on it sets off a sync, while in view. */
export const notifier = createLocalNotifier();

/** The open `phone` (see sync/phone), the `log` that it shows and its `standing`, kept current. */
export const usePhoneStore = create(() => ({
  phone: null,
  log: null,
  standing: null,
  opening: null,
}));

function keepOverviewCurrent(db) {
  const shown = ({ log, standing }) => ({ log, standing });
  const show = (overview) =>
    usePhoneStore.setState((before) => replaceEqualDeep(shown(before), shown(overview)));
  watchQuery(db, readOverview, show, (error) => showFailure(error, 'not_read'));
}

async function open(onBlocked) {
  const connection = await connectToLog(onBlocked);
  const { overview, ...phone } = await openPhone({
    connection,
    secrets,
    serverUrl,
    randomSecret: randomUUID,
    notifiers: [notifier],
  });
  usePhoneStore.setState({ phone, log: overview.log, standing: overview.standing });
  return phone;
}

const running = new WeakSet();

/** Keeps an open phone synced, and its store and widgets current. A window first draws Home. */
export function keepRunning(phone) {
  if (running.has(phone)) return;
  running.add(phone);
  keepOverviewCurrent(phone.db);
  syncAsNeeded(phone);
  keepWidgetsCurrent(phone);
}

/**
 * Opens the phone once, and gives it to all who ask: a window, a widget and a background task can
 * each be the first. On the web, `onBlocked` is called if that has to wait for another tab.
 */
export function startPhone(onBlocked) {
  const opening =
    usePhoneStore.getState().opening ??
    open(onBlocked).catch((error) => {
      usePhoneStore.setState({ opening: null });
      throw error;
    });
  usePhoneStore.setState({ opening });
  return opening;
}

/** Calls `restart` with no query under way or let in, since a restart closes the database. */
export async function restartAtRest(restart) {
  await Promise.allSettled([usePhoneStore.getState().opening]);
  const { phone } = usePhoneStore.getState();
  if (!phone) return restart();
  await phone.db.read(async () => {
    await restart();
    // It begins a moment later. Should it never, the log must not stay shut.
    await new Promise((resolve) => setTimeout(resolve, RESTART_MS));
  });
}

// Exported files go with the log, and at a launch with no log too, in case a kill came first.
usePhoneStore.subscribe(({ phone, log }, before) => {
  if (phone && !log && (before.log || !before.phone)) discardExports().catch(console.error);
});

useSettings.subscribe(() => {
  const { phone } = usePhoneStore.getState();
  if (phone) refreshWidgets(phone);
});
