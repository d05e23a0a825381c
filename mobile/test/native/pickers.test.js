import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useSettings } from '../../src/stores/settings';
import { comeToForeground, goToBackground, newParent, readEntries, tap } from './support/phone';
import { cancelPicker, chooseDay, chooseTime } from './support/pickers';

async function editingNew(type, time) {
  await newParent(time);
  await tap(`log-${type}`, 'toast-edit');
}

async function expectStored(start, end) {
  await tap('done');
  const [{ started_at, ended_at }] = await readEntries();
  const local = (time) => (time ? new Date(time).toISOString() : null);
  expect([started_at, ended_at]).toEqual([local(start), local(end)]);
}

test('on 7 January at 00:30, Yesterday and then 22:45 is 6 January', async () => {
  await editingNew('feed', '2027-01-07T00:30');
  const { shown, maximumDate } = await chooseDay('start-date', 6);
  expect([shown.getDate(), new Date(maximumDate).getDate()]).toEqual([7, 7]);
  await chooseTime('start-time', 22, 45);
  expect(screen.queryByText(/Guessed/)).toBeNull();
  await expectStored('2027-01-06T22:45');
  expect(screen.getByText('Last feed 1 h 45 m ago')).toBeOnTheScreen();
});

test('at 00:10, 23:50 is guessed to be yesterday, and says so', async () => {
  await editingNew('feed', '2027-01-05T00:10');
  const { shown } = await chooseTime('start-time', 23, 50);
  expect([shown.getHours(), shown.getMinutes()]).toEqual([0, 10]);
  expect(screen.getByText(/Guessed date: Yesterday/)).toBeOnTheScreen();
  await expectStored('2027-01-04T23:50');
});

test('a picked date stays through a spell in the background', async () => {
  await editingNew('feed', '2027-01-07T00:30');
  await chooseTime('start-time', 23, 50);
  await chooseDay('start-date', 6);
  await goToBackground();
  await comeToForeground();
  await chooseTime('start-time', 0, 5);
  await expectStored('2027-01-06T00:05');
});

test("after midnight, a sleep's end may be picked before its start", async () => {
  await editingNew('sleep', '2027-01-07T00:30');
  await chooseTime('end-time', 0, 15);
  expect(screen.queryByText(/Tomorrow|must be/)).toBeNull();
  await chooseTime('start-time', 23, 0);
  expect(screen.getByText('Slept 1 h 15 m')).toBeOnTheScreen();
  await expectStored('2027-01-06T23:00', '2027-01-07T00:15');
});

test('a picker that is cancelled changes nothing', async () => {
  await editingNew('feed', '2027-01-07T00:30');
  const before = await readEntries();
  await cancelPicker('start-date', 'date');
  await cancelPicker('start-time', 'time');
  await tap('done');
  expect(await readEntries()).toEqual(before);
});

test("the picker follows the app's language, as far as the phone lets it", async () => {
  await editingNew('feed', '2027-01-07T00:30');
  await act(async () => useSettings.setState({ language: 'ko' }));
  const { locale, dialogButtons } = await cancelPicker('start-time', 'time');
  if (Platform.OS === 'ios') expect(locale).toMatch(/^ko-KR@/);
  else expect(dialogButtons.negative.label).toBe('취소');
});
