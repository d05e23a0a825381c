import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const exportsFolder = () => new Directory(Paths.cache, 'exports');

/** Writes the text `parts` to one file, and opens the share sheet on it. */
export async function shareCsv(name, parts) {
  const file = new File(exportsFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  for (const part of parts) await file.write(part, { append: true });
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

/** A file outlives its share sheet, since the other app may read it later. It must not outlive the log. */
export async function discardExports() {
  if (exportsFolder().exists) exportsFolder().delete();
}
