import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/**
 * Lets the parent choose files, and resolves with `read(files)`, or with nothing if they chose none.
 * Each file is `{ name, size, readBytes() }`. Any type is offered: apps disagree on what a CSV is.
 */
export async function pickFiles(read) {
  // A copy in the cache would be made before its size is known, and on iOS be a second one.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
  if (!assets) return undefined;
  const files = assets.map(({ uri }) => new File(uri));
  try {
    return await read(
      files.map((file, at) => ({
        name: assets[at].name,
        size: file.size,
        readBytes: () => file.bytes(),
      })),
    );
  } finally {
    // iOS hands over a copy, which must not outlive the log. Android's is the parent's own file.
    if (Platform.OS === 'ios') for (const copy of files) copy.delete();
  }
}
