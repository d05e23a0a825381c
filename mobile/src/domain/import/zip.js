import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js/index-native.js';

// A zip lists each file twice. With both lists compared and the checksums too, damage always shows.
const OPTIONS = { checkCrc32: true, strictness: 'strict', useWebWorkers: false };

/** A zip's files. `readBytes()` rejects if there are more or fewer than `size`. */
export async function* entriesOf(bytes) {
  const reader = new ZipReader(new Uint8ArrayReader(bytes), OPTIONS);
  for await (const entry of reader.getEntriesGenerator()) {
    if (entry.directory) continue;
    yield {
      path: entry.filename,
      // Windows writes a path in the computer's own encoding, and does not say which.
      pathBytes: entry.filenameUTF8 ? undefined : entry.rawFilename,
      size: entry.uncompressedSize,
      readBytes: () => entry.getData(new Uint8ArrayWriter()),
    };
  }
}
