import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { zipSync } from 'fflate';
import { unpack } from '../src/domain/import/files.js';
import { IMPORT_LIMITS } from '../src/domain/import/refusal.js';
import { readSource } from '../src/domain/import/source.js';
import { fixtures, itemsIn, picked, sourceOf } from './support/importing.js';

// Files as computers save and pack them: their encodings, their zips and their limits.

const HEADER = 'Baby,Time,Status,Note\r\n';
const diaper = (note, baby = 'Kid') => `${HEADER}${baby},3/13/26 10:00,Wet,${note}\r\n`;
const inCp949 = createMultibyteEncoder('euc-kr');
const refuses = (files, code, details) => assert.rejects(sourceOf(files), { code, details });
const notesIn = async (...given) =>
  (await itemsIn(...given)).items.map(({ record }) => record.note);

test('bytes that are not UTF-8 are a question, with a line both ways, and are never guessed', async () => {
  // 똠 is in CP949 alone, and not in the EUC-KR that it extends.
  const korean = { 'a.csv': inCp949(diaper('똠 기록')) };
  assert.deepEqual((await sourceOf(korean)).questions, [
    {
      name: 'encoding',
      choices: ['euc-kr', 'windows-1252'],
      samples: ['6 10:00,Wet,똠 기록', '6 10:00,Wet,Œc ±â·Ï'],
    },
  ]);
  assert.deepEqual(await notesIn(korean, { encoding: 'euc-kr' }), ['똠 기록']);

  const french = Buffer.from(diaper('Purée \x96 5 \x80'), 'latin1');
  const mixed = { 'a.csv': french, 'b.csv': diaper('기록') };
  assert.deepEqual(await notesIn(mixed, { encoding: 'windows-1252' }), ['Purée – 5 €', '기록']);
});

test('what tells its own encoding is not asked about', async () => {
  const unicodeText = Buffer.from(`\uFEFF${diaper('기록 🍼').replaceAll(',', '\t')}`, 'utf16le');
  for (const bytes of [unicodeText, Buffer.from(unicodeText).swap16()]) {
    assert.deepEqual(await notesIn({ 'a.txt': bytes }), ['기록 🍼']);
  }
  // Its keys are Korean, so that it is BabyTime's in only one of the two.
  const [text] = Object.values(fixtures('babytime-ko.txt'));
  assert.deepEqual((await sourceOf({ 'a.txt': inCp949(text) })).questions, []);
  assert.deepEqual(await notesIn({ 'a.txt': inCp949(text) }), await notesIn({ 'a.txt': text }));
});

/** A zip whose one file is named by these very bytes, with no flag to say what they are. */
function zipNamed(nameBytes, content) {
  const blank = 'x'.repeat(nameBytes.length);
  const zip = Buffer.from(zipSync({ [blank]: Buffer.from(content) }));
  for (const at of [zip.indexOf(blank), zip.lastIndexOf(blank)]) zip.set(nameBytes, at);
  return zip;
}

test("a Korean name in a Mac's or a Windows zip is the same child", async () => {
  const record = '2026-03-02 06:00 PM\nType: Formula\n====================\n';
  const files = {
    'activity_지우_202601.txt': record,
    'mac.zip': zipNamed(Buffer.from('activity_지우_202602.txt'.normalize('NFD')), record),
    'windows.zip': zipNamed(inCp949('내보내기\\activity_지우_202603.txt'), record),
  };
  const [{ samples }] = (await sourceOf(files)).questions;
  assert.deepEqual(samples, ['activity_지우_202603.txt', 'activity_Áö¿ì_202603.txt']);
  assert.deepEqual((await sourceOf(files, 'euc-kr')).children, [
    { key: '지우', name: '지우', baby: {} },
  ]);
});

test('zips in a zip are read', async () => {
  const zipOf = (note) => zipSync({ 'diaper.csv': Buffer.from(diaper(note)) });
  const files = { 'all.zip': zipSync({ 'a.zip': zipOf('One'), 'b.zip': zipOf('Two') }) };
  assert.deepEqual(await notesIn(files), ['One', 'Two']);
});

test('a zip with one bit flipped is refused, or unpacks as it was', async () => {
  const zip = zipSync(
    {
      'formula.csv': Buffer.from(diaper('A').repeat(3)),
      'b.csv': [Buffer.from('B'), { level: 0 }],
      'nap.csv': Buffer.from('C'),
    },
    { mtime: '2026-03-13' },
  );
  const contentsOf = async (bytes) =>
    (await unpack(picked({ 'a.zip': bytes }))).map((file) => [file.path, String(file.bytes)]);
  const whole = await contentsOf(zip);
  // With a flip in the first four bytes it is no zip, and is refused as no text.
  for (let bit = 4 * 8; bit < zip.length * 8; bit += 2) {
    const flipped = zip.with(bit >> 3, zip[bit >> 3] ^ (1 << (bit % 8)));
    await contentsOf(flipped).then(
      (contents) => assert.deepEqual(contents, whole, `bit ${bit}`),
      ({ code }) => assert.match(code, /^(broken_zip|too_many_megabytes)$/),
    );
  }
});

test('a zip that holds more than it says is refused', async () => {
  const zip = Buffer.from(zipSync({ 'a.csv': Buffer.from(diaper('A').repeat(1000)) }));
  for (const at of [22, zip.indexOf('PK\x01\x02') + 24]) zip.writeUInt32LE(100, at);
  await refuses({ 'a.zip': zip }, 'broken_zip', { name: 'a.zip' });
});

test('a cell, a row and empty rows have limits, and the rest of the file is not read', async () => {
  const { cellCharacters, rowCharacters, emptyRows } = IMPORT_LIMITS;
  const babyTime = '2026-03-02 06:00 PM\nType: Formula\n====================\n';
  const row = (number, limit) => ({ name: 'a.csv', row: number, limit });
  const megabytes = 10_000_000;
  const cases = [
    [diaper('x'.repeat(cellCharacters + 1)), 'long_cell', row(2, cellCharacters)],
    [diaper(','.repeat(rowCharacters)), 'long_row', row(2, rowCharacters)],
    [diaper('x'.repeat(megabytes)), 'long_row', row(2, rowCharacters)],
    [diaper(`"${'x\n'.repeat(megabytes)}`), 'long_row', row(2, rowCharacters)],
    [diaper(','.repeat(megabytes)), 'long_row', row(2, rowCharacters)],
    [diaper('\n'.repeat(megabytes)), 'too_many_empty_rows', { limit: emptyRows }],
    [babyTime + '\n'.repeat(megabytes), 'long_row', row(3, rowCharacters)],
  ];
  for (const [text, code, details] of cases) {
    const pause = (fraction) => assert.ok(fraction < 0.2);
    const files = await unpack(picked({ 'a.csv': text }));
    await assert.rejects(readSource(files, undefined, pause), { code, details });
  }
  assert.equal((await itemsIn({ 'a.csv': diaper('x'.repeat(cellCharacters)) })).items.length, 1);
});
