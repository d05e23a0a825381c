import { ImportRefusal, refusePast } from './refusal.js';

const MEGABYTE = 1_000_000;
const ZIP_START = [0x50, 0x4b, 0x03, 0x04];
// What a Mac adds to a zip.
const HIDDEN = /(^|\/)(\.[^./]|__MACOSX\/)/;
// An .xlsx or .ods file is a zip too, and its parts mean nothing to a parent.
const WORKBOOK_PARTS = ['[Content_Types].xml', 'mimetype'];

export const startsWith = (bytes, start) => start.every((byte, at) => bytes[at] === byte);

/**
 * The picked files with each zip opened, and each zip in it. Sizes are checked before anything is
 * read or unpacked. Each of `picked` is `{ name, size, readBytes() }`.
 *
 * @returns {Promise<{ path: string, pathBytes?: Uint8Array, bytes: Uint8Array }[]>} A path comes
 *   with its bytes if its zip does not name their encoding.
 */
export async function unpack(picked) {
  const files = [];
  let [count, bytesInAll] = [0, 0];
  function admit(size) {
    refusePast('files', (count += 1));
    refusePast('megabytes', (bytesInAll += size) / MEGABYTE);
  }

  async function unzip({ path: name, bytes }) {
    // Apart from the app's code, so that a browser loads it only for a zip.
    const { entriesOf } = await import('./zip.js');
    try {
      for await (const { size, readBytes, ...entry } of entriesOf(bytes)) {
        if (WORKBOOK_PARTS.includes(entry.path)) throw new ImportRefusal('spreadsheet', { name });
        admit(size);
        // Reading checks the name too, which damage could have made a hidden one.
        const file = { ...entry, bytes: await readBytes() };
        if (!HIDDEN.test(file.path)) await add(file);
      }
    } catch (error) {
      throw error instanceof ImportRefusal ? error : new ImportRefusal('broken_zip', { name });
    }
  }

  const add = (file) => (startsWith(file.bytes, ZIP_START) ? unzip(file) : files.push(file));

  refusePast('megabytes', picked.reduce((sum, { size }) => sum + size, 0) / MEGABYTE);
  for (const { name, readBytes } of picked) {
    const bytes = await readBytes();
    if (!startsWith(bytes, ZIP_START)) admit(bytes.length);
    await add({ path: name, bytes });
  }
  if (files.length === 0) throw new ImportRefusal('empty', { name: picked[0].name });
  return files;
}
