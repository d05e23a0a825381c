import { later } from '@baby-log/core';
import { followRules } from '../db/waiting.js';

// A reply's `head` says where the log stands on the server. A server of 1.0 gives none.

/** The highest stamp in a reply, with the mark that tells it from the same stamp after a restore. */
export const seenIn = ({ head, next_since, changed_at }) =>
  head ? `${head.changed_at} ${head.mark}` : (next_since ?? changed_at);

/** What `standing` knows of its server once it has had `reply`. */
export const afterReply = (standing, reply) => ({
  ...standing,
  seen: later(standing.seen ?? '', seenIn(reply)),
  server_rules: reply.head?.rules ?? null,
});

/** Notes the rules that the server keeps, and gives what `foldRecords` needs to know of them. */
export async function followServer(sql, { server_rules }) {
  return { keepsUnknown: server_rules !== null, hasChanged: await followRules(sql, server_rules) };
}
