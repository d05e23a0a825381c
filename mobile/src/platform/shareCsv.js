import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Writes the text `parts` to one file, and opens the share sheet on it. */
export async function shareCsv(name, parts) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  for (const part of parts) await file.write(part, { append: true });
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
