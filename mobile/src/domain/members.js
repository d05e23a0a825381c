import { NAME_PRESETS, normalise } from '@baby-log/core';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { authorNameOf, enderNameOf, nameInId } from './authors.js';

export const currentMembers = (members) => members.filter((member) => !member.left_at);

export const isShared = (members) => currentMembers(members).length > 1;

// How our own export names a parent who had given no name, or whose name is gone.
const FORMER = ':former';
const UNNAMED = { ':owner': 'owner', ':member': 'member' };

/** The member who has a name that a file gave, or else just that name. */
function memberNamed(members, name) {
  if (name === FORMER) return undefined;
  const role = Object.hasOwn(UNNAMED, name) ? UNNAMED[name] : undefined;
  const named = role ? { display_name: '', role } : { display_name: name };
  const isThem = (member) => Object.keys(named).every((key) => member[key] === named[key]);
  return members.find(isThem) ?? named;
}

export function findMember(members, userId, name = nameInId(userId)) {
  return name ? memberNamed(members, name) : members.find((member) => member.user_id === userId);
}

/** Who logged a record, as a member. For an imported one that may be no more than a name. */
export const authorOf = (members, record) =>
  findMember(members, record.recorded_by, authorNameOf(record));

export const enderOf = (members, entry) => findMember(members, entry.ended_by, enderNameOf(entry));

/** The other current member, if there is one. */
export const partnerOf = (members, userId) =>
  currentMembers(members).find((member) => member.user_id !== userId);

/** One id for a parent, whose records can stand under an anonymous id and then an account's. */
export const personOf = (members, userId) => findMember(members, userId)?.account_id ?? userId;

/** Whether a restored server has a seat back that this phone saw end. */
const isSeatBack = (stored, given) =>
  !given.left_at && stored.left_at > stored.joined_at && given.joined_at <= stored.joined_at;

const isServerBehind = (ours, theirs) => Boolean(ours) && ours > (theirs ?? '');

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
  if (isOwn && isServerBehind(stored.profile_at, given.profile_at)) {
    const { display_name, colour, profile_at } = stored;
    Object.assign(row, { display_name, colour, profile_at, to_send: 1 });
  }
  if (isServerBehind(stored.brought?.at, given.brought?.at)) {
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
