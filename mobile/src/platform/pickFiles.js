import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/**
 * Lets the parent choose files, and resolves with `read(files)`, or with nothing if they chose none.
 * Each file is `{ name, size, readBytes() }`. Any type is offered: apps disagree on what a CSV is.
 */
export async function pickFiles(read) {
  const { assets } = await getDocumentAsync({ multiple: true });
  if (!assets) return undefined;
  const copies = assets.map(({ uri }) => new File(uri));
  try {
    return await read(
      copies.map((copy, at) => ({
        name: assets[at].name,
        size: copy.size,
        readBytes: () => copy.bytes(),
      })),
    );
  } finally {
    // The picker leaves a copy of each in the app's cache, which must not outlive the log.
    for (const copy of copies) copy.delete();
  }
}
