import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { settle } from './phone';

// Only the native side is played here. The picker library's own JavaScript runs as it does on a phone.

/** Android's dialog: it resolves once, with the value that it was opened on, changed. */
async function answerDialog(testID, mode, turn) {
  const { open } = NativeModules[mode === 'date' ? 'RNCDatePicker' : 'RNCTimePicker'];
  open.mockImplementationOnce(async ({ value }) =>
    turn
      ? { action: `${mode}SetAction`, timestamp: turn(new Date(value)), utcOffset: 0 }
      : { action: 'dismissedAction' },
  );
  fireEvent.press(screen.getByTestId(testID));
  await settle(500);
  const { value, ...options } = open.mock.lastCall[0];
  return { ...options, shown: new Date(value) };
}

/** The wheel on iOS: it reports each turn, and its sheet has Done and a scrim. */
async function turnWheel(testID, mode, turn) {
  fireEvent.press(screen.getByTestId(testID));
  await settle(500);
  const wheel = () => screen.UNSAFE_getByType('RNDateTimePicker');
  const { date, ...options } = wheel().props;
  // On its way it passes another value.
  for (const timestamp of [date - 3_600_000, ...(turn ? [turn(new Date(date))] : [])]) {
    fireEvent(wheel(), 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
  }
  fireEvent.press(screen.getByTestId(turn ? 'picker-done' : 'picker-cancel'));
  await settle(500);
  return { ...options, shown: new Date(date) };
}

// Each resolves with the options that the native picker was given, and the value that it `shown`.
const operate = Platform.OS === 'ios' ? turnWheel : answerDialog;

export const chooseTime = (testID, hours, minutes) =>
  operate(testID, 'time', (date) => date.setHours(hours, minutes));

export const chooseDay = (testID, day) => operate(testID, 'date', (date) => date.setDate(day));

export const cancelPicker = (testID, mode) => operate(testID, mode);
