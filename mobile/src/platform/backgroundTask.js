import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
// Notes the time zone now, since a task or a widget can start the JavaScript long before the app opens.
import './timeZone';

const TASK = 'catch-up';
// The shortest that Android allows. Both systems wait for a network, and may wait much longer.
const EVERY_MINUTES = 15;

/** Has the system call `job` from time to time, also when the app is closed. */
export function runInBackground(job) {
  defineTask(TASK, () => job().then(() => BackgroundTaskResult.Success));
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(console.error);
}
