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

function patternsOf(word) {
  const letters = [...word].map(patternOfLetter);
  const plain = letters.filter((letter) => !letter.startsWith('['));
  return { exact: `*${letters.join('')}*`, rough: `%${plain.join('%')}%` };
}

/**
 * The words of a search, each of which an entry must hold. A word has `spellings`, one for each way
 * to store its letters: an `exact` GLOB pattern for text in lower case, and a `rough` LIKE pattern
 * that rules out most text at a fraction of the cost. Korean is spaced loosely, so it `ignoresSpaces`.
 */
export function searchWords(typed) {
  const words = tidy(typed).trim().slice(0, LONGEST_SEARCH).toLowerCase().split(' ');
  return words.filter(Boolean).map((word) => ({
    spellings: [...new Set([word, normalise(word, 'NFD')])].map(patternsOf),
    ignoresSpaces: /[ㄱ-ㅎ가-힣]/.test(word),
  }));
}
