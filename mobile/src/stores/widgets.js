import { watchQuery } from '../db/watch';
import { readWidgetFacts } from '../db/widget';
import { makeSnapshot } from '../domain/widget';
import i18n from '../i18n';
import { createFormat } from '../i18n/format';
import { uses24HourClock } from '../platform/region';
import { serverUrl } from '../platform/server';
import { hasWidgets, importWidgetTaps, showOnWidgets, widgetKeychain } from '../platform/widget';
import { loadSettings, useSettings } from './settings';
import { showFailure } from './toast';

const readFacts = (sql) => readWidgetFacts(sql, Date.now());

async function show(phone, facts) {
  await loadSettings();
  const { language } = useSettings.getState();
  const wording = { t: i18n.getFixedT(language), language, uses24HourClock: uses24HourClock() };
  const { lastSyncedAt } = phone.sync.status.getState();
  const format = createFormat(wording);
  await showOnWidgets(makeSnapshot(facts, { ...wording, format, serverUrl, lastSyncedAt }));
  if (widgetKeychain) await phone.keepWidgetToken(widgetKeychain);
}

/** Has the widgets show the log as it is now. */
export async function refreshWidgets(phone) {
  if (!hasWidgets) return;
  await phone.db
    .read(readFacts)
    .then((facts) => show(phone, facts))
    .catch(console.error);
}

/** Does so after every write and every change in how sync is going, screen or no screen. */
export function keepWidgetsCurrent(phone) {
  if (!hasWidgets) return;
  watchQuery(
    phone.db,
    readFacts,
    (facts) => show(phone, facts).catch(console.error),
    console.error,
  );
  phone.sync.status.subscribe(() => refreshWidgets(phone));
}

/** After a failure the taps stay queued, for the next time. */
export const importTaps = ({ db }) =>
  importWidgetTaps(db).catch((error) => showFailure(error, 'not_stored'));
