import NetInfo from '@react-native-community/netinfo';
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import { disk, openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';
import App from '../../../App';
import { entriesBetween } from '../../../src/db/entries';
import { usePhoneStore } from '../../../src/stores/phone';
import { openLog } from '../../support/log';
import { never } from '../../support/until';
import { eraseFiles } from './nativeFiles';

const stateListeners = new Set();
AppState.addEventListener = (event, listener) => {
  if (event === 'change') stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
};

const networkListeners = new Set();
NetInfo.addEventListener = (listener) => networkListeners.add(listener);

export const reportNetwork = (isConnected) =>
  act(async () => networkListeners.forEach((listener) => listener({ isConnected })));

export const phone = () => usePhoneStore.getState().phone;

/** Lets everything that is under way finish. */
export const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Presses each in turn. */
export async function tap(...testIDs) {
  for (const testID of testIDs) {
    fireEvent.press(screen.getByTestId(testID));
    await settle(500);
  }
}

export async function type(testID, text) {
  fireEvent.changeText(screen.getByTestId(testID), text);
  await settle(500);
}

export async function openApp() {
  await enter('active');
  render(<App />);
  await settle();
}

/** Ends the app's process. Whatever starts it next finds it out of view. */
export async function closeApp() {
  await cleanupAsync();
  if (phone()) {
    // A process that has ended gets no answers.
    Object.assign(phone().db, { read: never, write: never });
    phone().sync.stop();
  }
  AppState.currentState = 'background';
  stateListeners.clear();
  networkListeners.clear();
  usePhoneStore.setState(usePhoneStore.getInitialState());
}

afterEach(closeApp);

async function enter(state) {
  AppState.currentState = state;
  await act(async () => stateListeners.forEach((listener) => listener(state)));
  await settle();
}

export const comeToForeground = () => enter('active');
export const goToBackground = () => enter('background');

/** Takes the app and its files off the phone. An iPhone keeps the keychain. */
export function removeApp() {
  disk.connection = null;
  eraseFiles();
}

/** A phone with nothing on it, whose clock stands at `time` until a test moves it. */
export function newPhone(time) {
  jest.useFakeTimers({ now: new Date(time) });
  AppState.currentState = 'background';
  removeApp();
  keychain.clear();
}

/** A new phone with a log, and the app open. */
export async function newParent(time) {
  newPhone(time);
  await openLog(await openDatabaseAsync());
  await openApp();
}

export const readEntries = () => phone().db.read((sql) => entriesBetween(sql, 0, Date.UTC(2100)));

/** Changes the log under the open app. */
export async function write(job, source) {
  await act(() => phone().db.write(job, source));
  await settle();
}
