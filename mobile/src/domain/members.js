import { NAME_PRESETS } from '@baby-log/core';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { nameInId } from './authors.js';

export const currentMembers = (members) => members.filter((member) => !member.left_at);

export const isShared = (members) => currentMembers(members).length > 1;

/** Who an id stands for. An imported record's author is the member of that name, or else just a name. */
export function findMember(members, userId) {
  const name = nameInId(userId);
  if (!name) return members.find((member) => member.user_id === userId);
  return members.find((member) => member.display_name === name) ?? { display_name: name };
}

/** One id for a parent, whose records can stand under an anonymous id and then an account's. */
export const personOf = (members, userId) => findMember(members, userId)?.account_id ?? userId;

/** 'mum' or 'dad' if the name is one of the presets. */
export const presetOf = (displayName) =>
  Object.keys(NAME_PRESETS).find((preset) => NAME_PRESETS[preset] === displayName);

// Words for family stay whole: the last two syllables of 할머니 are not a name.
const FAMILY_WORD = /(엄마|아빠|할머니|할아버지|어머니|아버지|이모|고모|삼촌)님?$/;

/**
 * What a badge shows for a name. One syllable is a poor initial, so a short Korean name shows
 * whole, and a longer one by its given name.
 */
export function badgeText(typed) {
  const name = typed.normalize('NFC').replace(/^\p{P}+(?=.)/u, '');
  const [hangul] = /^[가-힣]+/.exec(name.replaceAll(' ', '')) ?? [];
  if (hangul) return FAMILY_WORD.exec(hangul)?.[1] ?? hangul.slice(-2);
  const [first = ''] = splitGraphemes(name);
  return first.toUpperCase();
}
