import { NAME_PRESETS, normalise } from '@baby-log/core';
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

/** The other current member, if there is one. */
export const partnerOf = (members, userId) =>
  currentMembers(members).find((member) => member.user_id !== userId);

/** One id for a parent, whose records can stand under an anonymous id and then an account's. */
export const personOf = (members, userId) => findMember(members, userId)?.account_id ?? userId;

/** Whether a restored server has a seat back that this phone saw end. */
const isSeatBack = (stored, given) =>
  !given.left_at && stored.left_at > stored.joined_at && given.joined_at <= stored.joined_at;

/** A server of 1.0 keeps no stamps, and is behind only until it has been sent the edit. */
const isServerBehind = (stored, ours, theirs) =>
  Boolean(ours) && (theirs === undefined ? Boolean(stored.to_send) : ours > (theirs ?? ''));

/**
 * Folds the server's row of a member into the phone's, if it has one. The server can be behind, after
 * a restore or an edit made offline. A partner who is back is marked `to_remove`, for the owner to
 * remove again, and this parent's own row is marked `to_send`.
 */
export function foldMember(stored, given, isOwn) {
  const row = { ...given, to_send: 0, to_remove: 0 };
  if (!stored) return row;
  if (!isOwn && isSeatBack(stored, given)) {
    Object.assign(row, { joined_at: stored.joined_at, left_at: stored.left_at, to_remove: 1 });
  }
  if (isOwn && isServerBehind(stored, stored.profile_at, given.profile_at)) {
    const { display_name, colour, profile_at } = stored;
    Object.assign(row, { display_name, colour, profile_at, to_send: 1 });
  }
  if (isServerBehind(stored, stored.brought?.at, given.brought && given.brought.at)) {
    row.brought = stored.brought;
    if (isOwn) row.to_send = 1;
  }
  return row;
}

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
  const name = normalise(typed, 'NFC').replace(/^\p{P}+(?=.)/u, '');
  const [hangul] = /^[가-힣]+/.exec(name.replaceAll(' ', '')) ?? [];
  if (hangul) return FAMILY_WORD.exec(hangul)?.[1] ?? hangul.slice(-2);
  const [first = ''] = splitGraphemes(name);
  return first.toUpperCase();
}
