import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { editRecord } from '../../src/db/edits';
import { useSettings } from '../../src/stores/settings';
import {
  comeToForeground,
  goToBackground,
  newParent,
  readEntries,
  settle,
  type,
  write,
} from './support/phone';

const press = (testID) => fireEvent.press(screen.getByTestId(testID));

async function editNewFeed() {
  await newParent('2027-01-06T03:00');
  await act(async () => useSettings.setState({ volume_unit: 'ml' }));
  for (const testID of ['log-feed', 'toast-edit']) {
    press(testID);
    await settle();
  }
}

test("what was saved beside an invalid value is not written again over the partner's change", async () => {
  await editNewFeed();
  await type('amount', '90');
  await type('duration', 'x');
  await goToBackground();
  const [{ id, amount_ml }] = await readEntries();
  expect(amount_ml).toBe(90);

  await write((sql) => editRecord(sql, 'entries', id, { amount_ml: 140 }, Date.now()), 'sync');
  await comeToForeground();
  expect(screen.getByTestId('duration').props.value).toBe('x');
  await type('duration', '10');
  press('done');
  await settle();
  expect(screen.getByText('140 ml · 10 m')).toBeOnTheScreen();
});

test('a toast that is ready only after the parent has left Home is not shown', async () => {
  await newParent('2027-01-06T03:00');
  press('log-feed');
  press('open-profile');
  await settle();
  expect(await readEntries()).toHaveLength(1);
  expect(screen.queryByTestId('toast')).toBeNull();
});

test("Android's back button saves and leaves", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await editNewFeed();
  await type('amount', '120');
  await act(async () => listen.mock.calls.findLast(([, onBack]) => onBack()));
  await settle();
  expect(screen.queryByTestId('amount')).toBeNull();
  expect(screen.getByText('120 ml')).toBeOnTheScreen();
});
