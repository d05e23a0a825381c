import { tapRule } from '@baby-log/core';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// The files that the app shares with its widgets. The iOS widget's side is SharedFolder.swift.
const root = () =>
  Platform.OS === 'ios' ? Object.values(Paths.appleSharedContainers)[0] : Paths.document;
const widgetFolder = () => new Directory(root(), 'widget');
const tapsFolder = () => new Directory(widgetFolder(), 'taps');
const snapshotFile = () => new File(widgetFolder(), 'snapshot.json');

/** Writes under another name and renames, so that no reader meets half a file. */
function writeJson(file, value) {
  const draft = new File(`${file.uri}.draft`);
  draft.create({ intermediates: true, overwrite: true });
  draft.write(JSON.stringify(value));
  draft.moveSync(file, { overwrite: true });
}

/** `null` for a damaged file, so that it holds up no other. */
function readJson(file, check = (value) => value) {
  try {
    return check(JSON.parse(file.textSync()));
  } catch (error) {
    console.warn(`Skipped the widget's ${file.name}`, error);
    return null;
  }
}

export const readSnapshot = () => (snapshotFile().exists ? readJson(snapshotFile()) : null);

export const writeSnapshot = (snapshot) => writeJson(snapshotFile(), snapshot);

export const queueTap = (tap) => writeJson(new File(tapsFolder(), `${tap.id}.json`), tap);

/** The waiting taps, oldest first, each with the `file` that holds it. */
export function readTaps() {
  if (!tapsFolder().exists) return [];
  return tapsFolder()
    .list()
    .filter((file) => file.name.endsWith('.json'))
    .map((file) => readJson(file, (value) => ({ ...tapRule.parse(value), file })))
    .filter(Boolean)
    .sort((a, b) => a.tappedAt - b.tappedAt);
}

/** Deletes all that the widgets have written: their taps, and what the server last told them. */
export function discardWidgetFiles() {
  for (const item of [tapsFolder(), new File(widgetFolder(), 'heard.json')]) {
    if (item.exists) item.delete();
  }
}
