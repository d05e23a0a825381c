import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { brotliDecompressSync } from 'node:zlib';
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

/** WOFF2 lists each table as flags and lengths, and then compresses them all as one. */
function cmapOfWoff2(file) {
  const [CMAP, GLYF, LOCA, SPELT_OUT] = [0, 10, 11, 63];
  let at = 48;
  function readLength() {
    let length = 0;
    do length = length * 128 + (file[at] & 127);
    while (file[at++] & 128);
    return length;
  }
  let [offset, cmapAt] = [0];
  for (let table = 0; table < file.readUInt16BE(12); table += 1) {
    const [tag, version] = [file[at] & 63, file[at] >> 6];
    at += tag === SPELT_OUT ? 5 : 1;
    if (tag === CMAP) cmapAt = offset;
    const length = readLength();
    const isTransformed = version !== (tag === GLYF || tag === LOCA ? 3 : 0);
    offset += isTransformed ? readLength() : length;
  }
  return brotliDecompressSync(file.subarray(at, at + file.readUInt32BE(20))).subarray(cmapAt);
}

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

for (const [module, cmapOf] of [
  ['typography.js', cmapOfOtf],
  ['typography.web.js', cmapOfWoff2],
]) {
  test(`both weights in ${module} have all 11,172 syllables, and every string's characters`, () => {
    const source = readFileSync(new URL(`../src/theme/${module}`, import.meta.url), 'utf8');
    const files = source.match(/(?<=require\(').*(?='\))/g);
    assert.deepEqual([files.length, SYLLABLES.length], [2, 11_172]);
    for (const file of files) {
      const has = charactersOf(cmapOf(readFileSync(require.resolve(file))));
      const missing = [...SYLLABLES, ...LETTERS, ...IN_STRINGS].filter((code) => !has.has(code));
      assert.equal(String.fromCodePoint(...missing), '', file);
    }
  });
}
