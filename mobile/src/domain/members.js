import { NAME_PRESETS } from '@baby-log/core';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const currentMembers = (members) => members.filter((member) => !member.left_at);

export const findMember = (members, userId) => members.find((member) => member.user_id === userId);

/** 'mum' or 'dad' if the name is one of the presets. */
export const presetOf = (displayName) =>
  Object.keys(NAME_PRESETS).find((preset) => NAME_PRESETS[preset] === displayName);

/**
 * What a badge shows for a name. One syllable is a poor initial, so a short Korean name shows
 * whole, and a longer one by its given name.
 */
export function badgeText(name) {
  const words = name.normalize('NFC').split(' ');
  // In "김 지우" the first word is only the family name.
  const isSplitName = /^[가-힣] [가-힣]{1,2}$/.test(words.join(' '));
  const [hangul] = /^[가-힣]+/.exec(isSplitName ? words.join('') : words[0]) ?? [];
  if (hangul) return hangul.slice(-2);
  const [first = ''] = splitGraphemes(words[0].replace(/^\p{P}+(?=.)/u, ''));
  return first.toUpperCase();
}
