import { lengthOf, MINUTE_MS } from '@baby-log/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { editRecord, newId } from '../../src/db/edits';
import { storeRecords } from '../../src/db/rows';
import { draftEntry } from '../../src/domain/entryForm';
import { usePhoneStore } from '../../src/stores/phone';
import { useSettings } from '../../src/stores/settings';
import {
  comeToForeground,
  goToBackground,
  newParent,
  readEntries,
  settle,
  tap,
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
  const [saved] = await readEntries();
  expect([saved.amount_ml, lengthOf(saved)]).toEqual([140, 10 * MINUTE_MS]);
});

test('an entry that leaves the log while it is open keeps its form, and is added again', async () => {
  await editNewFeed();
  await type('amount', '90');
  await write((sql) => sql.run('DELETE FROM entries'), 'sync');
  expect(screen.getByText(/no longer in the log/)).toBeOnTheScreen();
  await tap('done');
  expect(await readEntries()).toMatchObject([{ type: 'feed', amount_ml: 90 }]);
});

test('a toast that is ready only after the parent has left Home is not shown', async () => {
  await newParent('2027-01-06T03:00');
  press('log-feed');
  press('open-profile');
  await settle();
  expect(await readEntries()).toHaveLength(1);
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('an entry of a type from a newer version opens, says so, and can be moved', async () => {
  await newParent('2027-01-06T03:00');
  const newer = { ...draftEntry(newId(), 'other', Date.now()), type: 'vaccine', mood: 'calm' };
  newer.baby_id = usePhoneStore.getState().log.baby.id;
  await write((sql) => storeRecords(sql, 'entries', [newer], 'synced'), 'sync');
  await tap(`entry-${newer.id}`);
  expect(screen.getByText(/newer version of the app made this entry/)).toBeOnTheScreen();
  await tap('start-earlier-60', 'done');
  const started_at = new Date('2027-01-06T02:00').toISOString();
  expect(await readEntries()).toMatchObject([{ type: 'vaccine', mood: 'calm', started_at }]);
});

test("Android's back button saves and leaves", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await editNewFeed();
  await type('amount', '120');
  await act(async () => listen.mock.calls.findLast(([, onBack]) => onBack()));
  await settle();
  expect(screen.queryByTestId('amount')).toBeNull();
  expect(screen.getByText(/^Feed.120.ml$/)).toBeOnTheScreen();
});
