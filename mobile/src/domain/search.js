import { normalise } from '@baby-log/core';
import { disassemble } from 'es-hangul';
import { tidy } from './typedText.js';

// Far more than anyone types, and few enough for one statement.
const LONGEST_SEARCH = 100;
const MOST_WORDS = 8;

const between = (first, count) =>
  Array.from({ length: count }, (_, at) => String.fromCharCode(first + at));

// Hangul's syllables are numbered by their first consonant, in this order, 588 to each.
const CONSONANTS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const SYLLABLES_EACH = 588;
const syllablesOf = (consonant) =>
  between(0xac00 + CONSONANTS.indexOf(consonant) * SYLLABLES_EACH, SYLLABLES_EACH);

const ACCENTED = between(0xc0, 64);
const withoutAccents = (text) =>
  normalise(normalise(text, 'NFD').replace(/([a-z])[\u0300-\u036f]+/gi, '$1'), 'NFC');

// Keyboards swap these for one another as one types. In a set, a hyphen must stand first.
const LOOKALIKES = ['-‐‑‒–—―−~', "'‘’ʼ", '"“”'];

/** What may be stored where `letter` was typed: the letters of a set, as GLOB and RegExp write it. */
function setOf(letter) {
  // A lone consonant is a syllable still being typed, or its initial: ㅌㅇㄹㄴ finds 타이레놀.
  if (CONSONANTS.includes(letter)) {
    const syllables = syllablesOf(letter);
    return `${letter}${syllables[0]}-${syllables.at(-1)}`;
  }
  if (/[a-z]/.test(letter)) {
    return letter + ACCENTED.filter((one) => withoutAccents(one).toLowerCase() === letter).join('');
  }
  // SQLite lowers only A to Z.
  const cases = new Set([letter, ...letter.toUpperCase()]);
  return LOOKALIKES.find((set) => set.includes(letter)) ?? [...cases].join('');
}

/**
 * The sets that the last syllable typed may yet turn into. It may grow, as 노 into 놀, or give its last
 * consonant to the next one, as 일 does on the way to 타이레놀.
 */
function endingsOf(syllable) {
  const keys = disassemble(syllable);
  const family = syllablesOf(keys[0]).map((one) => [one, disassemble(one)]);
  const grown = family.filter(([, its]) => its.startsWith(keys)).map(([one]) => one);
  const [shorter] = family.find(([, its]) => its === keys.slice(0, -1)) ?? [];
  const gives = shorter && CONSONANTS.includes(keys.at(-1));
  return [[grown.join('')], ...(gives ? [[shorter, setOf(keys.at(-1))]] : [])];
}

/** The ways to store a word, each as a set for each letter. */
function spellingsOf(word, isUnfinished) {
  const sets = [...word].map(setOf);
  const endings = isUnfinished && /[가-힣]$/.test(word) ? endingsOf(word.at(-1)) : [[sets.at(-1)]];
  // Text that was pasted from a Mac has its syllables in pieces.
  const pieces = normalise(word, 'NFD');
  return [
    ...endings.map((ending) => [...sets.slice(0, -1), ...ending]),
    ...(pieces === word ? [] : [[...pieces].map(setOf)]),
  ];
}

const isOne = (set) => [...set].length === 1;

function patternsOf(sets) {
  const glob = sets.map((set) => (isOne(set) && !'*?['.includes(set) ? set : `[${set}]`));
  return { exact: `*${glob.join('')}*`, rough: `%${sets.filter(isOne).join('%')}%` };
}

function expressionOf(spellings, ignoresSpaces) {
  const bracketed = (set) => `[${set.replace(/[\\\]^[]/g, '\\$&')}]`;
  return spellings.map((sets) => sets.map(bracketed).join(ignoresSpaces ? '\\s*' : '')).join('|');
}

/**
 * The words of a search, each of which an entry must hold or be named by. `sorts` are the sorts of
 * entry, as `{ names, values }`. A word has:
 *
 * - `spellings`: an `exact` GLOB pattern for text in lower case, and a `rough` LIKE pattern that rules
 *   out most text at a fraction of the cost. `finder` is the same as a regular expression.
 * - `ignoresSpaces`, since Korean and doses such as 125mg are spaced loosely.
 * - `sorts`: the `values` of those that it names.
 */
export function searchWords(typed, sorts = []) {
  const text = withoutAccents(tidy(typed).trimStart().slice(0, LONGEST_SEARCH)).toLowerCase();
  const words = text.split(' ').filter(Boolean).slice(0, MOST_WORDS);
  return words.map((word, at) => {
    const isKorean = /[ㄱ-ㅎ가-힣]/.test(word);
    const ignoresSpaces = isKorean || /\d[a-z]/.test(word);
    const spellings = spellingsOf(word, at === words.length - 1 && !text.endsWith(' '));
    const expression = expressionOf(spellings, ignoresSpaces);
    // "at" is not a bath, but 약 is in 투약.
    const naming = new RegExp(isKorean ? expression : `(^| )(${expression})`, 'iu');
    return {
      spellings: spellings.map(patternsOf),
      finder: new RegExp(expression, 'iu'),
      ignoresSpaces,
      sorts: sorts
        .filter(({ names }) => names.some((name) => naming.test(name)))
        .map((sort) => sort.values),
    };
  });
}

// A row shows about this much of a note, and of an excerpt this much comes before the match.
const SHOWN = 24;
const LEAD = 10;

/** The part of a `note` that begins just before the first of the `words`, if that comes late in it. */
export function excerptOf(note, words) {
  const text = normalise(note, 'NFC').trim();
  const places = words.map(({ finder }) => text.search(finder)).filter((at) => at >= 0);
  const first = Math.min(...places);
  if (places.length === 0 || first < SHOWN) return null;
  const lead = text.slice(first - LEAD, first).replace(/^\S*\s*/, '');
  return `…${lead}${text.slice(first)}`;
}
