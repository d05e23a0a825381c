import { normalise } from '@baby-log/core';

const NOT_ASCII = /[^ -~]/;

/** A cell without its spaces at either end, and with each accent and Hangul syllable composed. */
export const tidyCell = (text) => (NOT_ASCII.test(text) ? normalise(text, 'NFC') : text).trim();

/** Text in lower case, with full-width letters and unusual spaces made plain. */
export const plainText = (text) =>
  (NOT_ASCII.test(text) ? normalise(text, 'NFKC').replace(/\p{Cf}/gu, '') : text).toLowerCase();

/** A heading or a fixed word as its letters and digits alone: "Tummy Time." is `tummytime`. */
export const keyword = (text) => plainText(text).replace(/[^\p{L}\d]/gu, '');

/** Has `work(text)` run once for each text, of the few that a file repeats in every row. */
export function remembering(work) {
  const results = new Map();
  return (text) => {
    if (!results.has(text)) results.set(text, work(text));
    return results.get(text);
  };
}

/** What `table` holds under a word of a file, which may be any word at all. */
export function lookUp(table, text) {
  const key = keyword(text);
  return Object.hasOwn(table, key) ? table[key] : undefined;
}
