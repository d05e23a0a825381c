import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { newId } from '../../../src/db/edits';

const shared = () =>
  Platform.OS === 'ios' ? Paths.appleSharedContainers['group.app.babylog'] : Paths.document;

export const widgetFile = (name) => new File(shared(), 'widget', name);
export const queued = () => new Directory(shared(), 'widget/taps');
export const snapshot = () => JSON.parse(widgetFile('snapshot.json').textSync());

export function leaveFile({ name, text }) {
  const file = new File(queued(), name);
  file.create({ intermediates: true });
  file.write(text);
}

/** Queues a tap as a widget does, and gives it. */
export function leaveTap(type, tappedAt) {
  const tap = { id: newId(), tappedAt, type };
  leaveFile({ name: `${tap.id}.json`, text: JSON.stringify(tap) });
  return tap;
}
