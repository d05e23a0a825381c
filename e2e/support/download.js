import { readFile } from 'node:fs/promises';
import { tap } from './page.js';

/** Taps what exports a file, and gives that file's `name` and `text`. */
export async function download(page, testID) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, testID)]);
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}
