import { INVITE_ALPHABET, INVITE_KEY_LENGTH, INVITE_LENGTH } from '@baby-log/core';
import { convertHangulToQwerty } from 'es-hangul';
import { tidy } from './typedText.js';

const LONGEST_MESSAGE = 2000;
const HALF = `[a-z\\d]{${INVITE_LENGTH / 2}}`;
const IN_LINK = new RegExp(`join/(${HALF}${HALF})(?![a-z\\d])`, 'gi');
const KEY_IN_LINK = new RegExp(
  `join/${HALF}${HALF}/?\\?(?:\\S*&)?key=([a-z\\d]{${INVITE_KEY_LENGTH}})`,
  'i',
);
// A lookahead, so that in "use K7M 4QX" the first two words do not hide the last two.
const IN_MESSAGE = new RegExp(`(?<![a-z\\d])(?=(${HALF}[ -]?${HALF})(?![a-z\\d]))`, 'gi');
const AFTER_LABEL = /(code|코드)(\s+is|는)?[\s:"'“‘]*$/i;

const bare = (text) => text.replace(/[ .,:!"'“”‘’()[\]-]/g, '').toUpperCase();
const isCode = (code) =>
  code.length === INVITE_LENGTH && [...code].every((sign) => INVITE_ALPHABET.includes(sign));

/** "thanks" could be a code too, so a word needs some sign of being one. */
function likelihood(word, before) {
  const signs = [
    !/[a-z]/.test(word),
    /\d/.test(word) && /[a-z]/i.test(word),
    AFTER_LABEL.test(before),
  ];
  return signs.filter(Boolean).length - (word.includes(' ') ? 0.5 : 0);
}

function likeliestWords(message) {
  const words = [...message.matchAll(IN_MESSAGE)]
    .map(({ 1: word, index }) => [bare(word), likelihood(word, message.slice(0, index))])
    .filter(([code, score]) => isCode(code) && score > 0);
  const best = Math.max(...words.map(([, score]) => score));
  return words.filter(([, score]) => score === best).map(([code]) => code);
}

function candidatesIn(text) {
  const linked = [...text.matchAll(IN_LINK)].map((match) => bare(match[1]));
  if (linked.length > 0) return linked;
  const keys = bare(convertHangulToQwerty(text));
  return keys.length === INVITE_LENGTH ? [keys] : likeliestWords(text);
}

/**
 * Finds the invite code in what a parent typed or pasted: any case or width, with spaces or a dash,
 * typed on a Korean keyboard, or inside a link or a message. Gives `{ code }`, with its `key` if a
 * link had one, or `{ error }`.
 */
export function readInviteCode(typed) {
  if (typed.length > LONGEST_MESSAGE) return { error: 'invite_too_long' };
  const text = tidy(typed);
  const [code, another] = new Set(candidatesIn(text));
  if (!code) return { error: 'invite_incomplete' };
  if (another) return { error: 'invite_ambiguous' };
  const key = KEY_IN_LINK.exec(text)?.[1];
  if (isCode(code)) return { code, ...(key && { key }) };
  return { error: /[01OIL]/.test(code) ? 'invite_lookalike' : 'code_not_valid' };
}
