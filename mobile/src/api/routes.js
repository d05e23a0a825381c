import { toInstant } from '@baby-log/core';

// The requests of docs/api.md. `expects` names a field that proves a reply to be the server's; a
// route without one answers 204. `extraMs` lengthens the timeout.

const LONG_POLL_MS = 25_000;
const UPLOAD_MS_A_RECORD = 60;

const get = (url, params, expects) => ({ method: 'get', url, params, expects });
const post = (url, data, expects) => ({ method: 'post', url, data, expects });
const memberUrl = ({ household_id }, userId) => `/households/${household_id}/members/${userId}`;

function history({ household_id, seen: stampAndMark }) {
  const [seen, seen_mark] = stampAndMark?.split(' ') ?? [];
  return { household_id, seen, seen_mark: seen_mark && Number(seen_mark) };
}

const position = (from) => ({ ...history(from), since: from.cursor });

// A pull of many pages brings the latest records ahead of their turn.
const opening = ({ cursor }) => ({ count: 1, latest_since: cursor ?? toInstant(0) });

export const routes = {
  anonymous: (user_id, secret) => post('/auth/anonymous', { user_id, secret }, 'token'),
  startEmail: (data) => post('/auth/email/start', data),
  verifyEmail: (data) => ({ ...post('/auth/email/verify', data, 'token'), needs: 'phones' }),
  signOut: () => post('/auth/sign-out', {}),
  signOutOthers: (before) => post('/auth/sign-out-others', { before }, 'ended_at'),
  claimEarlierId: (user_id, secret) => post('/account/earlier-ids', { user_id, secret }),
  account: () => ({ ...get('/account', {}, 'user_id'), needs: 'phones' }),
  deleteAccount: () => ({ method: 'delete', url: '/account' }),

  widgetToken: () => post('/widget/token', {}, 'token'),

  createHousehold: ({ household_id, display_name, colour }, baby, authors) => ({
    method: 'put',
    url: `/households/${household_id}`,
    data: { baby, display_name, colour, authors },
    expects: 'members',
  }),
  deleteHousehold: ({ household_id }) => ({ method: 'delete', url: `/households/${household_id}` }),
  updateMember: (standing, data) => ({
    method: 'patch',
    url: memberUrl(standing, standing.user_id),
    data,
    expects: 'user_id',
  }),
  removeMember: (standing, userId) => ({ method: 'delete', url: memberUrl(standing, userId) }),
  createInvite: ({ household_id }) => post(`/households/${household_id}/invites`, {}, 'code'),
  invite: ({ household_id }) => get(`/households/${household_id}/invites`, {}, 'invite'),
  compare: (invite, kind, stamps) =>
    post('/invites/compare', { ...invite, [kind]: stamps }, 'changed'),
  redeem: (data) => post('/invites/redeem', data, 'household_id'),

  push: (from, kind, records, options) => ({
    ...post('/sync/push', { ...history(from), ...options, [kind]: records }, 'changed_at'),
    extraMs: records.length * UPLOAD_MS_A_RECORD,
  }),
  pull: (from, options) => get('/sync/pull', { ...position(from), ...options }, 'next_since'),
  firstPage: (from) => routes.pull(from, opening(from)),
  nextPage: (from, { head }) =>
    routes.pull(from, { latest_since: head?.changed_at ?? from.cursor }),
  wait: (from) => ({
    ...get('/sync/wait', { ...position(from), ...opening(from) }, 'next_since'),
    extraMs: LONG_POLL_MS,
  }),
};
