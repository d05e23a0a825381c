import { storeTaps } from '../db/widget';
import { discardWidgetFiles, readSnapshot, readTaps, writeSnapshot } from './widgetFolder';
import { redrawWidgets } from './widgetHost';

export { listenToWidgets, widgetKeychain } from './widgetHost';

export const hasWidgets = true;

/** Hands the widgets a snapshot. Without a log, what they have queued goes too. */
export async function showOnWidgets(snapshot) {
  if (!snapshot.hasLog) discardWidgetFiles();
  // Most writes change nothing that a widget shows, and iOS rations redraws.
  if (JSON.stringify(snapshot) === JSON.stringify(readSnapshot())) return;
  writeSnapshot(snapshot);
  await redrawWidgets();
}

/** Moves the waiting taps into the log. A file is deleted only once its entry is committed. */
export async function importWidgetTaps(db) {
  const taps = readTaps();
  if (taps.length === 0) return;
  await db.write((sql) => storeTaps(sql, taps));
  // Newest first, so that a crash cannot leave a bounce without the tap that it repeats.
  for (const { file } of taps.reverse()) if (file.exists) file.delete();
}
