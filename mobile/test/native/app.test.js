import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { audio } from 'expo-audio';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { NativeModules, Platform } from 'react-native';
import {
  closeApp,
  newParent,
  newPhone,
  openApp,
  phone,
  readEntries,
  settle,
  tap as press,
  type,
} from './support/phone';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Text outside a Text, which a browser draws and a phone does not. */
const strayText = (node) =>
  typeof node === 'string'
    ? [node]
    : /Text|TSpan/.test(node.type)
      ? []
      : (node.children ?? []).flatMap(strayText);

async function tap(testID) {
  await press(testID);
  expect(strayText(screen.toJSON())).toEqual([]);
}

/** Answers the platform's own picker: a dialog on Android, and a wheel in a sheet on iOS. */
async function pickDate(testID, date) {
  const timestamp = date.getTime();
  NativeModules.RNCDatePicker.open.mockResolvedValue({
    action: 'dateSetAction',
    timestamp,
    utcOffset: 0,
  });
  await tap(testID);
  if (Platform.OS === 'android') return;
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  fireEvent.press(screen.getByText('Done'));
  await settle();
}

const sees = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

let complaints;
beforeEach(() => {
  complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});
afterEach(() => {
  const logged = complaints.flatMap(({ mock }) => mock.calls);
  jest.clearAllMocks();
  expect(logged).toEqual([]);
});

test('a parent onboards, logs and edits a feed, and uses every tab', async () => {
  newPhone('2027-01-06T08:00');
  await openApp();
  await type('baby-name', '지우');
  await pickDate('birth-date', new Date('2026-10-08T12:00'));
  await tap('sex-female');
  await tap('unit-ml');
  await tap('unit-kg');
  await tap('start-log');
  sees('12 weeks 6 days');

  await tap('log-feed');
  sees('Last feed 0 m ago');
  const [feed] = await readEntries();
  await tap('toast-edit');
  await type('amount', '120');
  await tap('back');
  expect(within(screen.getByTestId(`entry-${feed.id}`)).getByText(/120 ml/)).toBeOnTheScreen();

  await tap('tab-history');
  sees(/120 ml/);
  await tap('tab-reports');
  sees(/120 ml/);

  await tap('tab-growth');
  await tap('add-measurement');
  await type('weight', '5.8');
  await tap('save-measurement');
  sees(/5\.8 kg/);

  await tap('tab-sounds');
  await tap('sound-rain');
  await tap('tab-settings');
  expect(audio.player.paused).toBe(false);

  await tap('export-entries');
  expect(new File(shareAsync.mock.lastCall[0]).textSync()).toContain(feed.id);

  await closeApp();
  await openApp();
  sees('Last feed 0 m ago');
});

test('each screen behind Settings opens', async () => {
  await newParent('2027-01-06T08:00');
  await tap('tab-settings');
  for (const row of ['settings-profile', 'sync-row', 'open-sharing', 'link-email']) {
    await tap(row);
    expect(screen.queryByTestId('export-entries')).toBeNull();
    await tap('back');
  }
});

// Android keeps the JS running after it destroys the screen, for a sound or a widget.
test('a second mount of the app uses the database that is already open', async () => {
  await newParent('2027-01-06T08:00');
  const first = phone();
  await screen.unmountAsync();
  await openApp();
  expect(phone() === first).toBe(true);
});
