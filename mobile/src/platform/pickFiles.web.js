import { getDocumentAsync } from 'expo-document-picker';

/** As on a phone. A browser reads the parent's own files, and leaves no copy. */
export async function pickFiles(read) {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  if (!assets) return undefined;
  return read(
    assets.map(({ name, size, file }) => ({
      name,
      size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    })),
  );
}
