import { unzipSync } from 'fflate';
import { ImportRefusal, refusePast } from './refusal.js';

const MEGABYTE = 1_000_000;
const ZIP_START = [0x50, 0x4b, 0x03, 0x04];
// Folders, and what a Mac adds to a zip.
const NO_FILE = /\/$|(^|\/)(\.[^./]|__MACOSX\/)/;

/**
 * The picked files with each zip opened, as `{ name, bytes }`. Sizes are checked before anything is
 * read or unpacked. Each of `picked` is `{ name, size, readBytes() }`.
 */
export async function unpack(picked) {
  const files = [];
  let [count, bytesInAll] = [0, 0];
  function admit(size) {
    refusePast('files', (count += 1));
    refusePast('megabytes', (bytesInAll += size) / MEGABYTE);
    return true;
  }

  function unzip(name, bytes) {
    const filter = (entry) => !NO_FILE.test(entry.name) && admit(entry.originalSize);
    try {
      return Object.entries(unzipSync(bytes, { filter }));
    } catch (error) {
      throw error instanceof ImportRefusal ? error : new ImportRefusal('broken_zip', { name });
    }
  }

  refusePast('megabytes', picked.reduce((sum, { size }) => sum + size, 0) / MEGABYTE);
  for (const { name, readBytes } of picked) {
    const bytes = await readBytes();
    if (ZIP_START.every((byte, at) => bytes[at] === byte)) {
      const entries = unzip(name, bytes);
      // An .xlsx or .ods file is a zip too, and its parts mean nothing to a parent.
      if (entries.some(([path]) => path === '[Content_Types].xml' || path === 'mimetype')) {
        throw new ImportRefusal('spreadsheet', { name });
      }
      files.push(
        ...entries.map(([path, content]) => ({ name: path.split('/').pop(), bytes: content })),
      );
    } else {
      admit(bytes.length);
      files.push({ name, bytes });
    }
  }
  return files;
}

/** UTF-8 is the one encoding that Expo's `TextDecoder` has on a phone. */
export function textOf({ name, bytes }) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportRefusal('not_utf8', { name });
  }
}
