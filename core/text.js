import { z } from 'zod';

/** Counts as a reader does: a Hangul syllable is one character however it was composed. */
export const countCharacters = (text) => [...text.normalize('NFC')].length;

// A NUL or half a surrogate pair comes back changed from a database, and phones would never agree.
const storable = (text) => text.replace(/[\0\ud800-\udfff]/gu, '');

const atMost = (limit) => (text) => text.length <= limit || countCharacters(text) <= limit;

/** Free text, kept as it was typed. */
export const freeText = (limit, error) =>
  z.string().overwrite(storable).refine(atMost(limit), error);

/** A name on one line, with its spaces tidied. */
export const nameText = (limit) =>
  z
    .string()
    .overwrite((text) => storable(text).normalize('NFC').replace(/\s+/g, ' ').trim())
    .refine(atMost(limit), 'name_too_long');
