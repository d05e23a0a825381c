import { HOUR_MS, MINUTE_MS } from '@baby-log/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useHomeMemory } from '../../src/stores/home';
import {
  closeApp,
  comeToForeground,
  newParent,
  openApp,
  readEntries,
  settle,
  tap,
} from './support/phone';

const START = Date.parse('2027-01-06T03:00:00Z');

test('a nursing timer goes on while the app is closed', async () => {
  await newParent(START);
  await tap('log-feed', 'toast-breast_left');
  await closeApp();
  jest.setSystemTime(START + 14 * MINUTE_MS);
  await openApp();
  expect(screen.getByText('14 m 00 s')).toBeOnTheScreen();
  await tap('nursing-done');
  expect(await readEntries()).toMatchObject([{ left_seconds: 840, timer: null }]);
});

test('a screen reader can ask for what a long press does, which stores nothing yet', async () => {
  await newParent(START);
  const longPress = { nativeEvent: { actionName: 'longpress' } };
  fireEvent(screen.getByTestId('log-diaper'), 'accessibilityAction', longPress);
  await settle();
  expect(screen.getByTestId('kind-wet')).toBeOnTheScreen();
  expect(await readEntries()).toEqual([]);
});

test('hours behind a locked screen are an absence, though a sound keeps the clock ticking', async () => {
  await newParent(START);
  AppState.currentState = 'background';
  for (const hours of [2, 4]) {
    jest.setSystemTime(START + hours * HOUR_MS);
    await settle(1000);
  }
  AppState.currentState = 'active';
  await settle(1000);
  await comeToForeground();
  expect(useHomeMemory.getState().absence.from).toBeLessThan(START + MINUTE_MS);
});
