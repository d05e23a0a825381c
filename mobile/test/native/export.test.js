import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { clearPhone } from '../../src/db/account/phone';
import { newParent, tap, write } from './support/phone';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => newParent('2027-01-06T12:00:00'));

test('each export writes its file afresh, and opens the share sheet on it', async () => {
  await tap('log-feed', 'tab-settings', 'export-entries', 'export-entries');

  const [uri, { mimeType }] = shareAsync.mock.calls[1];
  expect(uri).toMatch(/\/baby-log-entries-2027-01-06\.csv$/);
  expect(mimeType).toBe('text/csv');
  expect((await new File(uri).text()).split('\r\n')).toEqual([
    expect.stringContaining('id,started_at,'),
    expect.stringContaining(',feed,'),
  ]);
});

test('an exported file goes with the log', async () => {
  await tap('log-feed', 'tab-settings', 'export-entries');
  const [uri] = shareAsync.mock.lastCall;
  expect(new File(uri).exists).toBe(true);
  await write(clearPhone, 'sync');
  expect(new File(uri).exists).toBe(false);
});

test('an export that fails says so', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  shareAsync.mockRejectedValueOnce(new Error('No space left on device'));
  await tap('tab-settings', 'export-measurements');
  expect(screen.getByText(/The file could not be made/)).toBeOnTheScreen();
});
