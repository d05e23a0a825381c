import { normalise } from '@baby-log/core';
import { tidy } from './typedText.js';

// Hangul's syllables are numbered by their first consonant, in this order, 588 to each.
const CONSONANTS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const SYLLABLES_EACH = 588;
const syllable = (at) => String.fromCharCode(0xac00 + at);

// Far more than anyone types, and few enough for one statement.
const LONGEST_SEARCH = 100;

/** A lone consonant is a syllable still being typed, or its initial: ㅌㅇㄹㄴ finds 타이레놀. */
function patternOfLetter(letter) {
  const first = CONSONANTS.indexOf(letter) * SYLLABLES_EACH;
  if (first >= 0) return `[${letter}${syllable(first)}-${syllable(first + SYLLABLES_EACH - 1)}]`;
  if ('*?['.includes(letter)) return `[${letter}]`;
  // SQLite lowers only A to Z.
  const upper = letter.toUpperCase();
  return letter > '\x7f' && upper !== letter ? `[${letter}${upper}]` : letter;
}

const patternOf = (word) => `*${[...word].map(patternOfLetter).join('')}*`;

/**
 * The words of a search, each of which an entry must hold. A word has GLOB `patterns` for text in
 * lower case, one for each way to store its letters. Korean is spaced loosely, so it `ignoresSpaces`.
 */
export function searchWords(typed) {
  const words = tidy(typed).trim().slice(0, LONGEST_SEARCH).toLowerCase().split(' ');
  return words.filter(Boolean).map((word) => ({
    patterns: [...new Set([word, normalise(word, 'NFD')])].map(patternOf),
    ignoresSpaces: /[ㄱ-ㅎ가-힣]/.test(word),
  }));
}
