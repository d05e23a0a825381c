import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { strToU8, zipSync } from 'fflate';
import { newParent, tap } from './support/phone';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

/** Has the system's picker answer with a copy, in the cache, of a file with these bytes. */
async function choose(name, bytes) {
  const copy = new File(Paths.cache, 'picked-copy');
  copy.create();
  await copy.write(bytes);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name, uri: copy.uri }] });
  await tap('import-pick');
  return copy;
}

beforeEach(async () => {
  await newParent('2027-01-06T12:00:00');
  await tap('tab-settings', 'import-open');
});

test("a zip in Korean is read with the phone's own decoder, and its copy is erased", async () => {
  const text =
    '2027-01-06 11:00 AM\n기록 종류: 분유\n분유 총 양(ml): 150 (ml)\n메모: 잘 먹음\n====================\n';
  const copy = await choose('a.zip', zipSync({ 'activity_지우_202701.txt': strToU8(text) }));
  expect(copy.exists).toBe(false);
  await tap('import-confirm');
  // Android draws a word joiner between syllables.
  expect(screen.getByText(/Formula.*잘 먹\u2060?음/)).toBeOnTheScreen();
});

test('a file that is refused leaves no copy, and closing the picker changes nothing', async () => {
  const copy = await choose('a.csv', Uint8Array.of(0xb1, 0xe2, 0xb7, 0xcf));
  expect(copy.exists).toBe(false);
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap('import-pick');
  expect(screen.getByText(/a\.csv is not UTF-8 text/)).toBeOnTheScreen();
});
