import { act, screen } from '@testing-library/react-native';
import AdSlot from '../../src/platform/AdSlot';
import { comeToForeground, newParent } from './support/phone';

const slot = () => screen.UNSAFE_queryByType(AdSlot);

async function returnAt(time) {
  jest.setSystemTime(new Date(time));
  await comeToForeground();
}

test('the ad goes and comes as the app returns to the foreground', async () => {
  await newParent('2027-01-06T21:30:00');
  expect(slot()).not.toBeNull();
  await returnAt('2027-01-07T03:00:00');
  expect(slot()).toBeNull();
  await returnAt('2027-01-07T07:00:00');
  expect(slot()).not.toBeNull();
});

test('an ad that fails to load is hidden, until after the next night', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const failure = new Error('no fill');
  await newParent('2027-01-06T12:00:00');
  await act(async () => slot().props.onError(failure));
  expect(slot()).toBeNull();
  expect(warn).toHaveBeenCalledWith(failure);

  await returnAt('2027-01-06T23:00:00');
  await returnAt('2027-01-07T08:00:00');
  expect(slot()).not.toBeNull();
});
