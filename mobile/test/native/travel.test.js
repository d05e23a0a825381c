import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { NativeModules, Platform } from 'react-native';
import { editRecord } from '../../src/db/edits';
import { restart } from '../../src/platform/restart';
import { playSound, stopSound } from '../../src/stores/sound';
import { usePhoneStore } from '../../src/stores/phone';
import { comeToForeground, newParent, phone, settle, tap, write } from './support/phone';

jest.mock('../../src/platform/restart', () => ({ restart: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(() => [{ timeZone: 'Asia/Seoul' }]),
}));

const beIn = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);

beforeEach(async () => {
  restart.mockClear();
  beIn('Asia/Seoul');
  await newParent('2027-01-06T12:00:00');
});

test('the app restarts when it returns in another time zone, and only then', async () => {
  await comeToForeground();
  expect(restart).not.toHaveBeenCalled();
  beIn('America/New_York');
  await comeToForeground();
  expect(restart).toHaveBeenCalledTimes(1);
});

test('that restart waits for the query under way, and lets no other begin', async () => {
  let finish;
  const next = jest.fn();
  phone().db.read(() => new Promise((resolve) => (finish = resolve)));
  beIn('America/New_York');
  await comeToForeground();
  expect(restart).not.toHaveBeenCalled();

  phone().db.read(next);
  finish();
  await settle(1000);
  expect(restart).toHaveBeenCalledTimes(1);
  expect(next).not.toHaveBeenCalled();
});

test('that restart waits for a sound, and for a form that is being filled in', async () => {
  beIn('America/New_York');
  await act(() => playSound('rain'));
  await comeToForeground();
  await act(async () => stopSound());

  await tap('tab-growth');
  await tap('add-measurement');
  fireEvent.changeText(screen.getByTestId('weight'), '6');
  await settle();
  await comeToForeground();
  expect(restart).not.toHaveBeenCalled();

  await tap('save-measurement');
  await comeToForeground();
  expect(restart).toHaveBeenCalledTimes(1);
});

test('the date picker opens where the day of birth has not begun yet', async () => {
  const { id } = usePhoneStore.getState().log.baby;
  await write((sql) => editRecord(sql, 'babies', id, { birth_date: '2027-01-07' }, Date.now()));
  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dismissedAction' });
  await tap('tab-growth');
  await tap('add-measurement');
  await tap('measured-on');
  const { minimumDate, maximumDate } =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType(DateTimePicker).props
      : NativeModules.RNCDatePicker.open.mock.lastCall[0];
  expect(minimumDate).toEqual(maximumDate);
});
