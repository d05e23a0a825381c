import { z } from 'zod';

/** Counts as a reader does: a Hangul syllable is one character however it was composed. */
const countCharacters = (text) => [...text.normalize('NFC')].length;

// A NUL or half a surrogate pair comes back changed from a database, and phones would never agree.
const storable = (text) => text.replace(/[\0\ud800-\udfff]/gu, '');

const atMost = (limit) => (text) => text.length <= limit || countCharacters(text) <= limit;

/** Free text, kept as it was typed. */
export const freeText = (limit, error) =>
  z.string().overwrite(storable).refine(atMost(limit), error);

// U+3164 is the Hangul filler, which draws nothing.
const INVISIBLE = /^[\s\p{Cf}\u3164]+$/u;

/** A name on one line, with its spaces tidied. One that would show as blank is empty. */
export const nameText = (limit) =>
  z
    .string()
    .overwrite((text) => storable(text).normalize('NFC').replace(/\s+/g, ' ').trim())
    .overwrite((text) => text.replace(INVISIBLE, ''))
    .refine(atMost(limit), 'name_too_long');
