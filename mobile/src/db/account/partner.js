import { currentMembers, findMember, personOf } from '../../domain/members.js';
import { readMemberRows, storeMembers } from './members.js';
import { addNotice, dropNotice } from './notices.js';

const partnerAmong = (members) => currentMembers(members).find(({ role }) => role !== 'owner');
const named = ({ display_name, role }) => ({ display_name, role });

/** Tells an owner when the other seat is taken, given up or lost. `given` is the server's list. */
async function noticeSeat(sql, before, after, given) {
  const [earlier, partner] = [before, after].map(partnerAmong);
  // A seat that moves to the same parent's account has not changed hands.
  if (personOf(after, earlier?.user_id) === personOf(after, partner?.user_id)) return;

  for (const topic of ['partner_joined', 'partner_left', 'partner_lost'])
    await dropNotice(sql, topic);
  const ended = findMember(given, earlier?.user_id);
  if (partner) {
    await addNotice(sql, 'partner_joined', { member: named(partner) });
  } else if (ended?.joined_at !== earlier.joined_at) {
    // The server has no word of this seat, or of its end: a restore has lost it.
    await addNotice(sql, 'partner_lost', { member: named(earlier) });
  } else if (ended.left_reason === 'left') {
    // It names no one, since a deleted account's name is erased.
    await addNotice(sql, 'partner_left');
  }
}

/** Tells a parent what the other one has merged, imported or taken back. */
async function noticeBrought(sql, before, after, ownId) {
  for (const { user_id, brought } of after) {
    const isNews = brought?.at > (findMember(before, user_id)?.brought?.at ?? '');
    if (isNews && personOf(after, user_id) !== ownId) {
      await addNotice(sql, 'partner_brought', { user_id, ...brought });
    }
  }
}

/** Stores the server's `members`, and leaves a notice of what the other parent has done. */
export async function followMembers(sql, { role, user_id }, members) {
  const before = await readMemberRows(sql);
  await storeMembers(sql, members);
  const after = await readMemberRows(sql);
  await noticeBrought(sql, before, after, user_id);
  if (role === 'owner') await noticeSeat(sql, before, after, members);
}
