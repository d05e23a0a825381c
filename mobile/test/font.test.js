import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { textSlices } from '../../scripts/webFonts.js';
import { stringsOf } from './support/strings.js';

const require = createRequire(import.meta.url);
const range = (first, last) => Array.from({ length: last - first + 1 }, (_, at) => first + at);

const SYLLABLES = range(0xac00, 0xd7a3);
// What a field shows while a syllable is half typed.
const LETTERS = range(0x3131, 0x3163);
const IN_STRINGS = [
  ...['en', 'ko'].flatMap((language) => Object.values(stringsOf(language))).join(''),
]
  .filter((character) => character !== '\n')
  .map((character) => character.codePointAt(0));

/** An OpenType file lists each table as tag, checksum, offset and length. */
const cmapOfOtf = (file) => file.subarray(file.readUInt32BE(file.indexOf('cmap') + 8));

/** The characters in a `cmap` table's format 12, which lists them as ranges. */
function charactersOf(cmap) {
  const subtable = range(0, cmap.readUInt16BE(2) - 1)
    .map((index) => cmap.subarray(cmap.readUInt32BE(8 + 8 * index)))
    .find((each) => each.readUInt16BE(0) === 12);
  return new Set(
    range(0, subtable.readUInt32BE(12) - 1).flatMap((index) =>
      range(subtable.readUInt32BE(16 + 12 * index), subtable.readUInt32BE(20 + 12 * index)),
    ),
  );
}

function assertComplete(has, name) {
  const missing = [...SYLLABLES, ...LETTERS, ...IN_STRINGS].filter((code) => !has.has(code));
  assert.equal(String.fromCodePoint(...missing), '', name);
}

test("both weights on a phone have all 11,172 syllables, and every string's characters", () => {
  const source = readFileSync(new URL('../src/theme/typography.js', import.meta.url), 'utf8');
  const files = source.match(/(?<=require\(')pretendard.*(?='\))/g);
  assert.deepEqual([files.length, SYLLABLES.length], [2, 11_172]);
  for (const file of files)
    assertComplete(charactersOf(cmapOfOtf(readFileSync(require.resolve(file)))), file);
});

test('the slices that a browser fetches cover the same', () => {
  for (const family of ['Pretendard-Regular', 'Pretendard-Bold']) {
    const covered = textSlices()
      .filter((slice) => slice.family === family)
      .flatMap((slice) => slice.range.split(','))
      .map((span) =>
        span
          .slice(2)
          .split('-')
          .map((hex) => parseInt(hex, 16)),
      )
      .flatMap(([first, last = first]) => range(first, last));
    assertComplete(new Set(covered), family);
  }
});
