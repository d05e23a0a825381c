import { NAME_PRESETS } from '@baby-log/core';
import { keyword } from './words.js';

// A file is in the language of the phone that wrote it, which need not be this one's.
const PRESETS = new Map([
  ...['mum', 'mom', '엄마'].map((word) => [word, NAME_PRESETS.mum]),
  ...['dad', '아빠'].map((word) => [word, NAME_PRESETS.dad]),
]);

/** An author's name as a member would store it, so that 아빠 is Dad. */
export const storedName = (name) => PRESETS.get(keyword(name)) ?? name;
