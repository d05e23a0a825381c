import { toInstant } from '@baby-log/core';

// The requests that carry records, in the form of routes.js. All ask for every child.

const LONG_POLL_MS = 25_000;
const UPLOAD_MS_A_RECORD = 60;

function history({ household_id, seen: timeAndMark }) {
  const [seen, seen_mark] = timeAndMark?.split(' ') ?? [];
  return { household_id, seen, seen_mark: seen_mark && Number(seen_mark) };
}

/** A pull of many pages brings the records that changed after `latest_since` ahead of their turn. */
const page = (url, from, options) => ({
  method: 'get',
  url,
  params: {
    ...history(from),
    children: 1,
    since: from.cursor,
    latest_since: from.cursor ?? toInstant(0),
    ...options,
  },
  expects: 'next_since',
  needs: 'head',
  mayBeLong: true,
});

export const syncRoutes = {
  push: (from, kind, records, options) => ({
    method: 'post',
    url: '/sync/push',
    data: { ...history(from), children: true, ...options, [kind]: records },
    expects: 'changed_at',
    needs: 'head',
    extraMs: records.length * UPLOAD_MS_A_RECORD,
  }),
  pull: (from, options) => page('/sync/pull', from, { count: 1, ...options }),
  nextPage: (from, { head }) => page('/sync/pull', from, { latest_since: head.changed_at }),
  // If its page is too long to arrive in time, a pull follows.
  wait: (from) => ({
    ...page('/sync/wait', from, { count: 1 }),
    mayBeLong: false,
    extraMs: LONG_POLL_MS,
  }),
};
