import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { tap } from './page.js';

const FIXTURES = join(import.meta.dirname, '../../mobile/test/fixtures/import');

/** Chooses `files` on the import screen: each a fixture's name, or `[name, text or bytes]`. */
export async function pickFiles(page, ...files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'import-pick')]);
  const toFile = async (file) => {
    const [name, text] = Array.isArray(file) ? file : [file, await readFile(join(FIXTURES, file))];
    return { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
  };
  await chooser.setFiles(await Promise.all(files.map(toFile)));
}
