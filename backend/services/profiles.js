import { listMembers, updateMember } from '../models/members.js';
import { noteMembersChanged } from '../models/changeTimes.js';
import { Refusal } from '../refusal.js';
import { writeAsMember } from './access.js';
import { addAuthors, describeMember } from './members.js';
import { chargeLog } from './quota.js';

/**
 * The name and colour that stand after `changes`. A phone stamps its edit, which may have waited
 * offline, and the later one wins. An edit with no stamp is the latest.
 */
function laterProfile(self, { display_name, colour, profile_at }, now) {
  if (display_name === undefined && colour === undefined) return undefined;
  const stored = self.profile_at ?? 0;
  const stamp = profile_at ? Date.parse(profile_at) : Math.max(now, stored + 1);
  if (stamp <= stored) return undefined;
  return {
    display_name: display_name ?? self.display_name,
    colour: colour ?? self.colour,
    profile_at: stamp,
  };
}

export function editMember(context, callerId, { id, userId }, { brought, authors, ...changes }) {
  return writeAsMember(context, callerId, id, async (trx) => {
    if (userId !== callerId) throw new Refusal('self_only');
    const members = await listMembers(trx, id);
    const self = members.find((member) => member.user_id === callerId);
    const partner = members.find((member) => member !== self && !member.left_at);
    const profile = laterProfile(self, changes, context.now());
    if (profile && partner?.colour === profile.colour) throw new Refusal('colour_taken');

    await chargeLog(context, trx, id, 1);
    // The ids that this account had before are the same parent.
    const ownRows = profile ? members.filter(({ account_id }) => account_id === callerId) : [];
    for (const member of ownRows) await updateMember(trx, member, profile);
    if (brought?.at > (JSON.parse(self.brought)?.at ?? '')) {
      self.brought = JSON.stringify(brought);
      await updateMember(trx, self, { brought: self.brought });
    }
    await addAuthors(trx, id, authors);
    await noteMembersChanged(trx, id, context.now());
    return describeMember({ ...self, ...profile });
  });
}
