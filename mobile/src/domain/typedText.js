import { normalise } from '@baby-log/core';

/**
 * Typed or pasted text in plain characters. NFKC on all of it would fuse the lone Hangul letters
 * that a Korean keyboard types.
 */
export const tidy = (text) =>
  normalise(text, 'NFC')
    .replace(/[！-～]/g, (wide) => normalise(wide, 'NFKC'))
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[‐-―−]/g, '-')
    .replace(/\s+/g, ' ');
