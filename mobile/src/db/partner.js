import { currentMembers, findMember } from '../domain/members.js';
import { readMembers, storeMembers } from './members.js';
import { addNotice, dropNotice } from './notices.js';

const readPartner = async (sql) =>
  currentMembers(await readMembers(sql)).find(({ role }) => role !== 'owner');

/** Stores the server's `members`, and tells an owner when the other seat is taken or given up. */
export async function followMembers(sql, { role }, members) {
  const earlier = findMember(members, (await readPartner(sql))?.user_id);
  await storeMembers(sql, members);
  const partner = await readPartner(sql);
  // A seat that moves to the same parent's account keeps its colour, and a newcomer gets another.
  if (role !== 'owner' || partner?.colour === earlier?.colour) return;

  for (const topic of ['partner_joined', 'partner_left']) await dropNotice(sql, topic);
  if (partner) await addNotice(sql, 'partner_joined', { member: partner });
  // It names no one, since a deleted account's name is erased.
  else if (earlier.left_reason === 'left') await addNotice(sql, 'partner_left');
}
