import { later } from '@baby-log/core';

// A reply's `head` says where the log stands on the server.

/** The highest stamp in a reply, with the mark that tells it from the same stamp after a restore. */
export const seenIn = ({ head }) => `${head.changed_at} ${head.mark}`;

/** What `standing` knows of its server once it has had `reply`. */
export const afterReply = (standing, reply) => ({
  ...standing,
  seen: later(standing.seen ?? '', seenIn(reply)),
  server_rules: reply.head.rules,
});
