import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { strToU8, zipSync } from 'fflate';
import { Platform } from 'react-native';
import { newParent, tap } from './support/phone';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// A phone has no Buffer. Beside Node's, the library would take Expo's TextDecoder for Node's too.
jest.mock('@exodus/bytes/encoding-browser.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-browser.js');
  globalThis.Buffer = Buffer;
  return library;
});

/** Has the system's picker answer with a file of these bytes: a copy on iOS, the original on Android. */
async function choose(name, bytes) {
  const file = new File(Paths.cache, 'picked');
  file.create({ overwrite: true });
  await file.write(bytes);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name, uri: file.uri }] });
  await tap('import-pick');
  await waitFor(() => expect(screen.queryByTestId('import-progress')).toBeNull(), {
    timeout: 60_000,
  });
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
  expect(file.exists).toBe(Platform.OS === 'android');
}

beforeEach(async () => {
  await newParent('2027-01-06T12:00:00');
  await tap('tab-settings', 'import-open');
});

test('a zip in Korean is read, and only a copy is erased', async () => {
  const text =
    '2027-01-06 11:00 AM\n기록 종류: 분유\n분유 총 양(ml): 150 (ml)\n메모: 잘 먹음\n====================\n';
  await choose('a.zip', zipSync({ 'activity_지우_202701.txt': strToU8(text) }));
  await tap('import-confirm');
  // Android draws a word joiner between syllables.
  expect(screen.getByText(/잘 먹\u2060?음/)).toBeOnTheScreen();
});

test("Korean Excel's encoding is read, which Expo's own decoder lacks", async () => {
  const row = strToU8('Baby,Time,Status,Note\n,2027-01-06 11:00,Wet,');
  await choose('a.csv', Uint8Array.of(...row, 0xb1, 0xe2, 0xb7, 0xcf));
  await tap('import-euc-kr', 'import-confirm');
  expect(screen.getByText(/기\u2060?록$/)).toBeOnTheScreen();
});

test('a file that is refused leaves no copy, and closing the picker changes nothing', async () => {
  await choose('a.jpg', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0));
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap('import-pick');
  expect(screen.getByText(/a\.jpg is not text/)).toBeOnTheScreen();
});
