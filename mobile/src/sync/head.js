import { later, pick } from '@baby-log/core';
import { updatePhone } from '../db/account/phone.js';
import { unparkRecords } from '../db/waiting.js';

// A reply's `head` says where the log stands on the server, and what that server can hold.

const ABILITIES = ['server_rules', 'server_has_children'];
const KNOWN_OF_SERVER = [...ABILITIES, 'partner_behind', 'first_child_only'];

const differ = (a, b, names) => names.some((name) => a[name] !== b[name]);

/** A reply's last change time, with the mark that tells it from the same one after a restore. */
export const seenIn = ({ head }) => `${head.changed_at} ${head.mark}`;

/** What `standing` knows of its server once it has had `reply`. */
export const afterReply = (standing, reply) => ({
  ...standing,
  seen: later(standing.seen ?? '', seenIn(reply)),
  server_rules: reply.head.rules,
  server_has_children: reply.head.children ? 1 : 0,
  partner_behind: reply.head.partner_behind ? 1 : 0,
  first_child_only: reply.head.children === 1 ? 0 : standing.first_child_only,
});

export const isSamePlace = (a, b) => !differ(a, b, ['cursor', 'seen', 'phase', ...KNOWN_OF_SERVER]);

/** Stores what `next` knows of the server, and says if that is news. An update unparks every record. */
export async function followServer(sql, standing, next) {
  if (!differ(standing, next, KNOWN_OF_SERVER)) return false;
  await updatePhone(sql, pick(next, KNOWN_OF_SERVER));
  if (differ(standing, next, ABILITIES)) await unparkRecords(sql);
  return true;
}
