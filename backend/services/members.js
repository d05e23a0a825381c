import { LIMITS, MEMBER_COLOURS, toInstant } from '#core';
import { addAuthor, listAuthors } from '../models/authors.js';
import { wasDeleted } from '../models/deletions.js';
import { deleteInviteOf } from '../models/invites.js';
import { listCurrentMembers, listMembers, saveMember, updateMember } from '../models/members.js';
import { noteMembersChanged } from '../models/changeTimes.js';
import { updateUser } from '../models/users.js';
import { endWidgetTokensOf } from '../models/widgets.js';
import { describeShutOutsOf } from './seals.js';
import { hashSecret } from './secrets.js';

export const describeMember = (member) => ({
  user_id: member.user_id,
  account_id: member.account_id,
  display_name: member.display_name,
  colour: member.colour,
  role: member.role,
  joined_at: toInstant(member.joined_at),
  left_at: member.left_at && toInstant(member.left_at),
  left_reason: member.left_reason,
  profile_at: member.profile_at && toInstant(member.profile_at),
  brought: JSON.parse(member.brought),
});

// To a phone, an author is a member who left before the log began.
const AS_FORMER_MEMBER = {
  role: 'member',
  joined_at: toInstant(0),
  left_at: toInstant(0),
  left_reason: 'left',
  profile_at: null,
  brought: null,
};

/** Everyone whose name a log's records can show. */
export async function describeMembers(db, householdId) {
  const members = await listMembers(db, householdId);
  const authors = (await listAuthors(db, householdId))
    .filter(({ user_id }) => !members.some((member) => member.user_id === user_id))
    .map(({ household_id, ...author }) => ({ ...author, ...AS_FORMER_MEMBER }));
  const described = [];
  for (const member of members) {
    const shut_outs = member.left_at ? [] : await describeShutOutsOf(db, member);
    described.push({ ...describeMember(member), ...(shut_outs.length > 0 && { shut_outs }) });
  }
  return [...authors, ...described];
}

/** Names the other parents on records that come into a locked log, but none who has been deleted. */
export async function addAuthors(trx, household_id, authors) {
  const stored = await listAuthors(trx, household_id);
  const known = [...stored, ...(await listMembers(trx, household_id))];
  const unknown = authors.filter(({ user_id }) => !known.some((row) => row.user_id === user_id));
  for (const { account_id, ...author } of unknown.slice(0, LIMITS.authors - stored.length)) {
    const named = { household_id, ...author, account_id: account_id ?? author.user_id };
    const isDeleted = await wasDeleted(trx, hashSecret(named.account_id));
    await addAuthor(trx, isDeleted ? { ...named, display_name: '', account_id: null } : named);
  }
}

/** Seats a user in a locked household. Someone who comes back keeps their name and colour. */
export async function takeSeat(trx, now, { household_id, user_id, role, display_name, colour }) {
  const members = await listMembers(trx, household_id);
  const before = members.find((member) => member.user_id === user_id);
  const isFree = (wanted) => !members.some((other) => !other.left_at && other.colour === wanted);
  // A new member's entries should not look like a former member's either.
  const unused = MEMBER_COLOURS.filter((name) => !members.some((other) => other.colour === name));
  await saveMember(trx, {
    household_id,
    user_id,
    account_id: user_id,
    display_name: display_name || before?.display_name || '',
    colour: [colour, before?.colour, ...unused, ...MEMBER_COLOURS].filter(Boolean).find(isFree),
    role,
    joined_at: await noteMembersChanged(trx, household_id, now),
    left_at: null,
    left_reason: null,
  });
  await updateUser(trx, user_id, { household_id });
}

/** Makes a former member in a locked household, and gives its change time. No earlier code then works. */
export async function giveUpSeat(trx, now, member, left_reason) {
  const left_at = await noteMembersChanged(trx, member.household_id, now);
  await updateMember(trx, member, { left_at, left_reason });
  await deleteInviteOf(trx, member.household_id);
  await endWidgetTokensOf(trx, member.user_id);
  return left_at;
}

export const isShared = async (db, householdId) =>
  (await listCurrentMembers(db, householdId)).length > 1;
