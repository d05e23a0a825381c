import { MINUTE_MS } from '@baby-log/core';

/** Downloads the text `parts` as one file. */
export async function shareCsv(name, parts) {
  const href = URL.createObjectURL(new Blob(parts, { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the file only after the parent has answered its prompt.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}

/** A download is the parent's own file, and out of the app's reach. */
export async function discardExports() {}
