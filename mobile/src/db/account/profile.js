import { displayNameRule, justAfter, later, MEMBER_COLOURS, toInstant } from '@baby-log/core';
import { partnerOf } from '../../domain/members.js';
import { RuleError } from '../edits.js';
import { readMembers, readOwnMember, updateOwnMember } from './members.js';
import { readServerTime } from './phone.js';

// A parent's own row among the members is written here first, and a sync then sends it.

export function checkDisplayName(typed) {
  const { data, error } = displayNameRule.safeParse(typed);
  if (error) throw new RuleError({ error: error.issues[0].message, field: 'display_name' });
  return data;
}

/** A stamp that beats `previous`, whatever the clock says. */
async function stampAfter(sql, previous, now) {
  return later(toInstant(await readServerTime(sql, now)), previous ? justAfter(previous) : '');
}

/** Changes this parent's `displayName`, `colour` or both. Fails with `name_too_long` or `colour_taken`. */
export async function editProfile(sql, changes, now) {
  const me = await readOwnMember(sql);
  const { displayName = me.display_name, colour = me.colour } = changes;
  const display_name = checkDisplayName(displayName);
  if (display_name === me.display_name && colour === me.colour) return;

  const refuseColour = (error) => new RuleError({ error, field: 'colour' });
  if (!MEMBER_COLOURS.includes(colour)) throw refuseColour('invalid_value');
  const partner = partnerOf(await readMembers(sql), me.user_id);
  if (colour !== me.colour && colour === partner?.colour) throw refuseColour('colour_taken');

  const profile_at = await stampAfter(sql, me.profile_at, now);
  await updateOwnMember(sql, { display_name, colour, profile_at, to_send: 1 });
}

/**
 * Has the partner's phones say what this parent brought into the log. `how` is 'merged', 'imported',
 * or 'undone' for taking either back.
 */
export async function tellPartner(sql, how, { entries, measurements, changed = 0, children }, now) {
  const at = await stampAfter(sql, (await readOwnMember(sql)).brought?.at, now);
  const brought = JSON.stringify({ how, entries, measurements, changed, children, at });
  await updateOwnMember(sql, { brought, to_send: 1 });
}

/** Takes the server's answer to `sent`, unless the parent has changed their row again meanwhile. */
export async function markProfileSent(sql, sent, { colour }) {
  const me = await readOwnMember(sql);
  if (me.profile_at !== sent.profile_at || me.brought?.at !== sent.brought?.at) return;
  await updateOwnMember(sql, { colour, to_send: 0 });
}
