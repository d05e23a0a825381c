import { z } from 'zod';

// No character takes more UTF-16 units than this, however it is spelled.
const MOST_UNITS = 8;

// The last two are the half-width voicing marks, which NFKC turns into accents.
const PILE_OF_ACCENTS = /([\p{M}\uff9e\uff9f]{9,})/u;

/**
 * `text.normalize(form)`, safe for text of any length. That sorts each run of accents, in a time
 * that grows with the square of its length, so a pile that no language has is left as it is.
 */
export const normalise = (text, form) =>
  text
    .split(PILE_OF_ACCENTS)
    // eslint-disable-next-line no-restricted-properties
    .map((piece, at) => (at % 2 ? piece : piece.normalize(form)))
    .join('');

/** A name as it is compared, whatever its case, width and spaces. */
export const spelling = (text) => normalise(text, 'NFKC').toLowerCase().replace(/\s/g, '');

/** Counts as a reader does: a Hangul syllable is one character however it was composed. */
const countCharacters = (text) => [...normalise(text, 'NFC')].length;

// A NUL or half a surrogate pair comes back changed from a database, and phones would never agree.
const storable = (text) => text.replace(/[\0\ud800-\udfff]/gu, '');

const atMost = (limit) => (text) => text.length <= limit || countCharacters(text) <= limit;

/** Text that cannot be within its limit is refused before any work is done on it. */
const rawText = (limit, error) => z.string().max(limit * MOST_UNITS, { error, abort: true });

/** Free text, kept as it was typed. */
export const freeText = (limit, error) =>
  rawText(limit, error).overwrite(storable).refine(atMost(limit), error);

// U+3164 is the Hangul filler, which draws nothing.
const INVISIBLE = /^[\s\p{Cf}\u3164]+$/u;

/** A name on one line, with its spaces tidied. One that would show as blank is empty. */
export const nameText = (limit) =>
  rawText(limit, 'name_too_long')
    .overwrite((text) => normalise(storable(text), 'NFC').replace(/\s+/g, ' ').trim())
    .overwrite((text) => text.replace(INVISIBLE, ''))
    .refine(atMost(limit), 'name_too_long');
