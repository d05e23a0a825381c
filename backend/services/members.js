import { MEMBER_COLOURS, toInstant } from '#core';
import { listAuthors } from '../models/authors.js';
import { deleteInviteOf } from '../models/invites.js';
import { listCurrentMembers, listMembers, saveMember, updateMember } from '../models/members.js';
import { stampMembers } from '../models/stamps.js';
import { updateUser } from '../models/users.js';
import { endWidgetTokensOf } from '../models/widgets.js';
import { Refusal } from '../refusal.js';
import { writeAsMember } from './access.js';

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
  return [...authors, ...members.map(describeMember)];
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
    joined_at: await stampMembers(trx, household_id, now),
    left_at: null,
    left_reason: null,
  });
  await updateUser(trx, user_id, { household_id });
}

/** Makes a former member, in a locked household. No code made before then lets anyone in. */
export async function giveUpSeat(trx, now, member, left_reason) {
  const left_at = await stampMembers(trx, member.household_id, now);
  await updateMember(trx, member, { left_at, left_reason });
  await deleteInviteOf(trx, member.household_id);
  await endWidgetTokensOf(trx, member.user_id);
}

export const isShared = async (db, householdId) =>
  (await listCurrentMembers(db, householdId)).length > 1;

export function removeMember(context, callerId, { id, userId }) {
  return writeAsMember(context, callerId, id, async (trx, { role }) => {
    const isSelf = userId === callerId;
    if (isSelf && role === 'owner') throw new Refusal('owner_cannot_leave');
    if (!isSelf && role !== 'owner') throw new Refusal('owner_only');
    const member = (await listCurrentMembers(trx, id)).find(({ user_id }) => user_id === userId);
    if (member) await giveUpSeat(trx, context.now(), member, isSelf ? 'left' : 'removed');
  });
}
